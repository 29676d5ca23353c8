import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { isEquationQuery } from '@/services/search/equationQuery';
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
  readonly result: SearchResult;
  /** Opens the solution of the typed equation. Does nothing if there is none. */
  readonly solveEquation: () => void;
}

export function useTopicsSearch(query: string): TopicsSearch {
  const navigation = useNavigation();
  const settings = useSettings();
  const { translate, decimalMark } = usePrintOptions();
  const recordSolve = useStoreSelector((state) => state.recordSolve);

  // The index is built when typing starts, which keeps it out of start-up.
  const isBlank = query.trim() === '';
  const searchSolvers = useMemo(
    () => (isBlank ? null : createSolverSearch((key) => translate({ key }))),
    [isBlank, translate]
  );

  const result = useMemo((): SearchResult => {
    if (!searchSolvers) return { kind: 'blank' };
    if (!isEquationQuery(query)) return { kind: 'solvers', solverIds: searchSolvers(query) };
    return { kind: 'equation', request: detectEquationRequest(query, decimalMark) };
  }, [searchSolvers, query, decimalMark]);

  function solveEquation(): void {
    if (result.kind !== 'equation' || result.request === null) return;
    const { request } = result;
    Keyboard.dismiss();
    // The input screen is where a refused problem can be corrected.
    if (solveRequest(request, settings).status === 'invalid') {
      navigation.navigate('SolverInput', request);
      return;
    }
    recordSolve(request);
    navigation.navigate('Solution', request);
  }

  return { result, solveEquation };
}
