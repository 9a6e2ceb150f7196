import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { OperatorError } from '../errors';
import { packagePath } from '../paths';
import { keyChecks } from '../platform.tables';
import type { Secrets } from '../secrets';
import { newPool, withConnection } from './connection';

/** Migrates, one process at a time, and refuses a key that the data was not encrypted with. */
export function prepareDatabase(url: string, secrets: Secrets): Promise<void> {
  return withConnection(url, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('contact-center migrations'))");
    const db = drizzle(client, { casing: 'snake_case' });
    await migrate(db, { migrationsFolder: packagePath('backend/migrations') });

    const pgPool = newPool(url, 1);
    await runMigrations({ pgPool, logger: new Logger(() => () => undefined) });
    await pgPool.end();

    const fingerprint = secrets.fingerprint;
    const [kept] = await db.select().from(keyChecks);
    if (!kept) await db.insert(keyChecks).values({ fingerprint });
    else if (kept.fingerprint !== fingerprint) {
      throw new OperatorError('SECRET_KEY is not the key that this database was encrypted with');
    }
  });
}
