import { buffer } from 'node:stream/consumers';
import { withAccessToken } from '../adapter/access-token';
import type { ChannelAdapter, FetchedMedia } from '../adapter/adapter';
import type { OutboundPart } from '../adapter/outbound';
import { readJson, textAt } from '../adapter/payload';
import { clientFor, download, formWithFile } from '../adapter/provider-http';
import { MB } from '../adapter/setting-fields';
import { proofMatches } from '../adapter/signatures';
import {
  apiUrl,
  callWeChat,
  isStaleToken,
  tokenSource,
  type WeChatContext,
  weChatError,
} from './wechat-api';
import { decryptMessage, weChatSignature } from './wechat-crypto';
import { parseWeChat } from './wechat.parser';
import { type WeChatSettings, weChatSetup } from './wechat.setup';

const FILE_KINDS = [
  { kind: 'image', types: /^image\/(jpeg|png|gif)$/, maxBytes: 2 * MB },
  { kind: 'voice', types: /^audio\/(amr|mpeg)$/, maxBytes: 2 * MB },
];
/** Found without the XML parser, which then never sees a body that is not yet proved. */
const SEALED = /<Encrypt>\s*(?:<!\[CDATA\[)?([A-Za-z0-9+/=]+)/;

const signedPieces = (query: URLSearchParams, token: string) => [
  token,
  query.get('timestamp') ?? '',
  query.get('nonce') ?? '',
];

async function contentOf({ text, files: [file], buttons }: OutboundPart, context: WeChatContext) {
  if (file) {
    const type = FILE_KINDS.find(({ types }) => types.test(file.contentType))?.kind ?? 'image';
    const form = await formWithFile({}, 'media', file);
    const upload = await callWeChat(context, 'media/upload', { form }, { type });
    return { msgtype: type, [type]: { media_id: textAt(upload, 'media_id') } };
  }
  if (buttons.length === 0) return { msgtype: 'text', text: { content: text } };
  const list = buttons.map(({ id, label }) => ({ id, content: label }));
  return { msgtype: 'msgmenu', msgmenu: { head_content: text, list, tail_content: '' } };
}

async function downloadLink(url: string, context: WeChatContext): Promise<FetchedMedia> {
  const trusted = { endpoint: 'WECHAT_API_URL', domains: ['qpic.cn', 'qq.com'] };
  return download(clientFor(url, context, trusted), url);
}

async function fetchMedia(ref: string, context: WeChatContext): Promise<FetchedMedia> {
  if (/^https?:/.test(ref)) return downloadLink(ref, context);
  const { media, notice } = await withAccessToken(
    context,
    tokenSource(context),
    async (token) => {
      const url = apiUrl(context, 'media/get', { access_token: token, media_id: ref });
      const media = await download(context.fetch, url);
      // In place of a file comes JSON: an error, or a video's address.
      const isNotice = /json|^text\//.test(media.contentType ?? '');
      return { media, notice: isNotice ? readJson(await buffer(media.content)) : undefined };
    },
    (answer) => isStaleToken(answer.notice),
  );
  if (notice === undefined) return media;
  const error = weChatError(notice);
  if (error) throw error;
  return downloadLink(textAt(notice, 'video_url') ?? '', context);
}

export const weChatAdapter: ChannelAdapter<WeChatSettings> = {
  type: 'wechat',
  setup: weChatSetup,
  endpoints: { WECHAT_API_URL: 'https://api.weixin.qq.com' },
  capabilities: {
    text: { limit: 2000, unit: 'utf8' },
    files: FILE_KINDS,
    buttons: { count: 10, labelLength: 30, textLimit: 300 },
    window: { hours: 48, sends: 5 },
    receipts: [],
  },
  parse: parseWeChat,
  fetchMedia,

  webhook: {
    handshake(query, { token }) {
      const echo = query.get('echostr');
      const expected = weChatSignature(...signedPieces(query, token));
      return echo && proofMatches(query.get('signature'), expected)
        ? { contentType: 'text/plain', body: echo }
        : null;
    },
    verify({ query, body }, { token, encodingAesKey, appId }) {
      const sealed = SEALED.exec(body.toString())?.[1];
      if (!sealed) return null;
      const expected = weChatSignature(...signedPieces(query, token), sealed);
      return proofMatches(query.get('msg_signature'), expected)
        ? decryptMessage(sealed, encodingAesKey, appId)
        : null;
    },
    acknowledge: () => ({ contentType: 'text/plain', body: 'success' }),
  },

  async send(part, context) {
    const json = { touser: part.to.id, ...(await contentOf(part, context)) };
    await callWeChat(context, 'message/custom/send', { json, delivers: true });
    return { providerIds: [] };
  },

  async test(context) {
    await tokenSource(context).issue(undefined);
    return context.settings.appId;
  },
};
