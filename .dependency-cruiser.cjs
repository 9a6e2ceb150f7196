/** The backend's layers, lowest first. A feature imports only from those before its own. */
const LAYERS = [
  ['platform'],
  ['organization'],
  ['auth'],
  ['imports', 'notifications'],
  ['customers'],
  ['conversations'],
  ['routing'],
  ['channels', 'tickets', 'leads'],
  ['sms', 'bot'],
  ['calls', 'suggestions', 'automation', 'reports'],
  ['cli'],
];

const folders = (names) => `^backend/src/(${names.join('|')})/`;

const layerRules = LAYERS.flatMap((layer, level) =>
  layer.map((feature) => ({
    name: `${feature}-imports-downward`,
    severity: 'error',
    from: { path: folders([feature]) },
    to: {
      path: '^backend/src/[^/]+/',
      pathNot: folders([feature, ...LAYERS.slice(0, level).flat()]),
    },
  })),
);

module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: 'every-feature-has-a-layer',
      severity: 'error',
      from: { path: '^backend/src/[^/]+/', pathNot: folders(LAYERS.flat()) },
      to: {},
    },
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'contract-runs-anywhere',
      severity: 'error',
      from: { path: '^contract/src' },
      to: { dependencyTypes: ['core'] },
    },
  ],
  options: {
    includeOnly: '^(backend|contract)/src|^[\\w:/]+$',
    exclude: '\\.spec\\.ts$|/testing/',
    tsPreCompilationDeps: true,
  },
};
