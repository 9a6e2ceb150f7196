import type { ChannelAdapter, ChannelContext } from '../adapter/adapter';
import { ChannelError } from '../adapter/channel-error';
import type { OutboundPart } from '../adapter/outbound';
import { listAt, textAt } from '../adapter/payload';
import {
  callProvider,
  download,
  errorForStatus,
  type ProviderAnswer,
  type ProviderCall,
} from '../adapter/provider-http';
import { MB } from '../adapter/setting-fields';
import { hmacSha256, proofMatches } from '../adapter/signatures';
import { parseLine, postbackData } from './line.parser';
import { type LineSettings, lineSetup } from './line.setup';

type Context = ChannelContext<LineSettings>;

const REPLY_TOKEN_LIFE_MS = 50_000;

function callLine(context: Context, path: string, call?: ProviderCall) {
  const url = `${context.endpoint('LINE_API_URL')}/v2/bot/${path}`;
  return callProvider(context.fetch, url, { ...call, bearer: context.settings.accessToken });
}

function accepted({ ok, status, body }: ProviderAnswer): unknown {
  if (ok) return body;
  const words = textAt(body, 'details', 0, 'message') ?? textAt(body, 'message');
  throw status === 429 && /monthly/i.test(words ?? '')
    ? new ChannelError('account', 'quotaUsedUp', words)
    : errorForStatus(status, words);
}

function messageOf({ text, files: [file], buttons }: OutboundPart): object {
  if (file) return { type: 'image', originalContentUrl: file.url, previewImageUrl: file.url };
  const items = buttons.map(({ id, label }) => ({
    type: 'action',
    action: { type: 'postback', label, displayText: label, data: postbackData(id, label) },
  }));
  return { type: 'text', text, ...(items.length > 0 && { quickReply: { items } }) };
}

/** A reply is free of quota. Gives nothing when there is no fresh token to make one with. */
async function reply(part: OutboundPart, context: Context): Promise<unknown> {
  const { replyToken } = part.to.context;
  const age = context.now().getTime() - (part.to.lastInboundAt?.getTime() ?? 0);
  if (!replyToken || age > REPLY_TOKEN_LIFE_MS) return undefined;
  const json = { replyToken, messages: [messageOf(part)] };
  const answer = await callLine(context, 'message/reply', { json, delivers: true });
  return answer.status === 400 ? undefined : (accepted(answer) ?? {});
}

async function push(part: OutboundPart, context: Context): Promise<unknown> {
  // The retry key makes a repeat safe, so a push with no answer is simply tried again.
  const answer = await callLine(context, 'message/push', {
    headers: { 'x-line-retry-key': part.id },
    json: { to: part.to.id, messages: [messageOf(part)] },
  });
  return answer.status === 409 ? answer.body : accepted(answer);
}

export const lineAdapter: ChannelAdapter<LineSettings> = {
  type: 'line',
  setup: lineSetup,
  endpoints: {
    LINE_API_URL: 'https://api.line.me',
    LINE_DATA_URL: 'https://api-data.line.me',
  },
  capabilities: {
    text: { limit: 5000, unit: 'utf16' },
    // The picture is its own preview, which may have 1 MB.
    files: [{ types: /^image\/(jpeg|png)$/, maxBytes: MB }],
    buttons: { count: 13, labelLength: 20 },
    receipts: [],
    sendsPerSecond: 2000,
  },
  parse: parseLine,

  webhook: {
    verify({ headers, body }, { channelSecret }) {
      const expected = hmacSha256(channelSecret, body, 'base64');
      return proofMatches(headers['x-line-signature'], expected) ? body : null;
    },
  },

  async send(part, context) {
    const answer = (await reply(part, context)) ?? (await push(part, context));
    const providerIds = listAt(answer, 'sentMessages').flatMap((sent) => textAt(sent, 'id') ?? []);
    return { providerIds, replyContext: {} };
  },

  fetchMedia(ref, context) {
    // Content that a LINE mini app sent lives on any host, and gets no token.
    if (ref.startsWith('https://')) return download(context.guardedFetch, ref);
    const path = `v2/bot/message/${encodeURIComponent(ref)}/content`;
    const url = `${context.endpoint('LINE_DATA_URL')}/${path}`;
    return download(context.fetch, url, context.settings.accessToken);
  },

  async fetchProfile(id, context) {
    const person = accepted(await callLine(context, `profile/${encodeURIComponent(id)}`));
    return { name: textAt(person, 'displayName') };
  },

  async test(context) {
    return textAt(accepted(await callLine(context, 'info')), 'displayName') ?? '';
  },
};
