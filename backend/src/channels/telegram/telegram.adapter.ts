import type { ChannelAdapter, ChannelContext } from '../adapter/adapter';
import { ChannelError } from '../adapter/channel-error';
import type { OutboundPart } from '../adapter/outbound';
import { at, numberAt, textAt } from '../adapter/payload';
import {
  callProvider,
  download,
  errorForStatus,
  formWithFile,
  type ProviderCall,
} from '../adapter/provider-http';
import { MB } from '../adapter/setting-fields';
import { proofMatches } from '../adapter/signatures';
import { messageKey, parseTelegram, TAP_PREFIX } from './telegram.parser';
import { type TelegramSettings, telegramSetup } from './telegram.setup';

type Context = ChannelContext<TelegramSettings>;

const UPDATES = [
  ...['message', 'edited_message', 'callback_query', 'message_reaction', 'my_chat_member'],
  ...['business_message', 'edited_business_message', 'deleted_business_messages'],
];
const MAX_CALLBACK_BYTES = 64;

async function callBot(context: Context, method: string, call: ProviderCall): Promise<unknown> {
  const url = `${context.endpoint('TELEGRAM_API_URL')}/bot${context.settings.botToken}/${method}`;
  const { status, body } = await callProvider(context.fetch, url, call);
  if (at(body, 'ok') === true) return at(body, 'result');
  const words = textAt(body, 'description');
  if (status === 403) throw new ChannelError('permanent', 'unreachable', words);
  const wait = numberAt(body, 'parameters', 'retry_after');
  // A token of no bot makes the whole path unknown.
  throw errorForStatus(status === 404 ? 401 : status, words, wait && wait * 1000);
}

async function sendPart(part: OutboundPart, context: Context): Promise<unknown> {
  const { businessConnectionId } = part.to.context;
  const chat = {
    chat_id: part.to.id,
    ...(businessConnectionId && { business_connection_id: businessConnectionId }),
  };
  const [file] = part.files;
  if (file) {
    const isPhoto = /^image\/(jpeg|png)$/.test(file.contentType) && file.size <= 10 * MB;
    const form = await formWithFile(chat, isPhoto ? 'photo' : 'document', file);
    return callBot(context, isPhoto ? 'sendPhoto' : 'sendDocument', { form, delivers: true });
  }
  const rows = part.buttons.map(({ id, label }, index) => {
    const data = Buffer.byteLength(id) <= MAX_CALLBACK_BYTES ? id : String(index + 1);
    return [{ text: label, callback_data: data }];
  });
  const markup = rows.length > 0 ? { reply_markup: { inline_keyboard: rows } } : {};
  const quoted = Number(part.quotedId?.split(':').at(-1));
  const quote = quoted && {
    reply_parameters: { message_id: quoted, allow_sending_without_reply: true },
  };
  const json = { ...chat, text: part.text, ...markup, ...quote };
  return callBot(context, 'sendMessage', { json, delivers: true });
}

export const telegramAdapter: ChannelAdapter<TelegramSettings> = {
  type: 'telegram',
  setup: telegramSetup,
  endpoints: { TELEGRAM_API_URL: 'https://api.telegram.org' },
  capabilities: {
    text: { limit: 4096, unit: 'utf16' },
    files: [{ types: /./, maxBytes: 50 * MB }],
    buttons: { count: 20, labelLength: 64 },
    receipts: [],
    sendsPerSecond: 30,
  },
  parse: parseTelegram,

  webhook: {
    verify: ({ headers, body }, { webhookSecret }) =>
      proofMatches(headers['x-telegram-bot-api-secret-token'], webhookSecret) ? body : null,

    // A tapped button spins until it is answered, which the webhook's own reply may do.
    acknowledge([event]) {
      const id = event?.kind === 'message' ? event.providerId : undefined;
      const answer = id?.startsWith(TAP_PREFIX)
        ? { method: 'answerCallbackQuery', callback_query_id: id.slice(TAP_PREFIX.length) }
        : {};
      return { contentType: 'application/json', body: JSON.stringify(answer) };
    },
  },

  async send(part, context) {
    return { providerIds: [messageKey(await sendPart(part, context)) ?? []].flat() };
  },

  async fetchMedia(fileId, context) {
    const file = await callBot(context, 'getFile', { json: { file_id: fileId } });
    const path = textAt(file, 'file_path') ?? '';
    const base = `${context.endpoint('TELEGRAM_API_URL')}/file/bot${context.settings.botToken}`;
    return { ...(await download(context.fetch, `${base}/${path}`)), name: path.split('/').at(-1) };
  },

  async test(context) {
    return `@${textAt(await callBot(context, 'getMe', {}), 'username')}`;
  },

  async maintain(context) {
    const secret = context.settings.webhookSecret;
    await callBot(context, 'setWebhook', {
      json: { url: context.webhookUrl, secret_token: secret, allowed_updates: UPDATES },
    });
  },
};
