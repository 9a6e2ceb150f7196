import { storableText } from '@contact-center/contract/text';
import { simpleParser, type ParsedMail } from 'mailparser';
import { createHash } from 'node:crypto';
import { classifyMail } from './classify-mail';
import type { Verdict } from './filters/verdict';
import { foldQuotes } from './fold-quotes';
import {
  contentTypeOf,
  headersOf,
  mailboxesIn,
  messageIdsIn,
  rawHeader,
  senderOf,
  type Mailbox,
} from './headers';
import { MAX_HTML_LENGTH, readHtmlPart, type MailFile } from './html-part';
import { textOfHtml } from './mail-html';

export interface ReadMail {
  verdict: Verdict;
  /** The same for every copy of this mail, and for no other mail. */
  fingerprint: string;
  messageId: string | undefined;
  /** The mails that this one answers or reports on, the nearest first. */
  ancestors: string[];
  from: Mailbox | undefined;
  replyTo: string | undefined;
  /** Everyone in To and Cc. */
  recipients: string[];
  subject: string;
  text: string;
  quotedText: string;
  html: string | undefined;
  files: MailFile[];
}

const MAX_ANCESTORS = 50;
const MAX_RECIPIENTS = 1000;
const MAX_FOLDED_LENGTH = 500_000;
const MAX_SUBJECT_LENGTH = 500;
const FORWARD_SUBJECT = /^(fwd?|wg|tr|rv|enc|转发|轉寄|転送) ?[:：]/i;
const RETURNED_PART = /^(message\/|text\/rfc822-headers)/;

/** Undoes what saving a mail to a file can add: a byte order mark, blank lines, bare CRs. */
function asTransmitted(source: Buffer): Buffer {
  const text = source.toString('latin1').replace(/^(\xEF\xBB\xBF)?\s*/, '');
  return Buffer.from(text.includes('\n') ? text : text.replaceAll('\r', '\n'), 'latin1');
}

/** Spares mailparser a rendering that `wholeText` would not use. */
function isOnlyHtml(source: Buffer): boolean {
  return /^content-type:\s{0,20}text\/html/im.test(headersOf(source));
}

function wholeText(mail: ParsedMail, html: string | undefined): string {
  // mailparser's own rendering of HTML wraps lines and capitalises headings.
  const plain = contentTypeOf(mail).value === 'text/html' ? '' : (mail.text ?? '');
  return storableText(plain.trim() || !html ? plain : textOfHtml(html));
}

/** A report returns the failed mail's headers, as a part or within its text. */
function returnedIds(mail: ParsedMail, text: string): string[] {
  const parts = mail.attachments.filter((part) => RETURNED_PART.test(part.contentType));
  const returned = [...parts.map((part) => part.content.toString()), text].join('\n');
  return messageIdsIn(returned.match(/^[> ]{0,8}message-id:\s{0,20}<.{1,250}/gim)?.join(' '));
}

function ancestorsOf(mail: ParsedMail, verdict: Verdict, text: string): string[] {
  const ids = [
    ...(verdict.kind === 'bounce' ? returnedIds(mail, text) : []),
    ...messageIdsIn(rawHeader(mail, 'in-reply-to')),
    ...messageIdsIn(rawHeader(mail, 'references')).reverse(),
  ];
  return [...new Set(ids)].slice(0, MAX_ANCESTORS);
}

function filesOf(mail: ParsedMail): MailFile[] {
  return mail.attachments.map(({ filename, contentType, content }, index) => ({
    name:
      storableText(filename ?? '') ||
      `attachment-${index + 1}${contentType === 'message/rfc822' ? '.eml' : ''}`,
    contentType: contentType || 'application/octet-stream',
    content,
  }));
}

/** Some senders reuse a Message-ID and some set none, so the content counts as well. */
function fingerprintOf(mail: ParsedMail, text: string): string {
  const hash = createHash('sha256');
  const headers = ['message-id', 'from', 'date', 'subject'].map((name) => rawHeader(mail, name));
  hash.update(JSON.stringify([headers, text.trim()]));
  for (const { content } of mail.attachments) hash.update(content);
  return hash.digest('base64url');
}

/** Reads one mail as it came from the server or was saved to a file. It does no I/O. */
export async function readMail(source: Buffer): Promise<ReadMail> {
  const transmitted = asTransmitted(source);
  const mail = await simpleParser(transmitted, {
    skipHtmlToText: isOnlyHtml(transmitted),
    keepCidLinks: true,
    keepDeliveryStatus: true,
    skipTextToHtml: true,
    maxHtmlLengthToParse: MAX_HTML_LENGTH,
    checksumAlgo: false,
  });
  const { html, files = [] } = mail.html ? readHtmlPart(mail.html) : {};
  const text = wholeText(mail, html);
  const verdict = classifyMail(mail, text);
  const subject = storableText((mail.subject ?? '').slice(0, MAX_SUBJECT_LENGTH)).trim();
  const from = senderOf(mail);
  const staysWhole = FORWARD_SUBJECT.test(subject) || text.length > MAX_FOLDED_LENGTH;
  return {
    verdict,
    fingerprint: fingerprintOf(mail, text),
    messageId: messageIdsIn(mail.messageId)[0],
    ancestors: ancestorsOf(mail, verdict, text),
    from: from && { address: from.address, name: storableText(from.name) },
    replyTo: mailboxesIn(mail.replyTo)[0]?.address,
    recipients: [...mailboxesIn(mail.to), ...mailboxesIn(mail.cc)]
      .slice(0, MAX_RECIPIENTS)
      .map(({ address }) => address),
    subject,
    ...(staysWhole ? { text: text.trim(), quotedText: '' } : foldQuotes(text)),
    html,
    files: [...filesOf(mail), ...files],
  };
}
