import { PageQuery, type Timestamp } from './api';
import { E164, Flag, Nested, Nullable, Numeric, OneOf, Optional, Text, Uuid } from './fields';
import { CountryCode, type AgentStatus } from './organization';
import type {} from './socket';

export const CALL_STATES = ['ringing', 'connected', 'ended', 'missed', 'failed'] as const;
export type CallState = (typeof CALL_STATES)[number];

export const CALL_FAILURES = [
  'busy',
  'no_answer',
  'refused',
  'trunk_down',
  'audio_lost',
  'server_stopped',
] as const;
export type CallFailure = (typeof CALL_FAILURES)[number];

export const KEYPAD = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '*', '0', '#'] as const;
export const WRAP_UP_SECONDS = 60;

export const isLive = ({ state }: { state: CallState }) =>
  state === 'ringing' || state === 'connected';

export interface Line {
  id: string;
  orgId: string;
  label: string;
  number: string;
  region: string;
  active: boolean;
  /** Without one the line is simulated. Shown to admins only, and never with its password. */
  trunk: Omit<Trunk, 'password'> | null;
  simulated: boolean;
  /** Who may use it; everyone, if nobody is named. */
  employeeIds: string[];
}

export const mayUseLine = ({ employeeIds }: Pick<Line, 'employeeIds'>, employeeId: string) =>
  employeeIds.length === 0 || employeeIds.includes(employeeId);

export interface Call {
  id: string;
  orgId: string;
  lineId: string;
  /** Who has it, or whom it is ringing. */
  employeeId: string | null;
  employeeName: string | null;
  /** The colleague whom a transfer is ringing. */
  transferToId: string | null;
  customerId: string | null;
  customerName: string | null;
  direction: 'in' | 'out';
  /** Empty if the caller withheld it. */
  remoteNumber: string;
  state: CallState;
  failure: CallFailure | null;
  muted: boolean;
  held: boolean;
  simulated: boolean;
  startedAt: Timestamp;
  connectedAt: Timestamp | null;
  durationSec: number;
  wrapUpUntil: Timestamp | null;
  wrapUpNote: string;
  version: number;
}

/** A call as its own agent gets it, with what their WebRTC needs. */
export interface OwnCall extends Call {
  media: { type: 'offer' | 'answer'; sdp: string } | null;
}

export interface MonitorTile {
  employeeId: string;
  name: string;
  departmentId: string | null;
  status: AgentStatus;
  callConnectedAt: Timestamp | null;
  callIsSimulated: boolean;
  callsToday: number;
}

const sipText = (max: number, pattern: RegExp, message: string) =>
  Text({ max, format: { pattern, code: 'sipText', message } });

export class Trunk {
  @sipText(200, /^[a-z0-9]([a-z0-9.-]*[a-z0-9])?$/i, 'Enter a host name or IPv4 address')
  host!: string;
  @Nullable() @Numeric({ min: 1, max: 65535 }) port?: number | null;
  @Nullable() @sipText(100, /^[\w.+@-]+$/, 'Use only letters, digits and . + @ -') username?:
    string | null;
  /** Left out, the stored one stays as long as the host does. */
  @Nullable() @Text({ max: 200 }) password?: string | null;
}

class LineOptions {
  @Optional() @Text({ max: 80, allowEmpty: true }) region?: string;
  @Optional() @Flag() active?: boolean;
  @Nullable() @Nested(Trunk) trunk?: Trunk | null;
  @Optional() @Uuid({ list: 2000 }) employeeIds?: string[];
}

export class NewLine extends LineOptions {
  @Text({ max: 80 }) label!: string;
  @E164() number!: string;
}

export class LineChanges extends LineOptions {
  @Optional() @Text({ max: 80 }) label?: string;
  @Optional() @E164() number?: string;
}

export class EmployeeLines {
  @Uuid({ list: 200 }) lineIds!: string[];
}

export class DefaultLineChoice {
  @Nullable() @Uuid() lineId?: string | null;
}

export class CallSettings {
  /** Countries that may be dialled besides the organisation's own. */
  @CountryCode({ list: 250 }) dialCountries!: string[];
}

export class CallMedia {
  /** The app's WebRTC description; simulated calls need none. */
  @Optional() @Text({ max: 20_000 }) sdp?: string;
}

export class NewCall extends CallMedia {
  /** Repeating it returns the call already placed. */
  @Optional() @Uuid() clientId?: string;
  @Uuid() lineId!: string;
  @Text({ max: 40 }) number!: string;
  @Nullable() @Uuid() customerId?: string | null;
}

export class CallControls {
  @Optional() @Flag() muted?: boolean;
  @Optional() @Flag() held?: boolean;
}

export class KeyPress {
  @OneOf(KEYPAD) key!: (typeof KEYPAD)[number];
}

export class CallTransfer {
  @Uuid() employeeId!: string;
}

export class WrapUp {
  @Text({ max: 5000, allowEmpty: true }) note!: string;
  /** Keeps the note so far, without ending the wrap-up. */
  @Optional() @Flag() draft?: boolean;
}

export class SimulatedCaller {
  @Uuid() lineId!: string;
  /** Withheld, if left out. */
  @Nullable() @Text({ max: 40 }) number?: string | null;
}

export class CallQuery extends PageQuery {
  @Optional() @Uuid() customerId?: string;
  @Optional() @OneOf(CALL_STATES) state?: CallState;
}

declare module './socket' {
  interface ServerEvents {
    'call.incoming': OwnCall;
    /** To those who have, or just had, a part in the call. */
    'call.updated': OwnCall;
    'call.ended': Call;
    'monitor.tile': MonitorTile;
  }
}
