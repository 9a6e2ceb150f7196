import type { ChannelTypeGuide } from '@contact-center/contract/channel-setup';
import type { Channel, ConnectionTest } from '@contact-center/contract/channels';
import { useState } from 'react';
import { api } from '@/api/client';
import { useAction } from '@/api/queries';
import { Button } from '@/components/Button';
import { ChannelIcon } from '@/components/ChannelIcon';
import { Card, Fact, Row } from '@/components/Layout';
import { Notice } from '@/components/States';
import { Text } from '@/components/Text';
import { formatTime } from '@/i18n/time';
import { ChannelForm } from './ChannelForm';
import { useT } from './i18n';
import { useDeliveryReason } from './i18n/delivery';
import { StatusChip } from './StatusChip';

export function ConnectionCard({ channel, guide }: { channel: Channel; guide: ChannelTypeGuide }) {
  const t = useT();
  const reason = useDeliveryReason();
  const { id, simulated, health } = channel;
  const [isEditing, setEditing] = useState(false);
  const [result, setResult] = useState<ConnectionTest>();
  const test = useAction(() => api.post<ConnectionTest>(`/channels/${id}/test`), {
    refresh: ['/channels'],
    onDone: setResult,
  });
  const edit = () => {
    setResult(undefined);
    setEditing(true);
  };
  return (
    <Card>
      <Row gap="md">
        <ChannelIcon type={channel.type} />
        <Text variant="heading" grow>
          {t('status')}
        </Text>
        <StatusChip channel={channel} />
      </Row>
      {simulated ? (
        <Text tone="muted">{t('simulatedHint')}</Text>
      ) : (
        <Fact label={t('lastMessage')}>
          {health?.lastMessageAt && formatTime(health.lastMessageAt)}
        </Fact>
      )}
      {health?.lastError && !result ? (
        <Fact label={t('lastError', { time: formatTime(health.lastErrorAt) })}>
          <Text selectable tone={health.down ? 'danger' : 'text'}>
            {reason(health.lastError)}
          </Text>
        </Fact>
      ) : null}
      {result && (
        <Notice
          tone={result.ok ? 'success' : 'danger'}
          text={result.ok ? t('testPassed', { account: result.account }) : reason(result.error)}
        />
      )}
      <Row wrap>
        {guide.canTest && !simulated && (
          <Button kind="primary" label={t('test')} busy={test.busy} onPress={test.run} />
        )}
        <Button
          kind={simulated ? 'primary' : 'secondary'}
          label={t(simulated ? 'connect' : 'editSettings')}
          onPress={edit}
        />
      </Row>
      {isEditing && <ChannelForm {...{ channel, guide }} onClose={() => setEditing(false)} />}
    </Card>
  );
}
