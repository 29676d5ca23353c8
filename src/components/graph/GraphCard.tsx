import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingCanvas } from '@/components/drawing/DrawingCanvas';
import { useContentWidth } from '@/components/formula/contentWidth';
import { Card } from '@/components/shared/Card';
import { TouchTarget } from '@/components/shared/TouchTarget';
import { useLabelSettings } from '@/hooks/useLabelSettings';
import { useTranslate } from '@/hooks/useTranslate';
import { describeGraph } from '@/services/drawing/graph/describeGraph';
import { frameGraph, getGraphHeight } from '@/services/drawing/graph/graphView';
import { layoutGraph } from '@/services/drawing/graph/layoutGraph';
import type { GraphSpec } from '@/services/solver/core';
import { SPACING, usePalette } from '@/theme';
import { GraphLegend } from './GraphLegend';

interface GraphCardProps {
  graph: GraphSpec;
  /** Shows only what was given, in the same frame. */
  hidesFound?: boolean;
  /** Opens the graph full screen. */
  onPress?: () => void;
}

const ICON_SIZE = 16;

/** A still graph. It handles no gesture but a tap, so it never takes over the scroll. */
export function GraphCard({ graph, hidesFound = false, onPress }: GraphCardProps): ReactNode {
  const t = useTranslate();
  const palette = usePalette();
  const settings = useLabelSettings();
  const width = useContentWidth() + 2 * (SPACING.md - SPACING.sm);
  const height = getGraphHeight(graph, width);
  const { shapes, description } = useMemo(
    () => ({
      shapes: layoutGraph(graph, frameGraph(graph, { width, height }), { ...settings, hidesFound }),
      description: describeGraph(graph, hidesFound, settings.printOptions),
    }),
    [graph, hidesFound, width, height, settings]
  );
  const card = (
    <Card style={styles.card}>
      <DrawingCanvas shapes={shapes} width={width} height={height} />
      <View style={styles.footer}>
        <GraphLegend graph={graph} hidesFound={hidesFound} />
        {onPress && <Maximize2 size={ICON_SIZE} color={palette.primary} />}
      </View>
    </Card>
  );
  return onPress ? (
    <TouchTarget aria-label={`${t('graph.open')} ${description}`} onPress={onPress}>
      {card}
    </TouchTarget>
  ) : (
    <View accessible role="img" aria-label={description}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.sm,
  },
});
