import type { SmsBatchResult } from '@contact-center/contract/sms';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCommonT } from '@/i18n/common';
import { useT } from '../i18n';
import { useSmsReason } from '../i18n/reasons';

interface ResultSheetProps {
  result: SmsBatchResult;
  onHistory: () => void;
  onClose: () => void;
}

export function ResultSheet({ result: { results }, onHistory, onClose }: ResultSheetProps) {
  const t = useT();
  const common = useCommonT();
  const reasonOf = useSmsReason();
  const refused = results.filter(({ status }) => status !== 'queued');
  const errors = [...new Set(refused.map(({ error = '' }) => error))];
  return (
    <Sheet
      title={t('queuedCount', { count: results.length - refused.length })}
      onClose={onClose}
      footer={
        <>
          <Button label={common('done')} onPress={onClose} />
          <Button kind="primary" label={t('toHistory')} onPress={onHistory} />
        </>
      }
    >
      <Text tone="muted">
        {refused.length > 0 ? t('notSent', { count: refused.length }) : t('allQueued')}
      </Text>
      {errors.map((reason) => (
        <Column key={reason} gap="xs">
          <Text variant="label" tone="danger">
            {reasonOf(reason)}
          </Text>
          <Text selectable>
            {refused.flatMap(({ number, error }) => (error === reason ? [number] : [])).join('\n')}
          </Text>
        </Column>
      ))}
    </Sheet>
  );
}
