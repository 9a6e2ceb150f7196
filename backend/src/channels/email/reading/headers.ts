import type { AddressObject, ParsedMail, StructuredHeader } from 'mailparser';

export interface Mailbox {
  address: string;
  name: string;
}

const ADDRESS = /^(?=.{3,254}$)[^\p{C}@]+@[^\p{C}\s]+$/u;

const HEADERS_BYTES = 64 * 1024;

/** The block of headers that opens a mail's source, a character a byte. */
export function headersOf(source: Buffer): string {
  return source.toString('latin1', 0, HEADERS_BYTES).split(/\r?\n\r?\n/)[0] ?? '';
}

/** A header's value as it was written, unfolded; undefined if the mail has no such header. */
export function rawHeader(mail: ParsedMail, name: string): string | undefined {
  const line = mail.headerLines.find(({ key }) => key === name)?.line;
  return line
    ?.slice(line.indexOf(':') + 1)
    .replace(/\s+/g, ' ')
    .trim();
}

export function contentTypeOf(mail: ParsedMail): StructuredHeader {
  const header = mail.headers.get('content-type') as StructuredHeader | undefined;
  return { value: header?.value.toLowerCase() ?? 'text/plain', params: header?.params ?? {} };
}

export function mailboxesIn(header: AddressObject | AddressObject[] | undefined): Mailbox[] {
  return [header ?? []]
    .flat()
    .flatMap(({ value }) => value)
    .flatMap((entry) => entry.group ?? [entry])
    .map(({ address = '', name }) => ({ address: address.toLowerCase(), name }))
    .filter(({ address }) => ADDRESS.test(address));
}

/** The author, or failing that whoever else the headers name as the origin. */
export function senderOf(mail: ParsedMail): Mailbox | undefined {
  return ['from', 'sender', 'reply-to', 'return-path'].flatMap((name) =>
    mailboxesIn(mail.headers.get(name) as AddressObject | undefined),
  )[0];
}

/** The `<…>` ids in a text, in order. */
export function messageIdsIn(text: string | undefined): string[] {
  return text?.match(/<[!-;=?-~]{1,250}>/g) ?? [];
}
