import { featuresOf, hashOf } from '../../bot/engine/features';
import { fill, type Template, templateOf } from '../../bot/engine/scrub';
import { echoesIn, rootsOf } from './reusable-sentences';

/** A message that the customer could see. Notes never become one. */
export interface Line {
  from: 'customer' | 'agent' | 'bot';
  text: string;
}

/** Where a conversation stands, as hashed words: nothing in it can be read back. */
export interface Context {
  asked: number[];
  lastReply: number[];
  history: number[];
  /** The words of `asked` that carry its topic. */
  topic: number[];
}

export interface Exchange {
  context: Context;
  template: Template;
  /** The reply's words that came from its customer or their record. */
  echoes: string[];
}

const HISTORY_LINES = 20;
/** As far as `wordsOf` reads, so that no word goes unchecked. */
const LONGEST_REPLY = 1000;
const OPENING = [1];

/** Keeps the four parts of a context apart in one index. */
const inPart = (part: number) => (hash: number) => (hash & ~3) | part;

export interface ReadLine extends Line {
  words: number[];
  phrases: number[];
  topic: number[];
}

export function read(line: Line): ReadLine {
  const { blocks, topic } = featuresOf(line.text);
  const words = [...blocks.words.keys()];
  const phrases = [...words, ...blocks.neighbours.keys()];
  return { ...line, words, phrases, topic: topic.map((word) => hashOf(word, 1)) };
}

/** The customer's messages since the last reply by a person; the bot's turns do not end them. */
export function unanswered<Item extends Line>(lines: readonly Item[]): Item[] {
  const since = lines.findLastIndex(({ from }) => from === 'agent') + 1;
  return lines
    .slice(since)
    .filter(({ from }) => from === 'customer')
    .slice(-3);
}

export function contextOf(lines: readonly ReadLine[]): Context {
  const recent = lines.filter(({ from }) => from !== 'bot').slice(-HISTORY_LINES);
  const lastReply = recent.findLast(({ from }) => from === 'agent');
  const unique = (hashes: number[], part: number) => [...new Set(hashes.map(inPart(part)))];
  return {
    asked: unique(
      unanswered(recent).flatMap(({ phrases }) => phrases),
      0,
    ),
    lastReply: unique(lastReply?.phrases ?? OPENING, 1),
    history: unique(
      recent.flatMap(({ words }) => words),
      2,
    ),
    topic: unique(
      unanswered(recent).flatMap(({ topic }) => topic),
      3,
    ),
  };
}

/** Each reply that an agent gave to a customer's message, by its position among the lines. */
export function exchangesOf(lines: readonly Line[], known: string[]): Map<number, Exchange> {
  const readLines = lines.map(read);
  const wrote = lines.filter(({ from }) => from === 'customer').map(({ text }) => text);
  const customersWords = rootsOf([...known, ...wrote]);
  const exchanges = new Map<number, Exchange>();
  lines.forEach(({ from, text }, at) => {
    if (from !== 'agent' || text.length > LONGEST_REPLY) return;
    const context = contextOf(readLines.slice(Math.max(0, at - 2 * HISTORY_LINES), at));
    const template = templateOf(text, { known, wrote });
    const wording = fill(template).replace(/[^\p{L}]/gu, '');
    const mostlyDetails = wording.length * 2 < text.replace(/[^\p{L}]/gu, '').length;
    if (context.asked.length > 0 && wording && !mostlyDetails)
      exchanges.set(at, { context, template, echoes: echoesIn(text, customersWords) });
  });
  return exchanges;
}
