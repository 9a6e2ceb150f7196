import type { CallFailure, Trunk } from '@contact-center/contract/calls';
import { Job } from '../platform/jobs/jobs';

/** What the server asks of a call's far side, once the change that it stands for has committed. */
export type TelephonyCommand = { callId: string } & (
  | { action: 'dial'; lineId: string; number: string; sdp?: string }
  | { action: 'answer'; sdp?: string }
  /** Moves the audio to another app: a colleague's, or the same one after a reload. */
  | { action: 'join'; sdp?: string }
  | { action: 'control'; muted: boolean; held: boolean }
  | { action: 'press'; key: string }
  | { action: 'hangUp' }
);

export interface TrunkLine {
  id: string;
  number: string;
  trunk: Trunk;
}

/** What the far side did. A report may come twice. */
export interface TelephonyReports {
  answered(callId: string): Promise<void>;
  /** The answer to the offer that the app made. */
  described(callId: string, sdp: string): Promise<void>;
  ended(callId: string, failure?: CallFailure): Promise<void>;
}

export const SimulatedPickUp = new Job<{ callId: string }>('call.simulated-pick-up');
