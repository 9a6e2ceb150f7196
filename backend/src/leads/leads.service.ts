import type { Page } from '@contact-center/contract/api';
import { LEAD_STAGES } from '@contact-center/contract/leads';
import type {
  Lead,
  LeadChanges,
  LeadQuery,
  LeadStats,
  NewLead,
} from '@contact-center/contract/leads';
import { Injectable } from '@nestjs/common';
import { and, count, eq, gte } from 'drizzle-orm';
import { ContactChecks } from '../customers/contact-details.service';
import { contactSearch, pageOfContacts } from '../customers/contact-search';
import { CustomerExported, CustomersMerged } from '../customers/customers.events';
import { CustomersService } from '../customers/customers.service';
import type { CustomerRow } from '../customers/customers.tables';
import { ownRecord, type Actor } from '../platform/access/policy';
import { Clock, DAY } from '../platform/clock';
import { Database, only, type Db, type Tx } from '../platform/database/database';
import { conflict, found, invalidField } from '../platform/errors';
import { OnEvent } from '../platform/events/events';
import { LeadSettingsService } from './lead-settings.service';
import { leads, type LeadRow } from './leads.tables';

export function toLead({ search, createdAt, updatedAt, ...row }: LeadRow): Lead {
  return { ...row, createdAt: createdAt.toISOString(), updatedAt: updatedAt.toISOString() };
}

@Injectable()
export class LeadsService {
  constructor(
    private readonly database: Database,
    private readonly customers: CustomersService,
    private readonly checks: ContactChecks,
    private readonly settings: LeadSettingsService,
    private readonly clock: Clock,
  ) {}

  list({ orgId }: Actor, query: LeadQuery): Promise<Page<Lead>> {
    const scope = and(eq(leads.orgId, orgId), query.stage && eq(leads.stage, query.stage));
    return pageOfContacts(this.database.db, leads, scope, query, toLead);
  }

  async get(db: Db, orgId: string, id: string): Promise<LeadRow> {
    return found(
      (
        await db
          .select()
          .from(leads)
          .where(ownRecord(leads, orgId, id))
      )[0],
      'Lead',
    );
  }

  /** The owner is the one named, else the agent whose turn it is, else whoever created it. */
  async create(
    tx: Tx,
    orgId: string,
    input: NewLead,
    creatorId: string | null = null,
  ): Promise<LeadRow> {
    const details = await this.checks.tidy(tx, orgId, input);
    const ownerId =
      details.ownerId ?? (await this.settings.nextOwners(tx, orgId, 1))[0] ?? creatorId;
    const now = this.clock.now();
    const row = {
      ...details,
      orgId,
      ownerId,
      search: contactSearch(details),
      createdAt: now,
      updatedAt: now,
    };
    return only(await tx.insert(leads).values(row).returning());
  }

  change({ orgId }: Actor, id: string, changes: LeadChanges): Promise<LeadRow> {
    return this.database.transaction(async (tx) => {
      const lead = await this.lock(tx, orgId, id);
      if (lead.stage === 'converted' && changes.stage) {
        throw invalidField('stage', 'already_converted', 'A converted lead stays converted');
      }
      return this.save(tx, lead, await this.checks.tidy(tx, orgId, changes));
    });
  }

  /** Once only, even when two requests race. */
  convert(actor: Actor, id: string, existingId?: string | null): Promise<CustomerRow> {
    return this.database.transaction(async (tx) => {
      const lead = await this.lock(tx, actor.orgId, id);
      if (lead.stage === 'converted')
        throw conflict('already_converted', 'This lead is already converted');
      const customer = existingId
        ? await this.customers.get(tx, actor.orgId, existingId)
        : await this.customers.create(tx, actor, lead, id);
      await this.save(tx, lead, { stage: 'converted', convertedCustomerId: customer.id });
      return customer;
    });
  }

  async stats({ orgId }: Actor, days: number): Promise<LeadStats> {
    const groups = await this.database.db
      .select({ stage: leads.stage, source: leads.source, count: count() })
      .from(leads)
      .where(and(eq(leads.orgId, orgId), gte(leads.createdAt, this.clock.ago(days * DAY))))
      .groupBy(leads.stage, leads.source);
    const byStage = Object.fromEntries(
      LEAD_STAGES.map((stage) => [stage, 0]),
    ) as LeadStats['byStage'];
    const sources = new Map<string, number>();
    let total = 0;
    for (const { stage, source, count } of groups) {
      byStage[stage] += count;
      sources.set(source, (sources.get(source) ?? 0) + count);
      total += count;
    }
    const bySource = [...sources]
      .map(([source, count]) => ({ source, count }))
      .sort((a, b) => b.count - a.count);
    return {
      days,
      total,
      byStage,
      bySource,
      conversionRate: total ? byStage.converted / total : null,
    };
  }

  @OnEvent(CustomersMerged)
  async followMerge(tx: Tx, { fromId, intoId }: CustomersMerged): Promise<void> {
    await tx
      .update(leads)
      .set({ convertedCustomerId: intoId })
      .where(eq(leads.convertedCustomerId, fromId));
  }

  @OnEvent(CustomerExported)
  async addToExport(tx: Tx, { sections, customerId }: CustomerExported): Promise<void> {
    sections.leads = (
      await tx.select().from(leads).where(eq(leads.convertedCustomerId, customerId))
    ).map(toLead);
  }

  private async lock(tx: Tx, orgId: string, id: string): Promise<LeadRow> {
    return found(
      (
        await tx
          .select()
          .from(leads)
          .where(ownRecord(leads, orgId, id))
          .for('update')
      )[0],
      'Lead',
    );
  }

  private async save(tx: Tx, lead: LeadRow, changes: Partial<LeadRow>): Promise<LeadRow> {
    const values = {
      ...changes,
      search: contactSearch({ ...lead, ...changes }),
      updatedAt: this.clock.now(),
    };
    return only(await tx.update(leads).set(values).where(eq(leads.id, lead.id)).returning());
  }
}
