/** What the visitor API answers. The widget bundles this file, so it imports only types. */
import type { Timestamp } from './api';
import type { ConversationState } from './conversations';
import type { Attachment } from './files';
import type { QuickReply, Sender } from './messages';

export const VISITOR_SOCKET_PATH = '/api/widget/socket';

/** Button ids with a meaning of their own. Send them as a message's `buttonId`. */
export const PERSON_BUTTON = 'person';
export const RATING_BUTTONS = ['rating:1', 'rating:2', 'rating:3', 'rating:4', 'rating:5'];
/** Says that the next message is a comment on the rating. */
export const ADD_COMMENT_BUTTON = 'rating:add-comment';
/** Says that this message is the comment. */
export const COMMENT_BUTTON = 'rating:comment';

export interface ChatConfig {
  /** The organisation's name. */
  title: string;
  color: string;
  /** Null for the standard one, in the visitor's language. */
  greeting: string | null;
  /** Offer the name and e-mail form before the first message. */
  contactForm: boolean;
  /** The next opening, while outside business hours. */
  closedUntil: Timestamp | null;
  /** Whether the server can send unread replies by e-mail. */
  emailReplies: boolean;
  limits: { messageLength: number; fileBytes: number; attachments: number };
}

export interface VisitorToken {
  token: string;
}

export interface VisitorMessage {
  id: string;
  conversationId: string;
  /** Rises within a conversation, with gaps. */
  seq: number;
  /** Set on the visitor's own messages. */
  clientId: string | null;
  sender: Sender;
  authorName: string | null;
  body: string;
  attachments: Attachment[];
  buttons: QuickReply[];
  quote: string | null;
  sentAt: Timestamp;
}

export interface VisitorConversation {
  id: string;
  state: ConversationState;
  agentName: string | null;
  /** 1 is next; null unless queued. */
  queuePosition: number | null;
  /** The last `seq` that the team has read, and the last that the visitor has. */
  teamReadSeq: number;
  visitorReadSeq: number;
}

export interface VisitorProfile {
  name: string | null;
  email: string | null;
  emailConfirmed: boolean;
  /** Vouched for by the company's own site or app. */
  signedIn: boolean;
}

export interface VisitorChat {
  profile: VisitorProfile;
  conversation: VisitorConversation | null;
}

export interface LeftMessage {
  ticketNumber: number;
}

export interface VisitorServerEvents {
  ready: Record<string, never>;
  pong: Record<string, never>;
  message: VisitorMessage;
  /** The conversation has changed: get it again. */
  changed: Record<string, never>;
  /** Repeated every few seconds while an agent types. */
  typing: Record<string, never>;
}

export interface VisitorClientEvents {
  ping: Record<string, never>;
  typing: Record<string, never>;
}
