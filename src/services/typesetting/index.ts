export { UNITS_PER_EM } from './box';
export type { Alignment } from './layout';
export type { TypesetFormula } from './painting';
export { typesetSentence } from './sentence';
export { typesetFormula, typesetLabel, type TypesetLabel } from './typeset';
