import { clampNumber } from '@/services/drawing/plane';
import type { FigureQuantities } from '@/services/solver/core';

/** The range in which a ratio or an angle is readable, and the value to draw if it is unknown. */
interface ReadableRange {
  readonly typical: number;
  readonly min: number;
  readonly max: number;
}

/** In degrees. */
export const MIN_ANGLE = 8;

/** The largest readable ratio between two dimensions of a plane figure. */
const MAX_RATIO = 8;
export const MIN_RATIO = 1 / MAX_RATIO;

/** NaN if the quantity is unknown, so that any proportion computed from it is unknown too. */
export function getSize(figure: FigureQuantities, key: string): number {
  return figure[key]?.size ?? NaN;
}

export function getRatio(figure: FigureQuantities, key: string, referenceKey: string): number {
  return getSize(figure, key) / getSize(figure, referenceKey);
}

/** The nearest readable value, or the typical one if `value` is NaN. */
export function easeValue(value: number, { typical, min, max }: ReadableRange): number {
  return clampNumber(Number.isNaN(value) ? typical : value, min, max);
}

/** Eases the ratio between two dimensions of a plane figure. */
export function easeRatio(ratio: number, typical: number): number {
  return easeValue(ratio, { typical, min: MIN_RATIO, max: MAX_RATIO });
}

/** Eases the angle at the center of a circle or a sphere. */
export function easeCentralAngle(angle: number, typical: number): number {
  return easeValue(angle, { typical, min: MIN_ANGLE, max: 360 - MIN_ANGLE });
}
