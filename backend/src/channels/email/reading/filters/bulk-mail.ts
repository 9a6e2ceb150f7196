import { rawHeader, senderOf } from '../headers';
import type { MailFilter } from './verdict';

const NO_REPLY_SENDER = /^[^@]*(no|do[-_.]?not)[-_.]?reply/;

/** Lists, newsletters and no-reply senders: worth reading, never worth an automatic answer. */
export const bulkMail: MailFilter = (mail) => {
  const isBulk =
    /^(bulk|list|junk)/i.test(rawHeader(mail, 'precedence') ?? '') ||
    /\b(all|autoreply|oof)\b/i.test(rawHeader(mail, 'x-auto-response-suppress') ?? '') ||
    rawHeader(mail, 'return-path') === '<>' ||
    mail.headers.has('list') ||
    NO_REPLY_SENDER.test(senderOf(mail)?.address ?? '');
  return isBulk ? { kind: 'message', automatic: true } : undefined;
};
