import { Injectable } from '@nestjs/common';
import { and, count, eq, max } from 'drizzle-orm';
import { ConversationStore } from '../conversations/conversation-store';
import { ConversationChanged } from '../conversations/conversations.events';
import { conversations, type ConversationRow } from '../conversations/conversations.tables';
import { Lifecycle } from '../conversations/lifecycle.service';
import { AgentStatusChanged, EmployeeChanged } from '../organization/organization.events';
import { employees, organizations } from '../organization/organization.tables';
import { Clock, MINUTE } from '../platform/clock';
import { Database, tryLockName, type Db, type Tx } from '../platform/database/database';
import { OnEvent } from '../platform/events/events';
import { Job, Jobs, OnJob } from '../platform/jobs/jobs';
import { chooseSeat } from './assignment';
import { mark } from './marks';
import { atDesk } from './queue-position';
import type { RoutingPlan } from './routing-plan';
import { RoutingSettingsService } from './routing-settings.service';
import { RoutingChanged } from './routing.events';
import { routingMarks } from './routing.tables';

const Drain = new Job<{ orgId: string }>('routing.drain');

/** How long a conversation is kept from the agent who gave it up. */
const PASSED_OVER_FOR = 10 * MINUTE;
const BATCH = 100;
const RETRY_AFTER = 50;

type Agent = Awaited<ReturnType<typeof availableAgents>>[number];

