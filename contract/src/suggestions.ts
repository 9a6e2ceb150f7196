import { OneOf, Optional, Text } from './fields';
import { CUSTOMER_LANGUAGES } from './languages';
import { MAX_MESSAGE_LENGTH } from './messages';

export const MAX_SUGGESTIONS = 3;

export const SUGGESTION_SOURCES = ['bot_answer', 'saved_reply', 'past_reply'] as const;
export type SuggestionSource = (typeof SUGGESTION_SOURCES)[number];

/** Stands in a draft for a detail that the agent has to fill in. */
export const BLANK = '[…]';

export interface Suggestion {
  text: string;
  source: SuggestionSource;
  /** The name of the answer or saved reply. */
  title: string | null;
}

export interface SuggestionPage {
  items: Suggestion[];
  nextCursor: null;
  /** The company runs its own model, so the writing tools are on. */
  canAssist: boolean;
}

export const SUGGESTION_OUTCOMES = ['used', 'edited', 'ignored'] as const;
export type SuggestionOutcome = (typeof SUGGESTION_OUTCOMES)[number];

export class SuggestionStatsQuery {
  @Optional() @OneOf([7, 30, 90]) days?: number;
}

/** Counts the replies that were sent while suggestions were on offer. */
export interface SuggestionStats extends Record<SuggestionOutcome, number> {
  /** The share used or edited, or null if there were none. */
  rate: number | null;
  takenBySource: Record<SuggestionSource, number>;
}

const ASSIST_TASKS = ['draft', 'summary', 'rewrite', 'translate'] as const;
export type AssistTask = (typeof ASSIST_TASKS)[number];

export const REWRITE_STYLES = ['clearer', 'friendlier', 'formal', 'shorter'] as const;

/** `rewrite` needs `text`. `translate` takes `text`, or else the customer's latest messages. */
export class AssistRequest {
  @OneOf(ASSIST_TASKS) task!: AssistTask;
  @Optional() @Text({ max: MAX_MESSAGE_LENGTH }) text?: string;
  @Optional() @OneOf(REWRITE_STYLES) style?: (typeof REWRITE_STYLES)[number];
  /** The customer's language unless given. */
  @Optional() @OneOf(CUSTOMER_LANGUAGES) language?: (typeof CUSTOMER_LANGUAGES)[number];
}

export interface AssistResult {
  text: string;
  /** False when the model failed, and this is the best built-in suggestion instead. */
  byModel: boolean;
}
