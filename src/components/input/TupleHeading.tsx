import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Formula } from '@/components/formula/Formula';
import { ActionButton } from '@/components/shared/ActionButton';
import { useFormSelector } from '@/hooks/input/formStore';
import { useKeypadContext } from '@/hooks/keypad/keypadController';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import { EMPTY_DRAFTS, listCells, setEquationEntry } from '@/services/input/drafts';
import { speakMessage } from '@/services/math/printing/speech';
import type { TupleField } from '@/services/solver/core';
import { SPACING } from '@/theme';
import { FieldLabel, getFieldName } from './FieldLabel';

interface TupleHeadingProps {
  field: TupleField;
  isEquation: boolean;
}

/** The name of a tuple, how its numbers combine, and its switch to a typed equation and back. */
export function TupleHeading({ field, isEquation }: TupleHeadingProps): ReactNode {
  const t = useTranslate();
  const { keypad } = useKeypadContext();
  const editDrafts = useFormSelector((state) => state.editDrafts);
  const name = speakMessage(getFieldName(field), usePrintOptions());
  const switchLabel = t(isEquation ? 'input.typeNumbers' : 'input.typeEquation');

  function switchEntry(): void {
    const [firstCell] = listCells(field, setEquationEntry(EMPTY_DRAFTS, field.key, !isEquation));
    keypad.focusInput(firstCell.id);
    editDrafts((drafts) => setEquationEntry(drafts, field.key, !isEquation));
  }

  return (
    <View style={styles.heading}>
      <View style={styles.name}>
        <FieldLabel field={field} variant="heading" />
        {field.template && !isEquation && <Formula expr={field.template} size="sm" />}
      </View>
      {field.equationExample !== undefined && (
        <ActionButton
          variant="plain"
          label={switchLabel}
          accessibilityLabel={t('input.itemName', { name, item: switchLabel })}
          onPress={switchEntry}
          style={styles.switchButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  name: { flexGrow: 1, gap: SPACING.xs / 2 },
  switchButton: { marginRight: -SPACING.sm },
});
