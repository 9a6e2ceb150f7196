import type { ChannelAdapter, ChannelContext } from '../adapter/adapter';
import type { OutboundFile, OutboundPart } from '../adapter/outbound';
import { joinPresent, textAt } from '../adapter/payload';
import { formWithFile } from '../adapter/provider-http';
import { MB } from '../adapter/setting-fields';
import { downloadFromMeta, GRAPH_ENDPOINT, graphOf } from '../meta/graph';
import { metaWebhook } from '../meta/meta-webhook';
import { approvedTemplates, templatePayload } from './whatsapp-templates';
import { isPhoneId, spellings } from './whatsapp-ids';
import { parseWhatsApp } from './whatsapp.parser';
import { type WhatsAppSettings, whatsAppSetup } from './whatsapp.setup';

type Context = ChannelContext<WhatsAppSettings>;

const FILE_KINDS = [
  { kind: 'image', types: /^image\/(jpeg|png)$/, maxBytes: 5 * MB },
  { kind: 'audio', types: /^audio\/(aac|amr|mpeg|mp4|ogg)$/, maxBytes: 16 * MB },
  { kind: 'video', types: /^video\/(mp4|3gpp)$/, maxBytes: 16 * MB },
  {
    kind: 'document',
    types: /^(text\/plain$|application\/(pdf$|msword$|vnd\.(ms-|openxmlformats)))/,
    maxBytes: 100 * MB,
  },
];
const MAX_REPLY_BUTTONS = 3;

async function fileContent(file: OutboundFile, context: Context): Promise<object> {
  const fields = { messaging_product: 'whatsapp', type: file.contentType };
  const form = await formWithFile(fields, 'file', file);
  const upload = await graphOf(context)(`${context.settings.phoneNumberId}/media`, { form });
  const type = FILE_KINDS.find(({ types }) => types.test(file.contentType))?.kind ?? 'document';
  const media = { id: textAt(upload, 'id'), ...(type === 'document' && { filename: file.name }) };
  return { type, [type]: media };
}

async function contentOf(part: OutboundPart, context: Context): Promise<object> {
  const { template } = part.extras;
  if (template) return { type: 'template', template: await templatePayload(template, context) };
  if (part.files[0]) return fileContent(part.files[0], context);
  if (part.buttons.length === 0) return { type: 'text', text: { body: part.text } };
  const buttons = part.buttons.map(({ id, label }) => ({
    type: 'reply',
    reply: { id, title: label },
  }));
  return {
    type: 'interactive',
    interactive: { type: 'button', body: { text: part.text }, action: { buttons } },
  };
}

export const whatsAppAdapter: ChannelAdapter<WhatsAppSettings> = {
  type: 'whatsapp',
  setup: whatsAppSetup,
  endpoints: GRAPH_ENDPOINT,
  capabilities: {
    text: { limit: 4096, unit: 'utf16' },
    files: FILE_KINDS,
    buttons: { count: MAX_REPLY_BUTTONS, labelLength: 20, textLimit: 1024 },
    window: { hours: 24 },
    receipts: ['delivered', 'read'],
    sendsPerSecond: 80,
    writeFirstTo: 'phone',
  },
  webhook: metaWebhook(({ phoneNumberId }) => phoneNumberId),
  parse: parseWhatsApp,
  idsOf: (phone) => spellings(phone.replace('+', '')),

  async send(part, context) {
    const address = part.to.id;
    const answer = await graphOf(context)(`${context.settings.phoneNumberId}/messages`, {
      delivers: true,
      json: {
        messaging_product: 'whatsapp',
        recipient_type: 'individual',
        // A user id in `to` is accepted and never delivered.
        [isPhoneId(address) ? 'to' : 'recipient']: address,
        biz_opaque_callback_data: part.id,
        ...(part.quotedId && { context: { message_id: part.quotedId } }),
        ...(await contentOf(part, context)),
      },
    });
    return { providerIds: [textAt(answer, 'messages', 0, 'id') ?? []].flat() };
  },

  async fetchMedia(mediaId, context) {
    const media = await graphOf(context)(encodeURIComponent(mediaId));
    return downloadFromMeta(textAt(media, 'url') ?? '', context, context.settings.accessToken);
  },

  async listTemplates(context) {
    return (await approvedTemplates(context)).map(({ slots, ...template }) => template);
  },

  async test(context) {
    const path = `${context.settings.phoneNumberId}?fields=verified_name,display_phone_number`;
    const number = await graphOf(context)(path);
    return joinPresent(
      ' ',
      textAt(number, 'verified_name'),
      textAt(number, 'display_phone_number'),
    );
  },

  async maintain(context) {
    const path = `${context.settings.businessAccountId}/subscribed_apps`;
    await graphOf(context)(path, { method: 'POST' });
  },
};
