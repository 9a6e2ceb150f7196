import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { insertMany } from '../imports/insert-many';
import { DepartmentRemoving } from '../organization/organization.events';
import { departments } from '../organization/organization.tables';
import { canSee, scopeOf, type Actor, type RecordScope } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import type { Db, Tx } from '../platform/database/database';
import { found } from '../platform/errors';
import { OnEvent } from '../platform/events/events';
import { Files } from '../platform/files/files.service';
import { Realtime } from '../platform/realtime/realtime';
import { everyoneKey, ticketKeys } from './rules/search-keys';
import { addedWords, ticketWords } from './rules/search-words';
import { union } from '@contact-center/contract/ticket-diff';
import { movedTo, newEvent, type EventDraft } from './rules/ticket-life';
import { TicketSetups } from './setup/ticket-setup.cache';
import { closesAt, nextTimes } from './sla/sla-clocks';
import { TicketNumbers } from './ticket-numbers';
import { findTicket, insertTicket, lockTicket } from './ticket-statements';
import { lockFreeTickets, updateTicket } from './ticket-statements';
import type { TicketActor } from './tickets.events';
import { ticketEvents, tickets, ticketSearch } from './tickets.tables';
import type { TicketEventRow, TicketRow } from './tickets.tables';
import { ticketColumns, toTicket, toTicketEvent } from './tickets.views';

const seenBy = (actor: Actor, row: TicketRow | undefined) =>
  found(row && canSee(actor, row) ? row : undefined, 'Ticket');

/** Reads, locks and writes tickets. Every write goes through here and is announced. */
@Injectable()
export class TicketStore {
  private readonly lockedAhead = new WeakMap<Tx, Map<string, TicketRow>>();

  constructor(
    private readonly setups: TicketSetups,
    private readonly numbers: TicketNumbers,
    private readonly realtime: Realtime,
    private readonly files: Files,
    private readonly clock: Clock,
  ) {}

  select(db: Db, where: SQL | undefined) {
    return db.select(ticketColumns).from(tickets).where(where);
  }

  async find(db: Db, id: string): Promise<TicketRow | undefined> {
    return (await findTicket(db).execute({ id }))[0];
  }

  async lock(tx: Tx, id: string): Promise<TicketRow | undefined> {
    return this.lockedAhead.get(tx)?.get(id) ?? (await lockTicket(tx).execute({ id }))[0];
  }

  /** Locks, ahead of `lock`, those that no other transaction holds, and gives their ids. */
  async lockFree(tx: Tx, ids: string[]): Promise<Set<string>> {
    const rows =
      ids.length > 0 ? await lockFreeTickets(tx).execute({ ids: JSON.stringify(ids) }) : [];
    this.lockedAhead.set(tx, new Map(rows.map((row) => [row.id, row])));
    return new Set(rows.map(({ id }) => id));
  }

  async findFor(db: Db, actor: Actor, id: string): Promise<TicketRow> {
    return seenBy(actor, await this.find(db, id));
  }

  async lockFor(tx: Tx, actor: Actor, id: string): Promise<TicketRow> {
    return seenBy(actor, await this.lock(tx, id));
  }

  /** The ticket that holds this one's history now, locked: itself unless it was merged. */
  async survivorOf(tx: Tx, ticket: TicketRow): Promise<TicketRow> {
    const next = ticket.mergedIntoId && (await this.lock(tx, ticket.mergedIntoId));
    return next ? this.survivorOf(tx, next) : ticket;
  }

  async insert(tx: Tx, ticket: TicketRow, actor: TicketActor, created: EventDraft): Promise<void> {
    const events = [newEvent(ticket, actor, created, ticket.createdAt)];
    await this.write(tx, insertTicket, ticket, events, ticketWords);
    this.announce(tx, ticket, events);
  }

