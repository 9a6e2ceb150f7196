import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { api } from '@/api/client';
import { useAction } from '@/api/queries';
import { chooseLanguage, endSession, useMe } from '@/api/session';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Select } from '@/components/form/Select';
import { Card, Column, Row } from '@/components/Layout';
import { LinkRow } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { DefaultLine } from '@/features/calls/DefaultLine';
import { useDestinations } from '@/features/navigation/destinations';
import { LANGUAGES, useLanguage, type Language } from '@/i18n';
import { useCommonT } from '@/i18n/common';
import { space } from '@/theme';
import { useT } from './i18n';
import { VerificationCard } from './VerificationCard';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({
  value: value as Language,
  label,
}));

export function MeScreen() {
  const t = useT();
  const common = useCommonT();
  const me = useMe();
  const destinations = useDestinations('top', 'me');
  // Offline, the token is dropped here and expires on the server by itself.
  const signOut = useAction(() => api.post('/auth/sign-out').then(endSession, endSession));
  return (
    <Screen title={t('me')}>
      <Card>
        <Row gap="md">
          <Avatar name={me.name} size={52} />
          <Column grow gap="none">
            <Text variant="heading">{me.name}</Text>
            <Text variant="small">{me.email}</Text>
            <Text variant="small">{`${common(me.role)} · ${me.organization.name}`}</Text>
          </Column>
        </Row>
      </Card>
      <VerificationCard />
      <Card role="navigation" gap="none" style={{ paddingVertical: space.xs }}>
        {destinations.map(({ path, label, icon }) => (
          <LinkRow key={path} label={label} icon={icon} onPress={() => router.push(path)} />
        ))}
        <LinkRow label={t('security')} icon={KeyRound} onPress={() => router.push('/security')} />
      </Card>
      <Card>
        <DefaultLine />
        <Select
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={useLanguage()}
          onChange={chooseLanguage}
        />
      </Card>
      <Button label={t('signOut')} icon={LogOut} busy={signOut.busy} onPress={signOut.run} />
    </Screen>
  );
}
