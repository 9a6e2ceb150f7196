import type { NewOrganization, OrganizationChanges } from '@contact-center/contract/organization';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { isSupportedCountry } from 'libphonenumber-js';
import type { Actor } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import { Database, hasChanges, only, type Db, type Tx } from '../platform/database/database';
import { found, invalidField } from '../platform/errors';
import { Events } from '../platform/events/events';
import { Realtime } from '../platform/realtime/realtime';
import type { Account } from './actors.service';
import { OrganizationChanged, OrganizationCreated } from './organization.events';
import { employees, organizations, type OrganizationRow } from './organization.tables';

@Injectable()
export class OrganizationsService {
  constructor(
    private readonly database: Database,
    private readonly events: Events,
    private readonly realtime: Realtime,
    private readonly clock: Clock,
  ) {}

  async get(db: Db, id: string): Promise<OrganizationRow> {
    const [row] = await db.select().from(organizations).where(eq(organizations.id, id));
    return found(row, 'Organisation');
  }

  async anyExists(db: Db): Promise<boolean> {
    return (await db.select({ id: organizations.id }).from(organizations).limit(1)).length > 0;
  }

  async create(tx: Tx, input: NewOrganization): Promise<Account> {
    const { name, code, country, timeZone, adminName, adminEmail } = input;
    checkCountry(country);
    const [organization] = await tx
      .insert(organizations)
      .values({ name, code, country, timeZone, createdAt: this.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!organization) throw invalidField('code', 'code_taken', `The code ${code} is taken`);
    const employee = only(
      await tx
        .insert(employees)
        .values({ orgId: organization.id, name: adminName, email: adminEmail, role: 'admin' })
        .returning(),
    );
    await this.events.emit(tx, new OrganizationCreated(organization, employee));
    return { organization, employee };
  }

  change(actor: Actor, changes: OrganizationChanges): Promise<OrganizationRow> {
    if (changes.country) checkCountry(changes.country);
    return this.database.transaction(async (tx) => {
      const own = eq(organizations.id, actor.orgId);
      const before = only(await tx.select().from(organizations).where(own).for('no key update'));
      if (!hasChanges(changes)) return before;
      const after = only(await tx.update(organizations).set(changes).where(own).returning());
      await this.events.emit(tx, new OrganizationChanged(before, after));
      this.realtime.accessChanged(tx, actor.orgId);
      return after;
    });
  }
}

function checkCountry(country: string): void {
  if (isSupportedCountry(country)) return;
  throw invalidField('country', 'unknown_country', `${country} is not a country code`);
}
