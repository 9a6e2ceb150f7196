import {
  customFieldIdOf,
  type Condition,
  type ConditionField,
  type Operator,
  type TicketRule,
} from '@contact-center/contract/automation';
import type { TicketFieldValues } from '@contact-center/contract/ticket-fields';
import { TICKET_PRIORITIES } from '@contact-center/contract/tickets';

type Fact = string | number | boolean | string[] | Date | null | undefined;

export type TicketFacts = Record<Exclude<ConditionField, 'comment'>, Fact> & {
  fields: TicketFieldValues;
};

/** What set a rule off. */
export interface Occasion {
  changed: (field: string) => boolean;
  comment?: string;
  /** The message came from a machine, such as an out-of-office reply. */
  byMachine?: boolean;
}

const fold = (text: string) => text.normalize('NFKC').toLowerCase();

export const splitWords = (text = '') =>
  text
    .split(/[,，、]/)
    .map((word) => word.trim())
    .filter(Boolean);

function factOf(field: string, ticket: TicketFacts, { comment }: Occasion): Fact {
  const customId = customFieldIdOf(field);
  if (customId) return ticket.fields[customId];
  return field === 'comment' ? comment : ticket[field as Exclude<ConditionField, 'comment'>];
}

const isEmpty = (fact: Fact) =>
  fact == null || fact === '' || (Array.isArray(fact) && !fact.length);

function contains(fact: Fact, value: string): boolean {
  const among = Array.isArray(fact) ? fact.map(fold) : fold(String(fact ?? ''));
  return splitWords(fold(value)).some((word) => among.includes(word));
}

/** Below, at or above zero; NaN, which fails every comparison, where the ticket has no value. */
function compare(fact: Fact, value: string, field: string): number {
  if (typeof fact === 'number') return fact - Number(value);
  if (typeof fact !== 'string') return NaN;
  const ranks: readonly string[] = TICKET_PRIORITIES;
  if (field === 'priority') return ranks.indexOf(fact) - ranks.indexOf(value);
  return fold(fact) === fold(value) ? 0 : fact < value ? -1 : 1;
}

type Test = (fact: Fact, value: string, field: string) => boolean;

const TESTS: Record<Exclude<Operator, 'changed'>, Test> = {
  is: (...given) => compare(...given) === 0,
  is_not: (...given) => compare(...given) !== 0,
  at_least: (...given) => compare(...given) >= 0,
  at_most: (...given) => compare(...given) <= 0,
  contains,
  lacks: (fact, value) => !contains(fact, value),
  empty: isEmpty,
  present: (fact) => !isEmpty(fact),
};

export function holds(condition: Condition, ticket: TicketFacts, occasion: Occasion): boolean {
  const { field, operator, value = '' } = condition;
  if (operator === 'changed') return occasion.changed(field);
  return TESTS[operator](factOf(field, ticket, occasion), value, field);
}

/** A rule with no conditions always matches. */
export function matches(
  { match, conditions }: Pick<TicketRule, 'match' | 'conditions'>,
  ticket: TicketFacts,
  occasion: Occasion,
): boolean {
  const test = (condition: Condition) => holds(condition, ticket, occasion);
  return match === 'any' && conditions.length > 0 ? conditions.some(test) : conditions.every(test);
}
