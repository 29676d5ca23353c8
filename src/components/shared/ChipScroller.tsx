import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type ScrollViewProps } from 'react-native';
import { SIZE, SPACING } from '@/theme';

/**
 * A horizontally scrolling row that extends over its parent's side padding of `SPACING.md`. In a
 * large window it wraps instead, because there no screen edge suggests that it scrolls.
 */
export function ChipScroller({
  style,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const { width, height } = useWindowDimensions();
  const isLargeWindow = width > SIZE.readableWidth && height >= SIZE.compactHeightBreakpoint;
  return (
    <ScrollView
      {...scrollProps}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[styles.scroller, style]}
      contentContainerStyle={[styles.content, isLargeWindow && styles.wrappedContent]}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.md },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  wrappedContent: { width: '100%', flexWrap: 'wrap', rowGap: SPACING.xs },
});
