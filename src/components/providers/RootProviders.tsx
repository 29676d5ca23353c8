import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Storage } from '@/services/storage/storage';
import { StoreProvider } from '@/store/StoreProvider';
import { AppearanceProvider } from './AppearanceProvider';
import { LanguageProvider } from './LanguageProvider';
import { ReducedMotionProvider } from './ReducedMotionProvider';
import { ToastProvider } from './ToastProvider';

interface RootProvidersProps {
  storage: Storage;
  children: ReactNode;
}

export function RootProviders({ storage, children }: RootProvidersProps): ReactNode {
  return (
    <StoreProvider storage={storage}>
      <SafeAreaProvider>
        <LanguageProvider>
          <AppearanceProvider>
            <ReducedMotionProvider>
              <ToastProvider>{children}</ToastProvider>
            </ReducedMotionProvider>
          </AppearanceProvider>
        </LanguageProvider>
      </SafeAreaProvider>
    </StoreProvider>
  );
}
