import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { SPACING } from '@/theme';
import { ThemedText } from './ThemedText';

interface SectionHeadingProps {
  children: string;
  style?: StyleProp<TextStyle>;
}

/** The small heading above a card or a row of chips, with its vertical margins. */
export function SectionHeading({ children, style }: SectionHeadingProps): ReactNode {
  return (
    <ThemedText
      role="heading"
      aria-level={2}
      size="sm"
      weight="semiBold"
      color="muted"
      style={[styles.heading, style]}
    >
      {children}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.md, marginBottom: SPACING.sm },
});
