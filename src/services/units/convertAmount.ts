import {
  catchMathError,
  compareValues,
  createMessage,
  createNumber,
  MathError,
  type Expr,
  type Message,
  type Value,
} from '@/services/math';
import type { PrintOptions } from '@/services/math/printing/notation';
import { getReadIssue, ReadError } from '@/services/math/reader/readError';
import { readNumber, type TypedNumber } from '@/services/math/reader/readText';
import type { Answer, ScalarInput, Solution, Step } from '@/services/solver/core';
import { createStep } from '@/services/solver/core/steps';
import { convertValue } from './convertValue';
import { equateToAmount, roundAmount, type RoundedAmount } from './roundedAmount';
import { createScalingStep } from './scalingStep';
import { createTemperatureStep, getAbsoluteZero } from './temperatureStep';
import { createMeasure } from './unitSymbol';
import { findUnit, type Unit } from './unitTable';

type NumberFormat = Pick<PrintOptions, 'decimals' | 'decimalMark'>;

export interface Conversion {
  readonly amount: TypedNumber;
  readonly from: Unit;
  readonly to: Unit;
  /** The unrounded result. */
  readonly value: Value;
  readonly result: RoundedAmount;
  /** The amount as it was read, and the result: 1½ m = 150 cm. */
  readonly equation: Expr;
  readonly step: Step;
}

const EMPTY_SOLUTION: Solution = {
  status: 'ok',
  message: null,
  issues: [],
  redirect: null,
  statement: null,
  steps: [],
  branches: [],
  graph: null,
  notes: [],
};

/** Converts typed `text`. Throws ReadError or MathError; see `getReadIssue`. */
export function convertText(text: string, from: Unit, to: Unit, format: NumberFormat): Conversion {
  if (from.category !== to.category)
    throwReadError(createMessage('units.error.differentCategories'));
  const amount = readNumber(text, { decimalMark: format.decimalMark, integerStyle: 'auto' });
  if (from.category === 'temperature' && compareValues(amount.value, getAbsoluteZero(from)) < 0) {
    const limit = createMeasure(getAbsoluteZero(from), from);
    throwReadError(createMessage('units.error.belowAbsoluteZero', { limit }));
  }
  const value = convertValue(amount.value, from, to);
  const result = roundAmount(value, format.decimals);
  const equation = equateToAmount(createMeasure(amount.expr, from), result, to);
  const step = createWorking(amount, from, to, result);
  return { amount, from, to, value, result, equation, step };
}

/** `convertText` in the shape of `solve`: it takes canonical input and unit ids, and never throws. */
export function convertAmount(
  input: ScalarInput,
  fromId: string,
  toId: string,
  decimals: number
): Solution {
  try {
    const [from, to] = [findUnit(fromId), findUnit(toId)];
    if (!from || !to) throwReadError(createMessage('units.error.unknownUnit'));
    const format = { decimals, decimalMark: '.' } as const;
    const { amount, value, equation, step } = convertText(String(input), from, to, format);
    const statement = createMeasure(amount.expr, from);
    const answer: Answer = {
      key: 'value',
      label: createMessage(`unit.${to.id}`),
      data: { kind: 'number', value },
      lines: [equation],
    };
    return { ...EMPTY_SOLUTION, statement, steps: [step], branches: [{ answers: [answer] }] };
  } catch (error) {
    const issue = getReadIssue(error);
    return { ...EMPTY_SOLUTION, status: 'invalid', message: issue.message, issues: [issue] };
  }
}

/** The same amount in `unit`. Null if it is too large in that unit. */
export function convertToUnit(
  { amount, from }: Conversion,
  unit: Unit,
  decimals: number
): RoundedAmount | null {
  const result = catchMathError(() =>
    roundAmount(convertValue(amount.value, from, unit), decimals)
  );
  return result instanceof MathError ? null : result;
}

function createWorking(amount: TypedNumber, from: Unit, to: Unit, result: RoundedAmount): Step {
  if (from === to) return createStep(createMessage('units.step.sameUnit'));
  const number = amount.expr.kind === 'number' ? amount.expr : createNumber(amount.value);
  const substituted: Expr = { ...number, isSubstituted: true };
  return from.category === 'temperature'
    ? createTemperatureStep(substituted, from, to, result)
    : createScalingStep(substituted, from, to, result);
}

function throwReadError(message: Message): never {
  throw new ReadError({ message });
}
