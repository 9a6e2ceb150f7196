import { BLOCK_SHARES, type BlockName, type TextFeatures } from './features';
import type { SparseVector } from './sparse';

/** Full IDF overrates what a handful of examples happen to say once. */
const RARITY_POWER = 0.55;
const EMBEDDING_SHARE = 2;
const BLOCKS = Object.entries(BLOCK_SHARES) as [BlockName, number][];
const TEXT_NORM = Math.hypot(...Object.values(BLOCK_SHARES));

export interface VectorSpace {
  /** The features seen in training, sorted; a feature's position is its column. */
  hashes: Int32Array;
  rarity: Float32Array;
  unseenRarity: number;
  /** The examples' mean embedding, or empty. What differs from it fills the last columns. */
  centre: Float32Array;
}

export const widthOf = (space: VectorSpace) => space.hashes.length + space.centre.length;

export function learnSpace(
  texts: readonly TextFeatures[],
  embeddings: Float32Array[] = [],
): VectorSpace {
  const counts = new Map<number, number>();
  for (const { blocks } of texts) {
    for (const [name] of BLOCKS) {
      for (const hash of blocks[name].keys()) counts.set(hash, (counts.get(hash) ?? 0) + 1);
    }
  }
  const rarityOf = (count = 0) => (Math.log((1 + texts.length) / (1 + count)) + 1) ** RARITY_POWER;
  const hashes = Int32Array.from(counts.keys()).sort();
  const rarity = Float32Array.from(hashes, (hash) => rarityOf(counts.get(hash)));
  const centre = (embeddings[0] ?? new Float32Array(0)).map(
    (_, at) =>
      embeddings.reduce((sum, embedding) => sum + (embedding[at] ?? 0), 0) / embeddings.length,
  );
  return { hashes, rarity, unseenRarity: rarityOf(), centre };
}

function columnOf({ hashes }: VectorSpace, hash: number): number {
  let [low, high] = [0, hashes.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((hashes[middle] ?? 0) < hash) low = middle + 1;
    else high = middle;
  }
  return hashes[low] === hash ? low : -1;
}

/** Unseen features count in the norm, so words that the bot does not know lower every score. */
export function vectorOf(
  space: VectorSpace,
  { blocks }: TextFeatures,
  embedding?: ArrayLike<number>,
): SparseVector {
  const norm = space.centre.length ? Math.hypot(TEXT_NORM, EMBEDDING_SHARE) : TEXT_NORM;
  const columns: number[] = [];
  const values: number[] = [];
  const scaleFrom = (start: number, factor: number) => {
    for (let at = start; at < values.length; at++) values[at] = (values[at] ?? 0) * factor;
  };
  for (const [name, share] of BLOCKS) {
    const start = values.length;
    let squares = 0;
    for (const [hash, weight] of blocks[name]) {
      const column = columnOf(space, hash);
      const value = weight * (column < 0 ? space.unseenRarity : (space.rarity[column] ?? 0));
      squares += value * value;
      if (column < 0) continue;
      columns.push(column);
      values.push(value);
    }
    scaleFrom(start, share / norm / Math.sqrt(squares));
  }
  if (embedding?.length === space.centre.length) {
    const dense = Array.from(embedding, (value, at) => value - (space.centre[at] ?? 0));
    const factor = EMBEDDING_SHARE / norm / (Math.hypot(...dense) || 1);
    dense.forEach((value, at) => {
      columns.push(space.hashes.length + at);
      values.push(value * factor);
    });
  }
  return { columns: Int32Array.from(columns), values: Float32Array.from(values) };
}
