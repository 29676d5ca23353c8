import {
  addValues,
  computeRoot,
  divideValues,
  multiplyValues,
  negateValue,
  subtractValues,
} from './arithmetic';
import { areValuesEqual, compareValues, getSign } from './comparison';
import { divideEstimates, estimateDirection, estimateSine, multiplyEstimates } from './estimate';
import { approximateExact } from './exactApproximation';
import { MathError } from './mathError';
import {
  assembleValue,
  createValue,
  getRational,
  ONE,
  PI,
  removeExactForm,
  setNumberStyle,
  type Value,
} from './value';

export type AngleUnit = 'deg' | 'rad';

/** The exact value of a trigonometric function at an angle of the first quadrant. */
interface TableEntry {
  readonly degrees: Value;
  readonly ratio: Value;
}

/** Of a larger angle that is only approximated, too few digits remain after the full turns. */
export const MAX_IRRATIONAL_DEGREES = 1e7;

const QUARTER_TURN = createValue(90);
const HALF_TURN = createValue(180);
const FULL_TURN = createValue(360);
const RADIANS_PER_DEGREE = divideValues(PI, HALF_TURN);

/** The ratio is (√first ± √|second|)/denominator, with the sign of `second`. */
function createEntry(
  degrees: number,
  first: number,
  second: number,
  denominator: number
): TableEntry {
  const combineRoots = second < 0 ? subtractValues : addValues;
  const numerator = combineRoots(
    computeRoot(createValue(first)),
    computeRoot(createValue(Math.abs(second)))
  );
  return {
    degrees: createValue(degrees),
    ratio: divideValues(numerator, createValue(denominator)),
  };
}

const SINE_TABLE: readonly TableEntry[] = [
  createEntry(0, 0, 0, 1),
  createEntry(15, 6, -2, 4),
  createEntry(18, 5, -1, 4),
  createEntry(30, 1, 0, 2),
  createEntry(45, 2, 0, 2),
  createEntry(54, 5, 1, 4),
  createEntry(60, 3, 0, 2),
  createEntry(75, 6, 2, 4),
  createEntry(90, 1, 0, 1),
];

const TANGENT_TABLE: readonly TableEntry[] = [
  createEntry(0, 0, 0, 1),
  createEntry(15, 4, -3, 1),
  createEntry(22.5, 2, -1, 1),
  createEntry(30, 3, 0, 3),
  createEntry(45, 1, 0, 1),
  createEntry(60, 3, 0, 1),
  createEntry(67.5, 2, 1, 1),
  createEntry(75, 4, 3, 1),
];

export function convertFromDegrees(degrees: Value, unit: AngleUnit): Value {
  if (unit === 'deg') return degrees;
  return setNumberStyle(multiplyValues(degrees, RADIANS_PER_DEGREE), 'auto');
}

export function convertToDegrees(angle: Value, unit: AngleUnit): Value {
  return unit === 'deg' ? angle : setNumberStyle(divideValues(angle, RADIANS_PER_DEGREE), 'auto');
}

/** The coterminal angle in [0°, 360°). Throws MathError past MAX_IRRATIONAL_DEGREES. */
export function normalizeDegrees(degrees: Value): Value {
  if (getSign(degrees) >= 0 && degrees.double < 360) return degrees;
  if (getRational(degrees) === null && Math.abs(degrees.double) > MAX_IRRATIONAL_DEGREES) {
    throw new MathError('impreciseAngle');
  }
  const turns = divideValues(degrees, FULL_TURN);
  const floor = turns.exact && approximateExact(turns.exact).floor();
  const turnCount = createValue(floor ? floor.s * floor.n : Math.floor(turns.double));
  return subtractValues(degrees, multiplyValues(turnCount, FULL_TURN));
}

export function computeSine(degrees: Value): Value {
  if (getSign(degrees) < 0) return negateValue(computeSine(negateValue(degrees)));
  const angle = normalizeDegrees(degrees);
  if (compareValues(angle, QUARTER_TURN) > 0) return computeSine(subtractValues(HALF_TURN, angle));
  const radians = multiplyEstimates(angle, RADIANS_PER_DEGREE);
  return findRatio(SINE_TABLE, angle) ?? assembleValue(estimateSine(radians), null);
}

export function computeCosine(degrees: Value): Value {
  return computeSine(subtractValues(QUARTER_TURN, degrees));
}

/** Throws MathError at odd multiples of 90°. */
export function computeTangent(degrees: Value): Value {
  if (getSign(degrees) < 0) return negateValue(computeTangent(negateValue(degrees)));
  const angle = normalizeDegrees(degrees);
  if (compareValues(angle, QUARTER_TURN) > 0) {
    return computeTangent(subtractValues(angle, HALF_TURN));
  }
  return findRatio(TANGENT_TABLE, angle) ?? divideValues(computeSine(angle), computeCosine(angle));
}

/** Throws MathError at multiples of 180°. */
export function computeCotangent(degrees: Value): Value {
  return computeTangent(subtractValues(QUARTER_TURN, degrees));
}

/** In degrees, within [−90, 90]. Throws MathError if |sine| > 1. */
export function computeArcsine(sine: Value): Value {
  return findDegrees(SINE_TABLE, sine) ?? computeInexactDegrees(sine, computeCofunction(sine));
}

/** In degrees, within [0, 180]. Throws MathError if |cosine| > 1. */
export function computeArccosine(cosine: Value): Value {
  const complement = findDegrees(SINE_TABLE, cosine);
  if (complement) return subtractValues(QUARTER_TURN, complement);
  return computeInexactDegrees(computeCofunction(cosine), cosine);
}

/** In degrees, within (−90, 90). */
export function computeArctangent(tangent: Value): Value {
  return findDegrees(TANGENT_TABLE, tangent) ?? computeInexactDegrees(tangent, ONE);
}

/** √(1 − ratio²), factored so that it stays accurate near ±1, where asin and acos do not. */
function computeCofunction(ratio: Value): Value {
  const square = multiplyValues(removeExactForm(subtractValues(ONE, ratio)), addValues(ONE, ratio));
  if (getSign(square) < 0) throw new MathError('outOfDomain');
  return computeRoot(square);
}

function computeInexactDegrees(opposite: Value, adjacent: Value): Value {
  const radians = estimateDirection(opposite, adjacent);
  return assembleValue(divideEstimates(radians, RADIANS_PER_DEGREE), null);
}

function findRatio(table: readonly TableEntry[], degrees: Value): Value | undefined {
  if (degrees.exact === null) return undefined;
  return table.find((entry) => areValuesEqual(entry.degrees, degrees))?.ratio;
}

/** Both tables hold odd functions, so a negative ratio gives a negative angle. */
function findDegrees(table: readonly TableEntry[], ratio: Value): Value | undefined {
  if (ratio.exact === null) return undefined;
  if (getSign(ratio) >= 0)
    return table.find((entry) => areValuesEqual(entry.ratio, ratio))?.degrees;
  const degrees = findDegrees(table, negateValue(ratio));
  return degrees && negateValue(degrees);
}
