import {
  createList,
  createMessage,
  createValue,
  evaluateExpr,
  formula,
  type Expr,
  type MessageKey,
  type RelationExpr,
  type Sign,
} from '@/services/math';
import {
  convertTermsToExpr,
  expandDifference,
  getDegree,
  multiplySums,
  negateTerms,
  scaleTerms,
  type Polynomial,
} from '@/services/math/polynomial';
import { createStep, type Interval, type Step } from '../../core';
import { avoidLetter } from '../quadratic/avoidLetter';
import { createSignChart } from '../shared/polynomialRoots';
import { createMembership, getSingleValue } from '../shared/sets';
import { selectIntervals, sortDistinctValues, type SignChart } from '../shared/signChart';
import { createCaseLine, createParameterCondition, createZerosStep } from './parameterCases';
import { createReducedQuotient, createRootFormulas } from './solutionFormulas';

/** What the discriminant shows for the values of the parameter at which a ≠ 0. */
interface DiscriminantCases {
  readonly chart: SignChart;
  readonly twoRootLines: readonly Expr[];
  readonly doubleRootLines: readonly RelationExpr[];
  readonly steps: readonly Step[];
}

export function deriveDiscriminantCases(
  coefficients: readonly Polynomial[],
  parameter: string,
  leadingChart: SignChart
): DiscriminantCases {
  const [a, b, c] = coefficients;
  const discriminant = expandDifference(
    multiplySums(b, b),
    scaleTerms(multiplySums(a, c), createValue(4))
  );
  const chart = createSignChart(discriminant, parameter);
  const selectSign = (sign: Sign): Interval[] =>
    selectIntervals([leadingChart, chart], (signs) => signs[0] !== 0 && signs[1] === sign);
  const [positive, zero, negative] = [selectSign(1), selectSign(0), selectSign(-1)];

  const twoRootLines = createRootFormulas(a, b, discriminant, parameter);
  const doubleRoot = createReducedQuotient(
    negateTerms(b),
    scaleTerms(a, createValue(2)),
    parameter
  );
  const doubleRootLines = createDoubleRootLines(doubleRoot, parameter, zero);
  const zeros = sortDistinctValues(chart.roots);
  const steps = [
    createDiscriminantStep(coefficients, discriminant, parameter),
    ...(getDegree(discriminant) > 0
      ? [createZerosStep('equations.parameter.discriminantZeros', discriminant, parameter, zeros)]
      : []),
    ...createCaseSteps('equations.parameter.twoRoots', positive, [
      createMembership(parameter, positive),
      ...twoRootLines,
    ]),
    ...createCaseSteps('equations.parameter.doubleRoot', zero, doubleRootLines),
    ...createCaseSteps('equations.parameter.noRoots', negative, [
      createMembership(parameter, negative),
    ]),
  ];
  return { chart, twoRootLines, doubleRootLines, steps };
}

function createDiscriminantStep(
  coefficients: readonly Polynomial[],
  discriminant: Polynomial,
  parameter: string
): Step {
  const [a, b, c] = coefficients.map(convertTermsToExpr);
  const rule = avoidLetter(formula`b^2 - 4 a c`, parameter);
  return createStep(
    createMessage('equations.discriminant.compute'),
    formula`Delta = ${rule} = ${b}^2 - 4 * ${a} * ${c} = ${convertTermsToExpr(discriminant)}`
  );
}

/** `doubleRoot` is −b/2a in terms of the parameter, and `intervals` is where it applies. */
function createDoubleRootLines(
  doubleRoot: Expr,
  parameter: string,
  intervals: readonly Interval[]
): RelationExpr[] {
  const values = intervals.map(getSingleValue);
  if (!values.every((value) => value !== null)) {
    return [createCaseLine(createMembership(parameter, intervals), doubleRoot)];
  }
  return values.map((value) =>
    createCaseLine(
      createParameterCondition(parameter, value),
      evaluateExpr(doubleRoot, { [parameter]: value })
    )
  );
}

/** No step if no value of the parameter belongs to the case. */
function createCaseSteps(
  explanationKey: MessageKey,
  intervals: readonly Interval[],
  lines: readonly Expr[]
): Step[] {
  if (intervals.length === 0) return [];
  const [firstLine, ...otherLines] = lines;
  return [
    createStep(
      createMessage(explanationKey),
      firstLine,
      otherLines.length > 0 ? createList('plain', otherLines) : null
    ),
  ];
}
