// Keeps the built release's sample company in a folder named for its version.
import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { openStorage } from '../../platform/config/installation';
import { withConnection } from '../../platform/database/connection';
import { packagePath } from '../../platform/paths';
import { eventually } from '../eventually';
import { command, ServerProcess } from '../program';
import type { TestClient } from '../test-client';
import { CHANNEL_SECRET, countRows, readCompany } from './reading';

/** The sample company has neither a file nor a secret of its own. */
async function addFileAndSecret(admin: TestClient) {
  const [{ id: conversationId }] = await admin.list('/conversations?q=ridge');
  const upload = admin.request('post', '/files?name=receipt.txt').type('text/plain');
  const { body: file } = await upload.send('Sample receipt 48213, 收据');
  await admin.post(`/conversations/${conversationId}/messages`, {
    ...{ clientId: randomUUID(), body: 'The receipt', private: true, attachmentIds: [file.id] },
  });
  const { id: channelId } = await admin.post('/channels', {
    ...{ type: 'line', name: 'LINE, with a secret' },
    ...{ channelSecret: CHANNEL_SECRET, accessToken: 'sample-token' },
  });
  const [{ id: ticketId }] = await admin.list('/tickets?q=boiling');
  return { conversationId, channelId, ticketId, adminId: (await admin.get('/me')).id };
}

async function keep(scratch: string) {
  const { version } = JSON.parse(readFileSync(packagePath('package.json'), 'utf8'));
  const folder = join(__dirname, version);
  mkdirSync(folder);
  const server = await ServerProcess.start({ DATA_DIR: scratch }, '--demo');
  const environment = { DATA_DIR: join(scratch, 'demo') };
  const account = ['--org', 'sample', '--email', 'admin@sample.example'];
  const admin = server.client((await command(environment, 'token', ...account)).stdout.trim());
  const subjects = await addFileAndSecret(admin);
  const { database } = await openStorage(environment);
  await withConnection(database.url, (client) =>
    eventually(async () => {
      const { rowCount } = await client.query(`select from graphile_worker.jobs
        where attempts = 0 and run_at < now() + interval '10 seconds'`);
      if (rowCount) throw new Error('Jobs are still due');
    }),
  );
  const shown = await readCompany(admin, subjects);
  await server.stop();

  const archive = join(scratch, 'backup.tar');
  await command(environment, 'backup', archive);
  writeFileSync(join(folder, 'backup.tar.gz'), gzipSync(readFileSync(archive)));
  const { database: stopped } = await openStorage(environment);
  const rows = await countRows(stopped.url).finally(stopped.release);
  const record = { keptAt: new Date(), subjects, rows, shown };
  writeFileSync(join(folder, 'record.json'), JSON.stringify(record));
  console.log(`Wrote ${folder}`);
}

const scratch = mkdtempSync(join(tmpdir(), 'contact-center-release-'));
void keep(scratch).finally(async () => {
  await ServerProcess.stopAll();
  rmSync(scratch, { recursive: true });
});
