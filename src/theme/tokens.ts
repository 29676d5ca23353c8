export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const FONT_SIZE = { xs: 12, sm: 14, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const FONT_FAMILY = {
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semiBold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
} as const;

export const SIZE = {
  touchTarget: 48,
  mainButton: 56,
  icon: 24,
  smallIcon: 20,
  thumbnail: 44,
  /** The widest that one column of content gets. */
  readableWidth: 640,
  /** From this window width on, a drawing stands beside its steps. */
  twoColumnBreakpoint: 840,
  twoColumnWidth: 1120,
  /** Below this window height, as on a phone in landscape, titles and the tab bar are smaller. */
  compactHeightBreakpoint: 480,
} as const;

export type FontSizeName = keyof typeof FONT_SIZE;
export type FontWeightName = keyof typeof FONT_FAMILY;
