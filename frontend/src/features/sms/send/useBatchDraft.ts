import type { SmsRecipient } from '@contact-center/contract/sms';
import { useState } from 'react';
import { newId } from '@/api/client';

interface Draft {
  /** New with every change, so that sending the same draft twice sends it once. */
  clientId: string;
  templateId?: string;
  recipients: SmsRecipient[];
}

export function useBatchDraft() {
  const [draft, setDraft] = useState<Draft>(() => ({ clientId: newId(), recipients: [] }));
  const change = (changes: Partial<Draft>) => setDraft({ ...draft, ...changes, clientId: newId() });
  return { ...draft, change };
}

export type BatchDraft = ReturnType<typeof useBatchDraft>;
