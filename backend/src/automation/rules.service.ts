import type { Page } from '@contact-center/contract/api';
import { MAX_RULES } from '@contact-center/contract/automation';
import type { RuleInput, RuleOrder, TicketRule } from '@contact-center/contract/automation';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { ownRecord, type Actor } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import { Database, only, type Db, type Tx } from '../platform/database/database';
import { wholeList } from '../platform/database/paging';
import { found } from '../platform/errors';
import { ticketRules, type RuleRow } from './automation.tables';
import { mustHaveRoom } from './limits';
import { ReferenceCheck } from './references.service';
import { RuleEngine } from './rule-engine.service';
import { ruleProblems, withStoredValues } from './rules/checks';
import { sweptUpTo } from './timed-rules.service';

const TIMING = ['enabled', 'trigger', 'anchor', 'afterMinutes'] as const;

function toRule(row: RuleRow): TicketRule {
  const { orgId, position, turn, sweptTo, sweptNumber, createdAt, ...shown } = row;
  return { ...shown, createdAt: createdAt.toISOString() };
}

@Injectable()
export class RulesService {
  constructor(
    private readonly database: Database,
    private readonly references: ReferenceCheck,
    private readonly engine: RuleEngine,
    private readonly clock: Clock,
  ) {}

  async list({ orgId }: Actor): Promise<Page<TicketRule>> {
    const rows = await this.database.db
      .select()
      .from(ticketRules)
      .where(eq(ticketRules.orgId, orgId))
      .orderBy(ticketRules.position, ticketRules.id);
    return wholeList(rows.map(toRule));
  }

  create({ orgId }: Actor, input: RuleInput): Promise<TicketRule> {
    return this.write(orgId, async (tx) => {
      await mustHaveRoom(tx, ticketRules, orgId, MAX_RULES);
      const rule = await this.checked(tx, orgId, input);
      const rows = await tx
        .insert(ticketRules)
        .values({
          ...rule,
          ...sweptUpTo(this.clock, rule.afterMinutes),
          ...{ orgId, position: MAX_RULES + 1, createdAt: this.clock.now() },
        })
        .returning();
      return toRule(only(rows));
    });
  }

  replace({ orgId }: Actor, id: string, input: RuleInput): Promise<TicketRule> {
    return this.write(orgId, async (tx) => {
      const own = ownRecord(ticketRules, orgId, id);
      const before = found((await tx.select().from(ticketRules).where(own))[0], 'Rule');
      const rule = await this.checked(tx, orgId, input);
      const isRetimed = TIMING.some((name) => rule[name] !== before[name]);
      const [row] = await tx
        .update(ticketRules)
        .set({
          ...rule,
          lastError: null,
          ...(isRetimed && sweptUpTo(this.clock, rule.afterMinutes)),
        })
        .where(own)
        .returning();
      return toRule(found(row, 'Rule'));
    });
  }

  /** Rules that are left out go last. */
  async reorder(actor: Actor, { ids }: RuleOrder): Promise<Page<TicketRule>> {
    const position = sql`coalesce(array_position(${sql.param(ids)}::uuid[], id), ${MAX_RULES + 1})`;
    await this.write(actor.orgId, async (tx) => {
      await tx.update(ticketRules).set({ position }).where(eq(ticketRules.orgId, actor.orgId));
    });
    return this.list(actor);
  }

  remove({ orgId }: Actor, id: string): Promise<void> {
    return this.write(orgId, async (tx) => {
      const [row] = await tx
        .delete(ticketRules)
        .where(ownRecord(ticketRules, orgId, id))
        .returning();
      found(row, 'Rule');
    });
  }

  /** The rule with its defaults filled in, unless it names something that is not there. */
  async checked(db: Db, orgId: string, input: RuleInput): Promise<Required<RuleInput>> {
    const { fields } = await this.references.pass(db, orgId, (known) => ruleProblems(input, known));
    const { name, trigger, actions, enabled = true, anchor = 'createdAt', match = 'all' } = input;
    return {
      ...{ name, trigger, actions, enabled, anchor, match },
      afterMinutes: trigger === 'elapsed' ? (input.afterMinutes ?? null) : null,
      conditions: withStoredValues(input.conditions ?? [], fields),
    };
  }

  private write<Result>(orgId: string, work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return this.database.transaction((tx) => {
      this.engine.enabled.drop(tx, orgId);
      return work(tx);
    });
  }
}
