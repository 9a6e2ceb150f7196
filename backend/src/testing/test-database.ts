import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { withConnection } from '../platform/database/connection';

export const TEMPLATE_DATABASE = 'migrated';
export const TEST_SECRET_KEY = 'a key for tests, of at least 32 characters';

export const urlOfDatabase = (name: string) =>
  process.env.TEST_DATABASE_URL.replace(/[^/]+$/, name);

/** The settings of a new installation. Servers that are given the same ones form a cluster. */
export async function newInstallation(template = TEMPLATE_DATABASE) {
  const name = `test_${randomBytes(6).toString('hex')}`;
  await withConnection(process.env.TEST_DATABASE_URL, (client) =>
    client.query(`create database ${name} template ${template}`),
  );
  return {
    DATABASE_URL: urlOfDatabase(name),
    DATA_DIR: join(process.env.TEST_DATA_DIR, name),
    SECRET_KEY: TEST_SECRET_KEY,
  };
}
