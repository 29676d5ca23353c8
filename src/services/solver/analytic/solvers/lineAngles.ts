import {
  compute,
  createMessage,
  formula,
  getSign,
  isZero,
  negateValue,
  type AngleUnit,
  type Expr,
} from '@/services/math';
import type { Derivation, GraphObject, Problem, Solver, Working } from '../../core';
import {
  assembleBranches,
  assembleWorking,
  collectSteps,
  createHeading,
  createPlaneGraph,
  deriveExpressionValue,
  deriveQuantity,
  labelAngleMark,
  plotAngleMark,
  prependDerivations,
  presentAngle,
  type Quantity,
} from '../../core/coordinates';
import { createLineAnswer } from '../../equations/line/lineAnswers';
import { solveLinePair } from '../../equations/system/solveLinePair';
import { deriveRightAngle } from '../../vectors/angles';
import { deriveLineBisectors } from '../constructions/lineBisectors';
import { areParallel, type Line } from '../constructions/lineForms';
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

export const LINE_ANGLE_SOLVERS: readonly Solver[] = [
  { id: 'angle-between-lines', modes: createLineModes(['k', 'l']), solveProblem: solveLineAngle },
  { id: 'line-angle-bisectors', modes: createLineModes(['k', 'l']), solveProblem: solveBisectors },
];

function solveLineAngle(problem: Problem): Working {
  const { angleUnit } = problem.settings;
  const { k, l, statement, objects } = readLinePair(problem);
  const tangentFormula = deriveTangentFormula(k, l);
  const angle = prependDerivations([tangentFormula], deriveAngle(tangentFormula.result, angleUnit));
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
  if (k.isInSlopeForm && l.isInSlopeForm && m1 !== null && m2 !== null) {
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
    return prependDerivations([test], rightAngle);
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
  return prependDerivations([tangent], angle);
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
  const { result: bisectors, steps: sharedSteps } = deriveLineBisectors(k, l);
  const heading = createHeading('line', 'solver.angle-bisector');
  return {
    ...assembleBranches(
      sharedSteps,
      bisectors.map(({ result, steps }) => [
        { result: createLineAnswer(heading, result.coefficients), steps },
      ])
    ),
    statement,
    graph: createPlaneGraph([
      ...plotAcuteAngle(k, l),
      ...bisectors.map((bisector) => plotLine(bisector.result, 'found')),
      ...objects,
    ]),
  };
}

/** The mark of the smaller angle between two lines. Parallel lines have none. */
function plotAcuteAngle(k: Line, l: Line): GraphObject[] {
  const { result } = solveLinePair(k.coefficients, l.coefficients);
  if (result.kind !== 'unique') return [];
  const [[x1, y1], [x2, y2]] = [k, l].map(getDirection);
  const isObtuse = getSign(compute`${x1} ${x2} + ${y1} ${y2}`) < 0;
  return [plotAngleMark(result.point, [x1, y1], isObtuse ? [x2, y2].map(negateValue) : [x2, y2])];
}
