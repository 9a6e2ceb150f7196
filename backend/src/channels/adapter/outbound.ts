import type { MessageExtras, QuickReply } from '@contact-center/contract/messages';
import type { ReplyContext } from './events';

export interface OutboundFile {
  name: string;
  contentType: string;
  size: number;
  /** An absolute, expiring link that needs no token. */
  url: string;
  read(): Promise<Buffer>;
}

export interface Recipient {
  /** The `senderId` of this customer's events. */
  id: string;
  name: string;
  lastInboundAt: Date | null;
  context: ReplyContext;
}

/** One call to the provider: a message, or a piece of one, already cut to the capabilities. */
export interface OutboundPart {
  /** A UUID that stays the same over automatic retries. */
  id: string;
  messageId: string;
  conversationId: string;
  to: Recipient;
  sender: 'agent' | 'bot' | 'system';
  authorName: string | null;
  /** Empty on a part that carries only a file. */
  text: string;
  files: OutboundFile[];
  buttons: QuickReply[];
  extras: Pick<MessageExtras, 'template' | 'email' | 'ticketId'>;
  /** The provider id of the customer's message that this one quotes. */
  quotedId?: string;
  /** The next unsent parts, on a channel with `partsPerAnswer`. */
  following?: OutboundPart[];
}

export interface SendResult {
  /** The ids that receipts, echoes and replies will name. It is delivered once all of them are. */
  providerIds: string[];
  /** Replaces the recipient's context. */
  replyContext?: ReplyContext;
  /** How many of the `following` parts went along. */
  followingSent?: number;
}
