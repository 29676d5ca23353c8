import type { Expr, Message, Value } from '@/services/math';
import type { Answer } from './answers';
import type { GraphSpec } from './graphTypes';
import type { InputIssue } from './inputError';
import type { SolveRequest } from './solverTypes';

export interface Step {
  /** What the step does, and why. */
  readonly explanation: Message;
  /** The formula as a textbook states it, if `formula` is a rearrangement of it. */
  readonly premise?: Expr;
  /** The sentence between `premise` and `formula`. */
  readonly rearrangement?: Message;
  /** A formula in symbols, or the equation after the move. */
  readonly formula: Expr | null;
  /** The working with values put in. */
  readonly substituted: Expr | null;
  /** If set, `substituted` is a chain whose links after the first all evaluate to it. */
  readonly value: Value | null;
  /** The index of the only branch that this step belongs to. Absent if it belongs to all. */
  readonly branchIndex?: number;
}

interface FigureQuantity {
  /** The size to draw. An angle is in degrees, whatever the angle setting. */
  readonly size: number;
  /** The power of the length unit in `size`. */
  readonly dimension: number;
  /** The value for its label, without a length unit. */
  readonly display: Expr;
  readonly isGiven: boolean;
}

/** The quantities that are known, by input or answer key. A figure that is not fixed lacks some. */
export type FigureQuantities = Readonly<Record<string, FigureQuantity | undefined>>;

/** One solution of a problem that can have several, such as one of two triangles. */
export interface Branch {
  /** The main answers come first. */
  readonly answers: readonly Answer[];
  readonly figure?: FigureQuantities;
}

export type SolutionStatus = 'ok' | 'noSolution' | 'infinite' | 'invalid';

/** What a solver returns. `solve` completes it to a Solution. */
export interface Working {
  /** The default is `ok`. Any other status needs a `message`. */
  readonly status?: Exclude<SolutionStatus, 'invalid'>;
  readonly message?: Message;
  /** The statement of the problem. The default lists each input after its field's symbol. */
  readonly statement?: Expr;
  readonly steps: readonly Step[];
  readonly branches: readonly Branch[];
  readonly graph?: GraphSpec;
  /** Remarks under the answers, such as that π was taken as 3.14. */
  readonly notes?: readonly Message[];
}

export interface Solution {
  readonly status: SolutionStatus;
  /** Set unless the status is `ok`. For `invalid`, it is the message of the first issue. */
  readonly message: Message | null;
  /** Empty unless the status is `invalid`. */
  readonly issues: readonly InputIssue[];
  /** The same problem in the solver that an `invalid` message names. */
  readonly redirect: SolveRequest | null;
  readonly statement: Expr | null;
  readonly steps: readonly Step[];
  readonly branches: readonly Branch[];
  readonly graph: GraphSpec | null;
  readonly notes: readonly Message[];
}
