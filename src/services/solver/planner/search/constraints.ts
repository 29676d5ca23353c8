import {
  compareValues,
  createMessage,
  evaluateExpr,
  getInteger,
  getSign,
  MathError,
  satisfiesOperator,
  type Message,
  type Sign,
  type Value,
} from '@/services/math';
import { catchMathError } from '../catchMathError';
import { memoizeByObject } from '../memoize';
import {
  createConstantAngle,
  type Comparison,
  type Model,
  type Quantity,
  type Relation,
  type Rule,
} from '../model';
import { compileExpr } from '../numeric/compileExpr';
import { createAssignment, createScope, getKnown, type Known, type State } from '../state';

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

const RELATION_TOLERANCE = 1e-9;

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

/** False while the condition of `relation` is undecided, as the equality of rounded sides is. */
export function isActive(state: State, { condition }: Relation): boolean {
  if (condition === null) return true;
  if (!areAllKnown(state, condition)) return false;
  const equatesQuantities = condition.expr.operators[0] === '=' && condition.symbols.length > 1;
  if (equatesQuantities && hasRoundedOperand(state, condition)) return false;
  return isSatisfied(state, condition);
}

/** Whether a derived `value` is possible for `quantity`. */
export function isInDomain(value: Value, quantity: Quantity, model: Model): boolean {
  const { domain, canVanish } = quantity;
  if (domain === 'real') return true;
  if (getSign(value) < (canVanish ? 0 : 1)) return false;
  if (domain === 'count') return getInteger(value) !== null;
  return compareToMaximum(value, quantity, model) < 0;
}

function areAllKnown({ knowns }: State, { symbols }: Comparison): boolean {
  return symbols.every((symbol) => knowns.has(symbol));
}

/** Only an angle has a maximum. */
function compareToMaximum(value: Value, { maxDegrees }: Quantity, { angleUnit }: Model): Sign {
  if (maxDegrees === undefined) return -1;
  return compareValues(value, createConstantAngle(maxDegrees, angleUnit).value);
}

/**
 * A rounded angle may tie with its maximum, for the reason given at `isRuleBroken`. A full turn may
 * not, because no other quantity leaves its domain there.
 */
function isKnownInDomain(state: State, quantity: Quantity): boolean {
  const { model } = state;
  const known = getKnown(state, quantity.symbol);
  if (known.move === null) return isInDomain(known.value, { ...quantity, canVanish: false }, model);
  if (isInDomain(known.value, quantity, model)) return true;
  const canTie = isRounded(known) && quantity.maxDegrees !== 360;
  return canTie && compareToMaximum(known.value, quantity, model) === 0;
}

function describeDomain(state: State, symbol: string): Message {
  const { model } = state;
  const { domain, maxDegrees, failureKey } = model.quantities[symbol];
  const known = getKnown(state, symbol);
  const { value, move } = known;
  if (move && failureKey) return createMessage(failureKey);
  const result = createAssignment(state, symbol, value);
  if (maxDegrees !== undefined) {
    const [min, max] = [0, maxDegrees].map((degrees) =>
      createConstantAngle(degrees, model.angleUnit)
    );
    return move
      ? createMessage('planner.error.derivedAngle', { result, min, max })
      : createMessage('planner.error.angle', { min, max });
  }
  if (!move) {
    return createMessage(domain === 'count' ? 'planner.error.count' : 'planner.error.positive');
  }
  if (domain === 'count') return createMessage('planner.error.derivedCount', { result });
  return isRounded(known) && value.double === 0
    ? createMessage('planner.error.tooThin', { result })
    : createMessage('planner.error.derivedPositive', { result });
}

function compareSides(state: State, comparison: Comparison): Sign {
  const { values } = createScope(state, comparison);
  const [left, right] = comparison.expr.operands.map((side) =>
    evaluateExpr(side, values, state.model.angleUnit)
  );
  return compareValues(left, right);
}

function isSatisfied(state: State, comparison: Comparison): boolean {
  return satisfiesOperator(compareSides(state, comparison), comparison.expr.operators[0]);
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

function hasRoundedOperand(state: State, { symbols }: Comparison): boolean {
  return symbols.some((symbol) => isRounded(getKnown(state, symbol)));
}

function isRounded({ value, move }: Known): boolean {
  return move !== null && value.exact === null;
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
