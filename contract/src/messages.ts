import { PageQuery, type Timestamp } from './api';
import { Flag, Numeric, Optional, Text, Uuid } from './fields';
import type { Attachment } from './files';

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
  email?: { subject?: string; cc?: string[]; quotedText?: string; html?: string };
  /** Set on a ticket's public reply. */
  ticketId?: string;
}

export interface Message extends MessageExtras {
  id: string;
  conversationId: string;
  /** Counts up from 1 within the conversation, without gaps. */
  seq: number;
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

/** A page is always in rising `seq`. It starts at the oldest, unless `latest` or `before` is set. */
export class MessageQuery extends PageQuery {
  @Optional() @Numeric() after?: number;
  @Optional() @Numeric() before?: number;
  @Optional() @Flag() latest?: boolean;
}
