import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startBuiltInDatabase } from '../platform/database/built-in';
import { withConnection } from '../platform/database/connection';
import { prepareDatabase } from '../platform/database/prepare';
import { Secrets } from '../platform/secrets';
import { TEMPLATE_DATABASE, TEST_SECRET_KEY, urlOfDatabase } from './test-database';

/** One real cluster for the run; each test file copies the migrated template. */
export default async function startDatabase() {
  const dataDir = mkdtempSync(join(tmpdir(), 'contact-center-test-'));
  chmodSync(dataDir, 0o755);
  const { url, release } = await startBuiltInDatabase(dataDir, 'test');
  process.env.TEST_DATABASE_URL = url;
  process.env.TEST_DATA_DIR = dataDir;
  globalThis.stopTestDatabase = async () => {
    await withConnection(url, (client) =>
      client.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where backend_type = 'client backend' and pid <> pg_backend_pid()`),
    );
    await release();
    rmSync(dataDir, { recursive: true, force: true });
  };
  await withConnection(url, async (client) => {
    await client.query('alter system set fsync = off');
    await client.query('select pg_reload_conf()');
    await client.query(`create database ${TEMPLATE_DATABASE}`);
  });
  await prepareDatabase(urlOfDatabase(TEMPLATE_DATABASE), new Secrets(TEST_SECRET_KEY));
}
