import { hasRole, type Role } from '@contact-center/contract/organization';
import { router, useRoute, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useMe } from '@/api/session';
import { useCommonT } from '@/i18n/common';
import { AboveKeyboard } from '@/platform/Root';
import { makeStyles, radius, space, useIsWide, usePagePadding } from '@/theme';
import { Button, IconButton } from './Button';
import { Column, Row } from './Layout';
import { Empty } from './States';
import { Text } from './Text';

export const goBack = (fallback: Href) =>
  router.canGoBack() ? router.back() : router.replace(fallback);

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a back button, which leads here if there is no history. */
  back?: Href;
  /** A screen of the top bar needs no back button while that bar shows. */
  inTopBar?: boolean;
  actions?: ReactNode;
}

export function Header({ title, subtitle, back, inTopBar, actions }: HeaderProps) {
  const isWide = useIsWide();
  const t = useCommonT();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.header}>
      {back && !(inTopBar && isWide) ? (
        <IconButton
          icon={ArrowLeft}
          label={t('back')}
          onPress={() => goBack(back)}
          style={styles.back}
        />
      ) : null}
      <Column grow gap="none">
        <Text variant="title" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

interface ScreenProps extends HeaderProps {
  /** False if a child, such as a PagedList, scrolls by itself. */
  scroll?: boolean;
  /** For grids and charts; other screens keep a reading width. */
  wide?: boolean;
}

export function Screen({
  scroll = true,
  wide,
  children,
  ...header
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const column = [
    styles.column,
    { paddingHorizontal: usePagePadding(), maxWidth: wide ? 1400 : 840 },
  ];
  return (
    <View style={styles.page}>
      <View style={column}>
        <Header {...header} />
      </View>
      <AboveKeyboard>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.scrolled]}
          >
            {children}
          </ScrollView>
        ) : (
          <Column grow style={column}>
            {children}
          </Column>
        )}
      </AboveKeyboard>
    </View>
  );
}

/** A wide screen's panes. The middle and the side are cards that scroll by themselves. */
export function Panes({
  list,
  side,
  children,
}: PropsWithChildren<{ list: ReactNode; side?: ReactNode }>) {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch" style={[styles.page, styles.panes]}>
      <Column style={styles.list}>{list}</Column>
      <View style={[styles.pane, styles.middle]}>{children}</View>
      {side ? <View style={[styles.pane, styles.side]}>{side}</View> : null}
    </Row>
  );
}

/** Opens `<base>/<id>`. Beside an open record, it swaps the record and keeps the list as it is. */
export function useOpenRecord(base: string) {
  const isBesideRecord = useRoute().name === `${base.slice(1)}/[id]`;
  return (id: string, params: Record<string, string | undefined> = {}) =>
    isBesideRecord
      ? router.setParams({ id, ...params })
      : router.push({ pathname: `${base}/[id]`, params: { id, ...params } });
}

/** Shows its children only to this role and those above it. The server checks too. */
export function RoleGate({ atLeast, children }: PropsWithChildren<{ atLeast: Role }>) {
  const t = useCommonT();
  if (hasRole(useMe().role, atLeast)) return children;
  return (
    <Empty icon={Lock} title={t('notAllowed')}>
      <Button label={t('toInbox')} onPress={() => router.replace('/inbox')} />
    </Empty>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  scrolled: { gap: space.lg, paddingBottom: space.xxl },
  header: { minHeight: 60, paddingVertical: space.sm },
  back: { marginLeft: -space.md },
  panes: { paddingHorizontal: space.xl, paddingVertical: space.lg },
  list: { width: 340 },
  pane: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  middle: { flex: 1 },
  side: { width: '22%', maxWidth: 340 },
}));
