import { MAX_SUGGESTIONS, type Suggestion } from '@contact-center/contract/suggestions';
import { jaccard, wordsOf } from '../../bot/engine/words';
import { SAME_REPLY } from './vote';

export interface Candidate extends Suggestion {
  /** The same for this suggestion in every conversation. */
  key: string;
  /** How well it fits, from 0 to 1. */
  score: number;
}

export interface Tally {
  offered: number;
  taken: number;
}

/** From 0.25 for one that agents always ignore to 2.5 for one they always take; 1 for a new one. */
const standing = ({ offered, taken }: Tally = { offered: 0, taken: 0 }) =>
  0.25 + (2.25 * (taken + 1)) / (offered + 3);

/** The best few, none of which repeats another. */
export function choose(candidates: readonly Candidate[], tallies: ReadonlyMap<string, Tally>) {
  const ranked = candidates
    .map((candidate) => ({
      candidate,
      words: new Set(wordsOf(candidate.text)),
      rank: candidate.score * standing(tallies.get(candidate.key)),
    }))
    .sort((a, b) => b.rank - a.rank);
  const chosen: typeof ranked = [];
  for (const next of ranked) {
    if (chosen.every(({ words }) => jaccard(words, next.words) < SAME_REPLY)) chosen.push(next);
  }
  return chosen.slice(0, MAX_SUGGESTIONS).map(({ candidate }) => candidate);
}
