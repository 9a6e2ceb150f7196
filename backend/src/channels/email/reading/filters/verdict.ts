import { describeDelivery } from '@contact-center/contract/delivery-reasons';
import type { ParsedMail } from 'mailparser';

export type Verdict =
  /** `recipients` is empty when the report does not say whom the mail missed. */
  | { kind: 'bounce'; recipients: string[]; reason?: string }
  /** A mail server is still trying; that is no failure. */
  | { kind: 'delay' }
  /** A read receipt, a delivery confirmation or an abuse report. */
  | { kind: 'report' }
  /** An `unprompted` one answers nothing: a contact form's mail, say, or an alert. */
  | { kind: 'auto_reply'; unprompted?: true }
  /** `automatic` mail may be a person's, but no machine of ours answers it. */
  | { kind: 'message'; automatic: boolean };

/** One rule about what a mail is; undefined leaves it to the next rule. */
export type MailFilter = (mail: ParsedMail, text: string) => Verdict | undefined;

export function bounceError(reason: string | undefined): string {
  return describeDelivery('bounced', reason?.slice(0, 300));
}
