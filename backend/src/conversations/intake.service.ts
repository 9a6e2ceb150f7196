import { Injectable } from '@nestjs/common';
import { and, eq, gte, ne, sql } from 'drizzle-orm';
import { identities } from '../customers/customers.tables';
import { Identities, isIdentity } from '../customers/identities.service';
import { Clock } from '../platform/clock';
import { Database, only, perConnection, violates, type Tx } from '../platform/database/database';
import { Events } from '../platform/events/events';
import { OnJob } from '../platform/jobs/jobs';
import { Announcer } from './announcer';
import { FollowUp, prepareAppend, type Appended } from './append-statement';
import { reopens } from './conversation-rules';
import { ConversationStore } from './conversation-store';
import { ConversationOpening, ConversationReopening, CustomerWrote } from './conversations.events';
import { conversations, messages } from './conversations.tables';
import type { ConversationRow, MessageRow } from './conversations.tables';
import { messageFields } from './conversations.views';
import type { Inbound } from './inbound';
import { MessageLog } from './message-log';

export interface Received {
  message: MessageRow;
  /** It had been stored before, and nothing was done now. */
  isCopy: boolean;
}

/** The customer's messages from `seq` on, which it marks as followed up. */
const takeWritten = perConnection((db) => {
  const conversationId = sql.placeholder('conversationId');
  const marked = db
    .$with('marked')
    .as(
      db
        .update(conversations)
        .set({ followUpSeq: null })
        .where(eq(conversations.id, conversationId)),
    );
  return db
    .with(marked)
    .select(messageFields)
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        gte(messages.seq, sql.placeholder('seq')),
        eq(messages.sender, 'customer'),
      ),
    )
    .orderBy(messages.seq)
    .prepare('take_written');
});

/** Stores customers' messages, each exactly once. Acknowledge only after `receive` resolves. */
@Injectable()
export class Intake {
  private readonly appendToOpen: ReturnType<typeof prepareAppend>;

  constructor(
    private readonly database: Database,
    private readonly identities: Identities,
    private readonly store: ConversationStore,
    private readonly log: MessageLog,
    private readonly announcer: Announcer,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {
    this.appendToOpen = prepareAppend(database.db, 'append_to_open', openConversationOf(database));
  }

  /** `alongside` writes more, such as a job to fetch media, in the message's own transaction. */
  async receive(
    inbound: Inbound,
    alongside?: (tx: Tx, stored: Appended) => Promise<unknown>,
  ): Promise<Received> {
    const { channel, providerId } = inbound;
    try {
      const stored =
        (!alongside && (await this.storeInOneStatement(inbound))) ||
        (await this.database.transaction(async (tx) => {
          const { id } = await this.conversationFor(tx, inbound);
          const appended = await this.log.append(tx, id, { ...inbound, sender: 'customer' });
          await alongside?.(tx, appended);
          return appended;
        }));
      return { message: stored.message, isCopy: false };
    } catch (error) {
      if (!providerId || !violates(error, 'messages_provider_id')) throw error;
      const first = and(eq(messages.channelId, channel.id), eq(messages.providerId, providerId));
      return { message: only(await this.log.select(this.database.db, first)), isCopy: true };
    }
  }

  @OnJob(FollowUp)
  followUp({ conversationId }: (typeof FollowUp)['payload']): Promise<void> {
    return this.database.transaction(async (tx) => {
      const conversation = await this.store.lock(tx, conversationId);
      if (!conversation?.followUpSeq) return;
      const written = await takeWritten(tx).execute({
        conversationId,
        seq: conversation.followUpSeq,
      });
      if (conversation.blocked) return;
      await this.events.emit(tx, new CustomerWrote(conversation, written));
    });
  }

  /** The common case, a message in an open conversation, costs one round trip. */
  private async storeInOneStatement(inbound: Inbound): Promise<Appended | undefined> {
    const keys = { channelId: inbound.channel.id, externalId: inbound.contact.externalId };
    const stored = await this.appendToOpen(
      { ...inbound, sender: 'customer' },
      this.clock.now(),
      keys,
    );
    if (stored) this.announcer.message('new', stored.conversation, stored.message);
    return stored;
  }

  private async conversationFor(tx: Tx, inbound: Inbound): Promise<ConversationRow> {
    const { channel, contact, language, simulated } = inbound;
    const identity = await this.identities.lock(tx, channel, contact);
    const [latest] = identity.isNew
      ? []
      : await this.store.latestOf(tx, identity.id).for('no key update');
    if (latest && (!latest.closedAt || latest.blocked)) return latest;

    if (latest?.closedAt && reopens(latest.closedAt, this.clock.now())) {
      const { staysClosed } = await this.events.emit(
        tx,
        new ConversationReopening(latest, inbound),
      );
      if (staysClosed) return latest;
      return this.store.change(tx, latest, { state: 'queued', handoff: { reason: 'reopened' } });
    }
    const startsWithBot =
      channel.botEnabled &&
      (await this.events.emit(tx, new ConversationOpening(channel.orgId))).botAnswers;
    const state = startsWithBot ? 'bot' : 'queued';
    return this.store.open(tx, channel, identity, { state, language, simulated });
  }
}

function openConversationOf({ db }: Database) {
  const identity = db
    .select({ id: identities.id })
    .from(identities)
    .where(isIdentity(sql.placeholder('channelId'), sql.placeholder('externalId')));
  // A literal, so that the prepared plan can use the partial index.
  return and(eq(conversations.identityId, identity), ne(conversations.state, sql`'closed'`));
}
