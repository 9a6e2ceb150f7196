import type { Page } from '@contact-center/contract/api';
import type {
  Conversation,
  ConversationQuery,
  InboxCounts,
  InboxView,
} from '@contact-center/contract/conversations';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { customers } from '../customers/customers.tables';
import { visibleTo, type Actor } from '../platform/access/policy';
import { Database, only } from '../platform/database/database';
import { paging, type Order } from '../platform/database/paging';
import { matchesSearch } from '../platform/search/tokens';
import { ConversationStore } from './conversation-store';
import { conversations, messages, type ConversationRow } from './conversations.tables';
import { toConversation } from './conversations.views';

const inView = (actor: Actor): Record<InboxView, SQL | undefined> => ({
  mine: and(eq(conversations.state, 'active'), eq(conversations.assigneeId, actor.id)),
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
  queue: sortedBy('stateSince', 'asc'),
  bot: sortedBy('stateSince', 'desc'),
  closed: sortedBy('stateSince', 'desc'),
  team: sortedBy('lastMessageAt', 'desc'),
  all: sortedBy('createdAt', 'desc'),
};

/** The lists of conversations. */
@Injectable()
export class Inbox {
  constructor(
    private readonly database: Database,
    private readonly store: ConversationStore,
  ) {}

  async get(actor: Actor, id: string): Promise<Conversation> {
    return toConversation(await this.store.findFor(this.database.db, actor, id));
  }

  async list(actor: Actor, query: ConversationQuery): Promise<Page<Conversation>> {
    const { after, orderBy, limit, page } = paging(query, ORDERS[query.view ?? 'all']);
    const where = and(this.matching(actor, query), query.view && inView(actor)[query.view], after);
    const rows = await this.store
      .select(this.database.db, where)
      .orderBy(...orderBy)
      .limit(limit);
    return page(rows, toConversation);
  }

  async counts(actor: Actor, query: ConversationQuery): Promise<InboxCounts> {
    const count = (view: InboxView) =>
      sql<number>`count(*) filter (where ${inView(actor)[view]})::int`;
    const isOpen = inArray(conversations.state, ['bot', 'queued', 'active']);
    return only(
      await this.database.db
        .select({
          mine: count('mine'),
          queue: count('queue'),
          bot: count('bot'),
          team: count('team'),
        })
        .from(conversations)
        .where(and(this.matching(actor, query), isOpen)),
    );
  }

  private matching(actor: Actor, { channelId, departmentId, customerId, q }: ConversationQuery) {
    return and(
      visibleTo(actor, conversations),
      channelId ? eq(conversations.channelId, channelId) : undefined,
      departmentId ? eq(conversations.departmentId, departmentId) : undefined,
      customerId ? eq(conversations.customerId, customerId) : undefined,
      q ? this.containing(q) : undefined,
    );
  }

  private containing(text: string): SQL | undefined {
    const { db } = this.database;
    return or(
      inArray(
        conversations.customerId,
        db
          .select({ id: customers.id })
          .from(customers)
          .where(matchesSearch(customers.search, text)),
      ),
      inArray(
        conversations.id,
        db
          .select({ id: messages.conversationId })
          .from(messages)
          .where(matchesSearch(messages.search, text)),
      ),
    );
  }
}
