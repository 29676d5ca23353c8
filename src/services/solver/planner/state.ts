import {
  createAngle,
  createChain,
  createNumber,
  createSymbol,
  createWeightedTerm,
  divideValues,
  evaluateExpr,
  PI,
  setNumberStyle,
  substituteSymbols,
  type Expr,
  type Message,
  type MessageKey,
  type UnitLabel,
  type Value,
} from '@/services/math';
import type { Step } from '../core';
import { isAngle, type Model, type Quantity, type Relation } from './model';

/** The sine or the cosine of the rounded angle `symbol`. It keeps later results exact. */
export interface ExactRatio {
  readonly name: 'sin' | 'cos';
  readonly symbol: string;
  readonly value: Value;
  /** Empty for the ratio from which the angle was found. */
  readonly getSteps: () => readonly Step[];
}

/** One value that a Move gives for its unknown. */
export interface Outcome {
  readonly value: Value;
  /** Deferred, because most outcomes are discarded. Outcomes share the steps they have in common. */
  readonly getSteps: () => readonly Step[];
  /** Set for a rounded angle that was found from an exact sine or cosine. */
  readonly getRatios?: () => readonly ExactRatio[];
}

/** Why a Move has no outcome, and the working that shows it. */
export interface FailureExplanation {
  readonly message: Message;
  readonly steps: readonly Step[];
}

/** The derivation of one unknown. Several outcomes fork the search. */
export interface Move {
  readonly symbol: string;
  readonly relations: readonly Relation[];
  readonly outcomes: readonly Outcome[];
  readonly explainFailure: () => FailureExplanation;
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
  readonly substitutions: Record<string, Expr>;
}

export function createGiven(value: Value): Known {
  return { value, getSteps: () => [], move: null, sources: [] };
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
    substitutions: pi === PI ? {} : { pi: createNumber(pi) },
  };
  for (const symbol of symbols) {
    const known = knowns.get(symbol);
    if (!known) continue;
    const display =
      hasAngleFactor && hasApproximatedPi(state, symbol)
        ? replacePi(known.value, pi)
        : displayValue(known.value, model.quantities[symbol], model);
    const value = display.kind === 'number' ? display.value : evaluateExpr(display);
    scope.values[symbol] = value;
    scope.substitutions[symbol] = display;
  }
  return scope;
}

/** True for an angle such as π/3, whose π is approximated where it is a factor of a length. */
export function hasApproximatedPi({ model, pi, knowns }: State, symbol: string): boolean {
  if (pi === PI || model.angleUnit === 'deg' || !isAngle(model.quantities[symbol])) return false;
  return knowns.get(symbol)?.value.exact?.every(({ piPower }) => piPower === 1) ?? false;
}

/** π/3 becomes (1/3)·3.14, which the working multiplies out in one line. */
function replacePi(radians: Value, pi: Value): Expr {
  const multiple = setNumberStyle(divideValues(radians, PI), 'fraction');
  return substituteSymbols(createWeightedTerm([multiple, createSymbol('pi')]), { pi });
}

export function displayValue(value: Value, quantity: Quantity, { angleUnit }: Model): Expr {
  return isAngle(quantity) ? createAngle(value, angleUnit) : createNumber(value);
}

/** `symbol = value`, for a sentence. */
export function createAssignment({ model }: State, symbol: string, value: Value): Expr {
  return createChain([createSymbol(symbol), displayValue(value, model.quantities[symbol], model)]);
}

export function getUnitLabel(
  { dimension }: Quantity,
  unitSymbol: string | undefined
): UnitLabel | undefined {
  return unitSymbol && dimension !== 0 ? { symbol: unitSymbol, power: dimension } : undefined;
}
