import { PageQuery, type Timestamp } from './api';
import { Email, Flag, Nested, Numeric, Optional, Text, Uuid } from './fields';
import { MAX_ATTACHMENTS, type Attachment } from './files';

export const MAX_MESSAGE_LENGTH = 10_000;

export const SENDERS = ['customer', 'agent', 'bot', 'system'] as const;
export type Sender = (typeof SENDERS)[number];

/** `unknown`: the send timed out and may have gone. */
export const DELIVERY_STATES = [
  'sending',
  'unknown',
  'sent',
  'delivered',
  'read',
  'failed',
] as const;
export type DeliveryState = (typeof DELIVERY_STATES)[number];

export interface QuickReply {
  id: string;
  label: string;
}

/** What happened to a conversation. It is private, and the app words it from `kind`. */
export interface TimelineEvent {
  kind: string;
  params?: Record<string, string>;
}

/** What a message may carry besides its text and files. */
export interface MessageExtras {
  event?: TimelineEvent;
  buttons?: QuickReply[];
  /** The id of the button that the customer chose. */
  buttonId?: string;
  quote?: { messageId: string | null; excerpt: string };
  location?: { latitude: number; longitude: number; label?: string };
  /** The customer's reaction to this message. */
  reaction?: string;
  edited?: boolean;
  deleted?: boolean;
  /** The provider's name for content that cannot be shown here. */
  unsupported?: string;
  /** How many of its files are still being copied from the provider, and how many could not be. */
  media?: { pending: number; failed: number };
  /** Typed in the provider's own app. */
  echo?: boolean;
  /** Sent by a machine, such as an out-of-office reply; nothing answers it automatically. */
  automatic?: boolean;
  /** Not shown to the customer yet; says what it waits for. */
  held?: string;
  template?: { name: string; language: string; values: string[] };
  email?: {
    subject?: string;
    /** The writer, when it is not the customer. */
    from?: string;
    cc?: string[];
    quotedText?: string;
    html?: string;
  };
  /** Set on a ticket's public reply. */
  ticketId?: string;
}

export interface Message extends MessageExtras {
  id: string;
  conversationId: string;
  /** Counts up from 1 within the conversation, without gaps. */
  seq: number;
  /** Rises with every change; of two copies, the higher one is current. */
  version: number;
  clientId: string | null;
  sender: Sender;
  authorId: string | null;
  authorName: string | null;
  body: string;
  /** Notes and timeline events, which never reach the customer. */
  private: boolean;
  /** The first attachment's link. */
  attachmentUrl: string | null;
  attachments: Attachment[];
  sentAt: Timestamp;
  deliveryState: DeliveryState;
  deliveryError: string | null;
}

export class NewMessage {
  /** Chosen by the sender; repeating it returns the message already stored. */
  @Uuid() clientId!: string;
  @Text({ max: MAX_MESSAGE_LENGTH }) body!: string;
  @Optional() @Flag() private?: boolean;
}

export class EmailOptions {
  @Optional() @Text({ max: 300 }) subject?: string;
  @Optional() @Email({ list: 20 }) cc?: string[];
}

/** A reply or a private note. It needs a text or a file. */
export class AgentMessage {
  /** Chosen by the sender; repeating it returns the message already stored. */
  @Uuid() clientId!: string;
  @Optional() @Text({ max: MAX_MESSAGE_LENGTH, allowEmpty: true }) body?: string;
  @Optional() @Flag() private?: boolean;
  @Optional() @Uuid({ list: MAX_ATTACHMENTS }) attachmentIds?: string[];
  /** The id of a message in this conversation. */
  @Optional() @Uuid() quoteId?: string;
  /** In a note: the colleagues to notify, who may see the conversation from then on. */
  @Optional() @Uuid({ list: 20 }) mentionIds?: string[];
  @Optional() @Nested(EmailOptions) email?: EmailOptions;
}

/** A page is always in rising `seq`. It starts at the oldest, unless `latest` or `before` is set. */
export class MessageQuery extends PageQuery {
  @Optional() @Numeric() after?: number;
  @Optional() @Numeric() before?: number;
  @Optional() @Flag() latest?: boolean;
}
