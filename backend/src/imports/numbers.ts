import type { DecimalMark } from '@contact-center/contract/imports';

const SPELLINGS: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(,\d\d)*(,\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i,
  comma: /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?(e[+-]?\d+)?$/i,
};

function readWith(spelling: string, mark: DecimalMark): number | undefined {
  const text = spelling.normalize('NFKC').replace(/[\s'’\p{Sc}]/gu, '');
  if (text.length > 40) return undefined;
  const negative = /^[-−]|^\(.*\)$|-$/.test(text);
  const digits = text.replace(/^[-−+(]|[-)]$/g, '');
  if (!/^[.,]?\d/.test(digits) || !SPELLINGS[mark].test(digits)) return undefined;
  const size = Number(digits.replaceAll(mark === 'point' ? ',' : '.', '').replace(',', '.'));
  if (!Number.isFinite(size)) return undefined;
  return negative ? -size : size;
}

/** What a spelling such as 1,5 proves about its file; `either` for 1,234. */
export function decimalMarkOf(spelling: string): DecimalMark | 'either' | undefined {
  const [point, comma] = [readWith(spelling, 'point'), readWith(spelling, 'comma')];
  if (point === comma) return undefined;
  if (point === undefined) return 'comma';
  return comma === undefined ? 'point' : 'either';
}

export function readNumber(spelling: string, mark?: DecimalMark): number | undefined {
  const chosen = mark ?? decimalMarkOf(spelling) ?? 'point';
  return chosen === 'either' ? undefined : readWith(spelling, chosen);
}

/** 1.234 gains a zero, so that nobody can take its point for a thousands mark. */
export function spellNumber(value: number): string {
  const text = String(value);
  return decimalMarkOf(text) === 'either' ? `${text}0` : text;
}
