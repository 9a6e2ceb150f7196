import { storableText } from '@contact-center/contract/text';
import { createHash } from 'node:crypto';
import { headersOf } from '../reading/headers';
import { readMail, type ReadMail } from '../reading/read-mail';

/** What a message holds of a mail's text, of its quote and of its HTML. */
const MAX_SHOWN_LENGTH = 50_000;

/** A mail that cannot be read must not hold up those behind it, nor vanish. */
export async function unreadMail(source: Buffer): Promise<ReadMail> {
  const headers = headersOf(source).replace(/^content-type:/gim, 'x-content-type:');
  return {
    ...(await readMail(Buffer.from(`${headers}\r\n\r\n`, 'latin1'))),
    fingerprint: createHash('sha256').update(source).digest('base64url'),
    text: 'This e-mail could not be read; it is attached as it came.',
    files: [{ name: 'original.eml', contentType: 'message/rfc822', content: source }],
  };
}

const cut = (text: string) =>
  text.length > MAX_SHOWN_LENGTH ? `${storableText(text.slice(0, MAX_SHOWN_LENGTH))}…` : text;

/** Reads a mail into the size of a message. Text that does not fit becomes a file. */
export async function fitMail(source: Buffer, isCutShort: boolean): Promise<ReadMail> {
  const mail = await readMail(source);
  const { text, quotedText, html, files } = mail;
  const whole = () => ({
    name: 'whole-text.txt',
    contentType: 'text/plain',
    content: Buffer.from(`${text}\n\n${quotedText}`),
  });
  const overflows = Math.max(text.length, quotedText.length) > MAX_SHOWN_LENGTH;
  const warning = isCutShort ? '\n\n[Too large to read in full; see the mailbox.]' : '';
  return {
    ...mail,
    text: cut(text) + warning,
    quotedText: cut(quotedText),
    html: html && html.length <= MAX_SHOWN_LENGTH ? html : undefined,
    files: overflows ? [...files, whole()] : files,
  };
}
