import {
  compute,
  createAngle,
  createNumber,
  PI,
  type Expr,
  type Message,
  type MessageKey,
  type UnitLabel,
  type Value,
} from '@/services/math';
import type { Step } from '../core';
import { isAngle, type Model, type Quantity, type Relation } from './model';
import { createEstimate, type Estimate } from './numeric/estimateExpr';

/** One value that a Move gives for its unknown. */
export interface Outcome {
  readonly value: Value;
  /** A bound on the absolute error of `value.double`. */
  readonly error: number;
  /** Deferred, because most outcomes are discarded. Outcomes share the steps they have in common. */
  readonly getSteps: () => readonly Step[];
}

/** The derivation of one unknown. Several outcomes fork the search. */
export interface Move {
  readonly symbol: string;
  readonly relations: readonly Relation[];
  readonly outcomes: readonly Outcome[];
  /** Why there is no outcome, and the working that shows it. */
  readonly explainFailure: () => { readonly message: Message; readonly steps: readonly Step[] };
  readonly noSolutionKey?: MessageKey;
}

export interface Known extends Outcome {
  /** Null for a given value. */
  readonly move: Move | null;
  /** The symbols of the known values that `move` used. */
  readonly sources: readonly string[];
}

/** A partly solved problem. Angles are in `model.angleUnit`. */
export interface State {
  readonly model: Model;
  /** PI itself, or the approximation that the settings ask for. */
  readonly pi: Value;
  readonly unitSymbol?: string;
  /** By symbol, in the order of derivation. */
  readonly knowns: ReadonlyMap<string, Known>;
}

/** The known values of some relations, by symbol, in the forms that evaluation and display need. */
export interface Scope {
  readonly values: Record<string, Value>;
  readonly estimates: Record<string, Estimate>;
  readonly substitutions: Record<string, Expr>;
}

export function createGiven(value: Value): Known {
  const { error } = createEstimate(value.double);
  return { value, error, getSteps: () => [], move: null, sources: [] };
}

export function addKnown(state: State, symbol: string, known: Known): State {
  return { ...state, knowns: new Map(state.knowns).set(symbol, known) };
}

export function getKnown({ knowns }: State, symbol: string): Known {
  const known = knowns.get(symbol);
  if (!known) throw new Error(`Quantity is not known: symbol=${symbol}`);
  return known;
}

export function createScope(
  state: State,
  { symbols, hasAngleFactor }: { symbols: readonly string[]; hasAngleFactor?: boolean }
): Scope {
  const { model, pi, knowns } = state;
  const scope: Scope = {
    values: { pi },
    estimates: { pi: createEstimate(pi.double) },
    substitutions: pi === PI ? {} : { pi: createNumber(pi) },
  };
  for (const symbol of symbols) {
    const known = knowns.get(symbol);
    if (!known) continue;
    const quantity = model.quantities[symbol];
    const value =
      hasAngleFactor && hasApproximatedPi(state, symbol)
        ? compute`${known.value} / pi * ${pi}`
        : known.value;
    scope.values[symbol] = value;
    scope.estimates[symbol] = { double: value.double, error: known.error };
    scope.substitutions[symbol] = displayValue(value, quantity, model);
  }
  return scope;
}

/** True for an angle such as π/3, whose π is approximated where it is a factor of a length. */
export function hasApproximatedPi({ model, pi, knowns }: State, symbol: string): boolean {
  if (pi === PI || model.angleUnit === 'deg' || !isAngle(model.quantities[symbol])) return false;
  return knowns.get(symbol)?.value.exact?.every(({ piPower }) => piPower === 1) ?? false;
}

export function displayValue(value: Value, quantity: Quantity, { angleUnit }: Model): Expr {
  return isAngle(quantity) ? createAngle(value, angleUnit) : createNumber(value);
}

export function getUnitLabel(
  { dimension }: Quantity,
  unitSymbol: string | undefined
): UnitLabel | undefined {
  return unitSymbol && dimension !== 0 ? { symbol: unitSymbol, power: dimension } : undefined;
}

/** Calls `create` on first use only, so that its result keeps one identity. */
export function deferCreation<Result>(create: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= create());
}
