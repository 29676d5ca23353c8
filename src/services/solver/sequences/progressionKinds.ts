import {
  areValuesEqual,
  createLinearCombination,
  createSymbol,
  formula,
  ONE,
  subtractValues,
  type Expr,
  type MessageKey,
  type Value,
} from '@/services/math';

/** What differs between arithmetic and geometric progressions, apart from their relations. */
export interface ProgressionKind {
  /** The symbol of the difference or the ratio. */
  readonly changeSymbol: string;
  /** The difference or the ratio of two neighbors. */
  readonly createChange: (term: Expr, previous: Expr) => Expr;
  readonly createNextTerm: (term: Value, change: Value) => Expr;
  /** aₙ in symbols. */
  readonly getTermFormula: () => Expr;
  /** aₙ in terms of n, in its shortest form. */
  readonly createGeneralTerm: (firstTerm: Value, change: Value) => Expr;
  readonly checkKey: MessageKey;
  readonly mismatchKey: MessageKey;
}

export const ARITHMETIC: ProgressionKind = {
  changeSymbol: 'd',
  createChange: (term, previous) => formula`${term} - ${previous}`,
  createNextTerm: (term, difference) => formula`${term} + ${difference}`,
  getTermFormula: () => formula`a1 + (n - 1) d`,
  createGeneralTerm: (firstTerm, difference) =>
    createLinearCombination([
      [difference, createSymbol('n')],
      [subtractValues(firstTerm, difference)],
    ]),
  checkKey: 'sequences.why.sameDifference',
  mismatchKey: 'sequences.error.notArithmetic',
};

export const GEOMETRIC: ProgressionKind = {
  changeSymbol: 'q',
  createChange: (term, previous) => formula`${term} / ${previous}`,
  createNextTerm: (term, ratio) => formula`${term} ${ratio}`,
  getTermFormula: () => formula`a1 q^(n - 1)`,
  createGeneralTerm: (firstTerm, ratio) => {
    if (areValuesEqual(ratio, ONE)) return formula`${firstTerm}`;
    const power = formula`${ratio}^(n - 1)`;
    return areValuesEqual(firstTerm, ONE) ? power : formula`${firstTerm} * ${power}`;
  },
  checkKey: 'sequences.why.sameRatio',
  mismatchKey: 'sequences.error.notGeometric',
};
