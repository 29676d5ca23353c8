import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SaveButton } from '@/components/saved/SaveButton';
import { ActionButton } from '@/components/shared/ActionButton';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowMetrics } from '@/hooks/useWindowMetrics';
import type { Solution, SolveRequest } from '@/services/solver/core';
import { FONT_SIZE, SIZE, SPACING } from '@/theme';
import { BarIconButton } from './BarIconButton';
import { BottomBar } from './BottomBar';
import { CopyDialog } from './CopyDialog';

interface SolutionActionsProps {
  request: SolveRequest;
  solution: Solution;
  onEdit: () => void;
}

/** The dp that the bar's margins, gaps, paddings and three icons take. */
const WIDTH_WITHOUT_LABELS = 180;
const AVERAGE_CHARACTER_WIDTH = 0.6 * FONT_SIZE.md;

/** Save, Copy and Edit. Where the three labels do not fit in a row, only Save keeps its label. */
export function SolutionActions({ request, solution, onEdit }: SolutionActionsProps): ReactNode {
  const t = useTranslate();
  const { width, fontScale } = useWindowMetrics();
  const [isCopyDialogOpen, setIsCopyDialogOpen] = useState(false);
  const secondaryActions = [
    { label: t('solution.copy'), icon: Copy, onPress: () => setIsCopyDialogOpen(true) },
    { label: t('solution.edit'), icon: Pencil, onPress: onEdit },
  ];
  const labels = [t('saved.saved'), ...secondaryActions.map((action) => action.label)];
  const labelsWidth = labels.join('').length * AVERAGE_CHARACTER_WIDTH * fontScale;
  const showsLabels = WIDTH_WITHOUT_LABELS + labelsWidth <= Math.min(width, SIZE.readableWidth);

  return (
    <BottomBar>
      <SaveButton request={request} style={styles.mainButton} />
      {secondaryActions.map(({ label, ...action }) =>
        showsLabels ? (
          <ActionButton
            key={label}
            {...action}
            label={label}
            variant="tonal"
            style={styles.secondaryButton}
          />
        ) : (
          <BarIconButton key={label} {...action} accessibilityLabel={label} />
        )
      )}
      {isCopyDialogOpen && (
        <CopyDialog solution={solution} onDismiss={() => setIsCopyDialogOpen(false)} />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  mainButton: { flexGrow: 4, flexShrink: 1, paddingHorizontal: SPACING.sm },
  secondaryButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
