import type { ErrorBody } from '@contact-center/contract/api';
import { ChatError } from './chat-error';

const TIMEOUT_MS = 15_000;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT';
  url: string;
  token?: string;
  body?: object;
}

function answerOf<Answer>(status: number, text: string): Answer {
  let body: unknown;
  try {
    body = JSON.parse(text || '{}');
  } catch {
    // A proxy's or a Wi-Fi portal's page: the server itself was not reached.
    throw new ChatError(0);
  }
  if (status < 200 || status > 299) throw new ChatError(status, body as ErrorBody);
  return body as Answer;
}

export async function sendJson<Answer>({ method, url, token, body }: HttpRequest): Promise<Answer> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  const [status, text] = await fetch(url, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
    signal: timeout.signal,
  })
    .then(async (response) => [response.status, await response.text()] as const)
    .catch(() => [0, ''] as const);
  clearTimeout(timer);
  return answerOf(status, text);
}

/** Uses XMLHttpRequest, since `fetch` reports no progress. Only silence counts as a time-out. */
export async function sendFile<Answer>(
  { url, token, file }: { url: string; token: string; file: Blob },
  onProgress?: (share: number) => void,
): Promise<Answer> {
  const request = new XMLHttpRequest();
  let timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  await new Promise((resolve) => {
    request.open('POST', url);
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.setRequestHeader('Content-Type', file.type || 'application/octet-stream');
    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(timer);
      timer = setTimeout(() => request.abort(), TIMEOUT_MS);
      onProgress?.(loaded / total);
    };
    request.onloadend = resolve;
    request.send(file);
  });
  clearTimeout(timer);
  return answerOf(request.status, request.responseText);
}
