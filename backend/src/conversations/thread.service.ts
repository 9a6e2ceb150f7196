import type { Page } from '@contact-center/contract/api';
import type {
  AgentMessage,
  Message,
  MessageExtras,
  MessageQuery,
} from '@contact-center/contract/messages';
import { excerpt } from '@contact-center/contract/text';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import { Notifications } from '../notifications/notifications.service';
import { Actors } from '../organization/actors.service';
import type { Actor } from '../platform/access/policy';
import { Database, type Tx } from '../platform/database/database';
import { conflict, found, invalidField } from '../platform/errors';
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
    private readonly actors: Actors,
    private readonly notifications: Notifications,
  ) {}

  async list(actor: Actor, id: string, query: MessageQuery): Promise<Page<Message>> {
    await this.store.findFor(this.database.db, actor, id);
    return this.log.page(id, query, 'team');
  }

  /** `extras` is for other modules, such as a channel's template. */
  send(
    actor: Actor,
    id: string,
    input: AgentMessage,
    extras: MessageExtras = {},
  ): Promise<Message> {
    const { clientId, body = '', attachmentIds = [], quoteId, mentionIds = [] } = input;
    if (!body && attachmentIds.length === 0) {
      throw invalidField('body', 'empty_message', 'Write a message or attach a file');
    }
    return this.database.transaction(async (tx) => {
      const conversation = await this.store.lockFor(tx, actor, id);
      // Before the other checks: a retry gets its answer even if the conversation has moved on.
      const stored = await this.log.findSent(tx, id, clientId);
      if (stored) return toMessage(stored, this.files);

      if (!input.private) mustBeAbleToReply(actor, conversation);
      else if (mentionIds.length > 0) await this.mention(tx, actor, conversation, mentionIds, body);
      const { message } = await this.log.append(tx, id, {
        ...writtenBy(actor),
        ...{ clientId, body, private: input.private },
        attachments: await this.files.attach(tx, actor.orgId, actor.id, attachmentIds),
        extras: {
          ...extras,
          quote: quoteId ? await this.quote(tx, id, quoteId, input.private) : undefined,
          email: input.private || conversation.channelType !== 'email' ? undefined : input.email,
        },
      });
      return toMessage(message, this.files);
    });
  }

  /** Starts delivery again for a message that failed or may have. */
  retry(actor: Actor, id: string, messageId: string): Promise<Message> {
    return this.database.transaction(async (tx) => {
      const conversation = await this.store.lockFor(tx, actor, id);
      const isMessage = and(eq(messages.conversationId, id), eq(messages.id, messageId));
      found((await this.log.select(tx, isMessage))[0], 'Message');
      mustHaveIm(actor);
      // A bounce often comes after closing.
      if (conversation.state !== 'closed') mustBeAbleToReply(actor, conversation);
      await this.log.setDelivery(tx, isMessage, 'sending');
      return toMessage(found((await this.log.select(tx, isMessage))[0], 'Message'), this.files);
    });
  }

  /** For a channel that knows how far its customer has read. */
  async markReadByCustomer(id: string, seq: number): Promise<void> {
    const seen = and(
      eq(messages.conversationId, id),
      lte(messages.seq, seq),
      inArray(messages.sender, ['agent', 'bot']),
      inArray(messages.deliveryState, ['sent', 'delivered']),
    );
    await this.database.transaction((tx) => this.log.setDelivery(tx, seen, 'read'));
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

  private async quote(tx: Tx, id: string, messageId: string, inNote = false) {
    const where = and(eq(messages.conversationId, id), eq(messages.id, messageId));
    const [quoted] = await this.log.select(tx, where);
    if (!quoted)
      throw invalidField('quoteId', 'unknown_quote', 'Quote a message of this conversation');
    if (quoted.private && !inNote) {
      throw invalidField(
        'quoteId',
        'private_quote',
        'A private note cannot be quoted to the customer',
      );
    }
    return { messageId, excerpt: excerpt(quoted.body || (quoted.attachments[0]?.name ?? '')) };
  }

  /** Someone disabled since the note was written is left out, so that the note itself is kept. */
  private async mention(
    tx: Tx,
    by: Actor,
    conversation: ConversationRow,
    ids: string[],
    text: string,
  ) {
    const colleagues = await this.actors.active(tx, by.orgId, ids);
    const to = colleagues.map(({ id }) => id).filter((id) => id !== by.id);
    const participantIds = [...new Set([...conversation.participantIds, ...to])];
    await this.store.change(tx, conversation, { participantIds }, by.id);
    await this.notifications.send(tx, {
      ...{ orgId: by.orgId, to, customerId: conversation.customerId },
      kind: 'conversation_mention',
      params: { customer: conversation.customerName, by: by.name, text: excerpt(text) },
      path: `/inbox/${conversation.id}`,
    });
  }
}

export const writtenBy = ({ id, name }: Actor) =>
  ({ sender: 'agent', authorId: id, authorName: name }) as const;

function mustBeAbleToReply(actor: Actor, conversation: ConversationRow): void {
  mustHaveIm(actor);
  if (conversation.state === 'closed') throw alreadyClosed();
  if (!conversation.assigneeId) throw conflict('not_accepted', 'Accept the conversation to reply');
  if (conversation.assigneeId !== actor.id) throw heldBy(conversation);
}
