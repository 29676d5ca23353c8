import { createContext, useContext, type ReactNode } from 'react';
import { ThemedText, type TextColorName } from '@/components/shared/ThemedText';
import { TouchTarget } from '@/components/shared/TouchTarget';
import type { UnitConverter } from '@/hooks/units/useUnitConverter';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import { convertToUnit, type Conversion } from '@/services/units/convertAmount';
import type { Unit } from '@/services/units/unitTable';
import { createStylesHook, SPACING } from '@/theme';
import { AmountText } from './AmountText';

/** A context and not a prop, so that a key press renders only the amount of each row. */
export const ConversionContext = createContext<Conversion | null>(null);

interface ConversionRowProps {
  unit: Unit;
  isTarget: boolean;
  hasDivider: boolean;
  onSelectUnit: UnitConverter['selectUnit'];
}

export function ConversionRow({
  unit,
  isTarget,
  hasDivider,
  onSelectUnit,
}: ConversionRowProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const color = isTarget ? 'primary' : 'text';
  return (
    <TouchTarget
      role="radio"
      aria-checked={isTarget}
      onPress={() => onSelectUnit('to', unit.id)}
      style={[styles.row, hasDivider && styles.divider]}
    >
      <ThemedText
        size="sm"
        weight={isTarget ? 'semiBold' : 'regular'}
        color={color}
        style={styles.name}
      >
        {t(`unit.${unit.id}`)}
      </ThemedText>
      <RowAmount unit={unit} color={color} />
    </TouchTarget>
  );
}

function RowAmount({ unit, color }: { unit: Unit; color: TextColorName }): ReactNode {
  const t = useTranslate();
  const { decimals } = usePrintOptions();
  const conversion = useContext(ConversionContext);
  if (!conversion) throw new Error('ConversionRow was rendered outside ConversionContext');
  const amount = convertToUnit(conversion, unit, decimals);
  return amount ? (
    <AmountText amount={amount} size="sm" weight="semiBold" color={color} />
  ) : (
    <ThemedText size="sm" color="muted">
      {t('units.tooLarge')}
    </ThemedText>
  );
}

const useStyles = createStylesHook((palette) => ({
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
