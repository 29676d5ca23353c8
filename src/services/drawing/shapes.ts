import type { Box } from './box';
import type { Point, Polyline } from './plane';

/** The palette entries that drawings use. Components resolve them for the active theme. */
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

/** All lines of one style are one shape, and so one SVG node. */
export interface Stroke extends StrokeStyle {
  readonly kind: 'stroke';
  readonly lines: readonly Polyline[];
}

/** Filled by the nonzero rule: a polygon that winds the opposite way is a hole. */
export interface Fill extends FillStyle {
  readonly kind: 'fill';
  readonly polygons: readonly Polyline[];
}

export interface Dot extends DotStyle {
  readonly kind: 'dot';
  readonly center: Point;
}

/** A typeset formula, measured in dp. */
export interface LabelText {
  /** Starts at the left end of the baseline, in font units. */
  readonly path: string;
  /** In dp for each font unit. */
  readonly pathScale: number;
  readonly width: number;
  readonly height: number;
  readonly ascent: number;
}

export interface Label {
  readonly kind: 'label';
  readonly text: LabelText;

  readonly box: Box;
  readonly color: DrawingColor;
  readonly badgeColor?: DrawingColor;
}

/** In screen coordinates. A drawing is a list of shapes, from back to front. */
export type Shape = Stroke | Fill | Dot | Label;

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

export function createPathData(lines: readonly Polyline[]): string {
  return lines.map((line) => `M${line.map(formatPoint).join('L')}`).join('');
}

function formatPoint(point: Point): string {
  return `${Math.round(point[0] * 100) / 100} ${Math.round(point[1] * 100) / 100}`;
}
