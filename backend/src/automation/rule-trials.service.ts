import type { RuleTrial, RuleTrialResult } from '@contact-center/contract/automation';
import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { visibleTo, type Actor } from '../platform/access/policy';
import { newId } from '../platform/database/columns';
import { Database } from '../platform/database/database';
import { invalidField, Refusal } from '../platform/errors';
import { TicketStore } from '../tickets/ticket-store';
import { ticketEvents, tickets } from '../tickets/tickets.tables';
import { RuleActions, type ActingRule } from './rule-actions.service';
import { RulesService } from './rules.service';
import { holds, matches } from './rules/conditions';

class TrialOver extends Error {}

@Injectable()
export class RuleTrials {
  constructor(
    private readonly database: Database,
    private readonly rules: RulesService,
    private readonly store: TicketStore,
    private readonly actions: RuleActions,
  ) {}

  async try(actor: Actor, { rule: input, ticketNumber }: RuleTrial): Promise<RuleTrialResult> {
    const { db } = this.database;
    const rule = await this.rules.checked(db, actor.orgId, input);
    const numbered = and(visibleTo(actor, tickets), eq(tickets.number, ticketNumber));
    const [ticket] = await this.store.select(db, numbered);
    if (!ticket) throw invalidField('ticketNumber', 'unknown_ticket', 'There is no such ticket');
    const [comment] = await db
      .select({ text: ticketEvents.text })
      .from(ticketEvents)
      .where(and(eq(ticketEvents.ticketId, ticket.id), eq(ticketEvents.kind, 'comment')))
      .orderBy(desc(ticketEvents.position))
      .limit(1);
    const occasion = { changed: () => true, comment: comment?.text };
    const isMatch = matches(rule, ticket, occasion);
    return {
      ticket: { id: ticket.id, number: ticket.number, title: ticket.title },
      matches: isMatch,
      conditions: rule.conditions.map((condition) => holds(condition, ticket, occasion)),
      refusal: isMatch ? await this.rehearse(actor, { ...rule, id: newId() }, ticket.id) : null,
    };
  }

  /** Really performs the actions, in a transaction that is then rolled back. */
  private rehearse(actor: Actor, rule: ActingRule, ticketId: string): Promise<string | null> {
    return this.database
      .transaction<never>(async (tx) => {
        await this.actions.perform(tx, rule, await this.store.lockFor(tx, actor, ticketId));
        throw new TrialOver();
      })
      .catch((error: unknown) => {
        if (error instanceof TrialOver) return null;
        if (error instanceof Refusal) return error.message;
        throw error;
      });
  }
}
