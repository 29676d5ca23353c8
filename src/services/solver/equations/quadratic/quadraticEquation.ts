import {
  compute,
  createChain,
  createList,
  createMessage,
  createRelation,
  createSum,
  createSymbol,
  createWeightedTerm,
  formula,
  isZero,
  type Value,
} from '@/services/math';
import {
  createGraph,
  createPointObject,
  createStep,
  type Derivation,
  type Problem,
  type Solver,
  type Step,
  type Working,
} from '../../core';
import { createCoefficientFields, createCoefficientsMode, createTextMode } from '../input/fields';
import type { Point } from '../shared/axes';
import { checkRoots, createRootsAnswer } from '../shared/roots';
import { avoidLetter } from './avoidLetter';
import { solveByCompletingSquare } from './completingSquareMethod';
import { solveByDiscriminant } from './discriminantMethod';
import { solveByFactoring } from './factoringMethod';
import { readGivenQuadratic, type GivenQuadratic } from './givenQuadratic';
import {
  createDiscriminantAnswer,
  createParabolaObject,
  createRootObjects,
  createVertexAnswer,
  VERTEX_SYMBOL,
} from './parabolaParts';
import { computeVertex, type Quadratic } from './quadratic';

export const QUADRATIC_EQUATION: Solver = {
  id: 'quadratic-equation',
  modes: [
    createCoefficientsMode(formula`a x^2 + b x + c = 0`, createCoefficientFields(['a', 'b', 'c']), {
      a: 1,
      b: -5,
      c: 6,
    }),
    createTextMode('equations.label.equation', 'x(2x+1)=6'),
  ],
  methods: [
    { id: 'discriminant', label: createMessage('equations.label.discriminant') },
    { id: 'completing-square', label: createMessage('equations.method.completingSquare') },
    { id: 'factoring', label: createMessage('equations.method.factoring') },
  ],
  solveProblem: solveQuadraticEquation,
};

function solveQuadraticEquation(problem: Problem): Working {
  const given = readGivenQuadratic(problem, 'equation');
  const { statement, quadratic, unknown } = given;
  const vertex = computeVertex(quadratic);
  const { result: roots, steps } = applyQuadraticMethod(problem.method, given, vertex);
  const answers = [
    createRootsAnswer('equations.label.solutions', unknown, roots),
    createDiscriminantAnswer(quadratic),
    createVertexAnswer(vertex),
  ];
  const objects = [
    createParabolaObject(quadratic, 'given'),
    ...createRootObjects(unknown, roots),
    createPointObject(vertex, 'found', VERTEX_SYMBOL),
  ];
  const graph = createGraph(objects, 'free', [createSymbol(unknown)]);
  const working = { statement, branches: [{ answers }], graph };
  if (roots.length > 0) {
    return { ...working, steps: [...steps, ...checkRoots(statement, unknown, roots)] };
  }
  return {
    ...working,
    status: 'noSolution',
    message: createMessage('equations.status.noRealRoots'),
    steps: [...steps, createComplexPairStep(quadratic, vertex)],
  };
}

function applyQuadraticMethod(
  method: string | null,
  given: GivenQuadratic,
  vertex: Point
): Derivation<Value[]> {
  if (method === 'completing-square') return solveByCompletingSquare(given);
  if (method === 'factoring') return solveByFactoring(given);
  const { result, steps } = solveByDiscriminant(given.quadratic);
  const vertexStep = createVertexStep(given.unknown, vertex);
  return { result, steps: [...given.standardForm.steps, ...steps, vertexStep] };
}

function createVertexStep(unknown: string, vertex: Point): Step {
  const rule = createList('point', [formula`-b / (2 a)`, formula`-Delta / (4 a)`]);
  return createStep(
    createMessage('equations.discriminant.vertex'),
    createChain([VERTEX_SYMBOL, avoidLetter(rule, unknown), createList('point', vertex)])
  );
}

function createComplexPairStep({ a, discriminant, unknown }: Quadratic, [realPart]: Point): Step {
  const imaginaryUnit = createSymbol(unknown === 'i' ? 'j' : 'i');
  const magnitude = compute`sqrt(-${discriminant}) / abs(2 ${a})`;
  const imaginaryPart = formula`± ${createWeightedTerm([magnitude, imaginaryUnit])}`;
  const pair = createSum(isZero(realPart) ? [imaginaryPart] : [realPart, imaginaryPart]);
  return createStep(
    createMessage('equations.discriminant.complexPair', { rule: formula`${imaginaryUnit}^2 = -1` }),
    createRelation(createSymbol(unknown), '=', pair)
  );
}
