import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const MAX_ENTRIES = 80;
const MAX_CHARACTERS = 800_000;

interface ListCache {
  accountId: string | null;
  /** JSON by request, newest first. */
  entries: [request: string, json: string][];
}

/** What the server last answered, to show at once and offline. It belongs to one account. */
export const listCache = create<ListCache>()(
  persist((): ListCache => ({ accountId: null, entries: [] }), {
    name: 'lists',
    version: 1,
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function readCached<Data>(request: string): Data | undefined {
  const entry = listCache.getState().entries.find(([key]) => key === request);
  return entry && (JSON.parse(entry[1]) as Data);
}

/** Without data, forgets the request. */
export function writeCached(request: string, data?: unknown): void {
  const { entries } = listCache.getState();
  const json = data === undefined ? undefined : JSON.stringify(data);
  if (entries.find(([key]) => key === request)?.[1] === json) return;
  const others = entries.filter(([key]) => key !== request);
  const newest: ListCache['entries'] =
    json && json.length < MAX_CHARACTERS / 4 ? [[request, json]] : [];
  let size = 0;
  listCache.setState({
    entries: [...newest, ...others]
      .slice(0, MAX_ENTRIES)
      .filter(([, text]) => (size += text.length) <= MAX_CHARACTERS),
  });
}

export function giveCacheTo(accountId: string | null): void {
  if (listCache.getState().accountId !== accountId) listCache.setState({ accountId, entries: [] });
}
