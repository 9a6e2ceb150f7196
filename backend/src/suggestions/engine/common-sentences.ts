import { functionWordsFor } from '../../bot/engine/function-words';
import { wordsOf } from '../../bot/engine/words';

/** What agents told this many customers is the company's wording, and about none of them. */
export const CUSTOMERS_FOR_COMMON = 3;
/** Of a longer one, `wordsOf` might not read the end. */
const LONGEST_SENTENCE = 500;

/** As in "Dr. Lee", where the segmenter sees an end. */
const ENDS_IN_TITLE = /\b(Dr|Mrs?|Ms|Sra?|St)\. $/;

const segmenter = new Intl.Segmenter(undefined, { granularity: 'sentence' });

/** Coarser stems would let "cancel" vouch for "cancer". */
const stemOf = (word: string) => word.replace(/(?<=.{4})(ing|ed|s)$/, '');

const tokensOf = (text: string) => [
  ...wordsOf(text),
  ...(text.match(/\p{Extended_Pictographic}/gu) ?? []),
];

const stemsOf = (text: string) => new Set(tokensOf(text).map(stemOf));

function sentencesOf(reply: string): string[] {
  const sentences: string[] = [];
  for (const { segment } of segmenter.segment(reply)) {
    const head = ENDS_IN_TITLE.test(sentences.at(-1)?.slice(-6) ?? '') ? sentences.pop() : '';
    sentences.push(`${head}${segment}`);
  }
  return sentences;
}

/**
 * No rule can spot every personal fact, so a sentence of a past reply must earn its place: all
 * that it adds to `shownTexts` was said, in one reply, to each of several customers.
 * Gives a function that cuts a reply down to such sentences.
 */
export function commonSentences(
  witnesses: readonly { text: string; customerId: string }[],
  shownTexts: readonly string[],
): (reply: string) => string {
  const shown = new Set(shownTexts.flatMap(tokensOf).map(stemOf));
  const told = new Map<string, { stems: Set<string>; customerIds: string[] }>();
  for (const { text, customerId } of witnesses) {
    if (!told.has(text)) told.set(text, { stems: stemsOf(text), customerIds: [] });
    told.get(text)?.customerIds.push(customerId);
  }
  const isCommon = (stems: string[]) => {
    const added = stems.filter((stem) => !shown.has(stem));
    const alike = [...told.values()].filter((one) => added.every((stem) => one.stems.has(stem)));
    const customers = new Set(alike.flatMap(({ customerIds }) => customerIds));
    return added.length === 0 || customers.size >= CUSTOMERS_FOR_COMMON;
  };
  return (reply) => {
    const functionWords = functionWordsFor(wordsOf(reply)).words;
    const sentences = sentencesOf(reply).map((text) => ({
      text,
      stems: tokensOf(text).flatMap((word) => (functionWords.has(word) ? [] : stemOf(word))),
    }));
    const kept = sentences.filter(
      ({ text, stems }) => text.length <= LONGEST_SENTENCE && isCommon(stems),
    );
    if (kept.length === sentences.length) return reply;
    // A leftover "Hi […]." is no reply.
    const saysSomething = kept.some(({ stems }) => stems.length > 0);
    return saysSomething
      ? kept
          .map(({ text }) => text)
          .join('')
          .trim()
      : '';
  };
}
