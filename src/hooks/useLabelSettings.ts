import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { LabelSettings } from '@/services/drawing/labelText';
import { usePrintOptions } from './usePrintOptions';

/** What the labels of a drawing follow. The result is stable while the settings are. */
export function useLabelSettings(): LabelSettings {
  const printOptions = usePrintOptions();
  const { fontScale } = useWindowDimensions();
  return useMemo(() => ({ printOptions, fontScale }), [printOptions, fontScale]);
}
