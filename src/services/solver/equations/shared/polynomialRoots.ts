import {
  addValues,
  compute,
  computeRoot,
  createMessage,
  createRational,
  createRationalValue,
  getInteger,
  getSign,
  isZero,
  multiplyValues,
  negateValue,
  type Value,
} from '@/services/math';
import {
  createPolynomial,
  findWholeNumberScale,
  listCoefficients,
  type Polynomial,
} from '@/services/math/polynomial';
import { InputError } from '../../core';
import { solveByDiscriminant } from '../quadratic/discriminantMethod';
import { createQuadratic, repeatDoubleRoot } from '../quadratic/quadratic';
import type { SignChart } from './signChart';

/** Bounds the numerators and the denominators that are tried as rational roots. */
const MAX_TRIAL_DIVISOR = 100;

/** A trial root is tested exactly only if the terms cancel to this share of their sizes in doubles. */
const TRIAL_TOLERANCE = 1e-9;

/** From the highest power down to the constant. */
type Coefficients = readonly Value[];

/** Throws InputError if the degree is above 2 and school methods do not find every root. */
export function createSignChart(polynomial: Polynomial, letter: string): SignChart {
  const coefficients = listCoefficients(polynomial, letter);
  return { leadingCoefficient: coefficients[0], roots: findRealRoots(coefficients) };
}

/** The quotient by (x − `root`) by Horner's scheme, or null if there is a remainder. */
export function divideOutRoot(coefficients: Coefficients, root: Value): Coefficients | null {
  const row = [coefficients[0]];
  for (const coefficient of coefficients.slice(1)) {
    row.push(addValues(multiplyValues(row[row.length - 1], root), coefficient));
  }
  return isZero(row[row.length - 1]) ? row.slice(0, -1) : null;
}

/** Each root as many times as its multiplicity. */
function findRealRoots(coefficients: Coefficients): readonly Value[] {
  const degree = coefficients.length - 1;
  if (degree === 0) return [];
  if (degree === 1) return [compute`-${coefficients[1]} / ${coefficients[0]}`];
  if (degree === 2) {
    const quadratic = createQuadratic(createPolynomial('x', coefficients), 'x');
    return repeatDoubleRoot(solveByDiscriminant(quadratic).result);
  }
  for (const root of listTrialRoots(coefficients)) {
    const quotient = divideOutRoot(coefficients, root);
    if (quotient !== null) return [root, ...findRealRoots(quotient)];
  }
  return findRootsThroughPower(coefficients);
}

/** For a polynomial in x² or in x³ whose constant is not zero. */
function findRootsThroughPower(coefficients: Coefficients): Value[] {
  const exponent = [2, 3].find((candidate) =>
    coefficients.every((coefficient, index) => index % candidate === 0 || isZero(coefficient))
  );
  if (exponent === undefined) {
    const degree = coefficients.length - 1;
    throw new InputError({ message: createMessage('equations.refusal.caseDegree', { degree }) });
  }
  const powers = findRealRoots(coefficients.filter((_, index) => index % exponent === 0));
  if (exponent === 3) return powers.map((power) => computeRoot(power, 3));
  return powers
    .filter((power) => getSign(power) > 0)
    .flatMap((power) => [negateValue(computeRoot(power)), computeRoot(power)]);
}

/** The candidates of the rational root theorem that are roots in double precision. */
function listTrialRoots(coefficients: Coefficients): Value[] {
  const constant = coefficients[coefficients.length - 1];
  if (isZero(constant)) return [constant];
  const scale = findWholeNumberScale(coefficients);
  const denominators = listSmallDivisors(multiplyValues(coefficients[0], scale));
  return listSmallDivisors(multiplyValues(constant, scale))
    .flatMap((divisor) => [divisor, -divisor])
    .flatMap((numerator) => denominators.map((denominator) => [numerator, denominator]))
    .filter(([numerator, denominator]) => isNearRoot(coefficients, numerator / denominator))
    .map(([numerator, denominator]) =>
      createRationalValue(createRational(BigInt(numerator), BigInt(denominator)), 'fraction')
    );
}

function listSmallDivisors(value: Value): number[] {
  const integer = getInteger(value);
  if (integer === null) return [];
  return Array.from({ length: MAX_TRIAL_DIVISOR }, (_, index) => index + 1).filter(
    (divisor) => integer % BigInt(divisor) === 0n
  );
}

function isNearRoot(coefficients: Coefficients, argument: number): boolean {
  const sum = coefficients.reduce((total, { double }) => total * argument + double, 0);
  const size = coefficients.reduce(
    (total, { double }) => total * Math.abs(argument) + Math.abs(double),
    0
  );
  return Math.abs(sum) <= TRIAL_TOLERANCE * size;
}
