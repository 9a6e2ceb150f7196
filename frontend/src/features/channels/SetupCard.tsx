import type { ChannelTypeGuide } from '@contact-center/contract/channel-setup';
import type { Channel } from '@contact-center/contract/channels';
import { useEffect, useState } from 'react';
import { api } from '@/api/client';
import { useAction } from '@/api/queries';
import { Button } from '@/components/Button';
import { Confirm } from '@/components/Confirm';
import { Card, Fact, Row } from '@/components/Layout';
import { Notice } from '@/components/States';
import { Text } from '@/components/Text';
import { afterSaving, useGenerated } from './channel-data';
import { Copyable } from './Copyable';
import { useT, useWording } from './i18n';
import { Steps } from './Steps';

function GeneratedSecrets({ id, generated }: { id: string } & Pick<ChannelTypeGuide, 'generated'>) {
  const t = useT();
  const word = useWording();
  const values = useGenerated((shown) => (shown.channelId === id ? shown.values : undefined));
  useEffect(() => () => useGenerated.setState({}, true), []);
  const [isAsking, setAsking] = useState(false);
  const regenerate = useAction(
    async () => afterSaving(await api.post<Channel>(`/channels/${id}/regenerate`)),
    { onDone: () => setAsking(false) },
  );
  if (values) {
    return (
      <>
        {generated.map(({ name, label }) => (
          <Copyable key={name} label={word(label)} value={values[name] ?? ''} />
        ))}
        <Notice text={t('shownOnce')} />
      </>
    );
  }
  return (
    <Row wrap justify="space-between">
      <Fact label={generated.map(({ label }) => word(label)).join(', ')}>{t('hidden')}</Fact>
      <Button label={t('regenerate')} onPress={() => setAsking(true)} />
      {isAsking && (
        <Confirm
          title={t('regenerateTitle')}
          message={t('regenerateHint')}
          action={t('regenerate')}
          busy={regenerate.busy}
          onConfirm={regenerate.run}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
}

/** What is left to do at the provider, with the values to paste there. */
export function SetupCard({ channel, guide }: { channel: Channel; guide: ChannelTypeGuide }) {
  const t = useT();
  const { id, webhookUrl } = channel;
  if (guide.after.length + guide.generated.length === 0) return null;
  return (
    <Card gap="lg">
      {guide.after.length > 0 && (
        <>
          <Text variant="heading">{t(channel.health?.lastMessageAt ? 'setUp' : 'after')}</Text>
          <Steps steps={guide.after} />
        </>
      )}
      {webhookUrl ? <Copyable label={t('webhookAddress')} value={webhookUrl} /> : null}
      {webhookUrl?.startsWith('http:') && <Notice text={t('notPublic')} />}
      {guide.generated.length > 0 && <GeneratedSecrets id={id} generated={guide.generated} />}
    </Card>
  );
}
