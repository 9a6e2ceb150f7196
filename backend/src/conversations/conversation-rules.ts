import type { DeliveryState } from '@contact-center/contract/messages';
import { excerpt } from '@contact-center/contract/text';
import { HOUR } from '../platform/clock';

const REOPEN_WINDOW = 48 * HOUR;

/** Whether a message now reopens a conversation closed then, rather than starting a new one. */
export const reopens = (closedAt: Date, now: Date) =>
  now.getTime() - closedAt.getTime() <= REOPEN_WINDOW;

/** The states that each may follow: a late receipt never lowers one, and sent can still fail. */
export const DELIVERY_FOLLOWS: Record<DeliveryState, DeliveryState[]> = {
  sending: ['failed', 'unknown'],
  unknown: ['sending'],
  sent: ['sending', 'unknown'],
  delivered: ['sending', 'unknown', 'sent', 'failed'],
  read: ['sending', 'unknown', 'sent', 'delivered', 'failed'],
  failed: ['sending', 'unknown', 'sent'],
};

const LEAD_IN = 24;

/** A line of the text that shows the first word searched for. */
export function excerptAround(text: string, searched: string): string {
  const [word = ''] = searched.toLowerCase().split(/\s+/);
  const at = text.toLowerCase().indexOf(word);
  const before = [...text.slice(0, Math.max(0, at))];
  if (before.length <= LEAD_IN) return excerpt(text);
  const leadIn = before.slice(-LEAD_IN).join('');
  const fromWholeWord = leadIn.slice(leadIn.search(/\s/) + 1);
  return excerpt(`…${fromWholeWord}${text.slice(at)}`);
}
