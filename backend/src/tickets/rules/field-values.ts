import {
  FIELD_VALUE_PROBLEMS,
  missingToResolve,
  readFieldValue,
  type TicketField,
  type TicketFieldValues,
} from '@contact-center/contract/ticket-fields';
import { invalidField, Refusal } from '../../platform/errors';

export function withFieldValues(
  fields: TicketField[],
  current: TicketFieldValues,
  typed: Record<string, unknown> = {},
): TicketFieldValues {
  const values = { ...current };
  for (const [id, given] of Object.entries(typed)) {
    // A value whose choice or field has since been removed may stay as it is.
    if (given === current[id]) continue;
    const field = fields.find((field) => field.id === id);
    if (!field) throw invalidField('fields', 'unknown_field', 'There is no such custom field');
    const value = readFieldValue(field, given);
    if (value === undefined) {
      const problem = `${field.label}: ${FIELD_VALUE_PROBLEMS[field.type]}`;
      throw invalidField(`fields.${id}`, `bad_field_${field.type}`, problem);
    }
    if (value === null) delete values[id];
    else values[id] = value;
  }
  return values;
}

export function mustBeResolvable(fields: TicketField[], values: TicketFieldValues): void {
  const missing = missingToResolve(fields, values);
  if (missing.length === 0) return;
  const labels = missing.map(({ label }) => label).join(', ');
  throw new Refusal(422, {
    code: 'required_to_resolve',
    message: `Fill in ${labels} before resolving`,
    params: { labels },
    fields: Object.fromEntries(missing.map(({ id }) => [`fields.${id}`, 'Needed to resolve'])),
  });
}
