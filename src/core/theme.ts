import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { type Colors, colorSchemes, size } from '@/tokens';

export function useSchemeName(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return colorSchemes[useSchemeName()];
}

export function useIsCompact(): boolean {
  return useWindowDimensions().width < size.compactWidth;
}

/** Builds a style sheet once per colour scheme, and returns the hook that selects one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(colorSchemes.light)),
    dark: StyleSheet.create(buildStyles(colorSchemes.dark)),
  };
  return function useStyles() {
    return styleSheets[useSchemeName()];
  };
}
