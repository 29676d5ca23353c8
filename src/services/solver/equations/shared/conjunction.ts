import { createMessage, createPhrase, type Expr } from '@/services/math';

/** `x = 1 or x = 2`. */
export function joinWithConjunction(statements: readonly Expr[], conjunction: 'or' | 'and'): Expr {
  if (statements.length === 1) return statements[0];
  const word = createMessage(conjunction === 'or' ? 'math.or' : 'math.and');
  return createPhrase(
    statements.flatMap((statement, index) => (index === 0 ? [statement] : [word, statement]))
  );
}
