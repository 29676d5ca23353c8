import type { Sign } from '../number/comparison';
import type { RelationOperator } from './types';

/** True if `left operator right` holds, where `sign` is that of `left − right`. */
export function satisfiesOperator(sign: Sign, operator: RelationOperator): boolean {
  if (sign === 0) return operator === '=' || operator === '≤' || operator === '≥';
  if (operator === '≠') return true;
  return sign < 0 ? operator === '<' || operator === '≤' : operator === '>' || operator === '≥';
}
