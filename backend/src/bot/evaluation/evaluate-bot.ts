import { ANSWER_THRESHOLD, classify, NO_ANSWER } from '../engine/classifier';
import { entriesOf } from '../engine/entries';
import { trainModel } from '../engine/model';
import { examplesByIntent, type LabelledLine } from './labelled-lines';

export interface Prediction {
  intent: string | null;
  confidence: number;
}

/** Trains as the server does: an intent's name is its title, and null lines are "no answer". */
export function predict(train: readonly LabelledLine[], test: readonly LabelledLine[]) {
  const started = performance.now();
  const model = trainModel(
    entriesOf(
      examplesByIntent(train).map(({ id, examples }) => ({ id, title: id, questions: examples })),
      train.filter(({ intent }) => intent === null).map(({ text }) => text),
    ),
  );
  const trained = performance.now();
  const predictions = test.map(({ text }): Prediction => {
    const best = classify(model, text).find(({ id }) => id !== NO_ANSWER);
    return { intent: best?.id ?? null, confidence: best?.confidence ?? 0 };
  });
  return {
    predictions,
    trainSeconds: (trained - started) / 1000,
    classifyMilliseconds: (performance.now() - trained) / test.length,
  };
}

/** Shares from 0 to 1, or null where the test has no line to measure one by. */
export function score(test: readonly LabelledLine[], predictions: readonly Prediction[]) {
  const outcomes = test.map(({ intent }, at) => ({
    inScope: intent !== null,
    right: intent !== null && predictions[at]?.intent === intent,
    answered: (predictions[at]?.confidence ?? 0) >= ANSWER_THRESHOLD,
  }));
  type Test = (outcome: (typeof outcomes)[number]) => boolean;
  const share = (among: Test, holds: Test) => {
    const group = outcomes.filter(among);
    return group.length === 0 ? null : group.filter(holds).length / group.length;
  };
  return {
    lines: test.length,
    threshold: ANSWER_THRESHOLD,
    accuracy: share(
      ({ inScope }) => inScope,
      ({ right }) => right,
    ),
    precision: share(
      ({ answered }) => answered,
      ({ right }) => right,
    ),
    coverage: share(
      ({ inScope }) => inScope,
      ({ right, answered }) => right && answered,
    ),
    outOfScopeRecall: share(
      ({ inScope }) => !inScope,
      ({ answered }) => !answered,
    ),
  };
}
