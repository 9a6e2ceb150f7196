import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@contact-center/contract/api';
import type { Message } from '@contact-center/contract/messages';
import type { ConversationCache } from './cache';
import type { ConversationApi } from './conversation-api';
import { SingleFlight } from './single-flight';
import { completeUpTo } from './thread-rules';

/** Further behind than this, a thread starts again from its newest page. */
const MAX_CATCH_UP = 500;
const PAGES_AT_ONCE = 4;

/** Brings threads up to date. `seq` has no gaps, so every missing page is known in advance. */
export class ThreadSync {
  private readonly flights = new SingleFlight();

  constructor(
    private readonly cache: ConversationCache,
    private readonly api: ConversationApi,
  ) {}

  /** Also rereads the newest cached page, whose receipts and edits may have been missed. */
  refresh(id: string): Promise<void> {
    return this.run(id, 'refresh', async () => {
      const conversation = await this.api.find(id);
      if (!conversation) return this.cache.removeConversation(id);
      this.cache.putConversations([conversation]);
      const held = this.messagesOf(id);
      const complete = completeUpTo(held);
      if (held.length > 0 && conversation.lastSeq - complete <= MAX_CATCH_UP) {
        const after = Math.max(0, complete - DEFAULT_PAGE_SIZE);
        return this.fetchRange(id, after, conversation.lastSeq);
      }
      const { items } = await this.api.messages(id, { latest: true });
      if (this.cache.state.gone[id]) return;
      const first = items[0]?.seq ?? 0;
      const messages = this.messagesOf(id).filter(({ seq }) => seq >= first);
      const openedAt =
        this.cache.state.threads[id]?.openedAt ?? Date.parse(conversation.lastMessageAt);
      this.cache.put('threads', id, { messages, openedAt });
      this.cache.putMessages(id, items);
    });
  }

  /** Fetches the messages before those held, back to `seq`. */
  loadBackTo(id: string, seq: number): Promise<void> {
    return this.run(id, `back to ${seq}`, async () => {
      const first = this.messagesOf(id)[0];
      if (first) await this.fetchRange(id, Math.max(0, seq - 1), first.seq - 1);
    });
  }

  isBehind(id: string): boolean {
    const { conversations, threads } = this.cache.state;
    const messages = threads[id]?.messages;
    const lastSeq = Math.max(conversations[id]?.lastSeq ?? 0, messages?.at(-1)?.seq ?? 0);
    return !messages || completeUpTo(messages) < lastSeq;
  }

  private messagesOf(id: string): Message[] {
    return this.cache.state.threads[id]?.messages ?? [];
  }

  private async fetchRange(id: string, after: number, upTo: number): Promise<void> {
    const starts = Array.from(
      { length: Math.ceil((upTo - after) / MAX_PAGE_SIZE) },
      (_, page) => after + page * MAX_PAGE_SIZE,
    );
    const fetched: Message[] = [];
    while (starts.length > 0) {
      const pages = await Promise.all(
        starts
          .splice(0, PAGES_AT_ONCE)
          .map((start) =>
            this.api.messages(id, { after: start, limit: Math.min(MAX_PAGE_SIZE, upTo - start) }),
          ),
      );
      fetched.push(...pages.flatMap((page) => page.items));
    }
    this.cache.putMessages(id, fetched);
  }

  private run(id: string, purpose: string, task: () => Promise<void>): Promise<void> {
    return this.flights.run(`${id} ${purpose}`, () =>
      task().then(
        () => this.cache.clearError(id),
        (error) => this.cache.put('errors', id, error),
      ),
    );
  }
}
