import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { PALETTES, type ColorScheme } from './colors';
import { FONT_FAMILY, FONT_SIZE, RADIUS } from './tokens';

// Each Lexend weight is its own family. Another `fontWeight` would select a synthesized face.
const BASE_FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal', letterSpacing: 0 },
});

const FONTS: MD3Theme['fonts'] = {
  ...BASE_FONTS,
  labelLarge: { ...BASE_FONTS.labelLarge, fontFamily: FONT_FAMILY.medium },
  headlineSmall: {
    ...BASE_FONTS.headlineSmall,
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: FONT_SIZE.lg,
    lineHeight: 26,
  },
};

export function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const palette = PALETTES[scheme];
  const inversePalette = PALETTES[scheme === 'dark' ? 'light' : 'dark'];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    roundness: RADIUS.md,
    fonts: FONTS,
    colors: {
      ...DefaultTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.tint,
      onPrimaryContainer: palette.primary,
      secondaryContainer: palette.surface,
      onSecondaryContainer: palette.text,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.background,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      outlineVariant: palette.divider,
      error: palette.error,
      backdrop: palette.scrim,
      inverseSurface: palette.text,
      inverseOnSurface: inversePalette.text,
      inversePrimary: inversePalette.primary,
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.surface,
        level5: palette.surface,
      },
    },
  };
}
