import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeypadArea } from '@/components/keypad/KeypadArea';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { UnitConverterPanel } from '@/components/units/UnitConverterPanel';
import { useKeypad } from '@/hooks/keypad/useKeypad';
import { useTranslate } from '@/hooks/useTranslate';
import type { TabScreenProps } from '@/navigation/types';
import { SPACING } from '@/theme';

export function UnitsScreen(screenProps: TabScreenProps<'Units'>): ReactNode {
  const t = useTranslate();
  const keypad = useKeypad();
  return (
    <ScreenFrame title={t('tab.units')} variant="tab">
      <KeypadArea
        isAboveTabBar
        keypad={keypad}
        submitLabel={t('units.done')}
        onSubmit={() => keypad.closeKeypad()}
        contentStyle={styles.content}
      >
        <UnitConverterPanel {...screenProps} />
      </KeypadArea>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm + SPACING.xs } });
