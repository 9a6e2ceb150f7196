import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { api } from '@/api/client';
import { useAction } from '@/api/queries';
import { chooseLanguage, endSession, useMe } from '@/api/session';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Select } from '@/components/form/Select';
import type { IconShape } from '@/components/Icon';
import { Card, Column, Row } from '@/components/Layout';
import { LinkRow } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { DefaultLine } from '@/features/calls/DefaultLine';
import { useDestinations } from '@/features/navigation/destinations';
import { LANGUAGES, useLanguage, type Language } from '@/i18n';
import { useCommonT } from '@/i18n/common';
import { space, useIsWide } from '@/theme';
import { useT } from './i18n';
import { VerificationCard } from './VerificationCard';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({
  value: value as Language,
  label,
}));

interface LinksProps {
  title: string;
  links: { path: string; label: string; icon: IconShape }[];
}

function Links({ title, links }: LinksProps) {
  if (links.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="overline">{title}</Text>
      <Card role="navigation" aria-label={title} gap="none" style={{ paddingVertical: space.xs }}>
        {links.map(({ path, label, icon }) => (
          <LinkRow key={path} label={label} icon={icon} onPress={() => router.push(path)} />
        ))}
      </Card>
    </Column>
  );
}

export function MeScreen() {
  const t = useT();
  const common = useCommonT();
  const me = useMe();
  const isWide = useIsWide();
  const tools = useDestinations('top');
  const others = useDestinations('me');
  const security = { path: '/security', label: t('security'), icon: KeyRound };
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
      {!isWide && <Links title={t('tools')} links={tools} />}
      <Links title={t('mine')} links={[...others.filter(({ role }) => !role), security]} />
      <Links title={t('administration')} links={others.filter(({ role }) => role)} />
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
