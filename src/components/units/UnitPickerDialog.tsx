import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/shared/ListRow';
import { SearchField } from '@/components/shared/SearchField';
import { ThemedDialog } from '@/components/shared/ThemedDialog';
import { ThemedText } from '@/components/shared/ThemedText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import { searchUnits } from '@/services/units/searchUnits';
import { printUnitSymbol } from '@/services/units/unitSymbol';
import { listUnits, type UnitCategory, type UnitId } from '@/services/units/unitTable';
import { createStylesHook, SIZE, SPACING, usePalette } from '@/theme';

/** The half row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 8.5;
const ROW_HEIGHT = SIZE.touchTarget + 1;

interface UnitPickerDialogProps {
  category: UnitCategory;
  selectedId: string | null;
  /** Called with null for "No unit". `onDismiss` follows. */
  onSelect: (id: UnitId | null) => void;
  onDismiss: () => void;
  allowsNone?: boolean;
  title?: string;
}

export function UnitPickerDialog({
  category,
  selectedId,
  onSelect,
  onDismiss,
  allowsNone = false,
  title,
}: UnitPickerDialogProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const printOptions = usePrintOptions();
  const [query, setQuery] = useState('');
  const units = searchUnits(category, query, printOptions);
  // The height ignores the query, so that the search field does not move during typing.
  const listHeight = Math.min(listUnits(category).length, MAX_VISIBLE_ROW_COUNT) * ROW_HEIGHT;
  useAnnouncement(units.length === 0 ? t('units.picker.noMatch') : null);

  function selectUnit(id: UnitId | null): void {
    onSelect(id);
    onDismiss();
  }

  const list = (
    <>
      {units.length === 0 && (
        <ThemedText role="alert" color="muted" style={styles.noMatch}>
          {t('units.picker.noMatch')}
        </ThemedText>
      )}
      <View role="radiogroup" aria-label={t(`units.category.${category}`)}>
        {allowsNone && query === '' && (
          <UnitOption
            name={t('units.picker.none')}
            isSelected={selectedId === null}
            hasDivider={false}
            onPress={() => selectUnit(null)}
          />
        )}
        {units.map((unit, index) => (
          <UnitOption
            key={unit.id}
            name={t(`unit.${unit.id}`)}
            symbol={printUnitSymbol(unit, printOptions)}
            isSelected={unit.id === selectedId}
            hasDivider={index > 0 || (allowsNone && query === '')}
            onPress={() => selectUnit(unit.id)}
          />
        ))}
      </View>
    </>
  );

  return (
    <ThemedDialog
      list={list}
      listHeight={listHeight}
      title={title ?? t('units.picker.title')}
      actions={[{ label: t('common.cancel'), onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      <SearchField
        label={t('units.picker.search')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => query.trim() !== '' && units.length > 0 && selectUnit(units[0].id)}
        style={styles.search}
      />
    </ThemedDialog>
  );
}

interface UnitOptionProps {
  name: string;
  symbol?: string;
  isSelected: boolean;
  hasDivider: boolean;
  onPress: () => void;
}

function UnitOption({ name, symbol, isSelected, ...rowProps }: UnitOptionProps): ReactNode {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      title={name}
      trailing={
        <>
          {isSelected && <Check size={SIZE.smallIcon} color={palette.primary} />}
          <ThemedText size="sm" weight="medium" color={isSelected ? 'primary' : 'muted'}>
            {symbol}
          </ThemedText>
        </>
      }
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  search: { backgroundColor: palette.background },
  noMatch: { paddingVertical: SPACING.lg, textAlign: 'center' },
}));
