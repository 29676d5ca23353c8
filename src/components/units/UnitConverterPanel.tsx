import Ruler from 'lucide-react-native/icons/ruler';
import { useDeferredValue, type ReactNode } from 'react';
import { EmptyState } from '@/components/shared/EmptyState';
import { useUnitConverter } from '@/hooks/units/useUnitConverter';
import { useTranslate } from '@/hooks/useTranslate';
import type { TabScreenProps } from '@/navigation/types';
import { CategoryChips } from './CategoryChips';
import { ConversionTable } from './ConversionTable';
import { ConverterCard } from './ConverterCard';
import { WorkingCard } from './WorkingCard';

/** Holds the converter's state, so that a key press renders neither the frame nor the keypad. */
export function UnitConverterPanel(screenProps: TabScreenProps<'Units'>): ReactNode {
  const t = useTranslate();
  const converter = useUnitConverter(screenProps);
  // A key press paints the amount and the result first. The working and the table follow.
  const deferredConversion = useDeferredValue(converter.conversion);
  return (
    <>
      <CategoryChips category={converter.category} onSelect={converter.setCategory} />
      <ConverterCard converter={converter} />
      {deferredConversion && (
        <>
          <WorkingCard step={deferredConversion.step} />
          <ConversionTable conversion={deferredConversion} onSelectUnit={converter.selectUnit} />
        </>
      )}
      {!converter.conversion && !converter.issue && (
        <EmptyState icon={Ruler} text={t('units.emptyHint')} />
      )}
    </>
  );
}
