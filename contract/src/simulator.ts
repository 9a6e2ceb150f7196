import type { ConversationState } from './conversations';
import { Optional, Text, Uuid } from './fields';
import { MAX_MESSAGE_LENGTH, type QuickReply, type Sender } from './messages';

/** One pretended customer on one channel. */
export class SimulatedCustomer {
  @Uuid() channelId!: string;
  /** Chosen by the caller; a new one is a new customer. */
  @Uuid() personId!: string;
}

export class SimulatedMessage extends SimulatedCustomer {
  @Uuid() clientId!: string;
  @Text({ max: MAX_MESSAGE_LENGTH }) body!: string;
  @Optional() @Text({ max: 300 }) buttonId?: string;
  @Optional() @Text({ max: 80 }) name?: string;
}

/** A message as this channel would show it, so a long one is several. */
export interface SimulatedBubble {
  id: string;
  sender: Sender;
  text: string;
  fileNames: string[];
  buttons: QuickReply[];
}

export interface SimulatedChat {
  conversation: { id: string; state: ConversationState } | null;
  bubbles: SimulatedBubble[];
}
