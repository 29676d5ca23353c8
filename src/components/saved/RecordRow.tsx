import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Formula } from '@/components/formula/Formula';
import { IconButton } from '@/components/shared/IconButton';
import { ThemedText } from '@/components/shared/ThemedText';
import { TouchTarget } from '@/components/shared/TouchTarget';
import type { RecordActions } from '@/hooks/saved/useRecordActions';
import { useSolution } from '@/hooks/solution/useSolution';
import { useTranslate } from '@/hooks/useTranslate';
import type { SolveRecord } from '@/store/helpers/entrySchemas';
import { RADIUS, SIZE, SPACING } from '@/theme';
import { listRowActions } from './listRowActions';
import { SwipeableRow, type SwipeableRef } from './SwipeableRow';

interface RecordRowProps {
  record: SolveRecord;
  actions: RecordActions;
  formatDate: (record: SolveRecord) => string;
  onSwipeStart: (rowRef: SwipeableRef) => void;
}

export const RecordRow = memo(function RecordRow({
  record,
  actions,
  formatDate,
  onSwipeStart,
}: RecordRowProps): ReactNode {
  const t = useTranslate();
  const { statement } = useSolution(record);
  const [isOpen, setIsOpen] = useState(false);
  const solverName = t(`solver.${record.solverId}`);
  const name = record.title ?? solverName;
  return (
    <SwipeableRow
      actions={listRowActions(record, actions, t)}
      isOpen={isOpen}
      onOpenChange={setIsOpen}
      onSwipeStart={onSwipeStart}
    >
      {/* A swipe with a mouse ends in a click, which must not open the solution. */}
      <TouchTarget onPress={() => !isOpen && actions.openSolution(record)} style={styles.summary}>
        <ThemedText weight="semiBold">{name}</ThemedText>
        <ThemedText size="sm" color="muted" style={styles.details}>
          {record.title === null ? formatDate(record) : `${solverName} · ${formatDate(record)}`}
        </ThemedText>
        {statement && <Formula expr={statement} inset={SIZE.touchTarget - SPACING.md} />}
      </TouchTarget>
      <IconButton
        icon={EllipsisVertical}
        color="muted"
        accessibilityLabel={`${t('saved.actions')}: ${name}`}
        onPress={() => !isOpen && actions.openDialog({ record, view: 'menu' })}
      />
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.lg,
    outlineOffset: -2,
  },
  details: { marginBottom: SPACING.xs },
});
