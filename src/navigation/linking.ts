import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { resolveLinkedRoute } from './linkedRoute';
import type { StackParams } from './types';

const REQUEST_CODEC = {
  parse: { inputs: parseJson },
  stringify: {
    inputs: (inputs: unknown) => JSON.stringify(inputs),
    method: (method?: string | null) => method ?? '',
  },
};

export const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['chalkstep://'],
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
  // An undefined state opens Topics.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const routes = state?.routes.flatMap(resolveLinkedRoute);
    return routes && { routes };
  },
};

/** Malformed `text` gives null, which then fails validation. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
