import type { Channel, ChannelChanges } from '@contact-center/contract/channels';
import { router, useLocalSearchParams } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { api } from '@/api/client';
import { asOptions, useDepartments } from '@/api/directory';
import { setRecord, useAction, useRecord } from '@/api/queries';
import { Button } from '@/components/Button';
import { useChannelName } from '@/components/ChannelIcon';
import { Confirm } from '@/components/Confirm';
import { Toggle } from '@/components/form/Inputs';
import { Select } from '@/components/form/Select';
import { Card, Row } from '@/components/Layout';
import { goBack, RoleGate, Screen } from '@/components/Screen';
import { Pending } from '@/components/States';
import { Text } from '@/components/Text';
import { WidgetCard } from '@/features/widget-settings/WidgetCard';
import { useCommonT } from '@/i18n/common';
import { CHANNELS_TAB, useGuides } from './channel-data';
import { ConnectionCard } from './ConnectionCard';
import { useT } from './i18n';
import { SetupCard } from './SetupCard';

function HandlingCard({ channel }: { channel: Channel }) {
  const t = useT();
  const path = `/channels/${channel.id}`;
  const departments = [{ value: null, label: t('everyone') }, ...asOptions(useDepartments())];
  const { run: change } = useAction(
    (changes: ChannelChanges) => api.patch<Channel>(path, changes),
    {
      refresh: ['/channels'],
      done: useCommonT()('saved'),
      onDone: (saved) => setRecord(path, saved),
    },
  );
  return (
    <Card>
      <Text variant="heading">{t('handling')}</Text>
      <Toggle
        label={t('enabled')}
        hint={t('enabledHint')}
        value={channel.enabled}
        onChange={(enabled) => change({ enabled })}
      />
      <Toggle
        label={t('botEnabled')}
        value={channel.botEnabled}
        onChange={(botEnabled) => change({ botEnabled })}
      />
      <Select
        label={t('department')}
        options={departments}
        value={channel.departmentId}
        onChange={(departmentId) => change({ departmentId })}
      />
    </Card>
  );
}

function ChannelActions({ channel: { id, name } }: { channel: Channel }) {
  const t = useT();
  const common = useCommonT();
  const [isAsking, setAsking] = useState(false);
  const remove = useAction(() => api.delete(`/channels/${id}`), {
    refresh: ['/channels'],
    onDone: () => goBack(CHANNELS_TAB),
  });
  const simulate = () => router.push({ pathname: '/simulator', params: { channelId: id } });
  return (
    <Row wrap justify="space-between">
      <Button icon={FlaskConical} label={t('tryIt')} onPress={simulate} />
      <Button kind="danger" label={t('deleteChannel')} onPress={() => setAsking(true)} />
      {isAsking && (
        <Confirm
          title={t('deleteTitle', { name })}
          action={common('delete')}
          busy={remove.busy}
          onConfirm={remove.run}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
}

function ChannelDetails({ id }: { id: string }) {
  const t = useT();
  const typeName = useChannelName();
  const query = useRecord<Channel>(`/channels/${id}`);
  const guides = useGuides();
  const channel = query.data;
  const guide = guides.items?.find(({ type }) => type === channel?.type);
  return (
    <Screen
      title={channel?.name ?? t('channel')}
      subtitle={channel && typeName(channel.type)}
      back={CHANNELS_TAB}
    >
      {channel && guides.items ? (
        <>
          <WidgetCard channel={channel} />
          {guide && <ConnectionCard {...{ channel, guide }} />}
          {guide && !channel.simulated && <SetupCard {...{ channel, guide }} />}
          <HandlingCard channel={channel} />
          <ChannelActions channel={channel} />
        </>
      ) : (
        <Pending query={channel ? guides : query} />
      )}
    </Screen>
  );
}

export function ChannelScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGate atLeast="admin">
      <ChannelDetails id={id} />
    </RoleGate>
  );
}
