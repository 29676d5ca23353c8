import {
  createLinearCombination,
  createMessage,
  createRationalValue,
  createRelation,
  createSymbol,
  createValue,
  isZero,
  negateValue,
  ONE,
  setNumberStyle,
  substituteSymbols,
  ZERO,
  type Expr,
  type Value,
} from '@/services/math';
import type { Step } from '@/services/solver/core';
import { createStep } from '@/services/solver/core/steps';
import { convertValue, getSizeRatio } from './convertValue';
import { approximateValue, equateToAmount, type RoundedAmount } from './roundedAmount';
import { createMeasure } from './unitSymbol';
import { getUnit, type Unit } from './unitTable';

export function getAbsoluteZero(scale: Unit): Value {
  return setNumberStyle(convertValue(ZERO, getUnit('kelvin'), scale), 'decimal');
}

function getFreezingPoint(scale: Unit): Value {
  return setNumberStyle(convertValue(ZERO, getUnit('celsius'), scale), 'decimal');
}

/**
 * The working between two temperature scales: to = ratio · (from − fromPoint) + toPoint. The fixed
 * point is one at which a scale reads 0, which gives the textbook formulas, such as F = 9/5 C + 32.
 */
export function createTemperatureStep(
  amount: Expr,
  from: Unit,
  to: Unit,
  result: RoundedAmount
): Step {
  const usesFreezingPoint = [from, to].map(getFreezingPoint).some(isZero);
  const [fromPoint, toPoint] = [from, to].map(
    usesFreezingPoint ? getFreezingPoint : getAbsoluteZero
  );
  const ratio = approximateValue(getSizeRatio(from, to));
  const fromName = getTemperatureName(from);
  const rise = createLinearCombination([[ONE, createSymbol(fromName)], [negateValue(fromPoint)]]);
  const rule = createLinearCombination([[createRationalValue(ratio, 'fraction'), rise], [toPoint]]);

  const explanation = createMessage(
    usesFreezingPoint ? 'units.step.fromFreezingPoint' : 'units.step.fromAbsoluteZero',
    {
      fromPoint: createMeasure(fromPoint, from),
      toPoint: createMeasure(toPoint, to),
      fromRise: createMeasure(createValue(ratio.d), from),
      toRise: createMeasure(createValue(ratio.n), to),
    }
  );
  return createStep(
    explanation,
    createRelation(createSymbol(getTemperatureName(to)), '=', rule),
    equateToAmount(substituteSymbols(rule, { [fromName]: amount }), result, to)
  );
}

/** T with the scale as its subscript. The formula font has no accented letters. */
function getTemperatureName({ symbol }: Unit): string {
  return `T_${symbol.replace('°', '').replace('é', 'e')}`;
}
