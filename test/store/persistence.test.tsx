import fc from 'fast-check';
import { createPersistentStore } from '@/store/createPersistentStore';
import { DEFAULT_SETTINGS } from '@/store/slices/settingsSlice';
import storedFormat1 from '@test/fixtures/storedFormat1.json';
import { createLoadedStore, flushWrites } from '@test/support/createLoadedStore';
import { createMemoryStorage } from '@test/support/memoryStorage';
import { createRequest, createSavedRecord } from '@test/support/records';

function loadValues(values) {
  return createLoadedStore(createMemoryStorage(values));
}

describe('format version', () => {
  test('the format 1 fixture opens in full', async () => {
    const { getState } = await loadValues(storedFormat1);
    expect(getState()).toMatchObject({
      settings: storedFormat1.settings,
      favorites: ['cone', 'quadratic-equation'],
      lastInputs: storedFormat1.lastInputs,
      records: storedFormat1.records,
    });
  });

  test.each([
    [{}, 1],
    [{ formatVersion: 'damaged' }, 1],
    [{ formatVersion: 2 }, 2],
  ])('a write to %j leaves the version at %i', async (values, expectedVersion) => {
    const { storage, getState } = await loadValues(values);
    getState().toggleFavorite('cone');
    await flushWrites();
    expect(storage.readJson('formatVersion')).toBe(expectedVersion);
  });

  test('a key in a newer format is not overwritten', async () => {
    const { storage, getState } = await loadValues({ formatVersion: 2, records: { pages: [] } });
    getState().saveSolution(createRequest(1), null);
    await flushWrites();
    expect(storage.readJson('records')).toEqual({ pages: [] });
    expect(getState().storageFailure).toBe('failed');
  });
});

describe('damaged values', () => {
  test.each(['[{"id":"cut off', '{"not":"an array"}', ''])(
    'the text %j is backed up before it is replaced',
    async (text) => {
      const { storage, getState } = await loadValues({ records: text });
      getState().recordSolve(createRequest(1));
      await flushWrites();
      expect(storage.values.get('records.damaged.1')).toBe(text);
      expect(storage.readJson('records')).toHaveLength(1);
    }
  );

  test('a second backup does not overwrite the first', async () => {
    const { storage, getState } = await loadValues({
      records: 'second',
      'records.damaged.1': 'first',
    });
    getState().recordSolve(createRequest(1));
    await flushWrites();
    expect(Object.fromEntries(storage.values)).toMatchObject({
      'records.damaged.1': 'first',
      'records.damaged.2': 'second',
    });
  });

  test('an unknown setting survives a change to another', async () => {
    const settings = { language: 'tlh', haptics: false };
    const { storage, getState } = await loadValues({ settings });
    getState().updateSettings({ decimals: 2 });
    await flushWrites();
    expect(storage.readJson('settings')).toMatchObject({ ...settings, decimals: 2 });
  });

  test('a favorite of an unknown solver is hidden and kept', async () => {
    const unknownFavorite = { solverId: 'torus', addedAt: '2027-01-01T00:00:00.000Z' };
    const { storage, getState } = await loadValues({ favorites: [unknownFavorite] });
    getState().toggleFavorite('cone');
    await flushWrites();
    expect(getState().favorites).toEqual(['cone']);
    expect(storage.readJson('favorites')).toMatchObject([unknownFavorite, { solverId: 'cone' }]);
  });

  test('a save keeps every existing entry, whatever its shape', async () => {
    const record = createSavedRecord(1);
    const damagedRecords = fc
      .tuple(fc.constantFrom(...Object.keys(record)), fc.jsonValue())
      .map(([field, value]) => ({ ...record, [field]: value }));
    const property = fc.asyncProperty(
      fc.array(fc.oneof(fc.jsonValue(), damagedRecords)),
      async (records) => {
        const { storage, getState } = await loadValues({ records });
        const expectedEntries = storage.readJson('records');
        getState().saveSolution(createRequest(2), null);
        await flushWrites();
        expect(storage.readJson('records').slice(1)).toEqual(expectedEntries);
      }
    );
    await fc.assert(property, { seed: 1 });
  });
});

describe('the write queue', () => {
  test('reading writes nothing', async () => {
    const { storage } = await loadValues({ records: 'damaged' });
    await flushWrites();
    expect(Object.fromEntries(storage.values)).toEqual({ records: 'damaged' });
  });

  test('a burst of changes is one write', async () => {
    const { storage, getState } = await loadValues({ formatVersion: 1 });
    const setSpy = jest.spyOn(storage, 'set');
    [1, 2, 3].forEach((index) => getState().rememberInputs(createRequest(index)));
    await flushWrites();
    expect(setSpy).toHaveBeenCalledTimes(1);
    expect(storage.readJson('lastInputs')).toEqual({ 'quadratic-equation': createRequest(3) });
  });

  test('a completed write keeps the identity of the state', async () => {
    const { getState } = await createLoadedStore();
    getState().updateSettings({ decimals: 2 });
    const { settings } = getState();
    await flushWrites();
    expect(getState().settings).toBe(settings);
  });

  test('a change made during a slow write is not lost', async () => {
    const { storage, getState } = await createLoadedStore();
    const resumeWrites = storage.pauseWrites();
    getState().updateSettings({ decimals: 2 });
    await flushWrites();
    getState().updateSettings({ theme: 'dark' });
    await flushWrites();
    resumeWrites();
    await flushWrites();
    expect(storage.readJson('settings')).toMatchObject({ decimals: 2, theme: 'dark' });
  });

  test('a star set before the first read does not remove the stored favorite', async () => {
    const storage = createMemoryStorage({ favorites: storedFormat1.favorites });
    const { getState } = createPersistentStore(storage);
    getState().toggleFavorite('cone');
    await flushWrites();
    expect(storage.readJson('favorites')).toEqual(storedFormat1.favorites);
  });

  test('a change made after deleteAllData is kept', async () => {
    const { storage, getState } = await loadValues(storedFormat1);
    getState().deleteAllData();
    getState().updateSettings({ decimals: 7 });
    await flushWrites();
    expect(storage.readJson('settings')).toEqual({ ...DEFAULT_SETTINGS, decimals: 7 });
  });
});

describe('after a failed write', () => {
  async function createFailingStore(values = {}) {
    const store = await loadValues(values);
    store.storage.failsOnWrite = true;
    return store;
  }

  test('a favorite is reverted', async () => {
    const { getState } = await createFailingStore();
    getState().toggleFavorite('cone');
    await flushWrites();
    expect(getState()).toMatchObject({ favorites: [], storageFailure: 'failed' });
  });

  test('a setting is written with the next change', async () => {
    const { storage, getState } = await createFailingStore();
    getState().updateSettings({ decimals: 2 });
    await flushWrites();
    storage.failsOnWrite = false;
    getState().updateSettings({ theme: 'dark' });
    await flushWrites();
    expect(storage.readJson('settings')).toMatchObject({ decimals: 2, theme: 'dark' });
  });

  test('further typing reports no second failure', async () => {
    const { getState } = await createFailingStore();
    getState().rememberInputs(createRequest(1));
    await flushWrites();
    getState().acknowledgeStorageFailure();
    getState().rememberInputs(createRequest(2));
    await flushWrites();
    expect(getState().storageFailure).toBeNull();
  });

  test('deleteAllData keeps the state and reports the failure', async () => {
    const { getState } = await createFailingStore(storedFormat1);
    expect(await getState().deleteAllData()).toBe(false);
    expect(getState()).toMatchObject({
      records: storedFormat1.records,
      storageFailure: 'clearFailed',
    });
  });
});
