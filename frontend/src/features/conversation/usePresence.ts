import type { PresenceState } from '@contact-center/contract/conversation-actions';
import { useEffect, useRef, useState } from 'react';
import { useMe } from '@/api/session';
import { useServerEvent, useSocketIsLive } from '@/realtime/hooks';
import { realtime } from '@/realtime/realtime';

const VIEWING_EVERY_MS = 20_000;
const VIEWING_LASTS_MS = 45_000;
const TYPING_EVERY_MS = 3000;
const TYPING_LASTS_MS = 6000;

const signal = (conversationId: string, state: PresenceState) =>
  realtime.send('conversation.presence', { conversationId, state });

/** Names that leave by themselves unless they are shown again in time. */
function usePassingNames(lastsMs: number) {
  const [shown, setShown] = useState<{ id: string; name: string; until: number }[]>([]);
  useEffect(() => {
    const [first] = shown;
    if (!first) return;
    const timer = setTimeout(
      () => setShown((all) => all.filter((one) => one !== first)),
      first.until - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [shown]);
  const hide = (id: string) => setShown((all) => all.filter((one) => one.id !== id));
  const show = (id: string, name: string) => {
    hide(id);
    setShown((all) => [...all, { id, name, until: Date.now() + lastsMs }]);
  };
  return { names: shown.map(({ name }) => name).sort(), show, hide };
}

/** Tells the team that this conversation is in view, and gives who else views it or types in it. */
export function usePresence(id: string, customerName: string, isWatching: boolean) {
  const me = useMe();
  const isPresent = useSocketIsLive() && isWatching;
  const viewers = usePassingNames(VIEWING_LASTS_MS);
  const typists = usePassingNames(TYPING_LASTS_MS);
  useEffect(() => {
    if (!isPresent) return;
    signal(id, 'arrived');
    const timer = setInterval(() => signal(id, 'viewing'), VIEWING_EVERY_MS);
    return () => {
      clearInterval(timer);
      signal(id, 'left');
    };
  }, [id, isPresent]);

  useServerEvent('conversation.presence', ({ conversationId, employeeId, name, state }) => {
    if (conversationId !== id || employeeId === me.id) return;
    if (state === 'left') return [viewers, typists].forEach(({ hide }) => hide(employeeId));
    viewers.show(employeeId, name);
    if (state === 'replying' || state === 'noting') typists.show(employeeId, name);
    if (state === 'arrived' && isPresent) signal(id, 'viewing');
  });
  useServerEvent('conversation.typing', ({ conversationId }) => {
    if (conversationId === id) typists.show('customer', customerName);
  });
  useServerEvent('message.new', ({ conversationId, authorId, sender }) => {
    if (conversationId === id) typists.hide(authorId ?? sender);
  });
  return { viewers: viewers.names, typists: typists.names };
}

/** Call the result on each keystroke. */
export function useTypingSignal(id: string): (isNote: boolean) => void {
  const sentAt = useRef(0);
  return (isNote) => {
    if (Date.now() - sentAt.current < TYPING_EVERY_MS) return;
    sentAt.current = Date.now();
    signal(id, isNote ? 'noting' : 'replying');
  };
}
