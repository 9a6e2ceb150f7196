import type { VerificationStatus } from '@contact-center/contract/organization';
import { VerificationRequest, type Verification } from '@contact-center/contract/verification';
import { useState } from 'react';
import { api } from '@/api/client';
import { refresh, useRecord } from '@/api/queries';
import { useMe } from '@/api/session';
import { Button } from '@/components/Button';
import { Chip, type Tone } from '@/components/Chip';
import { FormSheet, TextField } from '@/components/form/Fields';
import { useForm } from '@/components/form/useForm';
import { Card, Column, Row } from '@/components/Layout';
import { Notice } from '@/components/States';
import { Text } from '@/components/Text';
import { useT } from './i18n';

const PATH = '/me/verification';

const TONES: Record<VerificationStatus, Tone> = {
  unverified: 'neutral',
  pending: 'attention',
  verified: 'success',
  rejected: 'danger',
};

function VerifySheet({ realName, onClose }: { realName: string; onClose: () => void }) {
  const t = useT();
  const form = useForm(VerificationRequest, { realName, idNumber: '' }, async (request) => {
    await api.post(PATH, request);
    await refresh(PATH);
    onClose();
  });
  return (
    <FormSheet form={form} title={t('verification')} submitLabel={t('submit')} onClose={onClose}>
      <Text variant="small">
        {t(useMe().role === 'admin' ? 'reviewedByOperator' : 'reviewedByAdmin')}
      </Text>
      <TextField form={form} name="realName" autoComplete="name" label={t('realName')} />
      <TextField
        form={form}
        name="idNumber"
        kind="literal"
        autoComplete="off"
        label={t('idNumber')}
      />
    </FormSheet>
  );
}

export function VerificationCard() {
  const t = useT();
  const verification = useRecord<Verification>(PATH).data;
  const [isOpen, setOpen] = useState(false);
  if (!verification) return null;
  const { status, realName, idNumber, reason } = verification;
  return (
    <Card>
      <Row>
        <Column grow gap="xs">
          <Row wrap>
            <Text variant="label">{t('verification')}</Text>
            <Chip label={t(status)} tone={TONES[status]} />
          </Row>
          {realName ? <Text variant="small">{`${realName} · ${idNumber}`}</Text> : null}
        </Column>
        {(status === 'unverified' || status === 'rejected') && (
          <Button label={t('verify')} onPress={() => setOpen(true)} />
        )}
      </Row>
      {status === 'rejected' && reason ? <Notice text={reason} /> : null}
      {isOpen && <VerifySheet realName={realName ?? ''} onClose={() => setOpen(false)} />}
    </Card>
  );
}
