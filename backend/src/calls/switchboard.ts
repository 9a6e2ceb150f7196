import type { CallFailure } from '@contact-center/contract/calls';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, lt, lte } from 'drizzle-orm';
import { sharesDetails } from '../customers/contact-search';
import { customers } from '../customers/customers.tables';
import { EmployeeChanged, OrganizationChanged } from '../organization/organization.events';
import { employees } from '../organization/organization.tables';
import { Clock, MINUTE, SECOND } from '../platform/clock';
import { Database, type Db, type Tx } from '../platform/database/database';
import { OnEvent } from '../platform/events/events';
import { OnJob } from '../platform/jobs/jobs';
import { Every } from '../platform/jobs/timers';
import { CallFlow } from './call-flow';
import { CallStore, rungBy } from './call-store';
import { calls, type CallRow, type LineRow } from './calls.tables';
import { SimulatedPickUp, type TelephonyReports } from './telephony';
import { UNSEEN_LIMIT } from './voice-agents';

export async function customerWithPhone(
  db: Db,
  orgId: string,
  phone: string,
): Promise<string | undefined> {
  const [customer] = await db
    .select({ id: customers.id })
    .from(customers)
    .where(sharesDetails(customers, orgId, [{ phone }]))
    .orderBy(customers.id)
    .limit(1);
  return customer?.id;
}

/** Everything that moves a call other than its agent: the far side, time, and admins' switches. */
@Injectable()
export class Switchboard implements TelephonyReports {
  constructor(
    private readonly database: Database,
    private readonly store: CallStore,
    private readonly flow: CallFlow,
    private readonly clock: Clock,
  ) {}

  incoming(
    line: LineRow,
    remoteNumber: string,
    real?: { id: string; sdp: string },
  ): Promise<CallRow> {
    const { id: lineId, orgId } = line;
    return this.store.inTurn(orgId, async (tx) => {
      const call = await this.store.create(tx, {
        ...{ id: real?.id, orgId, lineId, remoteNumber, direction: 'in', simulated: !real },
        customerId: remoteNumber ? await customerWithPhone(tx, orgId, remoteNumber) : null,
        media: real && { type: 'offer', sdp: real.sdp },
      });
      return this.flow.ringNext(tx, call);
    });
  }

  answered(callId: string): Promise<void> {
    return this.store.withCall(callId, async (tx, call) => {
      if (call.state === 'ringing' && call.employeeId)
        await this.flow.connect(tx, call, call.employeeId);
    });
  }

  described(callId: string, sdp: string): Promise<void> {
    return this.store.withCall(callId, async (tx, call) => {
      if (!call.endedAt) await this.store.change(tx, call, { media: { type: 'answer', sdp } });
    });
  }

  ended(callId: string, failure?: CallFailure): Promise<void> {
    return this.store.withCall(callId, (tx, call) => this.flow.end(tx, call, failure));
  }

  @OnJob(SimulatedPickUp)
  pickUp({ callId }: (typeof SimulatedPickUp)['payload']): Promise<void> {
    return this.answered(callId);
  }

  /** A real call lives in the process that held the trunk, and dies with it. */
  async endRealCalls(): Promise<void> {
    const real = and(isNull(calls.endedAt), eq(calls.simulated, false));
    for (const { id } of await this.store.select(this.database.db, real))
      await this.ended(id, 'server_stopped');
  }

  @Every(SECOND)
  async passDeadlines(): Promise<void> {
    const now = this.clock.now();
    for (const { id } of await this.store.select(this.database.db, lte(calls.deadline, now))) {
      await this.store.withCall(id, async (tx, call) => {
        if (!call.deadline || call.deadline > now) return;
        if (call.endedAt) await this.flow.endWrapUp(tx, call);
        else if (rungBy(call)) await this.passOver(tx, call);
        else await this.flow.end(tx, call, 'no_answer');
      });
    }
  }

  /** A simulated call has no audio whose loss would show that its agent is gone. */
  @Every(MINUTE)
  async endAbandoned(): Promise<void> {
    const { db } = this.database;
    const unseen = db
      .select({ id: employees.id })
      .from(employees)
      .where(lt(employees.lastSeenAt, this.clock.ago(UNSEEN_LIMIT)));
    const abandoned = and(
      isNull(calls.endedAt),
      eq(calls.simulated, true),
      inArray(calls.employeeId, unseen),
    );
    for (const { id } of await this.store.select(db, abandoned)) await this.ended(id, 'audio_lost');
  }

  /** The employee whom it rings will not take it. */
  passOver(tx: Tx, call: CallRow): Promise<CallRow> {
    return call.transferToId ? this.flow.dropTransfer(tx, call) : this.flow.ringNext(tx, call);
  }

  @OnEvent(EmployeeChanged)
  async releaseEmployee(tx: Tx, { after }: EmployeeChanged): Promise<void> {
    if (after.active && after.voiceEnabled) return;
    await this.store.takeTurn(tx, after.orgId);
    for (const call of await this.store.underWay(tx, after.orgId)) {
      if (rungBy(call) === after.id) await this.passOver(tx, call);
      else if (call.employeeId === after.id)
        await this.flow.endWrapUp(tx, await this.flow.end(tx, call));
    }
  }

  /** Calls that are connected may finish. */
  @OnEvent(OrganizationChanged)
  async stopRinging(tx: Tx, { after }: OrganizationChanged): Promise<void> {
    if (after.voiceEnabled) return;
    await this.store.takeTurn(tx, after.id);
    for (const call of await this.store.underWay(tx, after.id)) {
      if (call.state === 'ringing') await this.flow.end(tx, call);
    }
  }
}
