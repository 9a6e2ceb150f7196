import {
  mayUseLine,
  type CallControls,
  type NewCall,
  type SimulatedCaller,
  type WrapUp,
} from '@contact-center/contract/calls';
import { hasRole } from '@contact-center/contract/organization';
import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { customers } from '../customers/customers.tables';
import { readPhone } from '../customers/phone-numbers';
import { OrganizationsService } from '../organization/organizations.service';
import { canSee, ownRecord, type Actor } from '../platform/access/policy';
import { Clock } from '../platform/clock';
import { Database, type Tx } from '../platform/database/database';
import { conflict, forbidden, found, invalidField } from '../platform/errors';
import { CallFlow, DIAL_TIME, RING_TIME } from './call-flow';
import { CallStore, rungBy, scopeOfCall } from './call-store';
import { calls, type CallRow } from './calls.tables';
import { dialledNumber, notAPhoneNumber } from './dialling';
import { LinesService } from './lines.service';
import { customerWithPhone, Switchboard } from './switchboard';
import { VoiceAgents } from './voice-agents';

const notYours = () => conflict('call_gone', 'This call has ended or gone to someone else');

function mustBringAudio(isSimulated: boolean, sdp: string | undefined): void {
  if (!isSimulated && !sdp)
    throw invalidField('sdp', 'no_audio', 'A real call needs the microphone');
}

/** What an agent does with a call. */
@Injectable()
export class CallsService {
  constructor(
    private readonly database: Database,
    private readonly organizations: OrganizationsService,
    private readonly lines: LinesService,
    private readonly store: CallStore,
    private readonly flow: CallFlow,
    private readonly switchboard: Switchboard,
    private readonly agents: VoiceAgents,
    private readonly clock: Clock,
  ) {}

  dial(actor: Actor, { clientId, lineId, number, customerId, sdp }: NewCall): Promise<CallRow> {
    const { id: employeeId, orgId, departmentId } = actor;
    if (!actor.voiceEnabled)
      throw forbidden('voice_off', 'Voice is switched off for you; ask your admin');
    return this.store.inTurn(orgId, async (tx) => {
      const repeated = clientId && and(eq(calls.orgId, orgId), eq(calls.clientId, clientId));
      const [placed] = repeated ? await this.store.select(tx, repeated) : [];
      if (placed) return found(placed.employeeId === employeeId ? placed : null, 'Call');

      const line = await this.lines.active(tx, orgId, lineId);
      if (!mayUseLine(line, employeeId))
        throw invalidField('lineId', 'not_your_line', 'This is not one of your lines');
      const simulated = !line.sealedTrunk;
      mustBringAudio(simulated, sdp);
      const { country } = await this.organizations.get(tx, orgId);
      const remoteNumber = dialledNumber(
        number,
        country,
        (await this.lines.settings(tx, orgId)).dialCountries,
      );
      if (customerId && !(await tx.$count(customers, ownRecord(customers, orgId, customerId)))) {
        throw invalidField('customerId', 'unknown_customer', 'There is no such customer');
      }
      const live = (await this.store.underWay(tx, orgId)).filter(({ endedAt }) => !endedAt);
      if (live.some((call) => call.employeeId === employeeId || call.transferToId === employeeId)) {
        throw conflict('already_in_call', 'Finish your call first');
      }
      const call = await this.store.create(tx, {
        ...{ orgId, lineId, clientId, employeeId, departmentId, remoteNumber, simulated },
        direction: 'out',
        customerId: customerId ?? (await customerWithPhone(tx, orgId, remoteNumber)),
        deadline: this.clock.in(DIAL_TIME),
      });
      await this.store.command(tx, call, {
        callId: call.id,
        action: 'dial',
        lineId,
        number: remoteNumber,
        sdp,
      });
      return call;
    });
  }

  /** Of two devices signed in as one agent, the first to answer gets the call. */
  answer(actor: Actor, id: string, sdp?: string): Promise<CallRow> {
    return this.withOwn(actor, id, async (tx, call) => {
      if (rungBy(call) !== actor.id) throw notYours();
      mustBringAudio(call.simulated, sdp);
      await this.store.command(tx, call, {
        callId: id,
        action: call.transferToId ? 'join' : 'answer',
        sdp,
      });
      return this.flow.connect(tx, call, actor.id, { media: null, muted: false, held: false });
    });
  }

