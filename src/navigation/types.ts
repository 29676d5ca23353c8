import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ConversionRequest } from '@/services/search/conversionSearch';
import type { SectionId } from '@/services/solver/catalog/sections';
import type { SolveRequest } from '@/services/solver/core';

export type TabParams = {
  Topics: undefined;
  Units: ConversionRequest | undefined;
  Saved: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Section: { sectionId: SectionId };
  /** Without `inputs`, the solver's last inputs are restored. */
  SolverInput: Pick<SolveRequest, 'solverId'> & Partial<SolveRequest>;
  /** `isPreloaded` is set while the screen waits out of sight with an example. */
  Solution: SolveRequest & { isPreloaded?: boolean };
  /** `stageIndex` counts the taps so far. */
  WalkThrough: SolveRequest & { stageIndex?: number };
  CheckAnswer: SolveRequest;
  Graph: SolveRequest;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
