import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { useFormStore } from './formStore';

/**
 * Mounts the Solution screen out of sight with the mode's example, after the input screen has
 * painted. Solve then finds its modules evaluated, and updates views instead of creating them.
 * It is a component, so that a change of focus does not re-render the form.
 */
export function SolutionPreloader(): ReactNode {
  const navigation = useNavigation();
  const formStore = useFormStore();
  const isFocused = useDeferredValue(useIsFocused(), false);

  useEffect(() => {
    if (!isFocused) return;
    const { solver, mode, method } = formStore.getState().form;
    navigation.preload('Solution', {
      solverId: solver.id,
      mode: mode.id,
      method,
      inputs: mode.example,
      isPreloaded: true,
    });
  }, [isFocused, formStore, navigation]);

  return null;
}
