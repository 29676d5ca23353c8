import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListCard } from '@/components/shared/ListCard';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { ThemedText } from '@/components/shared/ThemedText';
import { TouchTarget } from '@/components/shared/TouchTarget';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import type { UnitConverter } from '@/hooks/useUnitConverter';
import { speakAmount } from '@/services/units/amountText';
import { convertToAllUnits, type Conversion } from '@/services/units/convertAmount';
import type { RoundedAmount } from '@/services/units/roundedAmount';
import type { Unit } from '@/services/units/unitTable';
import { createStylesHook, SPACING } from '@/theme';
import { AmountText } from './AmountText';

interface ConversionTableProps {
  conversion: Conversion;
  onSelectUnit: UnitConverter['selectUnit'];
}

/** The amount in every unit of its category. A press on a row makes that unit the target. */
export const ConversionTable = memo(function ConversionTable({
  conversion: { amount, from, to },
  onSelectUnit,
}: ConversionTableProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const printOptions = usePrintOptions();
  const rows = convertToAllUnits(amount.value, from, printOptions.decimals);
  return (
    <View>
      <SectionHeading style={styles.heading}>{t('units.tableHeading')}</SectionHeading>
      <ListCard role="radiogroup" aria-label={t('units.tableHeading')}>
        {rows.map(({ unit, result }, index) => (
          <ConversionRow
            key={unit.id}
            unit={unit}
            result={result}
            isTarget={unit === to}
            hasDivider={index > 0}
            onSelectUnit={onSelectUnit}
          />
        ))}
      </ListCard>
    </View>
  );
});

interface ConversionRowProps extends Pick<ConversionTableProps, 'onSelectUnit'> {
  unit: Unit;
  /** Null if the amount is too large in `unit`. */
  result: RoundedAmount | null;
  isTarget: boolean;
  hasDivider: boolean;
}

function ConversionRow({
  unit,
  result,
  isTarget,
  hasDivider,
  onSelectUnit,
}: ConversionRowProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const printOptions = usePrintOptions();
  const name = t(`unit.${unit.id}`);
  const speech = result ? speakAmount(result, printOptions) : t('units.tooLarge');
  const color = isTarget ? 'primary' : 'text';
  return (
    <TouchTarget
      key={unit.id}
      role="radio"
      aria-checked={isTarget}
      aria-label={`${name}: ${speech}`}
      onPress={() => onSelectUnit('to', unit.id)}
      style={[styles.row, hasDivider && styles.divider]}
    >
      <ThemedText
        size="sm"
        weight={isTarget ? 'semiBold' : 'regular'}
        color={color}
        style={styles.name}
      >
        {name}
      </ThemedText>
      {result ? (
        <AmountText amount={result} size="sm" weight="semiBold" color={color} />
      ) : (
        <ThemedText size="sm" color="muted">
          {speech}
        </ThemedText>
      )}
    </TouchTarget>
  );
}

const useStyles = createStylesHook((palette) => ({
  heading: { marginTop: SPACING.xs },
  // An amount that does not fit beside the name moves to its own line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  divider: { borderTopWidth: 1, borderTopColor: palette.divider },
  name: { flexGrow: 1, flexBasis: '48%' },
}));
