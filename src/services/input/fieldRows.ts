import type { ChoiceField, Field, ListField, TupleField } from '@/services/solver/core';

/** Fields of one cell each, side by side, or one field that has a row of its own. */
export type FieldRow =
  | {
      readonly kind: 'cells';
      readonly key: string;
      readonly fields: readonly Field[];
      readonly columnCount: number;
    }
  | TupleField
  | ListField
  | ChoiceField;

/** Arranges `fields` in order. The length unit is left out, because it is not typed. */
export function arrangeFieldRows(fields: readonly Field[], maxColumnCount: number): FieldRow[] {
  const numberColumnCount = Math.min(maxColumnCount, getPreferredColumnCount(fields));
  const rows: FieldRow[] = [];
  for (const field of fields) {
    const lastRow = rows[rows.length - 1];
    if (field.kind === 'tuple' || field.kind === 'list' || field.kind === 'choice') {
      rows.push(field);
    } else if (field.kind === 'equation') {
      rows.push({ kind: 'cells', key: field.key, fields: [field], columnCount: 1 });
    } else if (field.kind === 'lengthUnit') {
      continue;
    } else if (lastRow?.kind === 'cells' && lastRow.fields.length < lastRow.columnCount) {
      rows[rows.length - 1] = { ...lastRow, fields: [...lastRow.fields, field] };
    } else {
      rows.push({ kind: 'cells', key: field.key, fields: [field], columnCount: numberColumnCount });
    }
  }
  return rows;
}

/** Three required numbers share a row, so a, b and c read as they do in their equation. */
function getPreferredColumnCount(fields: readonly Field[]): number {
  const numberFields = fields.filter(({ kind }) => ['number', 'integer', 'angle'].includes(kind));
  if (numberFields.length === 1) return 1;
  // Pairs such as a1 and a0, which make up one coefficient, stay side by side.
  const [firstStem, secondStem] = numberFields.map(({ key }) => key.replace(/\d$/, ''));
  if (firstStem === secondStem) return 2;
  const isAllRequired = numberFields.every((field) => !field.isOptional);
  return isAllRequired && numberFields.length % 3 === 0 ? 3 : 2;
}
