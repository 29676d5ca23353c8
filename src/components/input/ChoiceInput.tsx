import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useFormSelector } from '@/hooks/input/formStore';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { getChoiceId, setText } from '@/services/input/drafts';
import type { ChoiceField } from '@/services/solver/core';
import { SPACING } from '@/theme';
import { FieldLabel } from './FieldLabel';

export function ChoiceInput({ field }: { field: ChoiceField }): ReactNode {
  const { translate } = usePrintOptions();
  const selectedId = useFormSelector(({ form }) => getChoiceId(field, form.drafts));
  const editDrafts = useFormSelector((state) => state.editDrafts);
  return (
    <View style={styles.choice}>
      <FieldLabel field={field} variant="heading" />
      <SegmentedControl
        accessibilityLabel={translate(field.label)}
        options={field.options.map(({ id, label, symbol }) => ({
          id,
          label: symbol ?? translate(label),
          accessibilityLabel: translate(label),
        }))}
        selectedId={selectedId}
        onSelect={(id) => editDrafts((drafts) => setText(drafts, field.key, id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACING.xs } });
