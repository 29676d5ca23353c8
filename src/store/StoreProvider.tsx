import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import type { Storage } from '@/services/storage/storage';
import { createPersistentStore } from './createPersistentStore';
import type { StoreState } from './types';

interface StoreProviderProps {
  storage: Storage;
  children: ReactNode;
}

const StoreContext = createContext<StoreApi<StoreState> | null>(null);

export function StoreProvider({ storage, children }: StoreProviderProps): ReactNode {
  const [store] = useState(() => createPersistentStore(storage));

  useEffect(() => {
    const { loadStoredData, flushChanges } = store.getState();
    void loadStoredData();
    // The system may kill a background app before a timer fires. In the foreground again, a new
    // read recovers from a failed one and picks up what another instance wrote.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void loadStoredData();
      else flushChanges();
    });
    return () => {
      subscription.remove();
      flushChanges();
    };
  }, [store]);

  return <StoreContext value={store}>{children}</StoreContext>;
}

export function useStoreSelector<Selection>(selector: (state: StoreState) => Selection): Selection {
  const store = useContext(StoreContext);
  if (!store) throw new Error('useStoreSelector was called outside StoreProvider');
  return useStore(store, selector);
}
