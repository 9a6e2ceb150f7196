import { createHmac } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { withConnection } from '../../platform/database/connection';
import { command } from '../program';
import { newInstallation } from '../test-database';
import { TestServer } from '../test-server';
import { CHANNEL_SECRET, countRows, readCompany } from './reading';

const releases = readdirSync(__dirname).filter((name) => /^\d/.test(name));

describe.each(releases)('the sample company of release %s, after all migrations', (release) => {
  const { keptAt, subjects, rows, shown } = JSON.parse(
    readFileSync(join(__dirname, release, 'record.json'), 'utf8'),
  );
  let server: TestServer;
  let restoredRows: object;

  beforeAll(async () => {
    const { SECRET_KEY, ...environment } = await newInstallation('template0');
    const archive = join(__dirname, release, 'backup.tar.gz');
    expect(await command(environment, 'restore', archive)).toMatchObject({ code: 0, stderr: '' });
    restoredRows = await countRows(environment.DATABASE_URL);

    // Back to the day of the backup, so that no timer changes what is compared.
    server = new TestServer({ environment });
    server.clock.shift = Date.parse(keptAt) - Date.now();
    await withConnection(environment.DATABASE_URL, (client) =>
      client.query('update graphile_worker._private_jobs set run_at = run_at + (now() - $1)', [
        keptAt,
      ]),
    );
    await server.start();
  });
  afterAll(() => server.stop());

  it('has every row', () => {
    expect(restoredRows).toMatchObject(rows);
  });

  it('shows the same lists, thread, attachment, ticket and search results', async () => {
    const admin = await server.signIn(subjects.adminId);
    expect(await readCompany(admin, subjects)).toMatchObject(shown);
  });

  it("checks a new message's signature with its sealed secret, and stores it", async () => {
    const message = { type: 'text', id: '1', text: 'After the upgrade' };
    const body = { events: [{ type: 'message', source: { type: 'user', userId: 'U1' }, message }] };
    const signedWith = (secret: string) =>
      server
        .client()
        .request('post', `/webhooks/${subjects.channelId}`, body)
        .set(
          'x-line-signature',
          createHmac('sha256', secret).update(JSON.stringify(body)).digest('base64'),
        );
    await signedWith('another secret').expect(403);
    await signedWith(CHANNEL_SECRET).expect(200);

    const admin = await server.signIn(subjects.adminId);
    expect(await admin.list(`/conversations?channelId=${subjects.channelId}`)).toHaveLength(1);
  });
});
