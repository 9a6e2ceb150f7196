import type { LeadSettings } from '@contact-center/contract/leads';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { employees } from '../organization/organization.tables';
import { Database, type Tx } from '../platform/database/database';
import { leadSettings } from './leads.tables';

const DEFAULTS: LeadSettings = {
  sources: ['Website', 'Chat', 'Phone', 'Referral', 'Event'],
  autoAssign: false,
};

@Injectable()
export class LeadSettingsService {
  constructor(private readonly database: Database) {}

  async get(orgId: string): Promise<LeadSettings> {
    const [row] = await this.database.db
      .select()
      .from(leadSettings)
      .where(eq(leadSettings.orgId, orgId));
    return row ? { sources: row.sources, autoAssign: row.autoAssign } : DEFAULTS;
  }

  async save(orgId: string, { sources, autoAssign }: LeadSettings): Promise<LeadSettings> {
    const set = { sources: [...new Set(sources)], autoAssign };
    await this.database.db
      .insert(leadSettings)
      .values({ orgId, ...set })
      .onConflictDoUpdate({ target: leadSettings.orgId, set });
    return set;
  }

  /** The active agents whose turn it is, one for each new lead; none if assignment is off. */
  async nextOwners(tx: Tx, orgId: string, count: number): Promise<(string | undefined)[]> {
    const isOn = and(eq(leadSettings.orgId, orgId), eq(leadSettings.autoAssign, true));
    const [settings] = await tx.select().from(leadSettings).where(isOn).for('no key update');
    if (!settings) return [];
    const agents = await tx
      .select({ id: employees.id })
      .from(employees)
      .where(
        and(eq(employees.orgId, orgId), eq(employees.role, 'agent'), eq(employees.active, true)),
      )
      .orderBy(employees.id);
    const first = agents.filter(({ id }) => id <= (settings.lastOwnerId ?? '')).length;
    const owners = Array.from(
      { length: count },
      (_, turn) => agents[(first + turn) % agents.length]?.id,
    );
    await tx
      .update(leadSettings)
      .set({ lastOwnerId: owners.at(-1) ?? null })
      .where(isOn);
    return owners;
  }
}