  /** Brings the audio back after the app was reloaded. */
  rejoin(actor: Actor, id: string, sdp?: string): Promise<CallRow> {
    return this.whileTalking(actor, id, async (tx, call) => {
      mustBringAudio(call.simulated, sdp);
      await this.store.command(tx, call, { callId: id, action: 'join', sdp });
      return this.store.change(tx, call, {
        media: null,
        muted: false,
        held: false,
        transferToId: null,
        deadline: null,
      });
    });
  }

  /** Declines a call that is ringing them, and otherwise ends it. */
  hangUp(actor: Actor, id: string): Promise<CallRow> {
    return this.withOwn(actor, id, (tx, call) => {
      if (rungBy(call) === actor.id) return this.switchboard.passOver(tx, call);
      const mayEnd = call.endedAt || call.employeeId === actor.id || hasRole(actor.role, 'admin');
      if (!mayEnd) throw notYours();
      return this.flow.end(tx, call);
    });
  }

  /** Taking the customer off hold calls off a transfer. */
  control(actor: Actor, id: string, controls: CallControls): Promise<CallRow> {
    const callingOff = controls.held === false && { transferToId: null, deadline: null };
    return this.whileTalking(actor, id, (tx, call) =>
      this.flow.setControls(tx, call, { ...controls, ...callingOff }),
    );
  }

  press(actor: Actor, id: string, key: string): Promise<CallRow> {
    return this.whileTalking(actor, id, async (tx, call) => {
      await this.store.command(tx, call, { callId: id, action: 'press', key });
      return call;
    });
  }

  /** The customer waits on hold while the colleague rings, and comes back if they do not answer. */
  transfer(actor: Actor, id: string, transferToId: string): Promise<CallRow> {
    return this.whileTalking(actor, id, async (tx, call) => {
      if (!(await this.agents.free(tx, actor.orgId)).some((agent) => agent.id === transferToId)) {
        throw invalidField('employeeId', 'not_available', 'They are not available for calls');
      }
      return this.flow.setControls(tx, call, {
        transferToId,
        held: true,
        deadline: this.clock.in(RING_TIME),
      });
    });
  }

  wrapUp(actor: Actor, id: string, { note, draft }: WrapUp): Promise<CallRow> {
    return this.withOwn(actor, id, async (tx, call) => {
      if (call.employeeId !== actor.id) throw notYours();
      const noted = await this.store.change(tx, call, { wrapUpNote: note });
      return draft ? noted : this.flow.endWrapUp(tx, noted);
    });
  }

  async simulateIncoming(actor: Actor, { lineId, number }: SimulatedCaller): Promise<CallRow> {
    const { db } = this.database;
    const line = await this.lines.active(db, actor.orgId, lineId);
    if (line.sealedTrunk)
      throw invalidField('lineId', 'real_line', 'This line has a trunk; dial it from a phone');
    const caller = readPhone(number ?? '', (await this.organizations.get(db, actor.orgId)).country);
    if (number && !caller) throw notAPhoneNumber(number);
    return this.switchboard.incoming(line, caller ?? '');
  }

  private withOwn(actor: Actor, id: string, work: (tx: Tx, call: CallRow) => Promise<CallRow>) {
    return this.store.inTurn(actor.orgId, async (tx) => {
      const [call] = await this.store.select(tx, ownRecord(calls, actor.orgId, id));
      const isSeen = call && (call.transferToId === actor.id || canSee(actor, scopeOfCall(call)));
      return work(tx, found(isSeen ? call : undefined, 'Call'));
    });
  }

  private whileTalking(
    actor: Actor,
    id: string,
    work: (tx: Tx, call: CallRow) => Promise<CallRow>,
  ) {
    return this.withOwn(actor, id, (tx, call) => {
      if (call.state !== 'connected' || call.employeeId !== actor.id) throw notYours();
      return work(tx, call);
    });
  }
}
