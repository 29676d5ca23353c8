import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GraphExplorer } from '@/components/graph/GraphExplorer';
import { GraphLegend } from '@/components/graph/GraphLegend';
import { EmptyState } from '@/components/shared/EmptyState';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { useSolution } from '@/hooks/solution/useSolution';
import { useTranslate } from '@/hooks/useTranslate';
import type { StackScreenProps } from '@/navigation/types';
import type { Size } from '@/services/drawing/box';
import { createStylesHook, RADIUS, SIZE, SPACING } from '@/theme';

export function GraphScreen({ route }: StackScreenProps<'Graph'>): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const { graph } = useSolution(route.params);
  // The size is measured, because the header and the legend grow with the system font size.
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <ScreenFrame title={t('graph.title')} variant="stack" maxWidth={SIZE.twoColumnWidth}>
      {graph === null ? (
        <EmptyState icon={ChartSpline} text={t('graph.missing')} />
      ) : (
        <GestureHandlerRootView style={[styles.content, { paddingBottom: insets.bottom }]}>
          <View testID="graph-frame" style={styles.frame} onLayout={handleLayout}>
            {size && <GraphExplorer graph={graph} size={size} />}
          </View>
          <View style={styles.legend}>
            <GraphLegend graph={graph} />
          </View>
        </GestureHandlerRootView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createStylesHook((palette) => ({
  content: { flex: 1, paddingHorizontal: SPACING.sm },
  frame: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.lg, backgroundColor: palette.surface },
  legend: { flexDirection: 'row', padding: SPACING.sm },
}));
