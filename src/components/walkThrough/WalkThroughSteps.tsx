import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SpringIn } from '@/components/shared/SpringIn';
import { ThemedText } from '@/components/shared/ThemedText';
import { StepRow } from '@/components/solution/StepRow';
import { StepsCard } from '@/components/solution/StepsCard';
import { StepWorking } from '@/components/solution/StepWorking';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import type { Stage } from '@/hooks/walkThrough/useWalkThrough';
import type { PrintOptions } from '@/services/math/printing/notation';
import { speakExpr, speakMessage } from '@/services/math/printing/speech';
import { getStepLines, type Step } from '@/services/solver/core';
import { createStylesHook, RADIUS, SPACING } from '@/theme';

interface WalkThroughStepsProps {
  steps: readonly Step[];
  stage: Stage;
}

/** The steps up to `stage`. While a step is only a hint, a prompt stands for its working. */
export function WalkThroughSteps({ steps, stage }: WalkThroughStepsProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  useAnnouncement(speakStage(steps, stage, usePrintOptions()));
  return (
    <View role="log">
      <StepsCard>
        {steps.slice(0, stage.stepIndex + 1).map((step, index) => {
          const isCurrent = index === stage.stepIndex && stage.kind !== 'answers';
          return (
            <SpringIn key={index}>
              <StepRow
                step={step}
                previousStep={steps[index - 1]}
                number={index + 1}
                isCurrent={isCurrent}
              >
                {isCurrent && stage.kind === 'hint' ? (
                  <ThemedText size="sm" color="muted" style={styles.prompt}>
                    {t('walkThrough.prompt')}
                  </ThemedText>
                ) : (
                  <SpringIn style={styles.working}>
                    <StepWorking step={step} />
                  </SpringIn>
                )}
              </StepRow>
            </SpringIn>
          );
        })}
      </StepsCard>
    </View>
  );
}

function speakStage(steps: readonly Step[], stage: Stage, options: PrintOptions): string {
  if (stage.kind === 'answers') return options.translate({ key: 'walkThrough.complete' });
  const step = steps[stage.stepIndex];
  if (stage.kind !== 'working') return speakMessage(step.explanation, options);
  return getStepLines(step)
    .map((line) => speakExpr(line, options))
    .join('. ');
}

const useStyles = createStylesHook((palette) => ({
  working: { gap: SPACING.sm },
  prompt: {
    padding: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
    borderRadius: RADIUS.md,
    textAlign: 'center',
  },
}));
