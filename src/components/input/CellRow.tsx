import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useFormSelector } from '@/hooks/input/formStore';
import { useTranslate } from '@/hooks/useTranslate';
import { convertInputToText } from '@/services/input/cellConversion';
import { EMPTY_DRAFTS, listAllCells } from '@/services/input/drafts';
import type { Field } from '@/services/solver/core';
import { SIZE, usePalette } from '@/theme';
import { CellGroup } from './CellGroup';
import { CellInput } from './CellInput';
import { FieldLabel, getFieldName, SymbolPrefix } from './FieldLabel';
import { AFFIX_WIDTH, getCellWidth, useFormWidth, useHasOverlongText } from './gridMetrics';
import { useKnownsAnalysis } from './KnownsProvider';

interface CellRowProps {
  /** Each has one cell. */
  fields: readonly Field[];
  columnCount: number;
}

export function CellRow({ fields, columnCount }: CellRowProps): ReactNode {
  const t = useTranslate();
  const palette = usePalette();
  const derivedKeys = useKnownsAnalysis()?.derivedKeys ?? [];
  const { mode, conventions } = useFormSelector(({ form }) => ({
    mode: form.mode,
    conventions: form.conventions,
  }));
  const cells = listAllCells(fields, EMPTY_DRAFTS);
  const formWidth = useFormWidth();
  const columnWidth = getCellWidth(formWidth, columnCount);
  const width = useHasOverlongText(cells, columnWidth - AFFIX_WIDTH) ? formWidth : columnWidth;
  const showsOnlySymbols = mode.template !== undefined && columnCount === 3;

  function getPlaceholder(field: Field): string | undefined {
    if (derivedKeys.includes(field.key)) return t('input.follows');
    if (field.isOptional && mode.id !== 'any') return t('input.optional');
    if (field.kind !== 'equation') return undefined;
    const example = convertInputToText(String(mode.example[field.key]), 'equation', conventions);
    return t('input.forExample', { example });
  }

  return (
    <CellGroup cells={cells}>
      {fields.map((field, index) => (
        <CellInput
          key={field.key}
          field={field}
          cell={cells[index]}
          name={getFieldName(field)}
          width={width}
          reservedWidth={AFFIX_WIDTH}
          {...(showsOnlySymbols && field.symbol
            ? { prefix: <SymbolPrefix symbol={field.symbol} /> }
            : { label: <FieldLabel field={field} variant="caption" /> })}
          placeholder={getPlaceholder(field)}
          accessory={
            derivedKeys.includes(field.key) && (
              <Check size={SIZE.smallIcon} color={palette.success} />
            )
          }
        />
      ))}
    </CellGroup>
  );
}
