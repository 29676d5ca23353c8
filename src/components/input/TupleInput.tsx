import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/shared/ThemedText';
import { useFieldCells, useFormSelector } from '@/hooks/input/formStore';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import { convertInputToText } from '@/services/input/cellConversion';
import type { Cell } from '@/services/input/drafts';
import { createMessage } from '@/services/math';
import { printText } from '@/services/math/printing/printText';
import type { TupleField } from '@/services/solver/core';
import { SIZE, SPACING } from '@/theme';
import { CellGroup } from './CellGroup';
import { CellInput } from './CellInput';
import { getFieldName, SymbolPrefix } from './FieldLabel';
import {
  AFFIX_WIDTH,
  CELL_GAP,
  getCellWidth,
  useFormWidth,
  useHasOverlongText,
  useMaxColumnCount,
} from './gridMetrics';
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
  const t = useTranslate();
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

function ComponentCells({ field, cells }: { field: TupleField; cells: Cell[] }): ReactNode {
  const printOptions = usePrintOptions();
  const formWidth = useFormWidth();
  const columnCount = Math.min(useMaxColumnCount(), cells.length === 3 ? 3 : 2);
  const isCoordinateRow = field.template === undefined && columnCount === cells.length;
  const columnWidth = isCoordinateRow
    ? Math.floor((formWidth - (cells.length + 1) * PUNCTUATION_WIDTH) / cells.length)
    : getCellWidth(formWidth, columnCount);
  const isStacked = useHasOverlongText(cells, columnWidth - (isCoordinateRow ? 0 : AFFIX_WIDTH));
  // Inside brackets, the position names a coordinate, which leaves the whole cell to its text.
  const hasBrackets = isCoordinateRow && !isStacked;
  const separator = printOptions.decimalMark === ',' ? ';' : ',';

  return (
    <View style={[styles.components, !hasBrackets && styles.grid]}>
      {field.components.map((component, index) => (
        <Fragment key={cells[index].id}>
          {hasBrackets && <Punctuation text={index === 0 ? '(' : separator} />}
          <CellInput
            field={field}
            cell={cells[index]}
            name={createMessage('input.itemName', { name: getFieldName(field), item: component })}
            width={isStacked ? formWidth : columnWidth}
            {...(hasBrackets
              ? { placeholder: printText(component, printOptions) }
              : { prefix: <SymbolPrefix symbol={component} />, reservedWidth: AFFIX_WIDTH })}
          />
        </Fragment>
      ))}
      {hasBrackets && <Punctuation text=")" />}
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
  components: { flex: 1, flexDirection: 'row' },
  grid: { flexWrap: 'wrap', gap: CELL_GAP },
  punctuation: {
    width: PUNCTUATION_WIDTH,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
