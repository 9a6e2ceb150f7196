import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { DARK, LIGHT, space, type Colors } from './tokens';

export * from './tokens';

export const useColors = (): Colors => (useColorScheme() === 'dark' ? DARK : LIGHT);

/** Gives a hook for a style sheet that follows light and dark. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(define(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}

/** From here the app has a top bar and panes, instead of bottom tabs and full screens. */
export const useIsWide = () => useWindowDimensions().width >= 960;

export const usePagePadding = () => (useWindowDimensions().width < 720 ? space.lg : space.xxl);
