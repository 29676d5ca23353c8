import {
  areValuesEqual,
  compute,
  createMessage,
  createSymbol,
  createWeightedTerm,
  formula,
  getChildren,
  getSign,
  isZero,
  negateValue,
  ONE,
  type AngleUnit,
  type Expr,
} from '@/services/math';
import {
  createStep,
  type Derivation,
  type GraphObject,
  type Problem,
  type Solver,
  type Working,
} from '../../core';
import { createGeneralForm } from '../../equations/line/lineForms';
import { solveLinePair } from '../../equations/system/solveLinePair';
import { deriveRightAngle } from '../../vectors/angles';
import { createPlaneGraph, labelAngleMark, plotAngleMark } from '../../vectors/plot';
import { deriveExpressionValue, deriveQuantity, type Quantity } from '../../vectors/quantity';
import {
  assembleBranches,
  assembleWorking,
  collectSteps,
  createHeading,
  prependSteps,
  presentAngle,
} from '../../vectors/working';
import { presentLine } from '../answers';
import { areParallel, deriveSlopeForm, type Line } from '../constructions/lineForms';
import { deriveCoefficients } from '../constructions/pointAndLine';
import type { GivenLine } from '../inputs/givenLine';
import { readLinePair } from '../inputs/givens';
import { createLineModes } from '../inputs/modes';
import { getDirection, plotLine } from '../plot';

/** tan φ = |numerator / denominator|, where both are formulas made of quantities. */
interface TangentFormula {
  readonly numerator: Expr;
  readonly denominator: Expr;
}

/** The distance from (x, y) to a line is |numerator| / norm. */
interface DistanceFormula {
  readonly line: Line;
  readonly numerator: Expr;
  readonly norm: Quantity;
}

export const LINE_ANGLE_SOLVERS: readonly Solver[] = [
  { id: 'angle-between-lines', modes: createLineModes(['k', 'l']), solveProblem: solveLineAngle },
  { id: 'line-angle-bisectors', modes: createLineModes(['k', 'l']), solveProblem: solveBisectors },
];

function solveLineAngle(problem: Problem): Working {
  const { angleUnit } = problem.settings;
  const { k, l, statement, objects } = readLinePair(problem);
  const tangentFormula = deriveTangentFormula(k, l);
  const angle = prependSteps([tangentFormula], deriveAngle(tangentFormula.result, angleUnit));
  const marks = plotAcuteAngle(k, l).map((mark) => labelAngleMark(mark, angle.result, angleUnit));
  return {
    ...assembleWorking([
      presentAngle(createHeading('angle', 'vectors.label.angle'), angle, angleUnit),
    ]),
    statement,
    notes: areParallel(k, l) ? [createMessage('analytic.note.sameDirection')] : [],
    graph: createPlaneGraph([...marks, ...objects]),
  };
}

/** Uses the slopes where both lines were entered that way, and otherwise the general forms. */
function deriveTangentFormula(k: GivenLine, l: GivenLine): Derivation<TangentFormula> {
  const [m1, m2] = [k.slope.result, l.slope.result];
  if (k.prefersSlopeForm && l.prefersSlopeForm && m1 !== null && m2 !== null) {
    const result = { numerator: formula`${m2} - ${m1}`, denominator: formula`1 + ${m1} ${m2}` };
    return { result, steps: collectSteps(k.slope, l.slope) };
  }
  const first = deriveCoefficients(k, '1');
  const second = deriveCoefficients(l, '2');
  const [a1, b1] = first.result;
  const [a2, b2] = second.result;
  const result = {
    numerator: formula`${a1} ${b2} - ${a2} ${b1}`,
    denominator: formula`${a1} ${a2} + ${b1} ${b2}`,
  };
  return { result, steps: collectSteps(first, second) };
}

function deriveAngle(
  { numerator, denominator }: TangentFormula,
  angleUnit: AngleUnit
): Derivation<Quantity> {
  const test = deriveExpressionValue(createMessage('analytic.step.perpendicularTest'), denominator);
  if (isZero(test.result.value)) {
    const rightAngle = deriveRightAngle(createMessage('analytic.step.rightAngle'), angleUnit);
    return prependSteps([test], rightAngle);
  }
  const tangent = deriveQuantity(
    createMessage('analytic.step.angleTangent'),
    formula`tan phi = abs(${numerator} / ${denominator})`
  );
  const angle = deriveQuantity(
    createMessage('analytic.step.arctangent'),
    formula`phi = arctan(${tangent.result.value})`,
    { angleUnit, isAngle: true }
  );
  return prependSteps([tangent], angle);
}

