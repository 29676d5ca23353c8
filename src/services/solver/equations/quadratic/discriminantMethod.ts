import {
  createChain,
  createList,
  createMessage,
  createRelation,
  createSymbol,
  formula,
  getSign,
  isZero,
  type Expr,
  type MessageKey,
  type Operand,
  type RelationExpr,
  type Value,
} from '@/services/math';
import { computeStep, createStep, type ComputedStep, type Derivation, type Step } from '../../core';
import { prependSteps } from '../moves/rewriting';
import { scaleToWholeNumbers } from '../moves/scaling';
import { simplifyRelation } from '../moves/simplification';
import { startRewriting } from '../moves/termArithmetic';
import { createRootSymbol } from '../shared/roots';
import { avoidLetter } from './avoidLetter';
import type { GivenQuadratic } from './givenQuadratic';
import { createQuadratic, estimateDoubleRoot, type Quadratic } from './quadratic';
import { moveToStandardForm } from './standardForm';

/** Below this ratio of |4ac| to b², subtracting a rounded √Δ from |b| loses three digits or more. */
const CANCELLATION_RATIO = 1e-3;

/** Multiplies out an equation of degree 2 and solves it. The roots are ascending and distinct. */
export function deriveQuadraticRoots(equation: RelationExpr, unknown: string): Derivation<Value[]> {
  const standardForm = moveToStandardForm(simplifyRelation(startRewriting(equation)));
  const { result, steps } = scaleToWholeNumbers(standardForm);
  return prependSteps(steps, solveByDiscriminant(createQuadratic(result.sides[0], unknown)));
}

export function solveByDiscriminant(quadratic: Quadratic): Derivation<Value[]> {
  return prependSteps(deriveDiscriminant(quadratic), deriveRoots(quadratic));
}

/** For another method that cannot go on. The sentence `reasonKey` says why. */
export function fallBackToDiscriminant(
  { standardForm, quadratic }: GivenQuadratic,
  reasonKey: MessageKey
): Derivation<Value[]> {
  const notice = createStep(createMessage(reasonKey));
  return prependSteps([...standardForm.steps, notice], solveByDiscriminant(quadratic));
}

export function deriveDiscriminant(quadratic: Quadratic): Step[] {
  const { a, b, c, unknown } = quadratic;
  return [
    createCoefficientsStep([a, b, c], unknown),
    applyFormula(quadratic, 'equations.discriminant.compute', formula`Delta`, formula`b^2 - 4 a c`),
  ];
}

/** `letter` occurs in the equation, and the names of the coefficients must avoid it. */
export function createCoefficientsStep([a, b, c]: readonly Operand[], letter: string): Step {
  const coefficients = Object.entries({ a, b, c }).map(([name, coefficient]) =>
    createRelation(avoidLetter(createSymbol(name), letter), '=', coefficient)
  );
  return createStep(
    createMessage('equations.discriminant.coefficients'),
    createList('plain', coefficients)
  );
}

/** The step `symbol = rule`, where `rule` is written in a, b, c and Delta. */
export function applyFormula(
  { a, b, c, discriminant, unknown }: Quadratic,
  explanationKey: MessageKey,
  symbol: Expr,
  rule: Expr
): ComputedStep {
  const step = computeStep(
    createMessage(explanationKey),
    createRelation(symbol, '=', avoidLetter(rule, unknown)),
    { a, b, c, A: a, B: b, C: c, Delta: discriminant }
  );
  const wouldShowNegativeZero =
    rule.kind === 'quotient' && rule.numerator.kind === 'negation' && isZero(step.value);
  return wouldShowNegativeZero ? { ...step, substituted: createChain([symbol, step.value]) } : step;
}

function deriveRoots(quadratic: Quadratic): Derivation<Value[]> {
  const sign = getSign(quadratic.discriminant);
  if (sign < 0) {
    const step = createStep(createMessage('equations.discriminant.negative'), formula`Delta < 0`);
    return { result: [], steps: [step] };
  }
  if (sign === 0) {
    const unknown = createSymbol(quadratic.unknown);
    const step = applyFormula(
      quadratic,
      'equations.discriminant.zero',
      unknown,
      formula`(-b) / (2 a)`
    );
    const isCertain = quadratic.discriminant.exact !== null;
    return { result: [isCertain ? step.value : estimateDoubleRoot(quadratic)], steps: [step] };
  }
  const steps = [deriveSimpleRoot(quadratic, 0), deriveSimpleRoot(quadratic, 1)];
  return { result: steps.map((step) => step.value), steps };
}

/** The smaller of two roots for `index` 0, and the larger for 1. */
function deriveSimpleRoot(quadratic: Quadratic, index: 0 | 1): ComputedStep {
  const { a, b, c, unknown } = quadratic;
  const symbol = createRootSymbol(unknown, index, 2);
  const addsRoot = getSign(a) > 0 ? index === 1 : index === 0;
  const explanationKey =
    index === 0 ? 'equations.discriminant.firstRoot' : 'equations.discriminant.secondRoot';
  const step = applyFormula(quadratic, explanationKey, symbol, selectRootRule(b, addsRoot));

  const isDifference = getSign(b) === (addsRoot ? 1 : -1);
  const areTermsClose = Math.abs(4 * a.double * c.double) < CANCELLATION_RATIO * b.double ** 2;
  if (step.value.exact !== null || !isDifference || !areTermsClose) return step;
  const stableRule = addsRoot
    ? formula`2 c / (-b - sqrt(Delta))`
    : formula`2 c / (-b + sqrt(Delta))`;
  return applyFormula(quadratic, 'equations.discriminant.stableRoot', symbol, stableRule);
}

function selectRootRule(b: Value, addsRoot: boolean): Expr {
  if (isZero(b)) return addsRoot ? formula`sqrt(Delta) / (2 a)` : formula`(-sqrt(Delta)) / (2 a)`;
  return addsRoot ? formula`(-b + sqrt(Delta)) / (2 a)` : formula`(-b - sqrt(Delta)) / (2 a)`;
}
