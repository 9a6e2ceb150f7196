import { createContext, use, useSyncExternalStore } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { LIGHT, space, type Colors } from './tokens';

export * from './tokens';

/** A context, as `useColorScheme` would cost every text on screen a listener of its own. */
export const ColorsContext = createContext<Colors>(LIGHT);

export const useColors = (): Colors => use(ColorsContext);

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

function watchWindow(notify: () => void) {
  const subscription = Dimensions.addEventListener('change', notify);
  return () => subscription.remove();
}

const useIsAtLeast = (width: number) =>
  useSyncExternalStore(watchWindow, () => Dimensions.get('window').width >= width);

/** From here the app has a top bar and panes, instead of bottom tabs and full screens. */
export const useIsWide = () => useIsAtLeast(960);

export const usePagePadding = () => (useIsAtLeast(720) ? space.xxl : space.lg);
