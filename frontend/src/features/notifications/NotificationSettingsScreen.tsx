import {
  EMAIL_DELAYS,
  NOTIFICATION_TOPICS,
  type NotificationSettings,
  type NotificationSettingsChanges,
} from '@contact-center/contract/notifications';
import { useState } from 'react';
import { api } from '@/api/client';
import { showError } from '@/api/errors';
import { setRecord, useRecord } from '@/api/queries';
import { Toggle } from '@/components/form/Inputs';
import { Select } from '@/components/form/Select';
import { Card, Section } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Pending } from '@/components/States';
import { useT } from './i18n';
import { PermissionNotice } from './PermissionNotice';
import { SETTINGS } from './recent';

/** Saves each change at once, in order, and shows it before the server has answered. */
function useSavedAsChanged(stored: NotificationSettings) {
  const [unsaved, setUnsaved] = useState<NotificationSettingsChanges[]>([]);
  const [lastSave, setLastSave] = useState(() => Promise.resolve());
  const change = (changes: NotificationSettingsChanges) => {
    setUnsaved((earlier) => [...earlier, changes]);
    setLastSave(
      lastSave
        .then(() => api.patch(SETTINGS, changes))
        .then((saved) => setRecord(SETTINGS, saved), showError)
        .finally(() => setUnsaved((all) => all.slice(1))),
    );
  };
  return [Object.assign({ ...stored }, ...unsaved) as NotificationSettings, change] as const;
}

function Choices({ stored }: { stored: NotificationSettings }) {
  const t = useT();
  const [settings, change] = useSavedAsChanged(stored);
  const toggles = (way: 'alerts' | 'emails') =>
    NOTIFICATION_TOPICS.map((topic) => {
      const others = settings[way].filter((other) => other !== topic);
      return (
        <Toggle
          key={topic}
          label={t(topic === 'alerts' ? 'otherAlerts' : topic)}
          value={settings[way].includes(topic)}
          onChange={(on) => change({ [way]: on ? [...others, topic] : others })}
        />
      );
    });
  return (
    <>
      <Section title={t('alerts')} hint={t('alertsHint')}>
        <Card gap="none" role="group" aria-label={t('alerts')}>
          {toggles('alerts')}
        </Card>
      </Section>
      <Section title={t('emails')} hint={t('emailsHint')}>
        <Card gap="none" role="group" aria-label={t('emails')}>
          {toggles('emails')}
        </Card>
      </Section>
      <Card>
        <Select<number>
          label={t('emailAfter')}
          options={EMAIL_DELAYS.map((count) => ({ value: count, label: t('minutes', { count }) }))}
          value={settings.emailAfterMinutes}
          onChange={(emailAfterMinutes) => change({ emailAfterMinutes })}
        />
        <Toggle
          label={t('previews')}
          hint={t('previewsHint')}
          value={settings.previews}
          onChange={(previews) => change({ previews })}
        />
      </Card>
    </>
  );
}

export function NotificationSettingsScreen() {
  const t = useT();
  const query = useRecord<NotificationSettings>(SETTINGS);
  return (
    <Screen title={t('settings')} back="/me">
      <PermissionNotice />
      {query.data ? <Choices stored={query.data} /> : <Pending query={query} />}
    </Screen>
  );
}
