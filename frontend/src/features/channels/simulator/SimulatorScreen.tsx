import { CHAT_CHANNEL_TYPES } from '@contact-center/contract/channel-types';
import { MAX_MESSAGE_LENGTH } from '@contact-center/contract/messages';
import { router, useLocalSearchParams } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { newId } from '@/api/client';
import { useChannels } from '@/api/directory';
import { Button, IconButton } from '@/components/Button';
import { useChannelName } from '@/components/ChannelIcon';
import { Chip } from '@/components/Chip';
import { Input } from '@/components/form/Inputs';
import { Select, type Option } from '@/components/form/Select';
import { Column, Row } from '@/components/Layout';
import { RoleGate, Screen } from '@/components/Screen';
import { space } from '@/theme';
import { CHANNELS_TAB } from '../channel-data';
import { useT } from '../i18n';
import { Bubbles } from './Bubbles';
import { useSimulation, type Player } from './useSimulation';

type Place = Option<string> & Omit<Player, 'personId'>;

/** Every channel, and every type that has none yet. */
function usePlaces(): Place[] {
  const t = useT();
  const typeName = useChannelName();
  const channels = useChannels();
  return CHAT_CHANNEL_TYPES.flatMap<Place>((type) => {
    const own = channels.filter((channel) => channel.type === type);
    const missing = { value: type, type, label: t('notConnected', { type: typeName(type) }) };
    return own.length > 0
      ? own.map(({ id, name }) => ({ value: id, type, label: name, channelId: id }))
      : [missing];
  });
}

function Simulator() {
  const t = useT();
  const places = usePlaces();
  const [chosen, choose] = useState(useLocalSearchParams<{ channelId?: string }>().channelId);
  const place = places.find(({ value, type }) => value === chosen || type === chosen) ?? places[0];
  const [personId, setPersonId] = useState(newId);
  const [draft, setDraft] = useState('');
  const player = { type: place?.type ?? 'web', channelId: place?.channelId, personId };
  const { chat, say } = useSimulation(player, choose);
  const { conversation, bubbles = [] } = chat ?? {};

  const canSend = draft.trim() !== '' && !say.busy;
  const send = () => {
    const onSent = () => setDraft((typed) => (typed === draft ? '' : typed));
    if (canSend) say.run({ body: draft, onSent });
  };
  const restart = (
    <IconButton icon={RotateCcw} label={t('newCustomer')} onPress={() => setPersonId(newId())} />
  );
  return (
    <Screen
      title={t('simulator')}
      subtitle={t('simulatorHint')}
      back={CHANNELS_TAB}
      actions={restart}
      scroll={false}
    >
      <Select label={t('channel')} options={places} value={place?.value} onChange={choose} />
      {conversation && (
        <Row justify="space-between">
          <Chip
            label={t(`state_${conversation.state}`)}
            tone={conversation.state === 'bot' ? 'bot' : 'neutral'}
          />
          <Button
            label={t('openConversation')}
            onPress={() => router.push(`/inbox/${conversation.id}`)}
          />
        </Row>
      )}
      <Bubbles
        bubbles={bubbles}
        onChoose={({ id, label }) => say.run({ body: label, buttonId: id })}
      />
      <Row align="flex-end" style={{ paddingBottom: space.lg }}>
        <Column grow>
          <Input
            label={t('asCustomer')}
            value={draft}
            maxLength={MAX_MESSAGE_LENGTH}
            onChangeText={setDraft}
            onSubmitEditing={send}
            submitBehavior="submit"
            blurOnSubmit={false}
          />
        </Column>
        <IconButton
          kind="primary"
          icon={SendHorizontal}
          label={t('send')}
          disabled={!canSend}
          onPress={send}
        />
      </Row>
    </Screen>
  );
}

export function SimulatorScreen() {
  return (
    <RoleGate atLeast="admin">
      <Simulator />
    </RoleGate>
  );
}
