import { MAX_INTEGER } from '@contact-center/contract/fields';
import { TICKET_STATUSES } from '@contact-center/contract/tickets';
import { Injectable, Logger } from '@nestjs/common';
import { and, desc, eq, gte, inArray, lte, or, sql } from 'drizzle-orm';
import { Clock, MINUTE, SECOND } from '../platform/clock';
import { Database, type Tx } from '../platform/database/database';
import { describeError } from '../platform/errors';
import { Every } from '../platform/jobs/timers';
import { TicketStore } from '../tickets/ticket-store';
import { ticketEvents, tickets, type TicketRow } from '../tickets/tickets.tables';
import { ticketRules, type RuleRow } from './automation.tables';
import { RuleEngine, UNCHANGED } from './rule-engine.service';
import { matches } from './rules/conditions';

const BATCH = 50;
const NOT_CLOSED = TICKET_STATUSES.filter((status) => status !== 'closed');
const IS_TIMED = and(eq(ticketRules.enabled, true), eq(ticketRules.trigger, 'elapsed'));

/** Where a timed rule stands once it has seen every ticket whose time has come. */
export const sweptUpTo = (clock: Clock, afterMinutes: number | null) => ({
  sweptTo: clock.ago((afterMinutes ?? 0) * MINUTE),
  sweptNumber: MAX_INTEGER,
});

/** Each rule's place commits with its actions, so a ticket is looked at once, across restarts. */
@Injectable()
export class TimedRules {
  private readonly logger = new Logger(TimedRules.name);

  constructor(
    private readonly database: Database,
    private readonly store: TicketStore,
    private readonly engine: RuleEngine,
    private readonly clock: Clock,
  ) {}

  @Every(20 * SECOND)
  async sweep(): Promise<void> {
    const rules = await this.database.db
      .select({ id: ticketRules.id })
      .from(ticketRules)
      .where(IS_TIMED)
      .orderBy(ticketRules.position, ticketRules.id);
    for (const { id } of rules) {
      try {
        while (await this.database.transaction((tx) => this.advance(tx, id)));
      } catch (error) {
        this.logger.error(describeError(error));
      }
    }
  }

  /** Says whether more tickets may be due. */
  private async advance(tx: Tx, id: string): Promise<boolean> {
    const own = eq(ticketRules.id, id);
    const [rule] = await tx
      .select()
      .from(ticketRules)
      .where(and(own, IS_TIMED))
      .for('no key update');
    if (!rule) return false;
    const anchor = tickets[rule.anchor];
    const end = sweptUpTo(this.clock, rule.afterMinutes);
    const due = await this.store
      .select(
        tx,
        and(
          eq(tickets.orgId, rule.orgId),
          inArray(tickets.status, NOT_CLOSED),
          sql`(${anchor}, ${tickets.number}) > (${rule.sweptTo}, ${rule.sweptNumber})`,
          lte(anchor, end.sweptTo),
          // True of every anchor, and indexed.
          gte(tickets.updatedAt, rule.sweptTo),
        ),
      )
      .orderBy(anchor, tickets.number)
      .limit(BATCH)
      .for('no key update');

    const last = due[BATCH - 1];
    const place = last ? { sweptTo: last[rule.anchor], sweptNumber: last.number } : end;
    await tx.update(ticketRules).set(place).where(own);
    for (const ticket of due) {
      if (!matches(rule, ticket, UNCHANGED) || (await this.actedLast(tx, rule, ticket))) continue;
      await this.engine.run(tx, rule, ticket);
    }
    return last !== undefined;
  }

  /** A rule's own action restarts the clock that it counts from, which alone must not repeat it. */
  private async actedLast(tx: Tx, rule: RuleRow, ticket: TicketRow): Promise<boolean> {
    const { ticketId, actorId, actorKind, position } = ticketEvents;
    const byRuleOrPerson = or(eq(actorId, rule.id), inArray(actorKind, ['employee', 'customer']));
    const [latest] = await tx
      .select({ actorId })
      .from(ticketEvents)
      .where(and(eq(ticketId, ticket.id), byRuleOrPerson))
      .orderBy(desc(position))
      .limit(1);
    return latest?.actorId === rule.id;
  }
}
