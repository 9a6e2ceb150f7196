import type { ChannelAdapter } from '../adapter/adapter';
import { ChannelError } from '../adapter/channel-error';
import { joinPresent, textAt } from '../adapter/payload';
import { formWithFile } from '../adapter/provider-http';
import { MB } from '../adapter/setting-fields';
import { downloadFromMeta, GRAPH_ENDPOINT, graphOf } from '../meta/graph';
import { parseMessenger } from '../meta/messenger-parser';
import { attachmentType, MESSENGER_RULES, sendByMessenger } from '../meta/messenger-sender';
import { metaWebhook } from '../meta/meta-webhook';
import { type FacebookSettings, facebookSetup } from './facebook.setup';

const SUBSCRIBED_FIELDS = [
  ...['messages', 'messaging_postbacks', 'message_deliveries', 'message_reads'],
  ...['message_echoes', 'message_edits', 'message_reactions'],
];

export const facebookAdapter: ChannelAdapter<FacebookSettings> = {
  type: 'facebook',
  setup: facebookSetup,
  endpoints: GRAPH_ENDPOINT,
  capabilities: {
    ...MESSENGER_RULES,
    text: { limit: 2000, unit: 'utf16' },
    files: [{ types: /./, maxBytes: 25 * MB }],
    receipts: ['delivered', 'read'],
    sendsPerSecond: 300,
  },
  webhook: metaWebhook(({ pageId }) => pageId),
  parse: parseMessenger,
  fetchMedia: (url, context) => downloadFromMeta(url, context),

  send(part, context) {
    const graph = graphOf(context);
    return sendByMessenger(part, {
      graph,
      now: context.now(),
      takesMetadata: true,
      async attach(file) {
        const message = JSON.stringify({ attachment: { type: attachmentType(file), payload: {} } });
        const form = await formWithFile({ message }, 'filedata', file);
        const upload = await graph('me/message_attachments', { form });
        return { attachment_id: textAt(upload, 'attachment_id') };
      },
    });
  },

  async fetchProfile(id, context) {
    const person = await graphOf(context)(`${encodeURIComponent(id)}?fields=first_name,last_name`);
    return { name: joinPresent(' ', textAt(person, 'first_name'), textAt(person, 'last_name')) };
  },

  async test(context) {
    const page = await graphOf(context)('me?fields=id,name');
    if (textAt(page, 'id') !== context.settings.pageId) {
      throw new ChannelError('account', 'credentials', 'The token belongs to another Page');
    }
    return textAt(page, 'name') ?? context.settings.pageId;
  },

  // Meta unsubscribes an app whose webhook has failed for an hour.
  async maintain(context) {
    await graphOf(context)(`${context.settings.pageId}/subscribed_apps`, {
      json: { subscribed_fields: SUBSCRIBED_FIELDS },
    });
  },
};
