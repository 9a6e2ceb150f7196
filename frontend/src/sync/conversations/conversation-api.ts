import type { Page } from '@contact-center/contract/api';
import type {
  Conversation,
  ConversationQuery,
  InboxCounts,
} from '@contact-center/contract/conversations';
import type { Message, MessageQuery } from '@contact-center/contract/messages';
import type { InboxFilter } from './inbox-rules';

/** What catch-up reads from the server. */
export interface ConversationApi {
  list: (query: ConversationQuery) => Promise<Page<Conversation>>;
  counts: (filter: InboxFilter) => Promise<InboxCounts>;
  /** Null when this person may not see it, or no longer. */
  find: (id: string) => Promise<Conversation | null>;
  messages: (id: string, query: MessageQuery) => Promise<Page<Message>>;
}
