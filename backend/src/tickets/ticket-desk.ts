import type { Page } from '@contact-center/contract/api';
import type { NewTicketComment, TicketEvent } from '@contact-center/contract/ticket-events';
import type { TicketEventQuery } from '@contact-center/contract/ticket-events';
import type { BulkTicketChanges, BulkTicketResult } from '@contact-center/contract/tickets';
import type { NewTicket, TicketChanges } from '@contact-center/contract/tickets';
import { Injectable } from '@nestjs/common';
import { and, eq, ne } from 'drizzle-orm';
import { ConversationStore } from '../conversations/conversation-store';
import { EmployeeDisabled } from '../organization/organization.events';
import { canSee, type Actor } from '../platform/access/policy';
import { Database, violates, type Tx } from '../platform/database/database';
import { paging } from '../platform/database/paging';
import { found, invalid, invalidField, Refusal } from '../platform/errors';
import { OnEvent } from '../platform/events/events';
import { Files } from '../platform/files/files.service';
import { PublicReplies } from './customer/public-replies';
import { union } from '@contact-center/contract/ticket-diff';
import { SharedTransactions } from './shared-transactions';
import { TicketOpener } from './ticket-opener';
import { TicketStore } from './ticket-store';
import { asEmployee, SYSTEM } from './tickets.events';
import { TicketsService } from './tickets.service';
import { ticketEvents, tickets, type TicketEventRow, type TicketRow } from './tickets.tables';
import { toTicketEvent } from './tickets.views';

/** What an employee does to tickets: each method checks access and owns its transaction. */
@Injectable()
export class TicketDesk {
  constructor(
    private readonly database: Database,
    private readonly transactions: SharedTransactions,
    private readonly store: TicketStore,
    private readonly tickets: TicketsService,
    private readonly opener: TicketOpener,
    private readonly replies: PublicReplies,
    private readonly conversations: ConversationStore,
    private readonly files: Files,
  ) {}

  find(actor: Actor, id: string): Promise<TicketRow> {
    return this.store.findFor(this.database.db, actor, id);
  }

  /** The number is taken outside the transaction, so new tickets do not queue behind each other. */
  async create(actor: Actor, input: NewTicket): Promise<TicketRow> {
    const { db } = this.database;
    const repeated = async () => {
      const first = await this.opener.alreadyOpened(db, actor.orgId, input.clientId);
      if (!first || canSee(actor, first) || (await this.wasOpenedBy(actor, first))) return first;
      throw invalidField('clientId', 'client_id_taken', 'This client id was used before');
    };
    const first = await repeated();
    if (first) return first;
    if (input.conversationId) await this.conversations.findFor(db, actor, input.conversationId);
    const prepared = await this.opener.prepare(db, actor.orgId, input);
    try {
      return await this.transactions.run(null, (tx) =>
        this.opener.open(tx, prepared, asEmployee(actor), input),
      );
    } catch (error) {
      if (violates(error, 'tickets_client_id')) return found(await repeated(), 'Ticket');
      throw error;
    }
  }

  change(actor: Actor, id: string, changes: TicketChanges): Promise<TicketRow> {
    return this.withTicket(actor, id, (tx, ticket) =>
      this.tickets.change(tx, ticket, asEmployee(actor), changes),
    );
  }

  /** One transaction each, so that a ticket that is refused holds back no other. */
  async changeMany(actor: Actor, { ids, ...changes }: BulkTicketChanges) {
    const results: BulkTicketResult[] = [];
    for (const id of union(ids)) {
      try {
        await this.change(actor, id, changes);
        results.push({ id, error: null });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        results.push({ id, error: error.body });
      }
    }
    return results;
  }

  follow(actor: Actor, id: string, follows: boolean): Promise<TicketRow> {
    return this.withTicket(actor, id, (tx, ticket) => {
      const others = ticket.followerIds.filter((follower) => follower !== actor.id);
      const followerIds = follows ? [...others, actor.id] : others;
      return this.tickets.change(tx, ticket, asEmployee(actor), { followerIds });
    });
  }

  /** A comment that was written before a merge, perhaps offline, follows the merge. */
  comment(actor: Actor, id: string, input: NewTicketComment): Promise<TicketEvent> {
    return this.withTicket(actor, id, async (tx, addressed) => {
      const ticket = await this.store.survivorOf(tx, addressed);
      const isAnothers = input.public && addressed.customerId !== ticket.customerId;
      if (!canSee(actor, ticket) || (isAnothers && addressed.customerId)) {
        const { number } = ticket;
        throw invalid('ticket_merged', `This ticket was merged into #${number}`, { number });
      }
      const event = await this.tickets.comment(tx, ticket, asEmployee(actor), input);
      return toTicketEvent(event, this.files);
    });
  }

  retry(actor: Actor, id: string, eventId: string): Promise<TicketEvent> {
    return this.withTicket(actor, id, async (tx, ticket) => {
      const where = and(eq(ticketEvents.id, eventId), eq(ticketEvents.ticketId, id));
      const event = found(await this.store.findEvent(tx, where), 'Reply');
      return toTicketEvent(await this.replies.retry(tx, ticket, event), this.files);
    });
  }

  async timeline(actor: Actor, id: string, query: TicketEventQuery): Promise<Page<TicketEvent>> {
    await this.find(actor, id);
    const pages = paging<TicketEventRow>(query, {
      by: [ticketEvents.position],
      direction: query.latest ? 'desc' : 'asc',
      of: (row) => [row.position],
    });
    const rows = await this.database.db
      .select()
      .from(ticketEvents)
      .where(and(eq(ticketEvents.ticketId, id), pages.after))
      .orderBy(...pages.orderBy)
      .limit(pages.limit);
    const { items, nextCursor } = pages.page(rows, (row) => toTicketEvent(row, this.files));
    return { items: query.latest ? items.reverse() : items, nextCursor };
  }

  /** Resolved ones too, since a customer's reply would reopen them to someone who has left. */
  @OnEvent(EmployeeDisabled)
  async unassign(tx: Tx, { employee }: EmployeeDisabled): Promise<void> {
    const held = await this.store
      .select(tx, and(eq(tickets.assigneeId, employee.id), ne(tickets.status, 'closed')))
      .orderBy(tickets.id)
      .for('no key update');
    for (const ticket of held) await this.tickets.change(tx, ticket, SYSTEM, { assigneeId: null });
  }

  private withTicket<Result>(
    actor: Actor,
    id: string,
    work: (tx: Tx, ticket: TicketRow) => Promise<Result>,
  ): Promise<Result> {
    return this.transactions.run(id, async (tx) =>
      work(tx, await this.store.lockFor(tx, actor, id)),
    );
  }

  private async wasOpenedBy(actor: Actor, ticket: TicketRow): Promise<boolean> {
    const { ticketId, kind, actorId } = ticketEvents;
    const opening = and(eq(ticketId, ticket.id), eq(kind, 'created'), eq(actorId, actor.id));
    return (await this.database.db.$count(ticketEvents, opening)) > 0;
  }
}
