import { excerpt, storableText } from '@contact-center/contract/text';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { ConversationStore } from '../../conversations/conversation-store';
import { ConversationChanged } from '../../conversations/conversations.events';
import { contactSearch } from '../../customers/contact-search';
import { CustomerRenamed } from '../../customers/customers.events';
import { customers, identities } from '../../customers/customers.tables';
import { Database, type Tx } from '../../platform/database/database';
import { Events, OnEvent } from '../../platform/events/events';
import { Job, Jobs, OnJob } from '../../platform/jobs/jobs';
import { Lanes } from '../../platform/jobs/lanes';
import { ChannelError } from '../adapter/channel-error';
import { ChannelDirectory } from '../channel-directory';
import { ChannelRegistry } from '../channel-registry';
import { unnamed } from './senders';

const FetchName = new Job<{ conversationId: string }>('channel.fetch-name', 4);
const CALLS_PER_CHANNEL = 2;

/** Asks the provider for a new customer's name, where its events carry none. */
@Injectable()
export class ProfileNames {
  private readonly lanes = new Lanes(CALLS_PER_CHANNEL);

  constructor(
    private readonly database: Database,
    private readonly directory: ChannelDirectory,
    private readonly registry: ChannelRegistry,
    private readonly store: ConversationStore,
    private readonly events: Events,
    private readonly jobs: Jobs,
  ) {}

  @OnEvent(ConversationChanged)
  async ask(tx: Tx, { before, after }: ConversationChanged): Promise<void> {
    if (before || after.simulated || !this.registry.of({ type: after.channelType })?.fetchProfile)
      return;
    await this.jobs.enqueue(tx, FetchName, { conversationId: after.id });
  }

  @OnJob(FetchName)
  async fetch(job: (typeof FetchName)['payload']): Promise<void> {
    const { db } = this.database;
    const conversation = await this.store.find(db, job.conversationId);
    const channel = conversation && (await this.directory.find(conversation.channelId));
    if (!conversation || !channel) return;
    const [identity] = await db
      .select()
      .from(identities)
      .where(eq(identities.id, conversation.identityId));
    if (!identity || conversation.customerName !== unnamed(identity.externalId)) return;

    const lane = this.lanes.of(channel.id);
    if (lane.isFull) return this.jobs.comeBackTo(lane, FetchName, job);
    const context = this.directory.contextOf(channel);
    const profile = await lane
      .run(async () => this.registry.of(channel)?.fetchProfile?.(identity.externalId, context))
      .catch((error: unknown) => {
        // Providers often refuse, and the conversation works without a name.
        if (!(error instanceof ChannelError) || error.kind === 'retry') throw error;
      });
    const name = excerpt(storableText(profile?.name ?? ''), 120);
    if (!name) return;

    await this.database.transaction(async (tx) => {
      const { orgId, customerId, customerName } = conversation;
      const stillUnnamed = and(eq(customers.id, customerId), eq(customers.name, customerName));
      const [customer] = await tx.select().from(customers).where(stillUnnamed).for('no key update');
      if (!customer) return;
      const search = contactSearch({ ...customer, name });
      await tx.update(customers).set({ name, search }).where(stillUnnamed);
      await this.events.emit(tx, new CustomerRenamed(orgId, customerId));
    });
  }
}
