import { excerpt } from '@contact-center/contract/text';
import type { TicketEventDetails } from '@contact-center/contract/ticket-events';
import { MAX_TICKET_TITLE, type TicketSource } from '@contact-center/contract/tickets';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { MailForTicket } from '../../conversations/customer-mail.events';
import { TicketRequested } from '../../conversations/ticket-requests.events';
import { Actors } from '../../organization/actors.service';
import { lockName, only, type Db, type Tx } from '../../platform/database/database';
import { Events, OnEvent } from '../../platform/events/events';
import type { StoredFile } from '../../platform/files/files.service';
import { files } from '../../platform/files/files.tables';
import { statusAfterCustomerReply } from '../rules/ticket-life';
import { findCustomer } from '../ticket-statements';
import { TicketStore } from '../ticket-store';
import { TicketCommented, type TicketActor } from '../tickets.events';
import { TicketsService } from '../tickets.service';
import { tickets, type TicketRow } from '../tickets.tables';

export interface CustomerReply {
  customerId: string | null;
  name: string | null;
  text: string;
  clientId?: string;
  /** Not called for a repeat, whose files then belong to nothing and are swept away. */
  keepFiles: () => StoredFile[] | Promise<StoredFile[]>;
  details: TicketEventDetails;
  /** Where a follow-up would be answered. */
  replyTo?: string | null;
  conversationId?: string | null;
}

const WIDGET_TITLE_LENGTH = 80;

async function storedFiles(tx: Tx, ids: string[]): Promise<StoredFile[]> {
  if (ids.length === 0) return [];
  const { id, name, contentType, size } = files;
  return tx
    .update(files)
    .set({ attached: true })
    .where(inArray(id, ids))
    .returning({ id, name, contentType, size });
}

/** Puts what customers write on the right ticket. */
@Injectable()
export class CustomerReplies {
  constructor(
    private readonly store: TicketStore,
    private readonly tickets: TicketsService,
    private readonly actors: Actors,
    private readonly events: Events,
  ) {}

  /** The ticket on which this customer's case goes on, after merges and follow-ups. */
  async currentOf(
    db: Db,
    ticket: TicketRow,
    customerId: string | null,
    load: (id: string) => Promise<TicketRow | undefined>,
  ): Promise<TicketRow> {
    const nextId = ticket.mergedIntoId ?? (await this.followUpOf(db, ticket, customerId));
    const next = nextId && (await load(nextId));
    return next ? this.currentOf(db, next, customerId, load) : ticket;
  }

  /** `answered` is locked. Returns the ticket that took the reply. */
  async receive(tx: Tx, answered: TicketRow, reply: CustomerReply): Promise<TicketRow> {
    const { customerId, name, text, clientId = null } = reply;
    const ticket = await this.currentOf(tx, answered, customerId, (id) => this.store.lock(tx, id));
    if (clientId && ticket.clientId === clientId) return ticket;
    if (await this.tickets.alreadyStored(tx, ticket, clientId)) return ticket;
    const actor: TicketActor = { kind: 'customer', id: customerId, name };
    const isGuest = answered.mergedIntoId !== null && answered.customerId !== ticket.customerId;
    const details = { ...reply.details, fromNumber: isGuest ? answered.number : undefined };
    if (ticket.status === 'closed' && !details.automatic) {
      return this.followUp(tx, ticket, actor, reply);
    }
    const files = await reply.keepFiles();
    const event = only(
      await this.store.save(tx, ticket, details.automatic ? {} : { awaitsReply: true }, actor, [
        { kind: 'comment', public: true, text, clientId, attachments: files, details },
      ]),
    );
    if (!details.automatic) {
      const status = statusAfterCustomerReply(ticket.status);
      await this.tickets.change(tx, ticket, actor, { status });
    }
    await this.events.emit(tx, new TicketCommented(ticket, actor, event));
    return ticket;
  }

  @OnEvent(MailForTicket)
  async takeMail(tx: Tx, event: MailForTicket): Promise<void> {
    const { orgId, customerId, departmentId, from, subject, automatic, ...mail } = event.mail;
    const keepFiles = () => storedFiles(tx, mail.fileIds);
    const name = from.name || from.address;
    const answered = mail.ticketId && (await this.store.lock(tx, mail.ticketId));
    // A first mail is often a forward, whose substance is the quoted part.
    const whole = [mail.text, mail.quotedText].filter(Boolean).join('\n\n');
    const ticket = answered
      ? await this.receive(tx, answered, {
          ...{ customerId, name, keepFiles, replyTo: from.address },
          text: mail.text || whole,
          details: { via: 'email', automatic: automatic || undefined, quoted: mail.quotedText },
        })
      : await this.tickets.create(
          tx,
          orgId,
          { kind: 'customer', id: customerId, name },
          {
            ...{ customerId, departmentId, automatic, replyTo: from.address },
            files: await keepFiles(),
            source: 'email',
            title: excerpt(subject || whole || name, MAX_TICKET_TITLE / 2),
            description: whole,
          },
        );
    event.filedUnder(ticket.id);
  }

  @OnEvent(TicketRequested)
  async takeLeftMessage(tx: Tx, event: TicketRequested): Promise<void> {
    const { orgId, body, ...request } = event.request;
    await lockName(tx, `ticket ${request.clientId}`);
    const [customer] = await findCustomer(tx).execute({ orgId, id: request.customerId });
    const ticket = await this.tickets.create(
      tx,
      orgId,
      { kind: 'customer', id: request.customerId, name: customer?.name },
      {
        ...request,
        source: 'widget',
        title: excerpt(body, WIDGET_TITLE_LENGTH),
        description: body,
      },
    );
    event.ticketNumber = ticket.number;
  }

  private async followUpOf(db: Db, ticket: TicketRow, customerId: string | null) {
    if (ticket.status !== 'closed') return undefined;
    const [followUp] = await db
      .select({ id: tickets.id })
      .from(tickets)
      .where(
        and(
          eq(tickets.followUpOfId, ticket.id),
          customerId ? eq(tickets.customerId, customerId) : undefined,
        ),
      )
      .orderBy(desc(tickets.number))
      .limit(1);
    return followUp?.id;
  }

  private async followUp(tx: Tx, closed: TicketRow, actor: TicketActor, reply: CustomerReply) {
    const { orgId, departmentId, priority, tags, language } = closed;
    const { customerId, clientId, replyTo, conversationId, text } = reply;
    const files = await reply.keepFiles();
    const [assignee] = closed.assigneeId
      ? await this.actors.active(tx, orgId, [closed.assigneeId])
      : [];
    const source: TicketSource = conversationId ? 'conversation' : 'email';
    const followUp = await this.tickets.create(tx, orgId, actor, {
      ...{ departmentId, priority, tags, language, source },
      ...{ customerId, clientId, files, replyTo, conversationId },
      // After a merge, the closed ticket's title may be another customer's.
      title: customerId === closed.customerId ? closed.title : excerpt(text || '…'),
      description: text,
      assigneeId: assignee?.id,
      followUpOfId: closed.id,
    });
    const { id, number } = followUp;
    await this.store.save(tx, closed, {}, actor, [
      { kind: 'link', details: { link: { id, number, relation: 'followed_up_by' } } },
    ]);
    return followUp;
  }
}
