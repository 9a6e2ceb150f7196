/**
 * The one search mechanism. A trigram index cannot find a two-character Chinese word, so the
 * server computes the tokens: words, and for scripts without spaces, overlapping pairs.
 */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}ー`;
const RUNS = new RegExp(String.raw`([${UNSPACED}]+)|(?:(?![${UNSPACED}])[\p{L}\p{N}\p{M}])+`, 'gu');
const ACCENTS = /[\u0300-\u036f\u064b-\u0652]/g;
const MAX_TOKEN_LENGTH = 40;
const MAX_TOKENS = 10_000;
const MAX_QUERY_TOKENS = 16;
const MIN_DIGITS = 3;

function runsOf(text: string): { characters: string[]; unspaced: boolean }[] {
  const folded = text.normalize('NFKD').replace(ACCENTS, '').normalize('NFC').toLowerCase();
  return [...folded.matchAll(RUNS)].map(([run, unspaced]) => ({
    characters: [...run],
    unspaced: unspaced !== undefined,
  }));
}

/** The last character stands alone, so that every character starts a token. */
const pairsOf = (characters: string[]) =>
  characters.map((character, index) => character + (characters[index + 1] ?? ''));

const wordOf = (characters: string[]) => characters.slice(0, MAX_TOKEN_LENGTH).join('');

export function searchTokens(text: string): string[] {
  const tokens = runsOf(text).flatMap(({ characters, unspaced }) =>
    unspaced ? pairsOf(characters) : [wordOf(characters)],
  );
  return [...new Set(tokens)].slice(0, MAX_TOKENS);
}

/** The value for a `searchColumn`. Tokens hold only letters and digits, so quoting is enough. */
export function searchVector(...texts: (string | null | undefined)[]): string {
  return searchTokens(texts.join(' '))
    .map((token) => `'${token}'`)
    .join(' ');
}

/** Text for `searchVector` by which any part of a phone number is found. */
export function numberEndings(phone: string | null | undefined): string {
  const digits = phone?.replace(/\D/g, '') ?? '';
  return [...digits.slice(MIN_DIGITS - 1)].map((_, start) => digits.slice(start)).join(' ');
}

/** A tsquery that wants every word, the last one as a prefix; undefined if there is no word. */
export function searchQuery(text: string): string | undefined {
  const runs = runsOf(text);
  const terms = runs.flatMap(({ characters, unspaced }, index) => {
    if (unspaced && characters.length > 1) {
      return pairsOf(characters)
        .slice(0, -1)
        .map((pair) => `'${pair}'`);
    }
    return [`'${wordOf(characters)}'${unspaced || index === runs.length - 1 ? ':*' : ''}`];
  });
  return [...new Set(terms)].slice(0, MAX_QUERY_TOKENS).join(' & ') || undefined;
}

export function matchesSearch(column: SQLWrapper, text: string): SQL {
  const query = searchQuery(text);
  return query ? sql`${column} @@ ${query}::tsquery` : sql`false`;
}
