import { createMessage, createSymbol, formula, type Expr } from '@/services/math';
import type { Derivation } from '../../core';
import { deriveVectorBetween } from '../../vectors/arithmetic';
import { deriveQuantity, type Quantity } from '../../vectors/quantity';
import {
  deriveTuple,
  namePoint,
  nameVector,
  zipComponents,
  type Tuple,
  type TupleNotation,
} from '../../vectors/tuple';
import { prependSteps } from '../../vectors/working';

/** The image P′ = (x′, y′) of the point `name`. */
export function nameImage(name: string): TupleNotation {
  return { symbol: createSymbol(`${name}'`), style: 'point', componentNames: ["x'", "y'"] };
}

/** AB, for the points A and B. */
export function nameSegment(start: Tuple, end: Tuple): Expr {
  return formula`${start.symbol} ${end.symbol}`;
}

export function createSquaredDistance(start: Tuple, end: Tuple): Expr {
  return formula`(${end.x} - ${start.x})^2 + (${end.y} - ${start.y})^2`;
}

export function deriveDistance(
  start: Tuple,
  end: Tuple,
  symbol: Expr = formula`abs(${nameSegment(start, end)})`
): Derivation<Quantity> {
  return deriveQuantity(
    createMessage('analytic.step.distance', { start: start.symbol, end: end.symbol }),
    formula`${symbol} = sqrt(${createSquaredDistance(start, end)})`
  );
}

export function deriveMidpoint(start: Tuple, end: Tuple, name: string = 'M'): Derivation<Tuple> {
  return deriveTuple(
    createMessage('analytic.step.midpoint', { segment: nameSegment(start, end) }),
    namePoint(name),
    zipComponents(start, end, (first, second) => formula`(${first} + ${second}) / 2`)
  );
}

/** The other end of the segment that starts at `point` and has the midpoint `center`. */
export function derivePointReflection(
  point: Tuple,
  center: Tuple,
  notation: TupleNotation
): Derivation<Tuple> {
  const params = { point: point.symbol, center: center.symbol, image: notation.symbol };
  const { result, steps } = deriveTuple(
    createMessage('analytic.step.halfway', params),
    notation,
    zipComponents(point, center, (end, middle) => formula`2 ${middle} - ${end}`)
  );
  const premise = formula`${center.symbol} = (${point.symbol} + ${notation.symbol}) / 2`;
  const rearrangement = createMessage('analytic.step.solveForPoint', params);
  return { result, steps: [{ ...steps[0], premise, rearrangement }] };
}

export function deriveTranslation(
  point: Tuple,
  vector: Tuple,
  notation: TupleNotation
): Derivation<Tuple> {
  return deriveTuple(
    createMessage('analytic.step.translate', { point: point.symbol, vector: vector.symbol }),
    notation,
    zipComponents(point, vector, (coordinate, shift) => formula`${coordinate} + ${shift}`)
  );
}

/** Twice the signed area of the triangle. It is zero exactly if the points are collinear. */
export function deriveAreaDeterminant(
  first: Tuple,
  second: Tuple,
  third: Tuple
): Derivation<Quantity> {
  const sides = [
    deriveVectorBetween(first, second, nameVector('u')),
    deriveVectorBetween(first, third, nameVector('v')),
  ];
  const [u, v] = sides.map((side) => side.result);
  const determinant = deriveQuantity(
    createMessage('analytic.step.areaDeterminant'),
    formula`W = ${u.x} ${v.y} - ${u.y} ${v.x}`
  );
  return prependSteps(sides, determinant);
}
