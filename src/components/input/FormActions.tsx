import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { useFormSelector, useFormStore } from '@/hooks/input/formStore';
import { useKeypadContext } from '@/hooks/keypad/keypadController';
import { useTranslate } from '@/hooks/useTranslate';
import { getEntryCellId } from '@/services/input/focusOrder';
import {
  clearForm,
  fillExample,
  findUnitField,
  listFilledKeys,
  type Form,
} from '@/services/input/form';
import { SPACING } from '@/theme';
import { LengthUnitButton } from './LengthUnitButton';

export const FormActions = memo(function FormActions(): ReactNode {
  const t = useTranslate();
  const unitKey = useFormSelector(({ form }) => findUnitField(form.mode)?.key);
  return (
    <View style={styles.row}>
      {unitKey !== undefined && <LengthUnitButton fieldKey={unitKey} />}
      <UndoableButton label={t('input.example')} replaceForm={fillExample} />
      <UndoableButton label={t('input.clear')} replaceForm={clearForm} />
    </View>
  );
});

interface UndoableButtonProps {
  label: string;
  replaceForm: (form: Form) => Form;
}

/** After it has replaced typed text, the button reads Undo until the next edit. */
function UndoableButton({ label, replaceForm }: UndoableButtonProps): ReactNode {
  const t = useTranslate();
  const { keypad } = useKeypadContext();
  const formStore = useFormStore();
  const [change, setChange] = useState<{ before: Form; after: Form } | null>(null);
  const undoneForm = useFormSelector(({ form }) => (change?.after === form ? change.before : null));

  function applyReplacement(): void {
    const { form: before, editForm } = formStore.getState();
    const after = undoneForm ?? replaceForm(before);
    const isUndoable = undoneForm === null && listFilledKeys(before).length > 0;
    setChange(isUndoable ? { before, after } : null);
    editForm(() => after);
    formStore.setState({ issues: [] });
    const isEmptied = listFilledKeys(after).length === 0;
    if (isEmptied && keypad.getActiveId() !== null) keypad.focusInput(getEntryCellId(after));
  }

  return (
    <ActionButton
      variant="plain"
      label={undoneForm ? t('input.undo') : label}
      onPress={applyReplacement}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -SPACING.xs,
  },
});
