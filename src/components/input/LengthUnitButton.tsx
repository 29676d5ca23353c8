import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { UnitPickerDialog } from '@/components/units/UnitPickerDialog';
import { useFormSelector } from '@/hooks/input/formStore';
import { useTranslate } from '@/hooks/useTranslate';
import { getText, setText } from '@/services/input/drafts';
import { findUnit } from '@/services/units/unitTable';

/** Shows and chooses a figure's optional unit of length. */
export function LengthUnitButton({ fieldKey }: { fieldKey: string }): ReactNode {
  const t = useTranslate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const unit = findUnit(useFormSelector(({ form }) => getText(form.drafts, fieldKey)));
  const editDrafts = useFormSelector((state) => state.editDrafts);
  return (
    <>
      <ActionButton
        variant="plain"
        icon={ChevronDown}
        label={unit ? t('input.unit', { symbol: unit.symbol }) : t('input.noUnit')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      />
      {isPickerOpen && (
        <UnitPickerDialog
          category="length"
          allowsNone
          selectedId={unit?.id ?? null}
          onSelect={(unitId) => editDrafts((drafts) => setText(drafts, fieldKey, unitId ?? ''))}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexDirection: 'row-reverse', gap: 2 } });
