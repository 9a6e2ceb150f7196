import type { Page } from '@contact-center/contract/api';
import type { Message, MessageQuery, NewMessage } from '@contact-center/contract/messages';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, ne } from 'drizzle-orm';
import type { Actor } from '../platform/access/policy';
import { Database } from '../platform/database/database';
import { conflict } from '../platform/errors';
import { Files } from '../platform/files/files.service';
import { ConversationStore } from './conversation-store';
import { messages, type ConversationRow } from './conversations.tables';
import { toMessage } from './conversations.views';
import { alreadyClosed, heldBy, mustHaveIm } from './lifecycle.service';
import { MessageLog } from './message-log';

/** What an agent reads and writes in one conversation. */
@Injectable()
export class Thread {
  constructor(
    private readonly database: Database,
    private readonly store: ConversationStore,
    private readonly log: MessageLog,
    private readonly files: Files,
  ) {}

  async list(actor: Actor, id: string, query: MessageQuery): Promise<Page<Message>> {
    await this.store.findFor(this.database.db, actor, id);
    return this.log.page(id, query, 'team');
  }

  send(actor: Actor, id: string, input: NewMessage): Promise<Message> {
    return this.database.transaction(async (tx) => {
      const conversation = await this.store.lockFor(tx, actor, id);
      // Before the other checks: a retry gets its answer even if the conversation has moved on.
      const [stored] = await this.log.select(
        tx,
        and(
          eq(messages.conversationId, id),
          eq(messages.clientId, input.clientId),
          ne(messages.sender, 'customer'),
        ),
      );
      if (stored) return toMessage(stored, this.files);

      if (!input.private) mustBeAbleToReply(actor, conversation);
      const author = { sender: 'agent', authorId: actor.id, authorName: actor.name } as const;
      const { message } = await this.log.append(tx, id, { ...input, ...author });
      return toMessage(message, this.files);
    });
  }

  /** Only the assignee's reading counts, so that a colleague's glance hides nothing from them. */
  markRead(actor: Actor, id: string, seq: number): Promise<ConversationRow> {
    return this.database.transaction(async (tx) => {
      const conversation = await this.store.lockFor(tx, actor, id);
      const readSeq = Math.min(seq, conversation.lastSeq);
      if (conversation.assigneeId !== actor.id || readSeq <= conversation.readSeq)
        return conversation;
      const unreadCount = await tx.$count(
        messages,
        and(
          eq(messages.conversationId, id),
          gt(messages.seq, readSeq),
          eq(messages.sender, 'customer'),
        ),
      );
      return this.store.change(tx, conversation, { readSeq, unreadCount }, actor.id);
    });
  }
}

function mustBeAbleToReply(actor: Actor, conversation: ConversationRow): void {
  mustHaveIm(actor);
  if (conversation.state === 'closed') throw alreadyClosed();
  if (!conversation.assigneeId) throw conflict('not_accepted', 'Accept the conversation to reply');
  if (conversation.assigneeId !== actor.id) throw heldBy(conversation);
}
