// Property tests repeat exactly; PROPERTY_SEED explores other inputs.
require('fast-check').configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270106) });
