import { SearchQuery, type Timestamp } from './api';
import { ContactDetails, type Contact } from './customers';
import { Flag, Nullable, OneOf, Optional, Text, Uuid } from './fields';

export const LEAD_STAGES = ['new', 'contacted', 'qualified', 'converted', 'lost'] as const;
export type LeadStage = (typeof LEAD_STAGES)[number];

/** Only Convert sets `converted`. */
export const CHOSEN_STAGES = ['new', 'contacted', 'qualified', 'lost'] as const;
export const STATS_DAYS = [7, 30, 90] as const;

export interface Lead extends Contact {
  source: string;
  stage: LeadStage;
  convertedCustomerId: string | null;
  updatedAt: Timestamp;
}

class LeadDetails extends ContactDetails {
  @Optional() @Text({ max: 60, allowEmpty: true }) source?: string;
  @Optional() @OneOf(CHOSEN_STAGES) stage?: (typeof CHOSEN_STAGES)[number];
}

export class NewLead extends LeadDetails {
  @Text({ max: 120 }) name!: string;
}

export class LeadChanges extends LeadDetails {
  @Optional() @Text({ max: 120 }) name?: string;
}

export class LeadQuery extends SearchQuery {
  @Optional() @OneOf(LEAD_STAGES) stage?: LeadStage;
}

export class Conversion {
  /** Links the lead to this customer instead of creating one. */
  @Nullable() @Uuid() customerId?: string | null;
}

export class LeadSettings {
  @Text({ max: 60, list: 100 }) sources!: string[];
  /** Gives leads that arrive without an owner to the active agents in turn. */
  @Flag() autoAssign!: boolean;
}

export class LeadStatsQuery {
  @Optional() @OneOf(STATS_DAYS) days?: (typeof STATS_DAYS)[number];
}

/** Of the leads created in the period. */
export interface LeadStats {
  days: number;
  total: number;
  byStage: Record<LeadStage, number>;
  bySource: { source: string; count: number }[];
  /** From 0 to 1; null if there were no leads. */
  conversionRate: number | null;
}
