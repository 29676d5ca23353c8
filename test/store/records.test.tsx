import { MAX_VALUE_BYTES } from '@/services/storage/snapshot';
import { createLoadedStore, flushWrites } from '@test/support/createLoadedStore';
import { createMemoryStorage } from '@test/support/memoryStorage';
import {
  createHistoryRecord,
  createRecords,
  createRequest,
  createSavedRecord,
} from '@test/support/records';

function loadRecords(records) {
  return createLoadedStore(createMemoryStorage({ records }));
}

/** The `createRequest` index of each stored record. */
function readIndexes(storage) {
  return storage.readJson('records').map(({ inputs }) => -inputs.c);
}

describe('history', () => {
  test('the 101st solve evicts the oldest unsaved record and no saved one', async () => {
    const oldSavedRecord = createSavedRecord(-1);
    const history = createRecords(100, createHistoryRecord);
    const { storage, getState } = await loadRecords([...history, oldSavedRecord]);
    getState().recordSolve(createRequest(101));
    await flushWrites();
    expect(storage.readJson('records').slice(1)).toEqual([...history.slice(0, 99), oldSavedRecord]);
  });

  test.each([
    [[1, 1], [1]],
    [
      [1, 2, 1],
      [1, 2, 1],
    ],
  ])('solving the problems %j stores %j', async (solvedIndexes, expectedIndexes) => {
    const { storage, getState } = await loadRecords([]);
    solvedIndexes.forEach((index) => getState().recordSolve(createRequest(index)));
    await flushWrites();
    expect(readIndexes(storage)).toEqual(expectedIndexes);
  });

  test('inputs as text and in another key order are the same problem', async () => {
    const { getState } = await loadRecords([createHistoryRecord(1)]);
    getState().recordSolve({ ...createRequest(1), inputs: { c: '-1', b: '3', a: '1' } });
    expect(getState().records).toHaveLength(1);
  });

  test('solving the problem that was just saved adds no record', async () => {
    const { getState } = await loadRecords([createSavedRecord(1)]);
    getState().recordSolve(createRequest(1));
    expect(getState().records).toEqual([createSavedRecord(1)]);
  });
});

describe('saving', () => {
  test('moves the problem out of the history', async () => {
    const { storage, getState } = await loadRecords([createHistoryRecord(1)]);
    getState().saveSolution(createRequest(1), 'HW 3');
    await flushWrites();
    expect(storage.readJson('records')).toMatchObject([{ saved: true, title: 'HW 3' }]);
  });

  test('twice in a row stores one record', async () => {
    const { storage, getState } = await loadRecords([]);
    getState().saveSolution(createRequest(1), null);
    getState().saveSolution(createRequest(1), null);
    await flushWrites();
    expect(readIndexes(storage)).toEqual([1]);
  });

  test('from two instances keeps both records', async () => {
    const first = await loadRecords([]);
    const second = await createLoadedStore(first.storage);
    first.getState().saveSolution(createRequest(1), null);
    await flushWrites();
    second.getState().saveSolution(createRequest(2), null);
    await flushWrites();
    expect(readIndexes(first.storage)).toEqual([2, 1]);
  });
});

test('a rename keeps the fields that this version does not know', async () => {
  const record = createSavedRecord(1, { tags: ['exam'] });
  const { storage, getState } = await loadRecords([record]);
  getState().renameRecord(record.id, 'Exam');
  await flushWrites();
  expect(storage.readJson('records')).toMatchObject([{ title: 'Exam', tags: ['exam'] }]);
});

describe('at the size limit', () => {
  /** Appends a record of two-byte characters that leaves about `freeByteCount` bytes free. */
  function padRecords(records, freeByteCount) {
    const createPadded = (padding) => [...records, createSavedRecord(-1, { padding })];
    const usedByteCount = Buffer.byteLength(JSON.stringify(createPadded('')));
    return createPadded('ż'.repeat((MAX_VALUE_BYTES - usedByteCount - freeByteCount) / 2));
  }

  test('a save evicts only as much of the oldest history as it needs', async () => {
    const records = padRecords(createRecords(3, createHistoryRecord), 20);
    const { storage, getState } = await loadRecords(records);
    getState().saveSolution(createRequest(4), null);
    await flushWrites();
    expect(readIndexes(storage)).toEqual([4, 3, 2, -1]);
  });

  test('a save is refused when no history is left', async () => {
    const { storage, getState } = await loadRecords(padRecords([], 20));
    getState().saveSolution(createRequest(1), null);
    await flushWrites();
    expect(getState().storageFailure).toBe('tooLarge');
    expect(readIndexes(storage)).toEqual([-1]);
  });

  test('a solve that does not fit in the history reports no failure', async () => {
    const { storage, getState } = await loadRecords(padRecords([], 20));
    getState().recordSolve(createRequest(1));
    await flushWrites();
    expect(getState().storageFailure).toBeNull();
    expect(readIndexes(storage)).toEqual([-1]);
  });

  test('a deletion succeeds although the value stays over the limit', async () => {
    const record = createSavedRecord(1);
    const { storage, getState } = await loadRecords(padRecords([record], -5000));
    getState().deleteRecord(record.id);
    await flushWrites();
    expect(readIndexes(storage)).toEqual([-1]);
  });
});
