import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { and, desc, eq, inArray, isNotNull } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { within } from '../bot/within';
import { Transcripts } from '../bot/transcripts';
import { MessageAwaitsDelivery } from '../conversations/conversations.events';
import { conversations } from '../conversations/conversations.tables';
import { CustomerErased } from '../customers/customers.events';
import { type Actor, visibleTo } from '../platform/access/policy';
import { HOUR, SECOND } from '../platform/clock';
import { Database, type Tx } from '../platform/database/database';
import { describeError } from '../platform/errors';
import { ClusterBus, Resync, Topic } from '../platform/events/cluster-bus';
import { OnEvent } from '../platform/events/events';
import { type Context, exchangesOf } from './engine/exchanges';
import { type Neighbour, ReplyIndex } from './engine/reply-index';
import { NEIGHBOURS } from './engine/vote';

const AgentReplied = new Topic<{ orgId: string; conversationId: string }>('suggestions.replied');
const RepliesErased = new Topic<string>('suggestions.erased');

const LATEST_CONVERSATIONS = 5000;
const MOST_REPLIES = 15_000;
const ENOUGH_TO_SERVE = 1000;
const CONVERSATIONS_PER_QUERY = 20;

interface Shelf {
  index: ReplyIndex;
  /** Per conversation, the last message that the index has. */
  readUpTo: Map<string, number>;
  changed: Set<string>;
  filling: Promise<unknown>;
  hasHistory: boolean;
}

/** An index, in this process's memory, of what agents replied lately. Nothing of it is stored. */
@Injectable()
export class PastReplies implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(PastReplies.name);
  private readonly shelves = new LRUCache<string, Shelf>({
    max: 20,
    ttl: 6 * HOUR,
    ttlAutopurge: true,
  });

  constructor(
    private readonly database: Database,
    private readonly transcripts: Transcripts,
    private readonly bus: ClusterBus,
  ) {}

  onModuleInit(): void {
    this.bus
      .on(AgentReplied)
      .subscribe(({ orgId, conversationId }) =>
        this.shelves.peek(orgId)?.changed.add(conversationId),
      );
    this.bus.on(RepliesErased).subscribe((orgId) => this.shelves.delete(orgId));
    this.bus.on(Resync).subscribe(() => this.shelves.clear());
  }

  onModuleDestroy(): void {
    this.shelves.clear();
  }

  @OnEvent(MessageAwaitsDelivery)
  noteReply(tx: Tx, { message: { sender, orgId, conversationId } }: MessageAwaitsDelivery): void {
    if (sender === 'agent')
      tx.afterCommit(() => this.bus.publish(AgentReplied, { orgId, conversationId }));
  }

  @OnEvent(CustomerErased)
  forget(tx: Tx, { orgId }: CustomerErased): void {
    tx.afterCommit(() => this.bus.publish(RepliesErased, orgId));
  }

  /** Replies from other conversations, which the database confirms that this agent may see. */
  async nearest(actor: Actor, context: Context, exceptId: string): Promise<Neighbour[]> {
    const { index } = await this.shelfOf(actor.orgId);
    const near = index
      .nearest(context, NEIGHBOURS)
      .filter(({ conversationId }) => conversationId !== exceptId);
    if (near.length === 0) return [];
    const ids = [...new Set(near.map(({ conversationId }) => conversationId))];
    const rows = await this.database.db
      .select({ id: conversations.id })
      .from(conversations)
      .where(and(inArray(conversations.id, ids), visibleTo(actor, conversations)));
    const visible = new Set(rows.map(({ id }) => id));
    return near.filter(({ conversationId }) => visible.has(conversationId));
  }

  /** A large history goes on loading, newest first, while what has loaded already serves. */
  private async shelfOf(orgId: string): Promise<Shelf> {
    const kept = this.shelves.get(orgId);
    const isCurrent =
      kept &&
      kept.index.size < 1.5 * MOST_REPLIES &&
      kept.readUpTo.size < 1.2 * LATEST_CONVERSATIONS &&
      kept.changed.size < LATEST_CONVERSATIONS;
    const shelf = isCurrent ? kept : this.open(orgId);
    if (shelf.changed.size > 0) {
      const changed = [...shelf.changed].reverse();
      shelf.changed.clear();
      this.thenFill(orgId, shelf, () => this.readAll(orgId, shelf, changed, Infinity));
    }
    if (shelf.index.size < ENOUGH_TO_SERVE) await within(SECOND / 2, shelf.filling);
    else if (shelf.hasHistory) await within(SECOND / 50, shelf.filling);
    return shelf;
  }

  private open(orgId: string): Shelf {
    const shelf: Shelf = {
      index: new ReplyIndex(),
      readUpTo: new Map(),
      changed: new Set(),
      filling: Promise.resolve(),
      hasHistory: false,
    };
    this.shelves.set(orgId, shelf);
    this.thenFill(orgId, shelf, async () => {
      const answered = await this.database.db
        .select({ id: conversations.id })
        .from(conversations)
        .where(and(eq(conversations.orgId, orgId), isNotNull(conversations.firstResponseAt)))
        .orderBy(desc(conversations.createdAt))
        .limit(LATEST_CONVERSATIONS);
      await this.readAll(
        orgId,
        shelf,
        answered.map(({ id }) => id),
        MOST_REPLIES,
      );
      shelf.hasHistory = true;
    });
    return shelf;
  }

  /** After a failure the next request starts afresh. */
  private thenFill(orgId: string, shelf: Shelf, work: () => Promise<void>): void {
    shelf.filling = shelf.filling.then(work).catch((error: unknown) => {
      if (this.shelves.delete(orgId)) this.logger.error(describeError(error));
    });
  }

  private async readAll(orgId: string, shelf: Shelf, ids: string[], upTo: number): Promise<void> {
    while (ids.length > 0 && shelf.index.size < upTo && this.shelves.peek(orgId) === shelf) {
      await this.read(shelf, ids.splice(0, CONVERSATIONS_PER_QUERY));
    }
  }

  private async read({ index, readUpTo }: Shelf, ids: string[]): Promise<void> {
    for (const [conversationId, { lines, known, customerId }] of await this.transcripts.of(ids)) {
      const began = performance.now();
      const after = readUpTo.get(conversationId) ?? 0;
      for (const [at, exchange] of exchangesOf(lines, known)) {
        if ((lines[at]?.seq ?? 0) > after) index.add(exchange, { conversationId, customerId });
      }
      readUpTo.set(conversationId, Math.max(after, lines.at(-1)?.seq ?? 0));
      // Requests are answered in between, and get half of the time once there is enough to serve.
      await (index.size < ENOUGH_TO_SERVE ? nextTurn() : sleep(performance.now() - began));
    }
  }
}
