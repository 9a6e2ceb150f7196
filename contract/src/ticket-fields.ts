import { Flag, OneOf, Optional, Text } from './fields';
import { storableText } from './text';

export const TICKET_FIELD_TYPES = ['text', 'number', 'date', 'choice', 'checkbox'] as const;
export type TicketFieldType = (typeof TICKET_FIELD_TYPES)[number];

export const MAX_TICKET_FIELDS = 50;
const MAX_FIELD_TEXT = 500;

/** A date is `YYYY-MM-DD`. An unticked checkbox has no value. */
export type TicketFieldValue = string | number | boolean;
export type TicketFieldValues = Record<string, TicketFieldValue>;

export interface TicketField {
  id: string;
  label: string;
  type: TicketFieldType;
  choices: string[];
  requiredToResolve: boolean;
}

class TicketFieldOptions {
  @Optional() @Text({ max: 80, list: 200 }) choices?: string[];
  @Optional() @Flag() requiredToResolve?: boolean;
}

export class NewTicketField extends TicketFieldOptions {
  @Text({ max: 60 }) label!: string;
  @OneOf(TICKET_FIELD_TYPES) type!: TicketFieldType;
}

export class TicketFieldChanges extends TicketFieldOptions {
  @Optional() @Text({ max: 60 }) label?: string;
}

export const FIELD_VALUE_PROBLEMS: Record<TicketFieldType, string> = {
  text: `Enter text of at most ${MAX_FIELD_TEXT} characters`,
  number: 'Enter a number like 1250.5',
  date: 'Enter a date like 2027-01-31',
  choice: 'Choose one of the listed values',
  checkbox: 'Must be yes or no',
};

function readDate(text: string): string | undefined {
  const [, year, month, day] = /^(\d{4})[-/.年](\d\d?)[-/.月](\d\d?)日?$/.exec(text) ?? [];
  if (!year || !month || !day) return undefined;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return new Date(date).toJSON()?.startsWith(date) ? date : undefined;
}

function readCheckbox(text: string): true | null | undefined {
  if (/^(true|yes|y|1|x|是)$/i.test(text)) return true;
  return /^(false|no|n|0|否)$/i.test(text) ? null : undefined;
}

/** The stored form of a typed value: null when it is empty, undefined when it does not fit. */
export function readFieldValue(
  field: Pick<TicketField, 'type' | 'choices'>,
  typed: unknown,
): TicketFieldValue | null | undefined {
  if (typed === null || typed === undefined) return null;
  if (typeof typed !== 'string' && typeof typed !== 'number' && typeof typed !== 'boolean') {
    return undefined;
  }
  const text = storableText(String(typed)).trim();
  if (!text) return null;
  switch (field.type) {
    case 'text':
      return text.length <= MAX_FIELD_TEXT ? text : undefined;
    case 'number':
      return /^-?\d{1,15}(\.\d{1,25})?(e-\d{1,3})?$/.test(text) ? Number(text) : undefined;
    case 'date':
      return readDate(text);
    case 'choice':
      return field.choices.find((choice) => choice.toLowerCase() === text.toLowerCase());
    case 'checkbox':
      return readCheckbox(text);
  }
}

export function missingToResolve(fields: TicketField[], values: TicketFieldValues): TicketField[] {
  return fields.filter((field) => field.requiredToResolve && values[field.id] === undefined);
}
