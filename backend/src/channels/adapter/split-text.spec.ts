import fc from 'fast-check';
import { readJson } from './payload';
import { measure, splitText } from './split-text';

const PIECES = ['a', 'word', ' ', '\n', '\r\n', '好', '。', '👩‍👩‍👧', '🇧🇷', 'é', 'e\u0301'];
const texts = fc.array(fc.constantFrom(...PIECES), { size: 'large' }).map((list) => list.join(''));
const rules = fc.record({
  limit: fc.integer({ min: 20, max: 200 }),
  unit: fc.constantFrom('utf8' as const, 'utf16' as const),
});
const graphemes = (text: string) =>
  Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment).filter((g) => g.trim());

describe('splitText', () => {
  it('keeps every grapheme whole and in order, within the limit', () => {
    const property = fc.property(texts, rules, (text, rule) => {
      const pieces = splitText(text, rule);
      expect(pieces.filter((one) => !one || measure(one, rule.unit) > rule.limit)).toEqual([]);
      expect(pieces.flatMap(graphemes)).toEqual(graphemes(text));
    });
    fc.assert(property, { numRuns: 40 });
  });

  it('prefers the end of a line, then of a word', () => {
    const rule = { limit: 20, unit: 'utf16' } as const;
    expect(splitText('The first line\nis a b long', rule)).toEqual([
      'The first line',
      'is a b long',
    ]);
    expect(splitText('one two three fourteen', rule)).toEqual(['one two three', 'fourteen']);
  });

  it('cuts a single grapheme that is past the limit', () => {
    const tower = `e${'\u0301'.repeat(50)}`;
    expect(splitText(tower, { limit: 20, unit: 'utf8' }).join('')).toBe(tower);
  });
});

describe('readJson', () => {
  it('keeps long ids exact, and leaves text and fractions alone', () => {
    const body =
      '\uFEFF{"id": 12345678901234567891, "text": "a\\": 12345678901234567", "x": 1.23456789012345678}';
    expect(readJson(Buffer.from(body))).toEqual({
      id: '12345678901234567891',
      text: 'a": 12345678901234567',
      x: Number('1.23456789012345678'),
    });
  });
});
