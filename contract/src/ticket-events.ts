import { PageQuery, type Timestamp } from './api';
import { Flag, Numeric, OneOf, Optional, Text, Uuid } from './fields';
import { MAX_ATTACHMENTS, type Attachment } from './files';
import type { DeliveryState } from './messages';
import type {} from './socket';
import type { TicketFieldValue } from './ticket-fields';
import { MAX_TICKET_TEXT, type Ticket, type TicketRelation } from './tickets';

export const TICKET_EVENT_KINDS = [
  'created',
  'comment',
  'acknowledgement',
  'status',
  'change',
  'link',
  'unlink',
  'alert',
  'rule',
  'rating',
] as const;
export type TicketEventKind = (typeof TICKET_EVENT_KINDS)[number];

export const TICKET_ACTOR_KINDS = ['employee', 'customer', 'rule', 'bot', 'system'] as const;
export type TicketActorKind = (typeof TICKET_ACTOR_KINDS)[number];

export const TICKET_ALERTS = [
  'first_response_warning',
  'first_response_breach',
  'resolution_warning',
  'resolution_breach',
  'overdue',
] as const;
export type TicketAlert = (typeof TICKET_ALERTS)[number];

export const TRACKED_TICKET_FIELDS = [
  'title',
  'description',
  'status',
  'priority',
  'assigneeId',
  'departmentId',
  'customerId',
  'dueAt',
  'tags',
  'followerIds',
] as const;
export type TrackedTicketField = (typeof TRACKED_TICKET_FIELDS)[number];

export type ChangedValue = TicketFieldValue | string[] | null;

export interface FieldChange {
  field: TrackedTicketField | `fields.${string}`;
  from: ChangedValue;
  to: ChangedValue;
}

/** What an event carries besides its text; which members it has follows from its kind. */
export interface TicketEventDetails {
  changes?: FieldChange[];
  link?: { id: string; number: number; relation: TicketRelation };
  alert?: TicketAlert;
  rating?: number;
  mentionIds?: string[];
  /** The macro that the person ran. */
  macro?: string;
  /** The channel type that carried a public comment, or `page`. */
  via?: string;
  /** Sent by a machine, such as an out-of-office reply. */
  automatic?: boolean;
  /** The earlier mail that an answer quoted. */
  quoted?: string;
  /** The number of the merged ticket on which it happened. */
  fromNumber?: number;
}

export interface TicketEvent extends TicketEventDetails {
  id: string;
  ticketId: string;
  /** Orders a ticket's timeline; it has gaps. */
  position: number;
  clientId: string | null;
  kind: TicketEventKind;
  actorKind: TicketActorKind;
  actorId: string | null;
  actorName: string | null;
  text: string;
  /** Whether the customer can read it. */
  public: boolean;
  attachments: Attachment[];
  /** Set on public replies. */
  deliveryState: DeliveryState | null;
  deliveryError: string | null;
  at: Timestamp;
}

export class NewTicketComment {
  @Text({ max: MAX_TICKET_TEXT }) text!: string;
  @Optional() @Flag() public?: boolean;
  /** Chosen by the sender; repeating it returns the comment already stored. */
  @Optional() @Uuid() clientId?: string;
  @Optional() @Uuid({ list: MAX_ATTACHMENTS }) attachmentIds?: string[];
  @Optional() @Uuid({ list: 20 }) mentionIds?: string[];
}

/** What the forms on the customer's page post: a reply or a rating. */
export class TicketPagePost {
  @Optional() @Text({ max: MAX_TICKET_TEXT }) text?: string;
  @Optional() @Uuid() clientId?: string;
  @Optional() @Numeric({ min: 1, max: 5 }) rating?: number;
}

/** Pages run from the oldest event, or from the newest with `latest`; each is oldest first. */
export class TicketEventQuery extends PageQuery {
  @Optional() @Flag() latest?: boolean;
}

export const VIEWING_STATES = ['arrived', 'viewing', 'typing', 'left'] as const;
export type ViewingState = (typeof VIEWING_STATES)[number];

/** An open ticket screen reports itself this often; after two silent rounds it counts as gone. */
export const VIEWING_INTERVAL_MS = 15_000;

export class TicketViewing {
  @OneOf(VIEWING_STATES) state!: ViewingState;
}

declare module './socket' {
  interface ServerEvents {
    /** `events` are the timeline entries that this write added or altered. */
    'ticket.updated': { ticket: Ticket; events: TicketEvent[] };
    /** The receiver may no longer see it. */
    'ticket.removed': { id: string };
    'ticket.viewing': { ticketId: string; employeeId: string; name: string; state: ViewingState };
  }
}
