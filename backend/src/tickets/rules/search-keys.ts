/**
 * Beside its words, a ticket is indexed under keys for its month and for who may see it, so that a
 * search reads only that part of the index. Keys narrow a search and never grant access: one that
 * is stale, or that two ids share, costs time alone. No typed word holds an @.
 */
import type { Actor } from '../../platform/access/policy';
import type { TicketRow } from '../tickets.tables';

/** The end of an id is its random part. */
const keyOf = (id: string, suffix = '') => `'@${id.slice(-6)}${suffix}'`;

export const monthKey = (orgId: string, time: Date) =>
  keyOf(orgId, time.toISOString().slice(2, 7).replace('-', ''));

/** For a ticket of no department. */
export const everyoneKey = (orgId: string) => keyOf(orgId);

export function ticketKeys(ticket: TicketRow): string {
  const { orgId, createdAt, departmentId, assigneeId, participantIds } = ticket;
  return [
    monthKey(orgId, createdAt),
    departmentId ? keyOf(departmentId) : everyoneKey(orgId),
    ...[assigneeId ?? [], participantIds].flat().map((id) => keyOf(id)),
  ].join(' ');
}

/** A tsquery that every ticket which the actor sees meets; undefined if they see all. */
export function keysSeenBy({ id, orgId, departments }: Actor): string | undefined {
  if (departments === 'all') return undefined;
  return [everyoneKey(orgId), ...[id, ...departments].map((id) => keyOf(id))].join(' | ');
}
