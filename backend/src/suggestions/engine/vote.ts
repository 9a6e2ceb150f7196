import { fold, jaccard, wordsOf } from '../../bot/engine/words';
import type { Line } from './exchanges';
import type { Neighbour } from './reply-index';
import { type Detail, fill } from './scrub';

const E = (n: string, d: number) => Number(process.env[n] ?? d);
export const NEIGHBOURS = E('N', 60);
export const SAME_REPLY = E('J', 0.6);
const SHARPNESS = E('P', 4);
const ALREADY_SAID = E('S', 0.15);
const ONE_OFF = E('O', 0.5);
/** A context fits when the customer's words are this alike, or the same question was put to them. */
const FITS = { asked: E('FA', 0.2), lastReply: E('FL', 0.5) };
/** A capitalised word used with this many customers is the company's, not one of theirs. */
const CUSTOMERS_FOR_COMMON_WORD = 3;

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
    if (!joins(folded[at - 1], detail[0]) && !joins(detail.at(-1), folded[at + detail.length])) return true;
  }
  return false;
}

function detailFilter(neighbours: readonly Neighbour[], shownTexts: readonly string[]) {
  const shown = shownTexts.map(fold).join('\n');
  const customers = new Map<string, Set<string>>();
  for (const { template, customerId } of neighbours) {
    for (const part of template) {
      if (typeof part === 'string' || part.certain) continue;
      customers.set(part.text, (customers.get(part.text) ?? new Set<string>()).add(customerId));
    }
  }
  return ({ text, certain }: Detail) =>
    mentions(shown, fold(text) || text) ||
    (!certain && (customers.get(text)?.size ?? 0) >= CUSTOMERS_FOR_COMMON_WORD);
}

/**
 * Similar contexts vote on groups of nearly equal replies. A detail survives only if this
 * conversation, or one of the company's `published` texts, already has it.
 */
export function vote(neighbours: Neighbour[], lines: readonly Line[], published: string[] = []): Draft[] {
  const opening = !lines.some(({ from }) => from === 'agent');
  const fitting = neighbours
    .filter(({ asked, lastReply }) => asked >= FITS.asked || (!opening && lastReply >= FITS.lastReply))
    .slice(0, NEIGHBOURS);
  const mayShow = detailFilter(fitting, [...lines.map(({ text }) => text), ...published]);
  const said = lines.filter(({ from }) => from !== 'customer').map(({ text }) => wordSet(text));
  const ballots = fitting.map(({ template, similarity }) => {
    const text = fill(template, mayShow);
    return { template, text, similarity, words: wordSet(text), weight: similarity ** SHARPNESS };
  });
  const distinct = [...new Map(ballots.map((ballot) => [ballot.text, ballot])).values()];
  const ranked = distinct
    .map((reply) => {
      const voters = ballots
        .map((ballot) => ({ ...ballot, likeness: jaccard(reply.words, ballot.words) }))
        .filter(({ likeness }) => likeness >= SAME_REPLY);
      const votes = voters.reduce((sum, { weight, likeness }) => sum + weight * likeness, 0);
      const repeats = said.some((words) => jaccard(words, reply.words) >= SAME_REPLY);
      const discount = (repeats ? ALREADY_SAID : 1) * (voters.length === 1 ? ONE_OFF : 1);
      return { ...reply, votes: votes * discount, closest: voters[0]?.similarity ?? 0 };
    })
    .sort((a, b) => b.votes - a.votes);
  const [winner] = ranked;
  const kept: typeof ranked = [];
  for (const reply of ranked) {
    if (kept.every(({ words }) => jaccard(words, reply.words) < SAME_REPLY)) kept.push(reply);
  }
  return kept.map(({ text, template, votes }) => ({
    text,
    wording: fill(template),
    score: winner ? Math.min(1, winner.closest) * (votes / winner.votes) ** 0.25 : 0,
  }));
}
