import { featuresOf, type TextFeatures } from './features';
import { declinedTopic } from './negation';
import { pack, type SparseMatrix, transpose } from './sparse';
import { trainEntry } from './svm';
import { learnSpace, vectorOf, type VectorSpace, widthOf } from './vector-space';

export interface Entry {
  id: string;
  examples: string[];
  /** One per example, where the company runs its own model. */
  embeddings?: Float32Array[];
}

/** Plain data, so that a worker thread can hand it over. */
export interface Model {
  entryIds: string[];
  space: VectorSpace;
  /** A row per feature, a column per entry. */
  weights: SparseMatrix;
  examples: SparseMatrix;
  entryStarts: Int32Array;
  /** Per entry, how many of its examples use each topic word. */
  topics: Map<string, number>[];
  /** Per entry, the topic words that its own examples turn down, as in "I don't want e-mails". */
  declined: Set<string>[];
  /** How many entries use each topic word. */
  topicSpread: Map<string, number>;
  /** Per entry, the length of the sum of its examples, which is high when they are alike. */
  centroidNorms: Float32Array;
  overlaps: Overlap[];
}

/** An example whose topic words are exactly those of another entry's example. */
export interface Overlap {
  id: string;
  otherId: string;
  example: string;
}

function countAll(lists: Iterable<string>[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const list of lists) for (const word of list) counts.set(word, (counts.get(word) ?? 0) + 1);
  return counts;
}

export function trainModel(entries: readonly Entry[]): Model {
  const texts = entries.map(({ examples }) => examples.map(featuresOf));
  const space = learnSpace(
    texts.flat(),
    entries.flatMap(({ embeddings = [] }) => embeddings),
  );
  const vectors = texts.map((own, entry) =>
    own.map((text, at) => vectorOf(space, text, entries[entry]?.embeddings?.[at])),
  );
  const entryStarts = new Int32Array(entries.length + 1);
  texts.forEach((own, entry) => (entryStarts[entry + 1] = (entryStarts[entry] ?? 0) + own.length));
  const [rows, width] = [vectors.flat(), widthOf(space)];
  const set = { examples: pack(rows), byFeature: transpose(rows, width), entryStarts, width };
  const topics = texts.map((own) => countAll(own.map(({ topic }) => topic)));
  const centroidNorms = Float32Array.from(vectors, (own) => {
    const sum = new Map<number, number>();
    for (const { columns, values } of own) {
      columns.forEach((column, at) => sum.set(column, (sum.get(column) ?? 0) + (values[at] ?? 0)));
    }
    return Math.sqrt([...sum.values()].reduce((squares, value) => squares + value * value, 0));
  });
  return {
    entryIds: entries.map(({ id }) => id),
    space,
    weights: transpose(
      entries.map((_, entry) => trainEntry(set, entry)),
      set.width,
    ),
    examples: set.examples,
    entryStarts,
    topics,
    declined: entries.map(({ examples }) => new Set(examples.flatMap(declinedTopic))),
    topicSpread: countAll(topics.map((topic) => topic.keys())),
    centroidNorms,
    overlaps: findOverlaps(entries, texts),
  };
}

function findOverlaps(entries: readonly Entry[], texts: TextFeatures[][]): Overlap[] {
  const firstUse = new Map<string, { id: string; example: string }>();
  const overlaps = new Map<string, Overlap>();
  entries.forEach(({ id, examples }, entry) => {
    examples.forEach((example, at) => {
      const key = texts[entry]?.[at]?.topic.toSorted().join(' ') || example;
      const first = firstUse.get(key) ?? { id, example };
      firstUse.set(key, first);
      if (first.id === id) return;
      overlaps.set(`${id} ${first.id}`, { id, otherId: first.id, example });
      overlaps.set(`${first.id} ${id}`, { ...first, otherId: id });
    });
  });
  return [...overlaps.values()];
}
