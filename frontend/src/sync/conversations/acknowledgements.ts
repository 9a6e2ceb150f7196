import type { Outbox } from '../outbox';
import type { ConversationCache } from './cache';

/** A message that shows up in its thread was stored, even if the answer to its send was lost. */
export function settleFromThreads(outbox: Outbox, cache: ConversationCache): () => void {
  return cache.store.subscribe(({ threads }, before) => {
    if (threads === before.threads) return;
    for (const { id, lane } of outbox.store.getState().items) {
      if (threads[lane]?.messages.some(({ clientId }) => clientId === id)) outbox.remove(id);
    }
  });
}
