import { chancesOf, forward } from './confidence';
import { CONFIDENCE_WEIGHTS } from './confidence-weights';
import { candidatesFor } from './evidence';
import type { Model } from './model';
import { declinedTopic } from './negation';

/** Under this confidence the bot does not answer. */
export const ANSWER_THRESHOLD = 0.5;

/** The entry that holds the questions which an admin marked as having no answer. */
export const NO_ANSWER = 'no-answer';

/** So low that not even a choice of three such entries reaches the threshold. */
const OFF_TOPIC_CEILING = 0.15;
const VERBATIM = 0.97;

export interface Match {
  id: string;
  /** The chance that this entry is the right one. */
  confidence: number;
  /** The text turns down what the best entry is about. */
  negated?: boolean;
}

/** The likeliest entries, best first. */
export function classify(model: Model, text: string, embedding?: ArrayLike<number>): Match[] {
  const candidates = candidatesFor(model, text, embedding);
  const chances = chancesOf(
    candidates.map(({ signals }) => forward(CONFIDENCE_WEIGHTS, signals).logit),
  );
  const verbatim = candidates.filter(({ closest }) => closest >= VERBATIM);
  const matches = candidates
    .map((candidate, at) => {
      const chance = chances[at] ?? 0;
      const id = model.entryIds[candidate.entry] ?? NO_ANSWER;
      // A question that an admin typed under an entry belongs to it, whatever the odds.
      if (verbatim.includes(candidate)) {
        const share = verbatim.length === 1 ? Math.max(chance, 0.95) : 0.95 / verbatim.length;
        return { id, confidence: share };
      }
      if (verbatim.length > 0) return { id, confidence: Math.min(chance, 0.01) };
      // An embedding can match by meaning alone.
      const onTopic = candidate.sharesTopic || embedding !== undefined;
      return { id, confidence: onTopic ? chance : Math.min(chance, OFF_TOPIC_CEILING) };
    })
    .sort((a, b) => b.confidence - a.confidence);
  if (!matches[0] || !turnsDown(model, model.entryIds.indexOf(matches[0].id), text)) return matches;
  return matches.map(({ id, confidence }) => ({
    id,
    confidence: confidence * OFF_TOPIC_CEILING,
    negated: true,
  }));
}

function turnsDown(model: Model, entry: number, text: string): boolean {
  const declined = declinedTopic(text).filter((word) => model.topics[entry]?.has(word));
  return declined.length > 0 && !declined.some((word) => model.declined[entry]?.has(word));
}
