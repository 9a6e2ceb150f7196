import type { MonitorTile } from '@contact-center/contract/calls';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import { AgentStatusChanged } from '../organization/organization.events';
import { employees } from '../organization/organization.tables';
import type { Actor } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import { Database, type Db, type Tx } from '../platform/database/database';
import { OnEvent } from '../platform/events/events';
import { Realtime } from '../platform/realtime/realtime';
import { calls } from './calls.tables';
import { UNSEEN_LIMIT } from './voice-agents';

/** The supervisors' grid of voice agents. */
@Injectable()
export class Monitor {
  constructor(
    private readonly database: Database,
    private readonly realtime: Realtime,
    private readonly clock: Clock,
  ) {}

  grid({ orgId, departments }: Actor): Promise<MonitorTile[]> {
    const overseen =
      departments === 'all'
        ? undefined
        : or(isNull(employees.departmentId), inArray(employees.departmentId, departments));
    return this.tiles(this.database.db, orgId, overseen);
  }

  @OnEvent(AgentStatusChanged)
  async announce(
    tx: Tx,
    { employee: { id, orgId, departmentId } }: AgentStatusChanged,
  ): Promise<void> {
    const seeing = { orgId, departmentId, assigneeId: id, participantIds: [] };
    for (const tile of await this.tiles(tx, orgId, eq(employees.id, id), id)) {
      this.realtime.send(tx, { orgId, seeing, atLeast: 'supervisor' }, 'monitor.tile', tile);
    }
  }

  /** With `onlyId`, it reads that agent's calls and the transferred ones, not the whole day's. */
  private async tiles(
    db: Db,
    orgId: string,
    where: SQL | undefined,
    onlyId?: string,
  ): Promise<MonitorTile[]> {
    const midnight = sql`(select date_trunc('day', ${this.clock.now()}::timestamptz, time_zone)
      from organizations where id = ${orgId})`;
    const sinceMidnight = sql`org_id = ${orgId} and started_at >= ${midnight}`;
    const counted = onlyId
      ? sql`select participant_ids from calls
          where employee_id = ${onlyId} and (ended_at is null or ended_at >= ${midnight})
            and started_at >= ${midnight} and cardinality(participant_ids) = 1
          union all
          select participant_ids from calls
          where ${sinceMidnight} and cardinality(participant_ids) > 1`
      : sql`select participant_ids from calls where ${sinceMidnight}`;
    const today = db
      .select({
        talkerId: sql`talker_id`.as('talker_id'),
        handled: sql<number>`count(*)::int`.as('handled'),
      })
      .from(sql`(${counted}) counted, unnest(participant_ids) talker_id`)
      .groupBy(sql`talker_id`)
      .as('today');
    const rows = await db
      .select({
        employee: employees,
        connectedAt: calls.connectedAt,
        simulated: calls.simulated,
        handled: today.handled,
      })
      .from(employees)
      .leftJoin(calls, and(eq(calls.employeeId, employees.id), isNull(calls.endedAt)))
      .leftJoin(today, eq(today.talkerId, employees.id))
      .where(
        and(
          eq(employees.orgId, orgId),
          eq(employees.active, true),
          eq(employees.voiceEnabled, true),
          where,
        ),
      )
      .orderBy(employees.name, employees.id);
    const seenSince = this.clock.ago(UNSEEN_LIMIT);
    return rows.map(({ employee, connectedAt, simulated, handled }) => ({
      employeeId: employee.id,
      name: employee.name,
      departmentId: employee.departmentId,
      status:
        connectedAt || (employee.lastSeenAt ?? 0) > seenSince ? employee.agentStatus : 'offline',
      callConnectedAt: connectedAt?.toISOString() ?? null,
      callIsSimulated: simulated ?? false,
      callsToday: handled ?? 0,
    }));
  }
}
