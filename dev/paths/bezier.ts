import {
  getDistance,
  getDotProduct,
  interpolatePoints,
  movePoint,
  ORIGIN,
  subtractPoints,
  clampNumber,
  type Point,
} from '@/services/drawing/plane';

/** The control points of a line, a quadratic or a cubic, with both ends. */
export type Bezier = readonly Point[];

/** By degree. */
const FIT_ITERATION_COUNTS = { 1: 0, 2: 6, 3: 30 };

/** De Casteljau's algorithm. */
export function evaluateBezier(bezier: Bezier, parameter: number): Point {
  if (bezier.length === 1) return bezier[0];
  const reduced = bezier
    .slice(1)
    .map((to, index) => interpolatePoints(bezier[index], to, parameter));
  return evaluateBezier(reduced, parameter);
}

/**
 * A curve of `degree` with integer control points that stays within `tolerance` of the densely
 * spaced `samples`, or null if none is found.
 */
export function fitBezier(
  samples: readonly Point[],
  degree: 1 | 2 | 3,
  tolerance: number
): Bezier | null {
  let parameters = getChordParameters(samples);
  let bezier = solveControlPoints(samples, parameters, degree);
  for (let iteration = 0; iteration < FIT_ITERATION_COUNTS[degree]; iteration += 1) {
    parameters = refineParameters(bezier, samples, parameters);
    bezier = solveControlPoints(samples, parameters, degree);
  }
  const rounded = bezier.map(([x, y]): Point => [Math.round(x), Math.round(y)]);
  const finalParameters = refineParameters(rounded, samples, parameters);
  return measureError(rounded, samples, finalParameters) <= tolerance ? rounded : null;
}

/** The fraction of the length of `samples` at which each of them lies. */
function getChordParameters(samples: readonly Point[]): number[] {
  let length = 0;
  const offsets = samples.map(
    (sample, index) => (length += getDistance(samples[index - 1] ?? sample, sample))
  );
  return offsets.map((offset) => offset / length);
}

/** The least-squares curve between the ends of `samples`, by the normal equations. */
function solveControlPoints(
  samples: readonly Point[],
  parameters: readonly number[],
  degree: 1 | 2 | 3
): Bezier {
  const start = samples[0];
  const end = samples[samples.length - 1];
  if (degree === 1) return [start, end];
  const residuals = parameters.map((t, index) =>
    movePoint(movePoint(samples[index], start, -((1 - t) ** degree)), end, -(t ** degree))
  );
  const sumResiduals = (weights: readonly number[]): Point =>
    residuals.reduce((sum, residual, index) => movePoint(sum, residual, weights[index]), ORIGIN);

  const firstBasis = parameters.map((t) => degree * t * (1 - t) ** (degree - 1));
  const firstSum = sumResiduals(firstBasis);
  const firstNorm = sumProducts(firstBasis, firstBasis);
  if (degree === 2) return [start, movePoint(ORIGIN, firstSum, 1 / firstNorm), end];

  const secondBasis = parameters.map((t) => 3 * t * t * (1 - t));
  const secondSum = sumResiduals(secondBasis);
  const secondNorm = sumProducts(secondBasis, secondBasis);
  const overlap = sumProducts(firstBasis, secondBasis);
  const determinant = firstNorm * secondNorm - overlap * overlap;
  const combineSums = (firstWeight: number, secondWeight: number): Point =>
    movePoint(
      movePoint(ORIGIN, firstSum, firstWeight / determinant),
      secondSum,
      secondWeight / determinant
    );
  return [start, combineSums(secondNorm, -overlap), combineSums(-overlap, firstNorm), end];
}

function sumProducts(left: readonly number[], right: readonly number[]): number {
  return left.reduce((sum, value, index) => sum + value * right[index], 0);
}

/** Moves each parameter along the tangent toward the point of `bezier` nearest to its sample. */
function refineParameters(
  bezier: Bezier,
  samples: readonly Point[],
  parameters: readonly number[]
): number[] {
  const differences = bezier.slice(1).map((to, index) => subtractPoints(to, bezier[index]));
  return parameters.map((parameter, index) => {
    const tangent = movePoint(ORIGIN, evaluateBezier(differences, parameter), differences.length);
    const offset = subtractPoints(samples[index], evaluateBezier(bezier, parameter));
    const step = getDotProduct(offset, tangent) / getDotProduct(tangent, tangent) || 0;
    return clampNumber(parameter + step, 0, 1);
  });
}

/** Also measures halfway between two samples, where a curve that loops would be far off. */
function measureError(
  bezier: Bezier,
  samples: readonly Point[],
  parameters: readonly number[]
): number {
  const errors = samples
    .slice(1)
    .flatMap((sample, index) => [
      getDistance(sample, evaluateBezier(bezier, parameters[index + 1])),
      getDistance(
        interpolatePoints(samples[index], sample, 0.5),
        evaluateBezier(bezier, (parameters[index] + parameters[index + 1]) / 2)
      ),
    ]);
  return Math.max(...errors);
}
