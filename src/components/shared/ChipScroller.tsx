import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACING } from '@/theme';

/** A horizontally scrolling row that extends over its parent's side padding of `SPACING.md`. */
export function ChipScroller({
  style,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      {...scrollProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
