import { router, useLocalSearchParams } from 'expo-router';
import Delete from 'lucide-react-native/icons/delete';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useOnline } from '@/api/online';
import { useAction } from '@/api/queries';
import { useMe } from '@/api/session';
import { Button, IconButton } from '@/components/Button';
import { Input } from '@/components/form/Inputs';
import { Select } from '@/components/form/Select';
import { Card, Column, Row } from '@/components/Layout';
import { Notice } from '@/components/States';
import { CHANNELS_TAB } from '../channels/channel-data';
import { useT } from './i18n';
import { Keypad } from './Keypad';
import { lineOptions, useOwnLines } from './lines/useLines';
import { dial } from './phone';

/** Other screens fill it through the `number` and `customerId` parameters. */
export function Dialer() {
  const t = useT();
  const me = useMe();
  const isOnline = useOnline();
  const lines = useOwnLines();
  const given = useLocalSearchParams<{ number?: string; customerId?: string }>();
  const [number, setNumber] = useState(given.number ?? '');
  const [lineId, setLineId] = useState<string>();
  const line = lines?.find(({ id }) => id === (lineId ?? me.defaultLineId)) ?? lines?.[0];

  const obstacle =
    (!(me.voiceEnabled && me.organization.voiceEnabled) && t('voiceOff')) ||
    (!isOnline && t('callsOffline')) ||
    (lines?.length === 0 && t('noLine'));
  const mayAddLine = me.role === 'admin' && lines?.length === 0;
  const disabled = Boolean(obstacle) || !line;
  const call = useAction(
    async () => line && dial(line, number, number === given.number ? given.customerId : undefined),
  );

  return (
    <Card>
      {obstacle ? (
        <Notice
          text={obstacle}
          action={
            mayAddLine && <Button label={t('addLine')} onPress={() => router.push(CHANNELS_TAB)} />
          }
        />
      ) : null}
      {lines && line && (
        <Select
          label={t('line')}
          hint={line.simulated ? t('simulatedHint') : line.number}
          options={lineOptions(lines)}
          value={line.id}
          onChange={setLineId}
          disabled={disabled}
        />
      )}
      <Row align="flex-end">
        <Column grow>
          <Input
            label={t('number')}
            kind="phone"
            maxLength={40}
            editable={!disabled}
            value={number}
            onChangeText={setNumber}
            onSubmitEditing={() => call.run()}
          />
        </Column>
        <IconButton
          icon={Delete}
          label={t('erase')}
          disabled={disabled || !number}
          onPress={() => setNumber(number.slice(0, -1))}
        />
      </Row>
      <Keypad disabled={disabled} onPress={(key) => setNumber(number + key)} />
      <Button
        kind="primary"
        icon={Phone}
        label={t('call')}
        disabled={disabled || !number.trim()}
        busy={call.busy}
        onPress={call.run}
      />
    </Card>
  );
}
