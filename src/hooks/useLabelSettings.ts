import { useMemo } from 'react';
import type { LabelSettings } from '@/services/drawing/labels/labelText';
import { usePrintOptions } from './usePrintOptions';
import { useWindowMetrics } from './useWindowMetrics';

/** What the labels of a drawing follow. The result is stable while the settings are. */
export function useLabelSettings(): LabelSettings {
  const printOptions = usePrintOptions();
  const { fontScale } = useWindowMetrics();
  return useMemo(() => ({ printOptions, fontScale }), [printOptions, fontScale]);
}
