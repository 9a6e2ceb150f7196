import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { makeStyles, radius, space, useColors, type Colors } from '@/theme';

export type Voice = 'customer' | 'bot' | 'agent' | 'note';

/** The text colours that are readable on each voice's bubble. */
export const INKS: Record<Voice, { body: keyof Colors; faint: keyof Colors }> = {
  customer: { body: 'text', faint: 'muted' },
  bot: { body: 'text', faint: 'bot' },
  agent: { body: 'onAccent', faint: 'onAccent' },
  note: { body: 'text', faint: 'attention' },
};

const SIDES = {
  customer: 'flex-start',
  bot: 'flex-end',
  agent: 'flex-end',
  note: 'stretch',
} as const;

interface BubbleProps {
  voice: Voice;
  sender: string;
  /** Beside the bubble. */
  menu?: ReactNode;
  /** Under it, on the page's own colour. */
  below?: ReactNode;
  onLongPress?: () => void;
}

export function Bubble({
  voice,
  sender,
  menu,
  below,
  onLongPress,
  children,
}: PropsWithChildren<BubbleProps>) {
  const styles = useStyles();
  const Body = onLongPress ? Pressable : View;
  return (
    <Column testID="message" gap="xs" align={SIDES[voice]} style={styles.row}>
      <Row gap="none" style={[styles.line, SIDES[voice] === 'flex-end' && styles.mirrored]}>
        <Body
          {...(onLongPress && { onLongPress, accessible: false, tabIndex: -1 })}
          style={[styles.bubble, styles[voice]]}
        >
          <Text variant="overline" tone={INKS[voice].faint} numberOfLines={1}>
            {sender}
          </Text>
          {children}
        </Body>
        {menu ?? <View style={styles.noMenu} />}
      </Row>
      {below}
    </Column>
  );
}

export function Quote({ text, ink }: { text: string; ink: keyof Colors }) {
  const border = { borderLeftWidth: 2, borderColor: useColors()[ink], paddingLeft: space.sm };
  return (
    <Text variant="small" tone={ink} numberOfLines={2} style={border}>
      {text}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { paddingHorizontal: space.md, paddingVertical: space.xs },
  line: { width: '100%' },
  mirrored: { flexDirection: 'row-reverse' },
  noMenu: { width: 44 },
  bubble: {
    flexShrink: 1,
    maxWidth: '85%',
    gap: space.xs,
    borderRadius: radius.card,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    cursor: 'auto',
  },
  customer: { backgroundColor: colors.customerBubble },
  bot: { backgroundColor: colors.botFill, borderColor: colors.botBorder, borderWidth: 1 },
  agent: { backgroundColor: colors.accent },
  note: { backgroundColor: colors.attentionFill, flex: 1, maxWidth: '100%' },
}));
