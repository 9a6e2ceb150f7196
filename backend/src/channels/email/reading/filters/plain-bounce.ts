import type { ParsedMail } from 'mailparser';
import { rawHeader } from '../headers';
import type { MailFilter } from './verdict';

const DAEMON = /mailer[-_ ]?daemon|mail delivery (sub)?system/i;
/** Shops and services write from these too, so they count only with a failure's wording. */
const SYSTEM_SENDER = /no-?reply|<>|^$/i;
const FAILURE_WORDING = new RegExp(
  [
    'undeliver|non-?deliver|bounce notif|returned (e-?)?mail|failure notice|mail system error',
    'delivery (status|fail|report|problem|has failed|error|notification)|error delivering',
    "(not|n't|unable to)( be)? deliver|(user|recipient) unknown|unknown (user|recipient)",
    'unzustellbar|non remis|no se puede entregar|退信|无法投递|配信(不能|エラー)|(送信|メール)エラー',
  ].join('|'),
  'i',
);
const DELAY_WORDING =
  /\(delay\)|delayed (mail|\d)|delivery (is |has been )?delayed|warning( message)? only|^warning: /im;
const SMTP_REFUSAL = /\b5[0-5]\d[ -].{5,200}/;
const OPENING_LENGTH = 1000;

function comesFromMailSystem(mail: ParsedMail, opening: string): boolean {
  const from = rawHeader(mail, 'from') ?? '';
  const returnPath = rawHeader(mail, 'return-path');
  if (DAEMON.test(from) || rawHeader(mail, 'x-failed-recipients')) return true;
  if (/post_?master/i.test(from)) {
    return FAILURE_WORDING.test(opening) || SMTP_REFUSAL.test(opening);
  }
  const hasNoReturn = returnPath === '<>' || DAEMON.test(returnPath ?? '');
  // An out-of-office reply has no return path either, and repeats the subject that it answers.
  const subjectOpening = mail.subject?.split(/[:：]/)[0] ?? '';
  return (
    (hasNoReturn || SYSTEM_SENDER.test(from)) &&
    FAILURE_WORDING.test(subjectOpening) &&
    (hasNoReturn || SMTP_REFUSAL.test(opening))
  );
}

/** A mail system's failure notice in free text, as qmail, Exim and others write it. */
export const plainBounce: MailFilter = (mail, text) => {
  const opening = `${mail.subject ?? ''}\n${text.slice(0, OPENING_LENGTH)}`;
  if (!comesFromMailSystem(mail, opening)) return undefined;
  if (DELAY_WORDING.test(opening)) return { kind: 'delay' };
  const failed = rawHeader(mail, 'x-failed-recipients')?.toLowerCase();
  return {
    kind: 'bounce',
    recipients: failed?.split(/[\s,]+/) ?? [],
    reason: SMTP_REFUSAL.exec(opening)?.[0],
  };
};
