import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { Empty } from '@/components/States';
import { useCommonT } from '@/i18n/common';

export default function NotFound() {
  const t = useCommonT();
  return (
    <Empty title={t('notFound')}>
      <Button label={t('toInbox')} onPress={() => router.replace('/')} />
    </Empty>
  );
}
