import type { Page } from '@contact-center/contract/api';
import type {
  Conversation,
  ConversationQuery,
  FoundConversation,
  InboxCounts,
  InboxView,
} from '@contact-center/contract/conversations';
import { Injectable } from '@nestjs/common';
import { and, arrayContains, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { visibleTo, type Actor } from '../platform/access/policy';
import { Database, only } from '../platform/database/database';
import { paging, type Order } from '../platform/database/paging';
import { firstVisible, type Listing } from '../platform/search/walk';
import { ConversationSearch } from './conversation-search';
import { ConversationStore } from './conversation-store';
import { conversations, type ConversationRow } from './conversations.tables';
import { toConversation } from './conversations.views';

const heldBy = (actor: Actor, snoozed: boolean) =>
  and(
    eq(conversations.state, 'active'),
    eq(conversations.assigneeId, actor.id),
    eq(conversations.snoozed, snoozed),
  );

const inView = (actor: Actor): Record<InboxView, SQL | undefined> => ({
  mine: heldBy(actor, false),
  snoozed: heldBy(actor, true),
  queue: eq(conversations.state, 'queued'),
  bot: eq(conversations.state, 'bot'),
  closed: eq(conversations.state, 'closed'),
  team: eq(conversations.state, 'active'),
});

const sortedBy = (
  time: 'stateSince' | 'lastMessageAt' | 'createdAt',
  direction: 'asc' | 'desc',
): Order<ConversationRow> => ({
  by: [conversations[time], conversations.id],
  direction,
  of: (row) => [row[time], row.id],
});

const ORDERS: Record<InboxView | 'all', Order<ConversationRow>> = {
  mine: sortedBy('lastMessageAt', 'desc'),
  snoozed: sortedBy('lastMessageAt', 'desc'),
  queue: sortedBy('stateSince', 'asc'),
  bot: sortedBy('stateSince', 'desc'),
  closed: sortedBy('stateSince', 'desc'),
  team: sortedBy('lastMessageAt', 'desc'),
  all: sortedBy('createdAt', 'desc'),
};

function passingFilters(actor: Actor, query: ConversationQuery) {
  const { channelId, departmentId, customerId, assigneeId, label } = query;
  return and(
    visibleTo(actor, conversations),
    channelId ? eq(conversations.channelId, channelId) : undefined,
    departmentId ? eq(conversations.departmentId, departmentId) : undefined,
    customerId ? eq(conversations.customerId, customerId) : undefined,
    assigneeId ? eq(conversations.assigneeId, assigneeId) : undefined,
    label ? arrayContains(conversations.labels, [label]) : undefined,
  );
}

/** Open conversations are few, as are one customer's, and a search has its own way. */
const readsHistory = ({ view, customerId, q }: ConversationQuery) =>
  (!view || view === 'closed') && !customerId && !q;

/** The lists of conversations. */
@Injectable()
export class Inbox {
  constructor(
    private readonly database: Database,
    private readonly store: ConversationStore,
    private readonly search: ConversationSearch,
  ) {}

  async get(actor: Actor, id: string): Promise<Conversation> {
    return toConversation(await this.store.findFor(this.database.db, actor, id));
  }

  async list(actor: Actor, query: ConversationQuery): Promise<Page<FoundConversation>> {
    const pages = paging(query, ORDERS[query.view ?? 'all']);
    const listed = and(query.view && inView(actor)[query.view], pages.after);
    const matching = passingFilters(actor, query);
    const ownListed = { ...pages, where: and(eq(conversations.orgId, actor.orgId), listed) };
    const where = readsHistory(query)
      ? await firstVisible(this.database.db, conversations, ownListed, matching)
      : await this.searched(actor, query, { ...pages, where: and(matching, listed) });
    const rows = await this.search.read(query.q, (db) =>
      this.store
        .select(db, where)
        .orderBy(...pages.orderBy)
        .limit(pages.limit),
    );
    const hits = query.q ? await this.search.hitsIn(rows, query.q) : undefined;
    return pages.page(rows, (row) => ({ ...toConversation(row), hit: hits?.get(row.id) }));
  }

  async counts(actor: Actor, query: ConversationQuery): Promise<InboxCounts> {
    const count = (view: InboxView) =>
      sql<number>`count(*) filter (where ${inView(actor)[view]})::int`;
    const isOpen = inArray(conversations.state, ['bot', 'queued', 'active']);
    const where = await this.searched(actor, query, {
      where: and(passingFilters(actor, query), isOpen),
      orderBy: [desc(conversations.lastMessageAt)],
      limit: Number.MAX_SAFE_INTEGER,
    });
    const rows = await this.search.read(query.q, (db) =>
      db
        .select({
          mine: count('mine'),
          snoozed: count('snoozed'),
          queue: count('queue'),
          bot: count('bot'),
          team: count('team'),
        })
        .from(conversations)
        .where(where),
    );
    return only(rows);
  }

  private async searched({ orgId }: Actor, { q }: ConversationQuery, listing: Listing) {
    return q ? this.search.containing(orgId, q, listing) : listing.where;
  }
}
