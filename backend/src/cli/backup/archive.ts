import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { findPostgres, run } from '../../platform/database/binaries';
import { OperatorError } from '../../platform/errors';

/** A backup is a tar file of these. */
export const MANIFEST = 'manifest.json';
export const DUMP = 'database.dump';
export const FILES = 'files';

export interface Manifest {
  format: 1;
  keyFingerprint: string;
  /** Only a key that the server generated; one given as SECRET_KEY is the operator's to keep. */
  secretKey?: string;
}

/** Under DATA_DIR, as a temporary folder may be small or shared. */
export async function inScratchFolder(
  dataDir: string,
  work: (folder: string) => Promise<void>,
): Promise<void> {
  const folder = await mkdtemp(join(dataDir, 'scratch-'));
  await work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

export async function runPostgresTool(
  name: string,
  databaseUrl: string,
  ...args: string[]
): Promise<void> {
  // Any user of the machine can read a command's arguments.
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  const { folder } = await findPostgres();
  await run(join(folder, name), [`--dbname=${url.href}`, '--no-owner', '--no-acl', ...args], {
    env,
  }).catch(({ stderr }: { stderr: string }) => {
    throw new OperatorError(`${name} failed: ${stderr.trim().split('\n')[0]}`);
  });
}
