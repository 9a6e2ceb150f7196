import { isSettled } from '@contact-center/contract/tickets';
import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { organizations } from '../../organization/organization.tables';
import { Database, only, type Db, type Tx } from '../../platform/database/database';
import { found } from '../../platform/errors';
import { Files, type StoredFile } from '../../platform/files/files.service';
import { sameSecret } from '../../platform/secrets';
import { CustomerReplies } from '../customer/customer-replies';
import { pageToken, ticketIdIn } from '../customer/page-token';
import { TicketStore } from '../ticket-store';
import { ticketEvents, type TicketRow } from '../tickets.tables';
import type { StoreUpload } from './page-form';
import type { CustomerView } from './page-html';

const MAX_MESSAGES_SHOWN = 500;

export type CustomersTicket = TicketRow & { customerId: string };

/** What the holder of a ticket's private link can read and do. */
@Injectable()
export class CustomerPage {
  constructor(
    private readonly database: Database,
    private readonly store: TicketStore,
    private readonly replies: CustomerReplies,
    private readonly files: Files,
  ) {}

  async ticketOf(token: string): Promise<CustomersTicket | undefined> {
    const id = ticketIdIn(token);
    const ticket = id && (await this.store.find(this.database.db, id));
    if (!ticket || !ticket.customerId || !sameSecret(token, pageToken(ticket))) return undefined;
    return { ...ticket, customerId: ticket.customerId };
  }

  /** After a merge it shows the surviving ticket's status, and still only this customer's words. */
  async view(linked: CustomersTicket): Promise<CustomerView> {
    const { db } = this.database;
    const ticket = await this.survivorOf(db, linked);
    const isTheirs = ticket.customerId === linked.customerId;
    const events = await db
      .select()
      .from(ticketEvents)
      .where(
        and(
          eq(ticketEvents.ticketId, ticket.id),
          eq(ticketEvents.public, true),
          eq(ticketEvents.customerId, linked.customerId),
        ),
      )
      .orderBy(desc(ticketEvents.position))
      .limit(MAX_MESSAGES_SHOWN);
    const { name, timeZone } = only(
      await db.select().from(organizations).where(eq(organizations.id, ticket.orgId)),
    );
    const { number, title } = isTheirs ? ticket : linked;
    return {
      ...{ company: name, timeZone, number, title, status: ticket.status },
      canRate: isTheirs,
      rating: isTheirs ? ticket.rating : null,
      messages: events.reverse().map((event) => ({
        own: event.actorKind === 'customer',
        author: event.actorKind === 'employee' ? event.actorName : null,
        text: event.text,
        at: event.at,
        files: event.attachments.map((file) => this.files.link(file)),
      })),
    };
  }

  uploadsTo(linked: CustomersTicket): StoreUpload {
    return (file, bytes) =>
      this.files.store({ ...file, orgId: linked.orgId, uploader: linked.customerId }, bytes);
  }

  /** Gives the token of the page that shows the reply: a follow-up has its own. */
  reply(
    linked: CustomersTicket,
    text: string,
    uploads: StoredFile[] = [],
    clientId?: string,
  ): Promise<string> {
    const { orgId, customerId, customerName: name, replyTo, conversationId } = linked;
    return this.database.transaction(async (tx) => {
      const taker = await this.replies.receive(tx, await this.lock(tx, linked), {
        ...{ customerId, name, replyTo, conversationId, text, clientId },
        details: { via: 'page' },
        keepFiles: () =>
          this.files.attach(
            tx,
            orgId,
            customerId,
            uploads.map(({ id }) => id),
          ),
      });
      return pageToken(taker.customerId === customerId ? taker : linked);
    });
  }

  rate(linked: CustomersTicket, rating: number): Promise<void> {
    return this.database.transaction(async (tx) => {
      const ticket = await this.store.survivorOf(tx, await this.lock(tx, linked));
      const mayRate = isSettled(ticket.status) && ticket.customerId === linked.customerId;
      if (!mayRate || ticket.rating === rating) return;
      await this.store.save(tx, ticket, { rating }, { kind: 'customer' }, [
        { kind: 'rating', text: `${rating}/5`, details: { rating } },
      ]);
    });
  }

  private async lock(tx: Tx, { id }: TicketRow): Promise<TicketRow> {
    return found(await this.store.lock(tx, id), 'Ticket');
  }

  private async survivorOf(db: Db, ticket: TicketRow): Promise<TicketRow> {
    const next = ticket.mergedIntoId && (await this.store.find(db, ticket.mergedIntoId));
    return next ? this.survivorOf(db, next) : ticket;
  }
}
