import { createContext, useContext, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Storage } from '@/services/storage/storage';
import { createSettingsSlice, type SettingsSlice } from './slices/settingsSlice';

type StoreState = SettingsSlice;

const StoreContext = createContext<StoreApi<StoreState> | null>(null);

export function StoreProvider({ children }: { storage: Storage; children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore(createSettingsSlice));
  return <StoreContext value={store}>{children}</StoreContext>;
}

export function useStoreSelector<Selection>(selector: (state: StoreState) => Selection): Selection {
  const store = useContext(StoreContext);
  if (!store) throw new Error('useStoreSelector was called outside StoreProvider');
  return useStore(store, selector);
}
