import { contentTypeOf } from '../headers';
import type { MailFilter } from './verdict';

const REPORT = /^(message\/)?(disposition-notification|feedback-report)$/i;

/** Read receipts (RFC 8098) and abuse reports (RFC 5965). */
export const otherReport: MailFilter = (mail) => {
  const types = [
    contentTypeOf(mail).params['report-type'] ?? '',
    ...mail.attachments.map((part) => part.contentType),
  ];
  return types.some((type) => REPORT.test(type)) ? { kind: 'report' } : undefined;
};
