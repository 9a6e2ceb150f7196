import { Injectable } from '@nestjs/common';
import {
  ConversationChanged,
  CustomerWrote,
  MessageAwaitsDelivery,
} from '../../conversations/conversations.events';
import type { ConversationRow, MessageRow } from '../../conversations/conversations.tables';
import { toConversation, toMessage } from '../../conversations/conversations.views';
import type { Tx } from '../../platform/database/database';
import { OnEvent } from '../../platform/events/events';
import { Files } from '../../platform/files/files.service';
import { WebhookOutbox } from './webhook-outbox.service';

const ANNOUNCED = ['state', 'assigneeId', 'departmentId'] as const;

// The last message may be a private note, and notes never leave.
const withoutExcerpt = (row: ConversationRow) => ({
  ...toConversation(row),
  lastMessage: undefined,
});

/** Conversations' events, for the webhooks that subscribe to them. */
@Injectable()
export class ConversationFeed {
  constructor(
    private readonly outbox: WebhookOutbox,
    private readonly files: Files,
  ) {}

  @OnEvent(ConversationChanged)
  async onChange(tx: Tx, { before, after }: ConversationChanged): Promise<void> {
    if (before && ANNOUNCED.every((field) => before[field] === after[field])) return;
    await this.outbox.add(tx, {
      event: before ? 'conversation.updated' : 'conversation.created',
      about: after,
      data: () => ({ conversation: withoutExcerpt(after) }),
    });
  }

  @OnEvent(CustomerWrote)
  async onInbound(tx: Tx, { conversation, messages }: CustomerWrote): Promise<void> {
    for (const message of messages) await this.onMessage(tx, { conversation, message });
  }

  @OnEvent(MessageAwaitsDelivery)
  onMessage(
    tx: Tx,
    { conversation, message }: { conversation: ConversationRow; message: MessageRow },
  ): Promise<void> {
    return this.outbox.add(tx, {
      event: 'message.created',
      about: conversation,
      subjectId: message.id,
      data: () => ({
        conversation: withoutExcerpt(conversation),
        message: toMessage(message, this.files),
      }),
    });
  }
}
