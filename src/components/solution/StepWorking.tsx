import { memo, type ReactNode } from 'react';
import { Formula } from '@/components/formula/Formula';
import { Sentence } from '@/components/formula/Sentence';
import { getStepLines, type Step } from '@/services/solver/core';

/** Everything in a step after its explanation. */
export const StepWorking = memo(function StepWorking({ step }: { step: Step }): ReactNode {
  return (
    <>
      {step.premise && <Formula expr={step.premise} />}
      {step.rearrangement && <Sentence message={step.rearrangement} size="sm" />}
      {getStepLines(step).map((line, index) => (
        <Formula key={index} expr={line} />
      ))}
    </>
  );
});
