import {
  areValuesEqual,
  compute,
  computeRoot,
  createMessage,
  createSymbol,
  createWeightedTerm,
  formula,
  getSign,
  ONE,
  type Expr,
  type Value,
} from '@/services/math';
import { createStep, type Derivation } from '../../core';
import { collectSteps, deriveQuantity, evaluateFormula } from '../../core/coordinates';
import { createGeneralForm, isCoordinateAxis } from '../../equations/line/lineForms';
import type { GivenLine } from '../inputs/givenLine';
import { deriveReducedForm, deriveSlopeForm, type Line } from './lineForms';
import { deriveCoefficients } from './pointAndLine';

/** The distance from (x, y) to `line` is |numerator| / √normSquared. */
interface DistanceFormula {
  readonly line: Line;
  readonly numerator: Expr;
  readonly normSquared: Value;
}

/** The working that both bisectors of two crossing lines share, and each with its own. */
export function deriveLineBisectors(k: GivenLine, l: GivenLine): Derivation<Derivation<Line>[]> {
  const first = deriveDistanceFormula(k, '1');
  const second = deriveDistanceFormula(l, '2');
  const [firstDistance, secondDistance] = [first.result, second.result].map(
    ({ numerator, normSquared }) => formula`abs(${numerator}) / ${computeRoot(normSquared)}`
  );
  const equalityStep = createStep(
    createMessage('analytic.step.equalDistances'),
    formula`${firstDistance} = ${secondDistance}`
  );
  return {
    result: [
      deriveBisector('p', first.result, second.result, 1),
      deriveBisector('q', first.result, second.result, -1),
    ],
    steps: [...collectSteps(first, second), equalityStep],
  };
}

function deriveDistanceFormula(givenLine: GivenLine, suffix: string): Derivation<DistanceFormula> {
  const coefficients = deriveCoefficients(givenLine, suffix);
  const [a, b] = coefficients.result;
  const radicand = formula`${a}^2 + ${b}^2`;
  const norm = deriveQuantity(
    createMessage('analytic.step.norm', { line: givenLine.symbol }),
    formula`${createSymbol(`n${suffix}`)} = sqrt(${radicand})`
  );
  const line = givenLine.generalForm.result;
  const [numerator] = createGeneralForm(line.coefficients).operands;
  return {
    result: { line, numerator, normSquared: evaluateFormula(radicand) },
    steps: collectSteps(coefficients, norm),
  };
}

/** The line on which the two numerators have the same sign (1) or opposite signs (−1). */
function deriveBisector(
  name: string,
  first: DistanceFormula,
  second: DistanceFormula,
  sign: 1 | -1
): Derivation<Line> {
  const [leftRadicand, rightRadicand] = areValuesEqual(first.normSquared, second.normSquared)
    ? [ONE, ONE]
    : [second.normSquared, first.normSquared];
  const [a, b, c] = first.line.coefficients.map((leftCoefficient, index) => {
    const rightCoefficient = compute`${sign} ${second.line.coefficients[index]}`;
    return subtractRoots([leftCoefficient, leftRadicand], [rightCoefficient, rightRadicand]);
  });
  const line: Line = { symbol: createSymbol(name), coefficients: [a, b, c] };
  const reduced = deriveReducedForm(line);

  const leftSide = createWeightedTerm([computeRoot(leftRadicand), first.numerator]);
  const rightSide = createWeightedTerm([compute`${sign} sqrt(${rightRadicand})`, second.numerator]);
  const key = sign === 1 ? 'analytic.step.sameSigns' : 'analytic.step.oppositeSigns';
  const steps = [
    createStep(createMessage(key, { line: line.symbol }), formula`${leftSide} = ${rightSide}`),
    createStep(createMessage('analytic.step.collectTerms'), createGeneralForm(line.coefficients)),
    ...reduced.steps,
    ...(isCoordinateAxis(line.coefficients) ? [] : deriveSlopeForm(reduced.result).steps),
  ];
  return { result: reduced.result, steps };
}

/** a√m − b√n. Inexact terms of one sign can cancel, so it then expands by the conjugate. */
function subtractRoots([a, m]: readonly Value[], [b, n]: readonly Value[]): Value {
  const difference = compute`${a} sqrt(${m}) - ${b} sqrt(${n})`;
  if (difference.exact !== null || getSign(a) * getSign(b) <= 0) return difference;
  return compute`(${a}^2 ${m} - ${b}^2 ${n}) / (${a} sqrt(${m}) + ${b} sqrt(${n}))`;
}
