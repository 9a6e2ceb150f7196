import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Empty } from '@/components/States';
import { useCommonT } from '@/i18n/common';
import { useColors } from '@/theme';

export default function NotFound() {
  const t = useCommonT();
  return (
    <View style={{ flex: 1, justifyContent: 'center', backgroundColor: useColors().page }}>
      <Empty title={t('notFound')}>
        <Button label={t('toInbox')} onPress={() => router.replace('/')} />
      </Empty>
    </View>
  );
}
