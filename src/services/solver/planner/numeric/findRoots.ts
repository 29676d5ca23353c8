import { formula, MathError, type AngleUnit, type Expr, type RelationExpr } from '@/services/math';
import { containsSymbol, listNodes } from '../algebra/searchExpr';
import {
  approachZero,
  bisectInterval,
  findCrossing,
  findExtremum,
  NOISE_RESIDUAL,
  type RealFunction,
  type SampledPoint,
} from './bisection';
import { compileExpr } from './compileExpr';

/** A sign change with a larger residual is a pole or a jump. */
const MAX_ROOT_RESIDUAL = 1e-6;

/** The extra samples between two adjacent breakpoints. */
const SUBDIVISION_COUNT = 12;

/** The relative distances of extra samples from an end of the domain, where roots are steep. */
const EDGE_DISTANCES = Array.from({ length: 14 }, (_, index) => 0.2 / 3 ** index);

/** The relative distance of the samples on both sides of a breakpoint, which may be a pole. */
const POLE_DISTANCE = 1e-9;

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

function sortPoints(points: SampledPoint[]): SampledPoint[] {
  return points.sort((left, right) => left.x - right.x);
}

function listNeighbors({ x }: SampledPoint): number[] {
  return EDGE_DISTANCES.flatMap((distance) => [x * (1 - distance), x * (1 + distance)]);
}

function subdivideIntervals(ends: readonly number[]): number[] {
  return ends.slice(1).flatMap((end, index) => {
    const stepSize = (end - ends[index]) / SUBDIVISION_COUNT;
    return Array.from({ length: SUBDIVISION_COUNT }, (_, step) => end - (step + 0.5) * stepSize);
  });
}

function samplePoints(compute: RealFunction, xValues: readonly number[]): SampledPoint[] {
  return xValues.map((x) => ({ x, y: compute(x) }));
}

function listSignChanges(points: readonly SampledPoint[]): [SampledPoint, SampledPoint][] {
  const pairs: [SampledPoint, SampledPoint][] = [];
  for (let index = 1; index < points.length; index += 1) {
    const start = points[index - 1];
    const end = points[index];
    if ((start.y < 0 && end.y >= 0) || (start.y > 0 && end.y <= 0)) pairs.push([start, end]);
  }
  return pairs;
}

function findDomainEdges(compute: RealFunction, points: readonly SampledPoint[]): SampledPoint[] {
  const isDefined = (y: number): boolean => !Number.isNaN(y);
  return points.flatMap((point, index) => {
    const previous = points[index - 1] ?? point;
    if (isDefined(previous.y) === isDefined(point.y)) return [];
    const [inside, outside] = isDefined(point.y) ? [point, previous] : [previous, point];
    return [bisectInterval(compute, inside, outside.x, isDefined)];
  });
}

/** The extrema at which the function approaches zero between samples of one sign. */
function findDips(compute: RealFunction, points: readonly SampledPoint[]): SampledPoint[] {
  const dips: SampledPoint[] = [];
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
