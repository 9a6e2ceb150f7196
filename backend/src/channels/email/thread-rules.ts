import { domainToASCII } from 'node:url';
import type { ReplyContext } from '../adapter/events';
import type { ReadMail } from './reading/read-mail';

export const MAX_REFERENCES = 20;
const REPLY_PREFIXES = /^((re|aw|sv|antw|回复|答复|回覆)(\[\d+\])? ?[:：] ?)+/i;

const bareSubject = (subject: string) => subject.replace(REPLY_PREFIXES, '');

export const newMessageId = (id: string, from: string) =>
  `<${id}@${domainToASCII(from.slice(from.lastIndexOf('@') + 1))}>`;

/**
 * Whom a mail is from, for us. Contact forms and lists send for many people from one address and
 * name each in Reply-To; and an answer must never go to someone who merely claimed a From.
 */
export function correspondentOf({ from, replyTo, recipients }: ReadMail, own: string) {
  const namesPerson = replyTo && replyTo !== own && !recipients.includes(replyTo);
  return namesPerson ? replyTo : from?.address;
}

/** A header names the thread, but only someone who took part in it may join. */
export function joinedMail<Mail extends { correspondent: string; cc: string[] }>(
  ancestors: Mail[],
  writer: string,
): Mail | undefined {
  return ancestors.find(({ correspondent, cc }) => correspondent === writer || cc.includes(writer));
}

export function replyContextOf(subject: string, references: string[]): ReplyContext {
  return { subject, references: references.slice(-MAX_REFERENCES).join(' ') };
}

/** A reply continues the thread, unless the agent gives it another subject. */
export function continueThread(context: ReplyContext, typed: string | undefined) {
  const { subject: earlier, references = '' } = context;
  if (earlier === undefined || (typed && bareSubject(typed) !== bareSubject(earlier))) {
    return { subject: typed ?? '', references: [] };
  }
  return {
    subject: `Re: ${bareSubject(earlier)}`.trim(),
    references: references.split(' ').filter(Boolean),
  };
}
