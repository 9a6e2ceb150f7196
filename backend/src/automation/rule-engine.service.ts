import type { RuleTrigger } from '@contact-center/contract/automation';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import type { Tx } from '../platform/database/database';
import { Refusal } from '../platform/errors';
import { ClusterBus } from '../platform/events/cluster-bus';
import { OnEvent } from '../platform/events/events';
import { TicketChanged, TicketCommented, TicketCreated } from '../tickets/tickets.events';
import type { TicketRow } from '../tickets/tickets.tables';
import { ticketRules, type RuleRow } from './automation.tables';
import { OrganizationCache } from './organization-cache';
import { RuleActions } from './rule-actions.service';
import { matches, type Occasion } from './rules/conditions';

export const UNCHANGED: Occasion = { changed: () => false };

/** Runs rules inside the write that sets them off. What a rule does sets off none. */
@Injectable()
export class RuleEngine {
  readonly enabled: OrganizationCache<RuleRow[]>;

  constructor(
    bus: ClusterBus,
    private readonly actions: RuleActions,
  ) {
    this.enabled = new OrganizationCache('ticket-rules', bus, (db, orgId) =>
      db
        .select()
        .from(ticketRules)
        .where(and(eq(ticketRules.orgId, orgId), eq(ticketRules.enabled, true)))
        .orderBy(ticketRules.position, ticketRules.id),
    );
  }

  @OnEvent(TicketCreated)
  onCreated(tx: Tx, { ticket, automatic }: TicketCreated): Promise<void> {
    return this.runAll(tx, 'created', ticket, { ...UNCHANGED, byMachine: automatic });
  }

  @OnEvent(TicketChanged)
  async onChanged(tx: Tx, { ticket, actor, changes }: TicketChanged): Promise<void> {
    if (actor.kind === 'rule') return;
    const changed = (field: string) => changes.some((change) => change.field === field);
    await this.runAll(tx, 'updated', ticket, { changed });
  }

  @OnEvent(TicketCommented)
  async onCommented(tx: Tx, { ticket, actor, event }: TicketCommented): Promise<void> {
    if (actor.kind !== 'customer' && actor.kind !== 'employee') return;
    await this.runAll(tx, actor.kind === 'customer' ? 'customer_replied' : 'updated', ticket, {
      ...UNCHANGED,
      comment: event.text,
      byMachine: event.details.automatic,
    });
  }

  /** A rule that the ticket refuses must not undo the person's own change. */
  async run(tx: Tx, rule: RuleRow, ticket: TicketRow, byMachine?: boolean): Promise<void> {
    try {
      await this.actions.perform(tx, rule, ticket, byMachine);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await tx
        .update(ticketRules)
        .set({ lastError: error.message })
        .where(and(eq(ticketRules.id, rule.id), sql`last_error is distinct from ${error.message}`));
    }
  }

  private async runAll(tx: Tx, trigger: RuleTrigger, ticket: TicketRow, occasion: Occasion) {
    for (const rule of await this.enabled.get(tx, ticket.orgId)) {
      if (rule.trigger !== trigger || !matches(rule, ticket, occasion)) continue;
      await this.run(tx, rule, ticket, occasion.byMachine);
    }
  }
}
