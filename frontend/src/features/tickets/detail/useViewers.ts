import { VIEWING_INTERVAL_MS, type ViewingState } from '@contact-center/contract/ticket-events';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { api } from '@/api/client';
import { useMe } from '@/api/session';
import { useNow } from '@/i18n/time';
import { useServerEvent } from '@/realtime/hooks';
import { ticketPath } from '../ticket-data';

interface Viewer {
  name: string;
  state: ViewingState;
  heardAt: number;
}

/** Tells colleagues that this ticket is open here, and gives those who have it open too. */
export function useViewers(ticketId: string, isTyping: boolean): Viewer[] {
  const meId = useMe().id;
  const [viewers, setViewers] = useState<Record<string, Viewer>>({});
  const own = useRef<ViewingState>('left');
  const now = useNow(VIEWING_INTERVAL_MS);

  const report = useCallback(
    (state: ViewingState) => {
      if (AppState.currentState === 'background' && state !== 'left') return;
      api.post(`${ticketPath(ticketId)}/viewing`, { state }).catch(() => undefined);
    },
    [ticketId],
  );
  useFocusEffect(
    useCallback(() => {
      own.current = 'viewing';
      report('arrived');
      const timer = setInterval(() => report(own.current), VIEWING_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        report((own.current = 'left'));
      };
    }, [report]),
  );
  useEffect(() => {
    const state = isTyping ? 'typing' : 'viewing';
    if (own.current !== 'left' && own.current !== state) report((own.current = state));
  }, [isTyping, report]);

  // The others' answers to an arrival are lost if the socket was not yet open.
  useServerEvent('ready', () => own.current !== 'left' && report('arrived'));
  useServerEvent('ticket.viewing', ({ ticketId: id, employeeId, name, state }) => {
    if (id !== ticketId || employeeId === meId) return;
    setViewers((known) => ({ ...known, [employeeId]: { name, state, heardAt: Date.now() } }));
    if (state === 'arrived' && own.current !== 'left') report(own.current);
  });
  return Object.values(viewers).filter(
    ({ state, heardAt }) => state !== 'left' && now - heardAt < 2 * VIEWING_INTERVAL_MS,
  );
}
