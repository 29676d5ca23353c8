import { createPersistentStore } from '@/store/createPersistentStore';
import { createMemoryStorage } from './memoryStorage';

/** A store that has read `storage`, and its `getState`. */
export async function createLoadedStore(storage = createMemoryStorage()) {
  const { getState } = createPersistentStore(storage);
  await getState().loadStoredData();
  return { storage, getState };
}

/** Runs the fake timers until every staged change has been written. */
export function flushWrites() {
  return jest.runAllTimersAsync();
}
