// Runs every check, or those named: npm test -- lint backend
import { run, secondsSince } from './run.mjs';
import { installS3Store, installSystemPackages } from './system-packages.mjs';

/** A group's steps run side by side. A test runner has a group to itself, as it uses every core. */
const GROUPS = [
  {
    lint: 'npm run lint',
    types: 'npm run typecheck --workspaces --if-present',
    format: 'prettier --check --log-level warn .',
    layers: 'depcruise backend/src contract/src',
    schema: 'node scripts/check-schema.mjs',
  },
  { contract: 'npm test -w contract', widget: 'npm test -w widget' },
  { backend: 'npm test -w backend' },
  { frontend: 'npm test -w frontend' },
  { native: 'npm run build:native -w frontend' },
  { e2e: 'npm test -w e2e' },
  { package: 'node scripts/check-package.mjs' },
];

const names = GROUPS.flatMap(Object.keys);
const wanted = process.argv.length > 2 ? process.argv.slice(2) : names;
const unknown = wanted.filter((name) => !names.includes(name));
if (unknown.length > 0) {
  console.error(`No such step: ${unknown.join(', ')}. Choose from: ${names.join(', ')}`);
  process.exit(2);
}

const totals = { passed: 0, failed: 0 };
const failedSteps = [];

async function runStep([name, command]) {
  const start = Date.now();
  const { ok, output } = await run(command, { env: { FORCE_COLOR: '0' } });
  // Jest's and Playwright's summary lines; any other step counts as one test.
  const summary = output.match(/^Tests: .*$|^ +\d+ (passed|failed)\b.*$/gm)?.join(' ') ?? '';
  const count = (word) => Number(new RegExp(`(\\d+) ${word}`).exec(summary)?.[1] ?? 0);
  totals.passed += count('passed') || Number(ok);
  totals.failed += count('failed') || Number(!ok);
  if (!ok) {
    failedSteps.push(name);
    console.log(output);
  }
  console.log(`${ok ? 'ok    ' : 'FAILED'} ${name} (${secondsSince(start)}) ${summary.trim()}`);
}

await installSystemPackages();
await installS3Store();
for (const group of GROUPS) {
  const steps = Object.entries(group).filter(([name]) => wanted.includes(name));
  if (steps.length > 0) console.log(`Running ${steps.map(([name]) => name).join(', ')}…`);
  await Promise.all(steps.map(runStep));
}
if (failedSteps.length > 0) console.log(`Failed: ${failedSteps.join(', ')}`);
console.log(`${totals.passed} passed, ${totals.failed} failed`);
process.exitCode = failedSteps.length > 0 ? 1 : 0;
