import {
  createList,
  createMessage,
  createSymbol,
  type Expr,
  type Message,
  type MessageKey,
  type RelationExpr,
} from '@/services/math';
import { getReadIssue } from '@/services/math/reader/readError';
import { InputError } from '../../core';
import type { Rewriting } from '../moves/rewriting';
import { startRewriting } from '../moves/termArithmetic';

/** `startRewriting`, with a refusal reported at the field. */
export function startFieldRewriting(expr: RelationExpr, fieldKey?: string): Rewriting {
  try {
    return startRewriting(expr);
  } catch (error) {
    throw new InputError({ ...getReadIssue(error), fieldKey });
  }
}

/** Throws InputError unless `expr` is two sides joined by =. */
export function requireEquation(expr: Expr, fieldKey?: string): RelationExpr {
  if (expr.kind !== 'relation' || !expr.operators.includes('=')) {
    throw new InputError({ message: createMessage('equations.refusal.noEqualsSign'), fieldKey });
  }
  if (expr.operators.length > 1) {
    throw new InputError({ message: createMessage('equations.refusal.severalSigns'), fieldKey });
  }
  return expr;
}

/** A sentence that lists `letters`. */
export function createLettersMessage(key: MessageKey, letters: readonly string[]): Message {
  return createMessage(key, { letters: createList('plain', letters.map(createSymbol)) });
}
