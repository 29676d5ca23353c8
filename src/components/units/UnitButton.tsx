import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState, type ReactNode } from 'react';
import { ThemedText } from '@/components/shared/ThemedText';
import { TouchTarget } from '@/components/shared/TouchTarget';
import type { ConversionSide, UnitConverter } from '@/hooks/units/useUnitConverter';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import { printUnitSymbol } from '@/services/units/unitSymbol';
import type { Unit } from '@/services/units/unitTable';
import { createStylesHook, RADIUS, SIZE, SPACING, usePalette } from '@/theme';
import { UnitPickerDialog } from './UnitPickerDialog';

interface UnitButtonProps {
  side: ConversionSide;
  unit: Unit;
  onSelectUnit: UnitConverter['selectUnit'];
}

/** Shows the unit on one side of a conversion, and opens its picker. */
export const UnitButton = memo(function UnitButton({
  side,
  unit,
  onSelectUnit,
}: UnitButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const t = useTranslate();
  const symbol = printUnitSymbol(unit, usePrintOptions());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <TouchTarget
        aria-label={t(`units.button.${side}`, { symbol, name: t(`unit.${unit.id}`) })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <ThemedText weight="medium">{symbol}</ThemedText>
        <ChevronDown size={SIZE.smallIcon} color={palette.text} />
      </TouchTarget>
      {isPickerOpen && (
        <UnitPickerDialog
          title={t(`units.picker.${side}`)}
          category={unit.category}
          selectedId={unit.id}
          onSelect={(id) => id && onSelectUnit(side, id)}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
});

const useStyles = createStylesHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: palette.background,
  },
}));
