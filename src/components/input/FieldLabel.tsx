import { memo, type ReactNode } from 'react';
import { Sentence } from '@/components/formula/Sentence';
import { createMessage, type Message } from '@/services/math';
import type { Field } from '@/services/solver/core';

/** A field's label and its symbol: "Radius r". */
export function getFieldName({ label, symbol }: Field): Message {
  return symbol ? createMessage('input.fieldName', { label, symbol }) : label;
}

interface FieldLabelProps {
  field: Field;
  /** A heading stands above several cells. A caption stands inside the frame of one. */
  variant: 'heading' | 'caption';
}

export const FieldLabel = memo(function FieldLabel({ field, variant }: FieldLabelProps): ReactNode {
  const weight = variant === 'heading' ? 'semiBold' : 'regular';
  return <Sentence message={getFieldName(field)} size="sm" weight={weight} color="muted" />;
});
