import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ContentWidthContext, useContentWidth } from '@/components/formula/contentWidth';
import { Sentence } from '@/components/formula/Sentence';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { ThemedText } from '@/components/shared/ThemedText';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowMetrics } from '@/hooks/useWindowMetrics';
import type { Step } from '@/services/solver/core';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

interface StepRowProps {
  step: Step;
  /** The step shown above this one. A heading marks a change of branch between the two. */
  previousStep: Step | undefined;
  number: number;
  /** Marks the step that a walk-through has reached. */
  isCurrent?: boolean;
  /** What stands under the explanation. */
  children: ReactNode;
}

const BADGE_SIZE = 24;
const BADGE_GAP = SPACING.sm + SPACING.xs;

/** A step's number and explanation. */
export function StepRow({
  step,
  previousStep,
  number,
  isCurrent = false,
  children,
}: StepRowProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const badgeSize = BADGE_SIZE * useWindowMetrics().fontScale;
  const bodyWidth = useContentWidth() - badgeSize - BADGE_GAP;
  const { branchIndex } = step;
  return (
    <View role="listitem">
      {branchIndex !== previousStep?.branchIndex && (
        <SectionHeading style={styles.branchHeading}>
          {branchIndex === undefined
            ? t('solution.sharedSteps')
            : t('solve.branchHeading', { number: branchIndex + 1 })}
        </SectionHeading>
      )}
      <View style={styles.row}>
        <View
          style={[
            styles.badge,
            isCurrent && styles.currentBadge,
            { width: badgeSize, height: badgeSize },
          ]}
        >
          <ThemedText size="xs" weight="semiBold" color={isCurrent ? 'onPrimary' : 'primary'}>
            {number}
          </ThemedText>
        </View>
        <View style={styles.body}>
          <Sentence message={step.explanation} size="sm" />
          <ContentWidthContext value={bodyWidth}>{children}</ContentWidthContext>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  branchHeading: {
    marginTop: 0,
    marginBottom: SPACING.md,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  row: { flexDirection: 'row', gap: BADGE_GAP },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.tint,
  },
  currentBadge: { backgroundColor: palette.primary },
  // The padding centers the first line of the explanation on the badge.
  body: { flex: 1, gap: SPACING.sm, paddingTop: 2 },
}));
