import { expandBox, type Box } from './box';
import { formatCircle, formatPolylines, formatRoundedBox } from './pathData';
import type { DrawingColor, Dot, Fill, Label, Shape, Stroke } from './shapes';

type Palette = Readonly<Record<DrawingColor, string>>;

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

/** The SVG paths that draw `shapes`, from back to front. */
export function paintShapes(shapes: readonly Shape[], palette: Palette): PathProps[] {
  return shapes.flatMap((shape) => {
    switch (shape.kind) {
      case 'stroke':
        return paintStroke(shape, palette);
      case 'fill':
        return paintFill(shape, palette);
      case 'dot':
        return paintDot(shape, palette);
      case 'label':
        return paintLabel(shape, palette);
    }
  });
}

function paintStroke(
  { lines, color, width, opacity, isDashed }: Stroke,
  palette: Palette
): PathProps {
  return {
    d: formatPolylines(lines),
    fill: 'none',
    stroke: palette[color],
    strokeWidth: width,
    strokeOpacity: opacity,
    strokeDasharray: isDashed ? DASH_PATTERN : undefined,
    strokeLinecap: isDashed ? 'butt' : 'round',
    strokeLinejoin: 'round',
  };
}

function paintFill({ polygons, color, opacity }: Fill, palette: Palette): PathProps {
  return { d: formatPolylines(polygons), fill: palette[color], fillOpacity: opacity };
}

function paintDot({ center, radius, color, borderColor }: Dot, palette: Palette): PathProps {
  return {
    d: formatCircle(center, radius),
    fill: palette[color],
    stroke: borderColor && palette[borderColor],
    strokeWidth: DOT_BORDER_WIDTH,
  };
}

function paintLabel({ text, box, color, badgeColor }: Label, palette: Palette): PathProps[] {
  const glyphs: PathProps = {
    d: text.path,
    fill: palette[color],
    transform: [text.pathScale, 0, 0, text.pathScale, box.minX, box.minY + text.ascent],
  };
  if (!badgeColor) return [glyphs];
  const badge = formatRoundedBox(expandBox(box, BADGE_PADDING), BADGE_RADIUS);
  return [{ d: badge, fill: palette[badgeColor] }, glyphs];
}
