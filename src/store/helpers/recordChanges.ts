import type { SolveRequest } from '@/services/solver/core';
import { countBytes } from '@/services/storage/snapshot';
import { isSolveRecord, type SolveRecord } from './entrySchemas';

/** The document of the `records` key. An entry that is not a SolveRecord is hidden and kept. */
export type RecordEntries = readonly unknown[];

export const MAX_HISTORY_LENGTH = 100;

/** The valid records, newest first. */
export function listRecords(entries: RecordEntries): SolveRecord[] {
  return entries.filter(isSolveRecord).sort(compareNewestFirst);
}

/** An input is the same whether it is the number 3 or the text "3". */
export function isSameProblem(left: SolveRequest, right: SolveRequest): boolean {
  return (
    left.solverId === right.solverId &&
    left.mode === right.mode &&
    left.method === right.method &&
    [...Object.keys(left.inputs), ...Object.keys(right.inputs)].every(
      (key) => String(left.inputs[key] ?? '') === String(right.inputs[key] ?? '')
    )
  );
}

/** If the newest record is the same problem, `record` replaces it, unless that one is saved. */
export function addHistoryRecord(entries: RecordEntries, record: SolveRecord): RecordEntries {
  const records = listRecords(entries);
  const duplicate = records.length > 0 && isSameProblem(records[0], record) ? records[0] : null;
  if (duplicate?.saved) return entries;
  const history = records.filter(({ saved }) => !saved);
  const replacedRecords = duplicate ? [duplicate] : history.slice(MAX_HISTORY_LENGTH - 1);
  return [record, ...removeRecords(entries, (other) => replacedRecords.includes(other))];
}

/** Moves the problem out of the history. Saving it again under the same title changes nothing. */
export function addSavedRecord(entries: RecordEntries, record: SolveRecord): RecordEntries {
  const isAlreadySaved = entries
    .filter(isSolveRecord)
    .some((other) => other.saved && other.title === record.title && isSameProblem(other, record));
  if (isAlreadySaved) return entries;
  return [
    record,
    ...removeRecords(entries, (other) => !other.saved && isSameProblem(other, record)),
  ];
}

export function updateRecord(
  entries: RecordEntries,
  id: string,
  fields: Partial<SolveRecord>
): RecordEntries {
  return entries.map((entry) =>
    isSolveRecord(entry) && entry.id === id ? { ...entry, ...fields } : entry
  );
}

export function removeRecords(
  entries: RecordEntries,
  predicate: (record: SolveRecord) => boolean
): RecordEntries {
  return entries.filter((entry) => !(isSolveRecord(entry) && predicate(entry)));
}

/** Removes history, oldest first, until `byteCount` bytes of JSON are freed or none is left. */
export function evictHistory(entries: RecordEntries, byteCount: number): RecordEntries {
  const evictedRecords = new Set<SolveRecord>();
  let freedByteCount = 0;
  for (const record of listRecords(entries).reverse()) {
    if (freedByteCount >= byteCount) break;
    if (record.saved) continue;
    evictedRecords.add(record);
    freedByteCount += countBytes(`${JSON.stringify(record)},`);
  }
  return removeRecords(entries, (record) => evictedRecords.has(record));
}

/** ISO timestamps in UTC sort chronologically as strings. */
function compareNewestFirst(left: SolveRecord, right: SolveRecord): number {
  if (left.createdAt === right.createdAt) return 0;
  return left.createdAt > right.createdAt ? -1 : 1;
}
