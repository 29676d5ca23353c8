import {
  countDecimalPlaces,
  createMessage,
  createNumber,
  createRational,
  createRationalValue,
} from '@/services/math';
import { isConstantTerm, scaleTerms, type Term } from '@/services/math/polynomial';
import { removeBrackets, unwrapBareBracket } from './brackets';
import { combineLikeTerms } from './likeTerms';
import { appendMove, mapSides, type Rewriting } from './rewriting';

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
  const commonDenominator = sides
    .flatMap((side) => side.flatMap(listDenominators))
    .reduce((multiple, denominator) => multiple.lcm(denominator), createRational(1n));
  if (commonDenominator.n > MAX_COMMON_DENOMINATOR) return rewriting;

  const factor = createRationalValue(commonDenominator);
  const explanation = createMessage(
    sides.length === 2 ? 'equations.move.clearFractions' : 'equations.double.clearFractions',
    { factor: createNumber(factor) }
  );
  const cleared = mapSides(rewriting.result, (side) =>
    scaleTerms(side, factor).flatMap(unwrapBareBracket)
  );
  return appendMove(rewriting, explanation, cleared);
}

function isFractionOfUnknown(term: Term): boolean {
  return !isConstantTerm(term) && listDenominators(term).length > 0;
}

/** The denominators that are printed. A decimal such as 0.25 has none. */
function listDenominators({ coefficient: { exact, style } }: Term): bigint[] {
  return (exact ?? [])
    .filter(({ coefficient }) => coefficient.d > 1n)
    .filter(({ coefficient }) => style !== 'decimal' || countDecimalPlaces(coefficient) === null)
    .map(({ coefficient }) => coefficient.d);
}
