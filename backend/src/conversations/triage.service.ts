import type { ConversationDetails, Snooze } from '@contact-center/contract/conversation-actions';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Actor } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import { Database, type Tx } from '../platform/database/database';
import { conflict, invalidField } from '../platform/errors';
import { Job, Jobs, OnJob } from '../platform/jobs/jobs';
import { AWAKE, ConversationStore } from './conversation-store';
import { conversationLabels, conversations, type ConversationRow } from './conversations.tables';
import { Lifecycle, mustBeAbleToSteer } from './lifecycle.service';
import { MessageLog } from './message-log';

const EndSnooze = new Job<{ conversationId: string; until: string }>('conversation.end-snooze');
const MAX_LISTED_LABELS = 500;

/** Labels, priority, snoozing and blocking. */
@Injectable()
export class Triage {
  constructor(
    private readonly database: Database,
    private readonly store: ConversationStore,
    private readonly lifecycle: Lifecycle,
    private readonly log: MessageLog,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  async labels({ orgId }: Actor): Promise<string[]> {
    const rows = await this.database.db
      .select()
      .from(conversationLabels)
      .where(eq(conversationLabels.orgId, orgId))
      .orderBy(conversationLabels.name)
      .limit(MAX_LISTED_LABELS);
    return rows.map(({ name }) => name);
  }

  edit(actor: Actor, id: string, { labels, priority }: ConversationDetails) {
    return this.locked(actor, id, async (tx, conversation) => {
      const names = labels && [...new Set(labels)];
      if (names?.length) {
        const rows = names.toSorted().map((name) => ({ orgId: actor.orgId, name }));
        await tx.insert(conversationLabels).values(rows).onConflictDoNothing();
      }
      return this.store.change(tx, conversation, { labels: names, priority }, actor.id);
    });
  }

  snooze(actor: Actor, id: string, { until }: Snooze) {
    return this.locked(actor, id, async (tx, conversation) => {
      mustBeAbleToSteer(actor, conversation);
      if (!conversation.assigneeId) throw conflict('not_accepted', 'Accept the conversation first');
      const snoozedUntil = until ? new Date(until) : null;
      if (snoozedUntil) {
        if (snoozedUntil <= this.clock.now()) {
          throw invalidField('until', 'in_the_past', 'Choose a time in the future');
        }
        const payload = { conversationId: id, until: snoozedUntil.toISOString() };
        await this.jobs.enqueue(tx, EndSnooze, payload, {
          runAt: snoozedUntil,
          key: `snooze ${id}`,
        });
      }
      const event = { kind: 'snoozed', params: { name: actor.name } };
      await this.log.record(tx, id, event, `Snoozed by ${actor.name}`);
      return this.store.change(tx, conversation, { snoozed: true, snoozedUntil }, actor.id);
    });
  }

  wake(actor: Actor, id: string) {
    return this.locked(actor, id, async (tx, conversation) => {
      mustBeAbleToSteer(actor, conversation);
      return conversation.snoozed ? this.rouse(tx, conversation, actor.id) : conversation;
    });
  }

  @OnJob(EndSnooze)
  endSnooze({ conversationId, until }: (typeof EndSnooze)['payload']): Promise<void> {
    return this.database.transaction(async (tx) => {
      const conversation = await this.store.lock(tx, conversationId);
      if (conversation?.snoozedUntil?.toISOString() !== until) return;
      await this.rouse(tx, conversation);
    });
  }

  /** Marks all the sender's conversations on this channel, and closes the open one. */
  setBlocked(actor: Actor, id: string, blocked: boolean) {
    return this.locked(actor, id, async (tx, conversation) => {
      if (conversation.blocked === blocked) return conversation;
      const event = { kind: blocked ? 'blocked' : 'unblocked', params: { name: actor.name } };
      await this.log.record(tx, id, event, `${actor.name} ${event.kind} this sender`);
      const own = eq(conversations.identityId, conversation.identityId);
      for (const row of await this.store.lockAll(tx, own)) {
        const marked = await this.store.change(tx, row, { blocked }, actor.id);
        if (!blocked || row.state === 'closed') continue;
        mustBeAbleToSteer(actor, row);
        await this.lifecycle.close(tx, marked, actor);
      }
      return this.store.findFor(tx, actor, id);
    });
  }

  private async rouse(tx: Tx, conversation: ConversationRow, actorId?: string) {
    await this.log.record(tx, conversation.id, { kind: 'snooze_ended' }, 'The snooze has ended');
    return this.store.change(tx, conversation, AWAKE, actorId);
  }

  private locked(
    actor: Actor,
    id: string,
    act: (tx: Tx, conversation: ConversationRow) => Promise<ConversationRow>,
  ): Promise<ConversationRow> {
    return this.database.transaction(async (tx) =>
      act(tx, await this.store.lockFor(tx, actor, id)),
    );
  }
}