/** Gives queued conversations to available agents, whenever either appears. */
@Injectable()
export class Assigner {
  constructor(
    private readonly database: Database,
    private readonly settings: RoutingSettingsService,
    private readonly store: ConversationStore,
    private readonly lifecycle: Lifecycle,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  @OnEvent(ConversationChanged)
  async onConversation(tx: Tx, change: ConversationChanged): Promise<void> {
    const { before, after } = change;
    if (before && change.entered('queued')) {
      const passedOverId = before.state === 'active' ? before.assigneeId : null;
      const fresh = { alertedAt: null, positionToldAt: null };
      await mark(tx, after.id, { passedOverId, passedOverAt: this.clock.now(), ...fresh });
    }
    if (mayAllowAssignment(before, after)) await this.drainSoon(tx, after.orgId);
  }

  @OnEvent(AgentStatusChanged)
  async onStatus(tx: Tx, { employee }: AgentStatusChanged): Promise<void> {
    if (employee.agentStatus === 'available') await this.drainSoon(tx, employee.orgId);
  }

  @OnEvent(EmployeeChanged)
  onEmployee(tx: Tx, { after }: EmployeeChanged): Promise<void> {
    return this.drainSoon(tx, after.orgId);
  }

  // After a pause, since the cached settings are dropped only once this transaction has committed.
  @OnEvent(RoutingChanged)
  onSettings(tx: Tx, { orgId }: RoutingChanged): Promise<void> {
    return this.jobs.enqueue(tx, Drain, { orgId }, { runAt: this.clock.in(200) });
  }

  @OnJob(Drain)
  async drain({ orgId }: (typeof Drain)['payload']): Promise<void> {
    const plan = await this.settings.planOf(orgId);
    if (!plan.assignsAnywhere) return;
    await this.database.transaction(async (tx) => {
      // One at a time, or two would each see the same free seat.
      if (!(await tryLockName(tx, `drain ${orgId}`))) {
        // In a rush these fold into one job, rather than each holding a connection while it waits.
        const again = { key: `drain ${orgId}`, runAt: this.clock.in(RETRY_AFTER) };
        return this.jobs.enqueue(tx, Drain, { orgId }, again);
      }
      const agents = await availableAgents(tx, orgId);
      const heads = await this.waitingFor(tx, orgId, plan, agents);
      let assigned = 0;
      for (const waiting of heads) {
        const { rules } = plan.of(waiting.departmentId);
        const seats = this.seatsFor(plan, waiting.departmentId, agents);
        const agent = chooseSeat(waiting, seats, rules.capacity);
        const conversation = agent && (await this.store.lock(tx, waiting.id));
        if (!agent || conversation?.state !== 'queued') continue;
        if (conversation.departmentId !== waiting.departmentId) continue;
        await this.lifecycle.assign(tx, conversation, agent, null);
        agent.load++;
        agent.lastAssignedAt = this.clock.now().getTime();
        assigned++;
      }
      if (assigned > 0 && heads.length >= BATCH) await this.jobs.enqueue(tx, Drain, { orgId });
    });
  }

  private async drainSoon(tx: Tx, orgId: string): Promise<void> {
    const { assignsAnywhere } = await this.settings.planOf(orgId, tx);
    if (assignsAnywhere) await this.jobs.enqueue(tx, Drain, { orgId });
  }

  /** A department's conversations go to its own members, and those of none to anyone. */
  private seatsFor(plan: RoutingPlan, departmentId: string | null, agents: Agent[]): Agent[] {
    const { autoAssign, capacity, goneMinutes } = plan.of(departmentId).rules;
    const seenSince = this.clock.ago(goneMinutes * MINUTE);
    return agents.filter(
      ({ load, lastSeenAt, ...agent }) =>
        autoAssign &&
        load < capacity &&
        (lastSeenAt ?? 0) >= seenSince &&
        (departmentId === null || agent.departmentId === departmentId),
    );
  }

  /** The heads of the queues that have a free seat, oldest first. */
  private async waitingFor(tx: Tx, orgId: string, plan: RoutingPlan, agents: Agent[]) {
    const { id, departmentId, stateSince } = conversations;
    const { passedOverId, passedOverAt } = routingMarks;
    const heads = [];
    for (const department of plan.departmentIds) {
      if (this.seatsFor(plan, department, agents).length === 0) continue;
      const head = await tx
        .select({ id, departmentId, stateSince, passedOverId, passedOverAt })
        .from(conversations)
        .leftJoin(routingMarks, eq(routingMarks.conversationId, id))
        .where(atDesk({ orgId, departmentId: department }, 'queued'))
        .orderBy(stateSince, id)
        .limit(BATCH);
      heads.push(...head);
    }
    const forgivenBefore = this.clock.ago(PASSED_OVER_FOR);
    return heads
      .map((one) =>
        (one.passedOverAt ?? 0) < forgivenBefore ? { ...one, passedOverId: null } : one,
      )
      .sort((a, b) => +a.stateSince - +b.stateSince);
  }
}

/** Whether a conversation has joined a queue, or has left an agent's load. */
function mayAllowAssignment(before: ConversationRow | null, after: ConversationRow): boolean {
  const placeOf = (row: ConversationRow | null) =>
    [row?.state, row?.departmentId, row?.assigneeId, row?.snoozed].join();
  return (
    (after.state === 'queued' || before?.state === 'active') && placeOf(before) !== placeOf(after)
  );
}

function availableAgents(db: Db, orgId: string) {
  const { id, name, departmentId, lastSeenAt } = employees;
  const isHeld = and(
    eq(conversations.assigneeId, id),
    eq(conversations.state, 'active'),
    eq(conversations.snoozed, false),
  );
  const isAvailable = and(
    eq(employees.orgId, orgId),
    eq(employees.agentStatus, 'available'),
    eq(employees.active, true),
    eq(employees.imEnabled, true),
    eq(organizations.imEnabled, true),
  );
  return db
    .select({
      ...{ id, name, departmentId, lastSeenAt },
      ...{ load: count(conversations.id), newest: max(conversations.stateSince) },
    })
    .from(employees)
    .innerJoin(organizations, eq(organizations.id, employees.orgId))
    .leftJoin(conversations, isHeld)
    .where(isAvailable)
    .groupBy(id)
    .then((rows) =>
      rows.map(({ newest, ...agent }) => ({ ...agent, lastAssignedAt: +(newest ?? 0) })),
    );
}
