import { accessToken, type TokenSource, withAccessToken } from '../adapter/access-token';
import type { ChannelAdapter, ChannelContext } from '../adapter/adapter';
import { ChannelError } from '../adapter/channel-error';
import type { OutboundFile } from '../adapter/outbound';
import { numberAt, textAt } from '../adapter/payload';
import {
  callProvider,
  download,
  errorForStatus,
  formWithFile,
  type ProviderCall,
} from '../adapter/provider-http';
import { MB } from '../adapter/setting-fields';
import { hmacSha256, proofMatches } from '../adapter/signatures';
import { parseX } from './x.parser';
import { type XSettings, xSetup } from './x.setup';

type Context = ChannelContext<XSettings>;

/** The handshake signs what it is given, so it must never take text that could be a body. */
const PLAIN_TOKEN = /^[\w+/=-]{1,128}$/;

const sign = (secret: string, data: Buffer | string) =>
  `sha256=${hmacSha256(secret, data, 'base64')}`;

function tokenSource(context: Context): TokenSource {
  const { clientId, clientSecret, refreshToken } = context.settings;
  return {
    origin: refreshToken,
    async issue(previous) {
      const current = previous?.refreshToken ?? refreshToken;
      const basic = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');
      const url = `${context.endpoint('X_API_URL')}/2/oauth2/token`;
      const { status, body } = await callProvider(context.fetch, url, {
        headers: clientSecret ? { authorization: `Basic ${basic}` } : {},
        form: new URLSearchParams({
          grant_type: 'refresh_token',
          refresh_token: current,
          client_id: clientId,
        }),
      });
      const value = textAt(body, 'access_token');
      if (!value) throw errorForStatus(status === 400 ? 401 : status, textAt(body, 'error'));
      const lifeSeconds = numberAt(body, 'expires_in') ?? 0;
      return { value, lifeSeconds, refreshToken: textAt(body, 'refresh_token') ?? current };
    },
  };
}

async function callX(context: Context, path: string, call?: ProviderCall): Promise<unknown> {
  const url = `${context.endpoint('X_API_URL')}/2/${path}`;
  const { ok, status, headers, body } = await withAccessToken(
    context,
    tokenSource(context),
    (bearer) => callProvider(context.fetch, url, { ...call, bearer }),
    (answer) => answer.status === 401,
  );
  if (ok) return body;
  const words = textAt(body, 'detail') ?? textAt(body, 'errors', 0, 'message');
  if (status === 402) throw new ChannelError('account', 'quotaUsedUp', words);
  if (status === 403 && call?.delivers) throw new ChannelError('permanent', 'unreachable', words);
  const wait = Number(headers.get('x-rate-limit-reset')) * 1000 - context.now().getTime();
  throw errorForStatus(status, words, wait > 0 ? wait : undefined);
}

async function upload(file: OutboundFile, context: Context): Promise<object> {
  const form = await formWithFile({ media_category: 'dm_image' }, 'media', file);
  return { media_id: textAt(await callX(context, 'media/upload', { form }), 'data', 'id') };
}

export const xAdapter: ChannelAdapter<XSettings> = {
  type: 'x',
  setup: xSetup,
  endpoints: { X_API_URL: 'https://api.x.com' },
  capabilities: {
    text: { limit: 10_000, unit: 'utf16' },
    files: [{ types: /^image\/(jpeg|png|webp)$/, maxBytes: 5 * MB }],
    receipts: ['read'],
  },
  parse: parseX,

  webhook: {
    accountId: ({ userId }) => userId,
    handshake(query, { consumerSecret }) {
      const token = query.get('crc_token') ?? '';
      const body = JSON.stringify({ response_token: sign(consumerSecret, token) });
      return PLAIN_TOKEN.test(token) ? { contentType: 'application/json', body } : null;
    },
    verify: ({ headers, body }, { consumerSecret }) =>
      proofMatches(headers['x-twitter-webhooks-signature'], sign(consumerSecret, body))
        ? body
        : null,
  },

  async send({ to, text, files: [file] }, context) {
    const json = file ? { attachments: [await upload(file, context)] } : { text };
    const path = `dm_conversations/with/${encodeURIComponent(to.id)}/messages`;
    const answer = await callX(context, path, { json, delivers: true });
    return { providerIds: [textAt(answer, 'data', 'dm_event_id') ?? []].flat() };
  },

  async fetchMedia(ref, context) {
    const [eventId = '', mediaId = '', url = ''] = ref.split(' ');
    const name = url.split('?')[0]?.split('/').at(-1) ?? '';
    const path = [eventId, mediaId, name].map(encodeURIComponent).join('/');
    const address = `${context.endpoint('X_API_URL')}/2/dm_conversations/media/${path}`;
    const token = await accessToken(context, tokenSource(context));
    return { ...(await download(context.fetch, address, token)), name };
  },

  async test(context) {
    const me = await callX(context, 'users/me');
    if (textAt(me, 'data', 'id') !== context.settings.userId) {
      throw new ChannelError('account', 'credentials', 'The token belongs to another account');
    }
    return `@${textAt(me, 'data', 'username')}`;
  },
};
