import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { paintShapes } from '@/services/drawing/paintShapes';
import type { Shape } from '@/services/drawing/shapes';
import { usePalette } from '@/theme';

interface DrawingCanvasProps {
  shapes: readonly Shape[];
  width: number;
  height: number;
  /** The dp that the canvas extends beyond `width` and `height` on each side. */
  margin?: number;
}

/** Draws laid-out shapes. The parent gives them an accessible description. */
export const DrawingCanvas = memo(function DrawingCanvas({
  shapes,
  width,
  height,
  margin = 0,
}: DrawingCanvasProps): ReactNode {
  const palette = usePalette();
  const outerWidth = width + 2 * margin;
  const outerHeight = height + 2 * margin;
  return (
    <Svg
      width={outerWidth}
      height={outerHeight}
      viewBox={`${-margin} ${-margin} ${outerWidth} ${outerHeight}`}
    >
      {paintShapes(shapes, palette).map((pathProps, index) => (
        <Path key={index} {...pathProps} />
      ))}
    </Svg>
  );
});
