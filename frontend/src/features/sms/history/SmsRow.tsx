import type { SmsMessage, SmsStatus } from '@contact-center/contract/sms';
import { useEffect } from 'react';
import { auditTime } from 'rxjs';
import { refresh } from '@/api/queries';
import { Chip, type Tone } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { Text } from '@/components/Text';
import { useCommonT } from '@/i18n/common';
import { formatTime } from '@/i18n/time';
import { realtime } from '@/realtime/realtime';
import { useT } from '../i18n';
import { useSmsReason } from '../i18n/reasons';

const REFRESH_MS = 1000;

export const STATUS_TONES: Record<SmsStatus, Tone> = {
  queued: 'neutral',
  sent: 'neutral',
  delivered: 'success',
  failed: 'danger',
};

/** Refetches what is shown under this path as statuses change, at most once a second. */
export function useLiveSms(path: string): void {
  useEffect(() => {
    const changes = realtime.on('sms.updated').pipe(auditTime(REFRESH_MS));
    const subscription = changes.subscribe(() => void refresh(path));
    return () => subscription.unsubscribe();
  }, [path]);
}

export function SmsRow({ sms }: { sms: SmsMessage }) {
  const t = useT();
  const common = useCommonT();
  const reasonOf = useSmsReason();
  const details = [sms.toName && sms.toNumber, formatTime(sms.sentAt ?? sms.createdAt)];
  return (
    <RowCard
      title={sms.toName ?? sms.toNumber}
      trailing={<Chip tone={STATUS_TONES[sms.status]} label={t(sms.status)} />}
    >
      <Text selectable>{sms.renderedBody}</Text>
      {sms.error ? (
        <Text variant="small" tone="danger">
          {reasonOf(sms.error)}
        </Text>
      ) : null}
      <Row wrap gap="sm">
        <Text variant="small">{details.filter(Boolean).join(' · ')}</Text>
        {sms.simulated && <Chip tone="attention" label={common('simulated')} />}
      </Row>
    </RowCard>
  );
}
