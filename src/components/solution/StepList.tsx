import { memo, useDeferredValue, type ReactNode } from 'react';
import type { Step } from '@/services/solver/core';
import { StepRow } from './StepRow';
import { StepsCard } from './StepsCard';
import { StepWorking } from './StepWorking';

interface StepListProps {
  steps: readonly Step[];
  /** The steps to show, which keep their numbers. The default is all. */
  selectedIndexes?: readonly number[];
  /** This many steps mount with the screen, and the others in a background render. */
  initialCount: number;
  /** Postpones the background render until the screen opens. */
  isPreloaded?: boolean;
}

export const StepList = memo(function StepList({
  steps,
  selectedIndexes,
  initialCount,
  isPreloaded,
}: StepListProps): ReactNode {
  const stepIndexes = selectedIndexes ?? steps.map((_, index) => index);
  const mountedCount = Math.max(initialCount, useDeferredValue(isPreloaded ? 0 : Infinity, 0));
  if (stepIndexes.length === 0) return null;
  return (
    <StepsCard>
      {stepIndexes.slice(0, mountedCount).map((stepIndex, rowIndex) => (
        <StepRow
          key={stepIndex}
          step={steps[stepIndex]}
          previousStep={rowIndex > 0 ? steps[stepIndexes[rowIndex - 1]] : undefined}
          number={stepIndex + 1}
        >
          <StepWorking step={steps[stepIndex]} />
        </StepRow>
      ))}
    </StepsCard>
  );
});
