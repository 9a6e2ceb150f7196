import { segmentSms, smsEncodingOf } from '@contact-center/contract/sms-text';
import { gsmCoder } from 'smpp';
import type { Alphabet } from '../sms-settings';

const DEFAULT_CODING = 0;
const UCS2_CODING = 8;

/** What lies outside each alphabet, of a text that a phone can take as GSM. */
const BEYOND: Record<Alphabet, RegExp | undefined> = {
  gsm: undefined,
  ascii: /[\u0080-\uFFFF]/,
  latin1: /[\u0100-\uFFFF]/,
};

const CHARSET_OF_CODING: Record<number, string> = {
  1: 'latin1',
  3: 'latin1',
  6: 'iso-8859-5',
  7: 'iso-8859-8',
  [UCS2_CODING]: 'utf-16be',
  14: 'euc-kr',
};

export function encodeSms(text: string, alphabet: Alphabet): { coding: number; parts: Buffer[] } {
  const encoding = BEYOND[alphabet]?.test(text) ? 'ucs2' : smsEncodingOf(text);
  const toBytes = (segment: string) => {
    if (encoding === 'ucs2') return Buffer.from(segment, 'utf16le').swap16();
    return alphabet === 'gsm' ? gsmCoder.encode(segment, 0) : Buffer.from(segment, 'latin1');
  };
  return {
    coding: encoding === 'ucs2' ? UCS2_CODING : DEFAULT_CODING,
    parts: segmentSms(text, encoding).segments.map(toBytes),
  };
}

/** From 16 up, the byte is GSM's own scheme, which mixes the alphabet with a message class. */
function plainCoding(coding: number): number {
  if (coding < 0x10) return coding;
  const isUcs2 = coding < 0x80 ? (coding & 0x0c) === 0x08 : coding >> 4 === 0x0e;
  return isUcs2 ? UCS2_CODING : DEFAULT_CODING;
}

export function decodeSms(bytes: Buffer, coding: number, alphabet: Alphabet): string {
  const charset = CHARSET_OF_CODING[plainCoding(coding)];
  if (!charset && alphabet === 'gsm') return gsmCoder.decode(bytes, 0);
  return new TextDecoder(charset ?? 'latin1').decode(bytes);
}
