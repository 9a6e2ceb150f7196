import { DEFAULT_PAGE_SIZE, type Page } from '@contact-center/contract/api';
import type {
  DeliveryState,
  Message,
  MessageQuery,
  TimelineEvent,
} from '@contact-center/contract/messages';
import { excerpt } from '@contact-center/contract/text';
import { Injectable } from '@nestjs/common';
import { and, asc, desc, eq, gt, lt, ne, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../platform/clock';
import { isListedIn } from '../platform/database/batches';
import {
  Database,
  perConnection,
  placeholders,
  type Db,
  type Tx,
} from '../platform/database/database';
import { found, invalidField } from '../platform/errors';
import { Events } from '../platform/events/events';
import { Files } from '../platform/files/files.service';
import { searchVector } from '../platform/search/tokens';
import { Announcer } from './announcer';
import { incoming, prepareAppend, type Appended, type Draft } from './append-statement';
import { DELIVERY_FOLLOWS } from './conversation-rules';
import { ConversationStore } from './conversation-store';
import { MessageAwaitsDelivery, MessageChanged } from './conversations.events';
import {
  conversations,
  messages,
  type ConversationRow,
  type MessageRow,
} from './conversations.tables';
import { messageFields, toMessage } from './conversations.views';

type MessageChanges = Partial<Pick<MessageRow, 'body' | 'attachments' | 'extras' | 'providerId'>>;

const appendById = perConnection((db) =>
  prepareAppend(db, 'append_by_id', eq(conversations.id, incoming('conversationId'))),
);

const findByClientId = perConnection((db) =>
  db
    .select(messageFields)
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, sql.placeholder('conversationId')),
        eq(messages.clientId, sql.placeholder('clientId')),
        // A literal, so that the prepared plan can use the partial index.
        ne(messages.sender, sql`'customer'`),
      ),
    )
    .prepare('message_by_client_id'),
);

const deliveryUpdate = (db: Db, where: SQL | undefined) =>
  db
    .update(messages)
    .set({ ...placeholders('deliveryState', 'deliveryError'), version: sql`version + 1` })
    .where(and(where, isListedIn(messages.deliveryState, 'follows'), eq(messages.private, false)))
    .returning(messageFields);
const deliveryUpdateById = perConnection((db) =>
  deliveryUpdate(db, eq(messages.id, sql.placeholder('id'))).prepare('set_delivery'),
);

/** A conversation's messages. Callers have checked access and state. */
@Injectable()
export class MessageLog {
  constructor(
    private readonly database: Database,
    private readonly store: ConversationStore,
    private readonly announcer: Announcer,
    private readonly events: Events,
    private readonly files: Files,
    private readonly clock: Clock,
  ) {}

  select(db: Db, where: SQL | undefined) {
    return db.select(messageFields).from(messages).where(where);
  }

  /** What the team's side has already stored under this id of the sender's. */
  async findSent(
    db: Db,
    conversationId: string,
    clientId: string,
  ): Promise<MessageRow | undefined> {
    return (await findByClientId(db).execute({ conversationId, clientId }))[0];
  }

  /** Anything not private and not from the customer goes out to them. */
  async append(tx: Tx, conversationId: string, draft: Draft): Promise<Appended> {
    const [stored] = await appendById(tx)([{ draft, to: { conversationId } }], this.clock.now());
    const appended = found(stored, 'Conversation');
    const { conversation, message } = appended;
    tx.afterCommit(() => this.announcer.message('new', conversation, message));
    if (message.deliveryState === 'sending' && !message.private) {
      await this.events.emit(tx, new MessageAwaitsDelivery(conversation, message));
    }
    return appended;
  }

  /** A line for the team about what happened; `text` is its English wording. */
  record(tx: Tx, conversationId: string, event: TimelineEvent, text: string): Promise<Appended> {
    const draft = { sender: 'system', private: true, body: text, extras: { event } } as const;
    return this.append(tx, conversationId, draft);
  }

