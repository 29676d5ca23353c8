import type { NumberExpr } from '../expression/types';
import { getSign } from '../number/comparison';
import type { Exact, ExactTerm } from '../number/exact';
import { createRational } from '../number/rational';
import { hasShortExactForm, isShortDecimal, MAX_EXACT_DECIMAL_PLACES } from '../number/shortForm';
import { getInteger, type NumberStyle, type Value } from '../number/value';
import { roundMagnitude, roundToPlaces, type DecimalDigits } from './decimalDigits';
import {
  createFence,
  createOperator,
  createRow,
  hasTopLevelOperator,
  type Notation,
  type PrintOptions,
} from './notation';

/** A final inexact result below this magnitude is 0. An operand is not, so no step divides by 0. */
const ZERO_THRESHOLD = 1e-12;

const MINUS_SIGN = createOperator('−', 'prefix');
const PI_IDENTIFIER: Notation = { kind: 'identifier', text: 'π' };

export interface PrintedNumber {
  readonly notation: Notation;
  readonly isRounded: boolean;
}

/** `exact` falls back to a decimal where there is no short exact form. */
export type NumberForm = 'exact' | 'decimal';

export function convertNumber(
  expr: NumberExpr,
  form: NumberForm,
  options: PrintOptions
): PrintedNumber {
  const exactNotation = form === 'exact' ? convertToShortExactForm(expr, options) : null;
  const printed = exactNotation
    ? { notation: exactNotation, isRounded: false }
    : convertToDecimal(expr.value, form, options);
  const body = expr.hasDegreeSign ? appendDegreeSign(printed.notation) : printed.notation;
  return {
    notation: expr.isSubstituted ? { kind: 'tint', body } : body,
    isRounded: printed.isRounded,
  };
}

/** The exact form of `value`, however long, or null if it has none. */
export function convertToExactForm(value: Value, options: PrintOptions): Notation | null {
  if (value.exact === null) return null;
  if (value.exact.length === 0) return createDigits('0', options);
  const terms = orderTerms(value.exact, value.style);
  const denominator = findSharedDenominator(terms, value.style);
  if (denominator === 1n) return convertTerms(terms, value.style, options);
  const scaledTerms = terms.map((term) => ({
    ...term,
    coefficient: term.coefficient.mul(denominator),
  }));
  return {
    kind: 'fraction',
    numerator: convertTerms(scaledTerms, value.style, options),
    denominator: createDigits(String(denominator), options),
  };
}

function convertDecimalDigits(
  { digits, exponent }: DecimalDigits,
  options: PrintOptions
): Notation {
  if (exponent === 0) return createDigits(digits, options);
  const script = applySign(createDigits(String(Math.abs(exponent)), options), exponent < 0);
  return createRow([
    createDigits(digits, options),
    createOperator('·', 'multiplicative'),
    { kind: 'superscript', base: createDigits('10', options), script },
  ]);
}

function convertToShortExactForm(
  { value, literal }: NumberExpr,
  options: PrintOptions
): Notation | null {
  if (literal !== undefined) return createDigits(literal, options);
  // Most numbers are small integers, for which the general path is several times slower.
  if (Number.isSafeInteger(value.double) && getInteger(value) !== null) {
    return applySign({ kind: 'digits', text: String(Math.abs(value.double)) }, value.double < 0);
  }
  return hasShortExactForm(value) ? convertToExactForm(value, options) : null;
}

function convertToDecimal(value: Value, form: NumberForm, options: PrintOptions): PrintedNumber {
  if (form === 'decimal' && value.exact === null && Math.abs(value.double) < ZERO_THRESHOLD) {
    return { notation: createDigits('0', options), isRounded: true };
  }
  const magnitude = roundMagnitude(value, options.decimals);
  const isNegative = getSign(value) < 0 && magnitude.digits !== '0';
  return {
    notation: applySign(convertDecimalDigits(magnitude, options), isNegative),
    isRounded: magnitude.isRounded,
  };
}

/** A positive term comes first (√6 − √2), except that algebra writes a root as −1 + √2. */
function orderTerms(exact: Exact, style: NumberStyle): Exact {
  const [first] = exact;
  const keepsRationalFirst = style !== 'auto' && first.radicand === 1n && first.piPower === 0;
  if (exact.length === 1 || first.coefficient.s > 0n || keepsRationalFirst) return exact;
  return [...exact].sort((left, right) => Number(right.coefficient.s - left.coefficient.s));
}

/** The denominator under the whole sum, as in (3 − √5)/2, or 1 to write each term separately. */
function findSharedDenominator(terms: Exact, style: NumberStyle): bigint {
  if (terms.length === 1 || terms.some((term) => term.piPower !== 0)) return 1n;
  if (style === 'decimal' && terms.every((term) => isShortDecimal(term.coefficient))) return 1n;
  return terms.reduce((multiple, term) => multiple.lcm(term.coefficient.d), createRational(1n)).n;
}

function convertTerms(terms: Exact, style: NumberStyle, options: PrintOptions): Notation {
  const items = terms.map((term, index) => {
    const magnitude = convertTermMagnitude(term, style, options);
    const isNegative = term.coefficient.s < 0n;
    if (index === 0) return applySign(magnitude, isNegative);
    return createRow([createOperator(isNegative ? '−' : '+', 'additive'), magnitude]);
  });
  return createRow(items);
}

function convertTermMagnitude(
  term: ExactTerm,
  style: NumberStyle,
  options: PrintOptions
): Notation {
  const { coefficient, radicand, piPower } = term;
  const numerator: Notation[] = piPower > 0 ? [createPiPower(piPower, options)] : [];
  const denominator: Notation[] = piPower < 0 ? [createPiPower(-piPower, options)] : [];
  if (radicand > 1n)
    numerator.push({ kind: 'root', radicand: createDigits(String(radicand), options) });

  const isRational = radicand === 1n && piPower === 0;
  const prefersDecimal = style === 'decimal' || (style === 'auto' && isRational);
  const isDecimal = coefficient.d > 1n && prefersDecimal && isShortDecimal(coefficient);
  const digits = isDecimal
    ? roundToPlaces(coefficient, MAX_EXACT_DECIMAL_PLACES).digits
    : String(coefficient.n);
  if (digits !== '1' || numerator.length === 0) numerator.unshift(createDigits(digits, options));
  if (!isDecimal && coefficient.d > 1n)
    denominator.unshift(createDigits(String(coefficient.d), options));

  if (denominator.length === 0) return createRow(numerator);
  return { kind: 'fraction', numerator: createRow(numerator), denominator: createRow(denominator) };
}

function createPiPower(power: number, options: PrintOptions): Notation {
  if (power === 1) return PI_IDENTIFIER;
  return { kind: 'superscript', base: PI_IDENTIFIER, script: createDigits(String(power), options) };
}

function createDigits(digits: string, { decimalMark }: PrintOptions): Notation {
  return { kind: 'digits', text: digits.replace('.', decimalMark) };
}

function applySign(magnitude: Notation, isNegative: boolean): Notation {
  return isNegative ? createRow([MINUS_SIGN, magnitude]) : magnitude;
}

function appendDegreeSign(notation: Notation): Notation {
  const isCompound =
    hasTopLevelOperator(notation, 'additive') || hasTopLevelOperator(notation, 'multiplicative');
  return createRow([isCompound ? createFence(notation) : notation, createOperator('°', 'postfix')]);
}
