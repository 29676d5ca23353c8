import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  createStylesHook,
  FONT_FAMILY,
  FONT_SIZE,
  type FontSizeName,
  type FontWeightName,
} from '@/theme';

export type TextColorName = keyof ReturnType<typeof useColorStyles>;

interface ThemedTextProps extends TextProps {
  size?: FontSizeName;
  weight?: FontWeightName;
  color?: TextColorName;
}

export function ThemedText({
  size = 'md',
  weight = 'regular',
  color = 'text',
  style,
  ...textProps
}: ThemedTextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <Text
      {...textProps}
      style={[sizeStyles[size], weightStyles[weight], colorStyles[color], style]}
    />
  );
}

const sizeStyles = StyleSheet.create({
  xs: { fontSize: FONT_SIZE.xs, lineHeight: 16 },
  sm: { fontSize: FONT_SIZE.sm, lineHeight: 20 },
  md: { fontSize: FONT_SIZE.md, lineHeight: 22 },
  lg: { fontSize: FONT_SIZE.lg, lineHeight: 26 },
  xl: { fontSize: FONT_SIZE.xl, lineHeight: 32 },
  xxl: { fontSize: FONT_SIZE.xxl, lineHeight: 40 },
});

const weightStyles = StyleSheet.create({
  regular: { fontFamily: FONT_FAMILY.regular },
  medium: { fontFamily: FONT_FAMILY.medium },
  semiBold: { fontFamily: FONT_FAMILY.semiBold },
  bold: { fontFamily: FONT_FAMILY.bold },
});

const useColorStyles = createStylesHook((palette) => ({
  text: { color: palette.text },
  muted: { color: palette.muted },
  primary: { color: palette.primary },
  onPrimary: { color: palette.onPrimary },
  accent: { color: palette.accent },
  success: { color: palette.success },
  error: { color: palette.error },
  onDestructive: { color: palette.onDestructive },
}));
