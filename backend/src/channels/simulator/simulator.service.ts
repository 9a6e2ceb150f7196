import type {
  SimulatedChat,
  SimulatedCustomer,
  SimulatedMessage,
} from '@contact-center/contract/simulator';
import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { ConversationStore } from '../../conversations/conversation-store';
import { messages } from '../../conversations/conversations.tables';
import { Intake } from '../../conversations/intake.service';
import { MessageLog } from '../../conversations/message-log';
import type { Actor } from '../../platform/access/policy';
import { Database } from '../../platform/database/database';
import { invalidField } from '../../platform/errors';
import { ChannelRegistry } from '../channel-registry';
import { ChannelsService } from '../channels.service';
import { Senders } from '../inbound/senders';
import { PartContents } from '../outbound/part-contents';
import { SIMULATED_PREFIX } from '../recipients';

const SHOWN_MESSAGES = 100;

/** An admin plays a customer. Everything runs as for a real one, but no provider is called. */
@Injectable()
export class Simulator {
  constructor(
    private readonly database: Database,
    private readonly channels: ChannelsService,
    private readonly registry: ChannelRegistry,
    private readonly intake: Intake,
    private readonly senders: Senders,
    private readonly store: ConversationStore,
    private readonly log: MessageLog,
    private readonly contents: PartContents,
  ) {}

  async say(actor: Actor, input: SimulatedMessage): Promise<SimulatedChat> {
    const { channel, externalId } = await this.open(actor, input);
    const { body, clientId, buttonId, name = 'Simulated customer' } = input;
    await this.intake.receive({
      ...{ channel, body, extras: { buttonId }, simulated: true },
      contact: { externalId, name },
      providerId: `${externalId}:${clientId}`,
    });
    return this.chat(actor, input);
  }

  /** What the customer would see, cut up as this channel would carry it. */
  async chat(actor: Actor, customer: SimulatedCustomer): Promise<SimulatedChat> {
    const { db } = this.database;
    const { channel, externalId, capabilities } = await this.open(actor, customer);
    const identity = await this.senders.find(db, channel.id, [externalId]);
    const [conversation] = identity ? await this.store.latestOf(db, identity.id) : [];
    if (!conversation) return { conversation: null, bubbles: [] };

    const latest = await this.log
      .select(db, and(eq(messages.conversationId, conversation.id), eq(messages.private, false)))
      .orderBy(desc(messages.seq))
      .limit(SHOWN_MESSAGES);
    const bubbles = latest.reverse().flatMap((message) => {
      const { id, sender, body } = message;
      if (sender === 'customer') return [{ id, sender, text: body, fileNames: [], buttons: [] }];
      return this.contents.of(message, capabilities).map(({ files, ...part }, position) => {
        const fileNames = files.map(({ name }) => name);
        return { id: `${id}/${position}`, sender: message.sender, fileNames, ...part };
      });
    });
    return { conversation: { id: conversation.id, state: conversation.state }, bubbles };
  }

  private async open(actor: Actor, { channelId, personId }: SimulatedCustomer) {
    const channel = await this.channels.findFor(actor, channelId);
    const capabilities = this.registry.of(channel)?.capabilities;
    if (!capabilities)
      throw invalidField('channelId', 'not_a_chat', 'This channel carries no chats');
    return { channel, capabilities, externalId: SIMULATED_PREFIX + personId };
  }
}
