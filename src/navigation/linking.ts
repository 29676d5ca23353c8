import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './types';

const REQUEST_CODEC = {
  parse: { inputs: JSON.parse },
  stringify: { inputs: (inputs: unknown) => JSON.stringify(inputs) },
};

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Topics: '', Units: 'units', Saved: 'saved', Settings: 'settings' } },
      Section: 'section/:sectionId',
      SolverInput: { path: 'solver/:solverId', ...REQUEST_CODEC },
      Solution: { path: 'solution/:solverId', ...REQUEST_CODEC },
      WalkThrough: { path: 'walk-through/:solverId', ...REQUEST_CODEC },
      CheckAnswer: { path: 'check/:solverId', ...REQUEST_CODEC },
      Graph: { path: 'graph/:solverId', ...REQUEST_CODEC },
    },
  },
};
