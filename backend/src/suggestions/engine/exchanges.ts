import { hashOf, wordFeaturesOf } from '../../bot/engine/features';
import { fill, type Template, templateOf } from '../../bot/engine/scrub';
import { type ReplyWords, rootsOf, wordsOfReply } from './reusable-sentences';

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

export interface Exchange extends ReplyWords {
  context: Context;
  template: Template;
}

const HISTORY_LINES = 20;
/** As far as `wordsOf` reads, so that no word goes unchecked. */
const LONGEST_REPLY = 1000;
const OPENING = [1];

const unique = (lists: number[][]) => [...new Set(([] as number[]).concat(...lists))];

export interface ReadLine extends Line {
  words: number[];
  phrases: number[];
  topic: number[];
}

export function read(line: Line): ReadLine {
  const { blocks, topic } = wordFeaturesOf(line.text);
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
  const open = unanswered(recent);
  return {
    asked: unique(open.map(({ phrases }) => phrases)),
    lastReply: lastReply?.phrases ?? OPENING,
    history: unique(recent.map(({ words }) => words)),
    topic: unique(open.map(({ topic }) => topic)),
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
      exchanges.set(at, { context, template, ...wordsOfReply(text, customersWords) });
  });
  return exchanges;
}
