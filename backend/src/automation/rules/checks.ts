import {
  CONDITION_FIELDS,
  CUSTOM_FIELD_OPERATORS,
  customFieldIdOf,
  MACRO_ACTION_TYPES,
  ME,
  NOTIFY_GROUPS,
  takesValue,
  type Action,
  type Condition,
  type MacroInput,
  type Operator,
  type RuleInput,
} from '@contact-center/contract/automation';
import {
  FIELD_VALUE_PROBLEMS,
  readFieldValue,
  type TicketField,
} from '@contact-center/contract/ticket-fields';
import {
  TICKET_PRIORITIES,
  TICKET_SOURCES,
  TICKET_STATUSES,
  TicketChanges,
} from '@contact-center/contract/tickets';
import { validateInput, type FieldProblem } from '@contact-center/contract/validate';
import { splitWords } from './conditions';

/** What an organisation's rules and macros may refer to. */
export interface References {
  employeeIds: string[];
  departmentIds: string[];
  webhookIds: string[];
  fields: TicketField[];
}

/** The member that is wrong, and why. */
type Fault = [member: string, problem: FieldProblem] | undefined;
export type Problems = Record<string, FieldProblem>;

const REQUIRED = { code: 'required', message: 'This is required' };
const NOT_LISTED = { code: 'oneOf', message: 'Choose one of the listed values' };
const RULES_ONLY = { code: 'rules_only', message: 'Only rules can do this' };
const NEEDS_UPDATE = {
  code: 'needs_update',
  message: 'Only a rule that runs on updates sees changes',
};
const NEEDS_COMMENT = {
  code: 'needs_comment',
  message: 'Only a rule that runs on updates or replies sees a comment',
};

const among = (member: string, allowed: readonly string[], given?: string | null): Fault =>
  allowed.includes(given ?? '') ? undefined : [member, NOT_LISTED];

const fitting = (field: TicketField, value?: string): Fault =>
  readFieldValue(field, value) === undefined
    ? ['value', { code: `bad_field_${field.type}`, message: FIELD_VALUE_PROBLEMS[field.type] }]
    : undefined;

function conditionFault({ field, operator, value }: Condition, known: References): Fault {
  const custom = known.fields.find(({ id }) => id === customFieldIdOf(field));
  const builtIn = new Map<string, readonly Operator[]>(Object.entries(CONDITION_FIELDS));
  const operators = custom ? CUSTOM_FIELD_OPERATORS[custom.type] : builtIn.get(field);
  if (!operators) return ['field', NOT_LISTED];
  const misfit = among('operator', operators, operator);
  if (misfit || !takesValue(operator)) return misfit;
  if (splitWords(value).length === 0) return ['value', REQUIRED];
  if (custom) return fitting(custom, value);
  const choices: Record<string, readonly string[]> = {
    status: TICKET_STATUSES,
    priority: TICKET_PRIORITIES,
    source: TICKET_SOURCES,
    assigneeId: known.employeeIds,
    departmentId: known.departmentIds,
  };
  return choices[field] && among('value', choices[field], value);
}

function actionFault({ type, target, value }: Action, known: References, inMacro: boolean): Fault {
  const hasText: Fault = value ? undefined : ['value', REQUIRED];
  if (inMacro && among('type', MACRO_ACTION_TYPES, type)) return ['type', RULES_ONLY];
  switch (type) {
    case 'status':
      return among('value', TICKET_STATUSES, value);
    case 'priority':
      return among('value', TICKET_PRIORITIES, value);
    case 'assign':
      return among('target', ['', ...(inMacro ? [ME] : []), ...known.employeeIds], target);
    case 'department':
    case 'round_robin':
      return among('target', ['', ...known.departmentIds], target);
    case 'add_tags':
    case 'remove_tags': {
      const { problems } = validateInput(TicketChanges, { tags: splitWords(value) });
      return problems?.tags ? ['value', problems.tags] : hasText;
    }
    case 'field': {
      const field = known.fields.find(({ id }) => id === target);
      return field ? fitting(field, value) : among('target', [], target);
    }
    case 'notify':
      return among('target', [...NOTIFY_GROUPS, ...known.employeeIds], target) ?? hasText;
    case 'webhook':
      return among('target', known.webhookIds, target);
    case 'reply':
    case 'note':
      return hasText;
  }
}

function byPath(list: string, faults: Fault[]): Problems {
  return Object.fromEntries(
    faults.flatMap((fault, index) => (fault ? [[`${list}.${index}.${fault[0]}`, fault[1]]] : [])),
  );
}

export function macroProblems({ actions }: MacroInput, known: References): Problems {
  return byPath(
    'actions',
    actions.map((action) => actionFault(action, known, true)),
  );
}

export function ruleProblems(rule: RuleInput, known: References): Problems {
  const { trigger, afterMinutes, conditions = [], actions } = rule;
  const neverHolds = ({ field, operator }: Condition): Fault => {
    if (operator === 'changed' && trigger !== 'updated') {
      return ['operator', NEEDS_UPDATE];
    }
    const hasComment = trigger === 'updated' || trigger === 'customer_replied';
    return field === 'comment' && !hasComment ? ['field', NEEDS_COMMENT] : undefined;
  };
  return {
    ...(trigger === 'elapsed' && !afterMinutes && { afterMinutes: REQUIRED }),
    ...byPath(
      'conditions',
      conditions.map((condition) => conditionFault(condition, known) ?? neverHolds(condition)),
    ),
    ...byPath(
      'actions',
      actions.map((action) => actionFault(action, known, false)),
    ),
  };
}

/** Spells custom values as tickets store them, so that 2027/1/5 compares as 2027-01-05. */
export function withStoredValues(conditions: Condition[], fields: TicketField[]): Condition[] {
  return conditions.map((condition) => {
    const field = fields.find(({ id }) => id === customFieldIdOf(condition.field));
    const stored = field && readFieldValue(field, condition.value);
    return stored == null ? condition : { ...condition, value: String(stored) };
  });
}
