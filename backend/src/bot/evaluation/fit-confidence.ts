/**
 * Fits the confidence model and prints engine/confidence-weights.ts. Each argument is one data
 * set: its files of labelled lines, joined by commas. Give it training and validation rows only.
 */
import { chancesOf, type ConfidenceWeights, forward } from '../engine/confidence';
import { entriesOf } from '../engine/entries';
import { candidatesFor } from '../engine/evidence';
import { trainModel } from '../engine/model';
import { seededRandom, shuffle } from '../engine/random';
import { examplesByIntent, type LabelledLine, readLabelledLines } from './labelled-lines';
import { simulateCompany } from './simulated-companies';

/** Entries, fewest and most examples an entry, questions asked, and companies drawn per set. */
const SIZES = [
  [2, 1, 4, 40, 30],
  [5, 1, 3, 40, 160],
  [5, 3, 10, 50, 30],
  [12, 1, 6, 100, 30],
  [25, 1, 10, 200, 16],
  [20, 20, 100, 300, 5],
  [50, 2, 12, 400, 8],
  [50, 30, 120, 1000, 2],
  [130, 5, 12, 1200, 4],
  [150, 60, 120, 3500, 1],
] as const;
const HIDDEN_UNITS = 12;
const EPOCHS = 14;
const DECAY = 2e-5;

interface Question {
  candidates: number[][];
  /** The right candidate's position, or -1. */
  right: number;
}

const random = seededRandom(1);

function askCompanies(lines: LabelledLine[]): Question[] {
  const intents = examplesByIntent(lines).length;
  const most = lines.some(({ intent }) => intent === null) ? intents : Math.floor(intents * 0.85);
  return SIZES.flatMap(([entries, fewestExamples, mostExamples, questions, companies]) =>
    Array.from({ length: companies }, () => {
      const size = { entries: Math.min(entries, most), fewestExamples, mostExamples, questions };
      const { train, test } = simulateCompany(lines, size, random);
      // Some titles say what an entry is about, and some are only a label.
      const titled = random() < 0.6;
      const answers = examplesByIntent(train).map(({ id, examples }, at) => ({
        id,
        title: titled ? id : `Answer ${at}`,
        questions: examples,
      }));
      const model = trainModel(entriesOf(answers, []));
      return test.map(({ text, intent }) => {
        const candidates = candidatesFor(model, text);
        return {
          candidates: candidates.map(({ signals }) => signals),
          right: candidates.findIndex(({ entry }) => model.entryIds[entry] === intent),
        };
      });
    }).flat(),
  );
}

function initialWeights(questions: Question[]): ConfidenceWeights {
  const rows = questions.flatMap(({ candidates }) => candidates);
  const mean = (value: (row: number[]) => number) =>
    rows.reduce((sum, row) => sum + value(row), 0) / rows.length;
  const means = (rows[0] ?? []).map((_, at) => mean((row) => row[at] ?? 0));
  const noise = (length: number) => Array.from({ length }, () => (random() - 0.5) * 0.4);
  return {
    means,
    deviations: means.map((centre, at) => Math.sqrt(mean((row) => ((row[at] ?? 0) - centre) ** 2))),
    hidden: Array.from({ length: HIDDEN_UNITS }, () => noise(means.length + 1)),
    output: noise(HIDDEN_UNITS + means.length + 1),
  };
}

/** Stochastic gradient descent on the log loss. */
function fit(questions: Question[]): ConfidenceWeights {
  const weights = initialWeights(questions);
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    const rate = 0.02 * 0.7 ** epoch;
    const descend = (row: number[], inputs: number[], error: number) =>
      row.forEach((weight, at) => {
        row[at] = weight - rate * (error * (inputs[at] ?? 1) + DECAY * weight);
      });
    for (const { candidates, right } of shuffle(questions, random)) {
      const passes = candidates.map((signals) => forward(weights, signals));
      const chances = chancesOf(passes.map(({ logit }) => logit));
      passes.forEach(({ inputs, units }, at) => {
        const error = (chances[at] ?? 0) - (at === right ? 1 : 0);
        weights.hidden.forEach((row, unit) => {
          const slope = 1 - (units[unit] ?? 0) ** 2;
          descend(row, inputs, error * (weights.output[unit] ?? 0) * slope);
        });
        descend(weights.output, [...units, ...inputs], error);
      });
    }
  }
  return weights;
}

const sets = process.argv.slice(2).map((files) => files.split(',').flatMap(readLabelledLines));
if (sets.length === 0) throw new Error('Name at least one file of labelled lines');
const rounded = JSON.stringify(fit(sets.flatMap(askCompanies)), (_, value: unknown) =>
  typeof value === 'number' ? Number(value.toFixed(3)) : value,
);
process.stdout.write(`import type { ConfidenceWeights } from './confidence';

/** Printed by evaluation/fit-confidence.ts. */
export const CONFIDENCE_WEIGHTS: ConfidenceWeights = ${rounded};
`);
