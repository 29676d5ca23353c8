import { useEffect, useEffectEvent, useState } from 'react';
import { useToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { useStoreSelector } from '@/store/StoreProvider';

/** Returns a function that clears the storage and confirms it in a toast. */
export function useDeleteAllData(): () => Promise<void> {
  const t = useTranslate();
  const { showToast } = useToast();
  const deleteAllData = useStoreSelector((state) => state.deleteAllData);
  const [deletionCount, setDeletionCount] = useState(0);

  // Deleting resets the language, so the toast is translated only after the next render.
  const showConfirmation = useEffectEvent(() => showToast({ text: t('settings.deleteAll.done') }));
  useEffect(() => {
    if (deletionCount > 0) showConfirmation();
  }, [deletionCount]);

  return async () => {
    const isDeleted = await deleteAllData();
    if (isDeleted) setDeletionCount((count) => count + 1);
  };
}
