import type { Conversation } from '@contact-center/contract/conversations';
import { SOCKET_PATH } from '@contact-center/contract/socket';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { Observable, Subscription, filter, interval, merge } from 'rxjs';
import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { useOnline } from '@/api/online';
import { useSession } from '@/api/session';
import { webSocketTransport, type SocketTransport } from '@/realtime/connection';
import { realtime } from '@/realtime/realtime';
import { outbox } from './app-outbox';
import { settleFromThreads } from './conversations/acknowledgements';
import { EMPTY_CACHE } from './conversations/cache';
import type { ConversationApi } from './conversations/conversation-api';
import { ConversationSync } from './conversations/conversation-sync';
import { messageWrites } from './conversations/message-writes';
import { CACHE_KEY, keepSaving, restoreCache } from './conversations/persistence';
import { openDrafts } from './drafts';

const SLOW_TIMER_MS = 60_000;

let current: { token: string; sync: ConversationSync; restored: Promise<void> } | undefined;

export const queueMessage = outbox.register(
  messageWrites(
    (id, message) => api.post(`/conversations/${id}/messages`, message),
    (message) => current?.sync.receiveMessage(message),
  ),
);

/** Reads wait for what the device kept, so that old copies never land on top of new ones. */
async function read<Result>(path: string, params?: object): Promise<Result> {
  await current?.restored;
  return api.get<Result>(`/conversations${path}`, params);
}

const conversationApi: ConversationApi = {
  list: (query) => read('', query),
  counts: (filter) => read('/counts', filter),
  messages: (id, query) => read(`/${id}/messages`, query),
  find: (id) =>
    read<Conversation>(`/${id}`).catch((error: unknown) => {
      if (error instanceof ApiError && error.status === 404) return null;
      throw error;
    }),
};

/** One per sign-in. After sign-out it is the last one, for screens that are being taken down. */
export function conversationSyncOf(meId: string, token: string | null): ConversationSync {
  if (current && (!token || current.token === token)) return current.sync;
  const sync = new ConversationSync(conversationApi, meId);
  const restored = restoreCache(sync.cache, AsyncStorage, meId).catch(console.warn);
  current = { token: token ?? '', sync, restored };
  return sync;
}

/** Resolves once what the device kept for the signed-in person is in memory. */
export async function openKeptConversations(): Promise<void> {
  const { me, token } = useSession.getState();
  if (me && token) conversationSyncOf(me.id, token);
  await current?.restored;
}

const returns = new Observable<void>((subscriber) => {
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') subscriber.next();
  });
  subscriber.add(() => foreground.remove());
  return useOnline.subscribe((online) => online && subscriber.next());
});

const serverSocket = () =>
  webSocketTransport(useSession.getState().serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);

/** Runs the socket, the outbox and catch-up for one person, until the returned function is called. */
export function startLiveSync(
  meId: string,
  token: string,
  transport: SocketTransport = serverSocket(),
): () => void {
  const sync = conversationSyncOf(meId, token);
  const running = new Subscription();
  const ticks = interval(SLOW_TIMER_MS).pipe(filter(() => AppState.currentState !== 'background'));
  // The answer to this ends the session, with the server's own words.
  running.add(realtime.refused$.subscribe(() => void api.get('/me').catch(() => undefined)));
  running.add(returns.subscribe(() => realtime.wake()));
  running.add(useOnline.subscribe((online) => outbox.setOnline(online)));
  running.add(settleFromThreads(outbox, sync.cache));
  // The app assumes that it is online until a request fails; a try must not be spent on finding out.
  outbox.setOnline(false);
  void api
    .get('/health')
    .catch(() => undefined)
    .then(() => outbox.setOnline(useOnline.getState()));
  Promise.all([outbox.open(meId), openDrafts(meId)]).catch(console.warn);
  void current?.restored.then(() => {
    if (running.closed) return;
    running.add(sync.follow(realtime, merge(returns, ticks)));
    running.add(keepSaving(sync.cache, AsyncStorage, meId));
    realtime.start(transport, token);
  });

  // At once, not at the next render: no write may go out under the next person's token.
  const stop = () => {
    if (running.closed) return;
    running.unsubscribe();
    realtime.stop();
    outbox.close();
    if (useSession.getState().token === token) return;
    sync.cache.store.setState(EMPTY_CACHE);
    AsyncStorage.removeItem(CACHE_KEY).catch(console.warn);
  };
  running.add(useSession.subscribe((session) => session.token !== token && stop()));
  return stop;
}
