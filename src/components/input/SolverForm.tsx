import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeypadArea } from '@/components/keypad/KeypadArea';
import { ActionButton } from '@/components/shared/ActionButton';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { SolutionPreloader } from '@/components/solution/SolutionPreloader';
import { FavoriteStar } from '@/components/topics/FavoriteStar';
import { useFormSelector } from '@/hooks/input/formStore';
import { useFormFocus } from '@/hooks/input/useFormFocus';
import { useFormSubmission } from '@/hooks/input/useFormSubmission';
import { useIsKeypadBeside } from '@/hooks/keypad/useIsKeypadBeside';
import { useKeypad } from '@/hooks/keypad/useKeypad';
import { useTranslate } from '@/hooks/useTranslate';
import { hasSketch } from '@/services/sketch/sketchCatalog';
import type { SolverId } from '@/services/solver/catalog/sections';
import { SIZE, SPACING } from '@/theme';
import { FieldList } from './FieldList';
import { FormActions } from './FormActions';
import { FormBanner } from './FormBanner';
import { InputSketch } from './InputSketch';
import { KnownsProvider } from './KnownsProvider';
import { MethodSelector } from './MethodSelector';
import { ModeSelector } from './ModeSelector';
import { TemplateCard } from './TemplateCard';
import { TutorButtons } from './TutorButtons';

export const SolverForm = memo(function SolverForm({
  solverId,
}: {
  solverId: SolverId;
}): ReactNode {
  const t = useTranslate();
  const keypad = useKeypad();
  const submitForm = useFormSubmission(keypad);
  const focusNextCell = useFormFocus(keypad);
  const modeId = useFormSelector(({ form }) => form.mode.id);
  const method = useFormSelector(({ form }) => form.method);
  const solveForm = (): void => submitForm('Solution');
  return (
    <ScreenFrame
      title={t(`solver.${solverId}`)}
      variant="stack"
      actions={<FavoriteStar solverId={solverId} />}
      maxWidth={useIsKeypadBeside() ? SIZE.twoColumnWidth : SIZE.readableWidth}
    >
      <KnownsProvider>
        <KeypadArea
          keypad={keypad}
          submitLabel={t('input.solve')}
          onSubmit={solveForm}
          onFocusNext={focusNextCell}
          banner={<FormBanner />}
          footer={<ActionButton label={t('input.solve')} onPress={solveForm} />}
          contentStyle={styles.content}
        >
          {hasSketch(solverId) && <InputSketch />}
          <ModeSelector />
          {!hasSketch(solverId) && <TemplateCard />}
          <FieldList />
          <MethodSelector />
          <FormActions />
          <TutorButtons onSubmit={submitForm} />
        </KeypadArea>
      </KnownsProvider>
      <SolutionPreloader solverId={solverId} mode={modeId} method={method} />
    </ScreenFrame>
  );
});

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
