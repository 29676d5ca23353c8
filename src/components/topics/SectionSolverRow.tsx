import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SketchThumbnail } from '@/components/sketch/SketchThumbnail';
import { hasSketch } from '@/services/sketch/sketchCatalog';
import { SIZE } from '@/theme';
import { FavoriteStar } from './FavoriteStar';
import { SolverRow, type SolverRowProps } from './SolverRow';

export const SectionSolverRow = memo(function SectionSolverRow(props: SolverRowProps): ReactNode {
  const { solverId } = props;
  return (
    <SolverRow
      {...props}
      leading={hasSketch(solverId) && <SketchThumbnail solverId={solverId} />}
      accessory={<FavoriteStar solverId={solverId} style={styles.star} />}
    />
  );
});

const styles = StyleSheet.create({
  // Aligns the icon, rather than its larger touch target, with the end of the divider.
  star: { marginEnd: (SIZE.icon - SIZE.touchTarget) / 2 },
});
