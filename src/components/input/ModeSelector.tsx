import { memo, type ReactNode } from 'react';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useFormSelector } from '@/hooks/input/formStore';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import { selectMode } from '@/services/input/form';
import { speakMessage } from '@/services/math/printing/speech';
import { ChipSection } from './ChipSection';

/** Two modes, such as 2D and 3D, are a toggle. More are a row of chips. */
export const ModeSelector = memo(function ModeSelector(): ReactNode {
  const t = useTranslate();
  const printOptions = usePrintOptions();
  const { modes, selectedId, editForm } = useFormSelector((state) => ({
    modes: state.form.solver.modes,
    selectedId: state.form.mode.id,
    editForm: state.editForm,
  }));
  if (modes.length === 1) return null;

  const options = modes.map(({ id, label: message }) => ({
    id,
    message,
    label: printOptions.translate(message),
    accessibilityLabel: speakMessage(message, printOptions),
  }));
  const Control = modes.length === 2 ? SegmentedControl : ChipSection;
  return (
    <Control
      accessibilityLabel={t('input.modeHeading')}
      options={options}
      selectedId={selectedId}
      onSelect={(modeId) => editForm((form) => selectMode(form, modeId))}
    />
  );
});
