/** A network with one small hidden layer, over signals scaled to mean 0 and deviation 1. */
export interface ConfidenceWeights {
  means: number[];
  deviations: number[];
  /** A row per hidden unit: a weight per signal, then its bias. */
  hidden: number[][];
  /** A weight per hidden unit, then one per signal, then the bias. */
  output: number[];
}

const affine = (weights: number[], inputs: number[]) =>
  inputs.reduce((sum, input, at) => sum + input * (weights[at] ?? 0), weights.at(-1) ?? 0);

export function forward(weights: ConfidenceWeights, signals: number[]) {
  const inputs = signals.map(
    (signal, at) => (signal - (weights.means[at] ?? 0)) / (weights.deviations[at] ?? 1),
  );
  const units = weights.hidden.map((unit) => Math.tanh(affine(unit, inputs)));
  return { inputs, units, logit: affine(weights.output, [...units, ...inputs]) };
}

/** Candidates compete with each other and with "none of these", so their chances sum to under 1. */
export function chancesOf(logits: number[]): number[] {
  const peak = Math.max(0, ...logits);
  const odds = logits.map((logit) => Math.exp(logit - peak));
  const total = odds.reduce((sum, value) => sum + value, Math.exp(-peak));
  return odds.map((value) => value / total);
}
