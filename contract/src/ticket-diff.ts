import {
  TRACKED_TICKET_FIELDS,
  type ChangedValue,
  type FieldChange,
  type TrackedTicketField,
} from './ticket-events';
import type { TicketFieldValues } from './ticket-fields';

export type TrackedValues = Record<TrackedTicketField, string | string[] | Date | null> & {
  fields: TicketFieldValues;
};

const plain = (value: ChangedValue | Date | undefined): ChangedValue =>
  value instanceof Date ? value.toISOString() : (value ?? null);

function isSame(from: ChangedValue, to: ChangedValue): boolean {
  if (!Array.isArray(from) || !Array.isArray(to)) return from === to;
  return from.length === to.length && from.every((member) => to.includes(member));
}

/** Every field that differs. The order of tags and followers means nothing. */
export function diffTickets(before: TrackedValues, after: TrackedValues): FieldChange[] {
  const customIds = Object.keys({ ...before.fields, ...after.fields });
  return [
    ...TRACKED_TICKET_FIELDS.map((field) => ({
      field,
      from: plain(before[field]),
      to: plain(after[field]),
    })),
    ...customIds.map((id) => ({
      field: `fields.${id}` as const,
      from: plain(before.fields[id]),
      to: plain(after.fields[id]),
    })),
  ].filter(({ from, to }) => !isSame(from, to));
}

export function union<Member>(...lists: (readonly Member[] | undefined)[]): Member[] {
  return [...new Set(lists.flatMap((list) => list ?? []))];
}
