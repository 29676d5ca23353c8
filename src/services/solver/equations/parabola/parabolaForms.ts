import { isZero, negateValue, ONE, type Value } from '@/services/math';
import {
  createBracketTerm,
  createLetterTerm,
  createPolynomial,
  createTerm,
  hasBrackets,
  isBracketSquare,
  isConstantTerm,
  multiplyTerms,
  type Sum,
  type Term,
} from '@/services/math/polynomial';
import { isLoneLetter } from '../moves/isolation';
import type { Point } from '../shared/axes';

/** a(x − p)² + q. */
export function createVertexForm(a: Value, [p, q]: Point, variable: string): Sum {
  return [
    multiplyTerms(createTerm(a), createRootFactor(p, 2, variable)),
    ...createPolynomial(variable, [q]),
  ];
}

/** a(x − x₁)(x − x₂), or a(x − x₁)² for an only root. */
export function createFactoredForm(a: Value, roots: readonly Value[], variable: string): Sum {
  const factors = roots.map((root) => createRootFactor(root, 2 / roots.length, variable));
  return [factors.reduce(multiplyTerms, createTerm(a))];
}

/** True for a(x − p)² + q, where p and q may be absent. */
export function isVertexForm(rule: Sum, variable: string): boolean {
  const terms = rule.filter((term) => !isConstantTerm(term));
  if (terms.length !== 1 || rule.length > 2) return false;
  const [square] = terms;
  if (!isBracketSquare(square)) return !hasBrackets(square);
  const base = square.brackets[0].terms;
  return (
    base.length === 2 &&
    isLoneLetter(
      base.filter((term) => !isConstantTerm(term)),
      variable
    )
  );
}

/** (x − root)^exponent. */
function createRootFactor(root: Value, exponent: number, variable: string): Term {
  return isZero(root)
    ? createLetterTerm(variable.repeat(exponent))
    : createBracketTerm(createPolynomial(variable, [ONE, negateValue(root)]), exponent);
}
