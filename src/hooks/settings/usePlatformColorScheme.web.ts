import { useEffect } from 'react';
import type { Settings } from '@/store/slices/settingsSlice';

/** Applies `theme` to what the browser draws, such as scroll bars and focus rings. */
export function usePlatformColorScheme(theme: Settings['theme']): void {
  useEffect(() => {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  }, [theme]);
}
