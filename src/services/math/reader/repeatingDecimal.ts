import { createRational, getPowerOfTen } from '../number/rational';

/**
 * A decimal with its period in brackets: 0.(3), 0,(3) or 1,2(34). After a dot and further digits a
 * bracket is a factor, because English books write products as 0.25(20).
 */
export const REPEATING_DECIMAL_SOURCE = String.raw`\d+(?:\.|,\d*)\(\d+\)`;

/** The numerator and the denominator, in lowest terms, of a match of REPEATING_DECIMAL_SOURCE. */
export function convertRepeatingDecimal(
  spelling: string
): [numerator: string, denominator: string] {
  const [integerDigits, fixedDigits, period] = spelling.split(/\D/);
  const { n: numerator, d: denominator } = createRational(
    BigInt(integerDigits + fixedDigits + period) - BigInt(integerDigits + fixedDigits),
    getPowerOfTen(fixedDigits.length) * (getPowerOfTen(period.length) - 1n)
  );
  return [String(numerator), String(denominator)];
}
