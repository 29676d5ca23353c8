import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Formula } from '@/components/formula/Formula';
import { Sentence } from '@/components/formula/Sentence';
import { createMessage, type Expr, type Message } from '@/services/math';
import type { Field } from '@/services/solver/core';
import { SPACING } from '@/theme';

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
  const isHeading = variant === 'heading';
  return (
    <Sentence
      message={getFieldName(field)}
      size="sm"
      weight={isHeading ? 'semiBold' : 'regular'}
      color="muted"
      style={isHeading && styles.heading}
    />
  );
});

/** Names a cell by its symbol alone, where a heading or a template explains the symbol. */
export function SymbolPrefix({ symbol }: { symbol: Expr }): ReactNode {
  return (
    <View aria-hidden style={styles.prefix}>
      <Formula expr={symbol} color="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.xs },
  prefix: { marginRight: SPACING.xs / 2 },
});
