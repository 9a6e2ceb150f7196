import { excerpt } from '@contact-center/contract/text';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, sql } from 'drizzle-orm';
import { ConversationStore } from '../../conversations/conversation-store';
import { messages, type MessageRow } from '../../conversations/conversations.tables';
import { Database, type Tx } from '../../platform/database/database';
import { Files } from '../../platform/files/files.service';
import type { ChangeEvent } from '../adapter/events';
import { MessageEdits } from '../message-edits';
import { Receipts } from '../outbound/receipts.service';

const ERASED = { location: undefined, quote: undefined, media: undefined, unsupported: undefined };

/** A customer's edits, deletions and reactions. */
@Injectable()
export class MessageChanges {
  constructor(
    private readonly database: Database,
    private readonly receipts: Receipts,
    private readonly edits: MessageEdits,
    private readonly store: ConversationStore,
    private readonly files: Files,
  ) {}

  /** Gives false if the message is unknown; providers do not keep events in order. */
  apply(channelId: string, event: ChangeEvent): Promise<boolean> {
    return this.database.transaction(async (tx) => {
      const id = await this.receipts.messageIdOf(tx, channelId, event.targetId);
      if (!id) return false;
      const [changed] = await this.edits.apply(tx, eq(messages.id, id), (message) =>
        this.changesTo(tx, message, event),
      );
      if (changed && event.kind !== 'reaction') await this.refreshCopies(tx, changed);
      return true;
    });
  }

  private async changesTo(tx: Tx, message: MessageRow, { kind, text }: ChangeEvent) {
    if (message.extras.deleted) return null;
    if (kind === 'reaction') return { extras: { reaction: text || undefined } };
    if (kind === 'edit')
      return text === message.body ? null : { body: text, extras: { edited: true } };
    const fileIds = message.attachments.map(({ id }) => id);
    await this.files.discard(tx, fileIds);
    return { body: '', attachments: [], extras: { ...ERASED, deleted: true } };
  }

  /** The old words must not live on in quotes or in the Inbox's preview. */
  private async refreshCopies(tx: Tx, message: MessageRow): Promise<void> {
    const { id: messageId, conversationId, sender } = message;
    const text = excerpt(message.body);
    const later = and(eq(messages.conversationId, conversationId), gt(messages.seq, message.seq));
    const quotesIt = sql`${messages.extras} -> 'quote' ->> 'messageId' = ${messageId}`;
    await this.edits.apply(tx, and(later, quotesIt), () => ({
      extras: { quote: text ? { messageId, excerpt: text } : undefined },
    }));
    const conversation = await this.store.lock(tx, conversationId);
    const isShown = sql`not ${messages.private} and ${messages.sender} <> 'system'`;
    if (!conversation || (await tx.$count(messages, and(later, isShown))) > 0) return;
    await this.store.change(tx, conversation, { lastMessage: { sender, excerpt: text } });
  }
}
