import Footprints from 'lucide-react-native/icons/footprints';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
import { useAnswerSelection } from '@/hooks/useAnswerSelection';
import { useSolution } from '@/hooks/useSolution';
import { useSolutionLayout } from '@/hooks/useSolutionLayout';
import type { StackScreenProps } from '@/navigation/types';

/** The number of steps that can be visible when the screen opens. */
const INITIAL_STEP_COUNT = { underDrawing: 2, withoutDrawing: 6 };

export function SolutionScreen({ route, navigation }: StackScreenProps<'Solution'>): ReactNode {
  const request = route.params;
  const { t } = useTranslation();
  const solution = useSolution(request);
  const selection = useAnswerSelection(solution);
  const { hasTwoColumns, frameWidth } = useSolutionLayout();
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

  const hasDrawing = solution.graph !== null || solution.branches.some(({ figure }) => figure);
  const stepsPosition = hasDrawing && !hasTwoColumns ? 'underDrawing' : 'withoutDrawing';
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
              stepIndexes={selectedAnswer?.stepIndexes}
              initialCount={INITIAL_STEP_COUNT[stepsPosition]}
            />
          </>
        }
      />
      <SolutionActions request={request} solution={solution} onEdit={editInputs} />
    </ScreenFrame>
  );
}
