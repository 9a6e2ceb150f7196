import type { DeliveryReason } from '@contact-center/contract/delivery-reasons';
import { type TokenSource, withAccessToken } from '../adapter/access-token';
import type { ChannelContext } from '../adapter/adapter';
import { ChannelError, type ChannelErrorKind } from '../adapter/channel-error';
import { joinPresent, numberAt, textAt } from '../adapter/payload';
import {
  callProvider,
  errorForStatus,
  type ProviderAnswer,
  type ProviderCall,
} from '../adapter/provider-http';
import type { WeChatSettings } from './wechat.setup';

export type WeChatContext = ChannelContext<WeChatSettings>;

const STALE_TOKEN = [40001, 40014, 42001];
const MEANINGS: [ChannelErrorKind, DeliveryReason, number[]][] = [
  ['retry', 'unavailable', [-1]],
  ['retry', 'rateLimited', [45011]],
  ['account', 'quotaUsedUp', [45009]],
  ['account', 'credentials', [...STALE_TOKEN, 40013, 40125, 40164, 41002, 41004]],
  ['account', 'restricted', [48001, 48004, 50002]],
  ['permanent', 'windowClosed', [45015]],
  ['permanent', 'sendsUsedUp', [45047]],
  ['permanent', 'unreachable', [40003, 43004, 48002]],
  ['permanent', 'fileRefused', [40004, 40005, 40006, 40007, 40009]],
];

/** Failures come as `errcode`, with HTTP 200. */
export function weChatError(body: unknown): ChannelError | undefined {
  const code = numberAt(body, 'errcode');
  if (!code) return undefined;
  const [kind, reason] = MEANINGS.find(([, , codes]) => codes.includes(code)) ?? [];
  const detail = joinPresent(': ', String(code), textAt(body, 'errmsg'));
  return new ChannelError(kind ?? 'permanent', reason ?? 'refused', detail);
}

function accepted({ ok, status, body }: ProviderAnswer): unknown {
  const error = ok ? weChatError(body) : errorForStatus(status);
  if (error) throw error;
  return body;
}

export function tokenSource(context: WeChatContext): TokenSource {
  const { appId, appSecret } = context.settings;
  return {
    origin: `${appId}:${appSecret}`,
    async issue() {
      const url = `${context.endpoint('WECHAT_API_URL')}/cgi-bin/stable_token`;
      const json = { grant_type: 'client_credential', appid: appId, secret: appSecret };
      const token = accepted(await callProvider(context.fetch, url, { json }));
      const lifeSeconds = numberAt(token, 'expires_in') ?? 0;
      return { value: textAt(token, 'access_token') ?? '', lifeSeconds };
    },
  };
}

export function apiUrl(context: WeChatContext, path: string, query: Record<string, string>) {
  return `${context.endpoint('WECHAT_API_URL')}/cgi-bin/${path}?${new URLSearchParams(query).toString()}`;
}

export const isStaleToken = (body: unknown) => STALE_TOKEN.includes(numberAt(body, 'errcode') ?? 0);

export async function callWeChat(
  context: WeChatContext,
  path: string,
  call: ProviderCall,
  query: Record<string, string> = {},
): Promise<unknown> {
  const answer = await withAccessToken(
    context,
    tokenSource(context),
    (token) =>
      callProvider(context.fetch, apiUrl(context, path, { ...query, access_token: token }), call),
    ({ body }) => isStaleToken(body),
  );
  return accepted(answer);
}
