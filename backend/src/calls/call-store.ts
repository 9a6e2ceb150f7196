import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../platform/clock';
import { Database, lockName, only, type Db, type Tx } from '../platform/database/database';
import { ClusterBus, Topic } from '../platform/events/cluster-bus';
import { Jobs } from '../platform/jobs/jobs';
import { Realtime } from '../platform/realtime/realtime';
import { calls, type CallRow } from './calls.tables';
import { callFields, toCall, toOwnCall } from './calls.views';
import { SimulatedPickUp, type TelephonyCommand } from './telephony';

export type CallChanges = Partial<typeof calls.$inferInsert>;

/** Reaches whichever server process holds the trunk. */
export const TrunkCommands = new Topic<TelephonyCommand>('trunk');

/** Live, or in wrap-up. */
export const isUnderWay = or(isNull(calls.endedAt), isNotNull(calls.deadline));

export const scopeOfCall = ({ orgId, departmentId, employeeId, participantIds }: CallRow) => ({
  orgId,
  departmentId,
  assigneeId: employeeId,
  participantIds,
});

const SIMULATED_RING_MS = 1500;

/** Reads and changes calls, and tells the apps and the telephony once a change has committed. */
@Injectable()
export class CallStore {
  constructor(
    private readonly database: Database,
    private readonly realtime: Realtime,
    private readonly bus: ClusterBus,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  select(db: Db, where: SQL | undefined) {
    return db.select(callFields).from(calls).where(where);
  }

  underWay(db: Db, orgId: string): Promise<CallRow[]> {
    return this.select(db, and(eq(calls.orgId, orgId), isUnderWay));
  }

  /** An organisation's calls change one at a time, so that none goes to two agents, nor two to one. */
  inTurn<Result>(orgId: string, work: (tx: Tx) => Promise<Result>): Promise<Result> {
    return this.database.transaction(async (tx) => {
      await this.takeTurn(tx, orgId);
      return work(tx);
    });
  }

  takeTurn(tx: Tx, orgId: string): Promise<void> {
    return lockName(tx, `calls ${orgId}`);
  }

  /** For reports and time-outs, which know only the call. */
  async withCall(id: string, work: (tx: Tx, call: CallRow) => Promise<unknown>): Promise<void> {
    const [known] = await this.select(this.database.db, eq(calls.id, id));
    if (!known) return;
    await this.inTurn(known.orgId, async (tx) =>
      work(tx, only(await this.select(tx, eq(calls.id, id)))),
    );
  }

  async create(
    tx: Tx,
    values: Omit<typeof calls.$inferInsert, 'state' | 'startedAt'>,
  ): Promise<CallRow> {
    const row = { ...values, state: 'ringing', startedAt: this.clock.now() } as const;
    const call = only(await tx.insert(calls).values(row).returning(callFields));
    this.announce(tx, null, call);
    return call;
  }

  async change(tx: Tx, before: CallRow, changes: CallChanges): Promise<CallRow> {
    const after = only(
      await tx
        .update(calls)
        .set({ ...changes, version: sql`version + 1` })
        .where(eq(calls.id, before.id))
        .returning(callFields),
    );
    this.announce(tx, before, after);
    return after;
  }

  /** The one place that knows of both telephonies. The simulated one only ever picks up. */
  async command(tx: Tx, call: CallRow, command: TelephonyCommand): Promise<void> {
    if (!call.simulated) tx.afterCommit(() => this.bus.publish(TrunkCommands, command));
    else if (command.action === 'dial') {
      const runAt = this.clock.in(SIMULATED_RING_MS);
      await this.jobs.enqueue(tx, SimulatedPickUp, { callId: call.id }, { runAt });
    }
  }

  private announce(tx: Tx, before: CallRow | null, after: CallRow): void {
    const { orgId } = after;
    const parties = [
      before?.employeeId,
      before?.transferToId,
      after.employeeId,
      after.transferToId,
    ];
    for (const id of new Set(parties.filter((id) => id != null))) {
      const rings = id === rungBy(after) && id !== (before && rungBy(before));
      const event = rings ? 'call.incoming' : 'call.updated';
      this.realtime.send(tx, { orgId, employeeIds: [id] }, event, toOwnCall(after, id));
    }
    if (after.endedAt && !before?.endedAt) {
      this.realtime.send(tx, { orgId, seeing: scopeOfCall(after) }, 'call.ended', toCall(after));
    }
  }
}

/** The employee whose app is ringing for this call, if anyone's is. */
export function rungBy(call: CallRow): string | null {
  return call.state === 'ringing' && call.direction === 'in' ? call.employeeId : call.transferToId;
}
