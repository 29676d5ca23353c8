import type { Expr, Value } from '@/services/math';
import type { TypedNumber } from '@/services/math/reader/readText';
import type { Entry } from './readFields';
import type { Inputs, MathSettings, Mode } from './solverTypes';

/** A request whose inputs have all been read. The functions below return them by field key. */
export interface Problem {
  readonly mode: Mode;
  /** Null if the solver has no methods. */
  readonly method: string | null;
  readonly settings: MathSettings;
  /** The inputs as given, to hand on in a redirect. */
  readonly inputs: Inputs;
  readonly entries: ReadonlyMap<string, Entry>;
}

/** False for an optional field that was left empty. */
export function hasInput(problem: Problem, key: string): boolean {
  return problem.entries.has(key);
}

/** True if a line or a circle was typed as an equation instead of as numbers. */
export function isEquationInput(problem: Problem, key: string): boolean {
  return problem.entries.get(key)?.kind === 'equation';
}

/** An angle is in degrees. */
export function getNumberInput(problem: Problem, key: string): Value {
  return getTypedNumberInput(problem, key).value;
}

export function getTypedNumberInput(problem: Problem, key: string): TypedNumber {
  return getEntry(problem, key, 'number').number;
}

/** The values of a tuple or a list. */
export function getNumbersInput(problem: Problem, key: string): Value[] {
  return getEntry(problem, key, 'numbers').numbers.map((number) => number.value);
}

export function getEquationInput(problem: Problem, key: string): Expr {
  return getEntry(problem, key, 'equation').expr;
}

/** The id of the chosen option or length unit. */
export function getChoiceInput(problem: Problem, key: string): string {
  return getEntry(problem, key, 'choice').id;
}

function getEntry<Kind extends Entry['kind']>(
  problem: Problem,
  key: string,
  kind: Kind
): Extract<Entry, { kind: Kind }> {
  const entry = problem.entries.get(key);
  if (entry?.kind !== kind)
    throw new Error(
      `Input has the wrong kind: key=${key}, expected=${kind}, actual=${entry?.kind}`
    );
  return entry as Extract<Entry, { kind: Kind }>;
}
