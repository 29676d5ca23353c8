import { memo, type ReactNode } from 'react';
import Svg from 'react-native-svg';
import type { Shape } from '@/services/drawing/shapes';
import { DotShape, FillShape, LabelShape, StrokeShape } from './shapeComponents';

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
  const outerWidth = width + 2 * margin;
  const outerHeight = height + 2 * margin;
  return (
    <Svg
      width={outerWidth}
      height={outerHeight}
      viewBox={`${-margin} ${-margin} ${outerWidth} ${outerHeight}`}
    >
      {shapes.map(renderShape)}
    </Svg>
  );
});

function renderShape(shape: Shape, index: number): ReactNode {
  switch (shape.kind) {
    case 'stroke':
      return <StrokeShape key={index} shape={shape} />;
    case 'fill':
      return <FillShape key={index} shape={shape} />;
    case 'dot':
      return <DotShape key={index} shape={shape} />;
    case 'label':
      return <LabelShape key={index} shape={shape} />;
  }
}
