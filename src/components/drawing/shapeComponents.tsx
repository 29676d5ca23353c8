import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import {
  createPathData,
  type Dot,
  type Fill,
  type Label,
  type Stroke,
} from '@/services/drawing/shapes';
import { usePalette } from '@/theme';

const DASH_PATTERN = [4, 4];
const DOT_BORDER_WIDTH = 1.75;
const BADGE_PADDING = 3.25;
const BADGE_RADIUS = 5;

export function StrokeShape({ shape }: { shape: Stroke }): ReactNode {
  const palette = usePalette();
  return (
    <Path
      d={createPathData(shape.lines)}
      fill="none"
      stroke={palette[shape.color]}
      strokeWidth={shape.width}
      strokeOpacity={shape.opacity}
      strokeDasharray={shape.isDashed ? DASH_PATTERN : undefined}
      strokeLinecap={shape.isDashed ? 'butt' : 'round'}
      strokeLinejoin="round"
    />
  );
}

export function FillShape({ shape }: { shape: Fill }): ReactNode {
  const palette = usePalette();
  return (
    <Path
      d={createPathData(shape.polygons)}
      fill={palette[shape.color]}
      fillOpacity={shape.opacity}
    />
  );
}

export function DotShape({ shape }: { shape: Dot }): ReactNode {
  const palette = usePalette();
  return (
    <Circle
      cx={shape.center[0]}
      cy={shape.center[1]}
      r={shape.radius}
      fill={palette[shape.color]}
      stroke={shape.borderColor ? palette[shape.borderColor] : 'none'}
      strokeWidth={DOT_BORDER_WIDTH}
    />
  );
}

export function LabelShape({ shape }: { shape: Label }): ReactNode {
  const palette = usePalette();
  const { text, box, color, badgeColor } = shape;
  return (
    <>
      {badgeColor && (
        <Rect
          x={box.minX - BADGE_PADDING}
          y={box.minY - BADGE_PADDING}
          width={text.width + 2 * BADGE_PADDING}
          height={text.height + 2 * BADGE_PADDING}
          rx={BADGE_RADIUS}
          fill={palette[badgeColor]}
        />
      )}
      <Path
        d={text.path}
        transform={`translate(${box.minX} ${box.minY + text.ascent}) scale(${text.pathScale})`}
        fill={palette[color]}
      />
    </>
  );
}
