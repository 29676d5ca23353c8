import { formula, MathError, type AngleUnit, type Expr, type RelationExpr } from '@/services/math';
import { containsSymbol, listNodes } from '../algebra/searchExpr';
import { compileExpr } from './doubleOperations';

type RealFunction = (x: number) => number;

/** `y` is NaN outside the domain of the function. */
interface Point {
  readonly x: number;
  readonly y: number;
}

/** A sign change with a larger residual is a pole or a jump. */
const MAX_ROOT_RESIDUAL = 1e-6;

/** A smaller residual is rounding noise. */
const NOISE_RESIDUAL = 1e-14;

/** The extra samples between two adjacent breakpoints. */
const SUBDIVISION_COUNT = 12;

/** The relative distances of extra samples from an end of the domain, where roots are steep. */
const EDGE_DISTANCES = Array.from({ length: 14 }, (_, index) => 0.2 / 3 ** index);

const GOLDEN_SECTION = (3 - Math.sqrt(5)) / 2;
const MINIMIZATION_ITERATION_COUNT = 45;

/**
 * Every root of `equation` within the ascending `grid`, in ascending order. Null for an identity.
 * It finds roots at which the sides only touch, and roots in a domain narrower than a grid cell.
 */
export function findRoots(
  equation: RelationExpr,
  unknown: string,
  grid: readonly number[],
  angleUnit: AngleUnit
): number[] | null {
  const compileFunction = (expr: Expr): RealFunction => {
    const evaluate = compileExpr(expr, angleUnit);
    const doubles = { [unknown]: 0 };
    return (x) => {
      doubles[unknown] = x;
      return evaluate(doubles);
    };
  };
  const [computeLeft, computeRight] = equation.operands.map(compileFunction);
  const computeResidual: RealFunction = (x) => {
    const left = computeLeft(x);
    const right = computeRight(x);
    return (left - right) / (Math.abs(left) + Math.abs(right));
  };
  const center = grid[Math.floor(grid.length / 2)];
  if (Math.abs(computeLeft(center)) === Infinity || Math.abs(computeRight(center)) === Infinity) {
    throw new MathError('overflow');
  }
  const breakpoints = listDomainBounds(equation, unknown)
    .map(compileFunction)
    .flatMap((bound) => findCrossings(bound, samplePoints(bound, grid)))
    .map(({ x }) => x);
  const xValues = sortDistinct([...grid, ...subdivideIntervals(sortDistinct(breakpoints))]);
  const samples = samplePoints(computeResidual, xValues);
  const edges = findDomainEdges(computeResidual, samples);
  const points = sortPoints([
    ...samples,
    ...edges,
    ...samplePoints(computeResidual, edges.flatMap(listNeighbors)),
  ]);
  const residuals = samples.map(({ y }) => Math.abs(y)).filter(Number.isFinite);
  if (residuals.length > 1 && residuals.every((y) => y <= MAX_ROOT_RESIDUAL)) return null;

  const dips = findDips(computeResidual, points);
  const contacts = [
    ...edges.filter(({ y }) => Math.abs(y) <= Math.sqrt(NOISE_RESIDUAL)),
    ...dips.filter(({ y }) => Math.abs(y) <= NOISE_RESIDUAL),
  ];
  const signedPoints = sortPoints([...points, ...dips]).filter(
    ({ y }) => Number.isNaN(y) || Math.abs(y) > NOISE_RESIDUAL
  );
  const crossings = findCrossings(computeResidual, signedPoints).filter(
    ({ y }) => Math.abs(y) <= MAX_ROOT_RESIDUAL
  );
  return sortDistinct([...contacts, ...crossings].map(({ x }) => x));
}

