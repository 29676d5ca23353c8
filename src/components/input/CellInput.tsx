import { useMemo, type ReactNode } from 'react';
import { MathField } from '@/components/mathField/MathField';
import { TypesetPreview } from '@/components/mathField/TypesetPreview';
import { useFormSelector } from '@/hooks/input/formStore';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import { useWindowMetrics } from '@/hooks/useWindowMetrics';
import { DEGREE_SIGN_PATTERN } from '@/services/input/angleText';
import { readCellText } from '@/services/input/cellReading';
import { getText, type Cell } from '@/services/input/drafts';
import { enterText } from '@/services/input/form';
import type { Message } from '@/services/math';
import { speakMessage } from '@/services/math/printing/speech';
import type { Field } from '@/services/solver/core';
import { findFittingSize, useFormWidth } from './gridMetrics';

interface CellInputProps {
  field: Field;
  cell: Cell;
  /** The accessible name. */
  name: Message;
  width: number;
  /** The part of `width` that a prefix, a suffix or an accessory takes. */
  reservedWidth?: number;
  label?: ReactNode;
  prefix?: ReactNode;
  accessory?: ReactNode;
  placeholder?: string;
}

/** One text input of the form, with its preview. */
export function CellInput({
  field,
  cell,
  name,
  width,
  reservedWidth = 0,
  ...frameProps
}: CellInputProps): ReactNode {
  const t = useTranslate();
  const printOptions = usePrintOptions();
  const { fontScale } = useWindowMetrics();
  const formWidth = useFormWidth();
  const { text, conventions, hasError, isInequality, editForm } = useFormSelector((state) => ({
    text: getText(state.form.drafts, cell.id),
    conventions: state.form.conventions,
    hasError: state.issues.some((issue) => issue.cellIds.includes(cell.id)),
    isInequality: state.form.solver.id.endsWith('-inequality'),
    editForm: state.editForm,
  }));
  const reading = useMemo(
    () => (text.trim() === '' ? null : readCellText(text, cell.syntax, conventions)),
    [text, cell.syntax, conventions]
  );

  const isAngle = cell.syntax === 'angle';
  const textSize = findFittingSize(text, width - reservedWidth, fontScale) ?? 'sm';
  const spokenName = speakMessage(name, printOptions);
  const angleSuffix = conventions.angleUnit === 'deg' ? '°' : 'rad';
  return (
    <MathField
      {...frameProps}
      inputId={cell.id}
      layout={cell.syntax === 'equation' && isInequality ? 'inequality' : cell.syntax}
      value={text}
      size={text === '' && frameProps.placeholder ? 'md' : textSize}
      onChangeText={(nextText) => editForm((form) => enterText(form, field, cell.id, nextText))}
      accessibilityLabel={
        isAngle ? t(`input.angleName.${conventions.angleUnit}`, { name: spokenName }) : spokenName
      }
      suffix={isAngle && !DEGREE_SIGN_PATTERN.test(text) ? angleSuffix : undefined}
      hasError={hasError}
      style={{ width }}
    >
      {reading && !(hasError && reading.issue) && (
        <TypesetPreview reading={reading} inset={formWidth - width} />
      )}
    </MathField>
  );
}
