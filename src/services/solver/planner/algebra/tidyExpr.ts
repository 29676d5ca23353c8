import {
  areValuesEqual,
  createNegation,
  createNumber,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRationalValue,
  createSum,
  divideValues,
  getAbsoluteValue,
  getInteger,
  getRational,
  getSign,
  isZero,
  mapChildren,
  multiplyValues,
  ONE,
  type Expr,
  type Value,
} from '@/services/math';

interface Factor {
  readonly base: Expr;
  exponent: number;
}

/** ±multipliers/divisors times the factors. */
interface Monomial {
  isNegative: boolean;
  readonly multipliers: Value[];
  readonly divisors: Value[];
  readonly factors: Factor[];
}

const GREEK_SYMBOL_PATTERN = /^(alpha|beta|gamma)$/;

/** `expr` as a textbook writes it: V/(πr²/3) becomes 3V/(πr²). Brackets are not multiplied out. */
export function tidyExpr(expr: Expr): Expr {
  const node = mapChildren(expr, tidyExpr);
  switch (node.kind) {
    case 'sum':
      return tidySum(node.terms);
    case 'product':
    case 'quotient':
    case 'negation':
      return tidyMonomial(node);
    case 'power':
      return node.base.kind === 'root' &&
        !node.base.degree &&
        getLiteralInteger(node.exponent) === 2
        ? node.base.radicand
        : node;
    default:
      return node;
  }
}

/** The value of an integer literal, or null for any other node. */
export function getLiteralInteger(expr: Expr): number | null {
  const integer = expr.kind === 'number' ? getInteger(expr.value) : null;
  return integer === null ? null : Number(integer);
}

/** Flattens nested sums, and starts with a term that has no minus sign. */
function tidySum(nestedTerms: readonly Expr[]): Expr {
  const terms = nestedTerms.flatMap((term) => (term.kind === 'sum' ? term.terms : [term]));
  const leadingIndex = terms.findIndex((term) => term.kind !== 'negation');
  if (leadingIndex <= 0) return createSum(terms);
  return createSum([terms[leadingIndex], ...terms.filter((_, index) => index !== leadingIndex)]);
}

function tidyMonomial(expr: Expr): Expr {
  const monomial: Monomial = { isNegative: false, multipliers: [], divisors: [], factors: [] };
  collectFactors(expr, 1, monomial);
  const [numerator, denominator] = reduceCoefficient(monomial);
  const factors = monomial.factors.sort(compareFactors);
  const dividends = listFactors(numerator, factors, 1);
  const divisors = listFactors(denominator, factors, -1);
  const magnitude =
    divisors.length === 0
      ? joinFactors(dividends)
      : createQuotient(joinFactors(dividends), joinFactors(divisors));
  return monomial.isNegative ? createNegation(magnitude) : magnitude;
}

/** Multiplies `monomial` by `expr` raised to `sign`. */
function collectFactors(expr: Expr, sign: number, monomial: Monomial): void {
  if (expr.kind === 'product') {
    expr.factors.forEach((factor) => collectFactors(factor, sign, monomial));
  } else if (expr.kind === 'quotient') {
    collectFactors(expr.numerator, sign, monomial);
    collectFactors(expr.denominator, -sign, monomial);
  } else if (expr.kind === 'negation') {
    monomial.isNegative = !monomial.isNegative;
    collectFactors(expr.operand, sign, monomial);
  } else if (expr.kind === 'number' && !expr.hasDegreeSign) {
    if (getSign(expr.value) < 0) monomial.isNegative = !monomial.isNegative;
    const side = sign > 0 ? 'multipliers' : 'divisors';
    monomial[side].push(getAbsoluteValue(expr.value));
  } else {
    const { base, exponent } = splitPower(expr);
    const likeFactor = monomial.factors.find((factor) => isSameSymbol(factor.base, base));
    if (likeFactor) likeFactor.exponent += sign * exponent;
    else monomial.factors.push({ base, exponent: sign * exponent });
  }
}

function splitPower(expr: Expr): Factor {
  const exponent = expr.kind === 'power' ? getLiteralInteger(expr.exponent) : null;
  return expr.kind === 'power' && exponent !== null
    ? { base: expr.base, exponent }
    : { base: expr, exponent: 1 };
}

function isSameSymbol(left: Expr, right: Expr): boolean {
  return left.kind === 'symbol' && right.kind === 'symbol' && left.name === right.name;
}

/** Divides out the coefficient only where the result is shorter than the fraction. */
function reduceCoefficient({ multipliers, divisors }: Monomial): [Value, Value] {
  const [numerator, denominator] = [multipliers, divisors].map((values) =>
    values.length === 0 ? ONE : values.reduce(multiplyValues)
  );
  if (divisors.length === 0 || isZero(denominator)) return [numerator, denominator];
  const quotient = divideValues(numerator, denominator);
  const rational = getRational(quotient);
  if (quotient.exact === null || rational?.d === 1n) return [quotient, ONE];
  if (rational !== null && quotient.style !== 'decimal') {
    return [
      createRationalValue(createRational(rational.n)),
      createRationalValue(createRational(rational.d)),
    ];
  }
  const isFraction = ({ exact, style }: Value): boolean =>
    style !== 'decimal' && exact !== null && exact.some(({ coefficient }) => coefficient.d > 1n);
  return [numerator, denominator].some(isFraction) ? [quotient, ONE] : [numerator, denominator];
}

/** Among letters, higher powers come first and then the alphabet decides: r²h, bc. */
function compareFactors(left: Factor, right: Factor): number {
  const rankDifference = getFactorRank(left.base) - getFactorRank(right.base);
  if (rankDifference !== 0 || left.base.kind !== 'symbol' || right.base.kind !== 'symbol') {
    return rankDifference;
  }
  return (
    Math.abs(right.exponent) - Math.abs(left.exponent) ||
    (left.base.name < right.base.name ? -1 : 1)
  );
}

/** The order of 360° · 2πrα(a + b)√3 sin β. */
function getFactorRank(base: Expr): number {
  if (base.kind === 'number') return 0;
  if (base.kind !== 'symbol') return 5 + ['root', 'call'].indexOf(base.kind);
  if (base.name === 'pi') return 1;
  return GREEK_SYMBOL_PATTERN.test(base.name) ? 3 : 2;
}

function listFactors(coefficient: Value, factors: readonly Factor[], sign: number): Expr[] {
  const powers = factors
    .filter(({ exponent }) => exponent * sign > 0)
    .map(({ base, exponent }) => (exponent === sign ? base : createPower(base, exponent * sign)));
  return areValuesEqual(coefficient, ONE) ? powers : [createNumber(coefficient), ...powers];
}

/** A dot separates a number of degrees from the factors after it. */
function joinFactors(factors: readonly Expr[]): Expr {
  const splitIndex =
    factors.findIndex((factor) => factor.kind === 'number' && factor.hasDegreeSign) + 1;
  if (splitIndex === 0 || splitIndex === factors.length) return createProduct(factors);
  return {
    kind: 'product',
    factors: [...factors.slice(0, splitIndex), createProduct(factors.slice(splitIndex))],
    hasDots: true,
  };
}
