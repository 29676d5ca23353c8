import type { NumberExpr } from '../expression/types';
import { getSign } from '../number/comparison';
import type { Exact, ExactTerm } from '../number/exact';
import { createRational } from '../number/rational';
import { hasShortExactForm, isShortDecimal, MAX_EXACT_DECIMAL_PLACES } from '../number/shortForm';
import { getRational, type NumberStyle, type Value } from '../number/value';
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

/** A decimal with up to nine digits before the mark and six after it is printed as its double is. */
const MAX_PLAIN_MAGNITUDE = 1e9;
const PLAIN_DECIMAL_SCALE = 1_000_000n;

const MINUS_SIGN = createOperator('−', 'prefix');
const PI_IDENTIFIER: Notation = { kind: 'identifier', text: 'π' };

/** `exact` falls back to a decimal where there is no short exact form. */
export type NumberForm = 'exact' | 'decimal';

/** How the numbers of one side of a relation are printed. */
export interface NumberContext {
  readonly options: PrintOptions;
  readonly form: NumberForm;
  /** Set when a number is rounded, so that the relation prints ≈. */
  hasRoundedNumber: boolean;
}

export function convertNumber(expr: NumberExpr, context: NumberContext): Notation {
  const number = convertNumeral(expr, context);
  const body = expr.hasDegreeSign ? appendDegreeSign(number) : number;
  return expr.isSubstituted ? { kind: 'tint', body } : body;
}

/** The exact form of `value`, however long, or null if it has none. */
export function convertToExactForm(value: Value, options: PrintOptions): Notation | null {
  if (value.exact === null) return null;
  if (value.exact.length === 0) return createDigits('0', options);
  if (value.exact.length === 1) {
    const magnitude = convertTermMagnitude(value.exact[0], value.style, options);
    return prependSign(magnitude, getSign(value) < 0);
  }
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
    denominator: convertInteger(denominator),
  };
}

function convertDecimalDigits(
  { digits, exponent }: DecimalDigits,
  options: PrintOptions
): Notation {
  if (exponent === 0) return createDigits(digits, options);
  const script = prependSign(createDigits(String(Math.abs(exponent)), options), exponent < 0);
  return createRow([
    createDigits(digits, options),
    createOperator('·', 'multiplicative'),
    { kind: 'superscript', base: createDigits('10', options), script },
  ]);
}

function convertNumeral({ value, literal }: NumberExpr, context: NumberContext): Notation {
  const { form, options } = context;
  if (form === 'exact' && literal !== undefined) return createDigits(literal, options);
  // The fast path for most numbers. The general paths below would print them the same.
  if (isPlainDecimal(value, form)) {
    return prependSign(createDigits(`${Math.abs(value.double)}`, options), value.double < 0);
  }
  const exactForm =
    form === 'exact' && hasShortExactForm(value) && convertToExactForm(value, options);
  return exactForm || convertToDecimal(value, context);
}

function isPlainDecimal(value: Value, form: NumberForm): boolean {
  const rational = getRational(value);
  if (rational === null || Math.abs(value.double) >= MAX_PLAIN_MAGNITUDE) return false;
  if (rational.d === 1n) return true;
  return form === 'exact' && value.style !== 'fraction' && PLAIN_DECIMAL_SCALE % rational.d === 0n;
}

function convertToDecimal(value: Value, context: NumberContext): Notation {
  const { form, options } = context;
  if (form === 'decimal' && value.exact === null && Math.abs(value.double) < ZERO_THRESHOLD) {
    context.hasRoundedNumber = true;
    return createDigits('0', options);
  }
  const magnitude = roundMagnitude(value, options.decimals);
  context.hasRoundedNumber ||= magnitude.isRounded;
  const isNegative = getSign(value) < 0 && magnitude.digits !== '0';
  return prependSign(convertDecimalDigits(magnitude, options), isNegative);
}

/** A positive term comes first (√6 − √2), except that algebra writes a root as −1 + √2. */
function orderTerms(exact: Exact, style: NumberStyle): Exact {
  const [first] = exact;
  const keepsRationalFirst = style !== 'auto' && first.radicand === 1n && first.piPower === 0;
  if (first.coefficient.s > 0n || keepsRationalFirst) return exact;
  return [...exact].sort((left, right) => Number(right.coefficient.s - left.coefficient.s));
}

/** The denominator under the whole sum, as in (3 − √5)/2, or 1 to write each term separately. */
function findSharedDenominator(terms: Exact, style: NumberStyle): bigint {
  if (terms.some((term) => term.piPower !== 0)) return 1n;
  if (style === 'decimal' && terms.every((term) => isShortDecimal(term.coefficient))) return 1n;
  return terms.reduce((multiple, term) => multiple.lcm(term.coefficient.d), createRational(1n)).n;
}

function convertTerms(terms: Exact, style: NumberStyle, options: PrintOptions): Notation {
  const items = terms.map((term, index) => {
    const magnitude = convertTermMagnitude(term, style, options);
    const isNegative = term.coefficient.s < 0n;
    if (index === 0) return prependSign(magnitude, isNegative);
    return createRow([createOperator(isNegative ? '−' : '+', 'additive'), magnitude]);
  });
  return createRow(items);
}

function convertTermMagnitude(
  { coefficient, radicand, piPower }: ExactTerm,
  style: NumberStyle,
  options: PrintOptions
): Notation {
  const isRational = radicand === 1n && piPower === 0;
  const prefersDecimal = style === 'decimal' || (style === 'auto' && isRational);
  const isDecimal = prefersDecimal && coefficient.d > 1n && isShortDecimal(coefficient);
  const digits = isDecimal
    ? roundToPlaces(coefficient, MAX_EXACT_DECIMAL_PLACES).digits
    : String(coefficient.n);

  const isOneImplied = digits === '1' && (piPower > 0 || radicand !== 1n);
  const numerator = isOneImplied ? [] : [createDigits(digits, options)];
  if (piPower > 0) numerator.push(createPiPower(piPower, options));
  if (radicand !== 1n) numerator.push({ kind: 'root', radicand: convertInteger(radicand) });
  const denominator = isDecimal || coefficient.d === 1n ? [] : [convertInteger(coefficient.d)];
  if (piPower < 0) denominator.push(createPiPower(-piPower, options));

  if (denominator.length === 0) return createRow(numerator);
  return { kind: 'fraction', numerator: createRow(numerator), denominator: createRow(denominator) };
}

function createPiPower(power: number, options: PrintOptions): Notation {
  if (power === 1) return PI_IDENTIFIER;
  return { kind: 'superscript', base: PI_IDENTIFIER, script: createDigits(String(power), options) };
}

function convertInteger(integer: bigint): Notation {
  return { kind: 'digits', text: String(integer) };
}

function createDigits(digits: string, { decimalMark }: PrintOptions): Notation {
  return { kind: 'digits', text: decimalMark === '.' ? digits : digits.replace('.', decimalMark) };
}

function prependSign(magnitude: Notation, isNegative: boolean): Notation {
  return isNegative ? createRow([MINUS_SIGN, magnitude]) : magnitude;
}

function appendDegreeSign(notation: Notation): Notation {
  const isCompound =
    hasTopLevelOperator(notation, 'additive') || hasTopLevelOperator(notation, 'multiplicative');
  return createRow([isCompound ? createFence(notation) : notation, createOperator('°', 'postfix')]);
}
