import type { ComponentProps } from 'react';
import { Platform, StyleSheet, Text as NativeText } from 'react-native';
import { font, makeStyles, type Colors } from '@/theme';

/** For scripts that fall back to the system's font. A phone would lose our own font over it. */
const weight = (fontWeight: '600' | '700') => (Platform.OS === 'web' ? { fontWeight } : {});

const variants = StyleSheet.create({
  title: { fontFamily: font.title, ...weight('700'), fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: font.heading, ...weight('600'), fontSize: 17, lineHeight: 22 },
  name: { fontFamily: font.heading, ...weight('600'), fontSize: 15, lineHeight: 20 },
  body: { fontFamily: font.body, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: font.medium, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: font.body, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: font.medium, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: font.medium,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
});

const layout = StyleSheet.create({ shrink: { flexShrink: 1 }, grow: { flex: 1 } });

const useTones = makeStyles(
  (colors) =>
    Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])) as Record<
      keyof Colors,
      { color: string }
    >,
);

const MUTED = new Set(['small', 'tiny', 'overline']);

export interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: keyof typeof variants;
  tone?: keyof Colors;
  /** Takes the free width of a row. */
  grow?: boolean;
}

export function Text({ variant = 'body', tone, grow, style, ...rest }: TextProps) {
  const ink = useTones()[tone ?? (MUTED.has(variant) ? 'muted' : 'text')];
  const level = { title: 1, heading: 2 }[variant as string];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[variants[variant], ink, grow ? layout.grow : layout.shrink, style]}
      {...rest}
    />
  );
}
