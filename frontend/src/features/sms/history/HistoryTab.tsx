import { SMS_STATUSES, type SmsBatch } from '@contact-center/contract/sms';
import { router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useList } from '@/api/queries';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { RowCard } from '@/components/RowCard';
import { Empty } from '@/components/States';
import { Text } from '@/components/Text';
import { useCommonT } from '@/i18n/common';
import { formatTime } from '@/i18n/time';
import { useT } from '../i18n';
import { STATUS_TONES, useLiveSms } from './SmsRow';

function BatchRow({ batch }: { batch: SmsBatch }) {
  const t = useT();
  const common = useCommonT();
  const by = batch.kind === 'hangup' ? t('afterHangup') : batch.senderName;
  return (
    <RowCard
      title={batch.templateName ?? t('single')}
      subtitle={batch.body}
      trailing={<Text variant="small">{formatTime(batch.createdAt)}</Text>}
      onPress={() => router.push(`/sms/${batch.id}`)}
    >
      <Row wrap gap="xs">
        <Text variant="small">{`${t('messages', { count: batch.total })} · ${by} `}</Text>
        {SMS_STATUSES.filter((status) => batch.counts[status] > 0).map((status) => (
          <Chip
            key={status}
            tone={STATUS_TONES[status]}
            label={`${t(status)} ${batch.counts[status]}`}
          />
        ))}
        {batch.simulated && <Chip tone="attention" label={common('simulated')} />}
      </Row>
    </RowCard>
  );
}

export function HistoryTab({ onSend }: { onSend: () => void }) {
  const t = useT();
  useLiveSms('/sms/batches');
  return (
    <PagedList
      list={useList<SmsBatch>('/sms/batches')}
      renderItem={(batch) => <BatchRow batch={batch} />}
      empty={
        <Empty icon={MessageSquareText} title={t('noHistory')}>
          <Button kind="primary" label={t('sendSms')} onPress={onSend} />
        </Empty>
      }
    />
  );
}
