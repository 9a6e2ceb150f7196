import { Flag, Numeric, OneOf, Optional, Text } from '@contact-center/contract/fields';
import { HostName } from '../adapter/host-name';

export const ALPHABETS = ['gsm', 'ascii', 'latin1'] as const;
export type Alphabet = (typeof ALPHABETS)[number];

const printable = {
  pattern: /^[ -~]*$/,
  code: 'ascii',
  message: 'Use plain letters, digits and punctuation',
};

export class SmsSettings {
  @HostName() host!: string;
  @Numeric({ min: 1, max: 65535 }) port = 2775;
  @Flag() tls = false;
  @Text({ max: 64, format: printable }) systemId!: string;
  @Text({ max: 64, format: printable }) password!: string;
  @Optional() @Text({ max: 12, allowEmpty: true, format: printable }) systemType?: string;
  @Text({
    max: 16,
    normalize: (text) => (/^[+(\d][\d\s().-]*$/.test(text) ? text.replace(/[^+\d]/g, '') : text),
    format: {
      pattern: /^(\+?\d{3,15}|[A-Za-z0-9 .&-]{1,11})$/,
      code: 'smsSender',
      message: 'Enter a number like +14155550123, a short code, or a name of up to 11 letters',
    },
  })
  sender!: string;
  @Numeric({ min: 1, max: 1000 }) perSecond = 10;
  @Numeric({ min: 1, max: 100 }) window = 10;
  @OneOf(ALPHABETS) alphabet: Alphabet = 'gsm';
  @OneOf(['header', 'sar', 'payload']) longMessages: 'header' | 'sar' | 'payload' = 'header';
  @OneOf(['same', 'decimal', 'hex']) receiptIds: 'same' | 'decimal' | 'hex' = 'same';
}
