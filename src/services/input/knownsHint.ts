import { createList, createMessage, type Message } from '@/services/math';
import type { Field, KnownsAnalysis } from '@/services/solver/core';

/** Says whether the values of mode `any` fix the figure, or which further value would. */
export function describeKnowns(analysis: KnownsAnalysis, fields: readonly Field[]): Message {
  if (analysis.isComplete) return createMessage('input.knowns.complete');
  const symbols = fields
    .filter((field) => analysis.completingKeys.includes(field.key))
    .flatMap((field) => field.symbol ?? []);
  if (symbols.length === 0) return createMessage('input.knowns.incomplete');
  return createMessage('input.knowns.oneMore', { symbols: createList('plain', symbols) });
}
