import type { Conversation } from '@contact-center/contract/conversations';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { useChannelName } from '@/components/ChannelIcon';
import { Icon } from '@/components/Icon';
import { Header } from '@/components/Screen';
import { Text } from '@/components/Text';
import { AboveKeyboard } from '@/platform/Root';
import { makeStyles, space, TOUCH_TARGET, useIsWide } from '@/theme';
import { Composer } from './composer/Composer';
import { useT } from './i18n';

export function ConversationSurface({
  children,
  ...header
}: PropsWithChildren<ComponentProps<typeof Header>>) {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      <View style={styles.header}>
        <Header {...header} back={useIsWide() ? undefined : '/inbox'} />
      </View>
      {children}
    </View>
  );
}

interface ConversationFrameProps {
  conversation: Conversation;
  /** Until it is given, its icon holds its place. */
  menu?: ReactNode;
  presence?: string;
  onDetails: () => void;
}

/** The header and the composer, around the thread. */
export function ConversationFrame({
  conversation,
  menu,
  presence,
  onDetails,
  children,
}: PropsWithChildren<ConversationFrameProps>) {
  const t = useT();
  const channelName = useChannelName();
  const styles = useStyles();
  const { customerName, channelType, state, assigneeName: name } = conversation;
  return (
    <ConversationSurface
      title={customerName}
      subtitle={`${channelName(channelType)} · ${t(`state_${state}`, { name })}`}
      actions={
        <>
          {!useIsWide() && <IconButton icon={Info} label={t('details')} onPress={onDetails} />}
          {menu || (
            <View style={styles.menuPlace}>
              <Icon icon={Ellipsis} />
            </View>
          )}
        </>
      }
    >
      <AboveKeyboard>
        {children}
        <Text variant="tiny" numberOfLines={1} aria-live="polite" style={styles.presence}>
          {presence}
        </Text>
        <Composer conversation={conversation} />
      </AboveKeyboard>
    </ConversationSurface>
  );
}

const useStyles = makeStyles((colors) => ({
  surface: { flex: 1, backgroundColor: colors.surface },
  header: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  menuPlace: { width: TOUCH_TARGET, alignItems: 'center' },
  presence: { minHeight: 18, flexShrink: 0, paddingHorizontal: space.md },
}));
