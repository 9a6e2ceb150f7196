import { join } from 'node:path';
import { DiskStore, type BlobStore, type StorageSettings } from './blob-store';

export async function openBlobStore(
  dataDir: string,
  settings: StorageSettings,
): Promise<BlobStore> {
  if (!settings.S3_BUCKET) return new DiskStore(join(dataDir, 'files'));
  // Loaded on demand: the SDK costs start-up time and memory.
  const { S3Store } = await import('./s3-store.js');
  return new S3Store(settings.S3_BUCKET, settings);
}
