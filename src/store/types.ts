import type { StoreApi } from 'zustand';
import type { StorageQueue } from '@/services/storage/storageQueue';
import type { FavoritesSlice } from './slices/favoritesSlice';
import type { LastInputsSlice } from './slices/lastInputsSlice';
import type { RecordsSlice } from './slices/recordsSlice';
import type { SettingsSlice } from './slices/settingsSlice';
import type { StorageSlice } from './slices/storageSlice';
import type { SubmissionSlice } from './slices/submissionSlice';

export type StoreState = SettingsSlice &
  FavoritesSlice &
  LastInputsSlice &
  RecordsSlice &
  StorageSlice &
  SubmissionSlice;

export interface SliceContext {
  readonly set: StoreApi<StoreState>['setState'];
  readonly get: StoreApi<StoreState>['getState'];
  readonly queue: StorageQueue;
}
