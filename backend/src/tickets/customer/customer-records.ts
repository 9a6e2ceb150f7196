import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, ne, or, sql } from 'drizzle-orm';
import {
  CustomerErased,
  CustomerExported,
  CustomersMerged,
} from '../../customers/customers.events';
import { scopeOf } from '../../platform/access/policy';
import type { Tx } from '../../platform/database/database';
import { OnEvent } from '../../platform/events/events';
import { Files } from '../../platform/files/files.service';
import { Realtime } from '../../platform/realtime/realtime';
import { TicketStore } from '../ticket-store';
import { SYSTEM } from '../tickets.events';
import { ticketEvents, tickets, type TicketRow } from '../tickets.tables';
import { toTicket, toTicketEvent } from '../tickets.views';

/** A customer's tickets when that customer is merged, exported or erased. */
@Injectable()
export class CustomerRecords {
  constructor(
    private readonly store: TicketStore,
    private readonly files: Files,
    private readonly realtime: Realtime,
  ) {}

  @OnEvent(CustomersMerged)
  async move(tx: Tx, { fromId, intoId }: CustomersMerged): Promise<void> {
    const moved = await tx
      .update(tickets)
      .set({ customerId: intoId, revision: sql`revision + 1` })
      .where(eq(tickets.customerId, fromId))
      .returning({ id: tickets.id });
    await tx
      .update(ticketEvents)
      .set({ customerId: intoId })
      .where(eq(ticketEvents.customerId, fromId));
    await this.reindex(tx, moved);
  }

  @OnEvent(CustomerExported)
  async export(tx: Tx, { customerId, sections }: CustomerExported): Promise<void> {
    const own = await this.store.select(tx, eq(tickets.customerId, customerId));
    const events = await tx
      .select()
      .from(ticketEvents)
      .where(this.theirs(own, customerId))
      .orderBy(ticketEvents.position);
    sections.tickets = own.map(toTicket);
    sections.ticketEvents = events.map((event) => toTicketEvent(event, this.files));
  }

  @OnEvent(CustomerErased)
  async erase(tx: Tx, { orgId, customerId }: CustomerErased): Promise<void> {
    const own = await this.store.select(tx, eq(tickets.customerId, customerId)).for('update');
    const ids = own.map(({ id }) => id);
    const erased = await tx
      .delete(ticketEvents)
      .where(this.theirs(own, customerId))
      .returning({ id: ticketEvents.ticketId, attachments: ticketEvents.attachments });
    await this.files.discard(
      tx,
      erased.flatMap(({ attachments }) => attachments.map(({ id }) => id)),
    );
    await this.unmergeOthers(tx, own, customerId);
    await tx.delete(tickets).where(inArray(tickets.id, ids));
    await this.reindex(
      tx,
      erased.filter(({ id }) => !ids.includes(id)),
    );
    for (const ticket of own) {
      this.realtime.send(tx, { orgId, seeing: scopeOf(ticket) }, 'ticket.removed', {
        id: ticket.id,
      });
    }
  }

  /** Their tickets' events, less what merges brought from others, plus what merges took away. */
  private theirs(own: TicketRow[], customerId: string) {
    const onOwn = inArray(
      ticketEvents.ticketId,
      own.map(({ id }) => id),
    );
    return or(eq(ticketEvents.customerId, customerId), and(onOwn, isNull(ticketEvents.customerId)));
  }

  /** Other customers' tickets that were merged into these take their history back. */
  private async unmergeOthers(tx: Tx, into: TicketRow[], erasedId: string): Promise<void> {
    const survivors = into.filter(({ mergedIntoId }) => !mergedIntoId).map(({ id }) => id);
    const returned = await tx
      .update(ticketEvents)
      .set({ ticketId: sql`tickets.id`, details: sql`details - 'fromNumber'` })
      .from(tickets)
      .where(
        and(
          inArray(ticketEvents.ticketId, survivors),
          eq(tickets.orgId, ticketEvents.orgId),
          eq(tickets.number, sql`(details->>'fromNumber')::int`),
          ne(tickets.customerId, erasedId),
        ),
      )
      .returning({ id: ticketEvents.ticketId });
    const orphans = or(
      inArray(tickets.id, [...new Set(returned.map(({ id }) => id))]),
      inArray(
        tickets.mergedIntoId,
        into.map(({ id }) => id),
      ),
    );
    for (const ticket of await this.store.select(tx, orphans).for('no key update')) {
      if (ticket.customerId === erasedId) continue;
      await this.store.save(tx, ticket, { mergedIntoId: null }, SYSTEM, []);
    }
  }

  private async reindex(tx: Tx, changed: { id: string }[]): Promise<void> {
    const ids = [...new Set(changed.map(({ id }) => id))];
    for (const ticket of await this.store.select(tx, inArray(tickets.id, ids))) {
      await this.store.reindex(tx, ticket);
    }
  }
}
