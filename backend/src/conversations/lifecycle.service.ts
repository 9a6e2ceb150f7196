import type { Handoff } from '@contact-center/contract/conversations';
import { hasRole } from '@contact-center/contract/organization';
import { Injectable } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { EmployeeChanged, OrganizationChanged } from '../organization/organization.events';
import type { Actor } from '../platform/access/policy';
import { Database, type Tx } from '../platform/database/database';
import { conflict, forbidden } from '../platform/errors';
import { OnEvent } from '../platform/events/events';
import { AWAKE, ConversationStore } from './conversation-store';
import { conversations, type ConversationRow } from './conversations.tables';
import { MessageLog } from './message-log';

export function mustHaveIm(actor: Actor): void {
  if (!actor.imEnabled) throw forbidden('im_off', 'IM is switched off for you; ask your admin');
}

export const heldBy = ({ assigneeName }: ConversationRow) =>
  conflict('already_assigned', `${assigneeName} has this conversation`, {
    name: assigneeName ?? '',
  });

export const alreadyClosed = () => conflict('conversation_closed', 'This conversation is closed');

/** An open conversation is steered by its assignee, by a supervisor, or by anyone while it has none. */
export function mustBeAbleToSteer(actor: Actor, conversation: ConversationRow): void {
  if (conversation.state === 'closed') throw alreadyClosed();
  const isAnothers = conversation.assigneeId && conversation.assigneeId !== actor.id;
  if (isAnothers && !hasRole(actor.role, 'supervisor')) throw heldBy(conversation);
}

/** Moves conversations through bot, queued, active and closed. Methods with a `tx` take a locked row. */
@Injectable()
export class Lifecycle {
  constructor(
    private readonly database: Database,
    private readonly store: ConversationStore,
    private readonly log: MessageLog,
  ) {}

  /** One agent wins; the others are told who. */
  accept(actor: Actor, id: string): Promise<ConversationRow> {
    return this.database.transaction(async (tx) => {
      const conversation = await this.store.lockFor(tx, actor, id);
      mustHaveIm(actor);
      if (conversation.state === 'closed') throw alreadyClosed();
      if (conversation.assigneeId === actor.id) return conversation;
      if (conversation.assigneeId) throw heldBy(conversation);
      return this.assign(tx, conversation, actor, actor.id);
    });
  }

  closeAs(actor: Actor, id: string): Promise<ConversationRow> {
    return this.database.transaction(async (tx) => {
      const conversation = await this.store.lockFor(tx, actor, id);
      if (conversation.state === 'closed') return conversation;
      mustBeAbleToSteer(actor, conversation);
      return this.close(tx, conversation, actor);
    });
  }

  async assign(
    tx: Tx,
    conversation: ConversationRow,
    { id, name }: Pick<Actor, 'id' | 'name'>,
    actorId: string | null,
  ): Promise<ConversationRow> {
    await this.log.record(
      tx,
      conversation.id,
      { kind: 'assigned', params: { name } },
      `Assigned to ${name}`,
    );
    return this.store.change(
      tx,
      conversation,
      { state: 'active', assigneeId: id, ...AWAKE },
      actorId,
    );
  }

  /** From the bot to the queue. In any other state a person is already on the way. */
  async handOff(
    tx: Tx,
    conversation: ConversationRow,
    handoff: Handoff,
    departmentId = conversation.departmentId,
  ): Promise<ConversationRow> {
    if (conversation.state !== 'bot') return conversation;
    const event = { kind: 'handed_off', params: { reason: handoff.reason } };
    await this.log.record(tx, conversation.id, event, 'The bot handed this to the queue');
    return this.store.change(tx, conversation, { state: 'queued', handoff, departmentId });
  }

  async requeue(
    tx: Tx,
    conversation: ConversationRow,
    actorId: string | null,
  ): Promise<ConversationRow> {
    await this.log.record(tx, conversation.id, { kind: 'requeued' }, 'Returned to the queue');
    return this.store.change(tx, conversation, { state: 'queued' }, actorId);
  }

  async close(tx: Tx, { id }: ConversationRow, by: Actor | null): Promise<ConversationRow> {
    const event = by
      ? { kind: 'closed', params: { name: by.name } }
      : { kind: 'closed_automatically' };
    const text = by ? `Closed by ${by.name}` : 'Closed automatically';
    const { conversation } = await this.log.record(tx, id, event, text);
    return this.store.change(tx, conversation, { state: 'closed' }, by?.id);
  }

  @OnEvent(EmployeeChanged)
  async requeueForEmployee(tx: Tx, { after }: EmployeeChanged): Promise<void> {
    if (after.active && after.imEnabled) return;
    await this.requeueAll(tx, eq(conversations.assigneeId, after.id));
  }

  @OnEvent(OrganizationChanged)
  async requeueForOrganization(tx: Tx, { after }: OrganizationChanged): Promise<void> {
    if (!after.imEnabled) await this.requeueAll(tx, eq(conversations.orgId, after.id));
  }

  private async requeueAll(tx: Tx, where: SQL): Promise<void> {
    const held = await this.store.lockAll(tx, and(where, eq(conversations.state, 'active')));
    for (const conversation of held) await this.requeue(tx, conversation, null);
  }
}
