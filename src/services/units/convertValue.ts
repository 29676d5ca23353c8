import {
  collectSymbolNames,
  compute,
  createValue,
  evaluateExpr,
  parseFormula,
  type Value,
} from '@/services/math';
import { PHYSICAL_CONSTANTS } from './unitDefinitions';
import { getUnit, type Unit } from './unitTable';

/** Filled on demand, so that no definition is evaluated at start-up. */
const factorsToBase = new Map<Unit, Value>();

/** The exact size of `unit` in the base unit of its category. */
function getFactorToBase(unit: Unit): Value {
  const factor = factorsToBase.get(unit) ?? evaluateDefinition(unit.definition);
  factorsToBase.set(unit, factor);
  return factor;
}

/** `from` and `to` are in the same category. Throws MathError if the result overflows. */
export function convertValue(amount: Value, from: Unit, to: Unit): Value {
  const ratio = getSizeRatio(from, to);
  return compute`(${amount} + ${from.offset}) ${ratio} - ${to.offset}`;
}

/** The size of one `from` in `to`. For temperatures it is the size of one degree. */
export function getSizeRatio(from: Unit, to: Unit): Value {
  return compute`${getFactorToBase(from)} / ${getFactorToBase(to)}`;
}

function evaluateDefinition(definition: string): Value {
  const expr = parseFormula(definition);
  const bindings = collectSymbolNames(expr).map((name) => [name, resolveSymbol(name)]);
  return evaluateExpr(expr, Object.fromEntries(bindings));
}

function resolveSymbol(name: string): Value {
  const constant = PHYSICAL_CONSTANTS[name];
  return constant === undefined ? getFactorToBase(getUnit(name)) : createValue(constant);
}
