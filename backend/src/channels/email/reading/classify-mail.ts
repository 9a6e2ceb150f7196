import type { ParsedMail } from 'mailparser';
import { autoReply } from './filters/auto-reply';
import { bulkMail } from './filters/bulk-mail';
import { deliveryReport } from './filters/delivery-report';
import { otherReport } from './filters/other-report';
import { plainBounce } from './filters/plain-bounce';
import type { Verdict } from './filters/verdict';

/** Bounces come before auto-replies, because most of them carry `Auto-Submitted` too. */
const FILTERS = [otherReport, deliveryReport, plainBounce, autoReply, bulkMail];

export function classifyMail(mail: ParsedMail, text: string): Verdict {
  for (const filter of FILTERS) {
    const verdict = filter(mail, text);
    if (verdict) return verdict;
  }
  return { kind: 'message', automatic: false };
}
