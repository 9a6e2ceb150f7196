import { isEmail } from 'class-validator';
import type { MessageEvent } from '../../adapter/events';
import type { ReadMail } from '../reading/read-mail';
import { correspondentOf } from '../thread-rules';

const MAX_CC = 20;
const NO_SENDER = 'unknown-sender@invalid';

/** A person's or a machine's mail, as seen from the mailbox that it reached. */
export interface Arrival {
  mail: ReadMail;
  writer: { address: string; name: string };
  cc: string[];
  /** Nothing answers it automatically. */
  automatic: boolean;
  /** A machine's answer to a mail of ours: it joins a thread, and never starts or reopens one. */
  isAutoReply: boolean;
}

export function arrivalOf(mail: ReadMail, own: string): Arrival {
  const { verdict, from, recipients } = mail;
  const address = correspondentOf(mail, own) ?? NO_SENDER;
  const others = recipients.filter((one) => one !== own && one !== address && isEmail(one));
  return {
    mail,
    writer: { address, name: from?.address === address ? from.name : '' },
    cc: [...new Set(others)].slice(0, MAX_CC),
    automatic:
      verdict.kind !== 'message' || verdict.automatic || [own, NO_SENDER].includes(address),
    isAutoReply: verdict.kind === 'auto_reply' && !verdict.unprompted,
  };
}

/** The arrival as a message in the conversation with `customer`, who may be another person. */
export function messageOf(arrival: Arrival, customer: string): MessageEvent {
  const { mail, writer, cc } = arrival;
  const { subject, quotedText, html, files } = mail;
  const author = mail.from?.address;
  return {
    kind: arrival.isAutoReply ? 'auto_reply' : 'message',
    standby: arrival.automatic,
    senderId: customer,
    providerId: mail.fingerprint,
    text: mail.text || (files.length > 0 ? '' : subject),
    attachments: files,
    profile: { name: writer.name, email: writer.address },
    extras: {
      email: {
        ...{ subject, html, quotedText: quotedText || undefined },
        from: author === customer ? undefined : author,
        // A colleague who answered stays in the thread.
        cc: [...new Set([writer.address, ...cc])]
          .filter((one) => one !== customer)
          .slice(0, MAX_CC),
      },
    },
  };
}
