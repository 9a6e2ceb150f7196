import { Nullable, Numeric, OneOf, Optional, Text, Uuid } from './fields';
import { CUSTOMER_LANGUAGES, type CustomerLanguage } from './languages';
import { MAX_MESSAGE_LENGTH } from './messages';

export const MAX_SUGGESTIONS = 3;

export const SUGGESTION_SOURCES = ['bot_answer', 'saved_reply', 'past_reply'] as const;
export type SuggestionSource = (typeof SUGGESTION_SOURCES)[number];

export interface Suggestion {
  text: string;
  source: SuggestionSource;
  /** The name of the answer or saved reply. */
  title: string | null;
}
