import { normalizeText } from '@/services/search/words';
import type { SolverId } from '@/services/solver/catalog/sections';
import type { SolveRecord } from './entrySchemas';

/** The records whose title, solver name or inputs contain every word of `query`. */
export function searchRecords(
  records: readonly SolveRecord[],
  query: string,
  getSolverName: (solverId: SolverId) => string
): readonly SolveRecord[] {
  const words = normalizeText(query).match(/\S+/g);
  if (words === null) return records;
  const solverIds = new Set(records.map(({ solverId }) => solverId));
  const solverNames = new Map([...solverIds].map((id) => [id, getSolverName(id)]));
  return records.filter(({ title, solverId, inputs }) => {
    const text = normalizeText(
      [title, solverNames.get(solverId), ...Object.values(inputs)].join(' ')
    );
    return words.every((word) => text.includes(word));
  });
}
