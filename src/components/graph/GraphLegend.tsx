import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingCanvas } from '@/components/drawing/DrawingCanvas';
import { ThemedText } from '@/components/shared/ThemedText';
import { useTranslate } from '@/hooks/useTranslate';
import { getLegendEntries, LEGEND_SAMPLE_SIZE } from '@/services/drawing/graph/legend';
import type { GraphSpec } from '@/services/solver/core';
import { SPACING } from '@/theme';

interface GraphLegendProps {
  graph: GraphSpec;
  hidesFound?: boolean;
}

/** Hidden from screen readers, because the description of the graph names each role. */
export function GraphLegend({ graph, hidesFound = false }: GraphLegendProps): ReactNode {
  const t = useTranslate();
  return (
    <View aria-hidden style={styles.legend}>
      {getLegendEntries(graph, hidesFound).map(({ role, sample }) => (
        <View key={role} style={styles.entry}>
          <DrawingCanvas shapes={sample} {...LEGEND_SAMPLE_SIZE} />
          <ThemedText size="xs" color="muted">
            {t(`graph.role.${role}`)}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm + SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
