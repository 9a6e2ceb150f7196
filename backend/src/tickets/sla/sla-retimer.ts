import type { SlaPolicy } from '@contact-center/contract/ticket-sla';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, ne } from 'drizzle-orm';
import { Clock } from '../../platform/clock';
import { Database } from '../../platform/database/database';
import { Job, Jobs, OnJob } from '../../platform/jobs/jobs';
import { TicketSetups } from '../setup/ticket-setup.cache';
import { TicketEditor } from '../ticket-editor';
import { TicketStore } from '../ticket-store';
import { SYSTEM } from '../tickets.events';
import { tickets, UNSETTLED } from '../tickets.tables';
import { policyFor } from './sla-clocks';
import { sameTargets, timedAnew } from './sla-retiming';

const BATCH = 100;

interface Retiming {
  orgId: string;
  formerPolicies: SlaPolicy[];
  afterNumber: number;
}

export const RetimeTickets = new Job<Retiming>('tickets.retime');

/** After a change to the policies, gives unsettled tickets their new targets, a batch in each job. */
@Injectable()
export class SlaRetimer {
  constructor(
    private readonly database: Database,
    private readonly store: TicketStore,
    private readonly editor: TicketEditor,
    private readonly setups: TicketSetups,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  @OnJob(RetimeTickets)
  retime({ orgId, formerPolicies, afterNumber }: Retiming): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { policies } = await this.setups.lock(tx, orgId);
      const rest = and(eq(tickets.orgId, orgId), gt(tickets.number, afterNumber));
      const batch = await this.store
        .select(tx, and(rest, UNSETTLED, ne(tickets.source, 'import')))
        .orderBy(tickets.number)
        .limit(BATCH)
        .for('no key update');
      for (const ticket of batch) {
        const policy = policyFor(policies, ticket);
        const former = policyFor(formerPolicies, ticket);
        if (sameTargets(former, policy)) continue;
        const calendar = await this.editor.calendarOf(tx, ticket, policy);
        const changes = timedAnew(ticket, policy, calendar, this.clock.now());
        await this.store.save(tx, ticket, changes, SYSTEM, []);
      }
      const last = batch[BATCH - 1];
      if (!last) return;
      await this.jobs.enqueue(tx, RetimeTickets, {
        orgId,
        formerPolicies,
        afterNumber: last.number,
      });
    });
  }
}
