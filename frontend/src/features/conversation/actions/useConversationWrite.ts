import type { Conversation } from '@contact-center/contract/conversations';
import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { useOnline } from '@/api/online';
import { useAction } from '@/api/queries';
import { outbox } from '@/sync/app-outbox';
import { useConversationSync } from '@/sync/useLiveSync';
import { t } from '../i18n';

const PATIENCE_MS = 5000;

/** Whoever gives a conversation up can no longer reply, so their queued replies go first. */
export async function letRepliesGo(ids: string[]): Promise<void> {
  const queued = outbox.store
    .getState()
    .items.filter(({ lane, state }) => state === 'sending' && ids.includes(lane));
  if (queued.length === 0 || !useOnline.getState()) return;
  const haveGone = () =>
    !outbox.store.getState().items.some(({ id }) => queued.some((item) => item.id === id));
  await new Promise<void>((resolve) => {
    const finish = () => {
      stop();
      clearTimeout(timer);
      resolve();
    };
    const stop = outbox.store.subscribe(() => haveGone() && finish());
    const timer = setTimeout(finish, PATIENCE_MS);
  });
  if (!haveGone()) throw new ApiError(409, { code: 'unsent_first', message: t('unsentFirst') });
}

type Verb =
  | 'accept'
  | 'take-over'
  | 'reopen'
  | 'close'
  | 'release'
  | 'return-to-bot'
  | 'snooze'
  | 'wake'
  | 'block'
  | 'unblock';

/** `run({verb})` changes the conversation and shows the result; a refusal shows the server's words. */
export function useConversationWrite(id: string, onDone?: () => void) {
  const sync = useConversationSync();
  return useAction(
    async ({ verb, body }: { verb: Verb; body?: object }) => {
      await letRepliesGo([id]);
      try {
        sync.receiveConversation(
          await api.post<Conversation>(`/conversations/${id}/${verb}`, body),
        );
      } catch (error) {
        // A lost race means that this copy was behind.
        void sync.threads.refresh(id);
        throw error;
      }
    },
    { onDone },
  );
}