  /** Moves the message with this id, or those that match, to this state, where it may follow theirs. */
  async setDelivery(
    tx: Tx,
    which: string | SQL | undefined,
    deliveryState: DeliveryState,
    deliveryError: string | null = null,
  ): Promise<MessageRow[]> {
    const update = typeof which === 'string' ? deliveryUpdateById(tx) : deliveryUpdate(tx, which);
    const follows = JSON.stringify(DELIVERY_FOLLOWS[deliveryState]);
    const changed = await update.execute({ id: which, follows, deliveryState, deliveryError });
    for await (const { conversation, message } of this.inConversations(tx, changed)) {
      await this.publishChange(tx, conversation, message);
      if (deliveryState === 'sending') {
        await this.events.emit(tx, new MessageAwaitsDelivery(conversation, message));
      }
    }
    return changed;
  }

  async change(tx: Tx, where: SQL | undefined, changes: MessageChanges): Promise<MessageRow[]> {
    const search = changes.body === undefined ? undefined : searchVector(changes.body);
    const changed = await tx
      .update(messages)
      .set({ ...changes, search, version: sql`version + 1` })
      .where(where)
      .returning(messageFields);
    for await (const { conversation, message } of this.inConversations(tx, changed)) {
      await this.publishChange(tx, conversation, message);
      if (changes.body !== undefined) await this.correctPreview(tx, conversation, message);
    }
    return changed;
  }

  async page(
    conversationId: string,
    query: MessageQuery,
    audience: 'team' | 'customer',
  ): Promise<Page<Message>> {
    const { after, before, limit = DEFAULT_PAGE_SIZE } = { ...query, ...readCursor(query.cursor) };
    const backwards = before !== undefined || (query.latest && !query.cursor);
    const rows = await this.select(
      this.database.db,
      and(
        eq(messages.conversationId, conversationId),
        audience === 'customer' ? eq(messages.private, false) : undefined,
        after === undefined ? undefined : gt(messages.seq, after),
        before === undefined ? undefined : lt(messages.seq, before),
      ),
    )
      .orderBy(backwards ? desc(messages.seq) : asc(messages.seq))
      .limit(limit + 1);
    const edge = rows.length > limit ? rows[limit - 1] : undefined;
    const items = rows.slice(0, limit).map((row) => toMessage(row, this.files));
    return {
      items: backwards ? items.reverse() : items,
      nextCursor: edge ? `${backwards ? 'before' : 'after'}-${edge.seq}` : null,
    };
  }

  private async *inConversations(tx: Tx, rows: MessageRow[]): AsyncGenerator<Appended> {
    for (const id of new Set(rows.map(({ conversationId }) => conversationId))) {
      const conversation = found(await this.store.find(tx, id), 'Conversation');
      for (const message of rows)
        if (message.conversationId === id) yield { conversation, message };
    }
  }

  private async publishChange(tx: Tx, conversation: ConversationRow, message: MessageRow) {
    tx.afterCommit(() => this.announcer.message('updated', conversation, message));
    await this.events.emit(tx, new MessageChanged(conversation, message));
  }

  /** What a customer edited or took back must not live on in the Inbox's row. */
  private async correctPreview(tx: Tx, conversation: ConversationRow, message: MessageRow) {
    const { sender, body, sentAt } = message;
    if (message.private || sentAt.getTime() !== conversation.lastMessageAt.getTime()) return;
    await this.store.change(tx, conversation, { lastMessage: { sender, excerpt: excerpt(body) } });
  }
}

function readCursor(cursor: string | undefined): Pick<MessageQuery, 'after' | 'before'> {
  if (cursor === undefined) return {};
  const [, side, seq] = /^(after|before)-(\d{1,9})$/.exec(cursor) ?? [];
  if (!side) throw invalidField('cursor', 'bad_cursor', 'Use the nextCursor of the previous page');
  return { [side]: Number(seq) };
}
