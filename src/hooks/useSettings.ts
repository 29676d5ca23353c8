import type { Settings } from '@/store/slices/settingsSlice';
import { useStoreSelector } from '@/store/StoreProvider';

export function useSettings(): Settings {
  return useStoreSelector((state) => state.settings);
}
