import { featuresOf } from './features';
import type { Model } from './model';
import { combineRows, dotRow, highest } from './sparse';
import { vectorOf, widthOf } from './vector-space';
import { isSyllabic } from './words';

const CANDIDATES = 4;

export interface Candidate {
  entry: number;
  /** What the confidence model reads. Changing these means fitting it again. */
  signals: number[];
  /** The similarity to the entry's closest example, from 0 to 1. */
  closest: number;
  sharesTopic: boolean;
}

let scratch = new Float32Array(0);

/** Equal, one slip of the finger apart, or (in Chinese, say) with a character in common. */
function resembles(a: string, b: string): boolean {
  if (a === b) return true;
  if (isSyllabic(a)) return [...a].some((character) => b.includes(character));
  if (Math.min(a.length, b.length) < 4) return false;
  return (
    a.slice(0, 4) === b.slice(0, 4) ||
    ([...a].filter((letter) => b.includes(letter)).length >= 4 && a[0] === b[0])
  );
}

function topicSignals(model: Model, entry: number, topic: string[], exampleCount: number) {
  const own = model.topics[entry] ?? new Map<string, number>();
  let [shared, unknown, strongest, support, sharedWeight, weight] = [0, 0, 0, 0, 0, 0];
  for (const word of topic) {
    const spread = model.topicSpread.get(word) ?? 0;
    const usage = (own.get(word) ?? 0) / exampleCount;
    const rarity = Math.log(1 + model.entryIds.length / Math.max(1, spread));
    weight += rarity;
    if (spread === 0) unknown++;
    if (usage === 0) continue;
    shared++;
    sharedWeight += rarity;
    support += usage;
    strongest = Math.max(strongest, usage / Math.sqrt(spread));
  }
  let [keyWeight, keyFound] = [0, 0];
  for (const [word, uses] of own) {
    const importance = (uses / exampleCount) ** 2 / Math.sqrt(model.topicSpread.get(word) ?? 1);
    keyWeight += importance;
    if (topic.includes(word)) keyFound += importance;
  }
  const size = Math.max(1, topic.length);
  return {
    sharesTopic:
      shared > 0 || [...own.keys()].some((known) => topic.some((word) => resembles(word, known))),
    signals: [
      Math.log1p(shared),
      sharedWeight / (weight || 1),
      unknown / size,
      Math.log1p(topic.length - shared),
      strongest,
      support / size,
      keyFound / (keyWeight || 1),
    ],
  };
}

function similarities(model: Model, entry: number, query: Float32Array) {
  const [first, end] = [model.entryStarts[entry] ?? 0, model.entryStarts[entry + 1] ?? 0];
  const all = Array.from({ length: end - first }, (_, at) =>
    dotRow(model.examples, first + at, query),
  ).sort((a, b) => b - a);
  const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
  const nearest = all.slice(0, 3);
  const centroidNorm = model.centroidNorms[entry] || 1;
  return {
    count: Math.max(1, all.length),
    closest: all[0] ?? 0,
    near: total(nearest) / Math.max(1, nearest.length),
    centroid: total(all) / centroidNorm,
    cohesion: centroidNorm / Math.max(1, all.length),
  };
}

/** The entries that score highest for a text, each with the evidence for and against it. */
export function candidatesFor(model: Model, text: string, embedding?: ArrayLike<number>) {
  const features = featuresOf(text);
  const vector = vectorOf(model.space, features, embedding);
  const scores = combineRows(model.weights, vector, model.entryIds.length);
  const known = vector.values.reduce((squares, value) => squares + value * value, 0);

  if (scratch.length < widthOf(model.space)) scratch = new Float32Array(widthOf(model.space));
  vector.columns.forEach((column, at) => (scratch[column] = vector.values[at] ?? 0));
  const leaders = highest(scores, CANDIDATES).map((entry) => ({
    entry,
    score: scores[entry] ?? 0,
    ...similarities(model, entry, scratch),
  }));
  for (const column of vector.columns) scratch[column] = 0;

  return leaders.map((own): Candidate => {
    const rivals = leaders.filter((other) => other !== own);
    const lead = (measure: 'score' | 'closest' | 'centroid') =>
      own[measure] - Math.max(0, ...rivals.map((rival) => rival[measure]));
    const topic = topicSignals(model, own.entry, features.topic, own.count);
    return {
      entry: own.entry,
      closest: own.closest,
      sharesTopic: topic.sharesTopic,
      signals: [
        ...[own.score, own.closest, own.near, own.centroid, own.cohesion],
        ...[lead('score'), lead('closest'), lead('centroid'), own.score - (rivals[1]?.score ?? 0)],
        ...topic.signals,
        known,
        Math.log1p(features.wordCount),
        // The same overlap means something else in such scripts, so they are calibrated apart.
        isSyllabic(features.topic.join('')) ? 1 : 0,
        Math.log(Math.min(Math.max(model.entryIds.length, 4), 200)),
        Math.log(Math.min(own.count, 120)),
      ],
    };
  });
}
