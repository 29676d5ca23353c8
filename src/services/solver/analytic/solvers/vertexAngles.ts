import {
  createMessage,
  createSymbol,
  formula,
  isZero,
  type Expr,
  type MessageKey,
} from '@/services/math';
import {
  createStep,
  type Answer,
  type Derivation,
  type GraphObject,
  type Problem,
  type Solver,
  type Working,
} from '../../core';
import {
  assembleWorking,
  collectSteps,
  createHeading,
  createPlaneGraph,
  createPointField,
  deriveQuantity,
  deriveTuple,
  labelAngleMark,
  nameVector,
  plotAngleMark,
  plotSegment,
  prependDerivations,
  presentAngle,
  readPoint,
  stateQuantity,
  zipComponents,
  type Quantity,
  type Tuple,
} from '../../core/coordinates';
import { deriveAngleBetween, measureVectorPair, type VectorPair } from '../../vectors/angles';
import { deriveDotProduct, deriveUnitVector, deriveVectorBetween } from '../../vectors/arithmetic';
import { presentLine } from '../answers';
import { deriveLineWithSlope, type Slope } from '../constructions/lines';
import { createCoordinatesMode } from '../inputs/modes';
import { validateDistinctPoints } from '../inputs/validation';
import { plotGivenPoints, plotLine } from '../plot';

/** The angle ABC. */
interface VertexAngle {
  readonly vertex: Tuple;
  readonly arms: Derivation<VectorPair>;
  readonly answer: Derivation<Answer>;
  readonly objects: readonly GraphObject[];
}

/** Below this cosine, the sum of the unit vectors is so short that its direction loses accuracy. */
const NEARLY_STRAIGHT_COSINE = -0.99;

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
        A: [7, 2],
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
  const slope = prependDerivations([angle.arms], deriveBisectorSlope(angle.arms.result));
  const bisector = deriveLineWithSlope(createSymbol('k'), angle.vertex, slope);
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
  const u = deriveVectorBetween(vertex, firstEnd, 'u');
  const v = deriveVectorBetween(vertex, secondEnd, 'v');
  const arms = { result: measureVectorPair(u.result, v.result), steps: collectSteps(u, v) };
  const angle = prependDerivations([arms], deriveAngleBetween(arms.result, angleUnit));
  const mark = plotAngleMark(vertex.values, u.result.values, v.result.values);
  return {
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

function deriveBisectorSlope(arms: VectorPair): Derivation<Slope> {
  const e = deriveUnitVector(arms.first, arms.firstLength, 'e');
  const f = deriveUnitVector(arms.second, arms.secondLength, 'f');
  const cosine = deriveDotProduct(e.result, f.result).result.value;
  const deriveSlope = cosine.double < NEARLY_STRAIGHT_COSINE ? deriveFromDifference : deriveFromSum;
  return prependDerivations([e, f], deriveSlope(e.result, f.result));
}

/** The sum of the unit vectors of the arms runs along the bisector. */
function deriveFromSum(e: Tuple, f: Tuple): Derivation<Slope> {
  const sum = deriveTuple(
    createMessage('analytic.step.bisectorDirection'),
    nameVector('w', formula`vec e + vec f`),
    zipComponents(e, f, (first, second) => formula`${first} + ${second}`)
  );
  const { x, y } = sum.result;
  return prependDerivations([sum], deriveRatio('analytic.step.directionSlope', y, x));
}

/** The difference of the unit vectors of the arms is perpendicular to the bisector. */
function deriveFromDifference(e: Tuple, f: Tuple): Derivation<Slope> {
  const difference = deriveTuple(
    createMessage('analytic.step.bisectorNormal'),
    nameVector('n', formula`vec e - vec f`),
    zipComponents(e, f, (first, second) => formula`${first} - ${second}`)
  );
  const { x, y } = difference.result;
  return prependDerivations(
    [difference],
    deriveRatio('analytic.step.normalSlope', formula`-${x}`, y)
  );
}

/** The slope `rise` / `run`, or a step which says that there is none. */
function deriveRatio(explanationKey: MessageKey, rise: Expr, run: Quantity): Derivation<Slope> {
  if (isZero(run.value)) {
    const step = createStep(createMessage('analytic.step.verticalBisector'), stateQuantity(run));
    return { result: null, steps: [step] };
  }
  return deriveQuantity(createMessage(explanationKey), formula`m = ${rise} / ${run}`);
}
