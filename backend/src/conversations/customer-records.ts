import { Injectable } from '@nestjs/common';
import { and, eq, inArray, ne } from 'drizzle-orm';
import {
  CustomerErased,
  CustomerExported,
  CustomerRenamed,
  CustomersMerged,
} from '../customers/customers.events';
import type { Tx } from '../platform/database/database';
import { OnEvent } from '../platform/events/events';
import { Files } from '../platform/files/files.service';
import { Realtime } from '../platform/realtime/realtime';
import { viewersOf } from './announcer';
import { ConversationStore } from './conversation-store';
import { conversations, messages } from './conversations.tables';
import { toConversation, toMessage } from './conversations.views';
import { MessageLog } from './message-log';

/** Conversations follow their customer's record when it is renamed, merged, erased or exported. */
@Injectable()
export class CustomerRecords {
  constructor(
    private readonly store: ConversationStore,
    private readonly log: MessageLog,
    private readonly files: Files,
    private readonly realtime: Realtime,
  ) {}

  @OnEvent(CustomerRenamed)
  async rename(tx: Tx, { customerId }: CustomerRenamed): Promise<void> {
    const open = and(eq(conversations.customerId, customerId), ne(conversations.state, 'closed'));
    for (const row of await this.store.lockAll(tx, open)) await this.store.change(tx, row, {});
  }

  @OnEvent(CustomersMerged)
  async merge(tx: Tx, { fromId, intoId }: CustomersMerged): Promise<void> {
    for (const row of await this.store.lockAll(tx, eq(conversations.customerId, fromId))) {
      await this.store.change(tx, row, { customerId: intoId });
    }
  }

  /** The rows go with the customer's; the files and the devices' copies go here. */
  @OnEvent(CustomerErased)
  async erase(tx: Tx, { customerId }: CustomerErased): Promise<void> {
    const { rows, written } = await this.heldOn(tx, customerId);
    await this.files.discard(
      tx,
      written.flatMap(({ attachments }) => attachments.map(({ id }) => id)),
    );
    for (const row of rows) {
      this.realtime.send(tx, viewersOf(row), 'conversation.removed', { id: row.id });
    }
  }

  @OnEvent(CustomerExported)
  async export(tx: Tx, { customerId, sections }: CustomerExported): Promise<void> {
    const { rows, written } = await this.heldOn(tx, customerId);
    sections.conversations = rows.map((row) => ({
      ...toConversation(row),
      messages: written
        .filter(({ conversationId }) => conversationId === row.id)
        .map((message) => toMessage(message, this.files)),
    }));
  }

  private async heldOn(tx: Tx, customerId: string) {
    const rows = await this.store.lockAll(tx, eq(conversations.customerId, customerId));
    const ids = rows.map(({ id }) => id);
    const written = await this.log
      .select(tx, inArray(messages.conversationId, ids))
      .orderBy(messages.seq);
    return { rows, written };
  }
}
