import {
  createAngle,
  createChain,
  createNumber,
  evaluateExpr,
  substituteSymbols,
  traceArithmetic,
  type AngleUnit,
  type Expr,
  type Message,
  type Substitutions,
  type UnitLabel,
  type Value,
} from '@/services/math';
import type { Step } from './solutionTypes';

/** The result of a construction with the steps that lead to it, for a larger solver to build on. */
export interface Derivation<Result> {
  readonly result: Result;
  readonly steps: readonly Step[];
}

export interface ComputedStep extends Step {
  readonly value: Value;
}

export interface ComputeOptions {
  /** The unit of the angles in the formula. The default is degrees. */
  readonly angleUnit?: AngleUnit;
  readonly isAngle?: boolean;
  readonly unit?: UnitLabel;
}

/** A step that shows formulas which the caller has worked out. */
export function createStep(
  explanation: Message,
  formula: Expr | null = null,
  substituted: Expr | null = null
): Step {
  return { explanation, formula, substituted, value: null };
}

/**
 * Puts `substitutions` into the right side of `formula`, such as formula`l = sqrt(r^2 + h^2)`, and
 * evaluates it. The working and the value come from the same tree.
 */
export function computeStep(
  explanation: Message,
  formula: Expr,
  substitutions: Substitutions,
  { angleUnit = 'deg', isAngle = false, unit }: ComputeOptions = {}
): ComputedStep {
  if (formula.kind !== 'relation')
    throw new Error(`Formula is not a relation: kind=${formula.kind}`);
  const { operands } = formula;
  const withValues = substituteSymbols(operands[operands.length - 1], substitutions);
  const value = evaluateExpr(withValues, {}, angleUnit);
  const result = isAngle ? createAngle(value, angleUnit) : createNumber(value);
  const links = [operands[0], withValues, ...traceArithmetic(withValues, angleUnit), result];
  return { explanation, formula, substituted: createChain(links, unit), value };
}

/** The formulas of a step as they are shown. Working that continues the formula joins its line. */
export function getStepLines({ formula, substituted }: Step): Expr[] {
  if (
    formula?.kind === 'relation' &&
    substituted?.kind === 'chain' &&
    substituted.links[0] === formula.operands[0]
  ) {
    return [createChain([...formula.operands, ...substituted.links.slice(1)], substituted.unit)];
  }
  return [formula, substituted].filter((line) => line !== null);
}

/** Like `computeStep`, but shows only the line with values put in. */
export function computeWorking(...args: Parameters<typeof computeStep>): ComputedStep {
  return { ...computeStep(...args), formula: null };
}

/** a = b = c. Unlike a chain, it does not end in a number. */
export function createEqualities(operands: readonly Expr[]): Expr {
  return { kind: 'relation', operands, operators: operands.slice(1).map(() => '=') };
}
