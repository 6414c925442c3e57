import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLOURS, type Colours, type Scheme } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColours(): Colours {
  return COLOURS[useScheme()];
}

/** Builds a component's styles once for each theme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styles = {
    light: StyleSheet.create(build(COLOURS.light)),
    dark: StyleSheet.create(build(COLOURS.dark)),
  };
  return function useStyles() {
    return styles[useScheme()];
  };
}
