import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText, type TextColorName } from '@/components/shared/ThemedText';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { printAmountParts, speakAmount } from '@/services/units/amountText';
import type { RoundedAmount } from '@/services/units/roundedAmount';
import type { FontSizeName, FontWeightName } from '@/theme';

const EXPONENT_SIZES: Readonly<Record<FontSizeName, FontSizeName>> = {
  xs: 'xs',
  sm: 'xs',
  md: 'xs',
  lg: 'sm',
  xl: 'md',
  xxl: 'lg',
};

interface AmountTextProps {
  amount: RoundedAmount;
  size: FontSizeName;
  weight: FontWeightName;
  color: TextColorName;
}

/** An amount in the interface font. The exponent is a second Text, since Text has no superscript. */
export function AmountText({ amount, size, ...textProps }: AmountTextProps): ReactNode {
  const printOptions = usePrintOptions();
  const { base, exponent } = printAmountParts(amount, printOptions.decimalMark);
  const baseText = (
    <ThemedText
      {...textProps}
      aria-label={speakAmount(amount, printOptions)}
      size={size}
      style={styles.base}
    >
      {base}
    </ThemedText>
  );
  if (exponent === '') return baseText;
  return (
    <View style={styles.row}>
      {baseText}
      <ThemedText {...textProps} aria-hidden size={EXPONENT_SIZES[size]} style={styles.exponent}>
        {exponent}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, alignItems: 'flex-start' },
  base: { flexShrink: 1, minWidth: 0 },
  exponent: { top: -3 },
});
