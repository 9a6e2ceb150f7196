import type { BulkTransfer, Transfer } from '@contact-center/contract/conversation-actions';
import { Injectable } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import { Actors } from '../organization/actors.service';
import { departments } from '../organization/organization.tables';
import { canSee, ownRecord, type Actor } from '../platform/access/policy';
import { Database, type Tx } from '../platform/database/database';
import { conflict, found, invalid, invalidField } from '../platform/errors';
import { Events } from '../platform/events/events';
import { identities } from '../customers/customers.tables';
import { lockIdentity } from '../customers/identities.service';
import { AWAKE, ConversationStore } from './conversation-store';
import { ConversationOpening } from './conversations.events';
import { conversations, type ConversationRow } from './conversations.tables';
import { Lifecycle, mustBeAbleToSteer, mustHaveIm } from './lifecycle.service';
import { MessageLog } from './message-log';
import { writtenBy } from './thread.service';

interface Destination {
  assignee?: Actor;
  department?: { id: string; name: string };
  note?: string;
}

/** Passes conversations between people, departments and the bot. */
@Injectable()
export class Handover {
  constructor(
    private readonly database: Database,
    private readonly store: ConversationStore,
    private readonly lifecycle: Lifecycle,
    private readonly log: MessageLog,
    private readonly actors: Actors,
    private readonly events: Events,
  ) {}

  transfer(actor: Actor, id: string, input: Transfer): Promise<ConversationRow> {
    return this.steer(actor, id, async (tx, conversation) =>
      this.move(tx, actor, conversation, await this.destinationOf(tx, actor, input)),
    );
  }

  /** Those that were closed meanwhile are left as they are, and out of the answer. */
  transferAll(actor: Actor, input: BulkTransfer): Promise<ConversationRow[]> {
    return this.database.transaction(async (tx) => {
      const rows = await this.store.lockAll(tx, inArray(conversations.id, input.conversationIds));
      const chosen = [...new Set(input.conversationIds)].map((id) =>
        found(
          rows.find((row) => row.id === id && canSee(actor, row)),
          'Conversation',
        ),
      );
      const destination = await this.destinationOf(tx, actor, input);
      const moved = [];
      for (const row of chosen) {
        if (row.state !== 'closed') moved.push(await this.move(tx, actor, row, destination));
      }
      return moved;
    });
  }

  takeOver(actor: Actor, id: string): Promise<ConversationRow> {
    return this.steer(actor, id, async (tx, conversation) => {
      mustHaveIm(actor);
      if (conversation.assigneeId === actor.id) return conversation;
      return this.lifecycle.assign(tx, conversation, actor, actor.id);
    });
  }

  release(actor: Actor, id: string): Promise<ConversationRow> {
    return this.steer(actor, id, async (tx, conversation) =>
      conversation.state === 'queued'
        ? conversation
        : this.lifecycle.requeue(tx, conversation, actor.id),
    );
  }

  returnToBot(actor: Actor, id: string): Promise<ConversationRow> {
    return this.steer(actor, id, async (tx, conversation) => {
      if (conversation.state === 'bot') return conversation;
      if (!(await this.events.emit(tx, new ConversationOpening(actor.orgId))).botAnswers) {
        throw conflict('bot_has_no_answers', 'The bot has no answers yet, so it cannot take this');
      }
      const event = { kind: 'returned_to_bot', params: { name: actor.name } };
      await this.log.record(tx, id, event, `${actor.name} returned this to the bot`);
      const changes = { state: 'bot', waitingSince: null, unreadCount: 0 } as const;
      return this.store.change(tx, conversation, changes, actor.id);
    });
  }

  /** Takes up a closed conversation again, unless the customer has started a newer one. */
  reopen(actor: Actor, id: string): Promise<ConversationRow> {
    return this.database.transaction(async (tx) => {
      const { identityId } = await this.store.findFor(tx, actor, id);
      mustHaveIm(actor);
      await this.holdIdentity(tx, identityId);
      const [latest] = await this.store.latestOf(tx, identityId).for('no key update');
      if (latest?.id !== id) {
        throw conflict('newer_conversation', 'This customer has a newer conversation; reply there');
      }
      if (latest.blocked) throw conflict('sender_blocked', 'Unblock this sender first');
      if (latest.state !== 'closed') return latest;
      return this.lifecycle.assign(tx, latest, actor, actor.id);
    });
  }

  private async holdIdentity(tx: Tx, id: string): Promise<void> {
    const [identity] = await tx.select().from(identities).where(eq(identities.id, id));
    if (identity) await lockIdentity(tx, identity.channelId, identity.externalId);
  }

  private steer(
    actor: Actor,
    id: string,
    act: (tx: Tx, conversation: ConversationRow) => Promise<ConversationRow>,
  ): Promise<ConversationRow> {
    return this.database.transaction(async (tx) => {
      const conversation = await this.store.lockFor(tx, actor, id);
      mustBeAbleToSteer(actor, conversation);
      return act(tx, conversation);
    });
  }

  private async destinationOf(tx: Tx, { orgId }: Actor, input: Transfer): Promise<Destination> {
    const { assigneeId, departmentId, note } = input;
    if (!assigneeId && !departmentId)
      throw invalid('no_destination', 'Choose a person or a department');
    const [assignee] = assigneeId ? await this.actors.active(tx, orgId, [assigneeId]) : [];
    if (assigneeId && !assignee?.imEnabled) {
      throw invalidField('assigneeId', 'cannot_chat', 'Choose an active employee who has IM on');
    }
    const [department] = departmentId
      ? await tx
          .select()
          .from(departments)
          .where(ownRecord(departments, orgId, departmentId))
      : [];
    if (departmentId && !department) {
      throw invalidField('departmentId', 'unknown_department', 'This department does not exist');
    }
    return { assignee, department, note };
  }

  private async move(tx: Tx, by: Actor, conversation: ConversationRow, to: Destination) {
    const name = (to.assignee ?? to.department)?.name ?? '';
    const event = { kind: 'transferred', params: { by: by.name, name } };
    await this.log.record(tx, conversation.id, event, `${by.name} transferred this to ${name}`);
    if (to.note) {
      await this.log.append(tx, conversation.id, {
        ...writtenBy(by),
        body: to.note,
        private: true,
      });
    }
    const changes = {
      ...AWAKE,
      state: to.assignee ? 'active' : 'queued',
      assigneeId: to.assignee?.id ?? null,
      departmentId: to.department?.id ?? conversation.departmentId,
    } as const;
    return this.store.change(tx, conversation, changes, by.id);
  }
}
