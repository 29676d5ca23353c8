import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/shared/ThemedText';
import { convertInputToText } from '@/services/input/cellConversion';
import type { Cell } from '@/services/input/drafts';
import { createMessage } from '@/services/math';
import type { TupleField } from '@/services/solver/core';
import { SIZE, SPACING } from '@/theme';
import { CellGroup } from './CellGroup';
import { CellInput } from './CellInput';
import { getFieldName, SymbolPrefix } from './FieldLabel';
import { useFieldCells, useFormSelector } from './formStore';
import { getCellWidth, useFormWidth, useMaxColumnCount } from './gridMetrics';
import { TupleHeading } from './TupleHeading';

const PUNCTUATION_WIDTH = SPACING.md;

/** A point or a vector as (x, y), or a line or a circle as its numbers or as an equation. */
export function TupleInput({ field }: { field: TupleField }): ReactNode {
  const cells = useFieldCells(field);
  const isEquation = cells[0].syntax === 'equation';
  return (
    <CellGroup cells={cells} heading={<TupleHeading field={field} isEquation={isEquation} />}>
      {isEquation ? (
        <EquationCell field={field} cell={cells[0]} />
      ) : (
        <ComponentCells field={field} cells={cells} />
      )}
    </CellGroup>
  );
}

function EquationCell({ field, cell }: { field: TupleField; cell: Cell }): ReactNode {
  const { t } = useTranslation();
  const conventions = useFormSelector(({ form }) => form.conventions);
  const example = convertInputToText(field.equationExample ?? '', 'equation', conventions);
  return (
    <CellInput
      field={field}
      cell={cell}
      name={getFieldName(field)}
      width={useFormWidth()}
      placeholder={t('input.forExample', { example })}
    />
  );
}

function ComponentCells({
  field,
  cells,
}: {
  field: TupleField;
  cells: readonly Cell[];
}): ReactNode {
  const formWidth = useFormWidth();
  const columnCount = Math.min(useMaxColumnCount(), cells.length === 3 ? 3 : 2);
  const separator = useFormSelector(({ form }) =>
    form.conventions.decimalMark === ',' ? ';' : ','
  );
  const hasBrackets = field.template === undefined && columnCount === cells.length;
  const width = hasBrackets
    ? Math.floor((formWidth - (cells.length + 1) * PUNCTUATION_WIDTH) / cells.length)
    : getCellWidth(formWidth, columnCount);

  const inputs = field.components.map((component, index) => (
    <CellInput
      key={cells[index].id}
      field={field}
      cell={cells[index]}
      name={createMessage('input.itemName', { name: getFieldName(field), item: component })}
      width={width}
      prefix={<SymbolPrefix symbol={component} />}
    />
  ));
  if (!hasBrackets) return inputs;
  return (
    <View style={styles.coordinates}>
      {inputs.map((input, index) => (
        <Fragment key={input.key}>
          <Punctuation text={index === 0 ? '(' : separator} />
          {input}
        </Fragment>
      ))}
      <Punctuation text=")" />
    </View>
  );
}

function Punctuation({ text }: { text: string }): ReactNode {
  return (
    <View aria-hidden style={styles.punctuation}>
      <ThemedText size="xl" color="muted" allowFontScaling={false}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  coordinates: { flexDirection: 'row' },
  punctuation: {
    width: PUNCTUATION_WIDTH,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
