import type { Expr } from '../expression/types';
import type { NumberStyle } from '../number/value';
import type { DecimalMark } from './numberSpelling';

/** Character indexes into the typed text; `end` is exclusive. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

/** A part of the typed text. */
export interface TextSpan {
  readonly text: string;
  readonly range: TextRange;
}

export type Token = TextSpan &
  (
    | { readonly kind: 'operand'; readonly expr: Expr }
    /** `sign` is the canonical spelling of an operator, a bracket or a function name. */
    | { readonly kind: 'sign'; readonly sign: string }
  );

export interface TokenizerOptions {
  /** In an equation, letters are unknowns. In a number, 2e3 is 2000 and letters are errors. */
  readonly syntax: 'number' | 'equation';
  readonly decimalMark: DecimalMark;
  readonly integerStyle: NumberStyle;
}
