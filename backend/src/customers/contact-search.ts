import type { Page, SearchQuery } from '@contact-center/contract/api';
import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../platform/database/database';
import { paging } from '../platform/database/paging';
import { lookUp } from '../platform/search/lookup';
import { matchesSearch, numberEndings, searchVector } from '../platform/search/tokens';
import { walk } from '../platform/search/walk';
import { spellingsOf } from './phone-numbers';

export type ContactTable = PgTable &
  Record<'id' | 'orgId' | 'phone' | 'email' | 'search', PgColumn>;

export interface Reachable {
  phone?: string | null;
  email?: string | null;
}

export function contactSearch(
  contact: Reachable & { name: string; company?: string | null; tags?: string[] },
): string {
  const { name, email, company, tags = [], phone } = contact;
  return searchVector(name, email, company, ...tags, numberEndings(phone));
}

/** Text that could be part of a phone number is looked for as one, without its dialling prefix. */
function matchesContact(table: ContactTable, text: string): SQL | undefined {
  const typed = text.normalize('NFKC');
  const digits = /^[\d\s()+./-]+$/.test(typed) && typed.replace(/\(0\)|\D/g, '').replace(/^0+/, '');
  return or(
    matchesSearch(table.search, text),
    digits ? matchesSearch(table.search, digits) : undefined,
  );
}

/** Those who share a phone or an e-mail with any of these. */
export function sharesDetails(
  table: ContactTable,
  orgId: string,
  contacts: Reachable[],
): SQL | undefined {
  const phones = contacts.flatMap(({ phone }) => (phone ? spellingsOf(phone) : []));
  const emails = contacts.flatMap(({ email }) => email ?? []);
  const own = eq(table.orgId, orgId);
  return or(lookUp(table.phone, phones, own), lookUp(table.email, emails, own));
}

/**
 * A page of contacts, newest first. The planner cannot tell a common prefix from a rare one, so a
 * search first reads the newest rows, which a common one fills the page from, and then the index.
 */
export async function pageOfContacts<Row extends { id: string }, Item>(
  db: Db,
  table: ContactTable,
  scope: SQL | undefined,
  query: SearchQuery,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const { after, orderBy, limit, page } = paging<Row>(query, {
    by: [table.id],
    direction: 'desc',
    of: ({ id }) => [id],
  });
  const where = and(scope, after);
  const read = async (those: SQL | undefined, order = orderBy) =>
    (await db
      .select()
      .from(table)
      .where(those)
      .orderBy(...order)
      .limit(limit)) as Row[];
  if (!query.q) return page(await read(where), toItem);

  // An address ends in words that most rows share, such as "com", which makes the text index slow.
  const address = query.q.toLowerCase();
  const addressed = address.includes('@') ? await read(lookUp(table.email, [address], where)) : [];
  if (addressed.length > 0) return page(addressed, toItem);

  const matches = matchesContact(table, query.q);
  const { ids, gaveUpAt } = await walk(db, table, { where, orderBy, limit }, matches);
  if (!gaveUpAt) return page(await read(lookUp(table.id, ids, where)), toItem);
  // Wrapping the order in an expression keeps the planner from walking on.
  return page(await read(and(where, matches), [desc(sql`uuid_send(${table.id})`)]), toItem);
}
