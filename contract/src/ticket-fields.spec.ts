import fc from 'fast-check';
import { readFieldValue, TICKET_FIELD_TYPES } from './ticket-fields';

const fieldOf = (type) => ({ type, choices: ['Bug', '问题'] });

describe('custom field values', () => {
  it.each([
    ['number', ' -12.50 ', -12.5],
    ['number', '1,250', undefined],
    ['date', '2027年3月1日', '2027-03-01'],
    ['date', '01/03/2027', undefined],
    ['date', '2027-02-29', undefined],
    ['choice', 'BUG', 'Bug'],
    ['checkbox', '是', true],
    ['checkbox', 'No', null],
    ['text', '  ', null],
    ['text', {}, undefined],
  ])('reads a %s of %j as %j', (type, typed, stored) => {
    expect(readFieldValue(fieldOf(type), typed)).toBe(stored);
  });

  it('reads a stored value back as itself', () => {
    const typed = fc.oneof(
      fc.jsonValue(),
      fc.integer({ min: 1, max: 999 }).map((digits) => `0.000000${digits}`),
    );
    fc.assert(
      fc.property(fc.constantFrom(...TICKET_FIELD_TYPES), typed, (type, given) => {
        const stored = readFieldValue(fieldOf(type), given);
        if (stored !== undefined) expect(readFieldValue(fieldOf(type), stored)).toBe(stored);
      }),
    );
  });
});
