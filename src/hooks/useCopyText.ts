import { setStringAsync } from 'expo-clipboard';
import { useCallback } from 'react';
import { useToast } from './useToast';
import { useTranslate } from './useTranslate';

/** Returns a function that writes `text` to the clipboard and reports the outcome in a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const t = useTranslate();
  const { showToast } = useToast();
  return useCallback(
    async (text) => {
      const isCopied = await setStringAsync(text).catch(() => false);
      showToast({ text: isCopied ? t('common.copied') : t('common.copyFailed') });
    },
    [showToast, t]
  );
}
