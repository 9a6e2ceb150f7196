import {
  mayUseLine,
  type CallSettings,
  type Line,
  type LineChanges,
  type NewLine,
  type Trunk,
} from '@contact-center/contract/calls';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { EmployeesService } from '../organization/employees.service';
import { employees } from '../organization/organization.tables';
import { ownRecord, type Actor } from '../platform/access/policy';
import {
  Database,
  hasChanges,
  only,
  violates,
  type Db,
  type Tx,
} from '../platform/database/database';
import { found, invalidField } from '../platform/errors';
import { ClusterBus, Topic } from '../platform/events/cluster-bus';
import { Secrets } from '../platform/secrets';
import { callSettings, lines, type LineRow } from './calls.tables';

export const LinesChanged = new Topic<null>('lines');

@Injectable()
export class LinesService {
  constructor(
    private readonly database: Database,
    private readonly employees: EmployeesService,
    private readonly secrets: Secrets,
    private readonly bus: ClusterBus,
  ) {}

  async list(actor: Actor): Promise<Line[]> {
    return (await this.rowsOf(this.database.db, actor.orgId)).map((row) => this.toLine(actor, row));
  }

  /** For an id that came in a request's body. */
  async active(db: Db, orgId: string, id: string): Promise<LineRow> {
    const [line] = await db
      .select()
      .from(lines)
      .where(ownRecord(lines, orgId, id));
    if (!line?.active) throw invalidField('lineId', 'unknown_line', 'Choose an active line');
    return line;
  }

  /** Every organisation's active lines that have a trunk. */
  withTrunks(): Promise<LineRow[]> {
    return this.database.db
      .select()
      .from(lines)
      .where(and(isNotNull(lines.sealedTrunk), eq(lines.active, true)));
  }

  trunkOf({ sealedTrunk }: LineRow): Trunk | undefined {
    return sealedTrunk ? (JSON.parse(this.secrets.open(sealedTrunk)) as Trunk) : undefined;
  }

  create(actor: Actor, { trunk, ...input }: NewLine): Promise<Line> {
    return this.write(actor, input, async (tx) => {
      const values = { ...input, orgId: actor.orgId, sealedTrunk: this.seal(trunk) };
      return only(await tx.insert(lines).values(values).returning());
    });
  }

  change(actor: Actor, id: string, { trunk, ...input }: LineChanges): Promise<Line> {
    return this.write(actor, input, async (tx) => {
      const own = ownRecord(lines, actor.orgId, id);
      const before = found((await tx.select().from(lines).where(own))[0], 'Line');
      const changes = { ...input, sealedTrunk: this.seal(trunk, this.trunkOf(before)) };
      return hasChanges(changes)
        ? only(await tx.update(lines).set(changes).where(own).returning())
        : before;
    });
  }

  /** Names the employee on exactly these lines. */
  assign(actor: Actor, employeeId: string, lineIds: string[]): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.employees.get(tx, actor.orgId, employeeId);
      for (const line of await this.rowsOf(tx, actor.orgId).for('no key update')) {
        const others = line.employeeIds.filter((id) => id !== employeeId);
        const employeeIds = lineIds.includes(line.id) ? [...others, employeeId] : others;
        await tx.update(lines).set({ employeeIds }).where(eq(lines.id, line.id));
      }
    });
  }

  async chooseDefault(actor: Actor, lineId: string | null): Promise<void> {
    const { db } = this.database;
    if (lineId && !mayUseLine(await this.active(db, actor.orgId, lineId), actor.id)) {
      throw invalidField('lineId', 'not_your_line', 'This is not one of your lines');
    }
    await db.update(employees).set({ defaultLineId: lineId }).where(eq(employees.id, actor.id));
  }

  async settings(db: Db, orgId: string): Promise<CallSettings> {
    const [row] = await db.select().from(callSettings).where(eq(callSettings.orgId, orgId));
    return { dialCountries: row?.dialCountries ?? [] };
  }

  async saveSettings({ orgId }: Actor, { dialCountries }: CallSettings): Promise<CallSettings> {
    await this.database.db
      .insert(callSettings)
      .values({ orgId, dialCountries })
      .onConflictDoUpdate({ target: callSettings.orgId, set: { dialCountries } });
    return { dialCountries };
  }

  private rowsOf(db: Db, orgId: string) {
    return db.select().from(lines).where(eq(lines.orgId, orgId)).orderBy(lines.id);
  }

  private async write(
    actor: Actor,
    { employeeIds = [] }: LineChanges,
    work: (tx: Tx) => Promise<LineRow>,
  ) {
    try {
      const row = await this.database.transaction(async (tx) => {
        const named = and(eq(employees.orgId, actor.orgId), inArray(employees.id, employeeIds));
        if ((await tx.$count(employees, named)) !== new Set(employeeIds).size) {
          throw invalidField('employeeIds', 'unknown_employee', 'There is no such employee');
        }
        return work(tx);
      });
      this.bus.publish(LinesChanged, null);
      return this.toLine(actor, row);
    } catch (error) {
      if (!violates(error, 'lines_number') && !violates(error, 'lines_trunk_number')) throw error;
      throw invalidField('number', 'number_taken', 'Another line has this number');
    }
  }

  /** A stored password is never sent to a host other than the one it was entered for. */
  private seal(trunk: Trunk | null | undefined, stored?: Trunk): string | null | undefined {
    if (!trunk) return trunk;
    const kept =
      stored?.host === trunk.host && (stored.port ?? null) === (trunk.port ?? null)
        ? stored.password
        : null;
    return this.secrets.seal(JSON.stringify({ ...trunk, password: trunk.password ?? kept }));
  }

  private toLine(actor: Actor, row: LineRow): Line {
    const { sealedTrunk, ...shown } = row;
    const trunk = actor.role === 'admin' ? this.trunkOf(row) : undefined;
    return {
      ...shown,
      simulated: !sealedTrunk,
      trunk: trunk ? { host: trunk.host, port: trunk.port, username: trunk.username } : null,
    };
  }
}
