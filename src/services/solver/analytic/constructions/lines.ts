import {
  collectSymbolNames,
  compute,
  createLinearCombination,
  createMessage,
  createSymbol,
  formula,
  isZero,
  negateValue,
  ONE,
  ZERO,
  type Expr,
  type MessageKey,
  type SymbolExpr,
} from '@/services/math';
import { createStep, type Derivation, type LineCoefficients } from '../../core';
import {
  createQuantity,
  createTuple,
  deriveQuantity,
  namePoint,
  prependDerivations,
  stateQuantity,
  substituteValues,
  type Quantity,
  type Tuple,
} from '../../core/coordinates';
import { createSlopeForm } from '../../equations/line/lineForms';
import type { Line } from './lineForms';
import { deriveMidpoint, nameSegment } from './points';

/** Null for a vertical line. */
export type Slope = Quantity | null;

/** A line or a segment, as far as its direction is concerned. */
interface Directed {
  readonly symbol: Expr;
  readonly slope: Derivation<Slope>;
}

interface PerpendicularBisector extends Derivation<Line> {
  readonly midpoint: Derivation<Tuple>;
}

export function isPointOnLine({ x, y }: Tuple, { coefficients: [a, b, c] }: Line): boolean {
  return isZero(compute`${a} ${x.value} + ${b} ${y.value} + ${c}`);
}

/** The point of `line` that is nearest to the given point, for arithmetic that no step shows. */
export function projectOnLine({ values: [x, y] }: Tuple, { coefficients: [a, b, c] }: Line): Tuple {
  const offset = compute`(${a} ${x} + ${b} ${y} + ${c}) / (${a}^2 + ${b}^2)`;
  const values = [compute`${x} - ${a} ${offset}`, compute`${y} - ${b} ${offset}`];
  return createTuple(namePoint('H'), values);
}

/** `start` and `end` are different points. */
export function deriveSlopeBetween(start: Tuple, end: Tuple, name: string): Derivation<Slope> {
  const params = { start: start.symbol, end: end.symbol };
  if (isZero(compute`${end.x.value} - ${start.x.value}`)) {
    const explanation = createMessage('analytic.step.sameX', params);
    const equality = formula`${start.x} = ${end.x} = ${start.x.value}`;
    return { result: null, steps: [createStep(explanation, equality)] };
  }
  return deriveQuantity(
    createMessage('analytic.step.slope', params),
    formula`${createSymbol(name)} = (${end.y} - ${start.y}) / (${end.x} - ${start.x})`
  );
}

/** The slope form of the line `symbol` through `point`. */
export function deriveLineWithSlope(
  symbol: SymbolExpr,
  point: Tuple,
  slope: Derivation<Slope>
): Derivation<Line> {
  const [x, y] = point.values;
  const params = { line: symbol, point: point.symbol };
  const stateLine = (key: MessageKey, coefficients: LineCoefficients): Derivation<Line> => ({
    result: { symbol, coefficients, isInSlopeForm: true },
    steps: [...slope.steps, createStep(createMessage(key, params), createSlopeForm(coefficients))],
  });
  if (slope.result === null)
    return stateLine('analytic.step.vertical', [ONE, ZERO, negateValue(x)]);
  const m = slope.result.value;
  if (isZero(m)) return stateLine('analytic.step.horizontal', [ZERO, ONE, negateValue(y)]);

  const pointSlopeForm = formula`y - ${point.y} = ${slope.result} (x - ${point.x})`;
  const pointSlopeStep = createStep(
    createMessage('analytic.step.pointSlope', params),
    pointSlopeForm,
    substituteValues(pointSlopeForm)
  );
  const coefficients: LineCoefficients = [negateValue(m), ONE, compute`${m} ${x} - ${y}`];
  const expanded = createLinearCombination([[m, formula`x`], [compute`-${m} ${x}`], [y]]);
  const hasTwoConstants = !isZero(x) && !isZero(y);
  const slopeFormStep = createStep(
    createMessage('analytic.step.expandPointSlope'),
    hasTwoConstants ? formula`y = ${expanded}` : null,
    createSlopeForm(coefficients)
  );
  return {
    result: { symbol, coefficients, isInSlopeForm: true },
    steps: [...slope.steps, pointSlopeStep, slopeFormStep],
  };
}

export function deriveParallelLine(
  symbol: SymbolExpr,
  point: Tuple,
  base: Directed
): Derivation<Line> {
  const params = { line: symbol, base: base.symbol };
  const slope: Derivation<Slope> =
    base.slope.result === null
      ? { result: null, steps: [createStep(createMessage('analytic.step.alsoVertical', params))] }
      : deriveQuantity(
          createMessage('analytic.step.parallelSlope'),
          formula`m = ${base.slope.result}`
        );
  return deriveLineWithSlope(symbol, point, prependDerivations([base.slope], slope));
}

export function derivePerpendicularLine(
  symbol: SymbolExpr,
  point: Tuple,
  base: Directed
): Derivation<Line> {
  const slope = derivePerpendicularSlope(symbol, base);
  return deriveLineWithSlope(symbol, point, prependDerivations([base.slope], slope));
}

/** `start` and `end` are different points. */
export function derivePerpendicularBisector(
  symbol: SymbolExpr,
  start: Tuple,
  end: Tuple,
  midpointName: string
): PerpendicularBisector {
  const midpoint = deriveMidpoint(start, end, namePoint(midpointName));
  const bisector = derivePerpendicularLine(symbol, midpoint.result, createSegment(start, end));
  return { ...prependDerivations([midpoint], bisector), midpoint };
}

/** The segment AB, with the slope m_AB. */
export function createSegment(start: Tuple, end: Tuple): Directed {
  const symbol = nameSegment(start, end);
  const letters = collectSymbolNames(symbol).map((name) => name[0]);
  return { symbol, slope: deriveSlopeBetween(start, end, `m_${letters.join('')}`) };
}

function derivePerpendicularSlope(symbol: SymbolExpr, base: Directed): Derivation<Slope> {
  const params = { line: symbol, base: base.symbol };
  const baseSlope = base.slope.result;
  if (baseSlope === null) {
    const slope = createQuantity('m', ZERO);
    const explanation = createMessage('analytic.step.perpendicularToVertical', params);
    return { result: slope, steps: [createStep(explanation, stateQuantity(slope))] };
  }
  if (isZero(baseSlope.value)) {
    const explanation = createMessage('analytic.step.perpendicularToHorizontal', params);
    return { result: null, steps: [createStep(explanation)] };
  }
  return deriveQuantity(
    createMessage('analytic.step.perpendicularSlope', params),
    formula`m = -1 / ${baseSlope}`
  );
}
