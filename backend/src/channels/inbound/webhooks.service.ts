import { Injectable } from '@nestjs/common';
import { and, desc, eq, not } from 'drizzle-orm';
import { Database } from '../../platform/database/database';
import { forbidden, invalid, notFound } from '../../platform/errors';
import type { TakeReplies, WebhookReply, WebhookRequest } from '../adapter/adapter';
import type { ChannelEvent } from '../adapter/events';
import { UnreadableBody } from '../adapter/payload';
import { ChannelDirectory } from '../channel-directory';
import { ChannelRegistry } from '../channel-registry';
import { channels, type ChannelRow } from '../channels.tables';
import { Courier } from '../outbound/courier';
import { ChannelIntake } from './channel-intake';
import { HeldWebhooks } from './held-webhooks';
import { Senders } from './senders';

const unproved = () => forbidden('bad_signature', "The request is not proved to be the provider's");

@Injectable()
export class Webhooks {
  constructor(
    private readonly database: Database,
    private readonly directory: ChannelDirectory,
    private readonly registry: ChannelRegistry,
    private readonly intake: ChannelIntake,
    private readonly senders: Senders,
    private readonly courier: Courier,
    private readonly held: HeldWebhooks,
  ) {}

  async handshake(channelId: string, query: URLSearchParams): Promise<WebhookReply> {
    const { webhook, settings } = await this.open(channelId);
    const reply = webhook.handshake?.(query, settings);
    if (!reply) throw unproved();
    return reply;
  }

  async receive(channelId: string, request: WebhookRequest): Promise<WebhookReply | undefined> {
    const { channel, adapter, webhook, settings } = await this.open(channelId);
    const body = webhook.verify(request, settings);
    if (!body) throw unproved();
    let events: ChannelEvent[];
    try {
      events = (await adapter.parse?.(body, request.headers)) ?? [];
    } catch (error) {
      throw error instanceof UnreadableBody ? invalid('unreadable_body', error.message) : error;
    }

    const ownAccount = webhook.accountId?.(settings);
    const isOwn = ({ accountId }: ChannelEvent) => !accountId || accountId === ownAccount;
    const own = events.filter(isOwn);
    const others = events.filter((event) => !isOwn(event));
    try {
      await this.store(channel, own);
    } finally {
      if (others.length > 0) await this.passOn(channel, request, others);
    }

    const takeReplies: TakeReplies = async (limit) => {
      const senderIds = own.map(({ senderId }) => senderId);
      const identity = await this.senders.find(this.database.db, channel.id, senderIds);
      return identity
        ? this.courier.take({ channel, adapter, identityId: identity.id }, limit)
        : [];
    };
    return webhook.acknowledge?.(own, this.directory.contextOf(channel), takeReplies);
  }

  private async store(channel: ChannelRow, events: ChannelEvent[]): Promise<void> {
    // Refused rather than dropped, so that the provider keeps the message and tries again.
    if (events.length > 0 && !channel.enabled)
      throw forbidden('channel_off', 'This channel is off');
    await this.intake.receive(channel, events);
  }

  /** One app's webhook serves all its accounts. Each channel must prove the request for itself. */
  private async passOn(from: ChannelRow, request: WebhookRequest, events: ChannelEvent[]) {
    const webhook = this.registry.of(from)?.webhook;
    const { orgId, type } = from;
    const siblings = await this.database.db
      .select()
      .from(channels)
      .where(and(eq(channels.orgId, orgId), eq(channels.type, type), not(channels.simulated)))
      .orderBy(desc(channels.enabled));
    let left = events;
    for (const channel of siblings) {
      const settings = this.directory.settingsOf(channel);
      const account = webhook?.accountId?.(settings);
      const theirs = left.filter(({ accountId }) => accountId === account);
      if (theirs.length === 0 || !webhook?.verify(request, settings)) continue;
      await this.store(channel, theirs);
      left = left.filter(({ accountId }) => accountId !== account);
    }
    const unclaimed = left.flatMap(({ kind, accountId = '' }) =>
      kind === 'message' ? accountId : [],
    );
    for (const accountId of new Set(unclaimed)) await this.held.hold(from, accountId, request);
  }

  private async open(channelId: string) {
    const channel = await this.directory.find(channelId);
    const adapter = channel && this.registry.of(channel);
    if (!channel || !adapter?.webhook || channel.simulated) throw notFound('Channel');
    const settings = this.directory.settingsOf(channel);
    return { channel, adapter, webhook: adapter.webhook, settings };
  }
}