/** Expressions whose zeros include the ends of the domain: sums under a root, and |ratio| − 1. */
function listDomainBounds(equation: Expr, unknown: string): Expr[] {
  return listNodes(equation)
    .flatMap((node) => {
      if (node.kind === 'root') return listNodes(node).filter(({ kind }) => kind === 'sum');
      const isBounded = node.kind === 'call' && (node.name === 'arcsin' || node.name === 'arccos');
      return isBounded ? [formula`${node.operand} - 1`, formula`${node.operand} + 1`] : [];
    })
    .filter((bound) => containsSymbol(bound, unknown));
}

function sortDistinct(values: readonly number[]): number[] {
  return [...new Set(values)].sort((left, right) => left - right);
}

function sortPoints(points: Point[]): Point[] {
  return points.sort((left, right) => left.x - right.x);
}

function listNeighbors({ x }: Point): number[] {
  return EDGE_DISTANCES.flatMap((distance) => [x * (1 - distance), x * (1 + distance)]);
}

function subdivideIntervals(ends: readonly number[]): number[] {
  return ends.slice(1).flatMap((end, index) => {
    const stepSize = (end - ends[index]) / SUBDIVISION_COUNT;
    return Array.from({ length: SUBDIVISION_COUNT }, (_, step) => end - (step + 0.5) * stepSize);
  });
}

function samplePoints(compute: RealFunction, xValues: readonly number[]): Point[] {
  return xValues.map((x) => ({ x, y: compute(x) }));
}

/** The last point from `start` toward `endX` at which `isInside` holds, to full precision. */
function bisectInterval(
  compute: RealFunction,
  start: Point,
  endX: number,
  isInside: (y: number) => boolean
): Point {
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

function findCrossings(compute: RealFunction, points: readonly Point[]): Point[] {
  const crossings: Point[] = [];
  for (let index = 1; index < points.length; index += 1) {
    const start = points[index - 1];
    const end = points[index];
    if ((start.y < 0 && end.y >= 0) || (start.y > 0 && end.y <= 0)) {
      crossings.push(bisectInterval(compute, start, end.x, (y) => y * Math.sign(start.y) >= 0));
    }
  }
  return crossings;
}

function findDomainEdges(compute: RealFunction, points: readonly Point[]): Point[] {
  const isDefined = (y: number): boolean => !Number.isNaN(y);
  return points.flatMap((point, index) => {
    const previous = points[index - 1] ?? point;
    if (isDefined(previous.y) === isDefined(point.y)) return [];
    const [inside, outside] = isDefined(point.y) ? [point, previous] : [previous, point];
    return [bisectInterval(compute, inside, outside.x, isDefined)];
  });
}

/** The extrema at which the function approaches zero between samples of one sign. */
function findDips(compute: RealFunction, points: readonly Point[]): Point[] {
  const dips: Point[] = [];
  for (let index = 1; index < points.length - 1; index += 1) {
    const previous = points[index - 1];
    const next = points[index + 1];
    const sign = Math.sign(previous.y);
    const height = sign * points[index].y;
    const depth = Math.min(sign * previous.y, sign * next.y) - height;
    if (height >= -NOISE_RESIDUAL && depth > NOISE_RESIDUAL) {
      dips.push(findExtremum(compute, sign, previous.x, points[index], next.x));
    }
  }
  return dips;
}

/** Golden-section search for the minimum of sign · compute(x) that `start` brackets. */
function findExtremum(
  compute: RealFunction,
  sign: number,
  lowX: number,
  start: Point,
  highX: number
): Point {
  let best = start;
  let low = lowX;
  let high = highX;
  for (let iteration = 0; iteration < MINIMIZATION_ITERATION_COUNT; iteration += 1) {
    const farEnd = high - best.x > best.x - low ? high : low;
    const x = best.x + (farEnd - best.x) * GOLDEN_SECTION;
    const y = compute(x);
    const isBetter = sign * y < sign * best.y;
    const worseX = isBetter ? best.x : x;
    if (isBetter) best = { x, y };
    if (worseX < best.x) low = worseX;
    else high = worseX;
  }
  return best;
}
