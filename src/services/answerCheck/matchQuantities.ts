import {
  compute,
  convertFromDegrees,
  convertToDegrees,
  createValue,
  ZERO,
  type AngleUnit,
  type UnitLabel,
  type Value,
} from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { printText } from '@/services/math/printing/printText';
import type { Answer } from '@/services/solver/core';
import { getSizeRatio } from '@/services/units/convertValue';
import { isCorrectMatch, selectBestMatch, type Match } from './match';
import { matchNumber, matchOrdered, matchTuple } from './matchNumbers';
import { findLengthUnit, type TypedUnit } from './typedUnits';
import { readTypedValues, type TypedQuantity } from './typedValues';

const ANGLE_UNITS: readonly AngleUnit[] = ['deg', 'rad'];

/**
 * Matches one value with `answer`, and several, as in "(2, 1)", with `branchAnswers` in order. A
 * value with the letter of another answer, as in "y = 1", is matched with that answer.
 */
export function matchQuantities(
  text: string,
  answer: Answer,
  branchAnswers: readonly Answer[],
  options: PrintOptions
): Match {
  const typed = readTypedValues(text, 1, options);
  if (typed.length > 1 && typed.every(({ name }) => name === '')) {
    const point = getInterceptPoint(answer);
    return point ? matchTuple(typed, point) : matchOrdered(typed, branchAnswers, matchQuantity);
  }
  const expected = typed.map(({ name }) => findNamedAnswer(name, branchAnswers, options) ?? answer);
  return matchOrdered(typed, expected, matchQuantity);
}

/** Ignores capitals, whose meaning differs by country: P is the perimeter or the area. */
function findNamedAnswer(
  name: string,
  answers: readonly Answer[],
  options: PrintOptions
): Answer | undefined {
  if (name !== name.toLowerCase()) return undefined;
  return answers.find(({ symbol }) => symbol && printText(symbol, options) === name);
}

function getInterceptPoint({ key, data }: Answer): Value[] | null {
  if (data.kind !== 'number') return null;
  if (key === 'xIntercept') return [data.value, ZERO];
  return key === 'yIntercept' ? [ZERO, data.value] : null;
}

function matchQuantity(typed: TypedQuantity, { data, lines: [line] }: Answer): Match {
  switch (data.kind) {
    case 'number':
      return matchMeasure(typed, data.value, line.kind === 'chain' ? line.unit : undefined);
    case 'integer':
      return matchNumber(typed, createValue(BigInt(data.digits)));
    case 'angle':
      return matchAngle(typed, convertToDegrees(data.value, data.unit));
    default:
      return 'wrong';
  }
}

function matchMeasure(typed: TypedQuantity, amount: Value, unit: UnitLabel | undefined): Match {
  const bareMatch = matchNumber(typed, amount);
  if (typed.unit === null) return bareMatch;
  const converted = convertMeasure(amount, unit, typed.unit);
  return detectWrongUnit(converted ? matchNumber(typed, converted) : 'wrong', bareMatch);
}

/** Null if `to` has another dimension. A problem without a unit accepts any length unit. */
function convertMeasure(amount: Value, from: UnitLabel | undefined, to: TypedUnit): Value | null {
  if (to.kind !== 'length') return null;
  const fromUnit = from && findLengthUnit(from.symbol);
  if (!fromUnit) return amount;
  if (from.power !== to.power) return null;
  return compute`${amount} ${getSizeRatio(fromUnit, to.lengthUnit)}^${to.power}`;
}

/** An angle without a unit counts in degrees and in radians. */
function matchAngle(typed: TypedQuantity, degrees: Value): Match {
  const matchInUnit = (unit: AngleUnit): Match =>
    matchNumber(typed, convertFromDegrees(degrees, unit));
  const bareMatch = selectBestMatch(ANGLE_UNITS.map(matchInUnit));
  if (typed.unit === null) return bareMatch;
  const match = typed.unit.kind === 'angle' ? matchInUnit(typed.unit.angleUnit) : 'wrong';
  return detectWrongUnit(match, bareMatch);
}

/** `bareMatch` is the match of the same number without its unit. */
function detectWrongUnit(match: Match, bareMatch: Match): Match {
  return !isCorrectMatch(match) && isCorrectMatch(bareMatch) ? 'wrongUnit' : match;
}
