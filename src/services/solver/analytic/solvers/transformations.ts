import { createList, createMessage, formula, type Expr } from '@/services/math';
import {
  createStep,
  type Derivation,
  type GraphObject,
  type Problem,
  type Solver,
  type Working,
} from '../../core';
import {
  assembleWorking,
  createHeading,
  createPlaneGraph,
  createPointField,
  createVectorField,
  plotArrow,
  plotPoint,
  plotSegment,
  prependDerivations,
  presentTuple,
  readPoint,
  readVector,
  stateQuantity,
  stateTuple,
  type Tuple,
  type TupleNotation,
} from '../../core/coordinates';
import { presentCenter, presentCircleEquations, presentRadius } from '../answers';
import { nameCenter } from '../constructions/circleForms';
import { deriveFoot } from '../constructions/pointAndLine';
import { derivePointReflection, deriveTranslation, nameImage } from '../constructions/points';
import { readCircle } from '../inputs/givenCircle';
import { readLine } from '../inputs/givenLine';
import { joinStatements } from '../inputs/givens';
import { createCircleField, createCoordinatesMode, createLineModes } from '../inputs/modes';
import { plotCircle, plotGivenLine, plotRightAngle } from '../plot';

/** The image of a point, with the statement and the drawing of the transformation. */
interface TransformedPoint extends Derivation<Tuple> {
  readonly statement: Expr;
  readonly objects: readonly GraphObject[];
}

/** Reads its own inputs from `problem` and applies itself to `point`. */
type Transformation = (problem: Problem, point: Tuple, notation: TupleNotation) => TransformedPoint;

const SYMMETRY_CENTER_FIELD = createPointField('S', 'analytic.label.symmetryCenter');

export const TRANSFORMATION_SOLVERS: readonly Solver[] = [
  {
    id: 'axial-symmetry',
    modes: createLineModes(['k'], [createPointField('P')], { P: [5, 1] }),
    solveProblem: (problem) => transformPoint(problem, reflectOverLine),
  },
  {
    id: 'central-symmetry',
    modes: [
      createCoordinatesMode(
        formula`P' = ${createList('point', [formula`2 x_S - x_P`, formula`2 y_S - y_P`])}`,
        [createPointField('P'), SYMMETRY_CENTER_FIELD],
        { P: [-2, 1], S: [1, 3] }
      ),
    ],
    solveProblem: (problem) => transformPoint(problem, reflectOverPoint),
  },
  {
    id: 'translation',
    modes: [
      createCoordinatesMode(
        formula`P' = ${createList('point', [formula`x_P + v_x`, formula`y_P + v_y`])}`,
        [createPointField('P'), createVectorField('v')],
        { P: [-2, 1], v: [5, 3] }
      ),
    ],
    solveProblem: (problem) => transformPoint(problem, translateByVector),
  },
  {
    id: 'circle-translation',
    modes: [
      createCoordinatesMode(
        formula`S' = ${createList('point', [formula`a + v_x`, formula`b + v_y`])}`,
        [createCircleField(), createVectorField('v')],
        { circle: [-2, 1, 2], v: [5, 3] }
      ),
    ],
    solveProblem: (problem) => transformCircle(problem, translateByVector, 'S'),
  },
  {
    id: 'circle-point-reflection',
    modes: [
      createCoordinatesMode(
        formula`C' = ${createList('point', [formula`2 x_S - a`, formula`2 y_S - b`])}`,
        [createCircleField(), SYMMETRY_CENTER_FIELD],
        { circle: [-2, 1, 2], S: [1, 3] }
      ),
    ],
    solveProblem: (problem) => transformCircle(problem, reflectOverPoint, 'C'),
  },
  {
    id: 'circle-line-reflection',
    modes: createLineModes(['k'], [createCircleField()], { circle: [5, 1, 2] }),
    solveProblem: (problem) => transformCircle(problem, reflectOverLine, 'S'),
  },
];

function transformPoint(problem: Problem, transform: Transformation): Working {
  const point = readPoint(problem, 'P');
  const image = transform(problem, point, nameImage('P'));
  return {
    ...assembleWorking([presentTuple(createHeading('image', 'analytic.label.image'), image)]),
    statement: joinStatements(stateTuple(point), image.statement),
    graph: createPlaneGraph([
      ...image.objects,
      plotPoint(point, 'given'),
      plotPoint(image.result, 'found'),
    ]),
  };
}

function transformCircle(
  problem: Problem,
  transform: Transformation,
  centerLetter: string
): Working {
  const circle = readCircle(problem, 'circle', { centerLetter });
  const { center, radius } = circle.result;
  const imageCenter = transform(problem, center, nameCenter(centerLetter, "'"));
  const radiusStep = createStep(
    createMessage('analytic.step.sameRadius', { center: center.symbol }),
    stateQuantity(radius)
  );
  const image = {
    result: { ...circle.result, center: imageCenter.result },
    steps: [...circle.steps, radiusStep, ...imageCenter.steps],
  };
  return {
    ...assembleWorking([
      ...presentCircleEquations(image),
      presentCenter(image),
      presentRadius(image),
    ]),
    statement: joinStatements(circle.statement, imageCenter.statement),
    graph: createPlaneGraph([
      ...imageCenter.objects,
      ...plotCircle(circle.result, 'given'),
      ...plotCircle(image.result, 'found'),
    ]),
  };
}

function reflectOverLine(
  problem: Problem,
  point: Tuple,
  notation: TupleNotation
): TransformedPoint {
  const axis = readLine(problem, 'k');
  const foot = deriveFoot(point, axis);
  const image = prependDerivations([foot], derivePointReflection(point, foot.result, notation));
  const objects = [
    plotRightAngle(point, axis),
    plotSegment(point, image.result, 'construction'),
    ...plotGivenLine(axis),
    plotPoint(foot.result, 'construction'),
  ];
  return { ...image, statement: axis.statement, objects };
}

function reflectOverPoint(
  problem: Problem,
  point: Tuple,
  notation: TupleNotation
): TransformedPoint {
  const center = readPoint(problem, 'S');
  const image = derivePointReflection(point, center, notation);
  const objects = [plotSegment(point, image.result, 'construction'), plotPoint(center, 'given')];
  return { ...image, statement: stateTuple(center), objects };
}

function translateByVector(
  problem: Problem,
  point: Tuple,
  notation: TupleNotation
): TransformedPoint {
  const vector = readVector(problem, 'v');
  const image = deriveTranslation(point, vector, notation);
  // The arrow is a construction because its tip shows the answer, which a walk-through hides.
  const objects = [plotArrow(point, image.result, 'construction', vector)];
  return { ...image, statement: stateTuple(vector), objects };
}
