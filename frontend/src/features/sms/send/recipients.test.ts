import { readPasted, withRecipients } from './recipients';

const ANA = { number: '+1 415 555 0123', name: 'Ana Lima', company: 'Acme' };

it.each([
  '+1 415 555 0123,Ana Lima,Acme',
  '\uFEFF+1 415 555 0123; Ana Lima; Acme\r\n;;\r\n',
  'Ana Lima\t+1 415 555 0123\tAcme',
  '"Ana Lima","Acme","\'+1 415 555 0123"',
  'Ana Lima <+1 415 555 0123>，Acme',
])('reads the row %j', (text) => expect(readPasted(text)).toEqual([ANA]));

it.each(['+14155550123, 4155550124', '+14155550123 4155550124', '+14155550123\n\n4155550124'])(
  'reads the list %j',
  (text) =>
    expect(readPasted(text).map(({ number }) => number)).toEqual(['+14155550123', '4155550124']),
);

it('keeps what is no number, so that it is reported', () => {
  expect(readPasted('123\nnobody')).toEqual([{ number: '123' }, { number: 'nobody' }]);
});

it('adds a number once', () => {
  expect(withRecipients([ANA], [{ number: '+1 (415) 555-0123' }])).toEqual([ANA]);
});
