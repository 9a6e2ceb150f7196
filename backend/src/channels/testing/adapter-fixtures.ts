import { randomUUID } from 'node:crypto';
import { validateInput } from '@contact-center/contract/validate';
import { fetch } from 'undici';
import type { ChannelAdapter, ChannelContext, ChannelMemory } from '../adapter/adapter';
import type { OutboundFile, OutboundPart } from '../adapter/outbound';
import { PHOTO, type StandIn } from './stand-in';

export const CUSTOMER = '5511999990000';

export const photoFile: OutboundFile = {
  name: 'photo.png',
  contentType: 'image/png',
  size: PHOTO.length,
  url: 'https://support.example/api/files/1/photo.png',
  read: async () => PHOTO,
};

function memoryInProcess(): ChannelMemory {
  const values = new Map<string, any>();
  let queue: Promise<unknown> = Promise.resolve();
  return {
    read: async (key) => values.get(key),
    update(key, change) {
      const done = queue.then(async () => values.set(key, await change(values.get(key))).get(key));
      queue = done.catch(() => undefined);
      return done;
    },
  };
}

/** A channel whose every request stays on the stand-in. */
export function contextFor<Settings extends object>(
  adapter: ChannelAdapter<Settings>,
  provider: Pick<StandIn, 'settings' | 'endpoints' | 'url'>,
): ChannelContext<Settings> {
  const { value: settings, problems } = validateInput(adapter.setup.input, provider.settings);
  if (problems) throw new Error(JSON.stringify(problems));
  return {
    channelId: randomUUID(),
    orgId: randomUUID(),
    settings,
    memory: memoryInProcess(),
    webhookUrl: 'https://support.example/api/webhooks/1',
    endpoint: (name) => provider.endpoints()[name] ?? provider.url,
    fetch,
    guardedFetch: () => Promise.reject(new Error('Tests reach no other host')),
    now: () => new Date(),
  };
}

export function partOf(changes: Partial<OutboundPart> = {}, replyContext = {}): OutboundPart {
  return {
    id: randomUUID(),
    messageId: randomUUID(),
    conversationId: randomUUID(),
    to: { id: CUSTOMER, name: 'Ana Lima', lastInboundAt: new Date(), context: replyContext },
    sender: 'agent',
    authorName: 'Sam',
    text: 'Hello',
    files: [],
    buttons: [],
    extras: {},
    ...changes,
  };
}

export const bodyOf = (payload: unknown) => Buffer.from(JSON.stringify(payload));