function solveBisectors(problem: Problem): Working {
  const { k, l, statement, objects } = readLinePair(problem);
  if (areParallel(k, l)) {
    const { result, steps } = deriveTangentFormula(k, l);
    const test = deriveExpressionValue(
      createMessage('analytic.step.parallelTest'),
      result.numerator
    );
    return {
      status: 'noSolution',
      message: createMessage('analytic.message.noAngle'),
      statement,
      steps: [...steps, ...test.steps],
      branches: [],
      graph: createPlaneGraph(objects),
    };
  }
  const first = deriveDistanceFormula(k, '1');
  const second = deriveDistanceFormula(l, '2');
  const [firstDistance, secondDistance] = [first.result, second.result].map(
    ({ numerator, norm }) => formula`abs(${numerator}) / ${norm.value}`
  );
  const equalityStep = createStep(
    createMessage('analytic.step.equalDistances'),
    formula`${firstDistance} = ${secondDistance}`
  );
  const bisectors = [
    deriveBisector('p', first.result, second.result, 1),
    deriveBisector('q', first.result, second.result, -1),
  ];
  return {
    ...assembleBranches(
      [...collectSteps(first, second), equalityStep],
      bisectors.map((bisector) => [presentLine('solver.angle-bisector', bisector)])
    ),
    statement,
    graph: createPlaneGraph([
      ...plotAcuteAngle(k, l),
      ...bisectors.map((bisector) => plotLine(bisector.result, 'found')),
      ...objects,
    ]),
  };
}

function deriveDistanceFormula(givenLine: GivenLine, suffix: string): Derivation<DistanceFormula> {
  const coefficients = deriveCoefficients(givenLine, suffix);
  const [a, b] = coefficients.result;
  const norm = deriveQuantity(
    createMessage('analytic.step.norm', { line: givenLine.symbol }),
    formula`${createSymbol(`n${suffix}`)} = sqrt(${a}^2 + ${b}^2)`
  );
  const line = givenLine.generalForm.result;
  const [numerator] = getChildren(createGeneralForm(line.coefficients));
  return {
    result: { line, numerator, norm: norm.result },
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
  const hasEqualNorms = areValuesEqual(first.norm.value, second.norm.value);
  const leftFactor = hasEqualNorms ? ONE : second.norm.value;
  const rightFactor = compute`${sign} ${hasEqualNorms ? ONE : first.norm.value}`;
  const [a, b, c] = first.line.coefficients.map(
    (value, index) =>
      compute`${leftFactor} ${value} - ${rightFactor} ${second.line.coefficients[index]}`
  );
  const line: Line = { symbol: createSymbol(name), coefficients: [a, b, c] };
  const leftSide = createWeightedTerm([leftFactor, first.numerator]);
  const rightSide = createWeightedTerm([rightFactor, second.numerator]);
  const key = sign === 1 ? 'analytic.step.sameSigns' : 'analytic.step.oppositeSigns';
  const steps = [
    createStep(createMessage(key, { line: line.symbol }), formula`${leftSide} = ${rightSide}`),
    createStep(createMessage('analytic.step.collectTerms'), createGeneralForm(line.coefficients)),
  ];
  return prependSteps([{ steps }], deriveSlopeForm(line));
}

/** The mark of the smaller angle between two lines. Parallel lines have none. */
function plotAcuteAngle(k: Line, l: Line): GraphObject[] {
  const { result } = solveLinePair(k.coefficients, l.coefficients);
  if (result.kind !== 'unique') return [];
  const [[x1, y1], [x2, y2]] = [k, l].map(getDirection);
  const isObtuse = getSign(compute`${x1} ${x2} + ${y1} ${y2}`) < 0;
  return [plotAngleMark(result.point, [x1, y1], isObtuse ? [x2, y2].map(negateValue) : [x2, y2])];
}
