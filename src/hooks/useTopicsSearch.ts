import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import type { ReadIssue } from '@/services/math/reader/readError';
import { findReadIssue, isEquationQuery } from '@/services/search/equationQuery';
import { createSolverSearch } from '@/services/search/solverSearch';
import type { SolverId } from '@/services/solver/catalog/sections';
import type { SolveRequest } from '@/services/solver/core';
import { detectEquationRequest } from '@/services/solver/equations/detectEquationRequest';
import { solveRequest } from '@/services/solver/solve';
import { useStoreSelector } from '@/store/StoreProvider';
import { usePrintOptions } from './usePrintOptions';
import { useSettings } from './useSettings';

type SearchResult =
  | { readonly kind: 'blank' }
  | { readonly kind: 'solvers'; readonly solverIds: readonly SolverId[] }
  | { readonly kind: 'equation'; readonly request: SolveRequest | null };

interface TopicsSearch {
  readonly query: string;
  readonly setQuery: (query: string) => void;
  /** May lag behind `query`, so that a key press paints before its results render. */
  readonly result: SearchResult;
  /** Why `query` is not readable. Set by `solveEquation`, since unfinished text is no mistake. */
  readonly issue: ReadIssue | null;
  /** Opens the solution of the typed equation. Does nothing for other queries. */
  readonly solveEquation: () => void;
}

export function useTopicsSearch(): TopicsSearch {
  const navigation = useNavigation();
  const settings = useSettings();
  const { decimalMark } = usePrintOptions();
  const recordSolve = useStoreSelector((state) => state.recordSolve);
  const [query, setQuery] = useState('');
  const [rejectedQuery, setRejectedQuery] = useState<string | null>(null);
  const result = useSearchResult(useDeferredValue(query));
  const issue = query === rejectedQuery ? findReadIssue(query, decimalMark) : null;

  function openRequest(request: SolveRequest): void {
    Keyboard.dismiss();
    // The input screen is where a refused problem can be corrected.
    if (solveRequest(request, settings).status === 'invalid') {
      navigation.navigate('SolverInput', request);
      return;
    }
    recordSolve(request);
    navigation.navigate('Solution', request);
  }

  function solveEquation(): void {
    if (!isEquationQuery(query)) return;
    const request = detectEquationRequest(query, decimalMark);
    if (request) openRequest(request);
    else setRejectedQuery(query);
  }

  return { query, setQuery, result, issue, solveEquation };
}

function useSearchResult(query: string): SearchResult {
  const { translate, decimalMark } = usePrintOptions();

  // The index is built when typing starts, which keeps it out of start-up.
  const isBlank = query.trim() === '';
  const searchSolvers = useMemo(
    () => (isBlank ? null : createSolverSearch((key) => translate({ key }))),
    [isBlank, translate]
  );

  return useMemo(() => {
    if (!searchSolvers) return { kind: 'blank' };
    if (!isEquationQuery(query)) return { kind: 'solvers', solverIds: searchSolvers(query) };
    return { kind: 'equation', request: detectEquationRequest(query, decimalMark) };
  }, [searchSolvers, query, decimalMark]);
}
