import { Optional, Text, WebAddress } from '@contact-center/contract/fields';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export class StorageSettings {
  @Optional() @Text({ max: 200 }) S3_BUCKET?: string;
  @Optional() @WebAddress() S3_ENDPOINT?: string;
  @Text({ max: 100 }) S3_REGION = 'us-east-1';
}

/** A backup holds this lock, as it has yet to copy the files of its snapshot. */
export const SWEEP_LOCK = 'file sweep';

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where files' bytes live. */
export abstract class BlobStore {
  abstract write(id: string, bytes: Readable): Promise<void>;
  abstract read(id: string, range?: ByteRange): Promise<Readable>;
  abstract remove(id: string): Promise<void>;
}

export class DiskStore extends BlobStore {
  constructor(private readonly folder: string) {
    super();
  }

  async write(id: string, bytes: Readable): Promise<void> {
    const path = this.pathOf(id);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await pipeline(bytes, createWriteStream(path, { mode: 0o600, flush: true }));
  }

  async read(id: string, range?: ByteRange): Promise<Readable> {
    return (await open(this.pathOf(id))).createReadStream(range);
  }

  remove(id: string): Promise<void> {
    return rm(this.pathOf(id), { force: true });
  }

  private pathOf(id: string): string {
    return join(this.folder, id.slice(-2), id);
  }
}
