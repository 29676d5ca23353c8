// The planner solves a figure, a theorem or a progression that is declared as data.
//
//   model/         the declaration, and its parsed form
//   state/         what is known so far
//   search/        applies moves until nothing more follows, forking at several outcomes
//   direct/        a move that solves one relation for its only unknown
//   substitution/  a move that puts relations into each other
//   constraints/   the domains, rules and relations that drop a fork
//   presentation/  the steps and the answers of what is left
//   algebra/, numeric/  rearranging a formula, and finding its roots in doubles

export type * from './model/declaration';
export { createConstantAngle, isAngle, listQuantities } from './model/model';
export { createFields, createKnownsMode } from './model/modes';
export { getModels } from './model/parseModel';
export { getQuantitySymbol, getSymbolName } from './model/quantitySymbol';
export { isPiUsed } from './presentation/piUsage';
export { describeFigure } from './presentation/presentSolutions';
export { findDerivableSymbols } from './search/derivableSymbols';
export { ANY_MODE_ID, solveSystem, type SystemResult } from './solveSystem';
export { createAssignment, getUnitLabel } from './state/display';
export { getUnitSymbol, readGivens, type Given } from './state/givens';
export { getKnown, type State } from './state/state';
