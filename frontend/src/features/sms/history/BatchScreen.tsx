import { SMS_STATUSES } from '@contact-center/contract/sms';
import type { SmsBatch, SmsMessage, SmsStatus } from '@contact-center/contract/sms';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { api } from '@/api/client';
import { useOnline } from '@/api/online';
import { useAction, useList, useRecord } from '@/api/queries';
import { Button } from '@/components/Button';
import { Confirm } from '@/components/Confirm';
import { Column } from '@/components/Layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Empty, Pending } from '@/components/States';
import { Tabs } from '@/components/Tabs';
import { useCommonT } from '@/i18n/common';
import { formatTime } from '@/i18n/time';
import { useT } from '../i18n';
import { SmsRow, useLiveSms } from './SmsRow';

function RetryButton({ batchId }: { batchId: string }) {
  const t = useT();
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const retry = useAction(() => api.post(`/sms/batches/${batchId}/retry`), {
    refresh: ['/sms'],
    onDone: close,
  });
  return (
    <>
      <Button label={t('retry')} disabled={!useOnline()} onPress={() => setAsking(true)} />
      {isAsking && (
        <Confirm
          kind="primary"
          title={t('retry')}
          message={t('retryHint')}
          action={t('send')}
          busy={retry.busy}
          onConfirm={retry.run}
          onClose={close}
        />
      )}
    </>
  );
}

export function BatchScreen() {
  const t = useT();
  const common = useCommonT();
  const batchId = useLocalSearchParams<{ id: string }>().id;
  const [filter, setFilter] = useState<SmsStatus | 'all'>('all');
  const query = useRecord<SmsBatch>(`/sms/batches/${batchId}`);
  const status = filter === 'all' ? undefined : filter;
  const list = useList<SmsMessage>('/sms/messages', { batchId, status });
  const batch = query.data;
  useLiveSms('/sms');
  return (
    <Screen
      title={batch ? (batch.templateName ?? t('single')) : t('title')}
      subtitle={batch && `${batch.senderName ?? t('afterHangup')} · ${formatTime(batch.createdAt)}`}
      back="/sms?tab=history"
      scroll={false}
      actions={
        batch?.simulated === false && batch.counts.failed > 0 && <RetryButton batchId={batchId} />
      }
    >
      {batch ? (
        <Column grow>
          <Tabs
            value={filter}
            onChange={setFilter}
            tabs={[
              { value: 'all', label: common('all'), count: batch.total },
              ...SMS_STATUSES.map((value) => ({
                value,
                label: t(value),
                count: batch.counts[value],
              })),
            ]}
          />
          <PagedList
            list={list}
            renderItem={(sms) => <SmsRow sms={sms} />}
            empty={<Empty title={common('noMatches')} />}
          />
        </Column>
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}
