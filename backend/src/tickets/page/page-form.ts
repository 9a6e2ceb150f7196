import { MAX_ATTACHMENTS } from '@contact-center/contract/files';
import busboy from 'busboy';
import type { Request } from 'express';
import { finished } from 'node:stream/promises';
import { invalid, Refusal } from '../../platform/errors';
import type { StoredFile } from '../../platform/files/files.service';

export type StoreUpload = (
  file: { name: string; contentType: string },
  bytes: AsyncIterable<Uint8Array>,
) => Promise<StoredFile>;

export interface PageForm {
  fields: Record<string, unknown>;
  /** Null if any file was empty, too large or one too many. */
  files: StoredFile[] | null;
}

const LIMITS = { files: MAX_ATTACHMENTS, fields: 5, fieldSize: 256 * 1024 };

/** Reads what the customer's page posts, streaming its files into `store`. */
export async function readPageForm(request: Request, store: StoreUpload): Promise<PageForm> {
  if (!request.is('multipart/form-data')) {
    return { fields: (request.body ?? {}) as PageForm['fields'], files: [] };
  }
  const fields: PageForm['fields'] = {};
  const uploads: Promise<StoredFile | Error>[] = [];
  let isOverfull = false;
  try {
    const parser = busboy({ headers: request.headers, limits: LIMITS, defParamCharset: 'utf8' })
      .on('field', (name, value) => (fields[name] = value))
      .on('filesLimit', () => (isOverfull = true))
      .on('file', (_field, stream, { filename, mimeType }) => {
        // The parser reports the same error.
        stream.on('error', () => undefined);
        // A picker in which nothing was chosen sends a file without a name.
        if (!filename) return void stream.resume();
        const bytes = stream.iterator({ destroyOnReturn: false }) as AsyncIterable<Uint8Array>;
        const upload = store({ name: filename, contentType: mimeType }, bytes);
        uploads.push(upload.catch((error: Error) => (stream.resume(), error)));
      });
    request.on('error', (error) => parser.destroy(error));
    await finished(request.pipe(parser));
  } catch {
    throw invalid('bad_form', 'The form did not arrive whole; send it again');
  }
  const files: StoredFile[] = [];
  for (const upload of await Promise.all(uploads)) {
    if (!(upload instanceof Error)) files.push(upload);
    else if (!(upload instanceof Refusal)) throw upload;
  }
  return { fields, files: isOverfull || files.length < uploads.length ? null : files };
}
