import type { ChannelType } from './channel-types';
import type { HandoffReason } from './conversations';
import { Numeric, Optional, Rule, Text, Uuid } from './fields';

export const MAX_REPORT_DAYS = 366;
export const DEFAULT_REPORT_DAYS = 30;

const isDay = (text: string) =>
  /^2\d{3}-\d\d-\d\d$/.test(text) && Boolean(new Date(text).toJSON()?.startsWith(text));

const Day = (): PropertyDecorator => (target, key) => {
  Text({ max: 10 })(target, key);
  Rule('day', 'Enter a date like 2027-01-31', isDay)(target, key);
};

/** Days on the organisation's clock, both included. Without them, the last `days` up to today. */
export class ReportQuery {
  @Optional() @Day() from?: string;
  @Optional() @Day() to?: string;
  @Optional() @Numeric({ min: 1, max: MAX_REPORT_DAYS }) days?: number;
  @Optional() @Uuid() departmentId?: string;
}

export interface ReportPeriod {
  from: string;
  to: string;
  timeZone: string;
}

/** Times are medians in seconds, rates run from 0 to 1, and null means nothing to measure. */
export interface ServiceFigures {
  count: number;
  firstResponseSeconds: number | null;
  resolutionSeconds: number | null;
  averageRating: number | null;
}

/** One agent's or department's figures; the id and name are null for those with none. */
export type Breakdown<Figures> = (Figures & { id: string | null; name: string | null })[];

interface Report<Figures> {
  period: ReportPeriod;
  total: Figures;
  /** How many gave each score, from 1 to 5. */
  ratings: number[];
  byAgent: Breakdown<Figures>;
  byDepartment: Breakdown<Figures>;
}

/** Covers the conversations that began in the period. */
export interface ConversationReport extends Report<ServiceFigures> {
  byDay: { day: string; count: number }[];
  /** From 0 to 23 o'clock. */
  byHour: number[];
  byChannel: { type: ChannelType; count: number }[];
  /** Of the bot's finished conversations, the share that closed without a person. */
  botResolutionRate: number | null;
  handoffs: { reason: HandoffReason; count: number }[];
}

export interface TicketFigures extends ServiceFigures {
  /** Of the SLA targets that were met or missed, the share met. */
  slaMetRate: number | null;
  /** Of the tickets that were ever resolved, the share opened again. */
  reopenRate: number | null;
}

/** The upper bounds of the backlog's age bands; a last band holds the rest. */
export const BACKLOG_AGE_DAYS = [1, 3, 7, 30] as const;

/** Figures cover the tickets created in the period; the backlog is today's. */
export interface TicketReport extends Report<TicketFigures> {
  byDay: { day: string; created: number; resolved: number }[];
  backlogByAge: number[];
}
