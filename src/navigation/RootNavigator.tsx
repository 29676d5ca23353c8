import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useStorageFailureToast } from '@/hooks/useStorageFailureToast';
import { useTranslate } from '@/hooks/useTranslate';
import { CheckAnswerScreen } from '@/screens/CheckAnswerScreen';
import { GraphScreen } from '@/screens/GraphScreen';
import { SectionScreen } from '@/screens/SectionScreen';
import { SolutionScreen } from '@/screens/SolutionScreen';
import { SolverInputScreen } from '@/screens/SolverInputScreen';
import { WalkThroughScreen } from '@/screens/WalkThroughScreen';
import type { SolverId } from '@/services/solver/catalog/sections';
import { useActiveColorScheme } from '@/theme';
import { createNavigationTheme } from '@/theme/navigationTheme';
import { LINKING } from './linking';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactNode {
  const t = useTranslate();
  const scheme = useActiveColorScheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const isMotionReduced = useReducedMotion();
  useStorageFailureToast();

  function formatDocumentTitle(options?: { title?: string }): string {
    return [options?.title, t('common.appName')].filter(Boolean).join(' · ');
  }

  function getSolverOptions(screen: {
    route: { params: { solverId: SolverId } };
  }): NativeStackNavigationOptions {
    return { title: t(`solver.${screen.route.params.solverId}`) };
  }

  // With inline requires, `getComponent` evaluates a screen's modules when it first opens.
  return (
    <NavigationContainer
      linking={LINKING}
      theme={theme}
      documentTitle={{ formatter: formatDocumentTitle }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group
          screenLayout={({ children }) => (
            <ScreenErrorBoundary variant="stack">{children}</ScreenErrorBoundary>
          )}
        >
          <Stack.Screen
            name="Section"
            getComponent={() => SectionScreen}
            options={({ route }) => ({ title: t(`section.${route.params.sectionId}`) })}
          />
          <Stack.Screen
            name="SolverInput"
            getComponent={() => SolverInputScreen}
            options={getSolverOptions}
          />
          <Stack.Screen
            name="Solution"
            getComponent={() => SolutionScreen}
            options={getSolverOptions}
          />
          <Stack.Screen
            name="WalkThrough"
            getComponent={() => WalkThroughScreen}
            options={getSolverOptions}
          />
          <Stack.Screen
            name="CheckAnswer"
            getComponent={() => CheckAnswerScreen}
            options={getSolverOptions}
          />
          <Stack.Screen
            name="Graph"
            getComponent={() => GraphScreen}
            // The full-screen back swipe of iOS would compete with panning the graph.
            options={(screen) => ({ ...getSolverOptions(screen), fullScreenGestureEnabled: false })}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
