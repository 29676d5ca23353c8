import {
  convertToExpr,
  createMessage,
  getChildren,
  hasEnoughCorrectDigits,
  MIN_CORRECT_DIGITS,
  type Expr,
} from '@/services/math';
import { InputError } from './inputError';
import type { Branch } from './solutionTypes';

/** Throws InputError if cancellation has left a number in an answer with too few correct digits. */
export function validateAccuracy(branches: readonly Branch[]): void {
  const isAccurate = branches.every(({ answers }) =>
    answers.every(({ lines }) => lines.every(hasAccurateNumbers))
  );
  if (!isAccurate) throw createAccuracyError();
}

export function createAccuracyError(): InputError {
  const limit = convertToExpr(MIN_CORRECT_DIGITS);
  return new InputError({ message: createMessage('solve.imprecise', { limit }) });
}

function hasAccurateNumbers(expr: Expr): boolean {
  return expr.kind === 'number'
    ? hasEnoughCorrectDigits(expr.value)
    : getChildren(expr).every(hasAccurateNumbers);
}
