import { createMessage, createRelation, createSymbol, formula, isZero } from '@/services/math';
import { createPolynomial, getDegree } from '@/services/math/polynomial';
import {
  createPointObject,
  createStep,
  getNumberInput,
  getNumbersInput,
  InputError,
  type Problem,
  type Solver,
  type Working,
} from '../../core';
import { createPointField } from '../../core/coordinates';
import {
  createCoefficientFields,
  createCoefficientsMode,
  createNumberField,
  createTextMode,
  isTextMode,
  listNumberInputs,
} from '../input/fields';
import { createGivenCurve, readTypedCurve, type GivenCurve } from '../input/givenCurve';
import { createSolvedEquation, substituteInRelation } from '../moves/relation';
import { prependSteps } from '../moves/rewriting';
import { startRewriting } from '../moves/termArithmetic';
import { DEFAULT_AXES } from '../shared/axes';
import { createSymbolMessage } from '../shared/symbolMessage';
import { createStandardEquation } from './lineForms';
import { studyLine } from './lineStudy';

const POINT_SLOPE_FORM = createRelation(formula`y - y_P`, '=', formula`m (x - x_P)`);

export const LINEAR_SLOPE_INTERCEPT: Solver = {
  id: 'linear-slope-intercept',
  modes: [
    createCoefficientsMode(
      formula`y = m x + b`,
      [
        createNumberField('m', 'equations.label.slope'),
        createNumberField('b', 'equations.label.yIntercept'),
      ],
      { m: '2/3', b: -4 }
    ),
  ],
  solveProblem: solveSlopeIntercept,
};

export const LINEAR_STANDARD_FORM: Solver = {
  id: 'linear-standard-form',
  modes: [
    createCoefficientsMode(formula`A x + B y = C`, createCoefficientFields(['A', 'B', 'C']), {
      A: 3,
      B: 2,
      C: 12,
    }),
    createTextMode('equations.label.equation', '4x-2y+6=0'),
  ],
  solveProblem: solveLinearStandardForm,
};

export const LINE_POINT_SLOPE: Solver = {
  id: 'line-point-slope',
  modes: [
    {
      id: 'point-slope',
      label: createMessage('equations.mode.pointSlope'),
      template: POINT_SLOPE_FORM,
      fields: [
        createPointField('P', 'equations.label.point'),
        createNumberField('m', 'equations.label.slope'),
      ],
      example: { P: [3, 2], m: 2 },
    },
  ],
  solveProblem: solvePointSlope,
};

function solveSlopeIntercept(problem: Problem): Working {
  const rule = createPolynomial('x', listNumberInputs(problem));
  return studyGivenLine(createGivenCurve(createSolvedEquation('y', rule)));
}

function solveLinearStandardForm(problem: Problem): Working {
  if (isTextMode(problem)) {
    return studyGivenLine(
      readTypedCurve(
        problem,
        (polynomial) => getDegree(polynomial) === 1,
        'equations.refusal.notLine'
      )
    );
  }
  const [a, b, c] = listNumberInputs(problem);
  if (isZero(a) && isZero(b)) {
    throw new InputError({ message: createMessage('equations.refusal.zeroLine'), fieldKey: 'B' });
  }
  return studyGivenLine(createGivenCurve(createStandardEquation(a, b, c)));
}

function solvePointSlope(problem: Problem): Working {
  const point = getNumbersInput(problem, 'P');
  const equation = substituteInRelation(POINT_SLOPE_FORM, {
    x_P: point[0],
    y_P: point[1],
    m: getNumberInput(problem, 'm'),
  });
  const step = createStep(
    createSymbolMessage('equations.line.pointSlope', ['P']),
    POINT_SLOPE_FORM,
    equation
  );
  return studyLine(prependSteps([step], startRewriting(equation)), DEFAULT_AXES, [
    createPointObject(point, 'given', createSymbol('P')),
  ]);
}

function studyGivenLine({ statement, rewriting, axes }: GivenCurve): Working {
  return { ...studyLine(rewriting, axes), statement };
}
