import type { SuggestionOutcome, SuggestionSource } from '@contact-center/contract/suggestions';
import { hashOf } from '../../bot/engine/features';
import { jaccard, wordsOf } from '../../bot/engine/words';
import type { Candidate } from './choose';

const EDITED_FROM = 0.4;
const KEPT_SHARE = 0.8;

/** A suggestion as hashes, which are enough to recognise it in the reply. */
export interface Offered {
  key: string;
  source: SuggestionSource;
  whole: number;
  words: number[];
}

const wholeOf = (text: string) => hashOf(text.trim(), 0);
const hashedWords = (text: string) => new Set(wordsOf(text).map((word) => hashOf(word, 0)));

export function toOffered({ key, source, text }: Candidate): Offered {
  return { key, source, whole: wholeOf(text), words: [...hashedWords(text)] };
}

/** What became of the suggestions, judged by the reply that the agent sent. */
export function outcomeOf(
  items: readonly Offered[],
  reply: string,
): { outcome: SuggestionOutcome; taken?: Offered } {
  const used = items.find(({ whole }) => whole === wholeOf(reply));
  if (used) return { outcome: 'used', taken: used };
  const sent = hashedWords(reply);
  const [closest] = items
    .map((item) => ({
      item,
      likeness: jaccard(new Set(item.words), sent),
      kept: item.words.filter((word) => sent.has(word)).length / item.words.length,
    }))
    .filter(({ likeness, kept }) => likeness >= EDITED_FROM || kept >= KEPT_SHARE)
    .sort((a, b) => b.likeness - a.likeness);
  return closest ? { outcome: 'edited', taken: closest.item } : { outcome: 'ignored' };
}
