import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { DrawingCanvas } from '@/components/drawing/DrawingCanvas';
import { layoutThumbnail } from '@/services/sketch/layoutThumbnail';
import type { SolverId } from '@/services/solver/catalog/sections';

const SIDE = 44;

/** The small, unlabeled figure of a Geometry solver. The name beside it is its description. */
export const SketchThumbnail = memo(function SketchThumbnail({
  solverId,
}: {
  solverId: SolverId;
}): ReactNode {
  return (
    <View aria-hidden>
      <DrawingCanvas shapes={layoutThumbnail(solverId, SIDE)} width={SIDE} height={SIDE} />
    </View>
  );
});
