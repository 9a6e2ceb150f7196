import fc from 'fast-check';
import { ALPHABETS } from '../sms-settings';
import { readDelivered } from './deliveries';
import { decodeSms, encodeSms } from './smpp-text';

describe('SMS bytes', () => {
  it('give back the text in every alphabet, in parts that fit', () => {
    const gsm = fc.string({ unit: fc.constantFrom(...'a@$_é£\n\f€[]^{}\\~|Δ¡e/'), size: 'large' });
    const texts = fc.oneof(gsm, fc.string({ unit: 'grapheme', size: 'large' }));
    fc.assert(
      fc.property(texts, fc.constantFrom(...ALPHABETS), (text, alphabet) => {
        const { coding, parts } = encodeSms(text, alphabet);
        const limit = parts.length === 1 ? [160, 140] : [153, 134];
        expect(parts.map((part) => decodeSms(part, coding, alphabet)).join('')).toBe(text);
        for (const part of parts) expect(part.length).toBeLessThanOrEqual(limit[coding ? 1 : 0]);
      }),
    );
  });

  it('write @ and $ as the carrier expects', () => {
    expect(encodeSms('@$', 'gsm').parts[0].toString('hex')).toBe('0002');
    expect(encodeSms('@$', 'ascii').parts[0].toString('hex')).toBe('4024');
  });

  it('read flash messages, whose coding carries a class', () => {
    expect(decodeSms(Buffer.from('597d', 'hex'), 0x18, 'gsm')).toBe('好');
    expect(decodeSms(Buffer.from('Hi'), 0xf1, 'gsm')).toBe('Hi');
  });
});

describe('receipts', () => {
  const read = (text: string, fields = {}, notation: any = 'same') =>
    readDelivered({ esm_class: 4, short_message: Buffer.from(text), ...fields } as any, notation);

  it.each([
    ['id:00A1 sub:001 stat:DELIVRD err:011 text:stat:UNDELIV', {}, 'same', 'a1', undefined],
    ['Id:a1 Stat:undeliv', {}, 'same', 'a1', 'UNDELIV'],
    ['id:0000000161 stat:EXPIRED', {}, 'decimal', 'a1', 'EXPIRED'],
    ['id:A1 stat:DELIVRD', {}, 'hex', '161', undefined],
    ['', { receipted_message_id: 'A1', message_state: 8 }, 'same', 'a1', 'REJECTD'],
    ['', { message_payload: Buffer.from('id:a1 stat:DELIVRD') }, 'same', 'a1', undefined],
  ])('reads %j %j', (text, fields, notation, messageId, failure) => {
    expect(read(text, fields, notation)).toEqual({
      kind: 'receipt',
      recipient: '',
      messageId,
      failure,
    });
  });

  it.each(['id:1 stat:ENROUTE', 'id:1 stat:ACCEPTD', 'id:1 stat:UNKNOWN', 'stat:DELIVRD'])(
    'takes %s for no proof',
    (text) => expect(read(text)).toBeUndefined(),
  );
});

it('places any delivered bytes within their text', () => {
  const header = fc.constantFrom([], [5, 0, 3], [6, 8, 4]);
  fc.assert(
    fc.property(header, fc.uint8Array(), (start, rest) => {
      const pdu: any = { esm_class: 0x40, short_message: Buffer.from([...start, ...rest]) };
      const { position, total } = readDelivered(pdu, 'same') as any;
      expect(position >= 1 && position <= total).toBe(true);
    }),
  );
});
