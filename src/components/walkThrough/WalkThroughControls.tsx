import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { BarIconButton } from '@/components/solution/BarIconButton';
import { BottomBar } from '@/components/solution/BottomBar';
import { useTranslate } from '@/hooks/useTranslate';
import type { WalkThrough } from '@/hooks/walkThrough/useWalkThrough';

interface WalkThroughControlsProps {
  walkThrough: WalkThrough;
  onFinish: () => void;
}

/** The label of the main button, by the kind of stage that it reveals. */
const FORWARD_LABEL_KEYS = {
  hint: 'walkThrough.nextStep',
  remark: 'walkThrough.nextStep',
  working: 'walkThrough.showWorking',
  answers: 'walkThrough.showAnswers',
} as const;

export function WalkThroughControls({
  walkThrough: { nextStage, canGoBack, goBack, goForward },
  onFinish,
}: WalkThroughControlsProps): ReactNode {
  const t = useTranslate();
  return (
    <BottomBar>
      <BarIconButton
        icon={Undo2}
        accessibilityLabel={t('walkThrough.previous')}
        disabled={!canGoBack}
        onPress={goBack}
      />
      <ActionButton
        label={t(nextStage ? FORWARD_LABEL_KEYS[nextStage.kind] : 'walkThrough.openSolution')}
        onPress={nextStage ? goForward : onFinish}
        style={styles.forwardButton}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  forwardButton: { flex: 1 },
});
