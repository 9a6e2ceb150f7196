import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { defineTexts } from '@/i18n';
import { outbox } from './app-outbox';
import type { OutboxItem } from './outbox-types';

const { useT } = defineTexts(
  'outbox',
  { sending: 'Sending', failed: 'Failed', retry: 'Retry', discard: 'Discard' },
  { sending: '发送中', failed: '发送失败', retry: '重试', discard: '放弃' },
);

/** Goes under a write that the server does not have yet. */
export function SendState({ item }: { item: OutboxItem }) {
  const t = useT();
  if (item.state === 'sending') return <Text variant="tiny">{t('sending')}</Text>;
  return (
    <Column gap="xs" align="flex-end">
      <Text variant="small" tone="danger" role="alert">
        {[t('failed'), item.error].filter(Boolean).join(': ')}
      </Text>
      <Row>
        <Button label={t('discard')} onPress={() => outbox.remove(item.id)} />
        <Button kind="primary" label={t('retry')} onPress={() => outbox.retry(item.id)} />
      </Row>
    </Column>
  );
}
