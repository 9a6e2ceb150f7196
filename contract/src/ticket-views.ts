import { Transform } from 'class-transformer';
import { MAX_PAGE_SIZE } from './api';
import { Flag, Nested, Numeric, OneOf, Optional, Text, Uuid } from './fields';
import {
  TICKET_PRIORITIES,
  TICKET_STATUSES,
  type TicketPriority,
  type TicketStatus,
} from './tickets';

/** Every view but `all` leaves out resolved and closed tickets. */
export const TICKET_VIEWS = ['mine', 'unassigned', 'due_soon', 'overdue', 'all'] as const;
export type TicketView = (typeof TICKET_VIEWS)[number];

export const TICKET_SORTS = ['newest', 'oldest', 'updated', 'priority', 'deadline'] as const;
export type TicketSort = (typeof TICKET_SORTS)[number];

export const DUE_SOON_HOURS = 24;
/** Counting stops here, so a count of this size means "at least". */
export const MAX_TICKET_COUNT = 1000;
export const MAX_SAVED_FILTERS = 30;

export const FIELD_OPERATORS = ['is', 'min', 'max'] as const;
export type FieldOperator = (typeof FIELD_OPERATORS)[number];

/** In a query string, a list arrives as one text. */
const ListFrom = (read: (text: string) => string[]) =>
  Transform(({ value }: { value: unknown }) => (typeof value === 'string' ? read(value) : value));
const CommaSeparated = () => ListFrom((text) => text.split(','));

export class TicketFilter {
  @Optional() @OneOf(TICKET_VIEWS) view?: TicketView;
  @Optional() @OneOf(TICKET_STATUSES, { list: 5 }) @CommaSeparated() status?: TicketStatus[];
  @Optional() @OneOf(TICKET_PRIORITIES, { list: 4 }) @CommaSeparated() priority?: TicketPriority[];
  @Optional() @Uuid() assigneeId?: string;
  @Optional() @Uuid() departmentId?: string;
  @Optional() @Uuid() customerId?: string;
  @Optional() @Uuid() conversationId?: string;
  @Optional() @Text({ max: 40, normalize: (tag) => tag.toLowerCase() }) tag?: string;
  /** Conditions on custom fields, each `<field id>:<is|min|max>:<value>`. */
  @Optional() @Text({ max: 600, list: 10 }) @ListFrom((text) => [text]) field?: string[];
  /** A ticket's number, words of its text, or its customer. */
  @Optional() @Text({ max: 200, allowEmpty: true }) q?: string;
  @Optional() @OneOf(TICKET_SORTS) sort?: TicketSort;
}

export class TicketQuery extends TicketFilter {
  @Optional() @Text({ max: 500 }) cursor?: string;
  @Optional() @Numeric({ min: 1, max: MAX_PAGE_SIZE }) limit?: number;
}

export interface FieldCondition {
  fieldId: string;
  operator: FieldOperator;
  value: string;
}

export const writeFieldCondition = ({ fieldId, operator, value }: FieldCondition) =>
  `${fieldId}:${operator}:${value}`;

export function readFieldCondition(text: string): FieldCondition | undefined {
  const [fieldId = '', named, ...value] = text.split(':');
  const operator = FIELD_OPERATORS.find((known) => known === named);
  return operator && { fieldId, operator, value: value.join(':') };
}

/** The filter as a query string, with a list's members repeated under its name. */
export function ticketQueryString(query: TicketQuery): string {
  return (Object.entries(query) as [string, string | number | string[] | undefined][])
    .flatMap(([name, value]) =>
      [value ?? []].flat().map((member) => `${name}=${encodeURIComponent(member)}`),
    )
    .join('&');
}

export interface SavedTicketFilter {
  id: string;
  name: string;
  ownerId: string;
  shared: boolean;
  filter: TicketFilter;
}

export class NewSavedTicketFilter {
  @Text({ max: 60 }) name!: string;
  @Optional() @Flag() shared?: boolean;
  @Nested(TicketFilter) filter!: TicketFilter;
}

export interface TicketCounts {
  views: Record<TicketView, number>;
  /** By saved filter id. */
  filters: Record<string, number>;
}
