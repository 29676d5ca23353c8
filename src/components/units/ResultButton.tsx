import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchTarget } from '@/components/shared/TouchTarget';
import { useAmountSize } from '@/hooks/units/useAmountSize';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCopyText } from '@/hooks/useCopyText';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import { printText } from '@/services/math/printing/printText';
import { printAmountParts, speakAmount } from '@/services/units/amountText';
import { createAmountExpr, type RoundedAmount } from '@/services/units/roundedAmount';
import { createMeasure } from '@/services/units/unitSymbol';
import type { Unit } from '@/services/units/unitTable';
import { RADIUS, SPACING, usePalette } from '@/theme';
import { AmountText } from './AmountText';

const ICON_SIZE = 16;

interface ResultButtonProps {
  result: RoundedAmount;
  unit: Unit;
  /** Has a screen reader speak each new `result`. */
  isAnnounced: boolean;
}

/** The converted amount. A press copies it with its unit. */
export function ResultButton({ result, unit, isAnnounced }: ResultButtonProps): ReactNode {
  const palette = usePalette();
  const t = useTranslate();
  const printOptions = usePrintOptions();
  const copyText = useCopyText();
  const { base, exponent } = printAmountParts(result, printOptions.decimalMark);
  const size = useAmountSize(base + exponent);
  const speech = speakAmount(result, printOptions);
  useAnnouncement(isAnnounced ? speech : null);
  return (
    <TouchTarget
      aria-label={t('units.copyResult', { result: speech })}
      onPress={() =>
        copyText(printText(createMeasure(createAmountExpr(result), unit), printOptions))
      }
      style={styles.button}
    >
      <AmountText amount={result} size={size} weight="bold" color="primary" />
      <View>
        <Copy size={ICON_SIZE} color={palette.muted} />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
});
