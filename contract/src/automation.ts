import type { Timestamp } from './api';
import { Flag, Nested, Nullable, Numeric, OneOf, Optional, Text, Uuid } from './fields';

export const MAX_RULES = 100;
export const MAX_MACROS = 200;
export const MAX_STEPS = 20;
const MAX_ACTION_TEXT = 5000;

export const RULE_TRIGGERS = ['created', 'updated', 'customer_replied', 'elapsed'] as const;
export type RuleTrigger = (typeof RULE_TRIGGERS)[number];

/** The moments from which an `elapsed` rule counts. */
export const RULE_ANCHORS = ['createdAt', 'statusChangedAt', 'updatedAt'] as const;
export type RuleAnchor = (typeof RULE_ANCHORS)[number];

export const OPERATORS = [
  'is',
  'is_not',
  'contains',
  'lacks',
  'at_least',
  'at_most',
  'empty',
  'present',
  'changed',
] as const;
export type Operator = (typeof OPERATORS)[number];

export const takesValue = (operator: Operator) =>
  !['empty', 'present', 'changed'].includes(operator);

const OPTIONAL_CHOICE = ['is', 'is_not', 'empty', 'present', 'changed'] as const;
const RANGE = ['is', 'at_least', 'at_most', 'empty', 'present', 'changed'] as const;

/** What a condition can look at, with its operators. `comment` is the text that set the rule off. */
export const CONDITION_FIELDS = {
  status: ['is', 'is_not', 'changed'],
  priority: ['is', 'is_not', 'at_least', 'at_most', 'changed'],
  assigneeId: OPTIONAL_CHOICE,
  departmentId: OPTIONAL_CHOICE,
  source: ['is', 'is_not'],
  tags: ['contains', 'lacks', 'empty', 'present', 'changed'],
  title: ['contains', 'lacks'],
  description: ['contains', 'lacks', 'empty'],
  comment: ['contains', 'lacks'],
  firstRespondedAt: ['empty', 'present'],
} as const satisfies Record<string, readonly Operator[]>;
export type ConditionField = keyof typeof CONDITION_FIELDS;

/** By the type of a custom field, which conditions name as `fields.<id>`. */
export const CUSTOM_FIELD_OPERATORS = {
  text: ['contains', 'lacks', ...OPTIONAL_CHOICE],
  number: RANGE,
  date: RANGE,
  choice: OPTIONAL_CHOICE,
  checkbox: ['present', 'empty', 'changed'],
} as const satisfies Record<string, readonly Operator[]>;

export const CUSTOM_FIELD_PREFIX = 'fields.';

export const customFieldIdOf = (field: string) =>
  field.startsWith(CUSTOM_FIELD_PREFIX) ? field.slice(CUSTOM_FIELD_PREFIX.length) : undefined;

export class Condition {
  @Text({ max: 60 }) field!: string;
  @OneOf(OPERATORS) operator!: Operator;
  /** `contains` and `lacks` take several, separated by commas; one of them is enough. */
  @Optional() @Text({ max: 500, allowEmpty: true }) value?: string;
}

export const MACRO_ACTION_TYPES = [
  'status',
  'priority',
  'assign',
  'department',
  'add_tags',
  'remove_tags',
  'field',
  'reply',
  'note',
] as const;
export const ACTION_TYPES = [...MACRO_ACTION_TYPES, 'round_robin', 'notify', 'webhook'] as const;
export type ActionType = (typeof ACTION_TYPES)[number];

/** As a macro's assignee: the person who runs it. */
export const ME = 'me';
export const NOTIFY_GROUPS = ['assignee', 'followers', 'supervisors'] as const;

export class Action {
  @OneOf(ACTION_TYPES) type!: ActionType;
  /**
   * The id of the employee, department, custom field or webhook, or a group to notify. Left out,
   * `assign` and `department` clear theirs, and `round_robin` takes the ticket's department.
   */
  @Nullable() @Text({ max: 60 }) target?: string | null;
  /** The status, the priority, tags separated by commas, the field's value, or a text. */
  @Optional() @Text({ max: MAX_ACTION_TEXT, allowEmpty: true }) value?: string;
}

export class MacroInput {
  @Text({ max: 80 }) name!: string;
  @Nested(Action, { list: MAX_STEPS, minItems: 1 }) actions!: Action[];
}

export interface Macro extends MacroInput {
  id: string;
}

export class MacroRun {
  @Uuid() ticketId!: string;
  /** Chosen by the sender; repeating it does not run the macro again. */
  @Optional() @Uuid() clientId?: string;
}

export class RuleInput extends MacroInput {
  @Optional() @Flag() enabled?: boolean;
  @OneOf(RULE_TRIGGERS) trigger!: RuleTrigger;
  @Optional() @OneOf(RULE_ANCHORS) anchor?: RuleAnchor;
  @Nullable() @Numeric({ min: 1, max: 365 * 24 * 60 }) afterMinutes?: number | null;
  @Optional() @OneOf(['all', 'any']) match?: 'all' | 'any';
  @Optional() @Nested(Condition, { list: MAX_STEPS }) conditions?: Condition[];
}

export interface TicketRule extends Required<RuleInput> {
  id: string;
  /** Why an action was last refused, until the rule is saved again. */
  lastError: string | null;
  createdAt: Timestamp;
}

/** Rules run in this order. */
export class RuleOrder {
  @Uuid({ list: MAX_RULES }) ids!: string[];
}

export class RuleTrial {
  @Nested(RuleInput) rule!: RuleInput;
  @Numeric({ min: 1 }) ticketNumber!: number;
}

/** A trial takes `changed` as true, and the ticket's last comment as `comment`. */
export interface RuleTrialResult {
  ticket: { id: string; number: number; title: string };
  matches: boolean;
  /** Whether each condition holds, in the rule's order. */
  conditions: boolean[];
  /** Why the ticket would refuse the actions. */
  refusal: string | null;
}
