import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Badge } from '@/components/Chip';
import { useT } from './i18n';
import { useRecent } from './recent';

export function NotificationBell() {
  const t = useT();
  const count = useRecent()?.unseen ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={count > 0 ? t('bell', { count }) : t('notifications')}
        onPress={() => router.navigate('/notifications')}
      />
      <View aria-hidden style={styles.badge}>
        <Badge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 2, right: 0, pointerEvents: 'none' },
});
