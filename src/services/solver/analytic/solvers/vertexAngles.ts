import { createMessage, createSymbol, formula, getSign, isZero } from '@/services/math';
import {
  createStep,
  type Answer,
  type Derivation,
  type GraphObject,
  type Problem,
  type Solver,
  type Working,
} from '../../core';
import { deriveAngleBetween, measureVectorPair, type VectorPair } from '../../vectors/angles';
import { deriveVectorBetween } from '../../vectors/arithmetic';
import { createPointField } from '../../vectors/fields';
import { createPlaneGraph, labelAngleMark, plotAngleMark, plotSegment } from '../../vectors/plot';
import { deriveQuantity, evaluateFormula } from '../../vectors/quantity';
import { deriveTuple, nameVector, readPoint, zipComponents, type Tuple } from '../../vectors/tuple';
import {
  assembleWorking,
  collectSteps,
  createHeading,
  prependSteps,
  presentAngle,
} from '../../vectors/working';
import { presentLine } from '../answers';
import type { Line } from '../constructions/lineForms';
import {
  createSegment,
  deriveLineWithSlope,
  derivePerpendicularLine,
  type Slope,
} from '../constructions/lines';
import { createCoordinatesMode } from '../inputs/modes';
import { validateDistinctPoints } from '../inputs/validation';
import { plotGivenPoints, plotLine } from '../plot';

/** The angle ABC. */
interface VertexAngle {
  readonly firstEnd: Tuple;
  readonly vertex: Tuple;
  readonly arms: Derivation<VectorPair>;
  readonly answer: Derivation<Answer>;
  readonly objects: readonly GraphObject[];
}

const ANGLE_FIELDS = [
  createPointField('A'),
  createPointField('B', 'analytic.label.vertex'),
  createPointField('C'),
];

export const VERTEX_ANGLE_SOLVERS: readonly Solver[] = [
  {
    id: 'angle-three-points',
    modes: [
      createCoordinatesMode(formula`phi = angle A B C`, ANGLE_FIELDS, {
        A: [5, 3],
        B: [1, 1],
        C: [2, 4],
      }),
    ],
    solveProblem: solveVertexAngle,
  },
  {
    id: 'angle-bisector',
    modes: [
      createCoordinatesMode(formula`phi = angle A B C`, ANGLE_FIELDS, {
        A: [5, -1],
        B: [1, 2],
        C: [4, 6],
      }),
    ],
    solveProblem: solveAngleBisector,
  },
];

function solveVertexAngle(problem: Problem): Working {
  const { answer, objects } = readVertexAngle(problem);
  return { ...assembleWorking([answer]), graph: createPlaneGraph(objects) };
}

function solveAngleBisector(problem: Problem): Working {
  const angle = readVertexAngle(problem);
  const bisector = prependSteps([angle.arms], deriveBisector(angle));
  return {
    ...assembleWorking([angle.answer, presentLine('solver.angle-bisector', bisector)]),
    graph: createPlaneGraph([plotLine(bisector.result, 'found'), ...angle.objects]),
  };
}

function readVertexAngle(problem: Problem): VertexAngle {
  const { angleUnit } = problem.settings;
  const [firstEnd, vertex, secondEnd] = ['A', 'B', 'C'].map((key) => readPoint(problem, key));
  validateDistinctPoints(firstEnd, vertex, 'A', 'analytic.error.pointAtVertex');
  validateDistinctPoints(secondEnd, vertex, 'C', 'analytic.error.pointAtVertex');
  const u = deriveVectorBetween(vertex, firstEnd, nameVector('u'));
  const v = deriveVectorBetween(vertex, secondEnd, nameVector('v'));
  const arms = { result: measureVectorPair(u.result, v.result), steps: collectSteps(u, v) };
  const angle = prependSteps([arms], deriveAngleBetween(arms.result, angleUnit));
  const mark = plotAngleMark(vertex.values, u.result.values, v.result.values);
  return {
    firstEnd,
    vertex,
    arms,
    answer: presentAngle(createHeading('angle', 'vectors.label.angle'), angle, angleUnit),
    objects: [
      labelAngleMark(mark, angle.result, angleUnit),
      plotSegment(vertex, firstEnd, 'given'),
      plotSegment(vertex, secondEnd, 'given'),
      ...plotGivenPoints(firstEnd, vertex, secondEnd),
    ],
  };
}

function deriveBisector({ firstEnd, vertex, arms }: VertexAngle): Derivation<Line> {
  const symbol = createSymbol('k');
  const { first: u, second: v, firstLength, secondLength, dotProduct } = arms.result;
  const areCollinear = isZero(evaluateFormula(formula`${u.x} ${v.y} - ${u.y} ${v.x}`));
  if (areCollinear && getSign(dotProduct.result.value) < 0) {
    const arm = createSegment(vertex, firstEnd);
    const step = createStep(
      createMessage('analytic.step.straightAngle', { line: symbol }),
      formula`${symbol} ⊥ ${arm.symbol}`
    );
    return prependSteps([{ steps: [step] }], derivePerpendicularLine(symbol, vertex, arm));
  }
  const direction = deriveTuple(
    createMessage('analytic.step.bisectorDirection'),
    nameVector('w'),
    zipComponents(
      u,
      v,
      (first, second) =>
        formula`${first} / ${firstLength.result} + ${second} / ${secondLength.result}`
    )
  );
  const slope = prependSteps([firstLength, secondLength, direction], deriveSlope(direction.result));
  return deriveLineWithSlope(symbol, vertex, slope);
}

function deriveSlope({ symbol, x, y }: Tuple): Derivation<Slope> {
  const params = { vector: symbol };
  if (isZero(x.value)) {
    const explanation = createMessage('analytic.step.verticalDirection', params);
    return { result: null, steps: [createStep(explanation)] };
  }
  return deriveQuantity(
    createMessage('analytic.step.directionSlope', params),
    formula`m = ${y} / ${x}`
  );
}
