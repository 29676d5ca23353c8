import Ruler from 'lucide-react-native/icons/ruler';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeypadArea } from '@/components/keypad/KeypadArea';
import { EmptyState } from '@/components/shared/EmptyState';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { CategoryChips } from '@/components/units/CategoryChips';
import { ConversionTable } from '@/components/units/ConversionTable';
import { ConverterCard } from '@/components/units/ConverterCard';
import { WorkingCard } from '@/components/units/WorkingCard';
import { useKeypad } from '@/hooks/useKeypad';
import { useTranslate } from '@/hooks/useTranslate';
import { useUnitConverter } from '@/hooks/useUnitConverter';
import type { TabScreenProps } from '@/navigation/types';
import { SPACING } from '@/theme';

export function UnitsScreen(screenProps: TabScreenProps<'Units'>): ReactNode {
  const t = useTranslate();
  const keypad = useKeypad();
  const converter = useUnitConverter(screenProps);
  // A key press paints the amount and the result first. The working and the table follow.
  const deferredConversion = useDeferredValue(converter.conversion);
  return (
    <ScreenFrame title={t('tab.units')} variant="tab">
      <KeypadArea
        isAboveTabBar
        keypad={keypad}
        submitLabel={t('units.done')}
        onSubmit={() => keypad.closeKeypad()}
        contentStyle={styles.content}
      >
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
      </KeypadArea>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm + SPACING.xs } });
