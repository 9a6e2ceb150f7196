import type { Page } from '@contact-center/contract/api';
import type {
  Employee,
  EmployeeChanges,
  EmployeeQuery,
  NewEmployee,
} from '@contact-center/contract/organization';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { ownRecord, type Actor } from '../platform/access/policy';
import { Settings } from '../platform/config/settings';
import { Database, hasChanges, lockName, only } from '../platform/database/database';
import type { Db, Tx } from '../platform/database/database';
import { paging } from '../platform/database/paging';
import { found, invalid, invalidField } from '../platform/errors';
import { Events } from '../platform/events/events';
import { Mailer } from '../platform/mail/mailer';
import { Realtime } from '../platform/realtime/realtime';
import { AgentStatuses } from './agent-statuses.service';
import { DepartmentsService } from './departments.service';
import { EmployeeChanged, EmployeeDisabled } from './organization.events';
import { employees, type EmployeeRow } from './organization.tables';
import { toEmployee } from './organization.views';
import { OrganizationsService } from './organizations.service';

@Injectable()
export class EmployeesService {
  constructor(
    private readonly database: Database,
    private readonly organizations: OrganizationsService,
    private readonly departments: DepartmentsService,
    private readonly statuses: AgentStatuses,
    private readonly events: Events,
    private readonly realtime: Realtime,
    private readonly mailer: Mailer,
    private readonly settings: Settings,
  ) {}

  async list(actor: Actor, query: EmployeeQuery): Promise<Page<Employee>> {
    const { after, orderBy, limit, page } = paging<EmployeeRow>(query, {
      by: [employees.name, employees.id],
      direction: 'asc',
      of: ({ name, id }) => [name, id],
    });
    const text = sql`lower(${employees.name} || ' ' || ${employees.email})`;
    const rows = await this.database.db
      .select()
      .from(employees)
      .where(
        and(
          eq(employees.orgId, actor.orgId),
          query.departmentId ? eq(employees.departmentId, query.departmentId) : undefined,
          query.q ? sql`strpos(${text}, lower(${query.q})) > 0` : undefined,
          after,
        ),
      )
      .orderBy(...orderBy)
      .limit(limit);
    return page(rows, toEmployee);
  }

  async get(db: Db, orgId: string, id: string): Promise<EmployeeRow> {
    const [row] = await db
      .select()
      .from(employees)
      .where(ownRecord(employees, orgId, id));
    return found(row, 'Employee');
  }

  invite(actor: Actor, { name, email, departmentId }: NewEmployee): Promise<EmployeeRow> {
    return this.database.transaction(async (tx) => {
      const { orgId } = actor;
      await lockName(tx, `staff ${orgId}`);
      await this.departments.mustExist(tx, orgId, departmentId);
      const [employee] = await tx
        .insert(employees)
        .values({ orgId, name, email, departmentId })
        .onConflictDoNothing()
        .returning();
      if (!employee) throw invalidField('email', 'email_taken', 'Someone here has this address');
      const organization = await this.organizations.get(tx, orgId);
      await this.mailer.enqueue(tx, {
        to: email,
        subject: `${actor.name} invited you to ${organization.name}`,
        text:
          `Sign in at ${this.settings.publicUrl}/sign-in\n` +
          `Company code: ${organization.code}\nE-mail: ${email}`,
      });
      return employee;
    });
  }

  change(actor: Actor, id: string, changes: EmployeeChanges): Promise<EmployeeRow> {
    return this.database.transaction(async (tx) => {
      await lockName(tx, `staff ${actor.orgId}`);
      const before = await this.get(tx, actor.orgId, id);
      await this.departments.mustExist(tx, actor.orgId, changes.departmentId);
      if (!hasChanges(changes)) return before;
      if (changes.active === false) await this.statuses.choose(tx, id, 'offline');
      const after = only(
        await tx.update(employees).set(changes).where(eq(employees.id, id)).returning(),
      );
      await this.mustKeepAnAdmin(tx, actor.orgId);
      if (before.active && !after.active) await this.events.emit(tx, new EmployeeDisabled(after));
      await this.events.emit(tx, new EmployeeChanged(before, after));
      this.realtime.accessChanged(tx, actor.orgId, id);
      return after;
    });
  }

  private async mustKeepAnAdmin(tx: Tx, orgId: string): Promise<void> {
    const admins = await tx.$count(
      employees,
      and(eq(employees.orgId, orgId), eq(employees.role, 'admin'), eq(employees.active, true)),
    );
    if (admins === 0) throw invalid('last_admin', 'Make someone else an admin first');
  }
}
