import { AppState } from 'react-native';
import { watchNetwork } from '@/platform/network';
import { api } from './client';
import { giveCacheTo, listCache } from './list-cache';
import { setOnline, useOnline } from './online';
import { queryClient, refresh } from './queries';
import { restoreSession, useSession } from './session';

const PROBE_MS = 3000;

/** The answer, or its absence, sets the online state. */
const probe = () => void api.get('/health').catch(() => undefined);

const accountOf = ({ token, me }: ReturnType<typeof useSession.getState>) =>
  token && me ? me.id : null;

/** Restores what the device kept, and from then on keeps the cache with its account and fresh. */
export async function startApi(): Promise<void> {
  await Promise.all([restoreSession(), listCache.persist.rehydrate()]);
  giveCacheTo(accountOf(useSession.getState()));
  useSession.subscribe((session, before) => {
    if (accountOf(session) === accountOf(before)) return;
    giveCacheTo(accountOf(session));
    queryClient.clear();
  });

  watchNetwork((connected) => (connected ? probe() : setOnline(false)));
  setInterval(() => useOnline.getState() || probe(), PROBE_MS);
  useOnline.subscribe((online) => online && void refresh());
  AppState.addEventListener('change', (state) => state === 'active' && void refresh());
}
