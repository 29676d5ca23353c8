import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type ColorScheme, type Palette } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useActiveColorScheme()];
}

/** Creates a style sheet for each color scheme, and a hook that returns the active one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(PALETTES.light)),
    dark: StyleSheet.create(createStyles(PALETTES.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useActiveColorScheme()];
  };
}
