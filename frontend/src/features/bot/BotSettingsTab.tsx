import {
  type BotSettings,
  BotSettingsChanges,
  type UnanswerableQuestion,
} from '@contact-center/contract/bot';
import { api } from '@/api/client';
import { useChannels } from '@/api/directory';
import { showDone } from '@/api/errors';
import { setRecord, useAction, useRecord, useWholeList } from '@/api/queries';
import { Button } from '@/components/Button';
import { useChannelName } from '@/components/ChannelIcon';
import { TextField } from '@/components/form/Fields';
import { Toggle } from '@/components/form/Inputs';
import { SaveSettings } from '@/components/form/SaveSettings';
import { useForm } from '@/components/form/useForm';
import { Card, Row, Section } from '@/components/Layout';
import { Pending } from '@/components/States';
import { Text } from '@/components/Text';
import { useCommonT } from '@/i18n/common';
import { useT } from './i18n';

const PATH = '/bot/settings';

function Voice({ settings }: { settings: BotSettings }) {
  const t = useT();
  const common = useCommonT();
  const form = useForm(BotSettingsChanges, settings, async (values) => {
    setRecord(PATH, await api.patch<BotSettings>(PATH, values));
    showDone(common('saved'));
  });
  return (
    <Card>
      <TextField form={form} name="name" label={t('name')} hint={t('builtInHint')} />
      <TextField
        form={form}
        name="greeting"
        multiline
        label={t('greeting')}
        hint={t('builtInHint')}
      />
      <SaveSettings form={form} name="bot" />
    </Card>
  );
}

function Channels() {
  const t = useT();
  const typeName = useChannelName();
  const channels = useChannels().filter(({ type }) => type !== 'voice');
  const { run } = useAction(
    ({ id, botEnabled }: { id: string; botEnabled: boolean }) =>
      api.patch(`/channels/${id}`, { botEnabled }),
    { refresh: ['/channels'] },
  );
  return (
    <Section title={t('channels')} hint={t('channelsHint')}>
      <Card gap="xs">
        {channels.map(({ id, name, type, botEnabled }) => (
          <Toggle
            key={id}
            label={name}
            hint={typeName(type)}
            value={botEnabled}
            onChange={(on) => run({ id, botEnabled: on })}
          />
        ))}
      </Card>
    </Section>
  );
}

function Unanswerable() {
  const t = useT();
  const { items } = useWholeList<UnanswerableQuestion>('/bot/unanswerable');
  const undo = useAction((id: string) => api.delete(`/bot/unanswerable/${id}`), {
    refresh: ['/bot'],
  });
  if (!items?.length) return null;
  return (
    <Section title={t('unanswerable')} hint={t('unanswerableHint')}>
      <Card gap="xs">
        {items.map(({ id, text }) => (
          <Row key={id}>
            <Text grow numberOfLines={2}>
              {text}
            </Text>
            <Button label={t('undo')} disabled={undo.busy} onPress={() => undo.run(id)} />
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function BotSettingsTab() {
  const settings = useRecord<BotSettings>(PATH, undefined, { cache: false });
  return (
    <>
      {settings.data ? <Voice settings={settings.data} /> : <Pending query={settings} />}
      <Channels />
      <Unanswerable />
    </>
  );
}
