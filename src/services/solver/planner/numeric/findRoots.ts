import { formula, MathError, type AngleUnit, type Expr, type RelationExpr } from '@/services/math';
import { containsSymbol, listNodes } from '../algebra/searchExpr';
import { compileExpr } from './compileExpr';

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

/** The relative distance of the samples on both sides of a breakpoint, which may be a pole. */
const POLE_DISTANCE = 1e-9;

/** The step of a central difference, relative to the width of the interval that is searched. */
const SLOPE_STEP = 5e-5;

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
    const variable = { double: 0 };
    const values = { [unknown]: variable };
    return (x) => {
      variable.double = x;
      return evaluate(values);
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
    .flatMap((bound) =>
      listSignChanges(samplePoints(bound, grid)).map(([start, end]) =>
        approachZero(bound, start, end, 0)
      )
    );
  const xValues = sortDistinct([
    ...grid,
    ...breakpoints.flatMap((x) => [x * (1 - POLE_DISTANCE), x * (1 + POLE_DISTANCE)]),
    ...subdivideIntervals(sortDistinct(breakpoints)),
  ]);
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
  const crossings = listSignChanges(signedPoints)
    .map(([start, end]) => findCrossing(computeResidual, start, end))
    .filter((x) => Math.abs(computeResidual(x)) <= MAX_ROOT_RESIDUAL);
  return sortDistinct([...contacts.map(({ x }) => x), ...crossings]);
}

/** Expressions whose zeros include the poles and the ends of the domain. */
function listDomainBounds(equation: Expr, unknown: string): Expr[] {
  return listNodes(equation)
    .flatMap((node) => {
      if (node.kind === 'root') return listSums(node.radicand);
      if (node.kind === 'quotient') return listSums(node.denominator);
      const isBounded = node.kind === 'call' && (node.name === 'arcsin' || node.name === 'arccos');
      return isBounded ? [formula`${node.operand} - 1`, formula`${node.operand} + 1`] : [];
    })
    .filter((bound) => containsSymbol(bound, unknown));
}

function listSums(expr: Expr): Expr[] {
  return listNodes(expr).filter(({ kind }) => kind === 'sum');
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

function listSignChanges(points: readonly Point[]): [Point, Point][] {
  const pairs: [Point, Point][] = [];
  for (let index = 1; index < points.length; index += 1) {
    const start = points[index - 1];
    const end = points[index];
    if ((start.y < 0 && end.y >= 0) || (start.y > 0 && end.y <= 0)) pairs.push([start, end]);
  }
  return pairs;
}

/** The last x from `start` toward `end` at which the function keeps its sign and `minMagnitude`. */
function approachZero(
  compute: RealFunction,
  start: Point,
  end: Point,
  minMagnitude: number
): number {
  const sign = Math.sign(start.y);
  return bisectInterval(compute, start, end.x, (y) => sign * y >= minMagnitude).x;
}

/** The center of the interval in which the residual is noise, which is wide at a triple root. */
function findCrossing(compute: RealFunction, start: Point, end: Point): number {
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
      dips.push(findExtremum(compute, sign, [previous.x, points[index].x, next.x]));
    }
  }
  return dips;
}

/**
 * The minimum of sign · compute(x) between `lowX` and `highX`. The zero of the slope locates it
 * to about 11 digits, where comparing values gives only 8.
 */
function findExtremum(compute: RealFunction, sign: number, [lowX, startX, highX]: number[]): Point {
  const stepSize = SLOPE_STEP * (highX - lowX);
  const computeSlope: RealFunction = (x) => sign * (compute(x + stepSize) - compute(x - stepSize));
  const start = { x: startX, y: computeSlope(startX) };
  const endX = start.y < 0 ? highX : lowX;
  const { x } = bisectInterval(computeSlope, start, endX, (slope) => slope * start.y > 0);
  return { x, y: compute(x) };
}
