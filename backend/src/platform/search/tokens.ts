/**
 * The one search mechanism. A trigram index cannot find a two-character Chinese word, so the
 * server computes the tokens: words, and for scripts without spaces, overlapping pairs.
 */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}ー`;
const RUNS = new RegExp(String.raw`[${UNSPACED}]+|[[\p{L}\p{N}\p{M}]--[${UNSPACED}]]+`, 'gv');
const IS_UNSPACED = new RegExp(`^[${UNSPACED}]`, 'u');
const ACCENTS = /[\u0300-\u036f\u064b-\u0652]/g;
const MAX_TOKEN_LENGTH = 40;
const MAX_TOKENS = 10_000;
const MAX_QUERY_TOKENS = 16;
const MIN_DIGITS = 3;

function runsOf(text: string): string[] {
  const folded = text.normalize('NFKD').replace(ACCENTS, '').normalize('NFC').toLowerCase();
  return folded.match(RUNS) ?? [];
}

/** The last character stands alone, so that every character starts a token. */
const pairsOf = (run: string) =>
  [...run].map((character, index, all) => character + (all[index + 1] ?? ''));

const wordOf = (run: string) =>
  run.length > MAX_TOKEN_LENGTH ? [...run].slice(0, MAX_TOKEN_LENGTH).join('') : run;

export function searchTokens(text: string): string[] {
  const tokens = new Set<string>();
  for (const run of runsOf(text)) {
    if (IS_UNSPACED.test(run)) for (const pair of pairsOf(run)) tokens.add(pair);
    else tokens.add(wordOf(run));
  }
  return [...tokens].slice(0, MAX_TOKENS);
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

function termsOf(text: string): string[] {
  const runs = runsOf(text);
  const terms = runs.flatMap((run, index) => {
    const unspaced = IS_UNSPACED.test(run);
    const pairs = unspaced ? pairsOf(run).slice(0, -1) : [];
    if (pairs.length > 0) return pairs.map((pair) => `'${pair}'`);
    return [`'${wordOf(run)}'${unspaced || index === runs.length - 1 ? ':*' : ''}`];
  });
  return [...new Set(terms)].slice(0, MAX_QUERY_TOKENS);
}

const wantingAll = (terms: string[]) => terms.join(' & ') || undefined;

/** A tsquery that wants every word, the last one as a prefix; undefined if there is no word. */
export const searchQuery = (text: string) => wantingAll(termsOf(text));

/** The same without its prefixes; undefined unless it has both these and whole words. */
export function wholeWordsQuery(text: string): string | undefined {
  const terms = termsOf(text);
  const whole = terms.filter((term) => !term.endsWith(':*'));
  return whole.length < terms.length ? wantingAll(whole) : undefined;
}

export const matchesQuery = (column: SQLWrapper, query: string | undefined): SQL =>
  query ? sql`${column} @@ ${query}::tsquery` : sql`false`;

export const matchesSearch = (column: SQLWrapper, text: string) =>
  matchesQuery(column, searchQuery(text));
