import type { PrintOptions } from '@/services/math/printing/notation';
import type { SolverId } from '@/services/solver/catalog/sections';
import { createConversionSearch, type ConversionRequest } from './conversionSearch';
import { isEquationQuery, readEquationQuery, type EquationReading } from './equationQuery';
import { createSolverSearch } from './solverSearch';

export interface TopicMatches {
  /** Ranks above the solvers. */
  readonly conversion: ConversionRequest | null;
  readonly solverIds: readonly SolverId[];
}

export type SearchResult =
  | { readonly kind: 'blank' }
  | ({ readonly kind: 'topics' } & TopicMatches)
  | ({ readonly kind: 'equation' } & EquationReading);

/** Up to this length, a query that starts a solver's word means that word: "pa" is not Pa. */
const MAX_SHORT_PREFIX_LENGTH = 3;

/** Indexes the solvers and the units in the language of `options`. */
export function createTopicsSearch(options: PrintOptions): (query: string) => SearchResult {
  const searchSolvers = createSolverSearch((key) => options.translate({ key }));
  const searchConversion = createConversionSearch(options);

  return function searchTopics(query) {
    const { length } = query.trim();
    if (length === 0) return { kind: 'blank' };
    const conversion = searchConversion(query);
    if (!conversion && isEquationQuery(query)) {
      return { kind: 'equation', ...readEquationQuery(query, options) };
    }
    const isOnlyConversion = conversion?.to || conversion?.amount || query.includes('/');
    const solverIds = isOnlyConversion ? [] : searchSolvers(query);
    const isSolverPrefix = length <= MAX_SHORT_PREFIX_LENGTH && solverIds.length > 0;
    return { kind: 'topics', conversion: isSolverPrefix ? null : conversion, solverIds };
  };
}
