import {
  compareValues,
  compute,
  createMessage,
  createRelation,
  formula,
  type MessageKey,
  type Sign,
} from '@/services/math';
import {
  createStep,
  type Derivation,
  type Problem,
  type Solver,
  type Step,
  type Working,
} from '../../core';
import {
  assembleBranches,
  collectSteps,
  createPlaneGraph,
  createPointField,
  createQuantity,
  deriveQuantity,
  deriveTuple,
  namePoint,
  nameVector,
  plotSegment,
  readPoint,
  substituteValues,
  zipComponents,
  type Quantity,
  type Tuple,
} from '../../core/coordinates';
import { presentCenter, presentCircleEquations } from '../answers';
import { createCircle, nameCenter } from '../constructions/circleForms';
import {
  computeSquaredDistance,
  deriveDistance,
  deriveMidpoint,
  nameSegment,
} from '../constructions/points';
import { readRadius } from '../inputs/givenCircle';
import { CIRCLE_TEMPLATE, createCoordinatesMode, RADIUS_FIELD } from '../inputs/modes';
import { validateDistinctPoints } from '../inputs/validation';
import { plotCircle, plotGivenPoints } from '../plot';
import { getComparisonOperator } from '../position';

/** The working that all centers share, and each center with its own. */
type Centers = Derivation<readonly Derivation<Tuple>[]>;

/** By the sign of the chord's length minus the diameter. */
const CHORD_REASON_KEYS: Readonly<Record<Sign, MessageKey>> = {
  [-1]: 'analytic.step.chordShorter',
  0: 'analytic.step.chordIsDiameter',
  1: 'analytic.step.chordLonger',
};

export const CHORD_CIRCLE_SOLVER: Solver = {
  id: 'circle-radius-two-points',
  modes: [
    createCoordinatesMode(
      CIRCLE_TEMPLATE,
      [createPointField('A'), createPointField('B'), RADIUS_FIELD],
      { A: [-1, 2], B: [6, 1], r: 5 }
    ),
  ],
  solveProblem: solveChordCircles,
};

function solveChordCircles(problem: Problem): Working {
  const start = readPoint(problem, 'A');
  const end = readPoint(problem, 'B');
  validateDistinctPoints(start, end, 'B', 'analytic.error.samePoints');
  const radius = readRadius(problem);
  const chord = deriveDistance(start, end);
  const sign = compareValues(computeSquaredDistance(start, end), compute`4 ${radius.value}^2`);
  const comparison = createRelation(
    chord.result,
    getComparisonOperator(sign),
    formula`2 ${radius}`
  );
  const steps: Step[] = [
    ...chord.steps,
    createStep(createMessage(CHORD_REASON_KEYS[sign]), comparison, substituteValues(comparison)),
  ];
  const objects = [plotSegment(start, end, 'construction'), ...plotGivenPoints(start, end)];
  if (sign > 0) {
    const message = createMessage('analytic.message.tooFarApart');
    return { status: 'noSolution', message, steps, branches: [], graph: createPlaneGraph(objects) };
  }

  const centers: Centers =
    sign === 0
      ? { result: [deriveMidpoint(start, end, nameCenter())], steps: [] }
      : deriveTwoCenters(start, end, chord.result, radius);
  const circles = centers.result.map((center) => ({
    result: createCircle(center.result, radius),
    steps: center.steps,
  }));
  return {
    ...assembleBranches(
      [...steps, ...centers.steps],
      circles.map((circle) => [...presentCircleEquations(circle), presentCenter(circle)])
    ),
    graph: createPlaneGraph([
      ...objects,
      ...circles.flatMap((circle) => plotCircle(circle.result, 'found')),
    ]),
  };
}

/** Moves the midpoint of the chord along the chord's perpendicular bisector, in both directions. */
function deriveTwoCenters(start: Tuple, end: Tuple, chord: Quantity, radius: Quantity): Centers {
  const midpoint = deriveMidpoint(start, end, namePoint('M'));
  const params = { chord: nameSegment(start, end), midpoint: midpoint.result.symbol };
  const chordSquared = createQuantity(formula`${chord}^2`, computeSquaredDistance(start, end));
  const height = deriveQuantity(
    createMessage('analytic.step.centerHeight', params),
    formula`h = sqrt(${radius}^2 - ${chordSquared} / 4)`
  );
  const normal = deriveTuple(createMessage('analytic.step.chordNormal', params), nameVector('n'), [
    formula`${start.y} - ${end.y}`,
    formula`${end.x} - ${start.x}`,
  ]);
  const factor = deriveQuantity(
    createMessage('analytic.step.normalFactor', {
      vector: normal.result.symbol,
      length: height.result,
    }),
    formula`t = ${height.result} / ${chord}`
  );
  const t = factor.result;
  const result = [
    deriveTuple(
      createMessage('analytic.step.firstCenter', params),
      nameCenter('S', '1'),
      zipComponents(
        midpoint.result,
        normal.result,
        (base, shift) => formula`${base} + ${t} ${shift}`
      )
    ),
    deriveTuple(
      createMessage('analytic.step.secondCenter', params),
      nameCenter('S', '2'),
      zipComponents(
        midpoint.result,
        normal.result,
        (base, shift) => formula`${base} - ${t} ${shift}`
      )
    ),
  ];
  return { result, steps: collectSteps(midpoint, height, normal, factor) };
}
