import { SMS_REASONS, type RecipientResult, type SmsRecipient } from '@contact-center/contract/sms';
import { renderSms } from '@contact-center/contract/sms-text';
import { readPhone } from '../customers/phone-numbers';

export interface PlannedSms {
  toNumber: string;
  toName: string | null;
  renderedBody: string;
  customerId?: string | null;
  /** Records it as failed from the start. */
  error?: string;
}

/** One result for each recipient, in order, and one SMS for each distinct valid number. */
export function planBatch(template: string, recipients: SmsRecipient[], country: string) {
  const planned = new Map<string, PlannedSms>();
  const results = recipients.map((recipient): RecipientResult => {
    const number = readPhone(recipient.number, country);
    if (!number) return { number: recipient.number, status: 'invalid', error: SMS_REASONS.invalid };
    if (planned.has(number)) return { number, status: 'duplicate', error: SMS_REASONS.duplicate };
    const { text } = renderSms(template, recipient);
    const error = text.trim() ? undefined : SMS_REASONS.empty;
    planned.set(number, {
      toNumber: number,
      toName: recipient.name ?? null,
      renderedBody: text,
      error,
    });
    return error ? { number, status: 'failed', error } : { number, status: 'queued' };
  });
  return { results, messages: [...planned.values()] };
}

const STOP_WORDS = ['stop', 'stopall', 'unsubscribe', 'optout', 'td', '退订'];
const START_WORDS = ['start', 'unstop'];

/** Only a message that is the word alone counts: "please stop by" is no opt-out. */
export function keywordOf(text: string): 'stop' | 'start' | undefined {
  const word = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}]/gu, '');
  if (STOP_WORDS.includes(word)) return 'stop';
  return START_WORDS.includes(word) ? 'start' : undefined;
}
