import { router, usePathname } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useMe } from '@/api/session';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { makeStyles, space } from '@/theme';
import { useBadges } from './badges';
import { useDestinations } from './destinations';

/** Starts afresh from the tabs, so that screens do not pile up behind the bar. */
function switchTo(path: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

function useTabs(...places: Parameters<typeof useDestinations>) {
  const pathname = usePathname().replace(/^\/leads\//, '/customers/');
  const badges = useBadges();
  return useDestinations(...places).map(({ path, label, icon }) => {
    const selected = `${pathname}/`.startsWith(`${path}/`);
    const tone = selected ? ('text' as const) : ('muted' as const);
    const props = {
      role: 'tab' as const,
      'aria-selected': selected,
      onPress: () => switchTo(path),
    };
    return { path, label, icon, selected, tone, props, count: badges[path] ?? 0 };
  });
}

/** Shows only on the five tabs' own screens; the rest are full-screen. */
export function BottomTabs() {
  const styles = useStyles();
  const tabs = useTabs('tab');
  const pathname = usePathname();
  if (!tabs.some(({ path }) => path === pathname)) return null;
  return (
    <View role="tablist" style={styles.bottom}>
      {tabs.map(({ path, label, icon, selected, tone, props, count }) => (
        <Touchable key={path} {...props} style={styles.bottomTab}>
          <View style={[styles.pill, selected && styles.selectedPill]}>
            <Icon icon={icon} size={22} tone={tone} />
          </View>
          <Text variant="tiny" tone={tone} numberOfLines={1}>
            {label}
          </Text>
          <View style={styles.badge}>
            <Badge count={count} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

export function TopBar() {
  const styles = useStyles();
  const { organization } = useMe();
  const tabs = useTabs('tab', 'top');
  return (
    <Row gap="lg" role="banner" style={styles.top}>
      <Row style={styles.company}>
        <Avatar name={organization.name} size={32} />
        <Text variant="name" numberOfLines={1}>
          {organization.name}
        </Text>
      </Row>
      <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false}>
        {tabs.map(({ path, label, icon, selected, tone, props, count }) => (
          <Touchable key={path} {...props} style={[styles.topTab, selected && styles.underlined]}>
            <Icon icon={icon} size={16} tone={tone} />
            <Text variant="label" tone={tone}>
              {label}
            </Text>
            <Badge count={count} />
          </Touchable>
        ))}
      </ScrollView>
      <NotificationBell />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  bottom: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  bottomTab: { flex: 1, alignItems: 'center', paddingVertical: 6, gap: 2 },
  pill: { paddingHorizontal: space.lg, paddingVertical: 3, borderRadius: 14 },
  selectedPill: { backgroundColor: colors.selected },
  badge: { position: 'absolute', top: 3, left: '56%' },
  top: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.line,
    paddingHorizontal: space.xl,
  },
  company: { maxWidth: 190 },
  topTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 56,
    paddingHorizontal: 10,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  underlined: { borderColor: colors.accent },
}));
