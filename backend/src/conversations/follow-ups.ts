import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { inBatches, isListedIn } from '../platform/database/batches';
import { Database, perConnection, type Db } from '../platform/database/database';
import { Events } from '../platform/events/events';
import { OnJob } from '../platform/jobs/jobs';
import { FollowUp } from './append-statement';
import { CustomerWrote } from './conversations.events';
import { conversations, messages } from './conversations.tables';
import { conversationFields, messageFields } from './conversations.views';

const isListed = isListedIn(conversations.id, 'ids');

const selectListed = (db: Db) => db.select(conversationFields).from(conversations).where(isListed);
const lockWaiting = perConnection((db) =>
  selectListed(db).for('no key update').prepare('lock_conversations'),
);
const lockFree = perConnection((db) =>
  selectListed(db).for('no key update', { skipLocked: true }).prepare('lock_free_conversations'),
);

/** The customers' messages that await their follow-up, which it marks as done. */
const takeWritten = perConnection((db) => {
  const marked = db
    .$with('marked')
    .as(db.update(conversations).set({ followUpSeq: null }).where(isListed));
  // The select still sees the marks that the update clears.
  const written = db
    .select(messageFields)
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversations.id),
        sql`${messages.seq} >= ${conversations.followUpSeq}`,
        eq(messages.sender, 'customer'),
      ),
    )
    .orderBy(messages.seq)
    .as('written');
  return db
    .with(marked)
    .select(written._.selectedFields)
    .from(conversations)
    .crossJoinLateral(written)
    .where(isListed)
    .orderBy(written.seq)
    .prepare('take_written');
});

/** Tells the higher modules what customers wrote: once for each message, and in order. */
@Injectable()
export class FollowUps {
  private readonly followUp = inBatches({
    // Small, as each conversation stays locked until all are done.
    maxBatchSize: 16,
    together: (ids: readonly string[]) => this.emitFor(ids, lockFree).catch(() => []),
    alone: (id) => this.emitFor([id], lockWaiting).then(() => true),
  });

  constructor(
    private readonly database: Database,
    private readonly events: Events,
  ) {}

  @OnJob(FollowUp)
  async run({ conversationId }: (typeof FollowUp)['payload']): Promise<void> {
    await this.followUp(conversationId);
  }

  /** Says of each conversation whether it is done. */
  private emitFor(ids: readonly string[], lock: typeof lockFree): Promise<(true | undefined)[]> {
    return this.database.transaction(async (tx) => {
      const locked = await lock(tx).execute({ ids: JSON.stringify(ids) });
      // A handler may change the customer's other conversations, so each of those goes alone.
      const taken = [...new Map(locked.map((row) => [row.customerId, row])).values()];
      const due = taken.filter(({ followUpSeq }) => followUpSeq);
      const written = await takeWritten(tx).execute({
        ids: JSON.stringify(due.map(({ id }) => id)),
      });
      for (const conversation of due.filter(({ blocked }) => !blocked)) {
        const own = written.filter(({ conversationId }) => conversationId === conversation.id);
        await this.events.emit(tx, new CustomerWrote(conversation, own));
      }
      return ids.map((id) => taken.some((row) => row.id === id) || undefined);
    });
  }
}
