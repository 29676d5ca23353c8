import { useEffect } from 'react';
import { useStoreSelector } from '@/store/StoreProvider';
import { useToast } from './useToast';
import { useTranslate } from './useTranslate';

/** Shows a toast for each failed write. Mount it once, under ToastProvider. */
export function useStorageFailureToast(): void {
  const t = useTranslate();
  const { showToast } = useToast();
  const failure = useStoreSelector((state) => state.storageFailure);
  const acknowledgeFailure = useStoreSelector((state) => state.acknowledgeStorageFailure);

  useEffect(() => {
    if (failure === null) return;
    showToast({ text: t(`storage.failure.${failure}`) });
    acknowledgeFailure();
  }, [failure, acknowledgeFailure, showToast, t]);
}
