import type {
  Department,
  DepartmentChanges,
  NewDepartment,
} from '@contact-center/contract/organization';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { ownRecord, type Actor } from '../platform/access/policy';
import { Database, hasChanges, lockName, only } from '../platform/database/database';
import type { Db, Tx } from '../platform/database/database';
import { found, invalid, invalidField } from '../platform/errors';
import { Events } from '../platform/events/events';
import { Realtime } from '../platform/realtime/realtime';
import { subtreeOf } from './department-tree';
import { DepartmentRemoving } from './organization.events';
import { departments, employees } from './organization.tables';

@Injectable()
export class DepartmentsService {
  constructor(
    private readonly database: Database,
    private readonly realtime: Realtime,
    private readonly events: Events,
  ) {}

  list(db: Db, orgId: string): Promise<Department[]> {
    return db
      .select()
      .from(departments)
      .where(eq(departments.orgId, orgId))
      .orderBy(departments.name);
  }

  /** For an id that came in a request's body. */
  async mustExist(
    db: Db,
    orgId: string,
    id: string | null | undefined,
    field = 'departmentId',
  ): Promise<void> {
    if (!id || (await db.$count(departments, ownRecord(departments, orgId, id)))) return;
    throw invalidField(field, 'unknown_department', 'There is no such department');
  }

  create(actor: Actor, { name, parentId }: NewDepartment): Promise<Department> {
    return this.changeTree(actor, async (tx) => {
      const { orgId } = actor;
      await this.mustExist(tx, orgId, parentId, 'parentId');
      return only(await tx.insert(departments).values({ orgId, name, parentId }).returning());
    });
  }

  change(actor: Actor, id: string, changes: DepartmentChanges): Promise<Department> {
    return this.changeTree(actor, async (tx) => {
      const tree = await this.list(tx, actor.orgId);
      const department = within(tree, id);
      await this.mustExist(tx, actor.orgId, changes.parentId, 'parentId');
      if (changes.parentId && subtreeOf(tree, id).includes(changes.parentId)) {
        throw invalidField('parentId', 'department_cycle', 'A department cannot be inside itself');
      }
      if (!hasChanges(changes)) return department;
      return only(
        await tx.update(departments).set(changes).where(eq(departments.id, id)).returning(),
      );
    });
  }

  remove(actor: Actor, id: string): Promise<void> {
    return this.changeTree(actor, async (tx) => {
      const tree = await this.list(tx, actor.orgId);
      within(tree, id);
      if (tree.some(({ parentId }) => parentId === id)) {
        throw invalid('department_has_children', 'Move or delete its sub-departments first');
      }
      if (await tx.$count(employees, eq(employees.departmentId, id))) {
        throw invalid('department_has_employees', 'Move its employees out first');
      }
      await this.events.emit(tx, new DepartmentRemoving(actor.orgId, id));
      await tx.delete(departments).where(eq(departments.id, id));
    });
  }

  /** One change at a time, so that two moves cannot make a cycle between them. */
  private changeTree<Result>(actor: Actor, work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return this.database.transaction(async (tx) => {
      await lockName(tx, `staff ${actor.orgId}`);
      this.realtime.accessChanged(tx, actor.orgId);
      return work(tx);
    });
  }
}

const within = (tree: Department[], id: string) =>
  found(
    tree.find((department) => department.id === id),
    'Department',
  );
