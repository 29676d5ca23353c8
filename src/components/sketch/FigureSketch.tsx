import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DrawingCanvas } from '@/components/drawing/DrawingCanvas';
import { useContentWidth } from '@/components/formula/contentWidth';
import { Card } from '@/components/shared/Card';
import { ThemedText } from '@/components/shared/ThemedText';
import { useLabelSettings } from '@/hooks/useLabelSettings';
import { useTranslate } from '@/hooks/useTranslate';
import { describeSketch } from '@/services/sketch/describeSketch';
import { getSketchHeight, layoutSketch } from '@/services/sketch/layoutSketch';
import { planSketch, type SketchRequest } from '@/services/sketch/planSketch';
import { SPACING } from '@/theme';

interface FigureSketchProps extends SketchRequest {
  /** The height of the drawing in dp. By default, that of a `figure` follows its proportions. */
  height?: number;
}

const INPUT_HEIGHT = 160;

/** A card with the sketch of a Geometry solver: to scale if it has a `figure`. */
export function FigureSketch({
  solverId,
  figure,
  knownKeys = [],
  activeKey,
  hidesFound,
  height = figure ? undefined : INPUT_HEIGHT,
}: FigureSketchProps): ReactNode {
  const t = useTranslate();
  const settings = useLabelSettings();
  const width = useContentWidth() + 2 * SPACING.md;
  // Compared by value, so that a key press that changes no known lays nothing out again.
  const joinedKeys = knownKeys.join();
  const { size, shapes, description, isNotToScale } = useMemo(() => {
    const plan = planSketch({
      solverId,
      figure,
      knownKeys: joinedKeys.split(','),
      activeKey,
      hidesFound,
    });
    const size = { width, height: height ?? getSketchHeight(plan, width) };
    return {
      size,
      shapes: layoutSketch(plan, size, settings),
      description: describeSketch(plan, settings.printOptions),
      isNotToScale: plan.isNotToScale,
    };
  }, [solverId, figure, joinedKeys, activeKey, hidesFound, width, height, settings]);
  return (
    <Card accessible role="img" aria-label={description} style={styles.card}>
      <DrawingCanvas shapes={shapes} {...size} />
      {isNotToScale && (
        <ThemedText size="xs" color="muted" style={styles.note}>
          {t('sketch.notToScale')}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: 0 },
  note: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
