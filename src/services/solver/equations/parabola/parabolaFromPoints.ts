import { areValuesEqual, createMessage, createSymbol, formula } from '@/services/math';
import { getDegree, removeZeroTerms, type Sum } from '@/services/math/polynomial';
import {
  computeStep,
  createGraph,
  createPointObject,
  getNumbersInput,
  InputError,
  type Derivation,
  type Problem,
  type Solver,
  type Working,
} from '../../core';
import { createPointField } from '../../core/coordinates';
import { createSolvedEquation } from '../moves/relation';
import { appendMove } from '../moves/rewriting';
import { DEFAULT_AXES, type Point } from '../shared/axes';
import { createSymbolMessage } from '../shared/symbolMessage';
import { createVertexForm } from './parabolaForms';
import { studyParabola } from './parabolaStudy';
import { deriveRuleThroughPoints } from './ruleThroughPoints';

export const PARABOLA_FROM_POINTS: Solver = {
  id: 'parabola-from-points',
  modes: [
    {
      id: 'vertex-point',
      label: createMessage('equations.mode.vertexPoint'),
      template: formula`y = a (x - p)^2 + q`,
      fields: [
        createPointField('V', 'equations.label.vertex'),
        createPointField('P', 'equations.label.point'),
      ],
      example: { V: [1, -8], P: [4, 10] },
    },
    {
      id: 'three-points',
      label: createMessage('equations.mode.threePoints'),
      template: formula`y = a x^2 + b x + c`,
      fields: ['A', 'B', 'C'].map((key) => createPointField(key, 'equations.label.point')),
      example: { A: [-2, 5], B: [2, -3], C: [4, 5] },
    },
  ],
  solveProblem: solveParabolaFromPoints,
};

function solveParabolaFromPoints(problem: Problem): Working {
  const keys = problem.mode.fields.map((field) => field.key);
  const points = keys.map((key): Point => {
    const [x, y] = getNumbersInput(problem, key);
    return [x, y];
  });
  validateDistinctArguments(points, keys);
  const objects = points.map((point, index) =>
    createPointObject(point, 'given', createSymbol(keys[index]))
  );
  const { result: rule, steps } =
    points.length === 2
      ? deriveRuleFromVertex(points[0], points[1])
      : deriveRuleThroughPoints(points);
  if (getDegree(rule) < 2) {
    const message = createMessage(
      points.length === 2 ? 'equations.status.levelWithVertex' : 'equations.status.collinearPoints'
    );
    return {
      status: 'noSolution',
      message,
      steps,
      branches: [],
      graph: createGraph(objects, 'free'),
    };
  }
  const equation = createSolvedEquation('y', rule);
  const explanation = createMessage('equations.parabola.writeEquation');
  return studyParabola(
    appendMove({ result: equation, steps }, explanation, equation),
    DEFAULT_AXES,
    objects
  );
}

function validateDistinctArguments(points: readonly Point[], keys: readonly string[]): void {
  points.forEach(([x], index) => {
    const firstIndex = points.findIndex(([otherX]) => areValuesEqual(otherX, x));
    if (firstIndex === index) return;
    const params = { first: createSymbol(keys[firstIndex]), second: createSymbol(keys[index]) };
    throw new InputError({
      message: createMessage('equations.refusal.sameX', params),
      fieldKey: keys[index],
    });
  });
}

function deriveRuleFromVertex(vertex: Point, [x, y]: Point): Derivation<Sum> {
  const [p, q] = vertex;
  const step = {
    ...computeStep(
      createSymbolMessage('equations.parabola.fromVertex', ['p', 'q', 'P']),
      formula`a = (y_P - q) / (x_P - p)^2`,
      { x_P: x, y_P: y, p, q }
    ),
    premise: formula`y_P = a (x_P - p)^2 + q`,
    rearrangement: createSymbolMessage('equations.parabola.solveForA', ['a']),
  };
  return { result: removeZeroTerms(createVertexForm(step.value, vertex, 'x')), steps: [step] };
}
