import type { ChannelTypeGuide } from '@contact-center/contract/channel-setup';
import type { Channel } from '@contact-center/contract/channels';
import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useDepartments } from '@/api/directory';
import { useWholeList } from '@/api/queries';
import { Button } from '@/components/Button';
import { ChannelIcon, useChannelName } from '@/components/ChannelIcon';
import { Column, Row, Section } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { Sheet } from '@/components/Sheet';
import { Empty, Pending } from '@/components/States';
import { formatTime } from '@/i18n/time';
import { useGuides } from './channel-data';
import { ChannelForm } from './ChannelForm';
import { useT, useWording } from './i18n';
import { StatusChip } from './StatusChip';

function AddChannel({ onClose }: { onClose: () => void }) {
  const t = useT();
  const word = useWording();
  const typeName = useChannelName();
  const guides = useGuides();
  const [chosen, choose] = useState<ChannelTypeGuide>();
  if (chosen) return <ChannelForm guide={chosen} onClose={onClose} />;
  return (
    <Sheet title={t('addChannel')} onClose={onClose}>
      <Column gap="sm">
        {guides.items?.map((guide) => (
          <RowCard
            key={guide.type}
            leading={<ChannelIcon type={guide.type} />}
            title={typeName(guide.type)}
            subtitle={word(guide.summary)}
            onPress={() => choose(guide)}
          />
        )) ?? <Pending query={guides} />}
      </Column>
    </Sheet>
  );
}

function ChannelRow({ channel }: { channel: Channel }) {
  const t = useT();
  const typeName = useChannelName()(channel.type);
  const department = useDepartments().find(({ id }) => id === channel.departmentId);
  const time = channel.health?.lastMessageAt;
  const facts = [
    typeName !== channel.name && typeName,
    department?.name,
    time && t('lastMessageAt', { time: formatTime(time) }),
  ];
  return (
    <RowCard
      leading={<ChannelIcon type={channel.type} />}
      title={channel.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={<StatusChip channel={channel} />}
      onPress={() => router.push(`/channels/${channel.id}`)}
    />
  );
}

/** The chat channels, for a screen that scrolls. */
export function ChannelList() {
  const t = useT();
  const list = useWholeList<Channel>('/channels');
  const channels = list.items?.filter(({ type }) => type !== 'voice');
  const [isAdding, setAdding] = useState(false);
  return (
    <Section title={t('channels')} hint={t('channelsHint')}>
      <Row wrap>
        <Button
          kind="primary"
          icon={Plus}
          label={t('addChannel')}
          onPress={() => setAdding(true)}
        />
        <Button
          icon={FlaskConical}
          label={t('simulator')}
          onPress={() => router.push('/simulator')}
        />
      </Row>
      {channels?.map((channel) => <ChannelRow key={channel.id} channel={channel} />) ?? (
        <Pending query={list} />
      )}
      {channels?.length === 0 && <Empty title={t('noChannels')} />}
      {isAdding && <AddChannel onClose={() => setAdding(false)} />}
    </Section>
  );
}
