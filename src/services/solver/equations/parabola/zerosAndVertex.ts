import {
  compute,
  createChain,
  createList,
  createMessage,
  createRelation,
  createSymbol,
  formula,
  type Expr,
  type MessageKey,
  type Value,
} from '@/services/math';
import { convertTermsToExpr, isConstantTerm, type Sum } from '@/services/math/polynomial';
import { createStep, type Derivation, type Step } from '../../core';
import { prependSteps } from '../moves/rewriting';
import { avoidLetter } from '../quadratic/avoidLetter';
import {
  applyFormula,
  deriveDiscriminant,
  solveByDiscriminant,
} from '../quadratic/discriminantMethod';
import { VERTEX_SYMBOL } from '../quadratic/parabolaParts';
import { computeVertex, type Quadratic } from '../quadratic/quadratic';
import { findProductZeros } from '../quadratic/zeroProduct';
import type { Point } from '../shared/axes';
import { createFactoredForm, createVertexForm, isVertexForm } from './parabolaForms';

/** In doubles, b² − 4ac cancels if the vertex is far from the y-axis. Its equal −4aq does not. */
export function refineDiscriminant(quadratic: Quadratic, givenRule: Sum): Quadratic {
  const { a, discriminant, unknown } = quadratic;
  if (discriminant.exact !== null || !isVertexForm(givenRule, unknown)) return quadratic;
  const q = convertTermsToExpr(givenRule.filter(isConstantTerm));
  return { ...quadratic, discriminant: compute`-4 ${a} ${q}` };
}

/**
 * A `givenRule` in factored form shows its zeros. Any other leads to that form through the
 * discriminant. `y` is the letter of the function's values.
 */
export function deriveZeros(quadratic: Quadratic, givenRule: Sum, y: string): Derivation<Value[]> {
  const { a, unknown } = quadratic;
  const productZeros = findProductZeros(givenRule, unknown);
  if (productZeros !== null) {
    const step = createStep(
      createMessage('equations.parabola.zerosFromFactors'),
      createRelation(convertTermsToExpr(givenRule), '=', 0)
    );
    return prependSteps([...deriveDiscriminant(quadratic), step], productZeros);
  }
  const { result: roots, steps } = solveByDiscriminant(quadratic);
  if (roots.length === 0) return { result: roots, steps };
  const [x, x0, x1, x2] = ['', '0', '1', '2'].map((subscript) => createSymbol(unknown + subscript));
  const factor = avoidLetter(formula`a`, unknown);
  const pattern =
    roots.length === 2
      ? formula`${factor} (${x} - ${x1}) (${x} - ${x2})`
      : formula`${factor} (${x} - ${x0})^2`;
  const form = createFactoredForm(a, roots, unknown);
  const step = createFormStep('equations.parabola.factoredForm', pattern, form, y);
  return { result: roots, steps: [...steps, step] };
}

/** A `givenRule` in vertex form shows its vertex. Any other leads to that form through p and q. */
export function deriveVertex(quadratic: Quadratic, givenRule: Sum, y: string): Derivation<Point> {
  const { a, unknown } = quadratic;
  const vertex = computeVertex(quadratic);
  const [factor, p, q] = ['a', 'p', 'q'].map((name) => avoidLetter(createSymbol(name), unknown));
  const pattern = formula`${factor} (${createSymbol(unknown)} - ${p})^2 + ${q}`;
  if (isVertexForm(givenRule, unknown)) {
    const step = createStep(
      createMessage('equations.parabola.readVertex', { pattern }),
      createChain([VERTEX_SYMBOL, createList('point', [p, q]), createList('point', vertex)])
    );
    return { result: vertex, steps: [step] };
  }
  const steps = [
    applyFormula(quadratic, 'equations.parabola.vertexX', p, formula`(-b) / (2 a)`),
    applyFormula(quadratic, 'equations.parabola.vertexY', q, formula`(-Delta) / (4 a)`),
    createFormStep(
      'equations.parabola.vertexForm',
      pattern,
      createVertexForm(a, vertex, unknown),
      y
    ),
  ];
  return { result: vertex, steps };
}

function createFormStep(explanationKey: MessageKey, pattern: Expr, form: Sum, y: string): Step {
  return createStep(
    createMessage(explanationKey),
    createRelation(createSymbol(y), '=', pattern),
    createRelation(createSymbol(y), '=', convertTermsToExpr(form))
  );
}
