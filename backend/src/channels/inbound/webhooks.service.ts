import { Injectable } from '@nestjs/common';
import { Database } from '../../platform/database/database';
import { forbidden, invalid, notFound } from '../../platform/errors';
import type { TakeReplies, WebhookReply, WebhookRequest } from '../adapter/adapter';
import { ChannelError } from '../adapter/channel-error';
import type { ChannelEvent } from '../adapter/events';
import { UnreadableBody } from '../adapter/payload';
import { ChannelDirectory } from '../channel-directory';
import { ChannelHealth } from '../channel-health';
import { ChannelRegistry } from '../channel-registry';
import type { ChannelRow } from '../channels.tables';
import { Courier } from '../outbound/courier';
import { ChannelIntake } from './channel-intake';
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
    private readonly health: ChannelHealth,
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
    if (own.length < events.length) {
      await this.passOn(
        channel,
        request,
        events.filter((event) => !isOwn(event)),
      );
    }
    // Refused rather than dropped, so that the provider keeps the message and tries again.
    if (own.length > 0 && !channel.enabled) throw forbidden('channel_off', 'This channel is off');
    await this.intake.receive(channel, own);

    const takeReplies: TakeReplies = async (limit) => {
      const senderIds = own.map(({ senderId }) => senderId);
      const identity = await this.senders.find(this.database.db, channel.id, senderIds);
      return identity
        ? this.courier.take({ channel, adapter, identityId: identity.id }, limit)
        : [];
    };
    return webhook.acknowledge?.(own, this.directory.contextOf(channel), takeReplies);
  }

  /** One app's webhook serves all its accounts. Each channel must prove the request for itself. */
  private async passOn(from: ChannelRow, request: WebhookRequest, events: ChannelEvent[]) {
    const webhook = this.registry.of(from)?.webhook;
    let passed = 0;
    for (const channel of await this.directory.live({ type: from.type, orgId: from.orgId })) {
      const settings = this.directory.settingsOf(channel);
      const theirs = events.filter(({ accountId }) => accountId === webhook?.accountId?.(settings));
      if (theirs.length === 0 || !webhook?.verify(request, settings)) continue;
      await this.intake.receive(channel, theirs);
      passed += theirs.length;
    }
    // A mistyped account id would otherwise lose every message without a sign.
    if (passed === 0 && events.some(({ kind }) => kind === 'message')) {
      const error = new ChannelError('permanent', 'unknownAccount', events[0]?.accountId);
      await this.health.failed(from, error);
    }
  }

  private async open(channelId: string) {
    const channel = await this.directory.find(channelId);
    const adapter = channel && this.registry.of(channel);
    if (!channel || !adapter?.webhook || channel.simulated) throw notFound('Channel');
    const settings = this.directory.settingsOf(channel);
    return { channel, adapter, webhook: adapter.webhook, settings };
  }
}
