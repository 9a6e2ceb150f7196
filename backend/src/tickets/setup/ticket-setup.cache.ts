import type { TicketField } from '@contact-center/contract/ticket-fields';
import { DEFAULT_TICKET_SETTINGS } from '@contact-center/contract/ticket-sla';
import type { SlaPolicy, TicketSettings } from '@contact-center/contract/ticket-sla';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { merge } from 'rxjs';
import { lockName, type Db, type Tx } from '../../platform/database/database';
import { ClusterBus, Resync, Topic } from '../../platform/events/cluster-bus';
import { slaPolicies, ticketFields, ticketSettings } from './ticket-setup.tables';

export interface TicketSetup {
  fields: TicketField[];
  policies: SlaPolicy[];
  settings: TicketSettings;
}

const SetupChanged = new Topic<null>('ticket-setup');

/** What admins have set up, which every ticket write reads. */
@Injectable()
export class TicketSetups {
  private byOrg = new Map<string, TicketSetup>();

  constructor(private readonly bus: ClusterBus) {
    merge(bus.on(SetupChanged), bus.on(Resync)).subscribe(() => (this.byOrg = new Map()));
  }

  async of(db: Db, orgId: string): Promise<TicketSetup> {
    // A load that a change overtakes lands in the map that the change discarded.
    const { byOrg } = this;
    const setup = byOrg.get(orgId) ?? (await this.load(db, orgId));
    byOrg.set(orgId, setup);
    return setup;
  }

  changed(tx: Tx): void {
    tx.afterCommit(() => this.bus.publish(SetupChanged, null));
  }

  /** As stored, and unchanged by others until the transaction ends. */
  async lock(tx: Tx, orgId: string): Promise<TicketSetup> {
    await lockName(tx, `ticket setup ${orgId}`);
    return this.load(tx, orgId);
  }

  private async load(db: Db, orgId: string): Promise<TicketSetup> {
    const fields = await db
      .select()
      .from(ticketFields)
      .where(eq(ticketFields.orgId, orgId))
      .orderBy(ticketFields.id);
    const policies = await db
      .select()
      .from(slaPolicies)
      .where(eq(slaPolicies.orgId, orgId))
      .orderBy(slaPolicies.id);
    const { autoCloseDays, acknowledge } = ticketSettings;
    const [settings = DEFAULT_TICKET_SETTINGS] = await db
      .select({ autoCloseDays, acknowledge })
      .from(ticketSettings)
      .where(eq(ticketSettings.orgId, orgId));
    return { fields, policies, settings };
  }
}