  /** Numbers and stores many tickets, and tells no socket. */
  async insertQuietly(tx: Tx, orgId: string, rows: TicketRow[], actor: TicketActor): Promise<void> {
    const first = await this.numbers.firstOf(tx, orgId, rows.length);
    const { settings } = await this.setups.of(tx, orgId);
    rows.forEach((row, index) => {
      // Left to the timer, each would be announced to rules, webhooks and sockets as it closed.
      const closing = closesAt(row, settings.autoCloseDays);
      if (closing && closing <= this.clock.now())
        Object.assign(row, movedTo(row, 'closed', closing));
      Object.assign(row, nextTimes(row, settings.autoCloseDays)).number = first + index;
    });
    const events = rows.map((row) => newEvent(row, actor, { kind: 'created' }, row.createdAt));
    const words = rows.map((row) => ({ ticketId: row.id, words: ticketWords(row, []) }));
    await insertMany(tx, tickets, rows);
    await insertMany(tx, ticketEvents, events);
    await insertMany(tx, ticketSearch, words);
  }

  /** Writes `changes` into the locked `ticket`, in memory too, together with these events. */
  async save(
    tx: Tx,
    ticket: TicketRow,
    changes: Partial<TicketRow>,
    actor: TicketActor,
    drafts: EventDraft[],
  ): Promise<TicketEventRow[]> {
    const now = this.clock.now();
    const scopeBefore = scopeOf(ticket);
    const updatedAt = drafts.some(({ kind }) => kind !== 'alert' && kind !== 'rule')
      ? now
      : ticket.updatedAt;
    Object.assign(ticket, changes, { revision: ticket.revision + 1, updatedAt });
    const events = drafts.map((draft) => newEvent(ticket, actor, draft, now));
    await this.write(tx, updateTicket, ticket, events, addedWords);
    this.announce(tx, ticket, events, scopeBefore);
    return events;
  }

  /** For when words were taken away, which adding cannot express. */
  async reindex(tx: Tx, ticket: TicketRow): Promise<void> {
    const { kind, text, attachments, ticketId } = ticketEvents;
    const written = await tx
      .select({ kind, text, attachments })
      .from(ticketEvents)
      .where(and(eq(ticketId, ticket.id), inArray(kind, ['created', 'comment'])));
    await tx
      .update(ticketSearch)
      .set({ words: ticketWords(ticket, written) })
      .where(eq(ticketSearch.ticketId, ticket.id));
  }

  /** Its tickets are about to have no department, and so to be seen by everyone. */
  @OnEvent(DepartmentRemoving)
  async indexForEveryone(tx: Tx, { orgId, departmentId }: DepartmentRemoving): Promise<void> {
    // The lock keeps further tickets from joining it meanwhile.
    await tx.select().from(departments).where(eq(departments.id, departmentId)).for('update');
    const its = tx
      .select({ id: tickets.id })
      .from(tickets)
      .where(eq(tickets.departmentId, departmentId));
    await tx
      .update(ticketSearch)
      .set({ words: sql`words || ${everyoneKey(orgId)}::tsvector` })
      .where(inArray(ticketSearch.ticketId, its));
  }

  async findEvent(db: Db, where: SQL | undefined): Promise<TicketEventRow | undefined> {
    return (await db.select().from(ticketEvents).where(where))[0];
  }

  announce(tx: Tx, ticket: TicketRow, rows: TicketEventRow[], before?: RecordScope): void {
    tx.afterCommit(() => {
      const { id, orgId } = ticket;
      const scope = scopeOf(ticket);
      this.realtime.sendNow({ orgId, seeing: scope }, 'ticket.updated', {
        ticket: toTicket(ticket),
        events: rows.map((row) => toTicketEvent(row, this.files)),
      });
      if (!before || isDeepStrictEqual(before, scope)) return;
      this.realtime.sendNow({ orgId, seeing: before, notSeeing: scope }, 'ticket.removed', { id });
    });
  }

  private async write(
    tx: Tx,
    statement: typeof updateTicket,
    ticket: TicketRow,
    events: TicketEventRow[],
    wordsOf: typeof addedWords,
  ): Promise<void> {
    const { settings } = await this.setups.of(tx, ticket.orgId);
    Object.assign(ticket, nextTimes(ticket, settings.autoCloseDays));
    ticket.participantIds = union(ticket.followerIds, ticket.mentionedIds);
    const logged = await statement(tx).execute({
      words: wordsOf(ticket, events),
      keys: ticketKeys(ticket),
      events: JSON.stringify(events),
      ...ticket,
    });
    events.forEach((event, index) => Object.assign(event, logged[index]));
  }
}
