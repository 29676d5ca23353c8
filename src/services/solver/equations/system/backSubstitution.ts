import {
  createMessage,
  createSymbol,
  substituteSymbols,
  unwrapGroup,
  type Expr,
  type RelationExpr,
} from '@/services/math';
import { createStep } from '../../core';
import { containsUnknown, isolateUnknown, solveForUnknown } from '../moves/isolation';
import { convertRelationToExpr, type Relation } from '../moves/relation';
import { createRewriting, prependSteps, type Rewriting } from '../moves/rewriting';
import { simplifyRelation } from '../moves/simplification';
import { startRewriting } from '../moves/termArithmetic';
import { labelEquationSteps } from './system';

interface Replacement {
  readonly letter: string;
  readonly expr: Expr;
}

/** Puts `replacement` into the equation at `equationIndex`, and solves that for `unknown`. */
export function substituteAndSolve(
  equation: Relation,
  equationIndex: number,
  { letter, expr }: Replacement,
  unknown: string
): Rewriting {
  if (!containsUnknown(equation, letter)) {
    return solveOneEquation(createRewriting(equation), equationIndex, unknown);
  }
  const { operands, operators } = convertRelationToExpr(equation);
  const substituted: RelationExpr = {
    kind: 'relation',
    operands: operands.map((side) => unwrapGroup(substituteSymbols(side, { [letter]: expr }))),
    operators,
  };
  const explanation = createMessage(
    equationIndex === 0 ? 'equations.system.putIntoFirst' : 'equations.system.putIntoSecond',
    { value: unwrapGroup(expr), letter: createSymbol(letter), unknown: createSymbol(unknown) }
  );
  return prependSteps(
    [createStep(explanation, substituted)],
    isolateUnknown(simplifyRelation(startRewriting(substituted)), unknown)
  );
}

/** Solves the equation at `equationIndex` for `unknown`. */
export function solveOneEquation(
  equation: Rewriting,
  equationIndex: number,
  unknown: string
): Rewriting {
  const { result, steps } = solveForUnknown(equation, unknown);
  return { result, steps: labelEquationSteps(steps, equationIndex) };
}
