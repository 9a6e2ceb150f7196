import fc from 'fast-check';
import { foldQuotes } from './fold-quotes';

const QUOTES = [
  'On Wed, 6 Jan 2027 at 09:00, Help <help@example.com> wrote:\n> Earlier\n>\n> More',
  'On Wed, 6 Jan 2027 at 09:00, Help <\nhelp@example.com> wrote:\n\n> Earlier',
  'Am 06.01.2027 um 09:00 schrieb Help:\n> Earlier',
  'Le 6 janv. 2027 à 09:00, Help a écrit :\n> Earlier',
  '在 2027-01-06 09:00:00，"Help" <help@example.com> 写道：\nEarlier',
  '2027年1月6日(水) 9:00 Help <help@example.com>:\n> Earlier',
  '-----Original Message-----\nEarlier',
  '------------------ 原始邮件 ------------------\nEarlier',
  '________________________________\nFrom: Help\nSent: Wednesday\nTo: Ana\nSubject: Order\n\nEarlier',
  '发件人: Help\n发送时间: 2027年1月6日\n收件人: Ana\n主题: 订单\n\nEarlier',
  '> Earlier',
];

describe('foldQuotes', () => {
  it.each(QUOTES)('folds and keeps %j', (quotedText) => {
    expect(foldQuotes(`Thanks!\n\nCheers,\nAna\n\n${quotedText}\n`)).toEqual({
      text: 'Thanks!\n\nCheers,\nAna',
      quotedText,
    });
  });

  it('shows an answer written below the quote', () => {
    expect(foldQuotes(`${QUOTES[0]}\n\nYes, please.`).text).toBe('Yes, please.');
  });

  it('keeps quotes that are answered point by point', () => {
    const answers = 'On 6 Jan 2027, Help wrote:\n> Size?\nLarge\n> Colour?\nRed';
    expect(foldQuotes(`${answers}\n> Bye`)).toEqual({ text: answers, quotedText: '> Bye' });
  });

  it.each([
    'Look:\n---------- Forwarded message ---------\nFrom: Bo\nDate: Monday\nSubject: Hi\n\nHello',
    'My trip\nFrom: Lisbon\nTo: Porto\nDate: 6 January 2027\nPlease move it.',
    'On 6 January 2027 your colleague wrote:\nthat I would be refunded. Where is the money?',
    'I ran\n> setup\nand it failed.',
    '> All of it is quoted',
  ])('leaves %j whole', (text) => {
    expect(foldQuotes(text)).toEqual({ text, quotedText: '' });
  });

  it('loses no line', () => {
    const lines = [...QUOTES.flatMap((quote) => quote.split('\n')), 'Mine', 'Mine too'];
    const filled = (text: string) => text.split('\n').filter(Boolean).sort();
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...lines), { maxLength: 20 }), (picked) => {
        const { text, quotedText } = foldQuotes(picked.join('\n'));
        expect(filled(`${text}\n${quotedText}`)).toEqual(filled(picked.join('\n')));
      }),
    );
  });
});
