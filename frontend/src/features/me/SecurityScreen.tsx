import type { Passkey, PasskeyChallenge, SignedInDevice } from '@contact-center/contract/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Platform } from 'react-native';
import { api } from '@/api/client';
import { showError } from '@/api/errors';
import { useAction, useList } from '@/api/queries';
import { Button, IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Confirm } from '@/components/Confirm';
import { Section } from '@/components/Layout';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { Notice, Pending } from '@/components/States';
import { useCommonT } from '@/i18n/common';
import { formatTime } from '@/i18n/time';
import { createPasskey, passkeysWork } from '@/platform/passkeys';
import { deviceName } from './device-name';
import { useT } from './i18n';

const PASSKEYS = '/me/passkeys';
const DEVICES = '/me/devices';

const thisDeviceName = () =>
  Platform.select({ ios: 'iOS', android: 'Android' }) ?? deviceName(navigator.userAgent);

function Passkeys() {
  const t = useT();
  const common = useCommonT();
  const list = useList<Passkey>(PASSKEYS);
  const [removing, setRemoving] = useState<Passkey>();
  const add = useAction(
    async () => {
      const { challengeId, options } = await api.post<PasskeyChallenge>(`${PASSKEYS}/options`);
      const credential = await createPasskey(options);
      const name = thisDeviceName() || t('unknownDevice');
      if (credential) await api.post(PASSKEYS, { challengeId, credential, name });
      else showError(t('passkeyNotMade'));
    },
    { refresh: [PASSKEYS] },
  );
  const remove = useAction((id: string) => api.delete(`${PASSKEYS}/${id}`), {
    refresh: [PASSKEYS],
    onDone: () => setRemoving(undefined),
  });
  return (
    <Section title={t('passkeys')} hint={t('passkeysHint')}>
      {list.items?.map((passkey) => (
        <RowCard
          key={passkey.id}
          title={passkey.name}
          subtitle={t(passkey.lastUsedAt ? 'lastUsed' : 'addedOn', {
            time: formatTime(passkey.lastUsedAt ?? passkey.createdAt),
          })}
          actions={
            <IconButton
              icon={Trash}
              label={common('remove', { name: passkey.name })}
              onPress={() => setRemoving(passkey)}
            />
          }
        />
      )) ?? <Pending query={list} />}
      {passkeysWork() ? (
        <Button icon={KeyRound} label={t('addPasskey')} busy={add.busy} onPress={add.run} />
      ) : (
        <Notice tone="neutral" text={t('passkeysUnavailable')} />
      )}
      {removing && (
        <Confirm
          title={t('removePasskey', { name: removing.name })}
          action={common('delete')}
          busy={remove.busy}
          onConfirm={() => remove.run(removing.id)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Section>
  );
}

function Devices() {
  const t = useT();
  const list = useList<SignedInDevice>(DEVICES);
  const signOut = useAction((id: string) => api.delete(`${DEVICES}/${id}`), { refresh: [DEVICES] });
  return (
    <Section title={t('devices')}>
      {list.items?.map(({ id, userAgent, current, lastUsedAt }) => (
        <RowCard
          key={id}
          title={deviceName(userAgent) || t('unknownDevice')}
          subtitle={t('lastUsed', { time: formatTime(lastUsedAt) })}
          trailing={current && <Chip tone="success" label={t('thisDevice')} />}
          actions={
            !current && (
              <Button
                label={t('signOut')}
                disabled={signOut.busy}
                onPress={() => signOut.run(id)}
              />
            )
          }
        />
      )) ?? <Pending query={list} />}
    </Section>
  );
}

export function SecurityScreen() {
  return (
    <Screen title={useT()('security')} back="/me">
      <Passkeys />
      <Devices />
    </Screen>
  );
}
