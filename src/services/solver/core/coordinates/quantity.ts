import {
  createRelation,
  createSymbol,
  evaluateExpr,
  mapChildren,
  type Expr,
  type Message,
  type Value,
} from '@/services/math';
import { computeStep, type ComputeOptions, type Derivation } from '../steps';

/**
 * An expression whose value is known, such as x_A, r² or |AB|. A formula made of quantities prints
 * in symbols, and `substituteValues` turns the same tree into numbers.
 */
export type Quantity = Expr & { readonly value: Value; readonly hasDegreeSign?: boolean };

export function createQuantity(symbol: Expr | string, value: Value): Quantity {
  return { ...(typeof symbol === 'string' ? createSymbol(symbol) : symbol), value };
}

export function substituteValues(expr: Expr): Expr {
  if (!isQuantity(expr)) return mapChildren(expr, substituteValues);
  const { value, hasDegreeSign } = expr;
  return { kind: 'number', value, hasDegreeSign, isSubstituted: true };
}

/** The value of a formula made of quantities, for arithmetic that no step shows. */
export function evaluateFormula(expr: Expr): Value {
  return evaluateExpr(substituteValues(expr));
}

/** Works out the last operand of the relation `definition`. Its first operand names the result. */
export function deriveQuantity(
  explanation: Message,
  definition: Expr,
  options?: ComputeOptions
): Derivation<Quantity> {
  if (definition.kind !== 'relation')
    throw new Error(`Definition is not a relation: kind=${definition.kind}`);
  const { operands } = definition;
  const withValues = substituteValues(operands[operands.length - 1]);
  const step = computeStep(explanation, createRelation(operands[0], '=', withValues), {}, options);
  return {
    result: createQuantity(operands[0], step.value),
    steps: [{ ...step, formula: definition }],
  };
}

/** Works out `expr`, which has no symbol of its own, such as r₁ + r₂. */
export function deriveExpressionValue(explanation: Message, expr: Expr): Derivation<Quantity> {
  const { result, steps } = deriveQuantity(explanation, createRelation(expr, '=', expr));
  return { result, steps: [{ ...steps[0], formula: null }] };
}

/** The equation `symbol = value`. */
export function stateQuantity(quantity: Quantity): Expr {
  return createRelation(quantity, '=', quantity.value);
}

function isQuantity(expr: Expr): expr is Quantity {
  return expr.kind !== 'number' && 'value' in expr;
}
