import type { Expr } from '../expression/types';

/** Character indexes into the typed text; `end` is exclusive. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

export type Token = { readonly text: string; readonly range: TextRange } & (
  | { readonly kind: 'operand'; readonly expr: Expr }
  /** `sign` is the canonical spelling of an operator, a bracket or a function name. */
  | { readonly kind: 'sign'; readonly sign: string }
);
