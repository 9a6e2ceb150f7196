import fc from 'fast-check';
import { PageQuery } from './api';
import { E164, Instant, Nested, Optional, Text } from './fields';
import { NewMessage } from './messages';
import { EmployeeChanges, NewEmployee, NewOrganization } from './organization';
import { excerpt, storableText } from './text';
import { validateInput } from './validate';

class Recipient {
  @E164() number;
}
class Batch {
  @Nested(Recipient, { list: 2 }) recipients;
  @Optional() @Text({ max: 5, list: 3 }) tags;
  @Optional() @Instant() at;
}

describe('validateInput', () => {
  it('tidies typed forms and drops unknown fields', () => {
    const { value } = validateInput(NewEmployee, {
      name: '  Ana\0 ',
      email: ' Ana@Example.COM',
      departmentId: '',
      role: 'admin',
    });
    expect({ ...value }).toEqual({ name: 'Ana', email: 'ana@example.com', departmentId: null });
  });

  it('reads numbers from a query string', () => {
    expect(validateInput(PageQuery, { limit: '20' }).value.limit).toBe(20);
    expect(validateInput(PageQuery, { limit: '101' }).problems.limit).toEqual({
      code: 'max',
      message: 'Must be at most 100',
      params: { max: 100 },
    });
  });

  it('names the first broken rule of each field', () => {
    const { problems } = validateInput(NewOrganization, {
      name: ' ',
      code: 'a b',
      timeZone: 'X/Y',
    });
    expect(problems.name.code).toBe('required');
    expect(problems.code.code).toBe('companyCode');
    expect(problems.timeZone.code).toBe('timeZone');
    expect(problems.adminEmail.code).toBe('required');
  });

  it('refuses null where a field may only be left out', () => {
    expect(validateInput(EmployeeChanges, { name: null }).problems.name.code).toBe('required');
  });

  it('reports nested problems by path', () => {
    const recipients = [{ number: '0044 20-7946 0958' }, { number: '12' }];
    expect(Object.keys(validateInput(Batch, { recipients }).problems)).toEqual([
      'recipients.1.number',
    ]);
    const { value } = validateInput(Batch, { recipients: [recipients[0]] });
    expect(value.recipients[0].number).toBe('+442079460958');
  });

  it.each(['2027-02-30T10:00:00Z', '2027-01-06', '2027-W01-3', '2027-01-06T10:00'])(
    'refuses %s as an instant',
    (at) => {
      expect(validateInput(Batch, { recipients: [], at }).problems.at.code).toBe('instant');
    },
  );

  it('refuses deep nesting and a "constructor" member', () => {
    const deep = JSON.parse('{"body":'.repeat(500) + '1' + '}'.repeat(500));
    expect(validateInput(NewMessage, deep).problems.input.code).toBe('shape');
    const odd = { body: { constructor: 1 } };
    expect(validateInput(NewMessage, odd).problems.input.code).toBe('shape');
  });

  it('gives a value or problems for any JSON', () => {
    const member = fc.jsonValue({ maxDepth: 3 });
    fc.assert(
      fc.property(fc.record({ recipients: member, tags: member, at: member }), (plain) => {
        const { value, problems } = validateInput(Batch, plain);
        expect(Boolean(value)).toBe(!problems);
      }),
    );
  });
});

describe('text', () => {
  const anyUnits = fc.array(fc.oneof(fc.nat(0xffff), fc.integer({ min: 0xd800, max: 0xdfff })));

  it('is always storable after tidying, cut or not', () => {
    fc.assert(
      fc.property(anyUnits, fc.integer({ min: 2, max: 9 }), (units, length) => {
        const text = storableText(String.fromCharCode(...units));
        expect(text.isWellFormed() && !text.includes('\0')).toBe(true);
        expect(excerpt(text, length).isWellFormed()).toBe(true);
      }),
    );
  });

  it('keeps an emoji whole at the end of an excerpt', () => {
    expect(excerpt(`${' '.repeat(7)}😀😀`, 2)).toBe('😀😀');
  });
});
