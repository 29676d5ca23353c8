import { parseFormula, type Expr } from '@/services/math';
import { assertProperty } from '../fault';
import { evaluateBall, findSign, subtractBalls, type BallBindings } from './ball';

/**
 * Relations among a solver's inputs and answers, by the outcome that implies them: a status, the id
 * of a chosen answer, or the key of a message. See `bindInputs` for the symbols.
 */
export type Claims = Readonly<Record<string, readonly string[] | undefined>>;

const ACCEPTED_SIGNS: Readonly<Record<string, readonly number[]>> = {
  '=': [0],
  '≠': [-1, 1],
  '<': [-1],
  '≤': [-1, 0],
  '>': [1],
  '≥': [0, 1],
};

const parsedFormulas = new Map<string, Expr>();

export function getFormula(source: string): Expr {
  const expr = parsedFormulas.get(source) ?? parseFormula(source);
  parsedFormulas.set(source, expr);
  return expr;
}

/** Null if rounding error or an unbound symbol leaves `relation` undecided. */
export function decideRelation(relation: Expr, bindings: BallBindings): boolean | null {
  if (relation.kind !== 'relation') return null;
  const sides = relation.operands.map((operand) => evaluateBall(operand, bindings));
  const verdicts = relation.operators.map((operator, index) => {
    const sign = findSign(subtractBalls(sides[index], sides[index + 1]));
    return sign === null ? null : ACCEPTED_SIGNS[operator].includes(sign);
  });
  if (verdicts.includes(false)) return false;
  return verdicts.includes(null) ? null : true;
}

/** Throws Fault for the first of `claims` that is certainly false. */
export function assertClaims(claims: readonly string[], bindings: BallBindings): void {
  for (const claim of claims) {
    assertProperty(
      decideRelation(getFormula(claim), bindings) !== false,
      `Claim is false: ${claim}`
    );
  }
}
