// `web` builds dist/. `native` compiles the iOS and Android bundles to Hermes bytecode, as a check.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

function expoExport(...args) {
  const { status } = spawnSync('npx', ['expo', 'export', ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
  if (status !== 0) process.exit(1);
}

if (process.argv[2] === 'web') {
  expoExport('-p', 'web');
  for (const file of readdirSync('dist', { recursive: true })) {
    if (!/\.(js|css)$/.test(file)) continue;
    const path = join('dist', file);
    const bytes = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(
      `${path}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
    );
  }
} else {
  const folder = mkdtempSync(join(tmpdir(), 'contact-center-native-'));
  // The Hermes compiler has no build for Linux on Arm.
  const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  expoExport(
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    folder,
    ...(hasCompiler ? [] : ['--no-bytecode']),
  );
  rmSync(folder, { recursive: true });
}
