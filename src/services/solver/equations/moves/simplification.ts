import {
  countDecimalPlaces,
  createMessage,
  createNumber,
  createRational,
  createRationalValue,
  type Rational,
} from '@/services/math';
import {
  isConstantTerm,
  replaceTerms,
  scaleTerms,
  type Sum,
  type Term,
} from '@/services/math/polynomial';
import { removeBrackets, unwrapBareBracket } from './brackets';
import { combineLikeTerms } from './likeTerms';
import { mapSides } from './relation';
import { appendMove, type Rewriting } from './rewriting';

/** A larger common denominator would make the numbers harder to read, not easier. */
const MAX_COMMON_DENOMINATOR = 10n ** 12n;

/** Turns each side into a polynomial, and leaves no fraction before an unknown. */
export function simplifyRelation(rewriting: Rewriting): Rewriting {
  // Fractions inside brackets can be cleared only after multiplying out.
  return combineLikeTerms(clearFractions(removeBrackets(clearFractions(rewriting))));
}

/** Turns each side into a polynomial of the same value. */
export function expandSides(rewriting: Rewriting): Rewriting {
  return combineLikeTerms(removeBrackets(rewriting));
}

/** Applies only if an unknown has a fraction: x + 3/4 = 1/2 is quicker without it. */
export function clearFractions(rewriting: Rewriting): Rewriting {
  const { sides } = rewriting.result;
  if (!sides.some((side) => side.some(isFractionOfUnknown))) return rewriting;
  const commonDenominator = findCommonDenominator(sides);
  if (commonDenominator.n > MAX_COMMON_DENOMINATOR) return rewriting;

  const factor = createRationalValue(commonDenominator);
  const explanation = createMessage(
    sides.length === 2 ? 'equations.move.clearFractions' : 'equations.double.clearFractions',
    { factor: createNumber(factor) }
  );
  const cleared = mapSides(rewriting.result, (side) =>
    replaceTerms(scaleTerms(side, factor), unwrapBareBracket)
  );
  return appendMove(rewriting, explanation, cleared);
}

function findCommonDenominator(sides: readonly Sum[]): Rational {
  let multiple = createRational(1n);
  for (const side of sides) {
    for (const term of side) {
      for (const denominator of listDenominators(term)) multiple = multiple.lcm(denominator);
    }
  }
  return multiple;
}

function isFractionOfUnknown(term: Term): boolean {
  return !isConstantTerm(term) && listDenominators(term).length > 0;
}

/** The denominators that are printed. A decimal such as 0.25 has none. */
function listDenominators({ coefficient: { exact, style } }: Term): bigint[] {
  const denominators: bigint[] = [];
  exact?.forEach(({ coefficient }) => {
    const isFraction =
      coefficient.d !== 1n && (style !== 'decimal' || countDecimalPlaces(coefficient) === null);
    if (isFraction) denominators.push(coefficient.d);
  });
  return denominators;
}
