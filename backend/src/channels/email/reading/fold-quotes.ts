import { attributionLength, isForwardMarker, isQuoted, opensCopiedMail } from './quote-markers';

export interface FoldedText {
  text: string;
  /** The earlier mail that this one repeats; empty if there is none. */
  quotedText: string;
}

interface Quote {
  start: number;
  end: number;
  attributed: boolean;
}

const RULE = /^[-_=]{5,}$/;

function nextFilled(lines: string[], from: number): number {
  let index = from;
  while (lines[index] === '') index++;
  return index;
}

function endOfPrefixedRun(lines: string[], start: number): number {
  let end = start;
  for (let next = start; isQuoted(lines[next] ?? ''); next = nextFilled(lines, end)) end = next + 1;
  return end;
}

function quoteAt(lines: string[], start: number): Quote | undefined {
  if (isQuoted(lines[start] ?? '')) {
    return { start, end: endOfPrefixedRun(lines, start), attributed: false };
  }
  const afterRule = RULE.test(lines[start] ?? '') ? nextFilled(lines, start + 1) : start;
  if (opensCopiedMail(lines, afterRule)) return { start, end: lines.length, attributed: true };
  const attribution = attributionLength(lines, start);
  if (attribution === 0) return undefined;
  const body = nextFilled(lines, start + attribution);
  if (isQuoted(lines[body] ?? '')) {
    return { start, end: endOfPrefixedRun(lines, body), attributed: true };
  }
  // With no prefix to confirm it, only an address or a clock time tells it from a sentence.
  const isMachineMade = /@|\d:\d\d/.test(lines.slice(start, body).join(''));
  return isMachineMade ? { start, end: lines.length, attributed: true } : undefined;
}

function findQuotes(lines: string[]): Quote[] {
  const quotes: Quote[] = [];
  let index = 0;
  while (index < lines.length && !isForwardMarker(lines[index] ?? '')) {
    const quote = quoteAt(lines, index);
    if (quote) quotes.push(quote);
    index = quote?.end ?? index + 1;
  }
  return quotes;
}

/**
 * Separates what the writer wrote from the mail that they answer. Quotes that are answered point
 * by point stay in place, as the answers mean little without them; so does a forwarded mail.
 */
export function foldQuotes(whole: string): FoldedText {
  const lines = whole.split(/\r?\n/);
  const trimmed = lines.map((line) => line.trim());
  const quotes = findQuotes(trimmed);
  const last = quotes.at(-1);
  const unfolded = { text: lines.join('\n').trim(), quotedText: '' };
  if (!last) return unfolded;

  const endsTheMail = nextFilled(trimmed, last.end) >= lines.length;
  if (!endsTheMail && !(last.attributed && quotes.length === 1)) return unfolded;
  const text = [lines.slice(0, last.start), lines.slice(last.end)]
    .map((part) => part.join('\n').trim())
    .filter(Boolean)
    .join('\n\n');
  const quotedText = lines.slice(last.start, last.end).join('\n').trim();
  return text ? { text, quotedText } : unfolded;
}
