import { Flag, Nullable, Numeric, OneOf, Optional, Text, Uuid } from './fields';
import { TICKET_PRIORITIES, type TicketPriority } from './tickets';

const MAX_SLA_MINUTES = 90 * 24 * 60;
export const DEFAULT_WARNING_PERCENT = 80;

/** A null department or priority stands for any. */
export interface SlaPolicy {
  id: string;
  name: string;
  departmentId: string | null;
  priority: TicketPriority | null;
  firstResponseMinutes: number | null;
  resolutionMinutes: number | null;
  /** The share of a target after which its warning goes out. */
  warningPercent: number;
  /** Counts every minute instead of business minutes. */
  aroundTheClock: boolean;
}

export class SlaPolicyInput {
  @Text({ max: 80 }) name!: string;
  @Nullable() @Uuid() departmentId?: string | null;
  @Nullable() @OneOf(TICKET_PRIORITIES) priority?: TicketPriority | null;
  @Nullable() @Numeric({ min: 1, max: MAX_SLA_MINUTES }) firstResponseMinutes?: number | null;
  @Nullable() @Numeric({ min: 1, max: MAX_SLA_MINUTES }) resolutionMinutes?: number | null;
  @Optional() @Numeric({ min: 10, max: 99 }) warningPercent?: number;
  @Optional() @Flag() aroundTheClock?: boolean;
}

export interface TicketSettings {
  /** How long a resolved ticket waits before it closes itself. */
  autoCloseDays: number;
  /** Whether a new ticket's customer is sent its number and their private link. */
  acknowledge: boolean;
}

export const DEFAULT_TICKET_SETTINGS: TicketSettings = { autoCloseDays: 7, acknowledge: true };

export class TicketSettingsChanges {
  @Optional() @Numeric({ min: 1, max: 365 }) autoCloseDays?: number;
  @Optional() @Flag() acknowledge?: boolean;
}
