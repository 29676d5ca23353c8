import {
  areValuesEqual,
  computeRoot,
  convertToExpr,
  createChain,
  createInexactValue,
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
  type RelationExpr,
  type Value,
} from '@/services/math';
import { createStep, type ComputedStep, type Step } from '../core';
import type { QuadraticForm } from './algebra/quadraticForm';
import { computeWorking, getComputeOptions } from './directSteps';
import { confirmExactRoot } from './numeric/confirmExactRoot';
import { createSearchGrid } from './numeric/createSearchGrid';
import { findRoots } from './numeric/findRoots';
import { displayValue, type State } from './state';

/** The roots of an equation in one unknown. `steps` precede the steps of each root. */
interface EquationRoots {
  readonly steps: readonly Step[];
  readonly roots: readonly { readonly value: Value; readonly steps: readonly Step[] }[];
}

export function solveQuadraticForm(
  state: State,
  symbol: string,
  { coefficients: [a, b, c], exponent, isSquared, isCollected }: QuadraticForm
): EquationRoots {
  const unknown = createSymbol(symbol);
  const power = exponent === 1 ? unknown : createPower(unknown, exponent);
  const { unit } = exponent === 1 ? getComputeOptions(state, symbol) : {};
  const takeRoot = (value: Value, steps: readonly Step[]): EquationRoots['roots'] => {
    if (exponent === 1) return [{ value, steps }];
    if (getSign(value) < 0) return [];
    const degree = exponent === 2 ? undefined : convertToExpr(exponent);
    const root: Expr = { kind: 'root', radicand: convertToExpr(value), degree };
    const step = createRootStep(state, symbol, [root], computeRoot(value, exponent));
    return [{ value: step.value, steps: [...steps, step] }];
  };

  if (isZero(a)) {
    const constant = negateValue(c);
    const value = divideValues(constant, b);
    const key = isSquared ? 'planner.step.squareAndIsolate' : 'planner.step.isolate';
    const explanation = createMessage(key, { symbol: power });
    const step = areValuesEqual(b, ONE)
      ? createStep(explanation, null, createChain([power, value], unit))
      : createStep(
          explanation,
          isCollected ? null : formula`${b} ${power} = ${constant}`,
          createChain([power, formula`${constant} / ${b}`, value], unit)
        );
    return { steps: [step], roots: takeRoot(value, []) };
  }

  const polynomial = createLinearCombination([
    [a, createPower(unknown, 2 * exponent)],
    [b, power],
    [c],
  ]);
  const collectKey = isSquared ? 'planner.step.squareAndCollect' : 'planner.step.collect';
  // The formulas in symbols are not shown, because a, b and c may name sides of the figure.
  const discriminantStep = computeWorking(
    createMessage('planner.step.discriminant', { symbol: power }),
    formula`Delta = b^2 - 4 a c`,
    { a, b, c }
  );
  const variants = [
    ['planner.step.quadraticPlus', formula`${power} = (p + sqrt(Delta)) / (2 a)`],
    ['planner.step.quadraticMinus', formula`${power} = (p - sqrt(Delta)) / (2 a)`],
  ] as const;
  const substitutions = { a, p: negateValue(b), Delta: discriminantStep.value };
  return {
    steps: [
      createStep(createMessage(collectKey), createRelation(polynomial, '=', 0)),
      discriminantStep,
    ],
    roots: variants.slice(0, getSign(discriminantStep.value) + 1).flatMap(([key, rootFormula]) => {
      const step = computeWorking(createMessage(key), rootFormula, substitutions, { unit });
      return takeRoot(step.value, [step]);
    }),
  };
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
    const value = confirmExactRoot(createInexactValue(double), equation, quantity, angleUnit);
    const key = value.exact ? 'planner.step.numericExact' : 'planner.step.numeric';
    const step = { ...createRootStep(state, symbol, [], value), explanation: createMessage(key) };
    return { value, steps: [step] };
  });
  return { steps: [], roots };
}

function createRootStep(
  state: State,
  symbol: string,
  working: readonly Expr[],
  value: Value
): ComputedStep {
  const result = displayValue(value, state.model.quantities[symbol], state.model);
  const { unit } = getComputeOptions(state, symbol);
  return {
    explanation: createMessage('planner.step.takeRoot'),
    formula: null,
    substituted: createChain([createSymbol(symbol), ...working, result], unit),
    value,
  };
}
