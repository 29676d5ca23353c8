import {
  areValuesEqual,
  createList,
  createMessage,
  createRelation,
  formula,
  ZERO,
} from '@/services/math';
import { createStep, type Problem, type Solver, type Working } from '../../core';
import {
  assemblePlottedWorking,
  collectSteps,
  createHeading,
  createPlaneGraph,
  createQuantity,
  createTuple,
  namePoint,
  plotPoint,
  prependDerivations,
  presentQuantity,
  presentTuple,
  stateTuple,
  type PlottedAnswer,
} from '../../core/coordinates';
import {
  areParallel,
  arePerpendicular,
  getIntercept,
  isVertical,
} from '../constructions/lineForms';
import { deriveIntersection, solveLineSystem } from '../constructions/lineIntersection';
import { deriveDistanceToLine } from '../constructions/pointAndLine';
import type { GivenLine } from '../inputs/givenLine';
import { readLinePair } from '../inputs/givens';
import { createLineModes } from '../inputs/modes';
import { plotPerpendicular, plotRightAngle } from '../plot';
import { createConclusion, presentPosition, type Conclusion } from '../position';

export const LINE_PAIR_SOLVERS: readonly Solver[] = [
  { id: 'intersection-point', modes: createLineModes(['k', 'l']), solveProblem: solveIntersection },
  { id: 'two-lines-position', modes: createLineModes(['k', 'l']), solveProblem: solvePosition },
];

function solveIntersection(problem: Problem): Working {
  const { k, l, statement, objects } = readLinePair(problem);
  if (!areParallel(k, l)) {
    return { ...assemblePlottedWorking(objects, [answerIntersection(k, l)]), statement };
  }
  const system = solveLineSystem(k.enteredForm, l.enteredForm);
  const isIdentical = system.result.kind === 'infinite';
  return {
    status: isIdentical ? 'infinite' : 'noSolution',
    message: createMessage(
      isIdentical ? 'analytic.message.identicalLines' : 'analytic.message.parallelLines'
    ),
    statement,
    steps: system.steps,
    branches: [],
    graph: createPlaneGraph(objects),
  };
}

function solvePosition(problem: Problem): Working {
  const { k, l, statement, objects } = readLinePair(problem);
  const answers = areParallel(k, l) ? answerParallelLines(k, l) : answerCrossingLines(k, l);
  return { ...assemblePlottedWorking(objects, answers), statement };
}

function answerCrossingLines(k: GivenLine, l: GivenLine): PlottedAnswer[] {
  const position = presentPosition(collectSteps(k.slope, l.slope), concludeCrossing(k, l));
  return [position, answerIntersection(k, l)];
}

function concludeCrossing(k: GivenLine, l: GivenLine): Conclusion {
  const [m1, m2] = [k.slope.result, l.slope.result];
  const isRightAngle = arePerpendicular(k, l);
  const position = isRightAngle ? 'twoLines.perpendicular' : 'twoLines.intersecting';
  if (m1 === null || m2 === null) {
    const step = isRightAngle
      ? createStep(createMessage('analytic.step.verticalAndHorizontal'), formula`k ⊥ l`)
      : createStep(createMessage('analytic.step.verticalAndSlanted'));
    return { position, step };
  }
  const comparison = isRightAngle
    ? formula`${m1} * ${m2} = -1`
    : createList('plain', [formula`${m1} != ${m2}`, formula`${m1} * ${m2} != -1`]);
  return createConclusion(position, comparison);
}

function answerParallelLines(k: GivenLine, l: GivenLine): PlottedAnswer[] {
  const [m1, m2] = [k.slope.result, l.slope.result];
  const interceptLetter = isVertical(k) ? 'x' : 'b';
  const [intercept1, intercept2] = [k, l].map((line) =>
    createQuantity(`${interceptLetter}_${line.symbol.name}`, getIntercept(line))
  );
  const isIdentical = areValuesEqual(intercept1.value, intercept2.value);
  const comparison = createList('plain', [
    ...(m1 && m2 ? [formula`${m1} = ${m2}`] : []),
    createRelation(intercept1, isIdentical ? '=' : '≠', intercept2),
  ]);
  const position = presentPosition(
    collectSteps(k.slope, k.slopeForm, l.slope, l.slopeForm),
    createConclusion(isIdentical ? 'twoLines.identical' : 'twoLines.parallel', comparison)
  );
  return isIdentical ? [position] : [position, answerDistance(k, l)];
}

function answerIntersection(k: GivenLine, l: GivenLine): PlottedAnswer {
  const point = deriveIntersection(
    k.enteredForm,
    l.enteredForm,
    namePoint('P'),
    'analytic.step.intersection'
  );
  return {
    ...presentTuple(createHeading('point', 'analytic.label.intersection'), point),
    objects: [
      ...(arePerpendicular(k, l) ? [plotRightAngle(point.result, k)] : []),
      plotPoint(point.result, 'found'),
    ],
  };
}

/** The distance to `k` from the point where its parallel `l` crosses an axis. */
function answerDistance(k: GivenLine, l: GivenLine): PlottedAnswer {
  const intercept = getIntercept(l);
  const point = createTuple(namePoint('P'), isVertical(l) ? [intercept, ZERO] : [ZERO, intercept]);
  const pointStep = createStep(
    createMessage('analytic.step.pointOfParallel', { line: l.symbol }),
    stateTuple(point)
  );
  const distance = prependDerivations(
    [l.slopeForm, { steps: [pointStep] }],
    deriveDistanceToLine(point, k)
  );
  return {
    ...presentQuantity(createHeading('distance', 'analytic.label.distance'), distance),
    objects: [
      ...plotPerpendicular(point, k, 'found', distance.result),
      plotPoint(point, 'construction'),
    ],
  };
}
