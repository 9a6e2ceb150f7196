import type { MessageExtras } from '@contact-center/contract/messages';
import { excerpt } from '@contact-center/contract/text';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Appended, Draft } from '../../conversations/append-statement';
import { ConversationStore } from '../../conversations/conversation-store';
import { messages, type ConversationRow } from '../../conversations/conversations.tables';
import { Intake } from '../../conversations/intake.service';
import { MessageLog } from '../../conversations/message-log';
import { Identities } from '../../customers/identities.service';
import { Clock, MINUTE } from '../../platform/clock';
import { Database, violates, type Tx } from '../../platform/database/database';
import { Jobs } from '../../platform/jobs/jobs';
import type { MessageEvent } from '../adapter/events';
import { ChannelRegistry } from '../channel-registry';
import type { ChannelRow } from '../channels.tables';
import { Deliver } from '../outbound/deliver.job';
import { Receipts } from '../outbound/receipts.service';
import { Recipients } from '../recipients';
import { InboundMedia } from './inbound-media';
import { Senders } from './senders';

/** Lets the provider have our answer before a held reply uses what this message brought. */
const HELD_REPLY_PAUSE_MS = 300;

/** Stores what was written on a channel: by the customer, by a machine, or in the provider's app. */
@Injectable()
export class InboundMessages {
  constructor(
    private readonly database: Database,
    private readonly intake: Intake,
    private readonly store: ConversationStore,
    private readonly log: MessageLog,
    private readonly identities: Identities,
    private readonly registry: ChannelRegistry,
    private readonly senders: Senders,
    private readonly recipients: Recipients,
    private readonly receipts: Receipts,
    private readonly media: InboundMedia,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  async fromCustomer(channel: ChannelRow, event: MessageEvent): Promise<void> {
    const { contact, link } = await this.senders.of(channel.id, event);
    const { content, keep } = await this.contentOf(channel, event);
    const { replyContext } = event;
    const alongside = async (tx: Tx, { conversation: { identityId }, message }: Appended) => {
      await link?.(tx, identityId);
      await keep?.(tx, message);
      if (!replyContext) return;
      await this.recipients.remember(tx, identityId, { replyContext });
      if (!this.registry.of(channel)?.capabilities.partsPerAnswer) return;
      const runAt = this.clock.in(HELD_REPLY_PAUSE_MS);
      await this.jobs.enqueue(tx, Deliver, { channelId: channel.id, identityId }, { runAt });
    };
    const inbound = { ...content, channel, contact, language: event.profile?.language };
    await this.intake.receive(inbound, (link ?? keep ?? replyContext) ? alongside : undefined);
  }

  /** Joins the sender's latest conversation, and never opens or reopens one. */
  async fromMachine(channel: ChannelRow, event: MessageEvent): Promise<void> {
    const { db } = this.database;
    const identity = await this.senders.find(db, channel.id, [event.senderId]);
    const [latest] = identity ? await this.store.latestOf(db, identity.id) : [];
    if (latest) await this.append(channel, event, { sender: 'customer' }, () => latest);
  }

  /** A person answered in the provider's own app, so the bot steps aside. */
  async fromProviderApp(channel: ChannelRow, event: MessageEvent): Promise<void> {
    const { contact, link } = await this.senders.of(channel.id, event);
    await this.append(channel, event, { sender: 'agent', deliveryState: 'sent' }, async (tx) => {
      const identity = await this.identities.lock(tx, channel, contact);
      await link?.(tx, identity.id);
      const [latest] = await this.store.latestOf(tx, identity.id).for('no key update');
      if (latest?.state === 'bot') return this.store.change(tx, latest, { state: 'queued' });
      return latest ?? this.store.open(tx, channel, identity, { state: 'closed' });
    });
  }

  private async append(
    channel: ChannelRow,
    event: MessageEvent,
    author: Pick<Draft, 'sender' | 'deliveryState'>,
    conversationFor: (tx: Tx) => ConversationRow | Promise<ConversationRow>,
  ): Promise<void> {
    const { content, keep } = await this.contentOf(channel, event);
    try {
      await this.database.transaction(async (tx) => {
        const { id } = await conversationFor(tx);
        const { message } = await this.log.append(tx, id, { ...content, ...author });
        await keep?.(tx, message);
      });
    } catch (error) {
      if (!violates(error, 'messages_provider_id')) throw error;
    }
  }

  private async contentOf(channel: ChannelRow, event: MessageEvent) {
    const { kind, sentAt, providerId, text: body } = event;
    const { attachments, media, keep } = await this.media.prepare(channel, event.attachments);
    const isLate = sentAt !== undefined && sentAt < this.clock.ago(5 * MINUTE);
    const extras: MessageExtras = {
      ...event.extras,
      ...(media && { media }),
      ...(event.quotedId && (await this.quoteOf(channel, event.quotedId))),
      ...(isLate && { writtenAt: sentAt.toISOString() }),
      ...(kind === 'echo' && { echo: true }),
      ...((kind === 'auto_reply' || event.standby) && { automatic: true }),
    };
    return { content: { body, providerId, attachments, extras }, keep };
  }

  private async quoteOf(channel: ChannelRow, providerId: string): Promise<MessageExtras> {
    const { db } = this.database;
    const messageId = await this.receipts.messageIdOf(db, channel.id, providerId);
    const [quoted] = messageId ? await this.log.select(db, eq(messages.id, messageId)) : [];
    const text = quoted?.body || quoted?.attachments[0]?.name;
    return quoted && text ? { quote: { messageId: quoted.id, excerpt: excerpt(text) } } : {};
  }
}
