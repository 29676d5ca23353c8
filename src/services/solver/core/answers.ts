import {
  createAngle,
  createChain,
  createList,
  createPhrase,
  RADIAN_LABEL,
  type AngleUnit,
  type Expr,
  type Message,
  type Operand,
  type UnitLabel,
  type Value,
} from '@/services/math';
import type { ChoiceOption } from './solverTypes';

/** A null end is infinite. A single value is an interval with two equal, closed ends. */
export interface Interval {
  readonly low: Value | null;
  readonly high: Value | null;
  readonly isLowClosed: boolean;
  readonly isHighClosed: boolean;
}

export type Coordinates = readonly Value[];

/** A, B and C of Ax + By + C = 0. */
export type LineCoefficients = readonly [a: Value, b: Value, c: Value];

export type PrimePower = readonly [prime: number, exponent: number];

/** What an answer is, apart from how it looks. A user's own answer is compared with it. */
export type AnswerData =
  | { readonly kind: 'number'; readonly value: Value }
  | { readonly kind: 'angle'; readonly value: Value; readonly unit: AngleUnit }
  | { readonly kind: 'integer'; readonly digits: string }
  | { readonly kind: 'factors'; readonly primePowers: readonly PrimePower[] }
  /** Ascending, with a double root once. */
  | { readonly kind: 'roots'; readonly values: readonly Value[] }
  /** A point, a vector, or any other values whose order matters. */
  | { readonly kind: 'tuple'; readonly values: Coordinates }
  | { readonly kind: 'points'; readonly points: readonly Coordinates[] }
  | { readonly kind: 'line'; readonly coefficients: LineCoefficients }
  | { readonly kind: 'circle'; readonly center: Coordinates; readonly radiusSquared: Value }
  /** D, E and F of x² + y² + Dx + Ey + F = 0. */
  | { readonly kind: 'generalCircle'; readonly coefficients: readonly Value[] }
  /** Ascending, disjoint intervals of the unknown `variable`. */
  | { readonly kind: 'set'; readonly variable: string; readonly intervals: readonly Interval[] }
  /** A function of `variable`, such as the general term of a progression. */
  | { readonly kind: 'expression'; readonly variable: string; readonly expr: Expr }
  | { readonly kind: 'choice'; readonly id: string; readonly options: readonly ChoiceOption[] }
  /** A value that does not exist, such as the slope of a vertical line. */
  | { readonly kind: 'undefined' };

export interface AnswerHeading {
  /** The answer's key in the output of `npm run solve`. */
  readonly key: string;
  readonly label: Message;
  /** Starts the displayed line, as in V = 12π. */
  readonly symbol?: Expr;
  /** A secondary answer is collapsed at first. */
  readonly isSecondary?: boolean;
  /** The steps that lead to this answer. Absent if all do. */
  readonly stepIndexes?: readonly number[];
}

export interface Answer extends AnswerHeading {
  readonly data: AnswerData;
  /** The lines in the answer box. */
  readonly lines: readonly Expr[];
}

export function createNumberAnswer(heading: AnswerHeading, value: Value, unit?: UnitLabel): Answer {
  return {
    ...heading,
    data: { kind: 'number', value },
    lines: [createResultLine(heading, value, unit)],
  };
}

/** `value` is already in `unit`. */
export function createAngleAnswer(heading: AnswerHeading, value: Value, unit: AngleUnit): Answer {
  return {
    ...heading,
    data: { kind: 'angle', value, unit },
    lines: [
      createResultLine(
        heading,
        createAngle(value, unit),
        unit === 'rad' ? RADIAN_LABEL : undefined
      ),
    ],
  };
}

export function createTupleAnswer(
  heading: AnswerHeading,
  values: Coordinates,
  style: 'point' | 'vector' = 'point'
): Answer {
  return {
    ...heading,
    data: { kind: 'tuple', values },
    lines: [createResultLine(heading, createList(style, values))],
  };
}

export function createChoiceAnswer(
  heading: AnswerHeading,
  id: string,
  options: readonly ChoiceOption[]
): Answer {
  const labels = options.filter((option) => option.id === id).map((option) => option.label);
  return { ...heading, data: { kind: 'choice', id, options }, lines: [createPhrase(labels)] };
}

/** `reason` says in words that the value does not exist. */
export function createUndefinedAnswer(heading: AnswerHeading, reason: Message): Answer {
  return { ...heading, data: { kind: 'undefined' }, lines: [createPhrase([reason])] };
}

function createResultLine({ symbol }: AnswerHeading, result: Operand, unit?: UnitLabel): Expr {
  return createChain(symbol ? [symbol, result] : [result], unit);
}
