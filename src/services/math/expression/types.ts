import type { Message } from '../message';
import type { Value } from '../number/value';

export type FunctionName = 'sin' | 'cos' | 'tan' | 'cot' | 'arcsin' | 'arccos' | 'arctan' | 'log';

export type ComparisonOperator = '=' | '<' | '≤' | '>' | '≥';

export type RelationOperator = ComparisonOperator | '≠' | '≈' | '∈' | '∉' | '∥' | '⊥' | '⇒' | ':';

export interface NumberExpr {
  readonly kind: 'number';
  readonly value: Value;
  /** The digits as typed, with a dot as the decimal mark. They are printed without rounding. */
  readonly literal?: string;
  /** Put in for a symbol: printed tinted, and in brackets if negative. */
  readonly isSubstituted?: boolean;
  readonly hasDegreeSign?: boolean;
}

/**
 * `name` also gives the appearance: `alpha` is α, `Delta` is Δ, `a1` is a₁, `x_A` has the subscript
 * A, and `P'` has a prime. `pi`, `infinity`, `reals`, `emptySet` and `ellipsis` are constants.
 */
export interface SymbolExpr {
  readonly kind: 'symbol';
  readonly name: string;
}

/** `operands[0] operators[0] operands[1] …`. An = prints as ≈ if an operand beside it is rounded. */
export interface RelationExpr {
  readonly kind: 'relation';
  readonly operands: readonly Expr[];
  readonly operators: readonly RelationOperator[];
}

export interface UnitLabel {
  readonly symbol: string;
  readonly power: 1 | 2 | 3;
}

/**
 * Equal expressions that end in a result: `V = π·3²·4/3 = 12π ≈ 37.70`. Printing drops a link that
 * looks like the previous one, appends the decimal form of the last, and chooses between = and ≈.
 */
export interface ChainExpr {
  readonly kind: 'chain';
  readonly links: readonly Expr[];
  readonly unit?: UnitLabel;
}

/** The nodes that have a numeric value. A subtraction is a sum with a negation as a term. */
type ArithmeticExpr =
  | NumberExpr
  | SymbolExpr
  | { readonly kind: 'sum'; readonly terms: readonly Expr[] }
  | { readonly kind: 'negation'; readonly operand: Expr }
  | { readonly kind: 'product'; readonly factors: readonly Expr[]; readonly hasDots?: boolean }
  | { readonly kind: 'quotient'; readonly numerator: Expr; readonly denominator: Expr }
  | { readonly kind: 'mixedNumber'; readonly whole: Expr; readonly fraction: Expr }
  | { readonly kind: 'power'; readonly base: Expr; readonly exponent: Expr }
  | { readonly kind: 'root'; readonly radicand: Expr; readonly degree?: Expr }
  | { readonly kind: 'call'; readonly name: FunctionName; readonly operand: Expr }
  | { readonly kind: 'absolute'; readonly operand: Expr }
  /** Brackets that are printed although precedence may not need them. */
  | { readonly kind: 'group'; readonly operand: Expr; readonly isSquare?: boolean };

/** `plain` is "a, b" and `system` is rows behind a brace. */
export type ListStyle = 'plain' | 'point' | 'vector' | 'set' | 'union' | 'cross' | 'system';

/** `ladder` has a vertical rule between its columns. `lines` is left-aligned rows. */
export type TableStyle = 'determinant' | 'ladder' | 'lines';

/** The nodes that are only displayed. */
type DisplayExpr =
  | RelationExpr
  | ChainExpr
  /** ±operand, alone or as a term of a sum. */
  | { readonly kind: 'plusMinus'; readonly operand: Expr }
  | { readonly kind: 'arrow'; readonly operand: Expr }
  | { readonly kind: 'measure'; readonly operand: Expr; readonly unit: UnitLabel }
  | { readonly kind: 'list'; readonly style: ListStyle; readonly items: readonly Expr[] }
  /** Formulas and words side by side: `x = 1 or x = 2`. */
  | { readonly kind: 'phrase'; readonly items: readonly Expr[] }
  | { readonly kind: 'words'; readonly message: Message }
  | {
      readonly kind: 'table';
      readonly style: TableStyle;
      readonly rows: readonly (readonly Expr[])[];
    }
  | {
      readonly kind: 'interval';
      readonly low: Expr;
      readonly high: Expr;
      readonly isLowClosed: boolean;
      readonly isHighClosed: boolean;
    };

export type Expr = ArithmeticExpr | DisplayExpr;

/** What a builder accepts for an Expr. A `number` is an exact literal. */
export type Operand = Expr | Value | number;
