import { MAX_FILE_BYTES, type Attachment } from '@contact-center/contract/files';
import { storableText } from '@contact-center/contract/text';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, lt, not } from 'drizzle-orm';
import type { Request } from 'express';
import { Readable } from 'node:stream';
import { Clock, DAY, HOUR } from '../clock';
import { newId } from '../database/columns';
import { Database, tryLockName, type Db } from '../database/database';
import { found, invalid, invalidField, tooLarge } from '../errors';
import { Every } from '../jobs/timers';
import { sameSecret, Secrets } from '../secrets';
import { BlobStore, SWEEP_LOCK, type ByteRange } from './blob-store';
import { files } from './files.tables';

/** What a record keeps of each of its files; `link` makes it an Attachment. */
export type StoredFile = Omit<Attachment, 'url'>;

export interface NewFile {
  orgId: string;
  uploader: string;
  name: string;
  contentType?: string | null;
}

/** Long enough for an outbox that waits offline. */
const UNATTACHED_LIFE = 7 * DAY;
const MEDIA_TYPE = /^[\w.+-]{1,60}\/[\w.+-]{1,100}/;
const { id, name, contentType, size } = files;
const STORED_FILE = { id, name, contentType, size };

const fileTooLarge = () =>
  tooLarge('file_too_large', `A file may have at most ${MAX_FILE_BYTES / 2 ** 20} MB`);

@Injectable()
export class Files {
  constructor(
    private readonly database: Database,
    private readonly blobs: BlobStore,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  /** Stores a request's raw body. The route's path must end in `/files`, so that nothing parses it. */
  async upload(request: Request, file: NewFile): Promise<Attachment> {
    if (Number(request.headers['content-length']) > MAX_FILE_BYTES) throw fileTooLarge();
    const body = request.iterator({ destroyOnReturn: false }) as AsyncIterable<Uint8Array>;
    const contentType = request.headers['content-type'];
    try {
      return this.link(await this.store({ ...file, contentType }, body));
    } finally {
      // What a refusal left unread would block the connection's next request.
      request.on('data', () => undefined);
    }
  }

  /** Streams the bytes in. The file lasts only if `attach` is called for it. */
  async store(
    file: NewFile,
    bytes: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  ): Promise<StoredFile> {
    const stored: StoredFile = {
      id: newId(),
      name: storableText(file.name.replace(/[\p{Cc}\p{Cf}/\\]/gu, '_').slice(-200)) || 'file',
      contentType:
        MEDIA_TYPE.exec(file.contentType ?? '')?.[0].toLowerCase() ?? 'application/octet-stream',
      size: 0,
    };
    async function* counted() {
      for await (const chunk of bytes) {
        if ((stored.size += chunk.length) > MAX_FILE_BYTES) throw fileTooLarge();
        yield chunk;
      }
      if (stored.size === 0) throw invalid('file_empty', 'The file is empty');
    }
    try {
      await this.blobs.write(stored.id, Readable.from(counted(), { objectMode: false }));
      const { orgId, uploader } = file;
      await this.database.db
        .insert(files)
        .values({ ...stored, orgId, uploader, createdAt: this.clock.now() });
    } catch (error) {
      await this.blobs.remove(stored.id).catch(() => undefined);
      throw error;
    }
    return stored;
  }

  /** Keeps these uploads for good, in the transaction that stores the record they belong to. */
  async attach(db: Db, orgId: string, uploader: string, ids: string[] = []): Promise<StoredFile[]> {
    if (ids.length === 0) return [];
    const kept = await db
      .update(files)
      .set({ attached: true })
      .where(and(inArray(files.id, ids), eq(files.orgId, orgId), eq(files.uploader, uploader)))
      .returning(STORED_FILE);
    return [...new Set(ids)].map((id) => {
      const file = kept.find((file) => file.id === id);
      if (file) return file;
      throw invalidField('attachmentIds', 'unknown_file', 'A file is missing; attach it again');
    });
  }

  /** The links stop working with the transaction, and the next sweep removes the bytes. */
  async discard(db: Db, ids: string[]): Promise<void> {
    await db
      .update(files)
      .set({ attached: false, uploader: '', createdAt: new Date(0) })
      .where(inArray(files.id, ids));
  }

  /** The link lasts one to two days, and stays the same all day so that clients can cache it. */
  link(file: StoredFile): Attachment {
    const expires = (Math.floor(this.clock.now().getTime() / DAY) + 2) * DAY;
    const signature = this.secrets.sign('file', `${file.id} ${expires}`);
    return { ...file, url: `/api/files/${file.id}?expires=${expires}&signature=${signature}` };
  }

  async findLinked(id: string, expires: string, signature: string): Promise<StoredFile> {
    const isValid =
      Number(expires) > this.clock.now().getTime() &&
      sameSecret(signature, this.secrets.sign('file', `${id} ${expires}`));
    const [file] = isValid
      ? await this.database.db
          .select(STORED_FILE)
          .from(files)
          .where(and(eq(files.id, id), not(eq(files.uploader, ''))))
      : [];
    return found(file, 'File');
  }

  read(id: string, range?: ByteRange): Promise<Readable> {
    return this.blobs.read(id, range);
  }

  @Every(HOUR / 6)
  async sweepUnattached(): Promise<void> {
    const swept = await this.database.transaction(async (tx) => {
      if (!(await tryLockName(tx, SWEEP_LOCK))) return [];
      return tx
        .delete(files)
        .where(and(not(files.attached), lt(files.createdAt, this.clock.ago(UNATTACHED_LIFE))))
        .returning({ id: files.id });
    });
    for (const { id } of swept) await this.blobs.remove(id);
  }
}
