import type { CallControls, OwnCall } from '@contact-center/contract/calls';
import type { Employee } from '@contact-center/contract/organization';
import Forward from 'lucide-react-native/icons/phone-forwarded';
import Grid from 'lucide-react-native/icons/grid-3x3';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useEffect, useState } from 'react';
import { api } from '@/api/client';
import { refresh, useAction, useWholeList } from '@/api/queries';
import { Button } from '@/components/Button';
import { ToggleChip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { LinkRow } from '@/components/RowCard';
import { Sheet } from '@/components/Sheet';
import { Notice, Pending } from '@/components/States';
import { Text } from '@/components/Text';
import { formatClock, useNow } from '@/i18n/time';
import { useT } from './i18n';
import { Keypad } from './Keypad';
import { Party } from './Party';
import { hangUp, learn, partyOf, rejoin, usePhone } from './phone';

const DOUBLE_TAP_MS = 500;

/** The call's controls, or a bar that brings them back while the agent works elsewhere. */
export function LiveCall({ call }: { call: OwnCall }) {
  const t = useT();
  const now = useNow(1000);
  const [isOpen, setOpen] = useState(true);
  const clock = call.connectedAt
    ? formatClock((now - Date.parse(call.connectedAt)) / 1000)
    : t('calling');
  const state = call.held ? `${t('onHold')} · ${clock}` : clock;
  if (!isOpen) {
    const show = <Button kind="plain" label={t('showCall')} onPress={() => setOpen(true)} />;
    return (
      <Notice tone="success" icon={PhoneCall} text={`${partyOf(call)} · ${state}`} action={show} />
    );
  }
  return (
    <Sheet title={t('inCall')} onClose={() => setOpen(false)}>
      <Party call={call} state={state} />
      {call.state === 'connected' && <Controls call={call} />}
      <HangUp call={call} />
    </Sheet>
  );
}

/** It comes up where Answer was, so it lets the second half of a double tap pass. */
function HangUp({ call }: { call: OwnCall }) {
  const t = useT();
  const end = useAction(() => hangUp(call));
  const [isArmed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      kind="danger"
      icon={PhoneOff}
      label={t('hangUp')}
      disabled={!isArmed}
      busy={end.busy}
      onPress={end.run}
    />
  );
}

function Controls({ call }: { call: OwnCall }) {
  const t = useT();
  const [panel, setPanel] = useState<'keypad' | 'transfer'>();
  const hasAudio = usePhone(({ audio }) => audio?.callId === call.id);
  const control = useAction(
    (controls: CallControls) => api.patch<OwnCall>(`/calls/${call.id}`, controls),
    { onDone: learn },
  );
  const press = useAction((key: string) =>
    api.post(`/calls/${call.id}/keys`, { key: key === '+' ? '0' : key }),
  );
  const takeHere = useAction(() => rejoin(call));
  const toggle = (name: typeof panel) => {
    if (name === 'transfer') void refresh('/employees');
    setPanel(panel === name ? undefined : name);
  };
  return (
    <>
      {!hasAudio && !call.simulated && (
        <Notice
          text={t('audioElsewhere')}
          action={<Button label={t('rejoin')} busy={takeHere.busy} onPress={takeHere.run} />}
        />
      )}
      {call.transferToId ? <Notice text={t('transferring')} /> : null}
      <Row wrap justify="center">
        <ToggleChip
          icon={MicOff}
          label={t('mute')}
          selected={call.muted}
          onPress={() => control.run({ muted: !call.muted })}
        />
        <ToggleChip
          icon={Pause}
          label={t('hold')}
          selected={call.held}
          onPress={() => control.run({ held: !call.held })}
        />
        <ToggleChip
          icon={Grid}
          label={t('keypad')}
          selected={panel === 'keypad'}
          onPress={() => toggle('keypad')}
        />
        <ToggleChip
          icon={Forward}
          label={t('transfer')}
          selected={panel === 'transfer'}
          onPress={() => toggle('transfer')}
        />
      </Row>
      {panel === 'keypad' && <Keypad onPress={press.run} />}
      {panel === 'transfer' && !call.transferToId && <Colleagues call={call} />}
    </>
  );
}

function Colleagues({ call }: { call: OwnCall }) {
  const t = useT();
  const employees = useWholeList<Employee>('/employees');
  const transfer = useAction(
    (employeeId: string) => api.post<OwnCall>(`/calls/${call.id}/transfer`, { employeeId }),
    { onDone: learn },
  );
  const free = employees.items?.filter(
    ({ id, agentStatus, voiceEnabled }) =>
      id !== call.employeeId && agentStatus === 'available' && voiceEnabled,
  );
  if (!free) return <Pending query={employees} />;
  return (
    <Column gap="none">
      {free.length === 0 && <Text tone="muted">{t('nobodyFree')}</Text>}
      {free.map(({ id, name }) => (
        <LinkRow key={id} label={name} onPress={() => transfer.run(id)} />
      ))}
    </Column>
  );
}
