import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo } from 'react';
import { useTranslate } from '@/hooks/useTranslate';
import { getSolver } from '@/services/solver/catalog/registry';
import type { ReadStatus } from '@/services/storage/storedKey';
import type { SolveRecord } from '@/store/helpers/entrySchemas';
import { searchRecords } from '@/store/helpers/searchRecords';
import { useStoreSelector } from '@/store/StoreProvider';

export type RecordSegment = 'saved' | 'history';

interface RecordListState {
  /** The records of the segment. The query applies only to saved solutions. */
  readonly records: readonly SolveRecord[];
  /** Whether the segment has records, whatever the query. */
  readonly hasRecords: boolean;
  readonly status: ReadStatus;
}

export function useRecordList(segment: RecordSegment, query: string): RecordListState {
  const t = useTranslate();
  // Deferred, so that rendering the list delays neither a Solve on another screen nor a key press.
  const allRecords = useDeferredValue(useStoreSelector((state) => state.records));
  const status = useDeferredValue(useStoreSelector((state) => state.recordsStatus));
  const deferredQuery = useDeferredValue(query);

  const loadStoredData = useStoreSelector((state) => state.loadStoredData);
  useFocusEffect(useCallback(() => void loadStoredData(), [loadStoredData]));

  const isSaved = segment === 'saved';
  const segmentRecords = useMemo(
    () => allRecords.filter((record) => record.saved === isSaved && hasKnownModeAndMethod(record)),
    [allRecords, isSaved]
  );
  const records = useMemo(
    () => searchRecords(segmentRecords, isSaved ? deferredQuery : '', (id) => t(`solver.${id}`)),
    [segmentRecords, isSaved, deferredQuery, t]
  );
  return { records, hasRecords: segmentRecords.length > 0, status };
}

/**
 * Accepts what `solve` accepts, so that no solution which could be saved is hidden. The store
 * cannot check this, because that would evaluate the solver modules at start-up.
 */
function hasKnownModeAndMethod({ solverId, mode, method }: SolveRecord): boolean {
  const { modes, methods } = getSolver(solverId);
  const hasKnownMode = !mode || modes.some(({ id }) => id === mode);
  const hasKnownMethod = !method || !methods || methods.some(({ id }) => id === method);
  return hasKnownMode && hasKnownMethod;
}
