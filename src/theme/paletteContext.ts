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

/** Creates a hook that returns the style sheet of the active color scheme, built on first use. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles
): () => Styles {
  const styleSheets = new Map<ColorScheme, Styles>();

  function getStyleSheet(scheme: ColorScheme): Styles {
    const styleSheet = styleSheets.get(scheme) ?? StyleSheet.create(createStyles(PALETTES[scheme]));
    styleSheets.set(scheme, styleSheet);
    return styleSheet;
  }

  return function useStyles(): Styles {
    return getStyleSheet(useActiveColorScheme());
  };
}
