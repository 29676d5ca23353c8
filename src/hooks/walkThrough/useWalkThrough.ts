import { useMemo } from 'react';
import { getStepLines, type Step } from '@/services/solver/core';

/** What the last tap revealed. */
export interface Stage {
  /** A `remark` is the explanation of a step that has no working. */
  readonly kind: 'hint' | 'working' | 'remark' | 'answers';
  /** For `answers`, the index of the last step. */
  readonly stepIndex: number;
}

export interface WalkThrough {
  readonly stage: Stage;
  /** Undefined once the answers are shown. */
  readonly nextStage: Stage | undefined;
  /** From 0 at the first hint to 1 at the answers. */
  readonly progress: number;
  readonly canGoBack: boolean;
  readonly goForward: () => void;
  readonly goBack: () => void;
}

/** Reveals `steps` one tap at a time: each explanation, then its working, and the answers last. */
export function useWalkThrough(
  steps: readonly Step[],
  stageIndex: number,
  setStageIndex: (index: number) => void
): WalkThrough {
  const stages = useMemo(() => listStages(steps), [steps]);
  const lastIndex = stages.length - 1;
  // A change of settings can shorten `steps` while the walk-through is open.
  const index = Math.min(stageIndex, lastIndex);
  return {
    stage: stages[index],
    nextStage: stages[index + 1],
    progress: index === lastIndex ? 1 : index / lastIndex,
    canGoBack: index > 0,
    goForward: () => setStageIndex(index + 1),
    goBack: () => setStageIndex(index - 1),
  };
}

function listStages(steps: readonly Step[]): Stage[] {
  const stepStages = steps.flatMap((step, stepIndex): Stage[] => {
    if (getStepLines(step).length === 0) return [{ kind: 'remark', stepIndex }];
    return [
      { kind: 'hint', stepIndex },
      { kind: 'working', stepIndex },
    ];
  });
  return [...stepStages, { kind: 'answers', stepIndex: steps.length - 1 }];
}
