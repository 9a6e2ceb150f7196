import { Injectable } from '@nestjs/common';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Actor } from '../platform/access/policy';
import type { Db } from '../platform/database/database';
import { subtreeOf } from './department-tree';
import { departments, employees, organizations } from './organization.tables';
import type { EmployeeRow, OrganizationRow } from './organization.tables';

export interface Account {
  employee: EmployeeRow;
  organization: OrganizationRow;
}

const { id, orgId, name, role, departmentId, imEnabled, voiceEnabled } = employees;
const ACTOR_FIELDS = {
  employee: { id, orgId, name, role, departmentId, imEnabled, voiceEnabled },
  organization: { imEnabled: organizations.imEnabled, voiceEnabled: organizations.voiceEnabled },
};

interface ActorFields {
  employee: Pick<EmployeeRow, keyof typeof ACTOR_FIELDS.employee>;
  organization: Pick<OrganizationRow, keyof typeof ACTOR_FIELDS.organization>;
}

/** Turns employees into what the access policy needs to know of them. */
@Injectable()
export class Actors {
  accounts(db: Db, where: SQL | undefined): Promise<Account[]> {
    return db
      .select({ employee: employees, organization: organizations })
      .from(employees)
      .innerJoin(organizations, eq(organizations.id, employees.orgId))
      .where(where);
  }

  /** The organisation's active employees, or those of them with these ids. */
  async active(db: Db, orgId: string, ids?: string[]): Promise<Actor[]> {
    const accounts = await db
      .select(ACTOR_FIELDS)
      .from(employees)
      .innerJoin(organizations, eq(organizations.id, employees.orgId))
      .where(
        and(
          eq(employees.orgId, orgId),
          eq(employees.active, true),
          ids && inArray(employees.id, ids),
        ),
      );
    return this.of(db, accounts);
  }

  /** For accounts of one organisation. */
  async of(db: Db, accounts: ActorFields[]): Promise<Actor[]> {
    const supervisor = accounts.find(
      ({ employee }) => employee.role === 'supervisor' && employee.departmentId,
    );
    const tree = supervisor
      ? await db.select().from(departments).where(eq(departments.orgId, supervisor.employee.orgId))
      : [];
    return accounts.map(({ employee, organization }) => {
      const { id, orgId, name, role, departmentId } = employee;
      const seen = (): Actor['departments'] => {
        if (role === 'agent') return departmentId ? [departmentId] : [];
        return role === 'supervisor' && departmentId ? subtreeOf(tree, departmentId) : 'all';
      };
      return {
        ...{ id, orgId, name, role, departmentId },
        departments: seen(),
        imEnabled: employee.imEnabled && organization.imEnabled,
        voiceEnabled: employee.voiceEnabled && organization.voiceEnabled,
      };
    });
  }
}
