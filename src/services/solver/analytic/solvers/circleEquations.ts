import { createMessage, formula, type Expr } from '@/services/math';
import {
  createStep,
  getEquationInput,
  type Derivation,
  type Problem,
  type Solver,
  type Working,
} from '../../core';
import { assembleWorking, createPlaneGraph } from '../../core/coordinates';
import {
  createCoefficientFields,
  createCoefficientsMode,
  createTextMode,
  isTextMode,
  listNumberInputs,
  TEXT_KEY,
} from '../../equations/input/fields';
import { presentCenter, presentGeneralForm, presentRadius, presentStandardForm } from '../answers';
import { createCircleGeneralForm } from '../constructions/circleForms';
import {
  completeSquares,
  createGroupingStep,
  type CompletedSquares,
} from '../constructions/completingSquares';
import {
  findDegenerateCircleKey,
  readCircle,
  readCircleEquation,
  readOffCircle,
} from '../inputs/givenCircle';
import { createCircleField, createCoordinatesMode } from '../inputs/modes';
import { plotCircle, plotRadius } from '../plot';

const GENERAL_TEMPLATE = formula`x^2 + y^2 + D x + E y + F = 0`;

export const CIRCLE_EQUATION_SOLVERS: readonly Solver[] = [
  {
    id: 'circle-standard-form',
    modes: [createCoordinatesMode(GENERAL_TEMPLATE, [createCircleField()], { circle: [2, -3, 4] })],
    solveProblem: solveStandardForm,
  },
  {
    id: 'circle-general-form',
    modes: [
      createCoefficientsMode(GENERAL_TEMPLATE, createCoefficientFields(['D', 'E', 'F']), {
        D: -4,
        E: 6,
        F: -3,
      }),
      createTextMode('analytic.label.circle', '2x^2+2y^2-8x+12y=6'),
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
  if (isTextMode(problem)) {
    return {
      ...readCircleEquation(problem, TEXT_KEY),
      statement: getEquationInput(problem, TEXT_KEY),
    };
  }
  const [d, e, f] = listNumberInputs(problem);
  const squares = completeSquares([d, e, f]);
  const steps = [createGroupingStep([d, e, f]), ...squares.steps];
  return { result: squares.result, steps, statement: createCircleGeneralForm([d, e, f]) };
}
