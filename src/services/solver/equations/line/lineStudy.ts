import {
  createChain,
  createList,
  createMessage,
  createRelation,
  createSymbol,
  formula,
  getSign,
  ZERO,
  type Value,
} from '@/services/math';
import {
  createChoiceAnswer,
  createGraph,
  createNumberAnswer,
  createPointObject,
  createStep,
  createUndefinedAnswer,
  type Answer,
  type GraphObject,
  type LineCoefficients,
  type Step,
  type Working,
} from '../../core';
import { convertRelationToExpr } from '../moves/relation';
import type { Rewriting } from '../moves/rewriting';
import { createAxisSymbols, type Axes } from '../shared/axes';
import { createLineObject, removeCoincidentPoints, selectLineAxes } from '../shared/graphObjects';
import { deriveBothForms } from './formConversion';
import { createSlopeAnswer, createSlopeFormAnswer } from './lineAnswers';
import {
  convertEquationToLine,
  createSlopeForm,
  getSlope,
  getXIntercept,
  getYIntercept,
  isCoordinateAxis,
} from './lineForms';

/** For a negative, a zero and a positive slope. */
const MONOTONICITY_IDS = ['decreasing', 'constant', 'increasing'] as const;

/** Continues from the equation of a line. `givenPoints` are those it was found from, if any. */
export function studyLine(
  given: Rewriting,
  axes: Axes,
  givenPoints: readonly GraphObject[] = []
): Working {
  const line = convertEquationToLine(given.result, axes);
  const standardForm = deriveBothForms(given.result, axes);
  const [xIntercept, yIntercept] = [getXIntercept(line), getYIntercept(line)];
  const standardForms = standardForm.result ? [convertRelationToExpr(standardForm.result)] : [];
  const answers = [
    createSlopeFormAnswer(
      { key: 'line', label: createMessage('equations.label.line') },
      line,
      axes,
      standardForms
    ),
    createSlopeAnswer(line),
    createInterceptAnswer('yIntercept', yIntercept, line),
    createInterceptAnswer('xIntercept', xIntercept, line),
    createMonotonicityAnswer(getSlope(line)),
  ];
  const points = removeCoincidentPoints([
    ...givenPoints,
    ...(yIntercept ? [createPointObject([ZERO, yIntercept], 'found')] : []),
    ...(xIntercept ? [createPointObject([xIntercept, ZERO], 'found')] : []),
  ]);
  const lineObject = createLineObject(
    line,
    givenPoints.length > 0 ? 'found' : 'given',
    undefined,
    axes
  );
  return {
    steps: [...given.steps, ...standardForm.steps, ...describeLine(line, axes)],
    branches: [{ answers }],
    graph: createGraph([lineObject, ...points], selectLineAxes([line]), createAxisSymbols(axes)),
  };
}

function describeLine(line: LineCoefficients, axes: Axes): Step[] {
  const [x, y] = axes.map(createSymbol);
  const [slope, xIntercept, yIntercept] = [
    getSlope(line),
    getXIntercept(line),
    getYIntercept(line),
  ];
  if (slope === null || yIntercept === null) {
    return [createStep(createMessage('equations.line.vertical', { variable: x }))];
  }
  const steps = [
    createStep(
      createMessage('equations.line.readSlope', { variable: x, m: formula`m`, b: formula`b` }),
      createList('plain', [formula`m = ${slope}`, formula`b = ${yIntercept}`])
    ),
    createStep(createMessage(`equations.line.${getMonotonicityId(slope)}`)),
  ];
  if (xIntercept === null) return steps;
  const interceptStep = createStep(
    createMessage('equations.line.xIntercept', { output: y }),
    createRelation(0, '=', createSlopeForm(line, axes).operands[1]),
    createChain([x, xIntercept])
  );
  return [...steps, interceptStep];
}

function getMonotonicityId(slope: Value): (typeof MONOTONICITY_IDS)[number] {
  return MONOTONICITY_IDS[getSign(slope) + 1];
}

function createInterceptAnswer(
  key: 'xIntercept' | 'yIntercept',
  intercept: Value | null,
  line: LineCoefficients
): Answer {
  const heading = { key, label: createMessage(`equations.label.${key}`) };
  if (intercept !== null) return createNumberAnswer(heading, intercept);
  const reasonKey = isCoordinateAxis(line)
    ? 'equations.value.alongAxis'
    : 'equations.value.parallelToAxis';
  return createUndefinedAnswer(heading, createMessage(reasonKey));
}

function createMonotonicityAnswer(slope: Value | null): Answer {
  const heading = { key: 'monotonicity', label: createMessage('equations.label.monotonicity') };
  if (slope === null)
    return createUndefinedAnswer(heading, createMessage('equations.value.verticalSlope'));
  const options = MONOTONICITY_IDS.map((id) => ({
    id,
    label: createMessage(`equations.label.${id}`),
  }));
  return createChoiceAnswer(heading, getMonotonicityId(slope), options);
}
