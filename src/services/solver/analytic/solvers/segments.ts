import { createList, createMessage, formula } from '@/services/math';
import type { Problem, Solver, Working } from '../../core';
import {
  assembleWorking,
  createHeading,
  createPlaneGraph,
  createPointField,
  namePoint,
  plotPoint,
  plotSegment,
  presentQuantity,
  presentTuple,
  readPoint,
} from '../../core/coordinates';
import { deriveDistance, deriveMidpoint, derivePointReflection } from '../constructions/points';
import { createCoordinatesMode } from '../inputs/modes';

const ENDPOINT_FIELDS = [createPointField('A'), createPointField('B')];

const MIDPOINT_TEMPLATE = formula`M = ${createList('point', [
  formula`(x_A + x_B) / 2`,
  formula`(y_A + y_B) / 2`,
])}`;

export const SEGMENT_SOLVERS: readonly Solver[] = [
  {
    id: 'segment-length',
    modes: [
      createCoordinatesMode(
        formula`abs(A B) = sqrt((x_B - x_A)^2 + (y_B - y_A)^2)`,
        ENDPOINT_FIELDS,
        { A: [-2, 1], B: [4, 4] }
      ),
    ],
    solveProblem: solveSegmentLength,
  },
  {
    id: 'midpoint',
    modes: [
      {
        ...createCoordinatesMode(MIDPOINT_TEMPLATE, ENDPOINT_FIELDS, { A: [-2, 1], B: [4, 5] }),
        label: createMessage('analytic.mode.bothEnds'),
      },
      {
        id: 'endpoint',
        label: createMessage('analytic.mode.endpoint'),
        template: MIDPOINT_TEMPLATE,
        fields: [createPointField('A'), createPointField('M', 'analytic.label.midpoint')],
        example: { A: [-2, 1], M: [1, 3] },
      },
    ],
    solveProblem: (problem) =>
      problem.mode.id === 'endpoint' ? solveEndpoint(problem) : solveMidpoint(problem),
  },
];

function solveSegmentLength(problem: Problem): Working {
  const start = readPoint(problem, 'A');
  const end = readPoint(problem, 'B');
  const length = deriveDistance(start, end);
  const corner = { values: [end.x.value, start.y.value] };
  return {
    ...assembleWorking([presentQuantity(createHeading('length', 'vectors.label.length'), length)]),
    graph: createPlaneGraph([
      plotSegment(start, corner, 'construction'),
      plotSegment(corner, end, 'construction'),
      plotSegment(start, end, 'found', length.result),
      plotPoint(start, 'given'),
      plotPoint(end, 'given'),
    ]),
  };
}

function solveMidpoint(problem: Problem): Working {
  const start = readPoint(problem, 'A');
  const end = readPoint(problem, 'B');
  const midpoint = deriveMidpoint(start, end, namePoint('M'));
  return {
    ...assembleWorking([
      presentTuple(createHeading('midpoint', 'analytic.label.midpoint'), midpoint),
    ]),
    graph: createPlaneGraph([
      plotSegment(start, end, 'given'),
      plotPoint(start, 'given'),
      plotPoint(end, 'given'),
      plotPoint(midpoint.result, 'found'),
    ]),
  };
}

function solveEndpoint(problem: Problem): Working {
  const start = readPoint(problem, 'A');
  const midpoint = readPoint(problem, 'M');
  const end = derivePointReflection(start, midpoint, namePoint('B'));
  return {
    ...assembleWorking([presentTuple(createHeading('B', 'vectors.label.endPoint'), end)]),
    graph: createPlaneGraph([
      plotSegment(start, end.result, 'construction'),
      plotPoint(start, 'given'),
      plotPoint(midpoint, 'given'),
      plotPoint(end.result, 'found'),
    ]),
  };
}
