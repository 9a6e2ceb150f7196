import type { Conversation, InboxCounts } from '@contact-center/contract/conversations';
import type { Message } from '@contact-center/contract/messages';
import { createStore } from 'zustand/vanilla';
import { mergeMessages } from './thread-rules';

export interface ListWindow {
  pages: number;
  nextCursor: string | null;
  /** The sort key of the last fetched row, while the server has more. */
  edge: string | null;
}

export interface Thread {
  /** In rising `seq`. */
  messages: Message[];
  openedAt: number;
}

export interface CacheState {
  conversations: Record<string, Conversation>;
  /** Copies that a list no longer held: still readable offline, but in no view. */
  outdated: Record<string, true>;
  lists: Record<string, ListWindow>;
  counts: Record<string, InboxCounts>;
  threads: Record<string, Thread>;
  /** Why the last fetch of a list or thread failed, by list key or conversation id. */
  errors: Record<string, unknown>;
  gone: Record<string, true>;
}

export const EMPTY_CACHE: CacheState = {
  conversations: {},
  outdated: {},
  lists: {},
  counts: {},
  threads: {},
  errors: {},
  gone: {},
};

function without<Value>(record: Record<string, Value>, keys: string[]) {
  const present = keys.filter((key) => key in record);
  if (present.length === 0) return record;
  const rest = { ...record };
  for (const key of present) delete rest[key];
  return rest;
}

/** The device's copy of conversations. Copies merge by version, so any order gives one result. */
export class ConversationCache {
  readonly store = createStore<CacheState>(() => EMPTY_CACHE);
  private tick = 0;
  private readonly changedAt = new Map<string, number>();

  get state(): CacheState {
    return this.store.getState();
  }

  /** Returns a test for the conversations that change from now on, of which a fetch may not know. */
  watchChanges(): (id: string) => boolean {
    const start = this.tick;
    return (id) => (this.changedAt.get(id) ?? 0) > start;
  }

  putConversations(copies: Conversation[]): void {
    const { conversations, outdated, gone } = this.state;
    const versionOf = (id: string) => conversations[id]?.version ?? -1;
    const current = copies.filter(({ id, version }) => version >= versionOf(id));
    const ids = current.map(({ id }) => id);
    for (const id of ids) this.changedAt.set(id, ++this.tick);
    // An equal version may still bring a new name; an identical copy would only redraw its row.
    const changed = current.filter(
      (copy) => JSON.stringify(copy) !== JSON.stringify(conversations[copy.id]),
    );
    this.store.setState({
      conversations: changed.length
        ? { ...conversations, ...Object.fromEntries(changed.map((copy) => [copy.id, copy])) }
        : conversations,
      outdated: without(outdated, ids),
      gone: without(gone, ids),
    });
  }

  removeConversation(id: string): void {
    const { conversations, threads, gone } = this.state;
    this.changedAt.set(id, ++this.tick);
    this.store.setState({
      conversations: without(conversations, [id]),
      threads: without(threads, [id]),
      gone: { ...gone, [id]: true },
    });
  }

  markOutdated(ids: string[]): void {
    if (ids.length === 0) return;
    const marks = Object.fromEntries(ids.map((id) => [id, true as const]));
    this.store.setState({ outdated: { ...this.state.outdated, ...marks } });
  }

  /** Adds to a cached thread; the messages of other threads are fetched when they are opened. */
  putMessages(id: string, copies: Message[]): void {
    const thread = this.state.threads[id];
    if (!thread) return;
    const messages = mergeMessages(thread.messages, copies);
    if (messages !== thread.messages) this.put('threads', id, { ...thread, messages });
  }

  put<Part extends 'lists' | 'counts' | 'threads' | 'errors'>(
    part: Part,
    key: string,
    value: CacheState[Part][string],
  ): void {
    this.store.setState({ [part]: { ...this.state[part], [key]: value } });
  }

  clearError(key: string): void {
    this.store.setState({ errors: without(this.state.errors, [key]) });
  }
}
