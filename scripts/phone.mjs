// Serves the local network, and shows the code that opens the app in Expo Go.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { ROOT, run } from './run.mjs';

const { address } =
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal) ?? {};
const PORT = process.env.PORT ?? '3000';
const PUBLIC_URL = process.env.PUBLIC_URL ?? (address && `http://${address}:${PORT}`);
if (!PUBLIC_URL) {
  console.error('This computer is on no network; join the one that the phone is on');
  process.exit(1);
}

const server = spawn(
  process.execPath,
  [join(ROOT, 'bin/contact-center.js'), 'start', ...process.argv.slice(2)],
  {
    env: { HOST: '0.0.0.0', ...process.env, PORT, PUBLIC_URL },
    stdio: ['ignore', 'pipe', 'inherit'],
  },
);
const exited = once(server, 'exit');
process.on('SIGINT', () => server.kill()).on('SIGTERM', () => server.kill());
server.stdout.pipe(process.stdout);
await new Promise((resolve) => {
  server.stdout.on('data', (text) => String(text).includes('is ready at') && resolve());
  void exited.then(([code]) => process.exit(code ?? 1));
});

// Expo takes PORT for its own if it is set.
await run('expo start --go --lan --port 8081', {
  cwd: 'frontend',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', SERVER_URL: PUBLIC_URL },
  show: true,
});
server.kill();
