import { formula, ONE, type Expr, type RelationExpr, type Sign } from '@/services/math';
import { convertTermsToExpr, negateTerms } from '@/services/math/polynomial';
import type { Interval, Problem, Solver, Working } from '../../core';
import { createCoefficientFields, createCoefficientsMode, createTextMode } from '../input/fields';
import { createCoefficientsStep } from '../quadratic/discriminantMethod';
import { moveAllTermsLeft } from '../quadratic/standardForm';
import { createSignChart } from '../shared/polynomialRoots';
import { selectIntervals, sortDistinctValues, type SignChart } from '../shared/signChart';
import { deriveDiscriminantCases } from './discriminantCases';
import { readParameterEquation } from './givenParameterEquation';
import {
  createCaseAnswer,
  createZerosStep,
  deriveLinearCase,
  sortCaseAnswers,
  type SolutionCount,
} from './parameterCases';
import { factorOutX, splitPowersOfX } from './powersOfX';

export const QUADRATIC_PARAMETER: Solver = {
  id: 'quadratic-parameter',
  modes: [
    createCoefficientsMode(
      formula`(a1 m + a0) x^2 + (b1 m + b0) x + c1 m + c0 = 0`,
      createCoefficientFields(['a1', 'a0', 'b1', 'b0', 'c1', 'c0']),
      { a1: 1, a0: -1, b1: 2, b0: 0, c1: 1, c0: 2 }
    ),
    createTextMode('equations.label.parameterEquation', 'x²-mx+m+3=0'),
  ],
  solveProblem: solveQuadraticParameter,
};

function solveQuadraticParameter(problem: Problem): Working {
  const { statement, parameter, rewriting } = readParameterEquation(problem, 2);
  const { result, steps } = factorOutX(moveAllTermsLeft(rewriting), 2);
  const coefficients = splitPowersOfX(result.sides[0], 2);
  const [a, b, c] = coefficients;

  const leadingChart = createSignChart(a, parameter);
  const leadingZeros = sortDistinctValues(leadingChart.roots);
  const linearCases = leadingZeros.map((zero) =>
    deriveLinearCase(b, negateTerms(c), parameter, zero)
  );
  const quadraticCases = deriveDiscriminantCases(coefficients, parameter, leadingChart);

  const identityChart: SignChart = {
    leadingCoefficient: ONE,
    roots: linearCases.filter(({ count }) => count === 'infinite').map(({ value }) => value),
  };
  const charts = [leadingChart, quadraticCases.chart, identityChart];
  const selectCase = (count: SolutionCount): Interval[] =>
    selectIntervals(charts, (signs) => countSolutions(signs) === count);
  const oneRootLines = [
    ...quadraticCases.doubleRootLines,
    ...linearCases.flatMap(({ solutionLines }) => solutionLines),
  ];
  const answers = [
    createCaseAnswer('two', parameter, selectCase('two'), quadraticCases.twoRootLines),
    createCaseAnswer('one', parameter, selectCase('one'), omitOnlyCondition(oneRootLines)),
    createCaseAnswer('none', parameter, selectCase('none')),
    createCaseAnswer('infinite', parameter, selectCase('infinite')),
  ];
  return {
    statement,
    steps: [
      ...steps,
      createCoefficientsStep(coefficients.map(convertTermsToExpr), parameter),
      ...(leadingZeros.length > 0
        ? [createZerosStep('equations.parameter.leadingZeros', a, parameter, leadingZeros)]
        : []),
      ...linearCases.map(({ step }) => step),
      ...quadraticCases.steps,
    ],
    branches: [{ answers: sortCaseAnswers(answers) }],
  };
}

/** A single m = 2 ⇒ x = 3 would repeat the set above it. */
function omitOnlyCondition(caseLines: readonly RelationExpr[]): readonly Expr[] {
  return caseLines.length === 1 ? [caseLines[0].operands[1]] : caseLines;
}

function countSolutions([
  leadingSign,
  discriminantSign,
  identitySign,
]: readonly Sign[]): SolutionCount {
  if (identitySign === 0) return 'infinite';
  // Where a = 0, the discriminant is b², so it tells whether the x term is left.
  if (leadingSign === 0) return discriminantSign === 0 ? 'none' : 'one';
  if (discriminantSign === 0) return 'one';
  return discriminantSign > 0 ? 'two' : 'none';
}
