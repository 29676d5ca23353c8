export type RealFunction = (x: number) => number;

/** `y` is NaN outside the domain of the function. */
export interface SampledPoint {
  readonly x: number;
  readonly y: number;
}

/** A smaller residual is rounding noise. */
export const NOISE_RESIDUAL = 1e-14;

/** The step of a central difference, relative to the width of the interval that is searched. */
const SLOPE_STEP = 5e-5;

/** The last point from `start` toward `endX` at which `isInside` holds, to full precision. */
export function bisectInterval(
  compute: RealFunction,
  start: SampledPoint,
  endX: number,
  isInside: (y: number) => boolean
): SampledPoint {
  let inside = start;
  let outsideX = endX;
  for (;;) {
    const x = inside.x + (outsideX - inside.x) / 2;
    if (x === inside.x || x === outsideX) return inside;
    const y = compute(x);
    if (isInside(y)) inside = { x, y };
    else outsideX = x;
  }
}

/** The last x from `start` toward `end` at which the function keeps its sign and `minMagnitude`. */
export function approachZero(
  compute: RealFunction,
  start: SampledPoint,
  end: SampledPoint,
  minMagnitude: number
): number {
  const sign = Math.sign(start.y);
  return bisectInterval(compute, start, end.x, (y) => sign * y >= minMagnitude).x;
}

/** The center of the interval in which the residual is noise, which is wide at a triple root. */
export function findCrossing(
  compute: RealFunction,
  start: SampledPoint,
  end: SampledPoint
): number {
  const x = start.x + (end.x - start.x) / 2;
  const middle = { x, y: compute(x) };
  if (x !== start.x && x !== end.x && Math.abs(middle.y) >= NOISE_RESIDUAL) {
    return middle.y * start.y > 0
      ? findCrossing(compute, middle, end)
      : findCrossing(compute, start, middle);
  }
  const lowX = approachZero(compute, start, end, NOISE_RESIDUAL);
  const highX = approachZero(compute, end, start, NOISE_RESIDUAL);
  return lowX + (highX - lowX) / 2;
}

/**
 * The minimum of sign · compute(x) between `lowX` and `highX`. The zero of the slope locates it
 * to about 11 digits, where comparing values gives only 8.
 */
export function findExtremum(
  compute: RealFunction,
  sign: number,
  [lowX, startX, highX]: number[]
): SampledPoint {
  const stepSize = SLOPE_STEP * (highX - lowX);
  const computeSlope: RealFunction = (x) => sign * (compute(x + stepSize) - compute(x - stepSize));
  const start = { x: startX, y: computeSlope(startX) };
  const endX = start.y < 0 ? highX : lowX;
  const { x } = bisectInterval(computeSlope, start, endX, (slope) => slope * start.y > 0);
  return { x, y: compute(x) };
}
