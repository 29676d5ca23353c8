import {
  createMessage,
  createRelation,
  createSymbol,
  formula,
  isZero,
  mapChildren,
  type Expr,
  type Message,
  type Substitutions,
  type Value,
} from '@/services/math';
import { computeStep, createStep, type ComputedStep, type Derivation, type Step } from '../../core';

export const RATIO_NAMES = ['sin', 'cos', 'tan', 'cot'] as const;

export type RatioName = (typeof RATIO_NAMES)[number];

/** The values of the four functions at one angle. Null where a function is undefined. */
export interface Ratios {
  readonly sin: Value;
  readonly cos: Value;
  readonly tan: Value | null;
  readonly cot: Value | null;
}

/** An angle in the unit of the settings, with its ratios. */
export interface AngleValues extends Ratios {
  readonly alpha: Value;
}

export interface AngleDerivation extends Derivation<AngleValues> {
  /** By answer key, the steps that lead to that answer. */
  readonly routes: Readonly<Record<string, readonly Step[]>>;
}

export interface Quadrant {
  readonly numeral: string;
  readonly signs: Readonly<Record<RatioName, number>>;
  /** The nearest direction of the x-axis, from which the reference angle is measured. */
  readonly axisDegrees: number;
}

export const QUADRANTS: readonly Quadrant[] = [
  { numeral: 'I', signs: { sin: 1, cos: 1, tan: 1, cot: 1 }, axisDegrees: 0 },
  { numeral: 'II', signs: { sin: 1, cos: -1, tan: -1, cot: -1 }, axisDegrees: 180 },
  { numeral: 'III', signs: { sin: -1, cos: -1, tan: 1, cot: 1 }, axisDegrees: 180 },
  { numeral: 'IV', signs: { sin: -1, cos: 1, tan: -1, cot: -1 }, axisDegrees: 360 },
];

export function createRatio(name: RatioName, angle: Expr = createSymbol('alpha')): Expr {
  return { kind: 'call', name, operand: angle };
}

/** Works out the function `name` of α from `expr`, in which the functions of α have `values`. */
export function computeRatioStep(
  explanation: Message,
  name: RatioName,
  expr: Expr,
  values: Substitutions
): ComputedStep {
  const replaceCalls = (node: Expr): Expr =>
    node.kind === 'call' ? createSymbol(node.name) : mapChildren(node, replaceCalls);
  const ratio = createRatio(name);
  return {
    ...computeStep(explanation, createRelation(ratio, '=', replaceCalls(expr)), values),
    formula: createRelation(ratio, '=', expr),
  };
}

/** The tangent or the cotangent from the sine and the cosine. The step's value may be null. */
export function computeQuotientStep(
  name: 'tan' | 'cot',
  values: Pick<Ratios, 'sin' | 'cos'>
): Step {
  const [dividend, divisor] =
    name === 'tan' ? (['sin', 'cos'] as const) : (['cos', 'sin'] as const);
  const quotient = formula`${createRatio(dividend)} / ${createRatio(divisor)}`;
  if (!isZero(values[divisor])) {
    return computeRatioStep(createMessage(`trigonometry.why.${name}`), name, quotient, values);
  }
  const zero = createRelation(createRatio(divisor), '=', 0);
  return createStep(
    createMessage('trigonometry.why.undefined', { zero }),
    createRelation(createRatio(name), '=', quotient)
  );
}
