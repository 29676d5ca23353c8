import { createMessage, formula, MathError, multiplyValues, ONE } from '@/services/math';
import {
  createPolynomial,
  createTerm,
  expandDifference,
  removeZeroTerms,
  type Polynomial,
} from '@/services/math/polynomial';
import { computeStep, createStep, type Derivation } from '../../core';
import { createEquation, type Relation } from '../moves/relation';
import { createRewriting } from '../moves/rewriting';
import type { Point } from '../shared/axes';
import { createSymbolMessage } from '../shared/symbolMessage';
import { solveByElimination } from '../system/eliminationMethod';
import { createSystemExpr } from '../system/system';

/** ax² + bx + c through three `points` with different x. For collinear points, a is 0. */
export function deriveRuleThroughPoints(points: readonly Point[]): Derivation<Polynomial> {
  const conditions = points.map(createPointCondition);
  const [first, ...others] = conditions;
  const differences = others.map(({ sides }) =>
    createEquation(
      expandDifference(sides[0], first.sides[0]),
      expandDifference(sides[1], first.sides[1])
    )
  );
  const { result, steps } = solveByElimination({
    equations: differences.map(createRewriting),
    axes: ['a', 'b'],
  });
  // Distinct x values give one solution, unless their magnitudes exceed the precision of a double.
  if (result.kind !== 'unique') throw new MathError('overflow');

  const [a, b] = result.point;
  const [x, y] = points[0];
  const constantStep = computeStep(
    createSymbolMessage('equations.parabola.findConstant', ['a', 'b', 'c', 'A']),
    formula`c = y_A - a x_A^2 - b x_A`,
    { a, b, x_A: x, y_A: y }
  );
  return {
    result: createPolynomial('x', [a, b, constantStep.value]),
    steps: [
      createStep(
        createMessage('equations.parabola.threeConditions', {
          pattern: formula`a x^2 + b x + c = y`,
        }),
        createSystemExpr(conditions)
      ),
      createStep(
        createSymbolMessage('equations.parabola.eliminateConstant', ['c']),
        createSystemExpr(differences)
      ),
      ...steps,
      constantStep,
    ],
  };
}

/** The equation in a, b and c which says that the parabola passes through the point. */
function createPointCondition([x, y]: Point): Relation {
  const left = [createTerm(multiplyValues(x, x), 'a'), createTerm(x, 'b'), createTerm(ONE, 'c')];
  return createEquation(removeZeroTerms(left), removeZeroTerms([createTerm(y)]));
}
