import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { DrawingCanvas } from '@/components/drawing/DrawingCanvas';
import { layoutThumbnail } from '@/services/sketch/layoutThumbnail';
import type { SolverId } from '@/services/solver/catalog/sections';
import { SIZE } from '@/theme';

/** The small, unlabeled figure of a Geometry solver. The name beside it is its description. */
export const SketchThumbnail = memo(function SketchThumbnail({
  solverId,
}: {
  solverId: SolverId;
}): ReactNode {
  return (
    <View aria-hidden>
      <DrawingCanvas
        shapes={layoutThumbnail(solverId, SIZE.thumbnail)}
        width={SIZE.thumbnail}
        height={SIZE.thumbnail}
      />
    </View>
  );
});
