import type { OwnCall } from '@contact-center/contract/calls';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { api } from '@/api/client';
import { useAction } from '@/api/queries';
import { Button } from '@/components/Button';
import { Input } from '@/components/form/Inputs';
import { Sheet } from '@/components/Sheet';
import { useCommonT } from '@/i18n/common';
import { formatClock, useNow } from '@/i18n/time';
import { useT } from './i18n';
import { Party } from './Party';
import { learn, partyOf, usePhone } from './phone';

const DRAFT_PAUSE_MS = 800;

export function WrapUpSheet({ call }: { call: OwnCall }) {
  const t = useT();
  const common = useCommonT();
  const now = useNow(1000);
  const [note, setNote] = useState(call.wrapUpNote);
  const path = `/calls/${call.id}/wrap-up`;

  // The draft is sent even if the next call takes this sheet's place.
  const draftTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const type = (text: string) => {
    setNote(text);
    clearTimeout(draftTimer.current);
    const keep = () =>
      api.put<OwnCall>(path, { note: text, draft: true }).then(learn, () => undefined);
    draftTimer.current = setTimeout(() => void keep(), DRAFT_PAUSE_MS);
  };

  const save = useAction(
    async (thenOpenTicket: boolean) => {
      clearTimeout(draftTimer.current);
      learn(await api.put<OwnCall>(path, { note }));
      usePhone.setState({ wrappingUpId: undefined });
      if (!thenOpenTicket) return;
      const title = t('ticketTitle', { name: partyOf(call) });
      router.push({
        pathname: '/tickets/new',
        params: {
          title,
          description: note,
          ...(call.customerId && { customerId: call.customerId }),
        },
      });
    },
    { refresh: ['/calls'] },
  );
  const footer = (
    <>
      <Button label={t('openTicket')} disabled={save.busy} onPress={() => save.run(true)} />
      <Button
        kind="primary"
        label={common('save')}
        busy={save.busy}
        onPress={() => save.run(false)}
      />
    </>
  );
  const hint = call.wrapUpUntil
    ? t('wrapUpLeft', { time: formatClock((Date.parse(call.wrapUpUntil) - now) / 1000) })
    : t('wrapUpOver');
  return (
    <Sheet
      title={t('wrapUp')}
      footer={footer}
      onClose={() => usePhone.setState({ wrappingUpId: undefined })}
    >
      <Party call={call} state={formatClock(call.durationSec)} />
      <Input
        label={t('note')}
        hint={hint}
        multiline
        maxLength={5000}
        value={note}
        onChangeText={type}
      />
    </Sheet>
  );
}
