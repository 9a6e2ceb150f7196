import { diffTickets } from '@contact-center/contract/ticket-diff';
import type { Ticket, TicketChanges } from '@contact-center/contract/tickets';

const CUSTOM = 'fields.';

/** An emptied box and an unticked checkbox are no value; a number comes back from its box as text. */
function asStored(typed: unknown, stored: unknown): unknown {
  if (typed === '' || typed === false || typed === undefined) return null;
  return typeof stored === 'number' && typed === String(stored) ? stored : typed;
}

/** Only what the user changed, so that saving never writes back an old value of something else. */
export function editsOf(base: Ticket, typed: TicketChanges): TicketChanges {
  const fields = Object.fromEntries(
    Object.entries(typed.fields ?? base.fields).map(([id, value]) => [
      id,
      asStored(value, base.fields[id]),
    ]),
  );
  const edits: TicketChanges = {};
  for (const { field, to } of diffTickets(base, { ...base, ...typed, fields } as Ticket)) {
    if (field.startsWith(CUSTOM))
      edits.fields = { ...edits.fields, [field.slice(CUSTOM.length)]: to };
    else Object.assign(edits, { [field]: to });
  }
  return edits;
}
