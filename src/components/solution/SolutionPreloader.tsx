import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { getMode } from '@/services/input/form';
import { getSolver } from '@/services/solver/catalog/registry';
import type { SolveRequest } from '@/services/solver/core';

/**
 * Mounts the Solution screen out of sight with the mode's example, after the current screen has
 * painted. Solve then finds its modules evaluated, and updates views instead of creating them.
 * It is a component, so that a change of focus does not re-render its parent.
 */
export function SolutionPreloader({
  solverId,
  mode,
  method,
}: Omit<SolveRequest, 'inputs'>): ReactNode {
  const navigation = useNavigation();
  const isFocused = useDeferredValue(useIsFocused(), false);

  useEffect(() => {
    if (!isFocused) return;
    const inputs = getMode(getSolver(solverId), mode).example;
    navigation.preload('Solution', { solverId, mode, method, inputs, isPreloaded: true });
  }, [isFocused, navigation, solverId, mode, method]);

  return null;
}
