import type { Conversation } from '@contact-center/contract/conversations';
import type { Message } from '@contact-center/contract/messages';
import { Subject, Subscription, auditTime, groupBy, mergeMap, type Observable } from 'rxjs';
import type { Connection } from '../../realtime/connection';
import { ConversationCache, type CacheState } from './cache';
import type { ConversationApi } from './conversation-api';
import { filterOf, type InboxList } from './inbox-rules';
import { ListSync, rowsOf } from './list-sync';
import { pruned } from './prune';
import { ThreadSync } from './thread-sync';

const MINE: InboxList = { view: 'mine' };
const PREFETCHED_THREADS = 10;
/** Long enough for an event that was merely overtaken to arrive by itself. */
const GAP_PATIENCE_MS = 150;
const COUNTS_EVERY_MS = 400;

/** The conversations that are made ready before anyone asks: the top of one's own list. */
export const likelyNext = (state: CacheState, meId: string) =>
  rowsOf(state, MINE, null, meId)
    .slice(0, PREFETCHED_THREADS)
    .map(({ id }) => id);

/** Keeps one person's cache equal to the server: by events, and by refetching when in doubt. */
export class ConversationSync {
  readonly cache = new ConversationCache();
  readonly lists: ListSync;
  readonly threads: ThreadSync;
  private readonly shownLists = new Set<InboxList>([MINE]);
  private readonly shownThreads = new Set<{ id: string }>();
  private readonly gaps = new Subject<string>();
  private readonly moves = new Subject<void>();

  constructor(
    api: ConversationApi,
    readonly meId: string,
  ) {
    this.lists = new ListSync(this.cache, api, meId);
    this.threads = new ThreadSync(this.cache, api);
  }

  /** `wakes` fires on a return to the foreground or the network, and on a slow timer. */
  follow(socket: Pick<Connection, 'on' | 'resync$'>, wakes: Observable<unknown>): Subscription {
    const all = new Subscription();
    for (const subscription of [
      socket.on('conversation.updated').subscribe((copy) => this.receiveConversation(copy)),
      socket.on('message.updated').subscribe((message) => this.receiveMessage(message)),
      socket.on('message.new').subscribe(({ conversation, ...message }) => {
        this.receiveMessage(message);
        this.receiveConversation(conversation);
      }),
      socket.on('conversation.removed').subscribe(({ id }) => {
        this.cache.removeConversation(id);
        this.moves.next();
      }),
      socket.resync$.subscribe(() => void this.catchUp()),
      wakes.subscribe(() => void this.catchUp()),
      this.moves.pipe(auditTime(COUNTS_EVERY_MS)).subscribe(() => void this.refreshCounts()),
      this.gaps
        .pipe(
          groupBy((id) => id),
          mergeMap((gaps) => gaps.pipe(auditTime(GAP_PATIENCE_MS))),
        )
        .subscribe((id) => {
          if (this.threads.isBehind(id)) void this.threads.refresh(id);
        }),
    ]) {
      all.add(subscription);
    }
    return all;
  }

  /** Keeps a list current until the returned function is called. */
  showList(list: InboxList): () => void {
    const shown = { ...list };
    this.shownLists.add(shown);
    void this.lists.refresh(list);
    void this.lists.refreshCounts(filterOf(list));
    return () => this.shownLists.delete(shown);
  }

  showThread(id: string, openedAt: number): () => void {
    const shown = { id };
    this.shownThreads.add(shown);
    const messages = this.cache.state.threads[id]?.messages ?? [];
    this.cache.put('threads', id, { messages, openedAt });
    void this.threads.refresh(id);
    return () => this.shownThreads.delete(shown);
  }

  receiveConversation(copy: Conversation): void {
    const known = this.cache.state.conversations[copy.id];
    this.cache.putConversations([copy]);
    if (!known || placeOf(known) !== placeOf(copy)) this.moves.next();
    this.checkForGap(copy.id);
  }

  receiveMessage(message: Message): void {
    const id = message.conversationId;
    const first = this.cache.state.threads[id]?.messages[0];
    // A receipt for a message further back than the thread is loaded would open a gap.
    if (first && message.seq < first.seq) return;
    this.cache.putMessages(id, [message]);
    this.checkForGap(id);
  }

  async catchUp(): Promise<void> {
    await Promise.all([
      ...[...this.shownThreads].map(({ id }) => this.threads.refresh(id)),
      ...[...this.shownLists].map((list) => this.lists.refresh(list)),
      this.refreshCounts(),
    ]);
    const shown = {
      lists: [...this.shownLists],
      threadIds: [...this.shownThreads].map(({ id }) => id),
    };
    this.cache.store.setState(pruned(this.cache.state, shown, this.meId));
    // The person's own threads are kept readable for the next time that the device is offline.
    for (const id of likelyNext(this.cache.state, this.meId))
      if (this.threads.isBehind(id)) await this.threads.refresh(id);
  }

  private async refreshCounts(): Promise<void> {
    await Promise.all([...this.shownLists].map((list) => this.lists.refreshCounts(filterOf(list))));
  }

  private checkForGap(id: string): void {
    if (this.cache.state.threads[id] && this.threads.isBehind(id)) this.gaps.next(id);
  }
}

/** All that decides which counts a conversation adds to. */
function placeOf({ state, assigneeId, departmentId, snoozed, labels }: Conversation): string {
  return JSON.stringify([state, assigneeId, departmentId, snoozed, labels]);
}
