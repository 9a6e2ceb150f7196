import {
  VerificationVerdict,
  type PendingVerification,
} from '@contact-center/contract/verification';
import { useState } from 'react';
import { api } from '@/api/client';
import { refresh, useList } from '@/api/queries';
import { Button } from '@/components/Button';
import { FormFailure, TextField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Fact, Section } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatTime } from '@/i18n/time';
import { useT } from './i18n';

function ReviewSheet({ request, onClose }: { request: PendingVerification; onClose: () => void }) {
  const t = useT();
  const form = useForm(VerificationVerdict, { approved: false, reason: '' }, async (verdict) => {
    await api.post(`/verifications/${request.employeeId}`, verdict);
    await refresh('/verifications');
    onClose();
  });
  const decide = (approved: boolean) => () => {
    form.setValue('approved', approved);
    form.submit();
  };
  const footer = (
    <>
      <Button kind="danger" label={t('reject')} disabled={form.busy} onPress={decide(false)} />
      <Button kind="primary" label={t('approve')} disabled={form.busy} onPress={decide(true)} />
    </>
  );
  return (
    <Sheet title={request.name} footer={footer} onClose={onClose}>
      <Fact label={t('realName')}>{request.realName}</Fact>
      <Fact label={t('idNumber')}>{request.idNumber}</Fact>
      <TextField form={form} name="reason" multiline label={t('reason')} hint={t('reasonHint')} />
      <FormFailure form={form} />
    </Sheet>
  );
}

export function VerificationReviews() {
  const t = useT();
  // These hold whole ID numbers, which must not be stored on the device.
  const requests = useList<PendingVerification>('/verifications', undefined, {
    cache: false,
  }).items;
  const [open, setOpen] = useState<PendingVerification>();
  if (!requests?.length) return null;
  return (
    <Section title={t('toReview')}>
      {requests.map((request) => (
        <RowCard
          key={request.employeeId}
          title={request.name}
          subtitle={request.email}
          trailing={<Text variant="tiny">{formatTime(request.submittedAt)}</Text>}
          onPress={() => setOpen(request)}
        />
      ))}
      {open && <ReviewSheet request={open} onClose={() => setOpen(undefined)} />}
    </Section>
  );
}
