import type { ServerEvents } from '@contact-center/contract/socket';
import { useEffect, useLayoutEffect, useRef, useSyncExternalStore } from 'react';
import { realtime } from './realtime';

/** Calls `handle` with each such event while the component is mounted. */
export function useServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  handle: (data: ServerEvents[Name]) => void,
): void {
  const latest = useRef(handle);
  useLayoutEffect(() => {
    latest.current = handle;
  });
  useEffect(() => {
    const subscription = realtime.on(name).subscribe((data) => latest.current(data));
    return () => subscription.unsubscribe();
  }, [name]);
}

/** Calls `refetch` whenever the socket connects, since events may have been missed before. */
export function useResync(refetch: () => void): void {
  useServerEvent('ready', () => refetch());
}

function subscribeToLive(notify: () => void) {
  const subscription = realtime.live$.subscribe(notify);
  return () => subscription.unsubscribe();
}

export function useSocketIsLive(): boolean {
  return useSyncExternalStore(subscribeToLive, () => realtime.isLive);
}
