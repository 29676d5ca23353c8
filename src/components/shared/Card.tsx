import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStylesHook((palette) => ({
  card: { backgroundColor: palette.surface, borderRadius: RADIUS.lg, padding: SPACING.md },
}));
