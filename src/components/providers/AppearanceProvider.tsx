import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { usePlatformColorScheme } from '@/hooks/settings/usePlatformColorScheme';
import { useSettings } from '@/hooks/useSettings';
import { ColorSchemeContext } from '@/theme';
import { createPaperTheme } from '@/theme/paperTheme';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { theme } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);
  usePlatformColorScheme(theme);
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ColorSchemeContext>
  );
}
