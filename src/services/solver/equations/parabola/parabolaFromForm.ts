import { createMessage, formula, isZero, type Value } from '@/services/math';
import { createPolynomial, type Sum } from '@/services/math/polynomial';
import { InputError, type Problem, type Solver, type Working } from '../../core';
import { isParabola } from '../input/classification';
import {
  createCoefficientFields,
  createCoefficientsMode,
  createNumberField,
  createTextMode,
  isTextMode,
  listNumberInputs,
} from '../input/fields';
import { createGivenCurve, readTypedCurve, type GivenCurve } from '../input/givenCurve';
import { createRedirectError } from '../input/redirects';
import { createSolvedEquation } from '../moves/relation';
import { sortDistinctValues } from '../shared/signChart';
import { createFactoredForm, createVertexForm } from './parabolaForms';
import { studyParabola } from './parabolaStudy';

export const QUADRATIC_STANDARD_FORM: Solver = {
  id: 'quadratic-standard-form',
  modes: [
    createCoefficientsMode(formula`y = a x^2 + b x + c`, createCoefficientFields(['a', 'b', 'c']), {
      a: 1,
      b: -2,
      c: -3,
    }),
    createTextMode('equations.label.function', 'f(x)=-2x²+8x-6'),
  ],
  solveProblem: solveQuadraticStandardForm,
};

export const QUADRATIC_VERTEX_FORM: Solver = {
  id: 'quadratic-vertex-form',
  modes: [
    createCoefficientsMode(
      formula`y = a (x - p)^2 + q`,
      [
        createNumberField('a', 'equations.label.coefficient'),
        createNumberField('p', 'equations.label.vertexCoordinate'),
        createNumberField('q', 'equations.label.vertexCoordinate'),
      ],
      { a: 2, p: 1, q: -8 }
    ),
  ],
  solveProblem: solveVertexForm,
};

export const QUADRATIC_FACTORED_FORM: Solver = {
  id: 'quadratic-factored-form',
  modes: [
    createCoefficientsMode(
      formula`y = a (x - x1) (x - x2)`,
      [
        createNumberField('a', 'equations.label.coefficient'),
        createNumberField('x1', 'equations.label.root'),
        createNumberField('x2', 'equations.label.root'),
      ],
      { a: -1, x1: -1, x2: 5 }
    ),
  ],
  solveProblem: solveFactoredForm,
};

function solveQuadraticStandardForm(problem: Problem): Working {
  if (isTextMode(problem)) {
    return studyGivenParabola(readTypedCurve(problem, isParabola, 'equations.refusal.notParabola'));
  }
  const coefficients = listNumberInputs(problem);
  if (isZero(coefficients[0])) {
    const inputs = { m: problem.inputs.b, b: problem.inputs.c };
    throw createRedirectError('a', 'linear-slope-intercept', 'coefficients', inputs);
  }
  return studyRule(createPolynomial('x', coefficients));
}

function solveVertexForm(problem: Problem): Working {
  const [a, p, q] = listNumberInputs(problem);
  validateLeadingCoefficient(a);
  return studyRule(createVertexForm(a, [p, q], 'x'));
}

function solveFactoredForm(problem: Problem): Working {
  const [a, ...roots] = listNumberInputs(problem);
  validateLeadingCoefficient(a);
  return studyRule(createFactoredForm(a, sortDistinctValues(roots), 'x'));
}

function validateLeadingCoefficient(a: Value): void {
  if (!isZero(a)) return;
  throw new InputError({ message: createMessage('equations.refusal.flatParabola'), fieldKey: 'a' });
}

function studyRule(rule: Sum): Working {
  return studyGivenParabola(createGivenCurve(createSolvedEquation('y', rule)));
}

function studyGivenParabola({ statement, rewriting, axes }: GivenCurve): Working {
  return { ...studyParabola(rewriting, axes), statement };
}
