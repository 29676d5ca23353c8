import { createMessage, createSymbol } from '@/services/math';
import { createStep, type Step } from '../../core';
import { isTrueStatement } from '../moves/isolation';
import type { Relation } from '../moves/relation';
import { ALL_REALS, createMembership } from '../shared/sets';

/** The conclusion from `statement`, which is what is left after `unknown` has cancelled. */
export function createStatementStep(statement: Relation, unknown: string): Step {
  const isTrue = isTrueStatement(statement);
  const key = isTrue ? 'equations.linear.alwaysTrue' : 'equations.linear.neverTrue';
  return createStep(
    createMessage(key, { unknown: createSymbol(unknown) }),
    createMembership(unknown, isTrue ? ALL_REALS : [])
  );
}
