import { NO_ANSWER } from './classifier';
import type { Entry } from './model';

export interface TaughtAnswer {
  id: string;
  title: string;
  questions: string[];
}

/** What the classifier learns from. A title often is what customers type, so it counts too. */
export function entriesOf(answers: readonly TaughtAnswer[], unanswerable: string[]): Entry[] {
  const entries = answers.map(({ id, title, questions }) => ({
    id,
    examples: [...new Set([...questions, title])],
  }));
  return unanswerable.length > 0
    ? [...entries, { id: NO_ANSWER, examples: unanswerable }]
    : entries;
}
