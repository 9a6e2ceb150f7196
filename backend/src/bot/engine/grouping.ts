import { featuresOf } from './features';
import { combineRows, transpose } from './sparse';
import { learnSpace, vectorOf, widthOf } from './vector-space';

const ALIKE = 0.3;

/** Each text that is in no group yet starts one, with the texts that are like it and share a topic word. */
export function groupAlike(texts: readonly string[]): string[][] {
  const features = texts.map(featuresOf);
  const space = learnSpace(features);
  const vectors = features.map((text) => vectorOf(space, text));
  const byFeature = transpose(vectors, widthOf(space));
  const ungrouped = new Set(texts.keys());
  return vectors.flatMap((vector, leader) => {
    if (!ungrouped.delete(leader)) return [];
    const likeness = combineRows(byFeature, vector, texts.length);
    const topic = new Set(features[leader]?.topic);
    const members = [...ungrouped].filter(
      (other) =>
        (likeness[other] ?? 0) >= ALIKE && features[other]?.topic.some((word) => topic.has(word)),
    );
    for (const member of members) ungrouped.delete(member);
    return [[leader, ...members].flatMap((member) => texts[member] ?? [])];
  });
}
