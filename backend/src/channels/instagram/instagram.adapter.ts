import type { ChannelAdapter, ChannelContext } from '../adapter/adapter';
import { textAt } from '../adapter/payload';
import { MB } from '../adapter/setting-fields';
import { downloadFromMeta, GRAPH_ENDPOINT, GRAPH_VERSION, graphAt, graphOf } from '../meta/graph';
import { parseMessenger } from '../meta/messenger-parser';
import { MESSENGER_RULES, sendByMessenger } from '../meta/messenger-sender';
import { metaWebhook } from '../meta/meta-webhook';
import { type InstagramSettings, instagramSetup } from './instagram.setup';

type Context = ChannelContext<InstagramSettings>;

/** The newest token that descends from the one the admin entered. */
interface RenewedToken {
  origin: string;
  value: string;
  since: number;
}

/** A token lasts 60 days, and can be renewed once it is a day old. */
const RENEW_AFTER_MS = 2 * 24 * 3_600_000;
const SUBSCRIBED_FIELDS = ['messages', 'messaging_postbacks', 'message_reactions'];

async function instagramGraph(context: Context) {
  const { login, accessToken } = context.settings;
  if (login === 'page') return graphOf(context);
  const renewed = await context.memory.read<RenewedToken>('token');
  const token = renewed?.origin === accessToken ? renewed.value : accessToken;
  return graphAt(context, context.endpoint('INSTAGRAM_GRAPH_URL'), token);
}

async function renewToken(context: Context): Promise<void> {
  const origin = context.settings.accessToken;
  const now = context.now().getTime();
  await context.memory.update<RenewedToken>('token', async (stored) => {
    if (stored?.origin !== origin) return { origin, value: origin, since: now };
    if (now - stored.since < RENEW_AFTER_MS) return stored;
    const unversioned = context.endpoint('INSTAGRAM_GRAPH_URL').replace(/\/v[\d.]+$/, '');
    const query = new URLSearchParams({
      grant_type: 'ig_refresh_token',
      access_token: stored.value,
    });
    const graph = graphAt(context, unversioned, stored.value);
    const answer = await graph(`refresh_access_token?${query.toString()}`);
    return { origin, value: textAt(answer, 'access_token') ?? stored.value, since: now };
  });
}

export const instagramAdapter: ChannelAdapter<InstagramSettings> = {
  type: 'instagram',
  setup: instagramSetup,
  endpoints: {
    ...GRAPH_ENDPOINT,
    INSTAGRAM_GRAPH_URL: `https://graph.instagram.com/${GRAPH_VERSION}`,
  },
  capabilities: {
    window: MESSENGER_RULES.window,
    // No buttons: Instagram hides quick replies on the desktop, where numbered lines still work.
    text: { limit: 1000, unit: 'utf8' },
    files: [
      { types: /^image\/(png|jpeg)$/, maxBytes: 8 * MB },
      { types: /^(audio\/(aac|mp4|x-m4a|wav)|video\/|application\/pdf$)/, maxBytes: 25 * MB },
    ],
    receipts: ['read'],
    sendsPerSecond: 100,
  },
  webhook: metaWebhook(({ accountId }) => accountId),
  parse: parseMessenger,
  fetchMedia: (url, context) => downloadFromMeta(url, context),

  async send(part, context) {
    return sendByMessenger(part, {
      graph: await instagramGraph(context),
      now: context.now(),
      attach: ({ url }) => Promise.resolve({ url }),
    });
  },

  async fetchProfile(id, context) {
    const graph = await instagramGraph(context);
    const person = await graph(`${encodeURIComponent(id)}?fields=name,username`);
    return { name: textAt(person, 'name') ?? textAt(person, 'username') };
  },

  async test(context) {
    const graph = await instagramGraph(context);
    const { accountId } = context.settings;
    return textAt(await graph(`${accountId}?fields=username`), 'username') ?? accountId;
  },

  async maintain(context) {
    const isOwnLogin = context.settings.login === 'instagram';
    if (isOwnLogin) await renewToken(context);
    const fields = [...SUBSCRIBED_FIELDS, ...(isOwnLogin ? ['messaging_seen'] : [])];
    const graph = await instagramGraph(context);
    await graph('me/subscribed_apps', { json: { subscribed_fields: fields } });
  },
};
