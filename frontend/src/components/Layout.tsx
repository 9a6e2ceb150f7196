import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Text } from './Text';

interface BoxProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  grow?: boolean;
  wrap?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

/** A browser gets a class for a sheet's style, but has to work out an inline one at every render. */
const boxes = new Map<string, ViewStyle>();

function box(
  flexDirection: 'row' | 'column',
  { gap = 'md', grow, wrap, align, justify, style, ...rest }: BoxProps,
) {
  const key = `${flexDirection} ${gap} ${grow} ${wrap} ${align} ${justify}`;
  const layout =
    boxes.get(key) ??
    StyleSheet.create({
      layout: {
        flexDirection,
        gap: gap === 'none' ? 0 : space[gap],
        alignItems: align,
        justifyContent: justify,
        ...(wrap && { flexWrap: 'wrap' }),
        ...(grow && { flex: 1, minWidth: 0 }),
      },
    }).layout;
  boxes.set(key, layout);
  return <View style={[layout, style]} {...rest} />;
}

export const Column = (props: BoxProps) => box('column', props);

export const Row = (props: BoxProps) => box('row', { gap: 'sm', align: 'center', ...props });

export function Card({ style, ...rest }: BoxProps) {
  return <Column style={[useStyles().card, style]} {...rest} />;
}

export function Section({
  title,
  hint,
  action,
  children,
}: PropsWithChildren<{ title: string; hint?: string; action?: ReactNode }>) {
  return (
    <Column gap="sm">
      <Row>
        <Column grow gap="none">
          <Text variant="heading">{title}</Text>
          {hint ? <Text variant="small">{hint}</Text> : null}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}

/** A labelled value, as in the context pane. */
export function Fact({ label, children }: PropsWithChildren<{ label: string }>) {
  const isText = typeof children === 'string' || typeof children === 'number';
  return (
    <Column gap="xs" align="flex-start">
      <Text variant="overline">{label}</Text>
      {isText ? (
        <Text selectable style={{ maxWidth: '100%' }}>
          {children}
        </Text>
      ) : (
        (children ?? <Text tone="muted">—</Text>)
      )}
    </Column>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: space.lg,
  },
  divider: { height: 1, backgroundColor: colors.line },
}));
