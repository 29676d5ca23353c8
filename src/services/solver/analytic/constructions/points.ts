import { createMessage, createSymbol, formula, type Expr, type Value } from '@/services/math';
import type { Derivation } from '../../core';
import {
  deriveQuantity,
  deriveTuple,
  evaluateFormula,
  prependDerivations,
  zipComponents,
  type Quantity,
  type Tuple,
  type TupleNotation,
} from '../../core/coordinates';
import { deriveVectorBetween } from '../../vectors/arithmetic';

/** The image P′ = (x′, y′) of the point `name`. */
export function nameImage(name: string): TupleNotation {
  return { symbol: createSymbol(`${name}'`), style: 'point', componentNames: ["x'", "y'"] };
}

/** The point P₁ = (x₁, y₁), for the letter P and the number 1. */
export function nameIndexedPoint(letter: string, number: number): TupleNotation {
  const symbol = createSymbol(`${letter}${number}`);
  return { symbol, style: 'point', componentNames: [`x${number}`, `y${number}`] };
}

/** AB, for the points A and B. */
export function nameSegment(start: Tuple, end: Tuple): Expr {
  return formula`${start.symbol} ${end.symbol}`;
}

/** Exact also where the distance is a nested root. */
export function computeSquaredDistance(start: Tuple, end: Tuple): Value {
  return evaluateFormula(createSquaredDistance(start, end));
}

function createSquaredDistance(start: Tuple, end: Tuple): Expr {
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

export function deriveMidpoint(
  start: Tuple,
  end: Tuple,
  notation: TupleNotation
): Derivation<Tuple> {
  return deriveTuple(
    createMessage('analytic.step.midpoint', { segment: nameSegment(start, end) }),
    notation,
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
  const sides = [deriveVectorBetween(first, second, 'u'), deriveVectorBetween(first, third, 'v')];
  const [u, v] = sides.map((side) => side.result);
  const determinant = deriveQuantity(
    createMessage('analytic.step.areaDeterminant'),
    formula`W = ${u.x} ${v.y} - ${u.y} ${v.x}`
  );
  return prependDerivations(sides, determinant);
}
