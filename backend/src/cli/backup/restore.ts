import { createReadStream } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Client } from 'pg';
import { extract } from 'tar';
import { keyFile, openStorage } from '../../platform/config/installation';
import { readSettings, type Settings } from '../../platform/config/settings';
import { isUsedByOthers, withConnection } from '../../platform/database/connection';
import { prepareDatabase } from '../../platform/database/prepare';
import { OperatorError, rootCause } from '../../platform/errors';
import { StorageSettings } from '../../platform/files/blob-store';
import { openBlobStore } from '../../platform/files/open-blob-store';
import { Secrets } from '../../platform/secrets';
import { DUMP, FILES, inScratchFolder, MANIFEST, runPostgresTool, type Manifest } from './archive';

async function unpack(file: string, folder: string): Promise<Manifest> {
  try {
    await extract({ file, cwd: folder, strict: true, preserveOwner: false });
    const manifest = JSON.parse(await readFile(join(folder, MANIFEST), 'utf8')) as Manifest;
    if (manifest.format !== 1) throw new Error('it is from a later release');
    return manifest;
  } catch (error) {
    throw new OperatorError(`${file} cannot be read as a backup: ${rootCause(error).message}`);
  }
}

/** Clears what a first start has created, and nothing that anyone could miss. */
async function clearUnusedDatabase(client: Client): Promise<void> {
  const { rows } = await client.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  if (rows.length === 0) return;
  const isOurs = rows.some(({ name }) => name === 'key_checks');
  if (!isOurs || (await client.query('select from organizations limit 1')).rowCount) {
    throw new OperatorError(
      'This database is in use; restore into a new DATA_DIR or an empty database',
    );
  }
  if (await isUsedByOthers(client)) throw new OperatorError('Stop the server before restoring');
  const tables = rows.map(({ name }) => client.escapeIdentifier(name)).join(', ');
  await client.query(
    `drop schema if exists drizzle, graphile_worker cascade; drop table ${tables} cascade`,
  );
}

async function fill(settings: Settings, url: string, file: string, folder: string): Promise<void> {
  const { keyFingerprint, secretKey: carriedKey } = await unpack(file, folder);
  const secretKey = settings.SECRET_KEY ?? carriedKey;
  if (!secretKey || new Secrets(secretKey).fingerprint !== keyFingerprint) {
    throw new OperatorError('Set SECRET_KEY to the key that this backup was made with');
  }
  await withConnection(url, clearUnusedDatabase);

  // The database comes last and in one transaction, so an interrupted restore can be run again.
  const blobs = await openBlobStore(settings.DATA_DIR, readSettings(StorageSettings, process.env));
  const fileIds = await readdir(join(folder, FILES));
  for (const id of fileIds) await blobs.write(id, createReadStream(join(folder, FILES, id)));
  if (!settings.SECRET_KEY)
    await writeFile(keyFile(settings), secretKey, { mode: 0o600, flush: true });
  await runPostgresTool(
    'pg_restore',
    url,
    '--single-transaction',
    '--clean',
    '--if-exists',
    join(folder, DUMP),
  );
  await prepareDatabase(url, new Secrets(secretKey));
  await withConnection(url, (client) => client.query('analyze'));
  console.log(`Restored the database and ${fileIds.length} files`);
}

export async function restore(file: string): Promise<void> {
  const { settings, database } = await openStorage(process.env);
  await inScratchFolder(settings.DATA_DIR, (folder) =>
    fill(settings, database.url, file, folder),
  ).finally(database.release);
}
