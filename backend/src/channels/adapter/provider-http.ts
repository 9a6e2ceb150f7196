import { Blob } from 'node:buffer';
import { Readable } from 'node:stream';
import { FormData, type Headers, type RequestInit, type Response } from 'undici';
import type { ChannelContext, Fetch, FetchedMedia } from './adapter';
import { ChannelError } from './channel-error';
import type { OutboundFile } from './outbound';
import { readJson, textAt } from './payload';

const CALL_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 120_000;
/** Failures that come before any byte of the request has left. */
const NOT_CONNECTED =
  /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|ENETUNREACH|EHOSTUNREACH|UND_ERR_CONNECT_TIMEOUT|ERR_TLS_.*|.*CERT.*)$/;

export interface ProviderCall {
  /** GET without a body, POST with one. */
  method?: string;
  bearer?: string;
  headers?: Record<string, string>;
  json?: object;
  form?: FormData | URLSearchParams;
  /** This call puts a message before the customer, so one that gets no answer may have gone. */
  delivers?: boolean;
}

export interface ProviderAnswer {
  status: number;
  ok: boolean;
  headers: Headers;
  /** Undefined unless it is JSON. */
  body: unknown;
}

function requestOf({ method, bearer, headers, json, form }: ProviderCall): RequestInit {
  return {
    method: method ?? (json || form ? 'POST' : 'GET'),
    headers: {
      ...(bearer && { authorization: `Bearer ${bearer}` }),
      ...(json && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: json ? JSON.stringify(json) : form,
    signal: AbortSignal.timeout(form instanceof FormData ? TRANSFER_TIMEOUT_MS : CALL_TIMEOUT_MS),
  };
}

/** Names only the error's code: its message may hold the URL, and with it a token. */
function networkError(error: unknown, delivers = false): ChannelError {
  const code = textAt(error, 'cause', 'code');
  return delivers && !NOT_CONNECTED.test(code ?? '')
    ? new ChannelError('unknown', 'timedOut')
    : new ChannelError('retry', 'unavailable', code);
}

function jsonOrNothing(bytes: Buffer): unknown {
  try {
    return readJson(bytes);
  } catch {
    return undefined;
  }
}

export async function callProvider(
  fetch: Fetch,
  url: string,
  call: ProviderCall = {},
): Promise<ProviderAnswer> {
  let answer: ProviderAnswer;
  try {
    const response = await fetch(url, requestOf(call));
    const { status, ok, headers } = response;
    answer = {
      status,
      ok,
      headers,
      body: jsonOrNothing(Buffer.from(await response.arrayBuffer())),
    };
  } catch (error) {
    throw networkError(error, call.delivers);
  }
  // A gateway gave up waiting; the service behind it may still have acted.
  if (answer.status === 504 && call.delivers) throw new ChannelError('unknown', 'timedOut');
  return answer;
}

/** The error for an answer about which the provider's own codes say nothing more. */
export function errorForStatus(status: number, words?: string, retryAfterMs?: number) {
  const detail = words ?? `HTTP ${status}`;
  if (status === 401) return new ChannelError('account', 'credentials', detail);
  if (status === 429) return new ChannelError('retry', 'rateLimited', detail, retryAfterMs);
  if (status >= 500) return new ChannelError('retry', 'unavailable', detail);
  return new ChannelError('permanent', 'refused', detail);
}

export async function formWithFile(
  fields: Record<string, string>,
  fileField: string,
  file: OutboundFile,
): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append(fileField, new Blob([await file.read()], { type: file.contentType }), file.name);
  return form;
}

export async function download(fetch: Fetch, url: string, bearer?: string): Promise<FetchedMedia> {
  let response: Response;
  try {
    const signal = AbortSignal.timeout(TRANSFER_TIMEOUT_MS);
    response = await fetch(url, { ...requestOf({ bearer }), signal });
  } catch (error) {
    throw networkError(error);
  }
  if (response.status !== 200 || !response.body) {
    await response.body?.cancel();
    // 202: the provider is still preparing the file.
    throw errorForStatus(response.status === 202 ? 503 : response.status);
  }
  return {
    content: Readable.fromWeb(response.body),
    contentType: response.headers.get('content-type')?.split(';')[0],
  };
}

/**
 * The client for an address that a payload names. It must be on one of the provider's domains,
 * or on the operator's own `endpoint`, such as a proxy.
 */
export function clientFor(
  url: string,
  context: ChannelContext,
  trusted: { endpoint: string; domains: string[] },
): Fetch {
  const address = URL.canParse(url) ? new URL(url) : undefined;
  if (address?.origin === new URL(context.endpoint(trusted.endpoint)).origin) return context.fetch;
  const host = `.${address?.hostname}`;
  if (trusted.domains.some((domain) => host.endsWith(`.${domain}`))) return context.guardedFetch;
  throw new ChannelError('permanent', 'refused', "The address is not one of the provider's");
}
