import { memo, type ReactNode } from 'react';
import { useFormSelector } from '@/hooks/input/formStore';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import { ChipSection } from './ChipSection';

export const MethodSelector = memo(function MethodSelector(): ReactNode {
  const t = useTranslate();
  const { translate } = usePrintOptions();
  const { methods, selectedId, editForm } = useFormSelector((state) => ({
    methods: state.form.solver.methods,
    selectedId: state.form.method,
    editForm: state.editForm,
  }));
  if (!methods) return null;
  return (
    <ChipSection
      accessibilityLabel={t('input.methodHeading')}
      options={methods.map(({ id, label }) => ({ id, label: translate(label) }))}
      selectedId={selectedId}
      onSelect={(method) => editForm((form) => ({ ...form, method }))}
    />
  );
});
