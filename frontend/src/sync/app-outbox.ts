import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { newId } from '@/api/client';
import { ApiError, errorText } from '@/api/errors';
import { fileVault } from '@/platform/file-vault';
import { causeOf } from './failures';
import { Outbox } from './outbox';
import type { OutboxItem } from './outbox-types';
import { uploadFile } from './upload';

const PAUSE_PER_TRY_MS = 1500;

/** Register a kind in a module that loads at start-up, or its items wait until it does. */
export const outbox = new Outbox({
  storage: AsyncStorage,
  upload: uploadFile,
  forgetFile: ({ id }) => fileVault.forget(id),
  describeFailure: (error) => ({
    cause: causeOf(error instanceof ApiError ? error.status : 0),
    message: errorText(error),
  }),
  newId,
  now: Date.now,
  pause: (tries) => new Promise((resolve) => setTimeout(resolve, (tries || 1) * PAUSE_PER_TRY_MS)),
});

export function useOutboxItems<Payload>(kind: string, lane?: string): OutboxItem<Payload>[] {
  return useStore(
    outbox.store,
    useShallow(({ items }) =>
      items.filter((item) => item.kind === kind && (lane === undefined || item.lane === lane)),
    ),
  ) as OutboxItem<Payload>[];
}

/** From 0 to 1, while the file is on its way. */
export const useUploadProgress = (fileId: string): number | undefined =>
  useStore(outbox.store, ({ progress }) => progress[fileId]);
