import type { Message, MessageKey, Value } from '@/services/math';
import type { Step } from '../../core';
import type { Model, Relation } from '../model/model';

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

export function createGivenKnown(value: Value): Known {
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

/** `targets` and the symbols that they were derived from, in the order of derivation. */
export function listRequiredSymbols(state: State, targets: readonly string[]): string[] {
  const required = new Set(targets);
  // A Set also visits the elements that are added while it is iterated.
  for (const symbol of required) {
    getKnown(state, symbol).sources.forEach((source) => required.add(source));
  }
  return [...state.knowns.keys()].filter((symbol) => required.has(symbol));
}
