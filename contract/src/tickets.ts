import type { ErrorBody, Timestamp } from './api';
import type { ChannelType } from './channel-types';
import { AnyObject, Instant, Nullable, Numeric, OneOf, Optional, Text, Uuid } from './fields';
import { MAX_ATTACHMENTS } from './files';
import type { TicketFieldValues } from './ticket-fields';

export const TICKET_STATUSES = ['open', 'in_progress', 'pending', 'resolved', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

/** From least to most pressing. */
export const TICKET_PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;
export type TicketPriority = (typeof TICKET_PRIORITIES)[number];

export const TICKET_SOURCES = [
  'agent',
  'conversation',
  'bot',
  'widget',
  'email',
  'import',
] as const;
export type TicketSource = (typeof TICKET_SOURCES)[number];

export const MAX_TICKET_TITLE = 200;
export const MAX_TICKET_TEXT = 20_000;
export const MAX_TICKET_TAGS = 30;
export const MAX_TICKET_FOLLOWERS = 100;
export const MAX_BULK_TICKETS = 100;

export const isSettled = (status: TicketStatus) => status === 'resolved' || status === 'closed';

/** Closed is final; every other move is allowed. */
export function nextStatuses(status: TicketStatus): TicketStatus[] {
  return status === 'closed' ? [] : TICKET_STATUSES.filter((next) => next !== status);
}

export interface SlaClock {
  state: 'running' | 'paused' | 'met' | 'breached';
  /** Null while the clock is stopped. */
  dueAt: Timestamp | null;
}

export interface Ticket {
  id: string;
  orgId: string;
  number: number;
  /** Rises when a field changes, and not with comments. */
  version: number;
  /** Rises with every write; of two copies, the higher one is current. */
  revision: number;
  title: string;
  description: string;
  status: TicketStatus;
  priority: TicketPriority;
  source: TicketSource;
  assigneeId: string | null;
  assigneeName: string | null;
  departmentId: string | null;
  customerId: string | null;
  customerName: string | null;
  conversationId: string | null;
  tags: string[];
  followerIds: string[];
  fields: TicketFieldValues;
  dueAt: Timestamp | null;
  sla: { firstResponse: SlaClock | null; resolution: SlaClock | null };
  /** The earliest of the due time and the running SLA clocks. */
  deadlineAt: Timestamp | null;
  /** The customer wrote last. */
  awaitsReply: boolean;
  mergedIntoId: string | null;
  /** The customer's score, from 1 to 5. */
  rating: number | null;
  firstRespondedAt: Timestamp | null;
  resolvedAt: Timestamp | null;
  closedAt: Timestamp | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export type TicketReference = Pick<Ticket, 'id' | 'number' | 'title' | 'status'>;

export const TICKET_RELATIONS = [
  'related',
  'merged_into',
  'merged_from',
  'follow_up_of',
  'followed_up_by',
] as const;
export type TicketRelation = (typeof TICKET_RELATIONS)[number];

export interface TicketLink extends TicketReference {
  relation: TicketRelation;
}

/** Where a public reply would go. */
export type ReplyRoute =
  | { via: 'conversation'; channelType: ChannelType }
  | { via: 'email'; address: string }
  | { via: 'none' };

export interface TicketContext {
  links: TicketLink[];
  replyRoute: ReplyRoute;
  /** The customer's private page. */
  customerUrl: string | null;
}

export interface SimilarTickets {
  duplicates: TicketReference[];
  resolved: TicketReference[];
}

export const TicketTags = () =>
  Text({ max: 40, list: MAX_TICKET_TAGS, normalize: (tag) => tag.toLowerCase() });

class TicketDetails {
  @Optional() @Text({ max: MAX_TICKET_TEXT, allowEmpty: true }) description?: string;
  @Optional() @OneOf(TICKET_PRIORITIES) priority?: TicketPriority;
  @Optional() @OneOf(TICKET_STATUSES) status?: TicketStatus;
  @Nullable() @Uuid() assigneeId?: string | null;
  @Nullable() @Uuid() departmentId?: string | null;
  @Nullable() @Uuid() customerId?: string | null;
  @Nullable() @Instant() dueAt?: Timestamp | null;
  @Optional() @TicketTags() tags?: string[];
  @Optional() @Uuid({ list: MAX_TICKET_FOLLOWERS }) followerIds?: string[];
  /** Values by custom field id. Fields left out keep their value, and null clears one. */
  @Optional() @AnyObject() fields?: Record<string, unknown>;
}

export class NewTicket extends TicketDetails {
  @Text({ max: MAX_TICKET_TITLE }) title!: string;
  /** Chosen by the sender; repeating it returns the ticket already stored. */
  @Optional() @Uuid() clientId?: string;
  @Nullable() @Uuid() conversationId?: string | null;
  @Optional() @Uuid({ list: MAX_ATTACHMENTS }) attachmentIds?: string[];
}

export class TicketChanges extends TicketDetails {
  @Optional() @Text({ max: MAX_TICKET_TITLE }) title?: string;
  @Optional() @TicketTags() addTags?: string[];
  @Optional() @TicketTags() removeTags?: string[];
  /** The version that was edited; an older one than the ticket's gets 409. */
  @Optional() @Numeric() version?: number;
}

export class BulkTicketChanges {
  @Uuid({ list: MAX_BULK_TICKETS, minItems: 1 }) ids!: string[];
  @Optional() @OneOf(TICKET_STATUSES) status?: TicketStatus;
  @Optional() @OneOf(TICKET_PRIORITIES) priority?: TicketPriority;
  @Nullable() @Uuid() assigneeId?: string | null;
  @Optional() @TicketTags() addTags?: string[];
  @Optional() @TicketTags() removeTags?: string[];
}

export interface BulkTicketResult {
  id: string;
  /** Null when the ticket was changed. */
  error: ErrorBody | null;
}

export class TicketMerge {
  @Uuid() intoId!: string;
}

export class NewTicketLink {
  @Uuid() ticketId!: string;
}

export class SimilarTicketsQuery {
  @Text({ max: MAX_TICKET_TITLE }) title!: string;
  @Optional() @Uuid() customerId?: string;
  @Optional() @Uuid() exceptId?: string;
}
