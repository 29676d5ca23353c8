import type { AngleUnit, Expr, Message } from '@/services/math';
import type { SolverId } from '../catalog/sections';
import type { Problem } from './problem';
import type { Working } from './solutionTypes';

/** A number, or canonical text for one such as "3√2". */
export type ScalarInput = number | string;

/** A scalar, an equation or a choice as text, or the scalars of a tuple or a list. */
export type InputValue = ScalarInput | readonly ScalarInput[];

export type Inputs = Readonly<Record<string, InputValue>>;

export type PiApproximation = 'exact' | '3.14' | '22/7';

/** The settings that change the mathematics. Those that change only the printing are PrintOptions. */
export interface MathSettings {
  readonly angleUnit: AngleUnit;
  readonly pi: PiApproximation;
}

interface FieldBase {
  /** The key in Inputs. It is stored in users' records, so it never changes. */
  readonly key: string;
  readonly label: Message;
  /** Shown after the label, and in the statement of the problem. */
  readonly symbol?: Expr;
  readonly isOptional?: boolean;
}

export interface NumberField extends FieldBase {
  /** An `angle` input is always in degrees; the screen converts from the angle setting. */
  readonly kind: 'number' | 'integer' | 'angle';
}

/** A fixed number of scalars: a point, a vector, a line or a circle. */
export interface TupleField extends FieldBase {
  readonly kind: 'tuple';
  /** The symbol of each scalar, such as x and y. */
  readonly components: readonly Expr[];
  /** How the components combine, such as Ax + By + C = 0. A point or a vector has none. */
  readonly template?: Expr;
  /** If set, the input may be the text of an equation instead, such as this one. */
  readonly equationExample?: string;
}

export interface ListField extends FieldBase {
  readonly kind: 'list';
  readonly itemKind: 'number' | 'integer';
  readonly minCount: number;
  readonly maxCount: number;
}

export interface ChoiceOption {
  readonly id: string;
  /** Shown if there is no `symbol`, and always spoken. */
  readonly label: Message;
  readonly symbol?: string;
}

export interface ChoiceField extends FieldBase {
  readonly kind: 'choice';
  readonly options: readonly ChoiceOption[];
}

interface TextField extends FieldBase {
  /** An `equation` is text with unknowns. A `lengthUnit` is the id of a unit of length. */
  readonly kind: 'equation' | 'lengthUnit';
}

export type Field = NumberField | TupleField | ListField | ChoiceField | TextField;

export interface Mode {
  /** Stored in users' records, so it never changes. */
  readonly id: string;
  readonly label: Message;
  readonly fields: readonly Field[];
  /** Shown above the fields of a solver that has no sketch, such as ax² + bx + c = 0. */
  readonly template?: Expr;
  /** Filled in by the Example button, and run by the contract test and the benchmark. */
  readonly example: Inputs;
}

export interface Method {
  readonly id: string;
  readonly label: Message;
}

/** What the `any` mode shows while the user types. */
export interface KnownsAnalysis {
  /** The empty fields whose values already follow. */
  readonly derivedKeys: readonly string[];
  /** The fields of which any single one would fix the whole figure. */
  readonly completingKeys: readonly string[];
  readonly isComplete: boolean;
}

export interface Solver {
  readonly id: SolverId;
  /** The first is the default. `any` or `text` comes second. */
  readonly modes: readonly Mode[];
  /** The first is the default. */
  readonly methods?: readonly Method[];
  /** Writes 5/2 as 2.5 unless the user typed a fraction, as is usual for measurements. */
  readonly prefersDecimals?: boolean;
  /** Throws InputError to refuse the problem. */
  readonly solveProblem: (problem: Problem) => Working;
  readonly analyzeKnowns?: (knownKeys: readonly string[]) => KnownsAnalysis;
}

/** Everything that identifies a problem. It is what routes carry and records store. */
export interface SolveRequest {
  readonly solverId: SolverId;
  readonly mode: string;
  readonly method: string | null;
  readonly inputs: Inputs;
}
