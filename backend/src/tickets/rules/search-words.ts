import { searchVector } from '../../platform/search/tokens';
import type { TicketEventRow, TicketRow } from '../tickets.tables';

type Written = Pick<TicketEventRow, 'kind' | 'text' | 'attachments'>;

/** No typed word holds an @, so this finds a customer's tickets and nothing else. */
export const customerWord = (customerId: string) => `'@${customerId}'`;

const textsOf = (events: Written[]) =>
  events
    .filter(({ kind }) => kind === 'comment' || kind === 'created')
    .flatMap(({ text, attachments }) => [text, ...attachments.map(({ name }) => name)]);

export const eventWords = (events: Written[]) => searchVector(textsOf(events).join(' '));

export function ticketWords(ticket: TicketRow, events: Written[]): string {
  const { title, description, tags, fields, replyTo, externalId, customerId } = ticket;
  const values = Object.values(fields).filter((value) => value !== true);
  const texts = [title, replyTo, externalId, ...tags, ...values, description, ...textsOf(events)];
  return `${searchVector(texts.join(' '))} ${customerId ? customerWord(customerId) : ''}`;
}
