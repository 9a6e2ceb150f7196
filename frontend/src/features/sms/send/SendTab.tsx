import { MAX_BATCH_RECIPIENTS } from '@contact-center/contract/sms';
import type { SmsBatchResult, SmsTemplate } from '@contact-center/contract/sms';
import { impactAsync } from 'expo-haptics';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { api } from '@/api/client';
import { useOnline } from '@/api/online';
import { useAction, useWholeList } from '@/api/queries';
import { Button } from '@/components/Button';
import { Select } from '@/components/form/Select';
import { Column } from '@/components/Layout';
import { Empty, Notice, Pending } from '@/components/States';
import { space } from '@/theme';
import { useT } from '../i18n';
import { OfflineNotice, ScrollingTab, SimulatedNotice } from '../parts';
import { MissingVariables, Preview } from './Preview';
import { RecipientsCard } from './RecipientsCard';
import { ResultSheet } from './ResultSheet';
import type { BatchDraft } from './useBatchDraft';

interface SendTabProps {
  draft: BatchDraft;
  onShow: (tab: 'history' | 'templates') => void;
}

export function SendTab({ draft, onShow }: SendTabProps) {
  const t = useT();
  const isOnline = useOnline();
  const templates = useWholeList<SmsTemplate>('/sms/templates');
  const [result, setResult] = useState<SmsBatchResult>();
  const { clientId, templateId, recipients } = draft;
  const send = useAction(
    () => api.post<SmsBatchResult>('/sms/batches', { clientId, templateId, recipients }),
    {
      refresh: ['/sms'],
      onDone: (answer) => {
        void impactAsync();
        draft.change({ recipients: [] });
        setResult(answer);
      },
    },
  );

  if (!templates.items) return <Pending query={templates} />;
  if (templates.items.length === 0) {
    return (
      <Empty icon={FileText} title={t('noTemplates')} hint={t('noTemplatesHint')}>
        <Button kind="primary" label={t('toTemplates')} onPress={() => onShow('templates')} />
      </Empty>
    );
  }
  const template = templates.items.find(({ id }) => id === templateId);
  const count = recipients.length;
  return (
    <Column grow>
      <ScrollingTab>
        <SimulatedNotice />
        <Select
          label={t('template')}
          value={template?.id}
          onChange={(id) => draft.change({ templateId: id })}
          options={templates.items.map(({ id, name, approved }) => ({
            value: id,
            label: approved ? name : t('awaiting', { name }),
          }))}
        />
        {template?.approved === false && <Notice tone="danger" text={t('notApproved')} />}
        <RecipientsCard
          recipients={recipients}
          onChange={(next) => draft.change({ recipients: next })}
        />
        {template && <Preview body={template.body} recipients={recipients} />}
      </ScrollingTab>
      <Column gap="sm" style={{ paddingBottom: space.lg }}>
        {count > MAX_BATCH_RECIPIENTS && (
          <Notice text={t('tooMany', { max: MAX_BATCH_RECIPIENTS })} />
        )}
        {template && <MissingVariables body={template.body} recipients={recipients} />}
        <OfflineNotice />
        <Button
          kind="primary"
          icon={Send}
          label={count > 0 ? t('sendTo', { count }) : t('send')}
          disabled={!isOnline || !template?.approved || count === 0}
          busy={send.busy}
          onPress={send.run}
        />
      </Column>
      {result && (
        <ResultSheet
          result={result}
          onHistory={() => onShow('history')}
          onClose={() => setResult(undefined)}
        />
      )}
    </Column>
  );
}
