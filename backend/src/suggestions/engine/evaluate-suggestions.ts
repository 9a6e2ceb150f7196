import { MAX_SUGGESTIONS } from '@contact-center/contract/suggestions';
import { jaccard } from '../../bot/engine/words';
import { readJsonLines } from '../../bot/evaluation/labelled-lines';
import { contextOf, exchangesOf, type Line, read } from './exchanges';
import { ReplyIndex } from './reply-index';
import { NEIGHBOURS, vote } from './vote';

export interface Dialogue {
  turns: Line[];
}

const HIT = 0.7;

export const readDialogues = (path: string) =>
  readJsonLines<Dialogue>(
    path,
    '{"turns": [{"from": "customer" or "agent", "text": "…"}]}',
    ({ turns }) =>
      Array.isArray(turns) &&
      (turns as Line[]).every(
        ({ from, text }) => ['customer', 'agent', 'bot'].includes(from) && typeof text === 'string',
      ),
  );

const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' });
const wordSet = (text: string) =>
  new Set(
    [...segmenter.segment(text.toLowerCase())].flatMap(({ segment, isWordLike }) =>
      isWordLike ? segment : [],
    ),
  );

/** Over every agent's reply to a customer: how often a suggestion had nearly the same words. */
export function evaluateSuggestions(train: readonly Dialogue[], test: readonly Dialogue[]) {
  const index = new ReplyIndex();
  train.forEach(({ turns }, dialogue) => {
    const id = String(dialogue);
    for (const exchange of exchangesOf(turns, []).values()) {
      index.add(exchange, { conversationId: id, customerId: id });
    }
  });
  const results = test.flatMap(({ turns }) => {
    const lines = turns.map(read);
    return lines.flatMap(({ from, text }, at) => {
      if (from !== 'agent' || lines[at - 1]?.from !== 'customer') return [];
      const before = lines.slice(0, at);
      const drafts = vote(index.nearest(contextOf(before), NEIGHBOURS), before).slice(
        0,
        MAX_SUGGESTIONS,
      );
      const real = wordSet(text);
      const rank = drafts.findIndex((draft) => jaccard(wordSet(draft.text), real) >= HIT);
      return { rank, offered: drafts.length > 0 };
    });
  });
  const share = (holds: (result: (typeof results)[number]) => boolean) =>
    results.filter(holds).length / Math.max(1, results.length);
  return {
    replies: results.length,
    recallAt1: share(({ rank }) => rank === 0),
    recallAt3: share(({ rank }) => rank >= 0),
    offered: share(({ offered }) => offered),
  };
}
