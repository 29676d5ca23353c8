import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { WindowMetricsContext } from '@/hooks/useWindowMetrics';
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
  const windowMetrics = useWindowDimensions();
  return (
    <StoreProvider storage={storage}>
      <SafeAreaProvider>
        <LanguageProvider>
          <AppearanceProvider>
            <ReducedMotionProvider>
              <WindowMetricsContext value={windowMetrics}>
                <ToastProvider>{children}</ToastProvider>
              </WindowMetricsContext>
            </ReducedMotionProvider>
          </AppearanceProvider>
        </LanguageProvider>
      </SafeAreaProvider>
    </StoreProvider>
  );
}
