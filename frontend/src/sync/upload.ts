import type { Attachment } from '@contact-center/contract/files';
import { http, TIMEOUT_MS } from '@/api/client';
import { ApiError } from '@/api/errors';
import { commonT } from '@/i18n/common';
import { fileVault } from '@/platform/file-vault';
import type { LocalFile } from './outbox-types';

/** A large file may take minutes, so the time-out counts silence only. */
export async function uploadFile(
  file: LocalFile,
  onProgress: (share: number) => void = () => undefined,
): Promise<Attachment> {
  const body = await fileVault.body(file.id);
  const silence = new AbortController();
  let timer = setTimeout(() => silence.abort(), TIMEOUT_MS);
  try {
    const { data } = await http.post<Attachment>('/files', body, {
      params: { name: file.name },
      headers: { 'Content-Type': file.contentType },
      transformRequest: (raw: unknown) => raw,
      timeout: 0,
      signal: silence.signal,
      onUploadProgress: ({ loaded }) => {
        clearTimeout(timer);
        timer = setTimeout(() => silence.abort(), TIMEOUT_MS);
        onProgress(Math.min(1, loaded / file.size));
      },
    });
    return data;
  } catch (error) {
    if (!silence.signal.aborted) throw error;
    throw new ApiError(0, { code: 'unreachable', message: commonT('unreachable') });
  } finally {
    clearTimeout(timer);
  }
}
