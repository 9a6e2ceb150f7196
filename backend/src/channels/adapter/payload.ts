/** Readers for providers' JSON, in which any member may be missing or of another type. */
type Path = (string | number)[];

export class UnreadableBody extends Error {}

const STRING_OR_LONG_INTEGER = /"[^"\\]*(?:\\.[^"\\]*)*"|(?<![\d.eE+-])-?\d{16,}(?![\d.eE])/g;

/** Parses a body, keeping as text the numeric ids that a JavaScript number would round. */
export function readJson(body: Buffer): unknown {
  const source = new TextDecoder().decode(body);
  let value: unknown;
  try {
    value = JSON.parse(source);
  } catch {
    throw new UnreadableBody('The body is not JSON');
  }
  if (!/:\s*-?\d{16}/.test(source)) return value;
  return JSON.parse(
    source.replace(STRING_OR_LONG_INTEGER, (token) => (token[0] === '"' ? token : `"${token}"`)),
  );
}

export function at(node: unknown, ...path: Path): unknown {
  let value = node;
  for (const key of path) {
    if (typeof value !== 'object' || value === null || !Object.hasOwn(value, key)) return undefined;
    value = (value as Record<string | number, unknown>)[key];
  }
  return value ?? undefined;
}

/** Numbers count as text, because ids come as either. Empty text counts as missing. */
export function textAt(node: unknown, ...path: Path): string | undefined {
  const value = at(node, ...path);
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' && value !== '' ? value : undefined;
}

export function numberAt(node: unknown, ...path: Path): number | undefined {
  const value = Number(textAt(node, ...path));
  return Number.isFinite(value) ? value : undefined;
}

export function listAt(node: unknown, ...path: Path): unknown[] {
  const value = at(node, ...path);
  return Array.isArray(value) ? value : [];
}

export function keysOf(node: unknown): string[] {
  return typeof node === 'object' && node !== null ? Object.keys(node) : [];
}

/** A time in seconds or milliseconds; providers mix the two, and their ranges do not overlap. */
export function timeAt(node: unknown, ...path: Path): Date | undefined {
  const value = numberAt(node, ...path);
  if (value === undefined || value < 1e9 || value > 1e13) return undefined;
  return new Date(value < 1e10 ? value * 1000 : value);
}

export function joinPresent(separator: string, ...pieces: (string | undefined)[]): string {
  return pieces.filter(Boolean).join(separator);
}
