import type { AngleUnit } from '@/services/math';
import { listUnits, type Unit } from '@/services/units/unitTable';

export type TypedUnit =
  | { readonly kind: 'angle'; readonly angleUnit: AngleUnit }
  | { readonly kind: 'length'; readonly lengthUnit: Unit; readonly power: number };

const ANGLE_SUFFIX_PATTERN = /(?:°|deg(?:rees?)?|grad|(rad)(?:ians?)?) *$/i;
const LENGTH_SUFFIX_PATTERN = /([a-zµÅ]+)\^?([23²³]?) *$/i;

/** Splits "12π cm³" into "12π " and its unit. */
export function splitUnitSuffix(text: string): { amountText: string; unit: TypedUnit | null } {
  const angleSuffix = ANGLE_SUFFIX_PATTERN.exec(text);
  if (angleSuffix) {
    const angleUnit = angleSuffix[1] ? 'rad' : 'deg';
    return { amountText: text.slice(0, angleSuffix.index), unit: { kind: 'angle', angleUnit } };
  }
  const lengthSuffix = LENGTH_SUFFIX_PATTERN.exec(text);
  const lengthUnit = lengthSuffix && findLengthUnit(lengthSuffix[1]);
  if (!lengthUnit) return { amountText: text, unit: null };
  const power = Number(lengthSuffix[2].normalize('NFKC') || 1);
  return {
    amountText: text.slice(0, lengthSuffix.index),
    unit: { kind: 'length', lengthUnit, power },
  };
}

export function findLengthUnit(symbol: string): Unit | undefined {
  return listUnits('length').find((unit) => unit.symbol.toLowerCase() === symbol.toLowerCase());
}
