import fc from 'fast-check';
import { fill, templateOf } from './scrub';

const scrub = (reply, known = [], wrote = []) => fill(templateOf(reply, { known, wrote }));

describe("a past reply loses its customer's details", () => {
  it.each([
    ['Hi Maria, your order A-10442 has shipped.', [], [], 'Hi […], your order […] has shipped.'],
    ['thanks maria, it is on its way', [], [], 'thanks […], it is on its way'],
    ['we told okafor today', ['Chidi Okafor'], [], 'we told […] today'],
    ['noted for priya', [], ['my name is priya'], 'noted for […]'],
    ['Maria, it is fixed.', [], [], '[…], it is fixed.'],
    ['It goes to 12 elm street, leeds today', [], ['12 elm street, leeds'], 'It goes to […] today'],
    ['I sent it to ana.b@example.com.', [], [], 'I sent it to […].'],
    ['We will call +44 20 7946 0958 soon', [], [], 'We will call […] soon'],
    ['Track it at https://example.com/t?id=ab', [], [], 'Track it at […]'],
    ['王先生，订单88231已发货', [], [], '[…]先生，订单[…]已发货'],
    ['已通知李雷取件', ['李雷'], [], '已通知[…]取件'],
  ])('%s', (reply, known, wrote, expected) => {
    expect(scrub(reply, known, wrote)).toBe(expected);
  });

  it('blanks a Chinese address', () => {
    expect(scrub('包裹会寄到，上海市浦东新区世纪路88号')).not.toMatch(/浦东|世纪|88/);
  });

  it.each([
    'Refunds take 3-5 business days.',
    'Sure, you can return it within 30 days. Anything else?',
    '退款会在7个工作日内到账。',
  ])("keeps the company's terms: %s", (reply) => {
    expect(scrub(reply)).toBe(reply);
  });

  it('never keeps a known name or a long number, wherever it stands', () => {
    const word = fc.constantFrom('your', 'parcel', 'for', 'Sent', 'to', ',', '.', '(', '订单');
    const name = fc.stringMatching(/^[A-Z]zq[a-z]{2,6}$/);
    fc.assert(
      fc.property(fc.array(word), name, fc.integer({ min: 1000 }), (words, person, number) => {
        const reply = [...words, person.toLowerCase(), ...words, number, ...words].join(' ');
        expect(scrub(reply, [person])).not.toMatch(/zq|\d/);
      }),
    );
  });

  it('gives the reply back when every detail may show', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (reply) => {
        expect(fill(templateOf(reply, { known: [], wrote: [] }), () => true)).toBe(reply);
      }),
    );
  });
});
