import { hasRole } from '@contact-center/contract/organization';
import {
  MAX_SAVED_FILTERS,
  MAX_TICKET_COUNT,
  TICKET_VIEWS,
} from '@contact-center/contract/ticket-views';
import type {
  NewSavedTicketFilter,
  SavedTicketFilter,
} from '@contact-center/contract/ticket-views';
import type { TicketCounts, TicketFilter } from '@contact-center/contract/ticket-views';
import { Injectable } from '@nestjs/common';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Actor } from '../../platform/access/policy';
import { Database, only } from '../../platform/database/database';
import { forbidden, found, invalid, Refusal } from '../../platform/errors';
import { ticketFilters } from '../setup/ticket-setup.tables';
import { tickets } from '../tickets.tables';
import { TicketQueries } from './ticket-queries';

const { id, name, ownerId, shared, filter } = ticketFilters;
const filterColumns = { id, name, ownerId, shared, filter };

const offeredTo = (actor: Actor) =>
  and(eq(ticketFilters.orgId, actor.orgId), or(shared, eq(ownerId, actor.id)));

@Injectable()
export class SavedFilters {
  constructor(
    private readonly database: Database,
    private readonly queries: TicketQueries,
  ) {}

  list(actor: Actor): Promise<SavedTicketFilter[]> {
    return this.database.db
      .select(filterColumns)
      .from(ticketFilters)
      .where(offeredTo(actor))
      .orderBy(id);
  }

  async create(actor: Actor, input: NewSavedTicketFilter): Promise<SavedTicketFilter> {
    await this.queries.where(actor, input.filter);
    const alike = (await this.list(actor)).filter((saved) => saved.shared === !!input.shared);
    if (alike.length >= MAX_SAVED_FILTERS) {
      const message = `There are ${MAX_SAVED_FILTERS} such filters already; delete one first`;
      throw invalid('too_many_filters', message);
    }
    return only(
      await this.database.db
        .insert(ticketFilters)
        .values({ ...input, orgId: actor.orgId, ownerId: actor.id })
        .returning(filterColumns),
    );
  }

  async remove(actor: Actor, filterId: string): Promise<void> {
    const saved = found(
      (await this.list(actor)).find((saved) => saved.id === filterId),
      'Filter',
    );
    if (saved.ownerId !== actor.id && !hasRole(actor.role, 'supervisor')) {
      throw forbidden('not_your_filter', 'Only its owner or a supervisor can delete this filter');
    }
    await this.database.db.delete(ticketFilters).where(eq(id, filterId));
  }

  async counts(actor: Actor): Promise<TicketCounts> {
    const saved = await this.list(actor);
    const filters = [...TICKET_VIEWS.map((view) => ({ view })), ...saved.map((one) => one.filter)];
    const counters = await Promise.all(filters.map((filter) => this.counter(actor, filter)));
    const { rows } = await this.database.db.execute<{ counts: number[] }>(
      sql`select array[${sql.join(counters, sql`, `)}]::int[] as counts`,
    );
    const { counts } = only(rows);
    const take = (keys: readonly string[]) =>
      Object.fromEntries(keys.map((key) => [key, counts.shift() ?? 0]));
    return {
      views: take(TICKET_VIEWS) as TicketCounts['views'],
      filters: take(saved.map((one) => one.id)),
    };
  }

  private async counter(actor: Actor, filter: TicketFilter): Promise<SQL> {
    try {
      const where = await this.queries.where(actor, filter);
      return sql`(select count(*) from
        (select from ${tickets} where ${where} limit ${MAX_TICKET_COUNT}) as counted)`;
    } catch (error) {
      // The filter names a custom field that has since been deleted.
      if (error instanceof Refusal) return sql`0`;
      throw error;
    }
  }
}
