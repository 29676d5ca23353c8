import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InputRegion } from '@/components/mathField/InputRegion';
import type { Cell } from '@/services/input/drafts';
import { SPACING } from '@/theme';
import { CellIssues } from './CellIssues';
import { CELL_GAP } from './gridMetrics';

interface CellGroupProps {
  cells: readonly Cell[];
  heading?: ReactNode;
  /** The inputs of `cells`. They wrap where the row is full. */
  children: ReactNode;
}

/** Cells with their heading and their messages, which are scrolled into view together. */
export function CellGroup({ cells, heading, children }: CellGroupProps): ReactNode {
  return (
    <InputRegion style={styles.group}>
      {heading}
      <View style={styles.cells}>{children}</View>
      <CellIssues cells={cells} />
    </InputRegion>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP },
});
