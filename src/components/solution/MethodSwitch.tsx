import type { ReactNode } from 'react';
import { ChipRow } from '@/components/shared/ChipRow';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import { getSolver } from '@/services/solver/catalog/registry';
import type { SolveRequest } from '@/services/solver/core';

interface MethodSwitchProps {
  request: SolveRequest;
  onSelect: (method: string) => void;
}

/** The solver's methods, if it has any. */
export function MethodSwitch({ request, onSelect }: MethodSwitchProps): ReactNode {
  const t = useTranslate();
  const { translate } = usePrintOptions();
  const { methods } = getSolver(request.solverId);
  if (!methods) return null;
  return (
    <ChipRow
      accessibilityLabel={t('solution.method')}
      options={methods.map(({ id, label }) => ({ id, label: translate(label) }))}
      selectedId={request.method ?? methods[0].id}
      onSelect={onSelect}
    />
  );
}
