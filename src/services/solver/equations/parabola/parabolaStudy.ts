import {
  createChain,
  createMessage,
  createRelation,
  createSymbol,
  ZERO,
  type Value,
} from '@/services/math';
import { convertTermsToExpr, type Sum } from '@/services/math/polynomial';
import {
  createGraph,
  createNumberAnswer,
  createPointObject,
  createStep,
  createUndefinedAnswer,
  type Answer,
  type GraphObject,
  type Working,
} from '../../core';
import { isLoneLetter, isolateUnknown } from '../moves/isolation';
import { sortByPower } from '../moves/likeTerms';
import { createRewriting, labelSteps, type Rewriting } from '../moves/rewriting';
import { expandSides } from '../moves/simplification';
import {
  createDiscriminantAnswer,
  createParabolaObject,
  createRootObjects,
  createVertexAnswer,
  VERTEX_SYMBOL,
} from '../quadratic/parabolaParts';
import { createQuadratic, type Quadratic } from '../quadratic/quadratic';
import { createAxisSymbols, type Axes, type Point } from '../shared/axes';
import { removeCoincidentPoints } from '../shared/graphObjects';
import { createRootsAnswer } from '../shared/roots';
import { deriveBehavior } from './parabolaBehavior';
import { createFactoredForm, createVertexForm } from './parabolaForms';
import { deriveVertex, deriveZeros, refineDiscriminant } from './zerosAndVertex';

/** Marking a y-intercept further from the vertex than this would flatten the graph. */
const MAX_INTERCEPT_HEIGHT_RATIO = 9;

/** Continues from the equation of a parabola. `givenPoints` are those it was found from, if any. */
export function studyParabola(
  given: Rewriting,
  axes: Axes,
  givenPoints: readonly GraphObject[] = []
): Working {
  const [x, y] = axes;
  const expanded = sortByPower(isolateUnknown(expandSides(createRewriting(given.result)), y));
  const [, standardForm] = expanded.result.sides;
  const [givenLeft, givenRight] = given.result.sides;
  const givenRule = isLoneLetter(givenLeft, y) ? givenRight : standardForm;
  const quadratic = refineDiscriminant(createQuadratic(standardForm, x), givenRule);
  const { a, c } = quadratic;

  const { result: roots, steps: rootSteps } = deriveZeros(quadratic, givenRule, y);
  const { result: vertex, steps: vertexSteps } = deriveVertex(quadratic, givenRule, y);
  const behavior = deriveBehavior(quadratic, roots, vertex, axes);
  const steps = [
    ...given.steps,
    ...labelSteps(expanded.steps, 'equations.function.toStandardForm'),
    ...rootSteps,
    ...vertexSteps,
    createStep(
      createMessage('equations.parabola.yIntercept', { variable: createSymbol(x) }),
      createChain([createSymbol(y), c])
    ),
    ...behavior.steps,
  ];
  const answers = [
    createRootsAnswer('equations.label.zeros', x, roots),
    createVertexAnswer(vertex),
    createFormAnswer('standardForm', standardForm, axes),
    createFormAnswer('vertexForm', createVertexForm(a, vertex, x), axes),
    createFormAnswer(
      'factoredForm',
      roots.length > 0 ? createFactoredForm(a, roots, x) : null,
      axes
    ),
    createDiscriminantAnswer(quadratic),
    createNumberAnswer(
      { key: 'yIntercept', label: createMessage('equations.label.yIntercept') },
      c
    ),
    ...behavior.result,
    ...createCoefficientAnswers(quadratic),
  ];
  const points = removeCoincidentPoints([
    ...givenPoints,
    createPointObject(vertex, 'found', VERTEX_SYMBOL),
    ...createRootObjects(x, roots),
    ...(isInterceptNearVertex(c, vertex) ? [createPointObject([ZERO, c], 'found')] : []),
  ]);
  const parabola = createParabolaObject(quadratic, givenPoints.length > 0 ? 'found' : 'given', y);
  const graph = createGraph([parabola, ...points], 'free', createAxisSymbols(axes));
  return { steps, branches: [{ answers }], graph };
}

function isInterceptNearVertex(yIntercept: Value, [, q]: Point): boolean {
  const vertexHeight = Math.abs(q.double) || 1;
  return Math.abs(yIntercept.double - q.double) <= MAX_INTERCEPT_HEIGHT_RATIO * vertexHeight;
}

function createFormAnswer(
  key: 'standardForm' | 'vertexForm' | 'factoredForm',
  form: Sum | null,
  [x, y]: Axes
): Answer {
  const heading = { key, label: createMessage(`equations.label.${key}`) };
  if (form === null)
    return createUndefinedAnswer(heading, createMessage('equations.value.noFactoredForm'));
  const expr = convertTermsToExpr(form);
  return {
    ...heading,
    data: { kind: 'expression', variable: x, expr },
    lines: [createRelation(createSymbol(y), '=', expr)],
  };
}

function createCoefficientAnswers({ a, b, c }: Quadratic): Answer[] {
  const label = createMessage('equations.label.coefficient');
  return Object.entries({ a, b, c }).map(([key, value]) =>
    createNumberAnswer({ key, label, symbol: createSymbol(key), isSecondary: true }, value)
  );
}
