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
/** A question that an admin typed under an entry belongs to it, whatever the odds. */
const VERBATIM = { similarity: 0.97, chance: 0.95 };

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
  const verbatim = candidates.filter(({ closest }) => closest >= VERBATIM.similarity);
  const certain = verbatim.length > 0 ? VERBATIM.chance : 0;
  const ranked = candidates
    .map((candidate, at) => {
      const isVerbatim = verbatim.includes(candidate);
      return {
        entry: candidate.entry,
        chance: (1 - certain) * (chances[at] ?? 0) + (isVerbatim ? certain / verbatim.length : 0),
        // An embedding can match by meaning alone.
        onTopic: candidate.sharesTopic || isVerbatim || embedding !== undefined,
      };
    })
    .sort((a, b) => b.chance - a.chance);
  const negated = ranked[0] && turnsDown(model, ranked[0].entry, text);
  let ceiling = negated ? OFF_TOPIC_CEILING : 1;
  return ranked.map(({ entry, chance, onTopic }) => {
    ceiling = Math.min(ceiling, chance, onTopic ? 1 : OFF_TOPIC_CEILING);
    return { id: model.entryIds[entry] ?? NO_ANSWER, confidence: ceiling, negated };
  });
}

function turnsDown(model: Model, entry: number, text: string): boolean {
  const declined = declinedTopic(text).filter((word) => model.topics[entry]?.has(word));
  return declined.length > 0 && !declined.some((word) => model.declined[entry]?.has(word));
}
