import { useEffect, useRef, type ReactNode } from 'react';
import { Formula } from '@/components/formula/Formula';
import { GraphCard } from '@/components/graph/GraphCard';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { BranchSketch } from '@/components/solution/BranchSketch';
import { InvalidRequestNotice } from '@/components/solution/InvalidRequestNotice';
import { SolutionColumns, type ColumnsScroller } from '@/components/solution/SolutionColumns';
import { SolutionResults } from '@/components/solution/SolutionResults';
import { WalkThroughControls } from '@/components/walkThrough/WalkThroughControls';
import { WalkThroughProgress } from '@/components/walkThrough/WalkThroughProgress';
import { WalkThroughSteps } from '@/components/walkThrough/WalkThroughSteps';
import { useSolution } from '@/hooks/solution/useSolution';
import { useSolutionLayout } from '@/hooks/solution/useSolutionLayout';
import { useTranslate } from '@/hooks/useTranslate';
import { useWalkThrough } from '@/hooks/walkThrough/useWalkThrough';
import type { StackScreenProps } from '@/navigation/types';
import { canPreviewGraph } from '@/services/drawing/graph/graphPreview';

export function WalkThroughScreen({
  route,
  navigation,
}: StackScreenProps<'WalkThrough'>): ReactNode {
  const { stageIndex = 0, ...request } = route.params;
  const t = useTranslate();
  const solution = useSolution(request);
  const { statement, steps, graph } = solution;
  const walkThrough = useWalkThrough(steps, stageIndex, (index) =>
    navigation.setParams({ stageIndex: index })
  );
  const { frameWidth } = useSolutionLayout();
  const scrollerRef = useRef<ColumnsScroller>(null);
  const showsAnswers = walkThrough.stage.kind === 'answers';

  useEffect(() => {
    if (showsAnswers) scrollerRef.current?.scrollTo('overview');
  }, [showsAnswers]);

  function followCurrentStep(): void {
    if (!showsAnswers) scrollerRef.current?.scrollTo('stepsEnd');
  }

  const title = t(`solver.${request.solverId}`);
  if (solution.status === 'invalid') {
    return (
      <InvalidRequestNotice
        title={title}
        issue={solution.issues[0]}
        onEdit={() => navigation.popTo('SolverInput', request)}
      />
    );
  }

  const drawingWithoutAnswers = (
    <>
      <BranchSketch
        solverId={request.solverId}
        solution={solution}
        branchIndex={steps[walkThrough.stage.stepIndex]?.branchIndex ?? 0}
        hidesFound
      />
      {graph && canPreviewGraph(request.solverId, graph) && <GraphCard graph={graph} hidesFound />}
    </>
  );
  return (
    <ScreenFrame title={title} variant="stack" maxWidth={frameWidth}>
      <WalkThroughProgress walkThrough={walkThrough} stepCount={steps.length} />
      <SolutionColumns
        ref={scrollerRef}
        overview={
          <>
            {statement && <Formula expr={statement} align="center" />}
            {showsAnswers ? (
              <SolutionResults request={request} solution={solution} />
            ) : (
              drawingWithoutAnswers
            )}
          </>
        }
        steps={<WalkThroughSteps steps={steps} stage={walkThrough.stage} />}
        onContentSizeChange={followCurrentStep}
      />
      <WalkThroughControls
        walkThrough={walkThrough}
        onFinish={() => navigation.popTo('Solution', request)}
      />
    </ScreenFrame>
  );
}
