import {
  catchMathError,
  compute,
  createMessage,
  createNegation,
  createRelation,
  createSymbol,
  evaluateExpr,
  formula,
  hasShortExactForm,
  mapChildren,
  MathError,
  negateValue,
  type Bindings,
  type Expr,
  type Message,
  type Substitutions,
  type Value,
} from '@/services/math';
import { computeStep, type ComputedStep, type ComputeOptions } from '../../core';
import { listNodes } from '../algebra/searchExpr';
import { deferCreation } from '../memoize';
import type { Relation } from '../model/model';
import type { ExactRatio, State } from '../state/state';

export type CallExpr = Extract<Expr, { kind: 'call' }>;

/** True for a value such as 7/2 or 10√3, for which a textbook would avoid a rounded angle. */
export function isSimpleValue(value: Value): boolean {
  return value.exact?.length === 1 && hasShortExactForm(value);
}

/** `ratio`, from which an angle was found, and its cofunction by sin² + cos² = 1. */
export function listRatios(ratio: ExactRatio, isObtuse: boolean): ExactRatio[] {
  const { symbol } = ratio;
  const name = ratio.name === 'sin' ? 'cos' : 'sin';
  const isNegative = name === 'cos' && isObtuse;
  const magnitude = compute`sqrt(1 - ${ratio.value}^2)`;
  const getSteps = deferCreation(() => {
    const root = formula`sqrt(1 - ${createCall(ratio.name, symbol)}^2)`;
    const explanation = createMessage(
      isNegative ? 'planner.step.obtuseCosine' : 'planner.step.cofunction'
    );
    const sides = [createCall(name, symbol), isNegative ? createNegation(root) : root] as const;
    return [computeWithRatios(explanation, sides, [ratio])];
  });
  return [
    ratio,
    { name, symbol, value: isNegative ? negateValue(magnitude) : magnitude, getSteps },
  ];
}

/** True if each known value of `relation` is exact, or is an angle with exact ratios. */
export function hasExactOperands(
  { knowns }: State,
  { symbols, hasTrigonometry }: Relation
): boolean {
  return symbols.every((symbol) => {
    const known = knowns.get(symbol);
    return known?.value.exact !== null || (hasTrigonometry && known.getRatios !== undefined);
  });
}

/** The exact ratios of rounded angles that occur in `expr`, if they give it a simple value. */
export function selectRatios(
  state: State,
  relation: Relation,
  expr: Expr,
  values: Bindings
): ExactRatio[] {
  if (!relation.hasTrigonometry || !hasExactOperands(state, relation)) return [];
  const ratios = relation.symbols
    .flatMap((symbol) => state.knowns.get(symbol)?.getRatios?.() ?? [])
    .filter((ratio) => listNodes(expr).some((node) => isCallOf(node, ratio)));
  if (ratios.length === 0) return [];
  const value = catchMathError(() =>
    evaluateExpr(insertRatios(expr, ratios), values, state.model.angleUnit)
  );
  return value instanceof MathError || !isSimpleValue(value) ? [] : ratios;
}

export function insertRatios(expr: Expr, ratios: readonly ExactRatio[]): Expr {
  if (ratios.length === 0) return expr;
  const ratio = ratios.find((candidate) => isCallOf(expr, candidate));
  if (ratio) return { kind: 'number', value: ratio.value, isSubstituted: true };
  return mapChildren(expr, (child) => insertRatios(child, ratios));
}

/** Like `computeStep` for `subject = expr`, with `ratios` put in as well. */
export function computeWithRatios(
  explanation: Message,
  [subject, expr]: readonly [Expr, Expr],
  ratios: readonly ExactRatio[],
  substitutions: Substitutions = {},
  options?: ComputeOptions
): ComputedStep {
  const withRatios = createRelation(subject, '=', insertRatios(expr, ratios));
  return {
    ...computeStep(explanation, withRatios, substitutions, options),
    formula: createRelation(subject, '=', expr),
  };
}

function createCall(name: ExactRatio['name'], symbol: string): Expr {
  return { kind: 'call', name, operand: createSymbol(symbol) };
}

function isCallOf(expr: Expr, { name, symbol }: ExactRatio): boolean {
  if (expr.kind !== 'call' || expr.name !== name) return false;
  return expr.operand.kind === 'symbol' && expr.operand.name === symbol;
}

/** The operand of the inverse trigonometric function in `expr`, if there is one. */
export function findRatioFormula(expr: Expr): Expr | undefined {
  return listNodes(expr).find(isInverseCall)?.operand;
}

export function isInverseCall(expr: Expr): expr is CallExpr {
  return expr.kind === 'call' && expr.name.startsWith('arc');
}
