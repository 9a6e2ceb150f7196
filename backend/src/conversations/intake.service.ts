import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Identities } from '../customers/identities.service';
import { Clock } from '../platform/clock';
import { inBatches } from '../platform/database/batches';
import { Database, only, violates, type Tx } from '../platform/database/database';
import { rootCause } from '../platform/errors';
import { Events } from '../platform/events/events';
import { Announcer } from './announcer';
import { incoming, prepareAppend, type Addressed, type Appended } from './append-statement';
import { reopens } from './conversation-rules';
import { ConversationStore } from './conversation-store';
import { ConversationOpening, ConversationReopening } from './conversations.events';
import { messages, type ConversationRow, type MessageRow } from './conversations.tables';
import type { Inbound } from './inbound';
import { MessageLog } from './message-log';

export interface Received {
  message: MessageRow;
  /** It had been stored before, and nothing was done now. */
  isCopy: boolean;
}

// The state is a literal, so that the prepared plan can use the partial index.
const isSendersOpen = sql`state <> 'closed' and identity_id = (select id from identities
  where identities.channel_id = ${incoming('channelId')} and external_id = ${incoming('externalId')})`;

/** PostgreSQL's classes for a statement that it undid because of what it held, such as a copy. */
const UNDONE = /^(22|23|40|54)/;

/** Stores customers' messages, each exactly once. Acknowledge only after `receive` resolves. */
@Injectable()
export class Intake {
  private readonly appendToOpen: (addressed: Addressed) => Promise<Appended | undefined>;

  constructor(
    private readonly database: Database,
    private readonly identities: Identities,
    private readonly store: ConversationStore,
    private readonly log: MessageLog,
    private readonly announcer: Announcer,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {
    // A batch passes over a locked conversation, so that one customer never holds up the others.
    const appendMany = prepareAppend(database.db, 'append_many_to_open', isSendersOpen, 'skip');
    const appendOne = prepareAppend(database.db, 'append_to_open', isSendersOpen);
    this.appendToOpen = inBatches({
      maxBatchSize: 32,
      together: (batch) =>
        appendMany(batch, clock.now()).catch((error: unknown) => {
          if (!UNDONE.test(rootCause(error).code ?? '')) throw error;
          return [];
        }),
      alone: async (addressed: Addressed) => (await appendOne([addressed], clock.now()))[0],
    });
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

  /** The common case, a message in an open conversation, costs one round trip at most. */
  private async storeInOneStatement(inbound: Inbound): Promise<Appended | undefined> {
    const to = { channelId: inbound.channel.id, externalId: inbound.contact.externalId };
    const stored = await this.appendToOpen({ draft: { ...inbound, sender: 'customer' }, to });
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
