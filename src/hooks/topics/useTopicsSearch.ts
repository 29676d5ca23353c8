import { useNavigation } from '@react-navigation/native';
import { startTransition, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useSettings } from '@/hooks/useSettings';
import type { ReadIssue } from '@/services/math/reader/readError';
import {
  createTopicsSearch,
  type SearchResult,
  type TopicMatches,
} from '@/services/search/topicsSearch';
import type { SolveRequest } from '@/services/solver/core';
import { solveRequest } from '@/services/solver/solve';
import { useStoreSelector } from '@/store/StoreProvider';

interface TopicsSearch {
  readonly query: string;
  readonly setQuery: (query: string) => void;
  /** May lag behind `query`, so that a key press paints before its results render. */
  readonly result: SearchResult;
  /** Why the equation that `submitQuery` last received was refused. An edit clears it. */
  readonly issue: ReadIssue | null;
  /** Builds the index. Called on focus, it delays neither start-up nor the first key press. */
  readonly prepareIndex: () => void;
  /** Opens the solution of a typed equation, or else the first result. */
  readonly submitQuery: () => void;
}

export function useTopicsSearch(): TopicsSearch {
  const navigation = useNavigation();
  const settings = useSettings();
  const printOptions = usePrintOptions();
  const recordSolve = useStoreSelector((state) => state.recordSolve);
  const [query, setQuery] = useState('');
  const [rejectedQuery, setRejectedQuery] = useState<string | null>(null);
  const [isIndexRequested, setIsIndexRequested] = useState(false);

  const needsIndex = isIndexRequested || query !== '';
  const searchTopics = useMemo(
    () => (needsIndex ? createTopicsSearch(printOptions) : null),
    [needsIndex, printOptions]
  );
  const deferredQuery = useDeferredValue(query);
  const result = useMemo(
    (): SearchResult => searchTopics?.(deferredQuery) ?? { kind: 'blank' },
    [searchTopics, deferredQuery]
  );
  const issue = result.kind === 'equation' && deferredQuery === rejectedQuery ? result.issue : null;

  function prepareIndex(): void {
    startTransition(() => setIsIndexRequested(true));
  }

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

  function openFirstMatch({ conversion, solverIds }: TopicMatches): void {
    if (!conversion && solverIds.length === 0) return;
    Keyboard.dismiss();
    if (conversion) navigation.navigate('Tabs', { screen: 'Units', params: conversion });
    else navigation.navigate('SolverInput', { solverId: solverIds[0] });
  }

  function submitQuery(): void {
    const currentResult = searchTopics?.(query);
    if (currentResult?.kind === 'topics') openFirstMatch(currentResult);
    if (currentResult?.kind !== 'equation') return;
    if (currentResult.request) openRequest(currentResult.request);
    else setRejectedQuery(query);
  }

  return { query, setQuery, result, issue, prepareIndex, submitQuery };
}
