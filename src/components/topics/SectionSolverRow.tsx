import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE } from '@/theme';
import { FavoriteStar } from './FavoriteStar';
import { SolverRow, type SolverRowProps } from './SolverRow';

export const SectionSolverRow = memo(function SectionSolverRow(props: SolverRowProps): ReactNode {
  const { solverId } = props;
  return (
    <SolverRow {...props} accessory={<FavoriteStar solverId={solverId} style={styles.star} />} />
  );
});

const styles = StyleSheet.create({
  // Aligns the icon, rather than its larger touch target, with the end of the divider.
  star: { marginEnd: (SIZE.icon - SIZE.touchTarget) / 2 },
});
