import { SearchQuery, type Timestamp } from './api';
import type { ChannelType } from './channel-types';
import { Numeric, OneOf, Optional, Text, Uuid } from './fields';
import type { Message, Sender } from './messages';
import type {} from './socket';

export const CONVERSATION_STATES = ['bot', 'queued', 'active', 'closed'] as const;
export type ConversationState = (typeof CONVERSATION_STATES)[number];

export const INBOX_VIEWS = ['mine', 'queue', 'bot', 'closed', 'team', 'snoozed'] as const;
export type InboxView = (typeof INBOX_VIEWS)[number];

export const CONVERSATION_PRIORITIES = ['low', 'normal', 'high', 'urgent'] as const;
export type ConversationPriority = (typeof CONVERSATION_PRIORITIES)[number];

export const Label = (options: { list?: number } = {}) =>
  Text({ ...options, max: 40, normalize: (text) => text.replace(/\s+/g, ' ').toLowerCase() });

export const HANDOFF_REASONS = [
  'asked_for_person',
  'low_confidence',
  'not_helpful',
  'repeated_question',
  'negated_request',
  'upset',
  'unreadable',
  'details_collected',
  'bot_unavailable',
  'reopened',
] as const;
export type HandoffReason = (typeof HANDOFF_REASONS)[number];

/** Why a conversation waits for a person, and what the bot had learned by then. */
export interface Handoff {
  reason: HandoffReason;
  question?: string;
  details?: Record<string, string>;
}

/** The ticket that last wrote to this customer here, so that two people do not answer. */
export interface LinkedTicket {
  id: string;
  number: number;
  assigneeName: string | null;
}

export interface Conversation {
  id: string;
  orgId: string;
  channelId: string;
  channelType: ChannelType;
  customerId: string;
  customerName: string;
  departmentId: string | null;
  assigneeId: string | null;
  assigneeName: string | null;
  state: ConversationState;
  /** When it entered its present state. */
  stateSince: Timestamp;
  priority: ConversationPriority;
  labels: string[];
  /** Out of its assignee's way until the customer writes, or until `snoozedUntil`. */
  snoozed: boolean;
  snoozedUntil: Timestamp | null;
  /** The sender's messages are kept here, but reopen nothing and alert nobody. */
  blocked: boolean;
  handoff: Handoff | null;
  ticket: LinkedTicket | null;
  /** The customer's language tag, where known. */
  language: string | null;
  simulated: boolean;
  /** Rises with every change; of two copies, the higher one is current. */
  version: number;
  lastSeq: number;
  /** The last message that the team has read. */
  readSeq: number;
  lastMessage: { sender: Sender; excerpt: string } | null;
  lastMessageAt: Timestamp;
  /** When the oldest customer message that no person has answered came in. */
  waitingSince: Timestamp | null;
  unreadCount: number;
  createdAt: Timestamp;
  closedAt: Timestamp | null;
}

/** With `q`, a row that matched by a message names the latest such message. */
export interface FoundConversation extends Conversation {
  hit?: { seq: number; excerpt: string };
}

export class ConversationQuery extends SearchQuery {
  @Optional() @OneOf(INBOX_VIEWS) view?: InboxView;
  @Optional() @Uuid() channelId?: string;
  @Optional() @Uuid() departmentId?: string;
  @Optional() @Uuid() customerId?: string;
  @Optional() @Uuid() assigneeId?: string;
  @Optional() @Label() label?: string;
}

export type InboxCounts = Record<Exclude<InboxView, 'closed'>, number>;

export class ReadMark {
  @Numeric() seq!: number;
}

declare module './socket' {
  interface ServerEvents {
    /** Carries the conversation as it stands after this message. */
    'message.new': Message & { conversation: Conversation };
    'message.updated': Message;
    'conversation.updated': Conversation;
    /** The receiver may no longer see it. */
    'conversation.removed': { id: string };
  }
}
