import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { ChipSection } from './ChipSection';
import { useFormSelector } from './formStore';

export const MethodSelector = memo(function MethodSelector(): ReactNode {
  const { t } = useTranslation();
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
