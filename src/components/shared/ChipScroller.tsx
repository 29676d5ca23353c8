import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useWindowMetrics } from '@/hooks/useWindowMetrics';
import { SIZE, SPACING } from '@/theme';
import { ScrollArrow } from './ScrollArrow';

interface ChipScrollerProps extends Pick<
  ViewProps,
  'role' | 'accessibilityLabel' | 'style' | 'children'
> {
  /** The position in the content, in dp, to scroll to the middle of the row. */
  centerX?: number;
}

/** The part of the row's width that one press of an arrow scrolls. */
const PAGE_RATIO = 0.7;
const SCROLL_THROTTLE_MS = 16;

/**
 * A horizontally scrolling row that extends over its parent's side padding of `SPACING.md`, with
 * an arrow at each end that hides chips. In a large window it wraps instead.
 */
export function ChipScroller({ centerX, style, ...scrollProps }: ChipScrollerProps): ReactNode {
  const { width, height } = useWindowMetrics();
  const isLargeWindow = width > SIZE.readableWidth && height >= SIZE.compactHeightBreakpoint;
  const animated = !useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const remainingWidth = rowWidth === 0 ? 0 : contentWidth - rowWidth - offset;

  useEffect(() => {
    if (centerX === undefined || rowWidth === 0) return;
    scrollRef.current?.scrollTo({ x: Math.max(centerX - rowWidth / 2, 0), animated });
  }, [centerX, rowWidth, animated]);

  function scrollByPage(direction: -1 | 1): void {
    scrollRef.current?.scrollTo({
      x: Math.max(offset + direction * PAGE_RATIO * rowWidth, 0),
      animated,
    });
  }

  return (
    <View style={[styles.row, style]}>
      <ScrollView
        {...scrollProps}
        ref={scrollRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={(event) => setOffset(event.nativeEvent.contentOffset.x)}
        // A screen that is covered by another measures 0.
        onLayout={(event) => setRowWidth(event.nativeEvent.layout.width || rowWidth)}
        onContentSizeChange={(newWidth) => setContentWidth(newWidth || contentWidth)}
        contentContainerStyle={[styles.content, isLargeWindow && styles.wrappedContent]}
      />
      {offset > SPACING.md && <ScrollArrow side="left" onPress={() => scrollByPage(-1)} />}
      {remainingWidth > SPACING.md && <ScrollArrow side="right" onPress={() => scrollByPage(1)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.md },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  wrappedContent: { width: '100%', flexWrap: 'wrap', rowGap: SPACING.xs },
});
