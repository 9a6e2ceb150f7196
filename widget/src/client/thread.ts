import type { Page } from '@contact-center/contract/api';
import type { VisitorMessage } from '@contact-center/contract/visitor-chat';
import type { Store } from './state';
import type { VisitorApi } from './visitor-api';

/** The same list whatever the order or number of times in which messages arrive. */
export function mergeMessages(known: VisitorMessage[], arrived: VisitorMessage[]) {
  const messages = [...new Map([...known, ...arrived].map((one) => [one.id, one])).values()];
  const began = new Map<string, number>();
  for (const { conversationId, sentAt } of messages) {
    began.set(conversationId, Math.min(Date.parse(sentAt), began.get(conversationId) ?? Infinity));
  }
  const beginning = (message: VisitorMessage) => began.get(message.conversationId) ?? 0;
  return messages.sort((a, b) => beginning(a) - beginning(b) || a.seq - b.seq);
}

/** The visitor's messages across their conversations. */
export class Thread {
  /** Only a fetch moves this: a message from the socket says nothing about those before it. */
  private completeUpTo?: VisitorMessage;
  private earlierCursor: string | null = null;

  constructor(
    private readonly api: VisitorApi,
    private readonly store: Store,
  ) {}

  add(arrived: VisitorMessage[]): void {
    const { messages, outgoing } = this.store.state;
    this.store.set({
      messages: mergeMessages(messages, arrived),
      outgoing: outgoing.filter(
        (one) => !arrived.some(({ clientId }) => clientId === one.clientId),
      ),
    });
  }

  /** Fetches the latest page at first, and from then on all that came since. */
  async catchUp(): Promise<void> {
    const last = this.completeUpTo;
    let query = last ? `conversationId=${last.conversationId}&after=${last.seq}` : 'latest=true';
    for (;;) {
      const page = await this.fetch(query);
      this.completeUpTo = page.items.at(-1) ?? this.completeUpTo;
      if (!last) return this.noteEarlier(page);
      if (!page.nextCursor) return;
      query = `cursor=${page.nextCursor}`;
    }
  }

  async loadEarlier(): Promise<void> {
    if (this.earlierCursor) this.noteEarlier(await this.fetch(`cursor=${this.earlierCursor}`));
  }

  reset(): void {
    this.completeUpTo = undefined;
  }

  private noteEarlier({ nextCursor }: Page<VisitorMessage>): void {
    this.earlierCursor = nextCursor;
    this.store.set({ hasEarlier: nextCursor !== null });
  }

  private async fetch(query: string): Promise<Page<VisitorMessage>> {
    const page = await this.api.call<Page<VisitorMessage>>('GET', `/messages?${query}`);
    if (page.items.length > 0) this.add(page.items);
    return page;
  }
}
