import fc from 'fast-check';
import { SegmentedMessage } from 'sms-segments-calculator';
import { renderSms, segmentSms, unknownVariables } from './sms-text';

describe('renderSms', () => {
  it('fills variables however they are typed', () => {
    expect(renderSms('Hi {name} of { Company }', { name: 'Li', company: 'Acme' })).toEqual({
      text: 'Hi Li of Acme',
      missing: [],
    });
  });

  it('leaves a missing variable empty and names it once', () => {
    expect(renderSms('{name}{company}!{company}', { name: ' ', company: null })).toEqual({
      text: '!',
      missing: ['name', 'company'],
    });
  });

  it('keeps a value as text', () => {
    expect(renderSms('{name}', { name: '$& {company}', company: 'x' }).text).toBe('$& {company}');
  });

  it('finds mistyped variables', () => {
    expect(unknownVariables('{name} {nmae} {nmae} {}')).toEqual(['{nmae}']);
  });
});

describe('segmentSms', () => {
  it.each([
    ['', 'gsm', 0],
    ['a'.repeat(160), 'gsm', 1],
    ['a'.repeat(161), 'gsm', 2],
    ['a'.repeat(306), 'gsm', 2],
    ['a'.repeat(307), 'gsm', 3],
    ['€'.repeat(80), 'gsm', 1],
    ['€'.repeat(81), 'gsm', 2],
    ['好'.repeat(70), 'ucs2', 1],
    ['好'.repeat(71), 'ucs2', 2],
    ['好'.repeat(135), 'ucs2', 3],
    [`${'a'.repeat(70)}\``, 'ucs2', 2],
    ['😀'.repeat(35), 'ucs2', 1],
    ['😀'.repeat(67), 'ucs2', 3],
  ])('counts case %#', (text, encoding, count) => {
    const cut = segmentSms(text);
    expect([cut.encoding, cut.segments.length]).toEqual([encoding, count]);
  });

  it('agrees with an independent calculator, and loses nothing', () => {
    const textOf = (alphabet: string) =>
      fc.string({ unit: fc.constantFrom(...alphabet), minLength: 1, maxLength: 400, size: 'max' });
    fc.assert(
      fc.property(fc.oneof(textOf('ab @$_é\n€[]^'), textOf('a€好😀ç')), (text) => {
        const { segments } = segmentSms(text);
        expect(segments.join('')).toBe(text);
        expect(segments).toHaveLength(new SegmentedMessage(text).segmentsCount);
      }),
      { numRuns: 50 },
    );
  });

  it('knows the same alphabet as that calculator', () => {
    const characters = [...Array(0x400).keys(), 0x20ac].map((code) => String.fromCharCode(code));
    expect(characters.filter((one) => segmentSms(one).encoding === 'gsm')).toEqual(
      characters.filter((one) => new SegmentedMessage(one).encodingName === 'GSM-7'),
    );
  });
});
