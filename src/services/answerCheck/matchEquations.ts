import {
  collectSymbolNames,
  compute,
  computeRoot,
  createMessage,
  createValue,
  evaluateExpr,
  isZero,
  areValuesEqual,
  ONE,
  type Expr,
  type Value,
} from '@/services/math';
import { createTerm, getCoefficient, type Polynomial } from '@/services/math/polynomial';
import type { PrintOptions } from '@/services/math/printing/notation';
import { ReadError } from '@/services/math/reader/readError';
import { readEquation } from '@/services/math/reader/readText';
import type { Coordinates, LineCoefficients } from '@/services/solver/core';
import { expandTypedEquation } from '@/services/solver/equations/input/planeEquation';
import { isCorrectMatch, selectWorstMatch, type Match } from './match';
import { matchNumber } from './matchNumbers';
import { collectValues, restoreRoundedNumbers } from './restoreRoundedNumbers';
import { countTypedPlaces, removeNamePrefix } from './typedValues';

/** Positive integers, so that a term index is valid, and large enough to miss a textbook's poles. */
const SAMPLE_ARGUMENTS = [17, 22, 23, 29, 38];

export function matchLine(text: string, [a, b, c]: LineCoefficients, options: PrintOptions): Match {
  const terms = [createTerm(b, 'y'), createTerm(a, 'x'), createTerm(c)];
  return matchAllowingRounding(readTypedEquation(text, options), [a, b, c], (equation) =>
    matchCurve(equation, terms, 'parallelLine')
  );
}

export function matchCircle(
  text: string,
  [a, b]: Coordinates,
  radiusSquared: Value,
  options: PrintOptions
): Match {
  const terms = [
    createTerm(ONE, 'xx'),
    createTerm(ONE, 'yy'),
    createTerm(compute`-2 ${a}`, 'x'),
    createTerm(compute`-2 ${b}`, 'y'),
    createTerm(compute`${a}^2 + ${b}^2 - ${radiusSquared}`),
  ];
  return matchAllowingRounding(
    readTypedEquation(text, options),
    [a, b, radiusSquared, computeRoot(radiusSquared)],
    (equation) => matchCurve(equation, terms, 'wrongRadius')
  );
}

export function matchGeneralCircle(
  text: string,
  [d, e, f]: readonly Value[],
  options: PrintOptions
): Match {
  const center = [compute`-${d} / 2`, compute`-${e} / 2`];
  return matchCircle(text, center, compute`(${d}^2 + ${e}^2) / 4 - ${f}`, options);
}

/** Two expressions in `variable` match if they agree at every sample argument. */
export function matchExpression(
  text: string,
  variable: string,
  expected: Expr,
  options: PrintOptions
): Match {
  const typed = readEquation(removeNamePrefix(text), options);
  const names = collectSymbolNames(typed);
  if (
    typed.kind === 'relation' ||
    names.some((name) => name.toLowerCase() !== variable.toLowerCase())
  ) {
    throw new ReadError({ message: createMessage('check.format.expression', { variable }) });
  }
  return matchAllowingRounding(typed, collectValues(expected), (expr) => {
    const agreesEverywhere = SAMPLE_ARGUMENTS.map(createValue).every((argument) => {
      const bindings = Object.fromEntries([variable, ...names].map((name) => [name, argument]));
      return areValuesEqual(evaluateExpr(expr, bindings), evaluateExpr(expected, bindings));
    });
    return agreesEverywhere ? 'exact' : 'wrong';
  });
}

function readTypedEquation(text: string, options: PrintOptions): Expr {
  return readEquation(text.replace('≈', '='), options);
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
