// Installs the product outside the checkout, from `npm pack` or (with --git) from this
// repository's last commit, and takes one message from a visitor to an agent and back.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { ROOT, run } from './run.mjs';

const folder = mkdtempSync(join(tmpdir(), 'contact-center-package-'));
const bin = join(folder, 'node_modules/.bin/contact-center');
const env = { DATA_DIR: join(folder, 'data'), DATABASE_URL: '', PORT: '0' };

async function shell(command) {
  const { ok, output } = await run(command, { env });
  assert(ok, output);
  return output.trim();
}

async function packed() {
  await shell(`npm pack --pack-destination "${folder}"`);
  return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
}

async function runMainJob(url) {
  const api = async (token, path, body) => {
    const response = await fetch(`${url}/api${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    assert(response.ok, `${path}: ${response.status}`);
    return response.json();
  };
  await shell(`"${bin}" org create --name Acme --code acme --admin-email ana@example.com`);
  const admin = await shell(`"${bin}" token --org acme --email ana@example.com`);
  const [{ id: channelId }] = (await api(admin, '/channels')).items;
  for (const path of ['/', '/widget.js', `/chat/${channelId}`]) {
    assert((await fetch(url + path)).ok, `${path} is not served`);
  }
  const { token: visitor } = await api('', '/widget/visitors', { channelId });
  await api(visitor, '/widget/messages', { clientId: randomUUID(), body: 'Hello' });
  const [{ id }] = (await api(admin, '/conversations?view=queue')).items;
  await api(admin, `/conversations/${id}/accept`, {});
  await api(admin, `/conversations/${id}/messages`, { clientId: randomUUID(), body: 'Welcome' });
  assert((await api(visitor, '/widget/messages')).items.some(({ body }) => body === 'Welcome'));
}

try {
  chmodSync(folder, 0o755);
  writeFileSync(join(folder, 'package.json'), '{"private": true}');
  const source = process.argv.includes('--git') ? `git+${pathToFileURL(ROOT)}` : await packed();
  await shell(`cd "${folder}" && npm install --prefix . --prefer-offline --no-audit "${source}"`);

  const server = spawn(bin, ['start'], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    const url = await new Promise((resolve, reject) => {
      void exited.then(() => reject(new Error('The installed server did not start')));
      createInterface(server.stdout).on('line', (line) => {
        const ready = /ready at (\S+)/.exec(line);
        if (ready) resolve(ready[1]);
      });
    });
    await runMainJob(url);
  } finally {
    server.kill();
    await exited;
  }
  console.log(`Installed from ${source}, it ran the main job`);
} finally {
  rmSync(folder, { recursive: true, force: true });
}
