import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThemedText } from '@/components/shared/ThemedText';
import { useTranslate } from '@/hooks/useTranslate';
import type { WalkThrough } from '@/hooks/walkThrough/useWalkThrough';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

interface WalkThroughProgressProps {
  walkThrough: WalkThrough;
  stepCount: number;
}

export function WalkThroughProgress({
  walkThrough: { stage, progress },
  stepCount,
}: WalkThroughProgressProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  return (
    <View style={styles.row}>
      <ThemedText size="sm" weight="semiBold" color="muted" style={styles.label}>
        {stage.kind === 'answers'
          ? t('walkThrough.complete')
          : t('walkThrough.progress', { number: stage.stepIndex + 1, total: stepCount })}
      </ThemedText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${100 * progress}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  // The minimum width keeps the track still while the number changes.
  label: { minWidth: 104, maxWidth: '70%' },
  track: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: palette.tint },
  fill: { height: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: palette.primary },
}));
