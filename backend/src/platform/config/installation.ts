import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { startBuiltInDatabase } from '../database/built-in';
import { prepareDatabase } from '../database/prepare';
import { OperatorError, rootCause } from '../errors';
import { newToken, Secrets } from '../secrets';
import { readSettings, Settings, type Environment } from './settings';

/** What a process needs before Nest starts: settings, the key, and a migrated database. */
export class Installation {
  private constructor(
    readonly environment: Environment,
    readonly settings: Settings,
    readonly secretKey: string,
    readonly databaseUrl: string,
    readonly demo: boolean,
    readonly close: () => Promise<void>,
    readonly reviveDatabase: () => Promise<void>,
  ) {}

  static async open(environment: Environment, { demo = false } = {}): Promise<Installation> {
    const { settings, database } = await openStorage(environment);
    const secretKey = settings.SECRET_KEY ?? (await keptSecret(keyFile(settings)));
    try {
      await prepareDatabase(database.url, new Secrets(secretKey));
    } catch (error) {
      await database.release();
      throw error;
    }
    return new Installation(
      environment,
      settings,
      secretKey,
      database.url,
      demo,
      database.release,
      database.revive,
    );
  }
}

export const keyFile = (settings: Settings) => join(settings.DATA_DIR, 'secret-key');

/** The settings and a running database, as it is. */
export async function openStorage(environment: Environment) {
  const settings = readSettings(Settings, environment);
  settings.DATA_DIR = resolve(settings.DATA_DIR);
  await makeDataDir(settings.DATA_DIR);
  const database = settings.DATABASE_URL
    ? {
        url: settings.DATABASE_URL,
        release: () => Promise.resolve(),
        revive: () => Promise.resolve(),
      }
    : await startBuiltInDatabase(
        settings.DATA_DIR,
        await keptSecret(join(settings.DATA_DIR, 'database-password')),
      );
  return { settings, database };
}

async function makeDataDir(path: string): Promise<void> {
  await mkdir(path, { recursive: true, mode: 0o711 }).catch((error: unknown) => {
    throw new OperatorError(`Cannot use DATA_DIR: ${rootCause(error).message}`);
  });
}

async function keptSecret(path: string): Promise<string> {
  if (!existsSync(path))
    await writeFile(path, newToken(), { mode: 0o600, flag: 'wx', flush: true });
  return (await readFile(path, 'utf8')).trim();
}
