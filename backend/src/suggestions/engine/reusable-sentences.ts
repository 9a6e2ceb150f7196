import { functionWordsFor } from '../../bot/engine/function-words';
import { wordsOf } from '../../bot/engine/words';
import { soundsPersonal } from './personal-signs';

/** What agents told this many customers is the company's wording, and about none of them. */
export const CUSTOMERS_FOR_COMMON = 3;
/** Of a longer one, `wordsOf` might not read the end. */
const LONGEST_SENTENCE = 500;

/** As in "Dr. Lee", where the segmenter sees an end. */
const ENDS_IN_TITLE = /\b(Dr|Mrs?|Ms|Sra?|St)\. $/;

const segmenter = new Intl.Segmenter(undefined, { granularity: 'sentence' });

/** Coarser stems would let "cancel" vouch for "cancer". */
const stemOf = (word: string) => word.replace(/(?<=.{4})(ing|ed|s)$/, '');

const rootOf = (stem: string) => stem.slice(0, 5);

const tokensOf = (text: string) => [
  ...wordsOf(text),
  ...(text.match(/\p{Extended_Pictographic}/gu) ?? []),
];

export interface ReplyWords {
  /** Each between spaces, as one string takes far less memory than a set. */
  stems: string;
  /** Those that came from its customer or their record, even with another ending: "diabetic", "diabetes". */
  echoes: string[];
}

export function wordsOfReply(reply: string, customersWords: ReadonlySet<string>): ReplyWords {
  const stems = [...new Set(tokensOf(reply).map(stemOf))];
  return {
    stems: ['', ...stems, ''].join(' '),
    echoes: stems.filter((stem) => customersWords.has(rootOf(stem))),
  };
}

export const rootsOf = (texts: string[]) =>
  new Set(texts.flatMap(tokensOf).map(stemOf).map(rootOf));

function sentencesOf(reply: string): string[] {
  const sentences: string[] = [];
  for (const { segment } of segmenter.segment(reply)) {
    const head = ENDS_IN_TITLE.test(sentences.at(-1)?.slice(-6) ?? '') ? sentences.pop() : '';
    sentences.push(`${head}${segment}`);
  }
  return sentences;
}

/**
 * Gives a function that drops a past reply's sentences that may be about its customer: those that
 * echo the customer's own words, or sound personal. Such a sentence stays only if all that it adds
 * to `shownTexts` was said, in one reply, to each of several customers.
 */
export function reusableSentences(
  witnesses: readonly { stems: string; customerId: string }[],
  shownTexts: readonly string[],
): (reply: string, echoes: readonly string[]) => string {
  const shown = new Set(shownTexts.flatMap(tokensOf).map(stemOf));
  const isCommon = (stems: string[]) => {
    const added = stems.filter((stem) => !shown.has(stem)).map((stem) => ` ${stem} `);
    const alike = witnesses.filter((one) => added.every((stem) => one.stems.includes(stem)));
    const customers = new Set(alike.map(({ customerId }) => customerId));
    return added.length === 0 || customers.size >= CUSTOMERS_FOR_COMMON;
  };
  return (reply, echoes) => {
    const { language, words: functionWords } = functionWordsFor(wordsOf(reply));
    const isImpersonal = (text: string, stems: string[]) =>
      !stems.some((stem) => !shown.has(stem) && echoes.includes(stem)) &&
      !soundsPersonal(text, language, (word) => shown.has(stemOf(word)));
    const sentences = sentencesOf(reply).map((text) => ({
      text,
      stems: tokensOf(text).flatMap((word) => (functionWords.has(word) ? [] : stemOf(word))),
    }));
    const kept = sentences.filter(
      ({ text, stems }) =>
        text.length <= LONGEST_SENTENCE && (isImpersonal(text, stems) || isCommon(stems)),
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
