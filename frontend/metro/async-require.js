// What `import()` compiles to: Expo's own, told which of the web export's parts holds each module.
const expoImport = require('expo/internal/async-require-module');

const RETRY_MS = 2000;

function importPatiently(id, paths, name) {
  const attempt = expoImport(id, globalThis.WEB_PARTS ?? paths, name);
  if (!(attempt._result instanceof Promise)) return attempt;
  // React never asks twice, so a download cut off by the network would leave the app blank.
  const patient = attempt.catch(async (error) => {
    if (error.name !== 'AsyncRequireError') throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    const answer = await fetch(error.request, { method: 'HEAD' }).catch(() => undefined);
    // The server has been upgraded since this page opened.
    if (answer?.status === 404) globalThis.location.reload();
    return importPatiently(id, paths, name);
  });
  return Object.assign(patient, { _result: patient });
}

module.exports = Object.assign(importPatiently, expoImport);
