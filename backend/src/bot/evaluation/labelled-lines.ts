import { existsSync, readFileSync } from 'node:fs';
import { OperatorError } from '../../platform/errors';
import type { Entry } from '../engine/model';

export interface LabelledLine {
  text: string;
  /** Null for a question that no entry answers. */
  intent: string | null;
}

/** Reads a file with one JSON value a line; an error names the line and the expected shape. */
export function readJsonLines<Line>(
  path: string,
  shape: string,
  fits: (value: Partial<Record<keyof Line, unknown>>) => boolean,
): Line[] {
  if (!existsSync(path)) throw new OperatorError(`There is no file ${path}`);
  const lines = new TextDecoder().decode(readFileSync(path)).split('\n');
  const values = lines.flatMap((line, at) => {
    if (!line.trim()) return [];
    try {
      const value = JSON.parse(line) as Line & object;
      if (fits(value)) return [value];
    } catch {
      // Reported below, like a line of the wrong shape.
    }
    throw new OperatorError(`${path}, line ${at + 1}: expected ${shape}`);
  });
  if (values.length === 0) throw new OperatorError(`${path} is empty: expected lines of ${shape}`);
  return values;
}

export const readLabelledLines = (path: string) =>
  readJsonLines<LabelledLine>(
    path,
    '{"text": "…", "intent": "…" or null}',
    ({ text, intent }) =>
      typeof text === 'string' && (intent === null || typeof intent === 'string'),
  );

export function examplesByIntent(lines: readonly LabelledLine[]): Entry[] {
  const entries = new Map<string, Entry>();
  for (const { text, intent } of lines) {
    if (intent === null) continue;
    const entry = entries.get(intent) ?? { id: intent, examples: [] };
    entry.examples.push(text);
    entries.set(intent, entry);
  }
  return [...entries.values()];
}
