import type { FieldChange } from '@contact-center/contract/ticket-events';
import { searchVector } from '../../platform/search/tokens';
import type { TicketEventRow, TicketRow } from '../tickets.tables';
import { ticketKeys } from './search-keys';

type Written = Pick<TicketEventRow, 'kind' | 'text' | 'attachments'>;

/** No typed word holds an @, so this finds a customer's tickets and nothing else. */
export const customerWord = (customerId: string) => `'@${customerId}'`;

const textsOf = (events: Written[]) =>
  events
    .filter(({ kind }) => kind === 'comment' || kind === 'created')
    .flatMap(({ text, attachments }) => [text, ...attachments.map(({ name }) => name)]);

export function ticketWords(ticket: TicketRow, events: Written[]): string {
  const { title, description, tags, fields, replyTo, externalId, customerId } = ticket;
  const values = Object.values(fields).filter((value) => value !== true);
  const texts = [title, replyTo, externalId, ...tags, ...values, description, ...textsOf(events)];
  const customer = customerId ? customerWord(customerId) : '';
  return `${searchVector(texts.join(' '))} ${customer} ${ticketKeys(ticket)}`;
}

const isIndexed = ({ field }: FieldChange) =>
  ['title', 'description', 'customerId', 'tags'].includes(field) || field.startsWith('fields.');

/** The words that these events bring to the ticket's index. */
export function addedWords(ticket: TicketRow, events: TicketEventRow[]): string {
  return events.some(({ details }) => details.changes?.some(isIndexed))
    ? ticketWords(ticket, events)
    : searchVector(textsOf(events).join(' '));
}

export function dropsWords(change: FieldChange): boolean {
  const { from, to } = change;
  if (!isIndexed(change)) return false;
  return Array.isArray(from) && Array.isArray(to)
    ? from.some((tag) => !to.includes(tag))
    : from !== null && from !== '';
}
