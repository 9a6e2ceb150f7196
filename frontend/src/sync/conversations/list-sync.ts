import type { Conversation } from '@contact-center/contract/conversations';
import type { CacheState, ConversationCache } from './cache';
import type { ConversationApi } from './conversation-api';
import {
  belongsTo,
  compareKeys,
  filterKey,
  listKey,
  sortKey,
  type InboxFilter,
  type InboxList,
} from './inbox-rules';
import { SingleFlight } from './single-flight';

/** A view's rows: whatever is cached and belongs there, down to the last fetched row. */
export function rowsOf(
  { conversations, outdated }: Pick<CacheState, 'conversations' | 'outdated'>,
  list: InboxList,
  edge: string | null,
  meId: string,
): Conversation[] {
  return Object.values(conversations)
    .filter((row) => !outdated[row.id] && belongsTo(list, row, meId))
    .map((row) => ({ row, key: sortKey(list.view, row) }))
    .filter(({ key }) => edge === null || compareKeys(list.view, key, edge) <= 0)
    .sort((a, b) => compareKeys(list.view, a.key, b.key))
    .map(({ row }) => row);
}

/** Brings the Inbox's lists and counts up to date. A failure leaves the cached ones in place. */
export class ListSync {
  private readonly flights = new SingleFlight();

  constructor(
    private readonly cache: ConversationCache,
    private readonly api: ConversationApi,
    private readonly meId: string,
  ) {}

  refresh(list: InboxList): Promise<void> {
    return this.flights.run(listKey(list), () => this.fetchPages(list, false));
  }

  loadMore(list: InboxList): Promise<void> {
    return this.flights.run(`more ${listKey(list)}`, () => this.fetchPages(list, true));
  }

  refreshCounts(filter: InboxFilter): Promise<void> {
    const key = filterKey(filter);
    return this.flights.run(key, () =>
      this.api.counts(filter).then(
        (counts) => this.cache.put('counts', key, counts),
        // The lists report the trouble; the last counts stay.
        () => undefined,
      ),
    );
  }

  private async fetchPages(list: InboxList, onward: boolean): Promise<void> {
    const key = listKey(list);
    const known = this.cache.state.lists[key];
    const from = onward ? known : undefined;
    if (onward && !from?.nextCursor) return;
    const changedMeanwhile = this.cache.watchChanges();
    const wanted = (known?.pages ?? 1) + Number(onward);
    const fetched: Conversation[] = [];
    let pages = from?.pages ?? 0;
    let nextCursor = from?.nextCursor ?? null;
    try {
      do {
        const page = await this.api.list({ ...list, cursor: nextCursor ?? undefined });
        fetched.push(...page.items);
        nextCursor = page.nextCursor;
      } while (++pages < wanted && nextCursor);
    } catch (error) {
      return this.cache.put('errors', key, error);
    }

    const { gone } = this.cache.state;
    this.cache.putConversations(fetched.filter(({ id }) => !(gone[id] && changedMeanwhile(id))));
    const last = fetched.at(-1);
    const edge = nextCursor && last ? sortKey(list.view, last) : null;
    const wasCovered = (row: Conversation) =>
      !from?.edge || compareKeys(list.view, sortKey(list.view, row), from.edge) > 0;
    this.cache.markOutdated(
      rowsOf(this.cache.state, list, edge, this.meId)
        .filter((row) => wasCovered(row) && !changedMeanwhile(row.id))
        .map(({ id }) => id),
    );
    this.cache.put('lists', key, { pages, nextCursor, edge });
    this.cache.clearError(key);
  }
}
