import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET } from '@/theme';
import { Icon, type IconShape } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowCardProps {
  title: string;
  /** More than one for a title that is a sentence. */
  titleLines?: number;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Beside the title; not for buttons. */
  trailing?: ReactNode;
  /** Buttons, kept outside the row's own target. */
  actions?: ReactNode;
  /** The stripe's colour, such as `personColor(assigneeId)`. */
  stripe?: string;
  selected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  testID?: string;
}

/** A list's row. Children go under the subtitle. */
export function RowCard(props: PropsWithChildren<RowCardProps>) {
  const { title, subtitle, leading, trailing, actions, stripe, selected, onPress, onLongPress } =
    props;
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <Column grow gap="xs">
        <Row>
          <Text variant="name" grow numberOfLines={props.titleLines ?? 1}>
            {title}
          </Text>
          {trailing}
        </Row>
        {subtitle ? (
          <Text variant="small" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {props.children}
      </Column>
    </>
  );
  return (
    <View testID={props.testID} style={[styles.card, selected && styles.selected]}>
      {stripe ? <View style={[styles.stripe, { backgroundColor: stripe }]} /> : null}
      {onPress ? (
        <Touchable
          aria-current={selected}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions ? (
        <Row gap="xs" style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </View>
  );
}

interface LinkRowProps {
  label: string;
  hint?: string;
  icon?: IconShape;
  trailing?: ReactNode;
  danger?: boolean;
  onPress: () => void;
}

/** A line of a menu or of a settings card. */
export function LinkRow({ label, hint, icon, trailing, danger, onPress }: LinkRowProps) {
  const tone = danger ? 'danger' : 'text';
  return (
    <Touchable onPress={() => onPress()} style={useStyles().link}>
      {icon && <Icon icon={icon} tone={tone} />}
      <Column grow gap="none">
        <Text tone={tone}>{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </Column>
      {trailing === undefined ? <Icon icon={ChevronRight} size={18} tone="muted" /> : trailing}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.accent },
  stripe: { width: 4 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    minHeight: 56,
  },
  actions: { paddingRight: space.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET + 4,
    paddingVertical: space.sm,
  },
}));
