import {
  createList,
  createMessage,
  createSymbol,
  type Expr,
  type MessageKey,
  type Value,
} from '@/services/math';
import { collectTerms, getCoefficient } from '@/services/math/polynomial';
import { createStep, type Derivation, type Step } from '../../core';
import { isTrueStatement, moveLettersLeft } from '../moves/isolation';
import { convertRelationToExpr, mapSides, type Relation } from '../moves/relation';
import { labelSteps, type Rewriting } from '../moves/rewriting';
import { simplifyRelation } from '../moves/simplification';
import type { Axes, Point } from '../shared/axes';

/** Two linear equations, each with the steps already taken on it, in the two letters `axes`. */
export interface System {
  readonly equations: readonly Rewriting[];
  readonly axes: Axes;
}

export type SystemOutcome =
  | { readonly kind: 'unique'; readonly point: Point }
  | { readonly kind: 'none' }
  | { readonly kind: 'infinite' };

export const CROSSING_SYMBOL: Expr = createSymbol('P');

export function createSystemExpr(equations: readonly Relation[]): Expr {
  return createList('system', equations.map(convertRelationToExpr));
}

/** Says in each of `steps` that it works on the equation at `equationIndex`. */
export function labelEquationSteps(steps: readonly Step[], equationIndex: number): Step[] {
  const key = equationIndex === 0 ? 'equations.system.inFirst' : 'equations.system.inSecond';
  return labelSteps(steps, key);
}

/** Brings both equations to the form ax + by = c. */
export function deriveRows({ equations }: System): Derivation<Relation[]> {
  const rewritings = equations.map((equation) => moveLettersLeft(simplifyRelation(equation)));
  return {
    result: rewritings.map(({ result }) => mapSides(result, collectTerms)),
    steps: rewritings.flatMap(({ steps }, index) => labelEquationSteps(steps, index)),
  };
}

/** The coefficient of `letter` in each of `rows`. */
export function listColumn(rows: readonly Relation[], letter: string): Value[] {
  return rows.map(({ sides }) => getCoefficient(sides[0], letter));
}

export function getOtherLetter([x, y]: Axes, letter: string): string {
  return letter === x ? y : x;
}

export function createUniqueOutcome(
  [x, y]: Axes,
  valuesByLetter: Readonly<Record<string, Value>>
): SystemOutcome {
  return { kind: 'unique', point: [valuesByLetter[x], valuesByLetter[y]] };
}

/** The outcome when both unknowns have cancelled and left `statement`. */
export function concludeFromStatement(statement: Relation): Derivation<SystemOutcome> {
  return isTrueStatement(statement)
    ? concludeSystem('infinite', 'equations.system.alwaysTrue')
    : concludeSystem('none', 'equations.system.neverTrue');
}

export function concludeSystem(
  kind: 'none' | 'infinite',
  explanationKey: MessageKey,
  line: Expr | null = null
): Derivation<SystemOutcome> {
  return { result: { kind }, steps: [createStep(createMessage(explanationKey), line)] };
}
