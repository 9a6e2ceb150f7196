import type { Conversation } from '@contact-center/contract/conversations';
import type { Message } from '@contact-center/contract/messages';
import { Topic } from '../platform/events/cluster-bus';
import type { ConversationRow, MessageRow } from './conversations.tables';
import type { Inbound } from './inbound';

/** A conversation is about to start. The bot sets `botAnswers` if it has anything to say. */
export class ConversationOpening {
  botAnswers = false;

  constructor(readonly orgId: string) {}
}

/** A message is about to reopen this. A handler that takes it, as a rating, sets `staysClosed`. */
export class ConversationReopening {
  staysClosed = false;

  constructor(
    readonly conversation: ConversationRow,
    readonly inbound: Inbound,
  ) {}
}

/** Any change but a new message. `before` is null for a new conversation, `actorId` for the system. */
export class ConversationChanged {
  constructor(
    readonly before: ConversationRow | null,
    readonly after: ConversationRow,
    readonly actorId: string | null,
  ) {}

  entered(state: ConversationRow['state']): boolean {
    return this.after.state === state && this.before?.state !== state;
  }
}

/**
 * Emitted by a job soon after customer messages were stored, with the conversation locked.
 * Each message is in exactly one committed event; a burst comes as one.
 */
export class CustomerWrote {
  constructor(
    readonly conversation: ConversationRow,
    readonly messages: MessageRow[],
  ) {}
}

/** A message for the customer is now `sending`, for the first time or again. Never a private one. */
export class MessageAwaitsDelivery {
  constructor(
    readonly conversation: ConversationRow,
    readonly message: MessageRow,
  ) {}
}

/** A stored message has changed, such as its delivery state. */
export class MessageChanged {
  constructor(
    readonly conversation: ConversationRow,
    readonly message: MessageRow,
  ) {}
}

/** The assignee is writing a reply; repeated every few seconds while they do. */
export const AgentTyping = new Topic<{ identityId: string; conversationId: string }>('typing');

/** For a customer's own live view. It carries no private message. */
export const CustomerFeed = new Topic<{
  identityId: string;
  conversation: Conversation;
  message?: Message;
}>('customer');
