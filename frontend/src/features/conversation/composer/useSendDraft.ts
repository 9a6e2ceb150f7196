import type { EmailOptions } from '@contact-center/contract/messages';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef } from 'react';
import { Platform } from 'react-native';
import { useEmployees } from '@/api/directory';
import { showError } from '@/api/errors';
import { mentionedIn } from '@/features/compose/triggers';
import { changeDraft, draftOf } from '@/sync/drafts';
import { queueMessage } from '@/sync/live-sync';
import { t } from '../i18n';

/** Moves the draft to the outbox, and clears it only once the outbox has it on disk. */
export function useSendDraft(conversationId: string) {
  const employees = useEmployees();
  const isQueueing = useRef(false);
  return async (isNote: boolean, email?: EmailOptions): Promise<boolean> => {
    const { text, files, quote: chosen } = draftOf(conversationId);
    const body = text.trim();
    if (isQueueing.current || (!body && files.length === 0)) return false;
    const quote = isNote || !chosen?.private ? chosen : undefined;
    const audience = isNote
      ? { private: true, mentionIds: mentionedIn(body, employees) }
      : { email };
    const message = { body, quoteId: quote?.id, ...audience };
    isQueueing.current = true;
    try {
      await queueMessage(
        conversationId,
        { conversationId, message, quoteExcerpt: quote?.excerpt },
        files,
      );
    } catch {
      showError(t('notStored'));
      return false;
    } finally {
      isQueueing.current = false;
    }
    const typedSince = draftOf(conversationId).text.slice(text.length);
    changeDraft(conversationId, { text: typedSince, files: [], quote: undefined });
    if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
    return true;
  };
}
