import { seededRandom, shuffle } from './random';
import { addRow, dotRow, type SparseMatrix, type SparseVector } from './sparse';

/**
 * The bias is fixed, so that a text with no evidence scores 0 for every entry in every FAQ.
 * An entry's own examples are pushed above the first mark and all others below the second.
 */
const OWN_MARK = 2.5;
const OTHER_MARK = 0.5;
const OWN_SLACK = 1 / (2 * 4);
const OTHER_SLACK = 1 / (2 * 0.6);
const TOLERANCE = 0.1;
const MAX_SWEEPS = 12;
const MAX_ROUNDS = 3;
const RIVALS = { least: 400, perExample: 12 };
/** A feature in more than this share of the examples is of no help in finding rivals. */
const COMMON = 0.05;
const SMALLEST_WEIGHT = 0.004;

export interface TrainingSet {
  examples: SparseMatrix;
  /** The same matrix, a row per feature. */
  byFeature: SparseMatrix;
  /** An entry's examples are the rows from its start up to the next entry's. */
  entryStarts: Int32Array;
  width: number;
}

/**
 * One entry against the rest: a squared-hinge linear SVM, by dual coordinate descent. Only the
 * few examples on the wrong side of their mark are swept, which keeps large FAQs quick.
 */
export function trainEntry(set: TrainingSet, entry: number) {
  const { examples, entryStarts, width } = set;
  const [first, end] = [entryStarts[entry] ?? 0, entryStarts[entry + 1] ?? 0];
  const count = examples.rowStarts.length - 1;
  const weights = new Float32Array(width);
  const duals = new Float32Array(count);
  const random = seededRandom(entry + 1);

  /** Rows have unit length, so the step needs no norm. Returns how far off the example was. */
  const improve = (row: number): number => {
    const own = row >= first && row < end;
    const slack = own ? OWN_SLACK : OTHER_SLACK;
    const score = dotRow(examples, row, weights);
    const dual = duals[row] ?? 0;
    const gradient = (own ? score - OWN_MARK : OTHER_MARK - score) + slack * dual;
    if (dual === 0 && gradient >= 0) return 0;
    const next = Math.max(0, dual - gradient / (1 + slack));
    duals[row] = next;
    addRow(examples, row, own ? next - dual : dual - next, weights);
    return Math.abs(gradient);
  };
  const sweep = (rows: number[]) =>
    shuffle(rows, random).reduce((worst, row) => Math.max(worst, improve(row)), 0);
  const settle = (rows: number[]) => {
    for (let sweeps = 0; sweeps < MAX_SWEEPS && sweep(rows) > TOLERANCE; sweeps++);
  };

  const own = Array.from({ length: end - first }, (_, at) => first + at);
  settle(own);
  const all = [
    ...new Set([...own, ...rivalsOf(set, weights, RIVALS.least + RIVALS.perExample * own.length)]),
  ];
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const worst = sweep(all);
    settle(all.filter((row) => duals[row] || (row >= first && row < end)));
    if (worst <= TOLERANCE * 2) break;
  }
  return withoutSmallest(weights);
}

/** The examples that these weights score highest; the rest would never reach their mark. */
function rivalsOf({ examples, byFeature }: TrainingSet, weights: Float32Array, wanted: number) {
  const scores = new Float32Array(examples.rowStarts.length - 1);
  if (scores.length <= wanted) return scores.keys();
  const mostUses = Math.max(wanted / 2, scores.length * COMMON);
  for (let feature = 0; feature < weights.length; feature++) {
    const weight = weights[feature];
    if (!weight) continue;
    const uses = (byFeature.rowStarts[feature + 1] ?? 0) - (byFeature.rowStarts[feature] ?? 0);
    if (uses <= mostUses) addRow(byFeature, feature, weight, scores);
  }
  const floor = scores.toSorted()[scores.length - wanted] ?? 0;
  const rivals: number[] = [];
  scores.forEach((score, row) => score > floor && rivals.push(row));
  return rivals;
}

function withoutSmallest(weights: Float32Array): SparseVector {
  const kept: number[] = [];
  for (let column = 0; column < weights.length; column++) {
    if (Math.abs(weights[column] ?? 0) >= SMALLEST_WEIGHT) kept.push(column);
  }
  const columns = Int32Array.from(kept);
  const values = new Float32Array(kept.length);
  kept.forEach((column, at) => (values[at] = weights[column] ?? 0));
  return { columns, values };
}
