import type { Timestamp } from './api';
import type { HandoffReason } from './conversations';
import { Nested, Nullable, OneOf, Optional, Rule, Text, Uuid } from './fields';
import { CUSTOMER_LANGUAGES, type CustomerLanguage } from './languages';
import type { QuickReply } from './messages';
import { BLANK } from './suggestions';

export const MAX_ANSWERS = 1000;
export const MAX_QUESTIONS = 20_000;
export const MAX_QUESTIONS_PER_ANSWER = 500;
export const MAX_QUESTION_LENGTH = 1000;
const MAX_ANSWER_LENGTH = 4000;
const MAX_TITLE_LENGTH = 200;
const MAX_FOLLOW_UPS = 3;

/** An answer made from an agent's reply must not reach customers with its blanks unfilled. */
const AnswerText = (): PropertyDecorator => (target, key) => {
  Text({ max: MAX_ANSWER_LENGTH })(target, key);
  Rule<string>(
    'has_blanks',
    `Replace each ${BLANK}`,
    (text) => !String(text).includes(BLANK),
  )(target, key);
};

export const DETAIL_KINDS = ['name', 'email', 'phone', 'orderNumber'] as const;
export type DetailKind = (typeof DETAIL_KINDS)[number];

export const BOT_ACTION_TYPES = ['handoff', 'ticket', 'lead'] as const;
export type BotActionType = (typeof BOT_ACTION_TYPES)[number];

/** What the bot does after an answer, once it has asked for the details in `collect`. */
export class BotAction {
  @OneOf(BOT_ACTION_TYPES) type!: BotActionType;
  @OneOf(DETAIL_KINDS, { list: DETAIL_KINDS.length }) collect!: DetailKind[];
  @Nullable() @Uuid() departmentId?: string | null;
}

export class AnswerTranslation {
  @OneOf(CUSTOMER_LANGUAGES) language!: CustomerLanguage;
  /** Labels the answer's button in this language. */
  @Nullable() @Text({ max: MAX_TITLE_LENGTH }) title?: string | null;
  @AnswerText() answer!: string;
}

const Questions = () =>
  Text({ max: MAX_QUESTION_LENGTH, list: MAX_QUESTIONS_PER_ANSWER, minItems: 1 });

class AnswerExtras {
  @Optional()
  @Nested(AnswerTranslation, { list: CUSTOMER_LANGUAGES.length })
  translations?: AnswerTranslation[];
  /** Other answers, offered as buttons under this one. */
  @Optional() @Uuid({ list: MAX_FOLLOW_UPS }) followUpIds?: string[];
  @Nullable() @Nested(BotAction) action?: BotAction | null;
}

export class NewBotAnswer extends AnswerExtras {
  @Text({ max: MAX_TITLE_LENGTH }) title!: string;
  @Questions() questions!: string[];
  @AnswerText() answer!: string;
}

export class BotAnswerChanges extends AnswerExtras {
  @Optional() @Text({ max: MAX_TITLE_LENGTH }) title?: string;
  @Optional() @Questions() questions?: string[];
  @Optional() @AnswerText() answer?: string;
}

export interface BotAnswer {
  id: string;
  title: string;
  questions: string[];
  answer: string;
  translations: AnswerTranslation[];
  followUpIds: string[];
  action: BotAction | null;
  updatedAt: Timestamp;
}

/** With fewer example questions than this, an answer is often missed. */
export const ADVISED_QUESTIONS = 3;

/** Two answers that have nearly the same example question. */
export interface AnswerOverlap {
  answerId: string;
  otherId: string;
  otherTitle: string;
  question: string;
}

export class BotSettingsChanges {
  @Nullable() @Text({ max: 60 }) name?: string | null;
  @Nullable() @Text({ max: 1000 }) greeting?: string | null;
}

/** Null stands for the built-in wording, in the customer's language. */
export interface BotSettings {
  name: string | null;
  greeting: string | null;
}

export class BotTrial {
  @Text({ max: MAX_QUESTION_LENGTH }) text!: string;
}

export interface BotTrialResult {
  /** The likeliest answers, best first. A null id stands for "no answer". */
  matches: { answerId: string | null; title: string | null; confidence: number }[];
  replies: { body: string; buttons?: QuickReply[] }[];
  handoffReason: HandoffReason | null;
}

export interface MissedGroup {
  ids: string[];
  /** The different wordings, the commonest first. */
  questions: string[];
  count: number;
  /** How many of them got an answer that did not help. */
  unhelpful: number;
  lastAskedAt: Timestamp;
  closestAnswer: { id: string; title: string } | null;
  /** What an agent replied, without that customer's details. */
  agentReply: string | null;
}

export const MAX_MISSED_GROUP = 1000;

const LESSON_KINDS = ['add', 'create', 'no_answer', 'dismiss'] as const;
export type LessonKind = (typeof LESSON_KINDS)[number];

/** What the bot learns from missed questions: `add` needs `answerId`, `create` needs `answer`. */
export class BotLesson {
  @Uuid({ list: MAX_MISSED_GROUP, minItems: 1 }) ids!: string[];
  @OneOf(LESSON_KINDS) kind!: LessonKind;
  @Optional() @Uuid() answerId?: string;
  @Optional() @Text({ max: MAX_TITLE_LENGTH }) title?: string;
  @Optional() @AnswerText() answer?: string;
}

/** A question that the bot was taught to hand off. */
export interface UnanswerableQuestion {
  id: string;
  text: string;
}
