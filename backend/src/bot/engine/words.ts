import { LRUCache } from 'lru-cache';

/** Longer texts are read up to here, which bounds the work that one message can cause. */
const MAX_READ_LENGTH = 1000;

const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]/u;
const SYLLABIC = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/u;
const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' });
/** The segmenter is slow, and one text is read several times in a row. */
const segmented = new LRUCache<string, string[]>({
  max: 100,
  memoMethod: (run) => Array.from(segmenter.segment(run), ({ segment }) => segment),
});

/** Without the accents, Arabic vowel marks and apostrophes that people leave out. */
export function foldLetters(text: string): string {
  return text
    .replace(/['’`´]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|[\u064b-\u0655]|\u0640/g, '')
    .replaceAll('ß', 'ss')
    .normalize('NFC');
}

/** Cut twice, since one character can fold into eighteen. */
export const fold = (text: string) =>
  foldLetters(text.slice(0, MAX_READ_LENGTH)).toLowerCase().slice(0, MAX_READ_LENGTH);

/** The folded parts between punctuation marks, each with single spaces between its words. */
export function clausesOf(text: string): string[] {
  return fold(text)
    .split(/[.,;:!?\n。、،؟]/)
    .map((clause) => clause.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim())
    .filter(Boolean);
}

export function wordsOf(text: string): string[] {
  const folded = fold(text);
  const runs = folded.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  if (!UNSPACED.test(folded)) return runs;
  return runs.flatMap((run) => (UNSPACED.test(run) ? segmented.memo(run) : run));
}

/** True for scripts in which one character carries about as much as a short word. */
export const isSyllabic = (word: string) => SYLLABIC.test(word);

/** Shared members as a share of all members. */
export function jaccard<Member>(a: ReadonlySet<Member>, b: ReadonlySet<Member>): number {
  let shared = 0;
  for (const member of a) if (b.has(member)) shared++;
  return shared === 0 ? 0 : shared / (a.size + b.size - shared);
}
