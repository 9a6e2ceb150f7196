import { mayUseLine, WRAP_UP_SECONDS, type CallFailure } from '@contact-center/contract/calls';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { AgentStatuses } from '../organization/agent-statuses.service';
import { employees } from '../organization/organization.tables';
import { Clock, SECOND } from '../platform/clock';
import { only, type Tx } from '../platform/database/database';
import { AfterHangup } from '../sms/after-hangup.service';
import { longestIdle } from './agent-choice';
import { CallStore, type CallChanges } from './call-store';
import { lines, type CallRow } from './calls.tables';
import { VoiceAgents } from './voice-agents';

export const RING_TIME = 20 * SECOND;
export const DIAL_TIME = 60 * SECOND;

/** A call's moves from state to state, and its agents' statuses. The caller holds the turn. */
@Injectable()
export class CallFlow {
  constructor(
    private readonly store: CallStore,
    private readonly agents: VoiceAgents,
    private readonly statuses: AgentStatuses,
    private readonly sms: AfterHangup,
    private readonly clock: Clock,
  ) {}

  /** Rings the next agent on the line, or ends the call as missed if there is none. */
  async ringNext(tx: Tx, call: CallRow): Promise<CallRow> {
    const triedIds = call.employeeId ? [...call.triedIds, call.employeeId] : call.triedIds;
    const line = only(await tx.select().from(lines).where(eq(lines.id, call.lineId)));
    const onLine = (await this.agents.free(tx, call.orgId)).filter(({ id }) =>
      mayUseLine(line, id),
    );
    const next = longestIdle(onLine, triedIds);
    if (!next) return this.end(tx, call);
    return this.store.change(tx, call, {
      employeeId: next.id,
      triedIds,
      deadline: this.clock.in(RING_TIME),
    });
  }

  /** `employeeId` starts to talk: by answering, by being answered, or by taking a transfer. */
  async connect(
    tx: Tx,
    call: CallRow,
    employeeId: string,
    more: CallChanges = {},
  ): Promise<CallRow> {
    const { departmentId } = only(
      await tx.select().from(employees).where(eq(employees.id, employeeId)),
    );
    await this.endWrapUps(tx, call.orgId, employeeId);
    const connected = await this.store.change(tx, call, {
      ...{ state: 'connected', employeeId, departmentId, transferToId: null, deadline: null },
      connectedAt: call.connectedAt ?? this.clock.now(),
      participantIds: [...new Set([...call.participantIds, employeeId])],
      ...more,
    });
    if (call.employeeId && call.employeeId !== employeeId) {
      await this.statuses.setCallStatus(tx, call.employeeId, null);
    }
    await this.statuses.setCallStatus(tx, employeeId, 'on_call');
    return connected;
  }

  async setControls(tx: Tx, call: CallRow, changes: CallChanges): Promise<CallRow> {
    const changed = await this.store.change(tx, call, changes);
    const { id: callId, muted, held } = changed;
    await this.store.command(tx, call, { callId, action: 'control', muted, held });
    return changed;
  }

  dropTransfer(tx: Tx, call: CallRow): Promise<CallRow> {
    return this.setControls(tx, call, { transferToId: null, deadline: null, held: false });
  }

  /** Does nothing to a call that has ended, so a hang-up reported twice sends one SMS. */
  async end(tx: Tx, call: CallRow, failure?: CallFailure): Promise<CallRow> {
    if (call.endedAt) return call;
    const now = this.clock.now();
    const { id: callId, orgId, remoteNumber, customerId, connectedAt, employeeId } = call;
    const isMissed = !connectedAt && call.direction === 'in';
    const ended = await this.store.change(tx, call, {
      ...{ endedAt: now, failure, transferToId: null, media: null, muted: false, held: false },
      state: isMissed ? 'missed' : !connectedAt && failure ? 'failed' : 'ended',
      employeeId: isMissed ? null : employeeId,
      durationSec: connectedAt ? Math.round((now.getTime() - connectedAt.getTime()) / SECOND) : 0,
      deadline: connectedAt && this.clock.in(WRAP_UP_SECONDS * SECOND),
    });
    await this.store.command(tx, call, { callId, action: 'hangUp' });
    if (connectedAt && employeeId) await this.statuses.setCallStatus(tx, employeeId, 'wrap_up');
    if (connectedAt || isMissed) {
      const outcome = isMissed ? 'missed' : 'answered';
      await this.sms.afterHangup(tx, { orgId, callId, remoteNumber, customerId, outcome });
    }
    return ended;
  }

  /** A status that the agent chose meanwhile stays. */
  async endWrapUp(tx: Tx, call: CallRow): Promise<CallRow> {
    if (!call.endedAt || !call.deadline || !call.employeeId) return call;
    await this.statuses.setCallStatus(tx, call.employeeId, null);
    return this.store.change(tx, call, { deadline: null });
  }

  private async endWrapUps(tx: Tx, orgId: string, employeeId: string): Promise<void> {
    for (const call of await this.store.underWay(tx, orgId)) {
      if (call.employeeId === employeeId) await this.endWrapUp(tx, call);
    }
  }
}
