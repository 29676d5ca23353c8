import { useEffect } from 'react';
import { Appearance } from 'react-native';
import type { Settings } from '@/store/slices/settingsSlice';

/** Applies `theme` to what the system draws for the app, such as the keyboard and text menus. */
export function usePlatformColorScheme(theme: Settings['theme']): void {
  useEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);
}
