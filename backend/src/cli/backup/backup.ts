import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Client } from 'pg';
import { create } from 'tar';
import { Installation } from '../../platform/config/installation';
import { readSettings } from '../../platform/config/settings';
import { withConnection } from '../../platform/database/connection';
import { OperatorError } from '../../platform/errors';
import { StorageSettings, SWEEP_LOCK } from '../../platform/files/blob-store';
import { openBlobStore } from '../../platform/files/open-blob-store';
import { Secrets } from '../../platform/secrets';
import { DUMP, FILES, inScratchFolder, MANIFEST, runPostgresTool, type Manifest } from './archive';

/** Dumps the database, and gives the files that exist in that same snapshot. */
async function dumpDatabase(client: Client, url: string, path: string): Promise<string[]> {
  await client.query('begin isolation level repeatable read');
  const snapshot = await client.query<{ id: string }>('select pg_export_snapshot() id');
  await runPostgresTool(
    'pg_dump',
    url,
    '--format=custom',
    `--snapshot=${snapshot.rows[0]?.id}`,
    `--file=${path}`,
  );
  const files = await client.query<{ id: string }>("select id from files where uploader <> ''");
  await client.query('commit');
  return files.rows.map(({ id }) => id);
}

async function copyFiles(dataDir: string, ids: string[], folder: string): Promise<void> {
  const blobs = await openBlobStore(dataDir, readSettings(StorageSettings, process.env));
  await mkdir(folder);
  for (const id of ids) {
    const bytes = await blobs.read(id).catch(() => {
      throw new OperatorError(
        `The file ${id} cannot be read from the store, so no backup was written`,
      );
    });
    await pipeline(bytes, createWriteStream(join(folder, id)));
  }
}

async function collect(
  { settings, databaseUrl, secretKey }: Installation,
  folder: string,
): Promise<number> {
  const fileIds = await withConnection(databaseUrl, async (client) => {
    await client.query('select pg_advisory_lock_shared(hashtextextended($1, 0))', [SWEEP_LOCK]);
    const ids = await dumpDatabase(client, databaseUrl, join(folder, DUMP));
    await copyFiles(settings.DATA_DIR, ids, join(folder, FILES));
    return ids;
  });
  const manifest: Manifest = {
    format: 1,
    keyFingerprint: new Secrets(secretKey).fingerprint,
    secretKey: settings.SECRET_KEY ? undefined : secretKey,
  };
  await writeFile(join(folder, MANIFEST), JSON.stringify(manifest));
  return fileIds.length;
}

export async function backUp(file: string): Promise<void> {
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}`);
  const installation = await Installation.open(process.env);
  // An earlier backup of the same name stays until the new one is whole.
  const partial = `${file}.partial`;
  try {
    await inScratchFolder(installation.settings.DATA_DIR, async (folder) => {
      const fileCount = await collect(installation, folder);
      const archive = create({ cwd: folder, portable: true }, [MANIFEST, DUMP, FILES]);
      await pipeline(archive, createWriteStream(partial, { mode: 0o600, flush: true }));
      await rename(partial, file);
      const key = installation.settings.SECRET_KEY
        ? 'Restoring it needs your SECRET_KEY.'
        : 'It holds the secret key: keep it safe.';
      console.log(`Wrote the database and ${fileCount} files to ${file}. ${key}`);
    });
  } finally {
    await rm(partial, { force: true });
    await installation.close();
  }
}
