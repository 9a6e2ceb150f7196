/** How an SMS is worded and cut. The app's preview and the server's sending both use this. */

export const SMS_VARIABLES = ['name', 'company'] as const;
export type SmsVariable = (typeof SMS_VARIABLES)[number];
export type SmsValues = Partial<Record<SmsVariable, string | null>>;

const VARIABLE = /\{\s*(name|company)\s*\}/gi;

export interface RenderedSms {
  text: string;
  /** The variables that had no value, and so came out empty. */
  missing: SmsVariable[];
}

export function renderSms(template: string, values: SmsValues): RenderedSms {
  const missing = new Set<SmsVariable>();
  const text = template.replace(VARIABLE, (_, written: string) => {
    const variable = written.toLowerCase() as SmsVariable;
    const value = values[variable]?.trim() ?? '';
    if (!value) missing.add(variable);
    return value;
  });
  return { text, missing: [...missing] };
}

/** Words in braces that are no variable, such as a mistyped `{nmae}`; they are sent as written. */
export function unknownVariables(template: string): string[] {
  return [...new Set(template.replace(VARIABLE, '').match(/\{[^{}\n]{1,30}\}/g))];
}

const GSM_TEXT = /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€\f]*$/;
/** These take an escape code as well as their own. */
const GSM_ESCAPED = new Set('\f^{}\\[~]|€');

const CAPACITY = { gsm: { alone: 160, split: 153 }, ucs2: { alone: 70, split: 67 } };
export type SmsEncoding = keyof typeof CAPACITY;

export interface SegmentedSms {
  encoding: SmsEncoding;
  /** The text's length as the carrier counts it. */
  units: number;
  segments: string[];
}

export function smsEncodingOf(text: string): SmsEncoding {
  return GSM_TEXT.test(text) ? 'gsm' : 'ucs2';
}

/** Cuts a text as carriers bill it, never inside an escape or a surrogate pair. */
export function segmentSms(text: string, encoding = smsEncodingOf(text)): SegmentedSms {
  const { alone, split } = CAPACITY[encoding];
  const segments: string[] = [];
  let units = 0;
  let room = 0;
  for (const character of text) {
    const size = encoding === 'gsm' && GSM_ESCAPED.has(character) ? 2 : character.length;
    if (size > room) {
      segments.push('');
      room = split;
    }
    segments[segments.length - 1] += character;
    room -= size;
    units += size;
  }
  return { encoding, units, segments: text && units <= alone ? [text] : segments };
}
