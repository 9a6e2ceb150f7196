import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, ThemeProvider as PaperTheme, useTheme } from 'react-native-paper';
import { ColorsContext, DARK, font, LIGHT, type Colors } from '.';
import { useFontsReady } from './fonts';

function paperTheme(colors: Colors) {
  return {
    dark: colors === DARK,
    roundness: 2,
    fonts: configureFonts({
      config: { fontFamily: font.body, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.page,
      surface: colors.surface,
      surfaceVariant: colors.fill,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.fill,
      onSurfaceDisabled: colors.muted,
      outline: colors.line,
      outlineVariant: colors.line,
      error: colors.danger,
    },
  };
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const colors = useColorScheme() === 'dark' ? DARK : LIGHT;
  // Merged over Paper's own theme: importing that by name would bundle the whole library.
  const theme = useTheme(useMemo(() => paperTheme(colors), [colors]));
  if (!useFontsReady()) return null;
  return (
    <ColorsContext value={colors}>
      <PaperTheme theme={theme}>{children}</PaperTheme>
    </ColorsContext>
  );
}
