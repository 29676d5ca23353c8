export { UNITS_PER_EM, type Box as TypesetLabel } from './box';
export type { Alignment } from './layout';
export type { TypesetFormula } from './painting';
export { typesetSentence } from './sentence';
export { paintLabel, typesetFormula, typesetLabel } from './typeset';
