import Footprints from 'lucide-react-native/icons/footprints';
import { useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { Formula } from '@/components/formula/Formula';
import { IconButton } from '@/components/shared/IconButton';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { InvalidRequestNotice } from '@/components/solution/InvalidRequestNotice';
import { MethodSwitch } from '@/components/solution/MethodSwitch';
import { SolutionActions } from '@/components/solution/SolutionActions';
import { SolutionColumns, type ColumnsScroller } from '@/components/solution/SolutionColumns';
import { SolutionResults } from '@/components/solution/SolutionResults';
import { StepFilterNotice } from '@/components/solution/StepFilterNotice';
import { StepList } from '@/components/solution/StepList';
import { countVisibleSteps } from '@/components/solution/visibleSteps';
import { useAnswerSelection } from '@/hooks/solution/useAnswerSelection';
import { useSolution } from '@/hooks/solution/useSolution';
import { useSolutionLayout } from '@/hooks/solution/useSolutionLayout';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowMetrics } from '@/hooks/useWindowMetrics';
import type { StackScreenProps } from '@/navigation/types';

export function SolutionScreen(props: StackScreenProps<'Solution'>): ReactNode {
  const { params } = props.route;
  // A preloaded screen mounts with new state, in a background render that yields to key presses.
  const isPending = useDeferredValue<object | null>(params, null) !== params;
  return params.isPreloaded && isPending ? null : <SolutionContent {...props} />;
}

function SolutionContent({ route, navigation }: StackScreenProps<'Solution'>): ReactNode {
  const request = route.params;
  const t = useTranslate();
  const solution = useSolution(request);
  const selection = useAnswerSelection(solution);
  const { hasTwoColumns, frameWidth } = useSolutionLayout();
  const windowHeight = useWindowMetrics().height;
  const scrollerRef = useRef<ColumnsScroller>(null);
  const selectedAnswer = selection?.selectedAnswer;

  useEffect(() => {
    if (selectedAnswer) scrollerRef.current?.scrollTo('stepsStart');
  }, [selectedAnswer]);

  const title = t(`solver.${request.solverId}`);
  const editInputs = (): void => navigation.popTo('SolverInput', request);
  if (solution.status === 'invalid') {
    return <InvalidRequestNotice title={title} issue={solution.issues[0]} onEdit={editInputs} />;
  }

  const visibleStepCount = countVisibleSteps({
    solverId: request.solverId,
    solution,
    hasSelectableAnswers: selection !== undefined,
    hasTwoColumns,
    frameWidth,
    windowHeight,
  });
  return (
    <ScreenFrame
      title={title}
      variant="stack"
      maxWidth={frameWidth}
      actions={
        <IconButton
          icon={Footprints}
          accessibilityLabel={t('walkThrough.open')}
          onPress={() => navigation.navigate('WalkThrough', request)}
        />
      }
    >
      <SolutionColumns
        ref={scrollerRef}
        overview={
          <>
            {solution.statement && <Formula expr={solution.statement} align="center" />}
            <SolutionResults request={request} solution={solution} selection={selection} />
          </>
        }
        steps={
          <>
            <MethodSwitch
              request={request}
              onSelect={(method) => navigation.setParams({ method })}
            />
            {selection && <StepFilterNotice {...selection} stepCount={solution.steps.length} />}
            <StepList
              steps={solution.steps}
              selectedIndexes={selectedAnswer?.stepIndexes}
              initialCount={visibleStepCount}
              isPreloaded={request.isPreloaded}
            />
          </>
        }
      />
      <SolutionActions request={request} solution={solution} onEdit={editInputs} />
    </ScreenFrame>
  );
}
