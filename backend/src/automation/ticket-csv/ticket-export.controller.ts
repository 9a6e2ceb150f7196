import { TicketFilter } from '@contact-center/contract/ticket-views';
import type { Ticket } from '@contact-center/contract/tickets';
import { Controller, Get, Query } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { customers } from '../../customers/customers.tables';
import type { Cells, ExportColumn } from '../../imports/columns';
import { csvDownload, everyPage } from '../../imports/csv-export';
import { departments, employees } from '../../organization/organization.tables';
import { CurrentActor } from '../../platform/access/decorators';
import type { Actor } from '../../platform/access/policy';
import { Database } from '../../platform/database/database';
import { RateLimit } from '../../platform/http/rate-limit';
import { lookUp } from '../../platform/search/lookup';
import { TicketQueries } from '../../tickets/queue/ticket-queries';
import { TicketSetups } from '../../tickets/setup/ticket-setup.cache';
import { keyOfField, ticketCsvColumns } from './columns';

const PAGE = 500;

interface Line {
  ticket: Ticket;
  /** By the keys of the import's columns. */
  cells: Record<string, Cells[string] | null>;
}

const REPORTED: ExportColumn<Line>[] = [
  { label: 'Source', value: ({ ticket }) => ticket.source },
  { label: 'First response', value: ({ ticket }) => ticket.firstRespondedAt },
  { label: 'First response SLA', value: ({ ticket }) => ticket.sla.firstResponse?.state },
  { label: 'Resolution SLA', value: ({ ticket }) => ticket.sla.resolution?.state },
  { label: 'Rating', value: ({ ticket }) => ticket.rating },
  { label: 'Updated', value: ({ ticket }) => ticket.updatedAt },
];

const byId = (rows: { id: string; text: string | null }[]) =>
  new Map<string | null, string | null>(rows.map(({ id, text }) => [id, text]));

@Controller('ticket-export')
export class TicketExportController {
  constructor(
    private readonly database: Database,
    private readonly queries: TicketQueries,
    private readonly setups: TicketSetups,
  ) {}

  @Get()
  @RateLimit(20)
  async export(@CurrentActor() actor: Actor, @Query() filter: TicketFilter) {
    const { fields } = await this.setups.of(this.database.db, actor.orgId);
    const columns: ExportColumn<Line>[] = [
      { label: 'Number', value: ({ ticket }) => ticket.number },
      ...ticketCsvColumns(fields).map((column) => ({
        ...column,
        value: ({ cells }: Line) => cells[column.key],
      })),
      ...REPORTED,
    ];
    return csvDownload('tickets.csv', columns, this.lines(actor, filter));
  }

  private async *lines(actor: Actor, filter: TicketFilter): AsyncGenerator<Line[]> {
    const { db } = this.database;
    const { orgId } = actor;
    const assignees = byId(
      await db
        .select({ id: employees.id, text: employees.email })
        .from(employees)
        .where(eq(employees.orgId, orgId)),
    );
    const teams = byId(
      await db
        .select({ id: departments.id, text: departments.name })
        .from(departments)
        .where(eq(departments.orgId, orgId)),
    );
    const pages = everyPage((cursor) =>
      this.queries.list(actor, { ...filter, cursor, limit: PAGE }),
    );
    for await (const page of pages) {
      const customerIds = page.flatMap(({ customerId }) => customerId ?? []);
      const emails = byId(
        await db
          .select({ id: customers.id, text: customers.email })
          .from(customers)
          .where(lookUp(customers.id, customerIds)),
      );
      yield page.map((ticket) => {
        const { title, description, status, priority, tags, createdAt, dueAt, resolvedAt } = ticket;
        const cells: Line['cells'] = {
          ...{ title, description, status, priority, tags, createdAt, dueAt, resolvedAt },
          externalId: ticket.id,
          assignee: assignees.get(ticket.assigneeId),
          department: teams.get(ticket.departmentId),
          name: ticket.customerName,
          email: emails.get(ticket.customerId),
        };
        for (const [id, value] of Object.entries(ticket.fields)) cells[keyOfField({ id })] = value;
        return { ticket, cells };
      });
    }
  }
}
