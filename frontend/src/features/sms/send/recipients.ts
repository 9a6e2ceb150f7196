import type { SmsRecipient } from '@contact-center/contract/sms';

const MAX_CELL_LENGTH = 200;
const NUMBER = /\(?\+?\(?\d[\d ().\u2010-\u2015/-]{4,30}\d/g;
const CELL = /"[^"]*"|[^\t,;、|]+/g;

function readLine(line: string): SmsRecipient[] {
  const cells = (line.match(CELL) ?? []).map((cell) => cell.replace(/^["' ]+|[" ]+$/g, ''));
  // Spaces group the digits of one number, but two runs of ten or more are two numbers.
  const parted = cells.flatMap((cell) => cell.replace(/(\d{10}) +(?=\d{10})/g, '$1\n').split('\n'));
  const numbers = parted.flatMap((cell) => cell.match(NUMBER) ?? []);
  const [name, company] = parted
    .map((cell) => cell.replace(NUMBER, '').replace(/^[ :<>]+|[ :<>]+$/g, ''))
    .filter(Boolean)
    .map((word) => word.slice(0, MAX_CELL_LENGTH));
  const [number = line.slice(0, MAX_CELL_LENGTH)] = numbers;
  if (numbers.length === 1) return [{ number, name, company }];
  // A line with no number is kept, for the server to report.
  return numbers.length === 0 ? [{ number }] : numbers.map((one) => ({ number: one }));
}

/** Reads a list of numbers, or rows of a number, a name and a company. */
export function readPasted(text: string): SmsRecipient[] {
  return text
    .normalize('NFKC')
    .split(/[\r\n]+/)
    .filter((line) => /[\p{L}\d]/u.test(line))
    .flatMap((line) => readLine(line.trim()));
}

export const keyOf = ({ number }: SmsRecipient) => number.replace(/[\s().-]/g, '');

/** Drops the obvious duplicates; the server finds those written in another form. */
export function withRecipients(present: SmsRecipient[], added: SmsRecipient[]): SmsRecipient[] {
  const byKey = new Map<string, SmsRecipient>();
  for (const one of [...present, ...added]) if (!byKey.has(keyOf(one))) byKey.set(keyOf(one), one);
  return [...byKey.values()];
}
