import { getBoxCenter, type Box } from './box';
import type { Point, Polyline } from './plane';

/** Maps model coordinates, with y up, to screen coordinates in dp, with y down. */
export interface Viewport {
  readonly modelCenter: Point;
  /** Where `modelCenter` is on screen. */
  readonly screenCenter: Point;
  /** In dp for each model unit. */
  readonly xScale: number;
  readonly yScale: number;
}

/** The largest view of `bounds` inside `frame`. `equal` scaling keeps angles and circles true. */
export function fitViewport(bounds: Box, frame: Box, scaling: 'equal' | 'free'): Viewport {
  const xScale = (frame.maxX - frame.minX) / (bounds.maxX - bounds.minX);
  const yScale = (frame.maxY - frame.minY) / (bounds.maxY - bounds.minY);
  const equalScale = Math.min(xScale, yScale);
  return {
    modelCenter: getBoxCenter(bounds),
    screenCenter: getBoxCenter(frame),
    xScale: scaling === 'equal' ? equalScale : xScale,
    yScale: scaling === 'equal' ? equalScale : yScale,
  };
}

export function convertToScreen(point: Point, viewport: Viewport): Point {
  const { modelCenter, screenCenter, xScale, yScale } = viewport;
  return [
    screenCenter[0] + (point[0] - modelCenter[0]) * xScale,
    screenCenter[1] - (point[1] - modelCenter[1]) * yScale,
  ];
}

export function convertLineToScreen(line: Polyline, viewport: Viewport): Polyline {
  return line.map((point) => convertToScreen(point, viewport));
}

export function convertLinesToScreen(
  lines: readonly Polyline[] | undefined,
  viewport: Viewport
): Polyline[] {
  return lines?.map((line) => convertLineToScreen(line, viewport)) ?? [];
}

/** The part of the model that is shown in `frame`. */
export function getModelBounds(frame: Box, viewport: Viewport): Box {
  const { modelCenter, screenCenter, xScale, yScale } = viewport;
  return {
    minX: modelCenter[0] + (frame.minX - screenCenter[0]) / xScale,
    maxX: modelCenter[0] + (frame.maxX - screenCenter[0]) / xScale,
    minY: modelCenter[1] - (frame.maxY - screenCenter[1]) / yScale,
    maxY: modelCenter[1] - (frame.minY - screenCenter[1]) / yScale,
  };
}
