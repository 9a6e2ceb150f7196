import { LRUCache } from 'lru-cache';
import { featuresOf } from '../../bot/engine/features';

const LEAST_FIT = 0.3;
const topics = new LRUCache<string, ReadonlySet<string>>({
  maxSize: 2_000_000,
  sizeCalculation: (_, text) => text.length + 1,
  memoMethod: (text) => new Set(featuresOf(text).topic),
});

/**
 * How much of a question's topic each text covers, rare words counting most. For saved replies,
 * which come with no example questions.
 */
export function matchTopics<Item>(
  question: string,
  items: readonly Item[],
  textOf: (item: Item) => string,
) {
  const texts = items.map((item) => ({ item, topic: topics.memo(textOf(item)) }));
  const weighted = featuresOf(question).topic.map((word) => {
    const uses = texts.filter(({ topic }) => topic.has(word)).length;
    // A word that no text has says little against any of them.
    return { word, weight: uses === 0 ? 0.5 : 1 / Math.sqrt(uses) + 0.25 };
  });
  const total = weighted.reduce((sum, { weight }) => sum + weight, 0);
  return texts
    .map(({ item, topic }) => ({
      item,
      fit: weighted.reduce(
        (sum, { word, weight }) => sum + (topic.has(word) ? weight / total : 0),
        0,
      ),
    }))
    .filter(({ fit }) => fit >= LEAST_FIT)
    .sort((a, b) => b.fit - a.fit);
}
