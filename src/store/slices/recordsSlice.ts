import { randomUUID } from 'expo-crypto';
import { z } from 'zod/v3';
import type { SolveRequest } from '@/services/solver/core';
import type { KeyFormat } from '@/services/storage/snapshot';
import type { Change, ReadStatus } from '@/services/storage/storedKey';
import type { SolveRecord } from '../helpers/entrySchemas';
import {
  addHistoryRecord,
  addSavedRecord,
  evictHistory,
  listRecords,
  removeRecords,
  updateRecord,
  type RecordEntries,
} from '../helpers/recordChanges';
import { reuseIfEqual } from '../helpers/reuseIfEqual';
import type { SliceContext } from '../types';

/** Each action shows its change at once, resolves to whether it was written, and reverts if not. */
export interface RecordsSlice {
  /** Saved solutions and history, newest first. */
  records: readonly SolveRecord[];
  recordsStatus: ReadStatus;
  recordSolve: (request: SolveRequest) => Promise<boolean>;
  saveSolution: (request: SolveRequest, title: string | null) => Promise<boolean>;
  renameRecord: (id: string, title: string | null) => Promise<boolean>;
  deleteRecord: (id: string) => Promise<boolean>;
  /** Undoes `deleteRecord`. */
  restoreRecord: (record: SolveRecord) => Promise<boolean>;
  clearHistory: () => Promise<boolean>;
}

const RECORDS_FORMAT: KeyFormat<RecordEntries> = {
  key: 'records',
  schema: z.array(z.unknown()),
  emptyDocument: [],
  evictEntries: evictHistory,
};

export function createRecordsSlice({ set, get, queue }: SliceContext): RecordsSlice {
  const updateEntries = queue.registerKey(RECORDS_FORMAT, (entries, recordsStatus) =>
    set({ records: reuseIfEqual(get().records, listRecords(entries)), recordsStatus })
  );

  function writeChange(change: Change<RecordEntries>): Promise<boolean> {
    return get().trackWrite(updateEntries(change));
  }

  return {
    records: [],
    recordsStatus: 'loading',
    recordSolve: (request) => {
      const record = createRecord(request);
      return writeChange((entries) => addHistoryRecord(entries, record));
    },
    saveSolution: (request, title) => {
      const record = { ...createRecord(request), saved: true, title };
      return writeChange((entries) => addSavedRecord(entries, record));
    },
    renameRecord: (id, title) => {
      const updatedAt = new Date().toISOString();
      return writeChange((entries) => updateRecord(entries, id, { title, updatedAt }));
    },
    deleteRecord: (id) =>
      writeChange((entries) => removeRecords(entries, (record) => record.id === id)),
    restoreRecord: (record) =>
      writeChange((entries) => [record, ...removeRecords(entries, ({ id }) => id === record.id)]),
    clearHistory: () => writeChange((entries) => removeRecords(entries, ({ saved }) => !saved)),
  };
}

function createRecord({ solverId, mode, method, inputs }: SolveRequest): SolveRecord {
  const timestamp = new Date().toISOString();
  return {
    id: randomUUID(),
    solverId,
    mode,
    method,
    inputs,
    createdAt: timestamp,
    updatedAt: timestamp,
    saved: false,
    title: null,
  };
}
