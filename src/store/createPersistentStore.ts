import { createStore, type StoreApi } from 'zustand';
import type { Storage } from '@/services/storage/storage';
import { createStorageQueue } from '@/services/storage/storageQueue';
import { createFavoritesSlice } from './slices/favoritesSlice';
import { createLastInputsSlice } from './slices/lastInputsSlice';
import { createRecordsSlice } from './slices/recordsSlice';
import { createSettingsSlice } from './slices/settingsSlice';
import { createStorageSlice } from './slices/storageSlice';
import { createSubmissionSlice } from './slices/submissionSlice';
import type { StoreState } from './types';

/** The store holds defaults until its `loadStoredData` has read `storage`. */
export function createPersistentStore(storage: Storage): StoreApi<StoreState> {
  return createStore<StoreState>((set, get) => {
    const context = { set, get, queue: createStorageQueue(storage) };
    return {
      ...createSettingsSlice(context),
      ...createFavoritesSlice(context),
      ...createLastInputsSlice(context),
      ...createRecordsSlice(context),
      ...createStorageSlice(context),
      ...createSubmissionSlice(context),
    };
  });
}
