import { getChildren, getInteger, mapChildren, type Expr } from '@/services/math';
import { getStepLines, type Step } from '@/services/solver/core';
import { assertProperty } from '../fault';
import { evaluateBall, findSign, subtractBalls, widenBall, type BallBindings } from './ball';
import { ANSWER_TOLERANCE } from './bindings';

/** Throws Fault if two numeric links of a chain in `steps` certainly differ. */
export function verifySteps(steps: readonly Step[]): void {
  for (const step of steps) {
    for (const line of getStepLines(step)) {
      const bindings: BallBindings = {};
      const links = line.kind === 'chain' ? line.links.filter((link) => !containsCall(link)) : [];
      const values = links.map((link) => evaluateBall(bindNumbers(link, bindings), bindings));
      const agrees = values.every(
        (value) => !findSign(subtractBalls(value, values[values.length - 1]))
      );
      assertProperty(agrees, `Working differs from its result in ${step.explanation.key}`);
    }
  }
}

/** A call's argument may be in either angle unit. */
function containsCall(expr: Expr): boolean {
  return expr.kind === 'call' || getChildren(expr).some(containsCall);
}

/** Replaces each number with a new symbol, bound with the tolerance of a computed value. */
function bindNumbers(expr: Expr, bindings: BallBindings): Expr {
  if (expr.kind !== 'number') return mapChildren(expr, (child) => bindNumbers(child, bindings));
  if (getInteger(expr.value) !== null) return expr;
  const name = `#${Object.keys(bindings).length}`;
  const { double, error } = expr.value;
  // A rounded 0 has no size for the tolerance to be relative to.
  const radius = double === 0 ? Math.min(error, ANSWER_TOLERANCE) : 0;
  bindings[name] = widenBall(double, radius, ANSWER_TOLERANCE);
  return { kind: 'symbol', name };
}
