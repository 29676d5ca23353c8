import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { TopicsScreen } from '@/screens/TopicsScreen';
import { UnitsScreen } from '@/screens/UnitsScreen';
import { SavedScreen } from '@/screens/SavedScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SectionScreen } from '@/screens/SectionScreen';
import { SolverInputScreen } from '@/screens/SolverInputScreen';
import { SolutionScreen } from '@/screens/SolutionScreen';
import { WalkThroughScreen } from '@/screens/WalkThroughScreen';
import { CheckAnswerScreen } from '@/screens/CheckAnswerScreen';
import { GraphScreen } from '@/screens/GraphScreen';
import { LINKING } from './linking';
import type { StackParams, TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Topics" getComponent={() => TopicsScreen} />
      <Tabs.Screen name="Units" getComponent={() => UnitsScreen} />
      <Tabs.Screen name="Saved" getComponent={() => SavedScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  return (
    <NavigationContainer linking={LINKING}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Section" getComponent={() => SectionScreen} />
        <Stack.Screen name="SolverInput" getComponent={() => SolverInputScreen} />
        <Stack.Screen name="Solution" getComponent={() => SolutionScreen} />
        <Stack.Screen name="WalkThrough" getComponent={() => WalkThroughScreen} />
        <Stack.Screen name="CheckAnswer" getComponent={() => CheckAnswerScreen} />
        <Stack.Screen name="Graph" getComponent={() => GraphScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
