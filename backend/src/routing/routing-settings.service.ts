import type { RoutingChanges, RoutingSettings } from '@contact-center/contract/routing';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { departments } from '../organization/organization.tables';
import { Clock, MINUTE } from '../platform/clock';
import { Database, hasChanges, type Db } from '../platform/database/database';
import { notFound } from '../platform/errors';
import { ClusterBus, Resync, Topic } from '../platform/events/cluster-bus';
import { Events } from '../platform/events/events';
import { AccessChanged } from '../platform/realtime/realtime';
import type { BusinessCalendar } from './calendar/business-calendar';
import { RoutingPlan, type Routing } from './routing-plan';
import { RoutingChanged } from './routing.events';
import { routingSettings } from './routing.tables';

const RoutingSaved = new Topic<{ orgId: string }>('routing');

/** Routing rules and business hours, cached because every message and ticket asks for them. */
@Injectable()
export class RoutingSettingsService {
  private readonly plans = new LRUCache<string, RoutingPlan>({ max: 1000, ttl: MINUTE });
  private changes = 0;

  constructor(
    private readonly database: Database,
    private readonly bus: ClusterBus,
    private readonly events: Events,
    private readonly clock: Clock,
  ) {
    bus.on(RoutingSaved).subscribe(({ orgId }) => this.forget(orgId));
    // Departments have moved.
    bus.on(AccessChanged).subscribe(({ orgId }) => this.forget(orgId));
    bus.on(Resync).subscribe(() => this.plans.clear());
  }

  /** Inside a transaction, pass it as `db`. */
  async planOf(orgId: string, db: Db = this.database.db): Promise<RoutingPlan> {
    return this.plans.get(orgId) ?? this.load(orgId, db);
  }

  async of(
    { orgId, departmentId }: { orgId: string; departmentId: string | null },
    db: Db = this.database.db,
  ): Promise<Routing> {
    const plan = await this.planOf(orgId, db);
    return (plan.has(departmentId) ? plan : await this.load(orgId, db)).of(departmentId);
  }

  async calendarFor(
    orgId: string,
    departmentId: string | null,
    db?: Db,
  ): Promise<BusinessCalendar> {
    return (await this.of({ orgId, departmentId }, db)).calendar;
  }

  /** The next opening, or null while open. */
  closedUntil(calendar: BusinessCalendar): Date | null {
    const now = this.clock.now();
    const opening = calendar.nextOpening(now);
    return opening > now ? opening : null;
  }

  async view(orgId: string, departmentId: string | null): Promise<RoutingSettings> {
    const plan = await this.load(orgId, this.database.db);
    if (!plan.has(departmentId)) throw notFound('Department');
    const { calendar, ...routing } = plan.of(departmentId);
    const closedUntil = this.closedUntil(calendar)?.toISOString() ?? null;
    return { departmentId, ...routing, schedule: calendar.hours, closedUntil };
  }

  async save(orgId: string, { departmentId = null, rules, hours }: RoutingChanges) {
    const current = await this.view(orgId, departmentId);
    if (!hasChanges({ rules, hours })) return current;
    await this.database.transaction(async (tx) => {
      await tx
        .insert(routingSettings)
        .values({ orgId, departmentId, rules, hours })
        .onConflictDoUpdate({
          target: [routingSettings.orgId, routingSettings.departmentId],
          set: { rules, hours },
        });
      tx.afterCommit(() => this.bus.publish(RoutingSaved, { orgId }));
      await this.events.emit(tx, new RoutingChanged(orgId));
    });
    return this.view(orgId, departmentId);
  }

  private async load(orgId: string, db: Db): Promise<RoutingPlan> {
    const changesBefore = this.changes;
    const levels = await db.select().from(routingSettings).where(eq(routingSettings.orgId, orgId));
    const tree = await db.select().from(departments).where(eq(departments.orgId, orgId));
    const plan = new RoutingPlan(levels, new Map(tree.map(({ id, parentId }) => [id, parentId])));
    if (changesBefore === this.changes) this.plans.set(orgId, plan);
    return plan;
  }

  private forget(orgId: string): void {
    this.changes++;
    this.plans.delete(orgId);
  }
}
