import type { FirstMessage, WritableChannel } from '@contact-center/contract/channels';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { ConversationStore } from '../../conversations/conversation-store';
import type { ConversationRow } from '../../conversations/conversations.tables';
import type { MessageContent } from '../../conversations/inbound';
import { customers, identities, type CustomerRow } from '../../customers/customers.tables';
import { canSee, ownRecord, type Actor } from '../../platform/access/policy';
import { Database, lockName, only, type Tx } from '../../platform/database/database';
import { conflict, found, invalidField } from '../../platform/errors';
import { ChannelRegistry } from '../channel-registry';
import { ChannelsService } from '../channels.service';
import { channels, type ChannelRow } from '../channels.tables';
import { Senders } from '../inbound/senders';
import { SIMULATED_PREFIX } from '../recipients';
import { Replies } from './replies.service';
import { Templates } from './templates.service';

/** Lets an agent start a conversation, on the channels that reach a phone number or an address. */
@Injectable()
export class FirstMessages {
  constructor(
    private readonly database: Database,
    private readonly channels: ChannelsService,
    private readonly registry: ChannelRegistry,
    private readonly templates: Templates,
    private readonly replies: Replies,
    private readonly senders: Senders,
    private readonly store: ConversationStore,
  ) {}

  async channelsFor(actor: Actor, customerId: string): Promise<WritableChannel[]> {
    const customer = await this.customer(actor, customerId);
    const rows = await this.database.db
      .select()
      .from(channels)
      .where(and(eq(channels.orgId, actor.orgId), eq(channels.enabled, true)))
      .orderBy(channels.id);
    return rows.flatMap((channel) => this.writable(channel, customer) ?? []);
  }

  async send(actor: Actor, input: FirstMessage): Promise<ConversationRow> {
    const customer = await this.customer(actor, input.customerId);
    const channel = await this.channels.findFor(actor, input.channelId);
    const way = this.writable(channel, customer);
    if (!way) {
      throw invalidField(
        'channelId',
        'cannot_write_first',
        'This channel cannot reach this customer',
      );
    }
    const content = { ...(await this.contentOf(channel, way, input)), clientId: input.clientId };
    return this.database.transaction(async (tx) => {
      const identity = await this.identityFor(tx, channel, customer, way.address);
      const [latest] = await this.store.latestOf(tx, identity.id).for('no key update');
      const mine = { state: 'active', assigneeId: actor.id, simulated: channel.simulated } as const;
      const open =
        latest && !latest.closedAt ? latest : await this.store.open(tx, channel, identity, mine);
      if (!canSee(actor, open)) {
        throw conflict('with_another_team', 'Another team has an open conversation with them here');
      }
      return (await this.replies.takeAndSend(tx, actor, open, content)).conversation;
    });
  }

  private writable(channel: ChannelRow, customer: CustomerRow): WritableChannel | undefined {
    const detail = this.registry.of(channel)?.capabilities.writeFirstTo;
    const address = detail && customer[detail];
    if (!address || !channel.enabled) return undefined;
    const { id, type, name, simulated } = channel;
    const needsTemplate = this.templates.areUsedBy(channel);
    return { id, type, name, simulated, address, needsTemplate, takesSubject: detail === 'email' };
  }

  private contentOf(
    channel: ChannelRow,
    { needsTemplate, takesSubject }: WritableChannel,
    { template, body, subject, cc }: FirstMessage,
  ): Promise<MessageContent> | MessageContent {
    if (template) return this.templates.fill(channel, template);
    if (needsTemplate) throw invalidField('template', 'required', 'Choose an approved template');
    if (!body) throw invalidField('body', 'required', 'This is required');
    if (takesSubject && !subject) throw invalidField('subject', 'required', 'This is required');
    return { body, extras: takesSubject ? { email: { subject, cc } } : {} };
  }

  private async identityFor(tx: Tx, channel: ChannelRow, customer: CustomerRow, address: string) {
    const ids = channel.simulated
      ? [SIMULATED_PREFIX + customer.id]
      : (this.registry.of(channel)?.idsOf?.(address) ?? [address]);
    for (const id of ids.toSorted()) await lockName(tx, `identity ${channel.id} ${id}`);
    const known = await this.senders.find(tx, channel.id, ids);
    // An address that someone typed never joins two records.
    if (known && known.customerId !== customer.id) {
      throw conflict(
        'address_of_another',
        'Another customer already writes from this address; merge the two, or write to that one',
      );
    }
    const values = { orgId: channel.orgId, channelId: channel.id, customerId: customer.id };
    const externalId = only(ids);
    return (
      known ??
      only(
        await tx
          .insert(identities)
          .values({ ...values, externalId })
          .returning(),
      )
    );
  }

  private async customer({ orgId }: Actor, id: string): Promise<CustomerRow> {
    const own = ownRecord(customers, orgId, id);
    return found((await this.database.db.select().from(customers).where(own))[0], 'Customer');
  }
}
