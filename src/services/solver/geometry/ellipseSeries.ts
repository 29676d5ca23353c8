import {
  createInexactValue,
  evaluateExpr,
  formula,
  isZero,
  ONE,
  type Bindings,
  type Value,
} from '@/services/math';

/** Each iteration doubles the number of correct digits. */
const ITERATION_COUNT = 12;

/** Bounds the rounding error of the iteration, which is largest for a flat ellipse. */
const ITERATION_ERROR = 1e-14;

/**
 * The Gauss–Kummer series 1 + t/4 + t²/64 + … at the bound `t`, which is ((a − b)/(a + b))². It
 * converges slowly for a flat ellipse, so its sum comes from the arithmetic-geometric mean.
 */
export function sumEllipseSeries(values: Bindings): Value {
  const t = evaluateExpr(formula`t`, values);
  if (isZero(t)) return ONE;
  // The slope of the series is below 1, so it does not enlarge the error of `t`.
  const error = t.error + ITERATION_ERROR;
  let arithmeticMean = 1;
  let geometricMean = Math.sqrt(Math.max(0, 1 - t.double));
  if (geometricMean === 0) return createInexactValue(4 / Math.PI, error);

  let numerator = 1;
  for (let iteration = 1; iteration <= ITERATION_COUNT; iteration += 1) {
    const halfDifference = (arithmeticMean - geometricMean) / 2;
    numerator -= 2 ** iteration * halfDifference ** 2;
    geometricMean = Math.sqrt(arithmeticMean * geometricMean);
    arithmeticMean -= halfDifference;
  }
  return createInexactValue(numerator / arithmeticMean, error);
}
