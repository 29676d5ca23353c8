import { createPower, createQuotient } from '../expression/builders';
import type { Expr, NumberExpr } from '../expression/types';
import { parseDecimal } from '../number/rational';
import {
  createRationalValue,
  createValue,
  MIN_MAGNITUDE,
  setNumberStyle,
  type NumberStyle,
} from '../number/value';
import { createReadError } from './readError';

/** `literal` is plain digits with an optional dot. */
export function createLiteral(literal: string, integerStyle: NumberStyle): NumberExpr {
  validateMagnitude(literal, '0');
  const rational = parseDecimal(literal);
  const style = rational.d === 1n ? integerStyle : 'decimal';
  return { kind: 'number', value: createRationalValue(rational, style), literal };
}

/** As `createLiteral`, but faster for an integer. `literal` has at most 15 digits, so a double holds it. */
export function createShortLiteral(literal: string, integerStyle: NumberStyle): NumberExpr {
  const double = Number(literal);
  if (!Number.isInteger(double)) return createLiteral(literal, integerStyle);
  return { kind: 'number', value: setNumberStyle(createValue(double), integerStyle), literal };
}

/** significand · 10^exponent. */
export function createScientificLiteral(significand: string, exponent: string): Expr {
  validateMagnitude(significand, exponent);
  const factor = createLiteral(significand, 'decimal');
  if (factor.value.double === 0) return factor;
  return { kind: 'product', factors: [factor, createPower(10, Number(exponent))], hasDots: true };
}

/** A fraction, or a mixed number if `whole` is not empty. */
export function createFractionLiteral(whole: string, numerator: string, denominator: string): Expr {
  const fraction = createQuotient(
    createLiteral(numerator, 'fraction'),
    createLiteral(denominator, 'fraction')
  );
  return whole
    ? { kind: 'mixedNumber', whole: createLiteral(whole, 'fraction'), fraction }
    : fraction;
}

function validateMagnitude(significand: string, exponent: string): void {
  const magnitude = Number(`${significand}e${exponent}`);
  if (magnitude === Infinity) throw createReadError('math.error.overflow');
  if (magnitude < MIN_MAGNITUDE && /[1-9]/.test(significand)) {
    throw createReadError('reader.tooSmall');
  }
}
