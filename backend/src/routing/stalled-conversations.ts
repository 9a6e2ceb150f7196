import { Injectable } from '@nestjs/common';
import { and, eq, isNull, lt, ne } from 'drizzle-orm';
import { ConversationStore } from '../conversations/conversation-store';
import { ConversationChanged } from '../conversations/conversations.events';
import { conversations, type ConversationRow } from '../conversations/conversations.tables';
import { Lifecycle } from '../conversations/lifecycle.service';
import { MessageLog } from '../conversations/message-log';
import { employees } from '../organization/organization.tables';
import { Clock, MINUTE } from '../platform/clock';
import { Database, type Tx } from '../platform/database/database';
import { OnEvent } from '../platform/events/events';
import { mark } from './marks';
import { atDesk } from './queue-position';
import type { Desk } from './routing-plan';
import { routingMarks } from './routing.tables';

const BATCH = 500;

/** Ends the waits that nobody else would: on a customer who has left, or on an agent who has. */
@Injectable()
export class StalledConversations {
  constructor(
    private readonly database: Database,
    private readonly store: ConversationStore,
    private readonly lifecycle: Lifecycle,
    private readonly log: MessageLog,
    private readonly clock: Clock,
  ) {}

  @OnEvent(ConversationChanged)
  async noteFreshStart(tx: Tx, { before, after }: ConversationChanged): Promise<void> {
    if (before?.state !== 'active' || after.state !== 'active') return;
    if (before.assigneeId !== after.assigneeId || (before.snoozed && !after.snoozed)) {
      await mark(tx, after.id, { heldSince: this.clock.now() });
    }
  }

  async closeIdleBots(desk: Desk): Promise<void> {
    if (!desk.rules.botIdleMinutes) return;
    const idleSince = this.clock.ago(desk.rules.botIdleMinutes * MINUTE);
    const isIdle = and(
      atDesk(desk, 'bot'),
      lt(conversations.stateSince, idleSince),
      lt(conversations.lastMessageAt, idleSince),
      isNull(conversations.followUpSeq),
    );
    for (const idle of await this.store.select(this.database.db, isIdle).limit(BATCH)) {
      await this.ifUnchanged(idle, (tx, locked) => this.lifecycle.close(tx, locked, null));
    }
  }

  /** E-mail is left out, since nobody expects an answer to it within minutes. */
  async requeueUnanswered(desk: Desk): Promise<void> {
    const { goneMinutes, silentMinutes } = desk.rules;
    const shortestWait = Math.min(goneMinutes, silentMinutes ?? Infinity) * MINUTE;
    const { id, version, stateSince, waitingSince } = conversations;
    const { heldSince } = routingMarks;
    const unanswered = await this.database.db
      .select({ id, version, stateSince, waitingSince, heldSince, seenAt: employees.lastSeenAt })
      .from(conversations)
      .innerJoin(employees, eq(employees.id, conversations.assigneeId))
      .leftJoin(routingMarks, eq(routingMarks.conversationId, id))
      .where(
        and(
          atDesk(desk, 'active'),
          lt(waitingSince, this.clock.ago(shortestWait)),
          ne(conversations.channelType, 'email'),
        ),
      );

    for (const row of unanswered) {
      const since = Math.max(+row.stateSince, +(row.waitingSince ?? 0), +(row.heldSince ?? 0));
      const waited = desk.calendar.minutesBetween(new Date(since), this.clock.now());
      const isUnseen = (row.seenAt ?? 0) < this.clock.ago(goneMinutes * MINUTE);
      if (isUnseen && waited >= goneMinutes) await this.requeue(row, 'gone');
      else if (silentMinutes && waited >= silentMinutes) await this.requeue(row, 'silent');
    }
  }

  private requeue(seen: Pick<ConversationRow, 'id' | 'version'>, why: 'gone' | 'silent') {
    return this.ifUnchanged(seen, async (tx, locked) => {
      const name = locked.assigneeName ?? '';
      const text = `Returned to the queue: ${name} ${why === 'gone' ? 'is offline' : 'did not answer'}`;
      await this.log.record(tx, locked.id, { kind: `requeued_${why}`, params: { name } }, text);
      // The customer keeps the place that their wait has earned.
      const stateSince = locked.waitingSince ?? this.clock.now();
      await this.store.change(tx, locked, { state: 'queued', stateSince });
    });
  }

  /** A message or a hand-over since the sweep looked calls it off. */
  private ifUnchanged(
    { id, version }: Pick<ConversationRow, 'id' | 'version'>,
    act: (tx: Tx, locked: ConversationRow) => Promise<unknown>,
  ): Promise<void> {
    return this.database.transaction(async (tx) => {
      const locked = await this.store.lock(tx, id);
      if (locked?.version === version) await act(tx, locked);
    });
  }
}
