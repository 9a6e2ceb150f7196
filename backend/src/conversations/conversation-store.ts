import { Injectable } from '@nestjs/common';
import { desc, eq, sql, type SQL } from 'drizzle-orm';
import type { IdentityRow } from '../customers/customers.tables';
import { canSee, type Actor } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import { newId } from '../platform/database/columns';
import { only, perConnection, placeholders, type Db, type Tx } from '../platform/database/database';
import { found } from '../platform/errors';
import { Events } from '../platform/events/events';
import { Announcer } from './announcer';
import { ConversationChanged } from './conversations.events';
import { conversations, type ConversationRow } from './conversations.tables';
import { conversationFields } from './conversations.views';
import type { ChannelFacts } from './inbound';

export type ConversationChanges = Partial<typeof conversations.$inferInsert>;

type Opening = Pick<ConversationRow, 'state'> &
  Pick<ConversationChanges, 'assigneeId' | 'language' | 'simulated'>;

export const AWAKE = { snoozed: false, snoozedUntil: null };

const selectById = (db: Db) =>
  db
    .select(conversationFields)
    .from(conversations)
    .where(eq(conversations.id, sql.placeholder('id')));
const findById = perConnection((db) => selectById(db).prepare('conversation'));
const lockById = perConnection((db) =>
  selectById(db).for('no key update').prepare('lock_conversation'),
);

const insert = perConnection((db) => {
  const { now } = placeholders('now');
  return db
    .insert(conversations)
    .values({
      ...placeholders('id', 'orgId', 'channelId', 'channelType', 'customerId', 'identityId'),
      ...placeholders('state', 'departmentId', 'assigneeId', 'language', 'simulated'),
      ...placeholders('startedWithBot', 'firstQueuedAt', 'closedAt'),
      ...{ lastMessageAt: now, stateSince: now, createdAt: now },
    })
    .returning(conversationFields)
    .prepare('open_conversation');
});

/** Reads, locks and changes conversations. Every change goes through here and is announced. */
@Injectable()
export class ConversationStore {
  constructor(
    private readonly announcer: Announcer,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  select(db: Db, where: SQL | undefined) {
    return db.select(conversationFields).from(conversations).where(where);
  }

  async find(db: Db, id: string): Promise<ConversationRow | undefined> {
    return (await findById(db).execute({ id }))[0];
  }

  async lock(tx: Tx, id: string): Promise<ConversationRow | undefined> {
    return (await lockById(tx).execute({ id }))[0];
  }

  lockAll(tx: Tx, where: SQL | undefined): Promise<ConversationRow[]> {
    return this.select(tx, where).orderBy(conversations.id).for('no key update');
  }

  async findFor(db: Db, actor: Actor, id: string): Promise<ConversationRow> {
    return seenBy(actor, await this.find(db, id));
  }

  async lockFor(tx: Tx, actor: Actor, id: string): Promise<ConversationRow> {
    return seenBy(actor, await this.lock(tx, id));
  }

  /** The identity's open conversation, or else the one that closed last. */
  latestOf(db: Db, identityId: string) {
    return this.select(db, eq(conversations.identityId, identityId))
      .orderBy(desc(conversations.closedAt))
      .limit(1);
  }

  /** Hold the identity's lock, and check that it has no open conversation. */
  async open(
    tx: Tx,
    channel: ChannelFacts,
    identity: IdentityRow,
    opening: Opening,
  ): Promise<ConversationRow> {
    const now = this.clock.now();
    const { state, assigneeId = null, language, simulated = false } = opening;
    const rows = await insert(tx).execute({
      ...{ id: newId(), state, assigneeId, language, simulated, now },
      orgId: channel.orgId,
      channelId: channel.id,
      channelType: channel.type,
      departmentId: channel.departmentId,
      customerId: identity.customerId,
      identityId: identity.id,
      startedWithBot: state === 'bot',
      firstQueuedAt: state === 'queued' ? now : null,
      closedAt: state === 'closed' ? now : null,
    });
    return this.publish(tx, null, only(rows), assigneeId);
  }

  /** Hold the conversation's lock. What a new state implies is filled in. */
  async change(
    tx: Tx,
    before: ConversationRow,
    changes: ConversationChanges,
    actorId: string | null = null,
  ): Promise<ConversationRow> {
    const rows = await tx
      .update(conversations)
      .set({ ...this.impliedBy(before, changes.state), ...changes, version: sql`version + 1` })
      .where(eq(conversations.id, before.id))
      .returning(conversationFields);
    return this.publish(tx, before, only(rows), actorId);
  }

  private impliedBy(before: ConversationRow, state = before.state): ConversationChanges {
    if (state === before.state) return {};
    const now = this.clock.now();
    const implied: Record<typeof state, ConversationChanges> = {
      bot: { assigneeId: null, handoff: null },
      queued: {
        assigneeId: null,
        firstQueuedAt: before.firstQueuedAt ?? now,
        // A customer whom an agent left unanswered does not go to the back of the Queue.
        stateSince: (before.state === 'active' && before.waitingSince) || now,
      },
      active: {},
      closed: { closedAt: now, waitingSince: null, unreadCount: 0, readSeq: before.lastSeq },
    };
    return { stateSince: now, closedAt: null, ...AWAKE, ...implied[state] };
  }

  private async publish(
    tx: Tx,
    before: ConversationRow | null,
    after: ConversationRow,
    actorId: string | null,
  ): Promise<ConversationRow> {
    tx.afterCommit(() => this.announcer.conversation(before, after));
    await this.events.emit(tx, new ConversationChanged(before, after, actorId));
    return after;
  }
}

const seenBy = (actor: Actor, row: ConversationRow | undefined) =>
  found(row && canSee(actor, row) ? row : undefined, 'Conversation');
