import { paintLabel } from '@/services/typesetting';
import { expandBox } from './box';
import { formatCircle, formatPolylines, formatRoundedBox } from './pathData';
import type { DrawingColor, Shape, StrokeStyle } from './shapes';

export type DrawingPalette = Readonly<Record<DrawingColor, string>>;

/** The props of one SVG Path. */
export interface PathProps {
  readonly d: string;
  readonly fill: string;
  readonly fillOpacity?: number;
  readonly stroke?: string;
  readonly strokeWidth?: number;
  readonly strokeOpacity?: number;
  readonly strokeDasharray?: readonly number[];
  readonly strokeLinecap?: 'butt' | 'round';
  readonly strokeLinejoin?: 'round';
  /** A matrix, because react-native-svg parses a transform string slowly on a phone. */
  readonly transform?: [number, number, number, number, number, number];
}

const DASH_PATTERN = [4, 4];
const DOT_BORDER_WIDTH = 1.75;
const BADGE_PADDING = 3.25;
const BADGE_RADIUS = 5;

/**
 * The SVG paths that draw `shapes`, from back to front. Each path is a native view, so shapes of
 * one style share a path, at the depth of the first of them.
 */
export function paintShapes(shapes: readonly Shape[], palette: DrawingPalette): PathProps[] {
  const groups = new Map<string, { firstShape: Shape; data: string }>();
  shapes.forEach((shape, index) => {
    const key = getStyleKey(shape, index);
    const group = groups.get(key);
    if (group) group.data += formatShape(shape);
    else groups.set(key, { firstShape: shape, data: formatShape(shape) });
  });
  return Array.from(groups.values(), ({ firstShape, data }) =>
    paintPath(data, firstShape, palette)
  );
}

export function paintStroke(
  d: string,
  { color, width, opacity, isDashed }: StrokeStyle,
  palette: DrawingPalette
): PathProps {
  return {
    d,
    fill: 'none',
    stroke: palette[color],
    strokeWidth: width,
    strokeOpacity: opacity,
    strokeDasharray: isDashed ? DASH_PATTERN : undefined,
    strokeLinecap: isDashed ? 'butt' : 'round',
    strokeLinejoin: 'round',
  };
}

function getStyleKey(shape: Shape, index: number): string {
  switch (shape.kind) {
    case 'label':
      return `label ${shape.color} ${shape.text.scale}`;
    case 'stroke':
      return `stroke ${shape.color} ${shape.width} ${shape.opacity} ${shape.isDashed}`;
    case 'dot':
      return `dot ${shape.color} ${shape.borderColor} ${shape.radius}`;
    case 'fill':
      // Translucent fills stay apart: they darken each other, and may wind in opposite directions.
      return `fill ${shape.opacity === undefined ? shape.color : index}`;
    case 'badge':
      return `badge ${shape.color}`;
  }
}

function formatShape(shape: Shape): string {
  switch (shape.kind) {
    case 'label': {
      const { formula, scale } = shape.text;
      return paintLabel(formula, shape.box.minX / scale, shape.box.minY / scale + formula.ascent);
    }
    case 'stroke':
      return formatPolylines(shape.lines);
    case 'dot':
      return formatCircle(shape.center, shape.radius);
    case 'fill':
      return formatPolylines(shape.polygons);
    case 'badge':
      return formatRoundedBox(expandBox(shape.box, BADGE_PADDING), BADGE_RADIUS);
  }
}

function paintPath(d: string, style: Shape, palette: DrawingPalette): PathProps {
  const fill = palette[style.color];
  switch (style.kind) {
    case 'label':
      return { d, fill, transform: [style.text.scale, 0, 0, style.text.scale, 0, 0] };
    case 'stroke':
      return paintStroke(d, style, palette);
    case 'dot':
      return style.borderColor
        ? { d, fill, stroke: palette[style.borderColor], strokeWidth: DOT_BORDER_WIDTH }
        : { d, fill };
    case 'fill':
      return { d, fill, fillOpacity: style.opacity };
    case 'badge':
      return { d, fill };
  }
}
