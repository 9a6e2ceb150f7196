import { isSettled } from '@contact-center/contract/tickets';
import type { SimilarTickets, SimilarTicketsQuery } from '@contact-center/contract/tickets';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNull, ne, type SQL } from 'drizzle-orm';
import { eng } from 'stopword';
import { visibleTo, type Actor } from '../../platform/access/policy';
import { Database } from '../../platform/database/database';
import { lookUp } from '../../platform/search/lookup';
import { searchTokens } from '../../platform/search/tokens';
import { tickets } from '../tickets.tables';
import { referenceColumns } from '../tickets.views';
import { firstWithWords, type TicketSearch } from './word-match';

const STOP_WORDS = new Set([...eng, 'not', 'no', 'please', 're', 'fwd', 'fw']);
const MAX_KEY_WORDS = 8;
const CANDIDATES = 100;
const SHOWN = 3;
const MIN_LIKENESS = 0.4;
const SAME_CUSTOMER_BONUS = 0.2;

const keyWords = (title: string) =>
  searchTokens(title).filter((word) => word.length > 1 && !STOP_WORDS.has(word));

/** Dice's coefficient: 1 for the same words, 0 for none in common. */
function likeness(a: string[], b: string[]): number {
  return (2 * a.filter((word) => b.includes(word)).length) / (a.length + b.length);
}

/** Matches a text that has any two of the words. */
function anyTwoOf(words: string[]): string {
  const telling = words.toSorted((a, b) => b.length - a.length).slice(0, MAX_KEY_WORDS);
  const quoted = telling.map((word) => `'${word}'`);
  const pairs = quoted
    .slice(1)
    .map((word, index) => `${word} & (${quoted.slice(0, index + 1).join(' | ')})`);
  return pairs.join(' | ') || quoted.join();
}

/** Tickets whose titles resemble one: open ones may be duplicates, resolved ones hold an answer. */
@Injectable()
export class SimilarTicketFinder {
  constructor(private readonly database: Database) {}

  async find(actor: Actor, query: SimilarTicketsQuery): Promise<SimilarTickets> {
    const words = keyWords(query.title);
    if (words.length === 0) return { duplicates: [], resolved: [] };
    const { db } = this.database;
    const search: TicketSearch = {
      actor,
      words: anyTwoOf(words),
      first: 'newest',
      where: and(
        eq(tickets.orgId, actor.orgId),
        isNull(tickets.mergedIntoId),
        query.exceptId ? ne(tickets.id, query.exceptId) : undefined,
      ),
      orderBy: [desc(tickets.createdAt), desc(tickets.number)],
      limit: CANDIDATES,
    };
    const newest = (where: SQL) =>
      db
        .select({ ...referenceColumns, customerId: tickets.customerId })
        .from(tickets)
        .where(where)
        .orderBy(...search.orderBy)
        .limit(search.limit);
    const candidates = [
      ...(query.customerId
        ? await newest(
            lookUp(
              tickets.customerId,
              [query.customerId],
              and(search.where, visibleTo(actor, tickets)),
            ),
          )
        : []),
      ...(await newest(await firstWithWords(db, search))),
    ];
    const ranked = [...new Map(candidates.map((row) => [row.id, row])).values()]
      .map(({ customerId, ...ticket }) => {
        const bonus = customerId === query.customerId ? SAME_CUSTOMER_BONUS : 0;
        return { ticket, score: likeness(words, keyWords(ticket.title)) + bonus };
      })
      .filter(({ score }) => score >= MIN_LIKENESS)
      .sort((a, b) => b.score - a.score)
      .map(({ ticket }) => ticket);
    return {
      duplicates: ranked.filter(({ status }) => !isSettled(status)).slice(0, SHOWN),
      resolved: ranked.filter(({ status }) => isSettled(status)).slice(0, SHOWN),
    };
  }
}
