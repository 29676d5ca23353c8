import {
  areValuesEqual,
  computeRoot,
  convertToExpr,
  createChain,
  createLinearCombination,
  createMessage,
  createPower,
  createRelation,
  createSymbol,
  divideValues,
  formula,
  getSign,
  isZero,
  negateValue,
  ONE,
  type Expr,
  type MessageKey,
  type RelationExpr,
  type UnitLabel,
  type Value,
} from '@/services/math';
import { computeWorking, createStep, type ComputedStep, type Step } from '../../core';
import type { QuadraticForm } from '../algebra/quadraticForm';
import { boundRoot } from '../numeric/boundRoot';
import { confirmExactRoot } from '../numeric/confirmExactRoot';
import { createSearchGrid } from '../numeric/createSearchGrid';
import { findRoots } from '../numeric/findRoots';
import { getComputeOptions } from '../presentation/stepParts';
import { displayValue } from '../state/display';
import type { State } from '../state/state';

/** The roots of an equation in one unknown. `steps` precede the steps of each root. */
interface EquationRoots {
  readonly steps: readonly Step[];
  readonly roots: readonly { readonly value: Value; readonly steps: readonly Step[] }[];
}

/** A root below this share of the sum of both roots has lost three digits or more to cancellation. */
const CANCELLATION_SHARE = 1e-3;

/** Solves `form` for the power of `symbol` that it is written in, and then takes the root. */
export function solveQuadraticForm(
  state: State,
  symbol: string,
  form: QuadraticForm
): EquationRoots {
  const { exponent, coefficients } = form;
  const unknown = createSymbol(symbol);
  const solveFor = isZero(coefficients[0]) ? solveLinear : solveQuadratic;
  if (exponent === 1) return solveFor(unknown, form, getComputeOptions(state, symbol).unit);

  const { steps, roots: powers } = solveFor(createPower(unknown, exponent), form);
  const degree = exponent === 2 ? undefined : convertToExpr(exponent);
  const roots = powers
    .filter(({ value }) => getSign(value) >= 0)
    .map((power) => {
      const value = computeRoot(power.value, exponent);
      const root: Expr = { kind: 'root', radicand: convertToExpr(power.value), degree };
      const step = createResultStep(state, 'planner.step.takeRoot', symbol, value, [root]);
      return { value, steps: [...power.steps, step] };
    });
  return { steps, roots };
}

function solveLinear(
  subject: Expr,
  { coefficients: [, b, c], isSquared, isCollected }: QuadraticForm,
  unit?: UnitLabel
): EquationRoots {
  const constant = negateValue(c);
  const value = divideValues(constant, b);
  const key = isSquared ? 'planner.step.squareAndIsolate' : 'planner.step.isolate';
  const explanation = createMessage(key, { symbol: subject });
  const step = areValuesEqual(b, ONE)
    ? createStep(explanation, null, createChain([subject, value], unit))
    : createStep(
        explanation,
        isCollected ? null : formula`${b} ${subject} = ${constant}`,
        createChain([subject, formula`${constant} / ${b}`, value], unit)
      );
  return { steps: [step], roots: [{ value, steps: [] }] };
}

/** The formulas in symbols are not shown, because a, b and c may name sides of the figure. */
function solveQuadratic(
  subject: Expr,
  { coefficients: [a, b, c], exponent, isSquared }: QuadraticForm,
  unit?: UnitLabel
): EquationRoots {
  const square = createPower(subject.kind === 'power' ? subject.base : subject, 2 * exponent);
  const collectStep = createStep(
    createMessage(isSquared ? 'planner.step.squareAndCollect' : 'planner.step.collect'),
    createRelation(createLinearCombination([[a, square], [b, subject], [c]]), '=', 0)
  );
  const discriminantStep = computeWorking(
    createMessage('planner.step.discriminant', { symbol: subject }),
    formula`Delta = b^2 - 4 a c`,
    { a, b, c }
  );
  const substitutions = { a, p: negateValue(b), c, Delta: discriminantStep.value };
  const applyFormula = (key: MessageKey, expr: Expr): ComputedStep =>
    computeWorking(createMessage(key), createRelation(subject, '=', expr), substitutions, { unit });
  const [plus, minus] = [formula`p + sqrt(Delta)`, formula`p - sqrt(Delta)`];
  const variants = [
    { key: 'planner.step.quadraticPlus', numerator: plus, conjugate: minus },
    { key: 'planner.step.quadraticMinus', numerator: minus, conjugate: plus },
  ] as const;
  const rootCount = getSign(discriminantStep.value) + 1;
  const roots = variants.slice(0, rootCount).map(({ key, numerator, conjugate }) => {
    let step = applyFormula(key, formula`${numerator} / (2 a)`);
    const { exact, double } = step.value;
    if (exact === null && Math.abs(double) < CANCELLATION_SHARE * Math.abs(b.double / a.double)) {
      step = applyFormula('equations.discriminant.stableRoot', formula`2 c / ${conjugate}`);
    }
    return { value: step.value, steps: [step] };
  });
  return { steps: [collectStep, discriminantStep], roots };
}

/** Null if `equation` is an identity. */
export function solveNumerically(
  state: State,
  symbol: string,
  equation: RelationExpr
): EquationRoots | null {
  const { quantities, angleUnit } = state.model;
  const quantity = quantities[symbol];
  const doubles = findRoots(equation, symbol, createSearchGrid(quantity, state), angleUnit);
  if (doubles === null) return null;
  const roots = doubles.map((double) => {
    const root = boundRoot(double, equation, symbol, angleUnit);
    const value = confirmExactRoot(root, equation, quantity, angleUnit);
    const key = value.exact ? 'planner.step.numericExact' : 'planner.step.numeric';
    return { value, steps: [createResultStep(state, key, symbol, value)] };
  });
  return { steps: [], roots };
}

function createResultStep(
  state: State,
  explanationKey: MessageKey,
  symbol: string,
  value: Value,
  working: readonly Expr[] = []
): Step {
  const result = displayValue(value, state.model.quantities[symbol], state.model);
  const { unit } = getComputeOptions(state, symbol);
  return {
    explanation: createMessage(explanationKey),
    formula: null,
    substituted: createChain([createSymbol(symbol), ...working, result], unit),
    value,
  };
}
