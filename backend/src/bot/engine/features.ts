import { conceptOf } from './concepts';
import { functionWordsFor } from './function-words';
import { isSyllabic, wordsOf } from './words';

/** Each block is normalised by itself, then scaled by its share. */
export const BLOCK_SHARES = { words: 1, neighbours: 0.5, pairs: 1.3, characters: 2 };
export type BlockName = keyof typeof BLOCK_SHARES;

const FUNCTION_WORD_WEIGHT = 0.8;
const SINGLE_SYLLABLE_WEIGHT = 2;
const PAIR_REACH = 7;
const LONGEST_GRAM = 4;

export interface TextFeatures {
  /** The weight of each feature, by its hash. */
  blocks: Record<BlockName, Map<number, number>>;
  /** The concepts of the words that carry the topic. */
  topic: string[];
  wordCount: number;
}

/** One step of FNV-1a, kept within the integers that V8 stores without boxing. */
const mix = (hash: number, value: number) => Math.imul(hash ^ value, 0x01000193) >> 1;

export function hashOf(text: string, seed: number): number {
  let hash = mix(0x811c9dc5, seed);
  for (let at = 0; at < text.length; at++) hash = mix(hash, text.charCodeAt(at));
  return mix(hash, hash >>> 13);
}

function keepHighest(block: Map<number, number>, feature: number, weight: number) {
  if (weight > (block.get(feature) ?? 0)) block.set(feature, weight);
}

function addCharacters(block: Map<number, number>, word: string, next: string, weight: number) {
  if (isSyllabic(word)) {
    const run = word + (next[0] ?? ' ');
    for (let at = 0; at < word.length; at++) {
      keepHighest(block, hashOf(run.charAt(at), 4), weight * SINGLE_SYLLABLE_WEIGHT);
      keepHighest(block, hashOf(run.slice(at, at + 2), 4), weight);
    }
    return;
  }
  const padded = ` ${word} `;
  for (let length = 2; length <= LONGEST_GRAM; length++) {
    for (let at = 0; at + length <= padded.length; at++) {
      keepHighest(block, hashOf(padded.slice(at, at + length), 4), weight);
    }
  }
}

/** The features of whole words alone, which cost a fraction of them all. */
export function wordFeaturesOf(text: string) {
  const written = wordsOf(text);
  const functionWords = functionWordsFor(written).words;
  const words = written.map((word) => {
    const spelling = word.replace(/\d+/g, '0');
    const topical = !functionWords.has(word) && spelling !== '0';
    return {
      spelling,
      concept: conceptOf(spelling),
      topical,
      weight: topical ? 1 : FUNCTION_WORD_WEIGHT,
    };
  });
  const blocks = { words: new Map<number, number>(), neighbours: new Map<number, number>() };
  words.forEach(({ concept, weight }, at) => {
    keepHighest(blocks.words, hashOf(concept, 1), weight);
    keepHighest(blocks.neighbours, hashOf(`${words[at - 1]?.concept ?? ''} ${concept}`, 2), 1);
  });
  const topic = words.filter(({ topical }) => topical).map(({ concept }) => concept);
  return { words, blocks, topic: [...new Set(topic)] };
}

export function featuresOf(text: string): TextFeatures {
  const { words, blocks, topic } = wordFeaturesOf(text);
  const pairs = new Map<number, number>();
  const characters = new Map<number, number>();
  words.forEach(({ spelling, concept, weight }, at) => {
    for (const other of words.slice(at + 1, at + 1 + PAIR_REACH)) {
      const pair =
        concept < other.concept ? `${concept} ${other.concept}` : `${other.concept} ${concept}`;
      keepHighest(pairs, hashOf(pair, 3), weight * other.weight);
    }
    addCharacters(characters, spelling, words[at + 1]?.spelling ?? '', weight);
  });
  return { blocks: { ...blocks, pairs, characters }, topic, wordCount: words.length };
}
