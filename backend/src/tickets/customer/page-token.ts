import type { TicketRow } from '../tickets.tables';

const bytesOf = (uuid: string) => Buffer.from(uuid.replaceAll('-', ''), 'hex');

/** The ticket's id, to find it, and its random key, to prove the link was given out. */
export const pageToken = ({ id, pageKey }: Pick<TicketRow, 'id' | 'pageKey'>) =>
  Buffer.concat([bytesOf(id), bytesOf(pageKey)]).toString('base64url');

export function ticketIdIn(token: string): string | undefined {
  const bytes = Buffer.from(token, 'base64url');
  return bytes.length === 32 ? bytes.toString('hex', 0, 16) : undefined;
}
