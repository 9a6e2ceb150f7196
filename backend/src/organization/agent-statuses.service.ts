import { Injectable } from '@nestjs/common';
import { eq, inArray, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { Clock } from '../platform/clock';
import { Database, only, type Tx } from '../platform/database/database';
import { Events } from '../platform/events/events';
import { Realtime } from '../platform/realtime/realtime';
import { AgentStatusChanged } from './organization.events';
import { employees, type EmployeeRow } from './organization.tables';

@Injectable()
export class AgentStatuses {
  constructor(
    private readonly database: Database,
    private readonly events: Events,
    private readonly realtime: Realtime,
    private readonly clock: Clock,
  ) {}

  /** Takes effect at once, or after the call that they are on. */
  choose(tx: Tx, employeeId: string, status: EmployeeRow['chosenStatus']): Promise<EmployeeRow> {
    return this.set(tx, employeeId, {
      chosenStatus: status,
      agentStatus: sql`case agent_status when 'on_call' then agent_status else ${status} end`,
      lastSeenAt: this.clock.now(),
    });
  }

  /** `null` returns them to the status that they chose. */
  setCallStatus(tx: Tx, employeeId: string, status: 'on_call' | 'wrap_up' | null) {
    return this.set(tx, employeeId, { agentStatus: status ?? sql`chosen_status` });
  }

  async markSeen(employeeIds: string[]): Promise<void> {
    await this.database.db
      .update(employees)
      .set({ lastSeenAt: this.clock.now() })
      .where(inArray(employees.id, employeeIds));
  }

  private async set(tx: Tx, employeeId: string, values: PgUpdateSetSource<typeof employees>) {
    const employee = only(
      await tx.update(employees).set(values).where(eq(employees.id, employeeId)).returning(),
    );
    const { orgId, departmentId, agentStatus: status } = employee;
    this.realtime.send(tx, { orgId }, 'agent.status', { employeeId, departmentId, status });
    await this.events.emit(tx, new AgentStatusChanged(employee));
    return employee;
  }
}
