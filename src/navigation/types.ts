import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SectionId } from '@/services/solver/catalog/sections';
import type { SolveRequest } from '@/services/solver/core';

export type TabParams = {
  Topics: undefined;
  Units: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Section: { sectionId: SectionId };
  /** Without `inputs`, the solver's last inputs are restored. */
  SolverInput: Pick<SolveRequest, 'solverId'> & Partial<SolveRequest>;
  Solution: SolveRequest;
  WalkThrough: SolveRequest;
  CheckAnswer: SolveRequest;
  Graph: SolveRequest;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
