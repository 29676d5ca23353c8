import {
  areValuesEqual,
  compute,
  createLinearCombination,
  createMessage,
  createNumber,
  formula,
  getAbsoluteValue,
  getSign,
  isZero,
  negateValue,
  ONE,
  type Expr,
  type SymbolExpr,
  type Value,
} from '@/services/math';
import { createStep, type Derivation, type LineCoefficients } from '../../core';
import {
  createGeneralForm,
  createSlopeForm,
  isCoordinateAxis,
  normalizeLine,
} from '../../equations/line/lineForms';

export interface Line {
  readonly symbol: SymbolExpr;
  readonly coefficients: LineCoefficients;
  /** True if the working last wrote the line as y = mx + b or as x = c. */
  readonly isInSlopeForm?: boolean;
}

export function isVertical({ coefficients: [, b] }: Line): boolean {
  return isZero(b);
}

export function isHorizontal({ coefficients: [a] }: Line): boolean {
  return isZero(a);
}

/** True for identical lines too. */
export function areParallel(first: Line, second: Line): boolean {
  const [a1, b1] = first.coefficients;
  const [a2, b2] = second.coefficients;
  return isZero(compute`${a1} ${b2} - ${a2} ${b1}`);
}

export function arePerpendicular(first: Line, second: Line): boolean {
  const [a1, b1] = first.coefficients;
  const [a2, b2] = second.coefficients;
  return isZero(compute`${a1} ${a2} + ${b1} ${b2}`);
}

/** The y-intercept, or the x-intercept of a vertical line. */
export function getIntercept(line: Line): Value {
  return compute`-${line.coefficients[2]} / ${getIsolatedCoefficient(line)}`;
}

/** Takes the equation of `line` from general form to y = mx + b, or to x = c if it is vertical. */
export function deriveSlopeForm(line: Line): Derivation<Line> {
  const divisor = getIsolatedCoefficient(line);
  const key = isVertical(line) ? 'analytic.step.solveForX' : 'analytic.step.solveForY';
  const explanation = createMessage(key, { line: line.symbol });
  const slopeForm = createSlopeForm(line.coefficients);
  const step = areValuesEqual(getAbsoluteValue(divisor), ONE)
    ? createStep(explanation, slopeForm)
    : createStep(explanation, createIsolatedForm(line), slopeForm);
  return { result: { ...line, isInSlopeForm: true }, steps: [step] };
}

/** Takes the equation of `line` from slope form to general form, with the smallest coefficients. */
export function deriveGeneralForm(line: Line): Derivation<Line> {
  const result = { symbol: line.symbol, coefficients: normalizeLine(line.coefficients) };
  if (isCoordinateAxis(result.coefficients)) return { result, steps: [] };
  const factor = getAbsoluteValue(getIsolatedCoefficient(result));
  const params = { line: line.symbol, factor: createNumber(factor) };
  const generalForm = createGeneralForm(result.coefficients);
  const step = areValuesEqual(factor, ONE)
    ? createStep(createMessage('analytic.step.generalForm', params), generalForm)
    : createStep(
        createMessage('analytic.step.scaledGeneralForm', params),
        createIsolatedForm(result),
        generalForm
      );
  return { result, steps: [step] };
}

/** Moves every term of an equation to one side. `line` holds its left side minus its right side. */
export function deriveCollectedForm(line: Line): Derivation<Line> {
  const [a, b] = line.coefficients;
  const result = getSign(isZero(a) ? b : a) < 0 ? mapLineCoefficients(line, negateValue) : line;
  const explanation = createMessage('analytic.step.generalForm', { line: line.symbol });
  return { result, steps: [createStep(explanation, createGeneralForm(result.coefficients))] };
}

/** Scales a general form to its smallest coefficients. It has no step if they are already so. */
export function deriveReducedForm(line: Line): Derivation<Line> {
  const result = { symbol: line.symbol, coefficients: normalizeLine(line.coefficients) };
  const divisor = compute`${getIsolatedCoefficient(line)} / ${getIsolatedCoefficient(result)}`;
  if (areValuesEqual(divisor, ONE)) return { result, steps: [] };
  const explanation =
    Math.abs(divisor.double) > 1
      ? createMessage('analytic.step.divideLine', { divisor: createNumber(divisor) })
      : createMessage('analytic.step.multiplyLine', {
          factor: createNumber(compute`1 / ${divisor}`),
        });
  return { result, steps: [createStep(explanation, createGeneralForm(result.coefficients))] };
}

/** The coefficient of the unknown that the slope form isolates. */
function getIsolatedCoefficient(line: Line): Value {
  return line.coefficients[isVertical(line) ? 0 : 1];
}

/** By = −Ax − C with B > 0, or Ax = −C with A > 0 for a vertical line. */
function createIsolatedForm(line: Line): Expr {
  const isNegative = getSign(getIsolatedCoefficient(line)) < 0;
  const [a, b, c] = (isNegative ? mapLineCoefficients(line, negateValue) : line).coefficients;
  if (isVertical(line)) return formula`${a} x = ${negateValue(c)}`;
  const rightSide = createLinearCombination([[negateValue(a), formula`x`], [negateValue(c)]]);
  return formula`${b} y = ${rightSide}`;
}

function mapLineCoefficients(
  { symbol, coefficients: [a, b, c] }: Line,
  transform: (coefficient: Value) => Value
): Line {
  return { symbol, coefficients: [transform(a), transform(b), transform(c)] };
}
