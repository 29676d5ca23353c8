import {
  areValuesEqual,
  collectSymbolNames,
  collectValues,
  compute,
  computeRoot,
  countTypedPlaces,
  createSymbol,
  createValue,
  evaluateExpr,
  isZero,
  ONE,
  substituteSymbols,
  type Expr,
  type Value,
} from '@/services/math';
import { createTerm, getCoefficient, type Polynomial } from '@/services/math/polynomial';
import type { PrintOptions } from '@/services/math/printing/notation';
import { createReadError } from '@/services/math/reader/readError';
import { readEquation } from '@/services/math/reader/readText';
import type { Answer, AnswerData, Coordinates, LineCoefficients } from '@/services/solver/core';
import {
  expandTypedEquation,
  findPlaneEquation,
} from '@/services/solver/equations/input/planeEquation';
import { DEFAULT_AXES, type Axes } from '@/services/solver/equations/shared/axes';
import { isCorrectMatch, selectWorstMatch, type Match } from './match';
import { matchNumber } from './matchNumbers';
import { restoreRoundedNumbers } from './restoreRoundedNumbers';
import { removeNamePrefix } from './typedValues';

/** Positive integers, so that a term index is valid, and large enough to miss a textbook's poles. */
const SAMPLE_ARGUMENTS = [17, 22, 23, 29, 38];

/** The name in "k: y = 2x + 1". */
const CURVE_NAME_PATTERN = /^ *[a-w] *:/i;

type FormulaData = Extract<
  AnswerData,
  { kind: 'line' | 'circle' | 'generalCircle' | 'expression' }
>;

/** The letters of a line or a circle, which are the user's own if the problem was typed in them. */
export function getCurveAxes({ lines }: Answer): Axes {
  return findPlaneEquation(lines[0])?.axes ?? DEFAULT_AXES;
}

/** Reads an expression without its name, or the equation of a curve with its axes as x and y. */
export function readTypedFormula(text: string, answer: Answer, options: PrintOptions): Expr {
  if (answer.data.kind === 'expression') return readEquation(removeNamePrefix(text), options);
  const equation = readEquation(text.replace(CURVE_NAME_PATTERN, '').replace('≈', '='), options);
  const [x, y] = getCurveAxes(answer);
  return substituteSymbols(equation, { [x]: createSymbol('x'), [y]: createSymbol('y') });
}

export function matchFormula(typed: Expr, data: FormulaData): Match {
  switch (data.kind) {
    case 'line':
      return matchLine(typed, data.coefficients);
    case 'circle':
      return matchCircle(typed, data.center, data.radiusSquared);
    case 'generalCircle':
      return matchGeneralCircle(typed, data.coefficients);
    case 'expression':
      return matchExpression(typed, data.variable, data.expr);
  }
}

function matchLine(typed: Expr, [a, b, c]: LineCoefficients): Match {
  const terms = [createTerm(b, 'y'), createTerm(a, 'x'), createTerm(c)];
  return matchAllowingRounding(typed, [a, b, c], (equation) =>
    matchCurve(equation, terms, 'parallelLine')
  );
}

function matchCircle(typed: Expr, [a, b]: Coordinates, radiusSquared: Value): Match {
  const terms = [
    createTerm(ONE, 'xx'),
    createTerm(ONE, 'yy'),
    createTerm(compute`-2 ${a}`, 'x'),
    createTerm(compute`-2 ${b}`, 'y'),
    createTerm(compute`${a}^2 + ${b}^2 - ${radiusSquared}`),
  ];
  return matchAllowingRounding(
    typed,
    [a, b, radiusSquared, computeRoot(radiusSquared)],
    (equation) => matchCurve(equation, terms, 'wrongRadius')
  );
}

function matchGeneralCircle(typed: Expr, [d, e, f]: readonly Value[]): Match {
  const center = [compute`-${d} / 2`, compute`-${e} / 2`];
  return matchCircle(typed, center, compute`(${d}^2 + ${e}^2) / 4 - ${f}`);
}

/** Two expressions in `variable` match if they agree at every sample argument. */
function matchExpression(typed: Expr, variable: string, expected: Expr): Match {
  const names = collectSymbolNames(typed);
  if (
    typed.kind === 'relation' ||
    names.some((name) => name.toLowerCase() !== variable.toLowerCase())
  ) {
    throw createReadError('check.format.expression', { variable });
  }
  return matchAllowingRounding(typed, collectValues(expected), (expr) => {
    const agreesEverywhere = SAMPLE_ARGUMENTS.map(createValue).every((argument) => {
      const bindings = Object.fromEntries([variable, ...names].map((name) => [name, argument]));
      return areValuesEqual(evaluateExpr(expr, bindings), evaluateExpr(expected, bindings));
    });
    return agreesEverywhere ? 'exact' : 'wrong';
  });
}

/** Expanding (x − 0.33)² spreads its rounding error, so roundings are undone before the match. */
function matchAllowingRounding(
  typed: Expr,
  trueValues: readonly Value[],
  matchExpr: (expr: Expr) => Match
): Match {
  const match = matchExpr(typed);
  if (isCorrectMatch(match)) return match;
  return matchExpr(restoreRoundedNumbers(typed, trueValues)) === 'exact' ? 'rounded' : match;
}

/**
 * Equations of one curve differ by a factor, which the first non-zero term of `expected` gives.
 * Returns `constantMismatch` if only the constant term differs.
 */
function matchCurve(equation: Expr, expected: Polynomial, constantMismatch: Match): Match {
  const typed = expandTypedEquation(equation);
  const [reference] = expected.filter((term) => !isZero(term.coefficient));
  const factor = compute`${getCoefficient(typed, reference.letters)} / ${reference.coefficient}`;
  if (isZero(factor)) return 'wrong';

  const placeCount = countTypedPlaces(equation) || null;
  const matchCoefficient = (letters: string): Match =>
    matchNumber(
      { value: getCoefficient(typed, letters), placeCount },
      compute`${factor} ${getCoefficient(expected, letters)}`
    );
  const variableParts = [...typed, ...expected]
    .map((term) => term.letters)
    .filter((letters) => letters !== '');
  const variableMatch = selectWorstMatch(variableParts.map(matchCoefficient));
  const constantMatch = matchCoefficient('');
  if (isCorrectMatch(variableMatch) && constantMatch === 'wrong') return constantMismatch;
  return selectWorstMatch([variableMatch, constantMatch]);
}
