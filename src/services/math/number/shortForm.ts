import { getPowerOfTen, type Rational } from './rational';
import { getRational, type Value } from './value';

/** An exact form with more digits than these does not help a reader, so a decimal is shown. */
export const MAX_EXACT_DECIMAL_PLACES = 10;
const SHORT_DECIMAL_SCALE = getPowerOfTen(MAX_EXACT_DECIMAL_PLACES);
const MAX_EXACT_NUMERATOR = 10n ** 9n;
const MAX_EXACT_DENOMINATOR = 10n ** 5n;
const MAX_EXACT_RADICAND = 10n ** 6n;
const MAX_EXACT_INTEGER = 1e21;

/** Decimal input gives radicands that no textbook would write, as in √841.37 = 0.1√84137. */
const MAX_DECIMAL_STYLE_RADICAND = 100n;

/** True if `value` is printed exactly, and false if it is printed as a rounded decimal. */
export function hasShortExactForm(value: Value): boolean {
  if (value.exact === null) return false;
  const rational = getRational(value);
  if (rational !== null && (rational.d === 1n || isShortDecimal(rational))) {
    return Math.abs(value.double) < MAX_EXACT_INTEGER;
  }
  const maxRadicand = value.style === 'decimal' ? MAX_DECIMAL_STYLE_RADICAND : MAX_EXACT_RADICAND;
  return value.exact.every(
    ({ coefficient, radicand }) =>
      coefficient.n < MAX_EXACT_NUMERATOR &&
      coefficient.d < MAX_EXACT_DENOMINATOR &&
      radicand < maxRadicand
  );
}

export function isShortDecimal(rational: Rational): boolean {
  return SHORT_DECIMAL_SCALE % rational.d === 0n;
}
