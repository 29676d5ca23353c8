import { createMessage, formula, type Expr } from '@/services/math';
import {
  createStep,
  getEquationInput,
  getNumberInput,
  type Derivation,
  type Problem,
  type Solver,
  type Working,
} from '../../core';
import { createPlaneGraph } from '../../vectors/plot';
import { assembleWorking } from '../../vectors/working';
import { presentCenter, presentGeneralForm, presentRadius, presentStandardForm } from '../answers';
import {
  completeSquares,
  createCircleGeneralForm,
  type CompletedSquares,
} from '../constructions/circleForms';
import {
  findDegenerateCircleKey,
  readCircle,
  readCircleEquation,
  readOffCircle,
} from '../inputs/givenCircle';
import { createCircleField, createCoordinatesMode, createNumberField } from '../inputs/modes';
import { plotCircle, plotRadius } from '../plot';

const GENERAL_TEMPLATE = formula`x^2 + y^2 + D x + E y + F = 0`;
const COEFFICIENT_KEYS = ['D', 'E', 'F'];

export const CIRCLE_EQUATION_SOLVERS: readonly Solver[] = [
  {
    id: 'circle-standard-form',
    modes: [createCoordinatesMode(GENERAL_TEMPLATE, [createCircleField()], { circle: [2, -3, 4] })],
    solveProblem: solveStandardForm,
  },
  {
    id: 'circle-general-form',
    modes: [
      {
        id: 'coefficients',
        label: createMessage('analytic.mode.coefficients'),
        template: GENERAL_TEMPLATE,
        fields: COEFFICIENT_KEYS.map((key) => createNumberField(key, 'analytic.label.coefficient')),
        example: { D: -4, E: 6, F: -3 },
      },
      {
        id: 'text',
        label: createMessage('analytic.mode.text'),
        fields: [{ kind: 'equation', key: 'text', label: createMessage('analytic.label.circle') }],
        example: { text: '2x^2+2y^2-8x+12y=6' },
      },
    ],
    solveProblem: solveGeneralForm,
  },
];

function solveStandardForm(problem: Problem): Working {
  const circle = readCircle(problem, 'circle');
  return {
    ...assembleWorking([
      presentGeneralForm(circle),
      presentStandardForm(circle),
      presentCenter(circle),
      presentRadius(circle),
    ]),
    statement: circle.statement,
    graph: createPlaneGraph([
      plotRadius(circle.result, 'construction'),
      ...plotCircle(circle.result, 'given'),
    ]),
  };
}

function solveGeneralForm(problem: Problem): Working {
  const { statement, ...squares } = readGeneralForm(problem);
  const faultKey = findDegenerateCircleKey(squares.result);
  if (faultKey) {
    const { rightSide } = squares.result;
    const step = createStep(
      createMessage('analytic.step.rightSideNotPositive'),
      formula`r^2 = ${rightSide}`
    );
    const steps = [...squares.steps, step];
    return {
      status: 'noSolution',
      message: createMessage(faultKey),
      statement,
      steps,
      branches: [],
    };
  }
  const circle = readOffCircle(squares);
  return {
    ...assembleWorking([presentCenter(circle), presentRadius(circle), presentStandardForm(circle)]),
    statement,
    graph: createPlaneGraph([
      plotRadius(circle.result, 'construction'),
      ...plotCircle(circle.result, 'found'),
    ]),
  };
}

function readGeneralForm(problem: Problem): Derivation<CompletedSquares> & { statement: Expr } {
  if (problem.mode.id === 'text') {
    return { ...readCircleEquation(problem, 'text'), statement: getEquationInput(problem, 'text') };
  }
  const [d, e, f] = COEFFICIENT_KEYS.map((key) => getNumberInput(problem, key));
  return { ...completeSquares([d, e, f]), statement: createCircleGeneralForm([d, e, f]) };
}
