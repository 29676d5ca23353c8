import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CARD_INSET, ContentWidthContext } from '@/components/formula/contentWidth';
import { useSolutionLayout } from '@/hooks/solution/useSolutionLayout';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { SPACING } from '@/theme';

export interface ColumnsScroller {
  scrollTo: (target: 'overview' | 'stepsStart' | 'stepsEnd') => void;
}

interface SolutionColumnsProps {
  ref: Ref<ColumnsScroller>;
  /** The problem, its answers and its drawing. */
  overview: ReactNode;
  steps: ReactNode;
  /** Called when the content that holds the steps has been laid out at a new size. */
  onContentSizeChange?: () => void;
}

const OVERVIEW_WIDTH_SHARE = 0.44;

const CARD_GAP = SPACING.sm + SPACING.xs;

/** The overview above the steps, or beside them in a wide window, where each scrolls by itself. */
export function SolutionColumns({
  ref,
  overview,
  steps,
  onContentSizeChange,
}: SolutionColumnsProps): ReactNode {
  const { hasTwoColumns, frameWidth } = useSolutionLayout();
  const animated = !useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const overviewHeightRef = useRef(0);

  useImperativeHandle(ref, () => ({
    scrollTo(target) {
      const y = target === 'overview' || hasTwoColumns ? 0 : overviewHeightRef.current + CARD_GAP;
      if (target === 'stepsEnd') scrollRef.current?.scrollToEnd({ animated });
      else scrollRef.current?.scrollTo({ y, animated });
    },
  }));

  const overviewWidth = hasTwoColumns ? Math.round(frameWidth * OVERVIEW_WIDTH_SHARE) : 0;
  return (
    <View style={styles.columns}>
      {hasTwoColumns && (
        <ContentWidthContext value={overviewWidth - CARD_INSET}>
          <ScrollView
            tabIndex={0}
            style={[styles.overviewColumn, { width: overviewWidth }]}
            contentContainerStyle={styles.content}
          >
            {overview}
          </ScrollView>
        </ContentWidthContext>
      )}
      <ContentWidthContext value={frameWidth - overviewWidth - CARD_INSET}>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          onContentSizeChange={onContentSizeChange}
          style={styles.stepsColumn}
          contentContainerStyle={styles.content}
        >
          {!hasTwoColumns && (
            <View
              onLayout={(event) => (overviewHeightRef.current = event.nativeEvent.layout.height)}
              style={styles.overview}
            >
              {overview}
            </View>
          )}
          {steps}
        </ScrollView>
      </ContentWidthContext>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  overviewColumn: { flexGrow: 0, flexShrink: 0, outlineOffset: -2 },
  stepsColumn: { flex: 1, outlineOffset: -2 },
  content: { gap: CARD_GAP, padding: SPACING.md, paddingTop: SPACING.xs },
  overview: { gap: CARD_GAP },
});
