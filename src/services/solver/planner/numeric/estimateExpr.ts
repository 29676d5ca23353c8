import { getChildren, type AngleUnit, type Expr } from '@/services/math';
import { getOperation, type Operation } from './doubleOperations';

/** A double with a first-order bound on its absolute rounding error. */
export interface Estimate {
  readonly double: number;
  readonly error: number;
}

const ABSENT_OPERAND: Estimate = { double: 0, error: 0 };

/** The estimate for a correctly rounded double. */
export function createEstimate(double: number): Estimate {
  return { double, error: Math.abs(double) * Number.EPSILON };
}

/** Evaluates `expr` in doubles and tracks how much accuracy each operation loses. */
export function estimateExpr(
  expr: Expr,
  estimates: Readonly<Record<string, Estimate>>,
  angleUnit: AngleUnit
): Estimate {
  if (expr.kind === 'number') return createEstimate(expr.value.double);
  if (expr.kind === 'symbol') return estimates[expr.name];
  const operation = getOperation(expr, angleUnit);
  const operands = getChildren(expr).map((child) => estimateExpr(child, estimates, angleUnit));
  if (operands.length === 1) return applyOperation(operation, operands[0], ABSENT_OPERAND);
  // Exponents are integers, and a negative base has no power with a perturbed exponent.
  if (expr.kind === 'power') operands[1] = { double: operands[1].double, error: 0 };
  return operands.reduce((left, right) => applyOperation(operation, left, right));
}

function applyOperation(operation: Operation, left: Estimate, right: Estimate): Estimate {
  const double = operation(left.double, right.double);
  const error =
    Math.abs(operation(perturbDouble(left), right.double) - double) +
    Math.abs(operation(left.double, perturbDouble(right)) - double) +
    Math.abs(double) * Number.EPSILON;
  return { double, error: Number.isNaN(error) ? Infinity : error };
}

/** Moves toward zero, which keeps a sine within [−1, 1], unless that would change the sign. */
function perturbDouble({ double, error }: Estimate): number {
  return error < Math.abs(double) ? double - Math.sign(double) * error : double + error;
}
