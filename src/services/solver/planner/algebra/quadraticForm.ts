import {
  divideValues,
  getRational,
  getSign,
  multiplyValues,
  ONE,
  setNumberStyle,
  type Expr,
  type RelationExpr,
  type Value,
} from '@/services/math';
import {
  collectTerms,
  createTerm,
  findWholeNumberScale,
  getCoefficient,
  getDegree,
  multiplyPolynomials,
  negateTerms,
  type Polynomial,
} from '@/services/math/polynomial';
import { listNodes } from './searchExpr';
import { getLiteralInteger } from './tidyExpr';

/** a·u² + b·u + c = 0 with u = x^exponent. `a` is 0 for a linear equation, and `c` is never 0. */
export interface QuadraticForm {
  readonly coefficients: readonly Value[];
  readonly exponent: number;
  readonly isSquared: boolean;
  /** True if the equation already reads b·x = −c. */
  readonly isCollected: boolean;
}

interface RationalFunction {
  readonly numerator: Polynomial;
  readonly denominator: Polynomial;
}

const COLLECTED_KINDS: readonly Expr['kind'][] = ['relation', 'product', 'number', 'symbol'];

const LETTER = 'x';
const POLYNOMIAL_ONE: Polynomial = [createTerm(ONE)];

/** A sum of a higher degree does not cancel to three terms, and is slow to multiply out. */
const MAX_SUM_DEGREE = 6;

/** Larger multipliers give whole coefficients that are harder to read than decimals. */
const MAX_WHOLE_NUMBER_SCALE = 1000;

/**
 * Clears the fractions of `equation`, squares it if a side is a root, and collects the terms. Its
 * constants must be folded. Null if the result is not linear or quadratic in a power of the unknown.
 */
export function findQuadraticForm(equation: RelationExpr): QuadraticForm | null {
  const kinds = listNodes(equation).map(({ kind }) => kind);
  if (kinds.includes('call')) return null;
  const unsquared = subtractSides(equation, 1);
  const polynomial = unsquared ?? (kinds.includes('root') ? subtractSides(equation, 2) : null);
  if (polynomial === null || polynomial.length < 2 || polynomial.length > 3) return null;

  // The unknown is positive, so its lowest power is divided out.
  const degrees = polynomial.map(({ letters }) => letters.length);
  const minDegree = degrees[degrees.length - 1];
  const degree = degrees[0] - minDegree;
  const exponent = degrees[degrees.length - 2] - minDegree;
  if (degree !== exponent && degree !== 2 * exponent) return null;
  const positive = getSign(polynomial[0].coefficient) < 0 ? negateTerms(polynomial) : polynomial;
  const coefficients = [2, 1, 0].map((multiple) =>
    getCoefficient(positive, LETTER.repeat(minDegree + multiple * exponent))
  );
  return {
    coefficients: degree === exponent ? coefficients : reduceCoefficients(coefficients),
    exponent,
    isSquared: unsquared === null,
    isCollected: kinds.every((kind) => COLLECTED_KINDS.includes(kind)),
  };
}

/** Divides by the leading coefficient, and then clears small denominators. */
function reduceCoefficients(unreduced: readonly Value[]): readonly Value[] {
  const coefficients = unreduced.map((coefficient) => divideValues(coefficient, unreduced[0]));
  if (coefficients.some(({ style }) => style === 'decimal')) return coefficients;
  const scale = setNumberStyle(findWholeNumberScale(coefficients.filter(getRational)), 'auto');
  if (scale.double > MAX_WHOLE_NUMBER_SCALE) return coefficients;
  return coefficients.map((coefficient) => multiplyValues(coefficient, scale));
}

/** The numerator of left^exponent − right^exponent. */
function subtractSides({ operands }: RelationExpr, exponent: number): Polynomial | null {
  const [left, right] = operands.map((side) => expandPower(side, exponent));
  return (left && right && addFunctions(left, negateFunction(right)))?.numerator ?? null;
}

/** expr^exponent, or null if that is not a rational function. */
function expandPower(expr: Expr, exponent: number): RationalFunction | null {
  switch (expr.kind) {
    case 'number':
    case 'symbol': {
      const term = expr.kind === 'number' ? createTerm(expr.value) : createTerm(ONE, LETTER);
      return raiseFunction({ numerator: [term], denominator: POLYNOMIAL_ONE }, exponent);
    }
    case 'negation': {
      const power = expandPower(expr.operand, exponent);
      return power && exponent % 2 !== 0 ? negateFunction(power) : power;
    }
    case 'sum': {
      const terms = expr.terms.map((term) => expandPower(term, 1));
      const sum = combineFunctions(terms, addFunctions);
      return sum && raiseFunction(sum, exponent);
    }
    case 'product': {
      const factors = expr.factors.map((factor) => expandPower(factor, exponent));
      return combineFunctions(factors, multiplyFunctions);
    }
    case 'quotient':
      return combineFunctions(
        [expandPower(expr.numerator, exponent), expandPower(expr.denominator, -exponent)],
        multiplyFunctions
      );
    case 'power': {
      const inner = getLiteralInteger(expr.exponent);
      return inner ? expandPower(expr.base, inner * exponent) : null;
    }
    case 'root':
      return !expr.degree && exponent % 2 === 0 ? expandPower(expr.radicand, exponent / 2) : null;
    default:
      return null;
  }
}

function combineFunctions(
  operands: readonly (RationalFunction | null)[],
  combine: (left: RationalFunction, right: RationalFunction) => RationalFunction | null
): RationalFunction | null {
  return operands.reduce((left, right) => left && right && combine(left, right));
}

function negateFunction({ numerator, denominator }: RationalFunction): RationalFunction {
  return { numerator: negateTerms(numerator), denominator };
}

/** Null past MAX_SUM_DEGREE. */
function addFunctions(left: RationalFunction, right: RationalFunction): RationalFunction | null {
  const degree = Math.max(
    getDegree(left.numerator) + getDegree(right.denominator),
    getDegree(right.numerator) + getDegree(left.denominator)
  );
  const hasSumInDenominator = left.denominator.length > 1 || right.denominator.length > 1;
  if (hasSumInDenominator && degree > MAX_SUM_DEGREE) return null;
  return {
    numerator: collectTerms([
      ...multiplyPolynomials(left.numerator, right.denominator),
      ...multiplyPolynomials(right.numerator, left.denominator),
    ]),
    denominator: multiplyPolynomials(left.denominator, right.denominator),
  };
}

function multiplyFunctions(left: RationalFunction, right: RationalFunction): RationalFunction {
  return {
    numerator: multiplyPolynomials(left.numerator, right.numerator),
    denominator: multiplyPolynomials(left.denominator, right.denominator),
  };
}

function raiseFunction(base: RationalFunction, exponent: number): RationalFunction {
  const factor = exponent > 0 ? base : { numerator: base.denominator, denominator: base.numerator };
  return new Array<RationalFunction>(Math.abs(exponent)).fill(factor).reduce(multiplyFunctions);
}
