import { DEFAULT_PAGE_SIZE, type Page } from '@contact-center/contract/api';
import { readFieldValue, type TicketField } from '@contact-center/contract/ticket-fields';
import { DUE_SOON_HOURS, readFieldCondition } from '@contact-center/contract/ticket-views';
import type { TicketFilter, TicketQuery } from '@contact-center/contract/ticket-views';
import type { TicketSort, TicketView } from '@contact-center/contract/ticket-views';
import type { Ticket } from '@contact-center/contract/tickets';
import { Injectable } from '@nestjs/common';
import { and, arrayContains, eq, inArray, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { pageOfContacts } from '../../customers/contact-search';
import { customers } from '../../customers/customers.tables';
import { visibleTo, type Actor } from '../../platform/access/policy';
import { Clock, HOUR } from '../../platform/clock';
import { Database } from '../../platform/database/database';
import { paging, wholeList, type Order } from '../../platform/database/paging';
import { invalidField } from '../../platform/errors';
import { lookUp } from '../../platform/search/lookup';
import { searchQuery } from '../../platform/search/tokens';
import { firstVisible } from '../../platform/search/walk';
import { customerWord } from '../rules/search-words';
import { TicketSetups } from '../setup/ticket-setup.cache';
import { TicketStore } from '../ticket-store';
import { DEADLINE, HAS_FIELDS, HAS_TAGS, tickets, UNSETTLED } from '../tickets.tables';
import type { TicketRow } from '../tickets.tables';
import { toTicket } from '../tickets.views';
import { firstWithWords, idsWithWords } from './word-match';

/** A search covers the tickets of this many customers whose details match it, newest first. */
const MAX_MATCHING_CUSTOMERS = 100;

const { createdAt, number } = tickets;
const byAge = { by: [createdAt, number], of: (row: TicketRow) => [row.createdAt, row.number] };

const ORDERS: Record<TicketSort, Order<TicketRow>> = {
  newest: { ...byAge, direction: 'desc' },
  oldest: { ...byAge, direction: 'asc' },
  updated: {
    by: [tickets.updatedAt, number],
    direction: 'desc',
    of: (row) => [row.updatedAt, row.number],
  },
  priority: {
    by: [tickets.priority, ...byAge.by],
    direction: 'desc',
    of: (row) => [row.priority, ...byAge.of(row)],
  },
  deadline: {
    by: [DEADLINE, number],
    direction: 'asc',
    of: (row) => [row.deadlineAt ?? 'infinity', row.number],
  },
};

function numberIn(q: string | undefined): number | undefined {
  const [, digits] = /^#?\s*(\d{1,9})$/.exec(q?.normalize('NFKC') ?? '') ?? [];
  return digits ? Number(digits) : undefined;
}

@Injectable()
export class TicketQueries {
  constructor(
    private readonly database: Database,
    private readonly store: TicketStore,
    private readonly setups: TicketSetups,
    private readonly clock: Clock,
  ) {}

  /** The ticket whose number was typed comes first, ahead of those that merely mention it. */
  async list(actor: Actor, query: TicketQuery): Promise<Page<Ticket>> {
    const { db } = this.database;
    const filtered = await this.filtered(actor, query);
    const visible = visibleTo(actor, tickets);
    const typed = numberIn(query.q);
    const exact =
      typed === undefined || query.cursor
        ? []
        : await this.store.select(db, and(filtered, visible, eq(number, typed)));
    const byDeadline = query.view === 'due_soon' || query.view === 'overdue';
    const { sort = byDeadline ? 'deadline' : 'newest' } = query;
    const pages = paging(
      { ...query, limit: Math.max(1, (query.limit ?? DEFAULT_PAGE_SIZE) - exact.length) },
      ORDERS[sort],
    );
    const others = typed === undefined ? undefined : ne(number, typed);
    const where = and(filtered, others, pages.after);
    const words = query.q && (await this.wordsOf(actor, query.q));
    if (query.q && !words) return wholeList(exact.map(toTicket));
    const listing = { ...pages, where };
    const first = sort === 'newest' || sort === 'oldest' ? sort : undefined;
    const matching = words
      ? await firstWithWords(db, { ...listing, actor, words, first })
      : actor.departments === 'all'
        ? where
        : await firstVisible(db, tickets, listing, visible);
    const rows = await this.store
      .select(db, matching)
      .orderBy(...pages.orderBy)
      .limit(pages.limit);
    const { items, nextCursor } = pages.page(rows, toTicket);
    return { items: [...exact.map(toTicket), ...items], nextCursor };
  }

  /** The tickets that the actor may see and the filter selects. */
  async where(actor: Actor, filter: TicketFilter): Promise<SQL | undefined> {
    const filtered = and(await this.filtered(actor, filter), visibleTo(actor, tickets));
    if (!filter.q) return filtered;
    const typed = numberIn(filter.q);
    const exact = typed === undefined ? undefined : eq(number, typed);
    const words = await this.wordsOf(actor, filter.q);
    return and(filtered, or(exact, lookUp(tickets.id, words ? idsWithWords(actor, words) : [])));
  }

  /** Of the whole organisation's tickets, whether or not the actor may see them. */
  private async filtered(actor: Actor, filter: TicketFilter): Promise<SQL | undefined> {
    const { fields } = await this.setups.of(this.database.db, actor.orgId);
    const ids = (['assigneeId', 'departmentId', 'customerId', 'conversationId'] as const).map(
      (name) => (filter[name] ? eq(tickets[name], filter[name]) : undefined),
    );
    return and(
      eq(tickets.orgId, actor.orgId),
      this.inView(actor, filter.view ?? 'all'),
      filter.status?.length ? inArray(tickets.status, filter.status) : undefined,
      filter.priority?.length ? inArray(tickets.priority, filter.priority) : undefined,
      filter.tag ? and(HAS_TAGS, arrayContains(tickets.tags, [filter.tag])) : undefined,
      ...ids,
      ...(filter.field ?? []).map((condition) => fieldCondition(fields, condition)),
    );
  }

  private inView(actor: Actor, view: TicketView): SQL | undefined {
    const now = this.clock.now();
    switch (view) {
      case 'mine':
        return and(eq(tickets.assigneeId, actor.id), UNSETTLED);
      case 'unassigned':
        return and(isNull(tickets.assigneeId), UNSETTLED);
      case 'due_soon':
        return sql`${DEADLINE} > ${now} and ${DEADLINE} <= ${this.clock.in(DUE_SOON_HOURS * HOUR)}`;
      case 'overdue':
        return sql`${DEADLINE} <= ${now}`;
      case 'all':
        return undefined;
    }
  }

  /** A tsquery for the typed words and for the customers that they name. */
  private async wordsOf(actor: Actor, q: string): Promise<string | undefined> {
    const words = searchQuery(q);
    if (!words || (/^[#＃]/.test(q) && numberIn(q) !== undefined)) return undefined;
    const named = await pageOfContacts(
      this.database.db,
      customers,
      eq(customers.orgId, actor.orgId),
      { q, limit: MAX_MATCHING_CUSTOMERS },
      ({ id }) => customerWord(id),
    );
    return [`(${words})`, ...named.items].join(' | ');
  }
}

function fieldCondition(fields: TicketField[], text: string): SQL {
  const condition = readFieldCondition(text);
  const field = fields.find(({ id }) => id === condition?.fieldId);
  const value = field && readFieldValue(field, condition?.value);
  if (!condition || !field || value === undefined) {
    throw invalidField('field', 'bad_field_filter', 'No custom field takes this condition');
  }
  const stored = sql`(fields -> ${field.id}::text)`;
  if (value === null) return sql`${stored} is null`;
  if (condition.operator === 'is') {
    return sql`${HAS_FIELDS} and fields @> ${JSON.stringify({ [field.id]: value })}::jsonb`;
  }
  const comparison = sql.raw(condition.operator === 'min' ? '>=' : '<=');
  return sql`${HAS_FIELDS} and ${stored} ${comparison} ${JSON.stringify(value)}::jsonb`;
}
