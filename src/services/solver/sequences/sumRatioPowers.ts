import {
  createInexactValue,
  evaluateExpr,
  formula,
  isZero,
  type Bindings,
  type Value,
} from '@/services/math';

/** 1 + q + … + qⁿ⁻¹ for the bound `q` and `n`, without the cancellation in 1 − qⁿ for |q| near 1. */
export function sumRatioPowers(values: Bindings): Value {
  const termCount = evaluateExpr(formula`n`, values);
  const denominator = evaluateExpr(formula`q - 1`, values);
  if (isZero(denominator)) return termCount;
  const logPower = termCount.double * Math.log1p(evaluateExpr(formula`abs(q) - 1`, values).double);
  const isPowerNegative = denominator.double < -1 && termCount.double % 2 === 1;
  const numerator = isPowerNegative ? -Math.exp(logPower) - 1 : Math.expm1(logPower);
  return createInexactValue(numerator / denominator.double);
}
