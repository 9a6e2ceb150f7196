import type { Attachment } from '@contact-center/contract/files';
import type {
  ChatConfig,
  VisitorConversation,
  VisitorMessage,
  VisitorProfile,
} from '@contact-center/contract/visitor-chat';
import type { ChatError } from './chat-error';

export interface Draft {
  body: string;
  attachments: Attachment[];
}

export interface OutgoingMessage extends Draft {
  clientId: string;
  buttonId?: string;
}

export interface ChatState {
  config: ChatConfig | null;
  /** Why there is no chat to be had, such as a channel that is switched off. */
  unavailable: ChatError | null;
  /** False until the first catch-up. */
  loaded: boolean;
  online: boolean;
  profile: VisitorProfile | null;
  conversation: VisitorConversation | null;
  /** Oldest first. */
  messages: VisitorMessage[];
  hasEarlier: boolean;
  /** Not yet stored by the server, in sending order. */
  outgoing: OutgoingMessage[];
  draft: Draft;
  /** Why the last message went back into the draft. */
  refusal: ChatError | null;
  agentTyping: boolean;
}

export const EMPTY_DRAFT: Draft = { body: '', attachments: [] };

export class Store {
  private readonly listeners = new Set<(state: ChatState) => void>();

  state: ChatState = {
    config: null,
    unavailable: null,
    loaded: false,
    online: true,
    profile: null,
    conversation: null,
    messages: [],
    hasEarlier: false,
    outgoing: [],
    draft: EMPTY_DRAFT,
    refusal: null,
    agentTyping: false,
  };

  set(changes: Partial<ChatState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener(this.state);
  }

  subscribe(listener: (state: ChatState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
