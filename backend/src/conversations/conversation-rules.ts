import type { DeliveryState } from '@contact-center/contract/messages';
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
