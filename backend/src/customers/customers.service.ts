import type { Page } from '@contact-center/contract/api';
import type {
  Customer,
  CustomerChanges,
  CustomerQuery,
  NewCustomer,
} from '@contact-center/contract/customers';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { ownRecord, type Actor } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import { Database, only, type Db, type Tx } from '../platform/database/database';
import { found, invalidField } from '../platform/errors';
import { Events } from '../platform/events/events';
import { ContactChecks, needsPhoneOrEmail } from './contact-details.service';
import { contactSearch, pageOfContacts, sharesDetails, type Reachable } from './contact-search';
import {
  CustomerErased,
  CustomerExported,
  CustomerRenamed,
  CustomersMerged,
} from './customers.events';
import { customers, identities, type CustomerRow } from './customers.tables';

export function toCustomer({ search, createdAt, ...row }: CustomerRow): Customer {
  return { ...row, createdAt: createdAt.toISOString() };
}

/** What a merge has no field left for. It is kept as tags, by which it is still found. */
const displacedDetails = (from: CustomerRow, into: CustomerRow) =>
  (['phone', 'email', 'company'] as const).flatMap((field) =>
    from[field] && into[field] && from[field] !== into[field] ? from[field] : [],
  );

/** Every employee of an organisation sees all its customers. */
@Injectable()
export class CustomersService {
  constructor(
    private readonly database: Database,
    private readonly checks: ContactChecks,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {}

  list({ orgId }: Actor, query: CustomerQuery): Promise<Page<Customer>> {
    return pageOfContacts(
      this.database.db,
      customers,
      eq(customers.orgId, orgId),
      query,
      toCustomer,
    );
  }

  async get(db: Db, orgId: string, id: string): Promise<CustomerRow> {
    return found(
      (
        await db
          .select()
          .from(customers)
          .where(ownRecord(customers, orgId, id))
      )[0],
      'Customer',
    );
  }

  /** Customers with the same phone or e-mail, oldest first: a match to offer, never to act on. */
  alike(db: Db, orgId: string, contact: Reachable): Promise<CustomerRow[]> {
    return db
      .select()
      .from(customers)
      .where(sharesDetails(customers, orgId, [contact]))
      .orderBy(customers.id)
      .limit(10);
  }

  async create(
    db: Db,
    actor: Actor,
    input: NewCustomer,
    fromLeadId?: string,
  ): Promise<CustomerRow> {
    if (!input.phone && !input.email) throw needsPhoneOrEmail();
    const { name, phone, email, company, tags, ownerId } = await this.checks.tidy(
      db,
      actor.orgId,
      input,
    );
    const values = {
      name,
      phone,
      email,
      company,
      tags,
      fromLeadId,
      orgId: actor.orgId,
      ownerId: ownerId ?? actor.id,
    };
    const row = { ...values, search: contactSearch(values), createdAt: this.clock.now() };
    return only(await db.insert(customers).values(row).returning());
  }

  change({ orgId }: Actor, id: string, changes: CustomerChanges): Promise<CustomerRow> {
    return this.database.transaction(async (tx) =>
      this.save(tx, await this.lock(tx, orgId, id), await this.checks.tidy(tx, orgId, changes)),
    );
  }

  /** Moves all of one customer's history to another, whose own details win. */
  merge({ orgId }: Actor, fromId: string, intoId: string): Promise<CustomerRow> {
    return this.database.transaction(async (tx) => {
      // In one order, or two merges in opposite directions would wait for each other.
      await this.lock(tx, orgId, fromId < intoId ? fromId : intoId);
      const from = await this.lock(tx, orgId, fromId);
      if (fromId === intoId)
        throw invalidField('intoId', 'same_customer', 'Choose another customer');
      const into = await this.lock(tx, orgId, intoId);
      await tx
        .update(identities)
        .set({ customerId: intoId })
        .where(eq(identities.customerId, fromId));
      await this.events.emit(tx, new CustomersMerged(orgId, fromId, intoId));
      await tx.delete(customers).where(eq(customers.id, fromId));
      return this.save(tx, into, {
        phone: into.phone ?? from.phone,
        email: into.email ?? from.email,
        company: into.company ?? from.company,
        ownerId: into.ownerId ?? from.ownerId,
        fromLeadId: into.fromLeadId ?? from.fromLeadId,
        tags: [...new Set([...into.tags, ...from.tags, ...displacedDetails(from, into)])],
      });
    });
  }

  everythingOn({ orgId }: Actor, id: string): Promise<object> {
    return this.database.transaction(async (tx) => ({
      customer: toCustomer(await this.get(tx, orgId, id)),
      identities: await tx.select().from(identities).where(eq(identities.customerId, id)),
      ...(await this.events.emit(tx, new CustomerExported(orgId, id))).sections,
    }));
  }

  erase({ orgId }: Actor, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.lock(tx, orgId, id);
      await this.events.emit(tx, new CustomerErased(orgId, id));
      await tx.delete(customers).where(eq(customers.id, id));
    });
  }

  private async lock(tx: Tx, orgId: string, id: string): Promise<CustomerRow> {
    const [row] = await tx
      .select()
      .from(customers)
      .where(ownRecord(customers, orgId, id))
      .for('update');
    return found(row, 'Customer');
  }

  private async save(
    tx: Tx,
    before: CustomerRow,
    changes: Partial<CustomerRow>,
  ): Promise<CustomerRow> {
    const search = contactSearch({ ...before, ...changes });
    const after = only(
      await tx
        .update(customers)
        .set({ ...changes, search })
        .where(eq(customers.id, before.id))
        .returning(),
    );
    if (after.name !== before.name)
      await this.events.emit(tx, new CustomerRenamed(after.orgId, after.id));
    return after;
  }
}
