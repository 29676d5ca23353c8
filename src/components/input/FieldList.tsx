import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormSelector } from '@/hooks/input/formStore';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { arrangeFieldRows, type FieldRow } from '@/services/input/fieldRows';
import { CellRow } from './CellRow';
import { ChoiceInput } from './ChoiceInput';
import { CELL_GAP, useMaxColumnCount } from './gridMetrics';
import { ListInput } from './ListInput';
import { TupleInput } from './TupleInput';

/** A longer label wraps in a third of a row. */
const MAX_SHORT_LABEL_LENGTH = 6;

export const FieldList = memo(function FieldList(): ReactNode {
  const mode = useFormSelector(({ form }) => form.mode);
  const { translate } = usePrintOptions();
  const hasLongLabels =
    mode.template === undefined &&
    mode.fields.some(
      (field) =>
        field.kind !== 'lengthUnit' && translate(field.label).length > MAX_SHORT_LABEL_LENGTH
    );
  const rows = arrangeFieldRows(mode.fields, Math.min(useMaxColumnCount(), hasLongLabels ? 2 : 3));
  return <View style={styles.list}>{rows.map(renderRow)}</View>;
});

function renderRow(row: FieldRow): ReactNode {
  switch (row.kind) {
    case 'cells':
      return <CellRow key={row.key} fields={row.fields} columnCount={row.columnCount} />;
    case 'tuple':
      return <TupleInput key={row.key} field={row} />;
    case 'list':
      return <ListInput key={row.key} field={row} />;
    case 'choice':
      return <ChoiceInput key={row.key} field={row} />;
  }
}

const styles = StyleSheet.create({ list: { gap: CELL_GAP } });
