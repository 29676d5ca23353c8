import type { WriteResult } from '@/services/storage/storedKey';
import type { SliceContext } from '../types';

type StorageFailure = Exclude<WriteResult, 'written'> | 'clearFailed';

export interface StorageSlice {
  /** True once the first read of every key has succeeded or failed. */
  isHydrated: boolean;
  /** The failure that the user has not been shown yet. */
  storageFailure: StorageFailure | null;
  loadStoredData: () => Promise<void>;
  flushChanges: () => void;
  /** Resolves to whether `write` succeeded, and sets `storageFailure` if it did not. */
  trackWrite: (write: Promise<WriteResult>) => Promise<boolean>;
  acknowledgeStorageFailure: () => void;
  /** Resolves to whether the storage was cleared, and sets `storageFailure` if it was not. */
  deleteAllData: () => Promise<boolean>;
}

export function createStorageSlice({ set, queue }: SliceContext): StorageSlice {
  return {
    isHydrated: false,
    storageFailure: null,
    loadStoredData: async () => {
      await queue.loadKeys();
      set({ isHydrated: true });
    },
    flushChanges: queue.flushChanges,
    trackWrite: async (write) => {
      const result = await write;
      if (result !== 'written') set({ storageFailure: result });
      return result === 'written';
    },
    acknowledgeStorageFailure: () => set({ storageFailure: null }),
    deleteAllData: async () => {
      try {
        await queue.clearStorage();
        return true;
      } catch {
        set({ storageFailure: 'clearFailed' });
        return false;
      }
    },
  };
}
