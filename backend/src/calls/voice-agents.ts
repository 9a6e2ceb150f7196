import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { employees, organizations } from '../organization/organization.tables';
import { Clock, MINUTE } from '../platform/clock';
import type { Db } from '../platform/database/database';
import { CallStore } from './call-store';
import { calls } from './calls.tables';

export const UNSEEN_LIMIT = 5 * MINUTE;

@Injectable()
export class VoiceAgents {
  constructor(
    private readonly store: CallStore,
    private readonly clock: Clock,
  ) {}

  /** Those who could be rung now: available, recently seen, and in no call. */
  async free(db: Db, orgId: string) {
    const available = await db
      .select({
        id: employees.id,
        departmentId: employees.departmentId,
        lastCallEndedAt: sql<Date | null>`(select max(ended_at) from calls
          where calls.employee_id = employees.id)`.mapWith(calls.endedAt),
      })
      .from(employees)
      .innerJoin(organizations, eq(organizations.id, employees.orgId))
      .where(
        and(
          eq(employees.orgId, orgId),
          eq(employees.agentStatus, 'available'),
          gt(employees.lastSeenAt, this.clock.ago(UNSEEN_LIMIT)),
          sql`${employees.active} and ${employees.voiceEnabled} and ${organizations.voiceEnabled}`,
        ),
      );
    const engaged = (await this.store.underWay(db, orgId))
      .filter(({ endedAt }) => !endedAt)
      .flatMap(({ employeeId, transferToId }) => [employeeId, transferToId]);
    return available.filter(({ id }) => !engaged.includes(id));
  }
}
