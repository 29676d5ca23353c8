import {
  createChain,
  createMessage,
  createRelation,
  createSymbol,
  formula,
  type Expr,
  type Value,
} from '@/services/math';
import {
  convertTermsToExpr,
  expandDifference,
  negateTerms,
  type Polynomial,
} from '@/services/math/polynomial';
import {
  createStep,
  type Answer,
  type Derivation,
  type Interval,
  type Problem,
  type Solver,
  type Step,
  type Working,
} from '../../core';
import { createCoefficientFields, createCoefficientsMode, createTextMode } from '../input/fields';
import { containsUnknown, separateUnknown } from '../moves/isolation';
import { joinWithConjunction } from '../shared/conjunction';
import { createSignChart } from '../shared/polynomialRoots';
import { createClosedInterval, createMembership } from '../shared/sets';
import { selectIntervals, sortDistinctValues } from '../shared/signChart';
import { readParameterEquation } from './givenParameterEquation';
import {
  createCaseAnswer,
  createCaseLine,
  createParameterMessage,
  createZerosStep,
  deriveLinearCase,
  sortCaseAnswers,
  type SolutionCount,
} from './parameterCases';
import { factorOutX, splitPowersOfX } from './powersOfX';
import { createFraction, createReducedQuotient, isOne } from './solutionFormulas';

export const LINEAR_PARAMETER: Solver = {
  id: 'linear-parameter',
  modes: [
    createCoefficientsMode(
      formula`(a1 m + a0) x + b1 m + b0 = 0`,
      createCoefficientFields(['a1', 'a0', 'b1', 'b0']),
      { a1: 1, a0: -3, b1: -2, b0: 1 }
    ),
    createTextMode('equations.label.parameterEquation', 'm²x-3=9x+m'),
  ],
  solveProblem: solveLinearParameter,
};

function solveLinearParameter(problem: Problem): Working {
  const { statement, parameter, rewriting } = readParameterEquation(problem, 1);
  const { result, steps } = containsUnknown(rewriting.result, 'x')
    ? factorOutX(separateUnknown(rewriting, 'x'), 1)
    : rewriting;
  const [coefficient, constant] = splitPowersOfX(
    expandDifference(result.sides[0], result.sides[1]),
    1
  );
  const cases =
    coefficient.length > 0
      ? splitByCoefficient(coefficient, negateTerms(constant), parameter)
      : splitByConstant(constant, parameter);
  return {
    statement,
    steps: [...steps, ...cases.steps],
    branches: [{ answers: sortCaseAnswers(cases.result) }],
  };
}

/** The cases of `coefficient` · x = `right`. */
function splitByCoefficient(
  coefficient: Polynomial,
  right: Polynomial,
  parameter: string
): Derivation<Answer[]> {
  const chart = createSignChart(coefficient, parameter);
  const zeros = sortDistinctValues(chart.roots);
  const specialCases = zeros.map((zero) => deriveLinearCase([], right, parameter, zero));
  const selectCases = (count: SolutionCount): Interval[] =>
    specialCases
      .filter((specialCase) => specialCase.count === count)
      .map(({ value }) => createClosedInterval(value, value));

  const solution = createReducedQuotient(right, coefficient, parameter);
  const division = createChain([
    formula`x`,
    createFraction(convertTermsToExpr(right), coefficient),
    solution,
  ]);
  const onlyCaseKey = isOne(coefficient)
    ? 'equations.parameter.alreadySolved'
    : 'equations.parameter.neverZero';
  const steps: Step[] =
    zeros.length === 0
      ? [createStep(createParameterMessage(onlyCaseKey, parameter), division)]
      : [
          createZerosStep('equations.parameter.coefficientZeros', coefficient, parameter, zeros),
          createStep(createParameterMessage('equations.parameter.divide', parameter), division),
          ...specialCases.map(({ step }) => step),
        ];
  const regularValues = selectIntervals([chart], ([sign]) => sign !== 0);
  const answers = [
    createCaseAnswer('one', parameter, regularValues, []),
    createGeneralSolutionAnswer(solution, parameter, zeros),
    createCaseAnswer('none', parameter, selectCases('none')),
    createCaseAnswer('infinite', parameter, selectCases('infinite')),
  ];
  return { result: answers, steps };
}

/** x in terms of the parameter, for every value of it except `excludedValues`. */
function createGeneralSolutionAnswer(
  solution: Expr,
  parameter: string,
  excludedValues: readonly Value[]
): Answer {
  const conditions = excludedValues.map((value) =>
    createRelation(createSymbol(parameter), '≠', value)
  );
  return {
    key: 'x',
    label: createMessage('equations.label.solution'),
    data: { kind: 'expression', variable: parameter, expr: solution },
    lines: [
      conditions.length > 0
        ? createCaseLine(joinWithConjunction(conditions, 'and'), solution)
        : formula`x = ${solution}`,
    ],
  };
}

/** The cases of `constant` = 0, which does not depend on x. */
function splitByConstant(constant: Polynomial, parameter: string): Derivation<Answer[]> {
  const chart = createSignChart(constant, parameter);
  const zeros = selectIntervals([chart], ([sign]) => sign === 0);
  const others = selectIntervals([chart], ([sign]) => sign !== 0);
  const explanation = createParameterMessage('equations.parameter.withoutX', parameter);
  return {
    result: [
      createCaseAnswer('one', parameter, []),
      createCaseAnswer('none', parameter, others),
      createCaseAnswer('infinite', parameter, zeros),
    ],
    steps: [createStep(explanation, createMembership(parameter, zeros))],
  };
}
