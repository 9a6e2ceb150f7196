import { about, type ChannelEvent } from '../adapter/events';
import { UnreadableBody } from '../adapter/payload';
import { bounceError } from './reading/filters/verdict';
import { readMail, type ReadMail } from './reading/read-mail';

function eventOfMail(mail: ReadMail): ChannelEvent {
  const { verdict, from, subject, quotedText, html } = mail;
  const senderId = from?.address ?? '';
  switch (verdict.kind) {
    case 'bounce':
      return {
        ...about(senderId, mail.text),
        kind: 'bounce',
        state: 'failed',
        targetId: mail.ancestors[0],
        error: bounceError(verdict.reason),
      };
    case 'delay':
      return { ...about(senderId, 'delivery delayed'), kind: 'other' };
    case 'report':
      return { ...about(senderId, 'mail report'), kind: 'other' };
    default:
      return {
        kind: verdict.kind,
        senderId,
        text: mail.text,
        attachments: mail.files,
        providerId: mail.fingerprint,
        profile: { name: from?.name || undefined, email: from?.address },
        extras: { email: { subject, quotedText: quotedText || undefined, html } },
      };
  }
}

/** What a saved mail holds, before it is matched with any thread. */
export async function parseMail(source: Buffer): Promise<ChannelEvent[]> {
  if (source.length === 0) throw new UnreadableBody('The file is empty');
  const mail = await readMail(source).catch((error: Error) => {
    throw new UnreadableBody(error.message);
  });
  return [eventOfMail(mail)];
}
