import { BLANK } from '@contact-center/contract/suggestions';
import { type Detail, fill } from '../../bot/engine/scrub';
import { fold, jaccard, wordsOf } from '../../bot/engine/words';
import { reusableSentences, CUSTOMERS_FOR_COMMON } from './reusable-sentences';
import type { Line } from './exchanges';
import type { Neighbour } from './reply-index';

/** So many of the most similar moments show what is common wording; the first of them vote. */
export const NEIGHBOURS = 240;
const VOTERS = 60;
export const SAME_REPLY = 0.7;
/** Raising similarity to this power lets the closest contexts decide. */
const SHARPNESS = 7;
const DISCOUNTS = { alreadySaid: 0.5, oneOff: 0.25, perBlank: 0.5 };
const ECHO_BONUS = 3;
const LEAST_SHARE_OF_WINNER = 0.42;
const FITS = { topic: 0.2, asked: 0.6, lastReply: 0.3 };

export interface Draft {
  text: string;
  /** The reply with every detail blanked, which is the same in any conversation. */
  wording: string;
  /** From 0 to 1. */
  score: number;
}

const wordSet = (text: string) => new Set(wordsOf(text));

/** Whether a text has this detail as a whole word, not as part of a longer word or number. */
function mentions(folded: string, detail: string): boolean {
  const joins = (a = '', b = '') => /^[a-z\d]{2}$/.test(a + b);
  for (let at = folded.indexOf(detail); at >= 0; at = folded.indexOf(detail, at + 1)) {
    if (!joins(folded[at - 1], detail[0]) && !joins(detail.at(-1), folded[at + detail.length]))
      return true;
  }
  return false;
}

function detailFilter(neighbours: readonly Neighbour[], shownTexts: readonly string[]) {
  const shown = shownTexts.map(fold).join('\n');
  const customers = new Map<string, Set<string>>();
  for (const { template, customerId } of neighbours) {
    for (const part of template) {
      if (typeof part === 'string' || part.kind !== 'possible') continue;
      customers.set(part.text, (customers.get(part.text) ?? new Set<string>()).add(customerId));
    }
  }
  // A name never shows: "mark it as paid" here must not reveal a Mark there.
  return ({ text, kind }: Detail) =>
    kind !== 'name' &&
    (mentions(shown, fold(text) || text) ||
      (kind === 'possible' && (customers.get(text)?.size ?? 0) >= CUSTOMERS_FOR_COMMON));
}

/** The customer raised a known topic, or is answering a question that agents have put before. */
function anyFits(neighbours: readonly Neighbour[], lines: readonly Line[]): boolean {
  const answering =
    lines.some(({ from }) => from === 'agent') && !/[?？؟]\s*$/.test(lines.at(-1)?.text ?? '');
  return neighbours.some(
    ({ topic, asked, lastReply }) =>
      topic >= FITS.topic || asked >= FITS.asked || (answering && lastReply >= FITS.lastReply),
  );
}

/** Each neighbour's reply, without what may be about its customer. */
function ballotsOf(neighbours: readonly Neighbour[], shownTexts: readonly string[]) {
  const mayShow = detailFilter(neighbours, shownTexts);
  const keepReusable = reusableSentences(neighbours, shownTexts);
  return neighbours.slice(0, VOTERS).flatMap(({ template, echoes, similarity }) => {
    const whole = fill(template, mayShow);
    const text = keepReusable(whole, echoes);
    const wording = text === whole ? fill(template) : text;
    return text ? { text, wording, words: wordSet(text), gist: wordSet(wording), similarity } : [];
  });
}

/**
 * Similar contexts vote on groups of nearly equal replies. A detail survives only if this
 * conversation, or one of the company's `published` texts, already has it.
 */
export function vote(
  neighbours: Neighbour[],
  lines: readonly Line[],
  published: string[] = [],
): Draft[] {
  if (!anyFits(neighbours.slice(0, VOTERS), lines)) return [];
  const said = lines.filter(({ from }) => from !== 'customer').map(({ text }) => wordSet(text));
  const heard = new Set(
    lines.flatMap(({ from, text }) => (from === 'customer' ? wordsOf(text) : [])),
  );
  const ballots = ballotsOf(neighbours, [...lines.map(({ text }) => text), ...published]);
  const distinct = new Map(ballots.map((ballot) => [ballot.text, ballot]));
  const replies = Array.from(distinct.values(), (reply) => {
    const voters = ballots.filter(({ gist }) => jaccard(reply.gist, gist) >= SAME_REPLY);
    const echoed = [...reply.words].filter((word) => word.length > 3 && heard.has(word));
    const factors = [
      said.some((words) => jaccard(words, reply.words) >= SAME_REPLY) ? DISCOUNTS.alreadySaid : 1,
      voters.length === 1 ? DISCOUNTS.oneOff : 1,
      DISCOUNTS.perBlank ** (reply.text.split(BLANK).length - 1),
      1 + (ECHO_BONUS * echoed.length) / Math.max(1, reply.words.size),
    ];
    const votes = voters.reduce(
      (sum, { similarity, words }) => sum + similarity ** SHARPNESS * jaccard(reply.words, words),
      0,
    );
    const closest = voters[0]?.similarity ?? 0;
    return {
      ...reply,
      closest,
      votes: factors.reduce((product, factor) => product * factor, votes),
    };
  });
  const kept: typeof replies = [];
  for (const reply of replies.sort((a, b) => b.votes - a.votes)) {
    if (reply.votes > 0 && kept.every(({ gist }) => jaccard(gist, reply.gist) < SAME_REPLY))
      kept.push(reply);
  }
  const [winner] = kept;
  if (!winner) return [];
  return kept
    .map(({ text, wording, votes }) => ({
      text,
      wording,
      score: Math.min(1, winner.closest) * (votes / winner.votes) ** (1 / SHARPNESS),
    }))
    .filter(({ score }) => score >= winner.closest * LEAST_SHARE_OF_WINNER);
}
