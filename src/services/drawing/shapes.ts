import type { Box } from './box';
import type { LabelText } from './labels/labelText';
import type { Point, Polyline } from './plane';

/** The palette entries that drawings use. `paintShapes` resolves them for a theme. */
export type DrawingColor =
  | 'surface'
  | 'tint'
  | 'primary'
  | 'onPrimary'
  | 'text'
  | 'muted'
  | 'divider'
  | 'outline'
  | 'accent'
  | 'highlight';

export interface StrokeStyle {
  readonly color: DrawingColor;
  readonly width: number;
  readonly isDashed?: boolean;
  /** A minor line, which is interrupted for a label that has no other room. */
  readonly isInterruptible?: boolean;
  /** The dp from its middle that labels keep free, for a line that needs more than usual. */
  readonly clearance?: number;
  readonly opacity?: number;
}

interface FillStyle {
  readonly color: DrawingColor;
  readonly opacity?: number;
}

export interface DotStyle {
  readonly radius: number;
  readonly color: DrawingColor;
  readonly borderColor?: DrawingColor;
}

interface Stroke extends StrokeStyle {
  readonly kind: 'stroke';
  readonly lines: readonly Polyline[];
}

/** Filled by the nonzero rule: a polygon that winds the opposite way is a hole. */
interface Fill extends FillStyle {
  readonly kind: 'fill';
  readonly polygons: readonly Polyline[];
}

interface Dot extends DotStyle {
  readonly kind: 'dot';
  readonly center: Point;
}

interface Label {
  readonly kind: 'label';
  readonly text: LabelText;
  readonly box: Box;
  readonly color: DrawingColor;
}

/** The background that highlights the label in `box`. */
interface Badge {
  readonly kind: 'badge';
  readonly box: Box;
  readonly color: DrawingColor;
}

/** In screen coordinates. A drawing is a list of shapes, from back to front. */
export type Shape = Stroke | Fill | Dot | Badge | Label;

/** No shape if there are no `lines`, so that results can be spread into a drawing. */
export function strokeLines(lines: readonly Polyline[], style: StrokeStyle): Shape[] {
  return lines.length === 0 ? [] : [{ kind: 'stroke', lines, ...style }];
}

export function fillPolygons(polygons: readonly Polyline[], style: FillStyle): Shape[] {
  return polygons.length === 0 ? [] : [{ kind: 'fill', polygons, ...style }];
}

export function drawDots(centers: readonly Point[], style: DotStyle): Shape[] {
  return centers.map((center) => ({ kind: 'dot', center, ...style }));
}
