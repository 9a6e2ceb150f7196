import type { ReplyWindow } from '@contact-center/contract/channels';
import type { Sender } from '@contact-center/contract/messages';
import { HOUR } from '../../platform/clock';
import type { Capabilities } from '../adapter/capabilities';

export interface Reach {
  lastInboundAt: Date | null;
  /** Parts sent since then. */
  sendsUsed: number;
  /** They have blocked the account, and not written since. */
  hasBlocked: boolean;
}

export function replyWindow(
  rule: Capabilities['window'],
  { lastInboundAt, sendsUsed, hasBlocked }: Reach,
  sender: Sender,
  now: Date,
): Omit<ReplyWindow, 'hasTemplates'> {
  if (hasBlocked) return { closesAt: null, sendsLeft: null, blocked: 'unreachable' };
  if (!rule) return { closesAt: null, sendsLeft: null, blocked: null };
  const hours = sender === 'agent' ? (rule.agentHours ?? rule.hours) : rule.hours;
  const closesAt = lastInboundAt && new Date(lastInboundAt.getTime() + hours * HOUR);
  const sendsLeft = rule.sends === undefined ? null : Math.max(0, rule.sends - sendsUsed);
  const isOpen = closesAt !== null && now < closesAt;
  return {
    closesAt: closesAt?.toISOString() ?? null,
    sendsLeft,
    blocked: !isOpen ? 'windowClosed' : sendsLeft === 0 ? 'sendsUsedUp' : null,
  };
}
