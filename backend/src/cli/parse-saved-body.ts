import { readFile } from 'node:fs/promises';
import type { ChannelEvent } from '../channels/adapter/events';
import { UnreadableBody } from '../channels/adapter/payload';
import { WEBHOOK_ADAPTERS } from '../channels/webhook-adapters';
import { OperatorError, rootCause } from '../platform/errors';

type Parser = (body: Buffer) => ChannelEvent[] | Promise<ChannelEvent[]>;

const PARSERS = new Map<string, Parser>([
  ...WEBHOOK_ADAPTERS.map((one): [string, Parser] => [one.type, (body) => one.parse?.(body) ?? []]),
  ['email', async (body) => (await import('../channels/email/mail-events.js')).parseMail(body)],
]);

function printable({ kind, senderId, text, attachments, ...rest }: ChannelEvent): object {
  const files = attachments.map(({ content, ...file }) => ({ ...file, size: content?.length }));
  return { kind, senderId, text, attachments: files, ...rest };
}

export async function printEvents(type: string, path: string): Promise<void> {
  const parse = PARSERS.get(type.toLowerCase());
  if (!parse) throw new OperatorError(`--type must be one of: ${[...PARSERS.keys()].join(', ')}`);
  const body = await readFile(path).catch((error: unknown) => {
    throw new OperatorError(`Cannot read the file: ${rootCause(error).message}`);
  });
  try {
    console.log(JSON.stringify((await parse(body)).map(printable), null, 2));
  } catch (error) {
    throw error instanceof UnreadableBody ? new OperatorError(`${path}: ${error.message}`) : error;
  }
}
