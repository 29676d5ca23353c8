import { DefaultTheme, type Theme } from '@react-navigation/native';
import { PALETTES, type ColorScheme } from './colors';

export function createNavigationTheme(scheme: ColorScheme): Theme {
  const palette = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.divider,
      notification: palette.error,
    },
  };
}
