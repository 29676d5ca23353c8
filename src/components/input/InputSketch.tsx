import { memo, useDeferredValue, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { FigureSketch } from '@/components/sketch/FigureSketch';
import { useFormSelector } from '@/hooks/input/formStore';
import { useKeypadContext } from '@/hooks/keypad/keypadController';
import { useWindowMetrics } from '@/hooks/useWindowMetrics';
import { listKnownKeys } from '@/services/input/form';

/** The share of the window that leaves room for a row of fields above the open keypad. */
const HEIGHT_RATIO = 0.22;
const MIN_HEIGHT = 120;
const MAX_HEIGHT = 240;

/** The solver's sketch, with the knowns and the field in use marked. */
export const InputSketch = memo(function InputSketch(): ReactNode {
  const { height } = useWindowMetrics();
  const { keypad } = useKeypadContext();
  const solverId = useFormSelector(({ form }) => form.solver.id);
  // Both are deferred, so that redrawing the sketch never delays the paint of a key press.
  const knownKeys = useDeferredValue(useFormSelector(({ form }) => listKnownKeys(form)));
  const activeId = useDeferredValue(useStore(keypad.store, (state) => state.activeId));
  return (
    <FigureSketch
      solverId={solverId}
      knownKeys={knownKeys}
      activeKey={activeId ?? undefined}
      height={Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, Math.round(height * HEIGHT_RATIO)))}
    />
  );
});
