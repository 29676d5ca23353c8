import { collectSymbolNames, createMessage, type RelationExpr } from '@/services/math';
import type { Sum } from '@/services/math/polynomial';
import { getEquationInput, InputError, type Problem } from '../../core';
import { convertRelationToExpr, isEquation } from '../moves/relation';
import type { Rewriting } from '../moves/rewriting';
import { startRewriting } from '../moves/termArithmetic';
import { getRelationDegree, isInequality } from './classification';
import { createLettersMessage, startFieldRewriting } from './fieldErrors';
import { getOperatorInput, TEXT_KEY } from './fields';
import { createDegreeError, createMismatchError } from './redirects';

/** An equation or an inequality in one unknown, as the user gave it. */
export interface GivenRelation {
  readonly statement: RelationExpr;
  readonly unknown: string;
  readonly rewriting: Rewriting;
}

const RELATION_KINDS = {
  equation: {
    matches: isEquation,
    missingSignKey: 'equations.refusal.noEqualsSign',
    wrongSignsKey: 'equations.refusal.severalSigns',
  },
  inequality: {
    matches: isInequality,
    missingSignKey: 'equations.refusal.noInequalitySign',
    wrongSignsKey: 'equations.refusal.inequalitySigns',
  },
} as const;

export type RelationKind = keyof typeof RELATION_KINDS;

/** For `sides` in x that are built from the coefficient fields of `problem`. */
export function createGivenRelation(
  problem: Problem,
  kind: RelationKind,
  sides: readonly Sum[]
): GivenRelation {
  const operator = kind === 'equation' ? '=' : getOperatorInput(problem);
  const statement = convertRelationToExpr({ sides, operators: [operator] });
  return { statement, unknown: 'x', rewriting: startRewriting(statement) };
}

/** Throws InputError unless the text is of `kind` and `degree`. Degree 0 counts as linear. */
export function readTypedRelation(
  problem: Problem,
  kind: RelationKind,
  degree: 1 | 2
): GivenRelation {
  const { matches, missingSignKey, wrongSignsKey } = RELATION_KINDS[kind];
  const statement = getEquationInput(problem, TEXT_KEY);
  if (statement.kind !== 'relation') {
    throw new InputError({ message: createMessage(missingSignKey), fieldKey: TEXT_KEY });
  }
  const rewriting = startFieldRewriting(statement, TEXT_KEY);
  if (!matches(statement)) throw createMismatchError(problem, createMessage(wrongSignsKey));

  const letters = collectSymbolNames(statement);
  if (letters.length !== 1) {
    const reason =
      letters.length === 0
        ? createMessage('equations.refusal.noUnknown')
        : createLettersMessage('equations.refusal.severalUnknowns', letters);
    throw createMismatchError(problem, reason);
  }
  const actualDegree = getRelationDegree(rewriting.result.sides);
  if (actualDegree > 1 && statement.operators.length > 1) {
    throw createMismatchError(problem, createMessage('equations.refusal.doubleNotLinear'));
  }
  if (actualDegree !== degree) throw createDegreeError(problem, actualDegree);
  return { statement, unknown: letters[0], rewriting };
}
