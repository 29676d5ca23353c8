import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { RootProviders } from '@/components/providers/RootProviders';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Storage } from '@/services/storage/storage';

const FONTS = { Lexend_400Regular, Lexend_500Medium, Lexend_600SemiBold, Lexend_700Bold };

void SplashScreen.preventAutoHideAsync();

export default function App({ storage }: { storage: Storage }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return <RootProviders storage={storage}>{isReady && <RootNavigator />}</RootProviders>;
}
