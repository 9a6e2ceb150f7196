import { UUID_PATTERN } from '@contact-center/contract/fields';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, inArray, isNull, notExists, or } from 'drizzle-orm';
import { contactSearch } from '../../customers/contact-search';
import { customers, identities } from '../../customers/customers.tables';
import { ImportRegistry, type OpenImporter } from '../../imports/importer';
import { insertMany } from '../../imports/insert-many';
import { departments, employees } from '../../organization/organization.tables';
import type { Actor } from '../../platform/access/policy';
import { Clock } from '../../platform/clock';
import { newId } from '../../platform/database/columns';
import { Database, type Db, type Tx } from '../../platform/database/database';
import { lookUp } from '../../platform/search/lookup';
import { TicketSetups } from '../../tickets/setup/ticket-setup.cache';
import { asEmployee } from '../../tickets/tickets.events';
import { TicketsService } from '../../tickets/tickets.service';
import { tickets } from '../../tickets/tickets.tables';
import { ticketCsvColumns } from './columns';
import { ticketLineChecker, type TicketLine } from './rows';

const customerKey = ({ name, email }: { name?: string; email?: string | null }) =>
  email ? `email ${email}` : name && `name ${name}`;

@Injectable()
export class TicketImport implements OnModuleInit {
  constructor(
    private readonly registry: ImportRegistry,
    private readonly database: Database,
    private readonly setups: TicketSetups,
    private readonly tickets: TicketsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.registry.register({ kind: 'tickets', role: 'admin', open: (actor) => this.open(actor) });
  }

  private async open(actor: Actor): Promise<OpenImporter<TicketLine>> {
    const { db } = this.database;
    const { orgId } = actor;
    const { fields } = await this.setups.of(db, orgId);
    return {
      columns: ticketCsvColumns(fields),
      check: ticketLineChecker({
        fields,
        employees: await db.select().from(employees).where(eq(employees.orgId, orgId)),
        departments: await db.select().from(departments).where(eq(departments.orgId, orgId)),
        now: this.clock.now(),
      }),
      keysOf: ({ ticket }) => [ticket.externalId],
      storedKeys: (db, lines) => this.storedIds(db, orgId, lines),
      write: async (tx, lines) => {
        const idOf = await this.customersOf(tx, orgId, lines);
        for (const { ticket, customer } of lines)
          ticket.customerId = idOf.get(customerKey(customer));
        const rows = lines.map(({ ticket }) => ticket);
        await this.tickets.createMany(tx, orgId, asEmployee(actor), rows);
      },
    };
  }

  /** A file that was exported here carries the tickets' own ids. */
  private async storedIds(db: Db, orgId: string, lines: TicketLine[]): Promise<string[]> {
    const ids = lines.map(({ ticket }) => ticket.externalId);
    const own = ids.filter((id) => UUID_PATTERN.test(id));
    const ours = eq(tickets.orgId, orgId);
    const rows = await db
      .select({ id: tickets.id, externalId: tickets.externalId })
      .from(tickets)
      .where(or(lookUp(tickets.externalId, ids, ours), lookUp(tickets.id, own, ours)));
    return rows.flatMap(({ id, externalId }) => [id, externalId ?? id]);
  }

  /** Finds or adds them. A bare name never picks someone whom a reply would reach. */
  private async customersOf(tx: Tx, orgId: string, lines: TicketLine[]) {
    const wanted = lines.map(({ customer }) => customer);
    const emails = wanted.flatMap(({ email }) => email ?? []);
    const names = wanted.flatMap(({ name, email }) => (name && !email ? name : []));
    const ours = eq(customers.orgId, orgId);
    const unreachable = and(
      ours,
      inArray(customers.name, names),
      isNull(customers.email),
      isNull(customers.phone),
      notExists(tx.select().from(identities).where(eq(identities.customerId, customers.id))),
    );
    const idOf = new Map<string | undefined, string>();
    for (const where of [lookUp(customers.email, emails, ours), unreachable]) {
      const stored = await tx
        .select({ id: customers.id, name: customers.name, email: customers.email })
        .from(customers)
        .where(where);
      for (const customer of stored) idOf.set(customerKey(customer), customer.id);
    }

    const added = wanted.flatMap((customer) => {
      const { email, name = email } = customer;
      if (!name || idOf.has(customerKey(customer))) return [];
      const id = newId();
      idOf.set(customerKey(customer), id);
      const search = contactSearch({ name, email });
      return { id, orgId, name, email, search, createdAt: this.clock.now() };
    });
    await insertMany(tx, customers, added);
    return idOf;
  }
}
