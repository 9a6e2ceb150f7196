import { useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/States';
import { deviceAlerts } from '@/platform/device-alerts';
import type { AlertPermission } from '@/platform/push';
import { useT } from './i18n';

/** `onlyToAsk` keeps it from nagging someone who has already said no. */
export function PermissionNotice({ onlyToAsk }: { onlyToAsk?: boolean }) {
  const t = useT();
  const [permission, setPermission] = useState<AlertPermission>('granted');
  useEffect(() => {
    const read = () => void deviceAlerts.permission().then(setPermission);
    read();
    return deviceAlerts.onWatched(read);
  }, []);
  const canAsk = permission === 'undetermined';
  if (permission === 'granted' || (onlyToAsk && !canAsk)) return null;
  const ask = () => void deviceAlerts.ask().then(setPermission);
  return (
    <Notice text={t(permission)} action={canAsk && <Button label={t('allow')} onPress={ask} />} />
  );
}
