import {
  catchMathError,
  createMessage,
  MathError,
  satisfiesOperator,
  type Message,
} from '@/services/math';
import { memoizeByObject } from '../memoize';
import type { Comparison, Model, Relation, Rule } from '../model/model';
import { compileExpr } from '../numeric/compileExpr';
import { createScope } from '../state/scope';
import { getKnown, type State } from '../state/state';
import { areAllKnown, compareSides, hasRoundedOperand, isActive, isSatisfied } from './comparisons';
import { describeDomain, isKnownInDomain } from './domains';

/** In descending order of how well the message names the cause. */
export const VIOLATION_KINDS = [
  'clash',
  'rule',
  'noRoot',
  'domain',
  'relation',
  'assumption',
] as const;

export interface Violation {
  readonly kind: (typeof VIOLATION_KINDS)[number];
  readonly message: Message;
  /** The quantities that conflict. */
  readonly symbols: readonly string[];
  readonly rule?: Rule;
}

/** Sides that are this close, relative to their size, differ by rounding alone. */
const RELATION_TOLERANCE = 1e-14;

const getCompiledSides = memoizeByObject(({ expr }: Relation, { angleUnit }: Model) =>
  expr.operands.map((side) => compileExpr(side, angleUnit))
);

/** The first constraint that the latest known value, that of `symbol`, violates. */
export function findViolation(state: State, symbol: string): Violation | null {
  const { rules, relations, assumption, quantities } = state.model;
  const isDecided = (comparison: Comparison): boolean =>
    comparison.symbols.includes(symbol) && areAllKnown(state, comparison);
  const rule = rules.find((candidate) => isDecided(candidate) && isRuleBroken(state, candidate));
  const isOutOfDomain = !isKnownInDomain(state, quantities[symbol]);

  // A rule about this value alone is more specific than its domain.
  if (rule && (!isOutOfDomain || rule.symbols.length === 1)) {
    return { kind: 'rule', message: rule.message, symbols: rule.symbols, rule };
  }
  if (isOutOfDomain) {
    return { kind: 'domain', message: describeDomain(state, symbol), symbols: [symbol] };
  }
  if (assumption && isDecided(assumption) && !isSatisfied(state, assumption)) {
    return createContradiction('assumption', assumption);
  }
  const relation = relations.find(
    (candidate) =>
      isDecided(candidate) && isActive(state, candidate) && isRelationBroken(state, candidate)
  );
  return relation ? createContradiction('relation', relation) : null;
}

/**
 * The rounded sides of a needle-thin triangle can tie in a strict inequality. Such a tie passes,
 * because a figure that is really degenerate has a quantity outside its domain.
 */
function isRuleBroken(state: State, rule: Rule): boolean {
  const operands = rule.symbols.map((symbol) => getKnown(state, symbol));
  if (rule.isForGivensOnly && operands.some(({ move }) => move !== null)) return false;
  const [operator] = rule.expr.operators;
  const sign = catchMathError(() => compareSides(state, rule));
  if (sign instanceof MathError || satisfiesOperator(sign, operator)) return false;
  const needsDistinctValues = operator === '≠' && rule.symbols.length > 1;
  return sign !== 0 || needsDistinctValues || !hasRoundedOperand(state, rule);
}

/** Plain doubles clear most relations. Error bounds tell a contradiction from cancellation. */
function isRelationBroken(state: State, relation: Relation): boolean {
  if (relation.compute) return false;
  const { values } = createScope(state, relation);
  const [left, right] = getCompiledSides(relation, state.model).map((evaluate) => evaluate(values));
  if (Math.abs(left - right) <= RELATION_TOLERANCE * Math.abs(left)) return false;
  const sign = catchMathError(() => compareSides(state, relation));
  return !(sign instanceof MathError) && sign !== 0;
}

function createContradiction(kind: Violation['kind'], { expr, symbols }: Comparison): Violation {
  return {
    kind,
    message: createMessage('planner.error.contradiction', { formula: expr }),
    symbols,
  };
}
