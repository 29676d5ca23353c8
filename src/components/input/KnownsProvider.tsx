import { createContext, useContext, useDeferredValue, useMemo, type ReactNode } from 'react';
import { useFormSelector } from '@/hooks/input/formStore';
import { listFilledKeys } from '@/services/input/form';
import type { KnownsAnalysis } from '@/services/solver/core';

const KnownsContext = createContext<KnownsAnalysis | null>(null);

/** Analyzes the filled fields of the mode `any`, after the key press that filled one is painted. */
export function KnownsProvider({ children }: { children: ReactNode }): ReactNode {
  const analyzeKnowns = useFormSelector(({ form }) =>
    form.mode.id === 'any' ? form.solver.analyzeKnowns : undefined
  );
  const filledKeys = useDeferredValue(useFormSelector(({ form }) => listFilledKeys(form)));
  const analysis = useMemo(() => analyzeKnowns?.(filledKeys) ?? null, [analyzeKnowns, filledKeys]);
  return <KnownsContext value={analysis}>{children}</KnownsContext>;
}

/** Null in every mode but `any`. */
export function useKnownsAnalysis(): KnownsAnalysis | null {
  return useContext(KnownsContext);
}
