import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Formula } from '@/components/formula/Formula';
import type { CellReading } from '@/services/input/cellReading';
import { createStylesHook, SPACING } from '@/theme';

interface TypesetPreviewProps {
  reading: CellReading;
  /** The dp of the content width that lie outside the field's text. */
  inset?: number;
}

/**
 * The typed text as it will be read. While the text is unreadable, as "3/" is on the way to "3/4",
 * the last preview stays and is dimmed, so that the layout does not jump with each key.
 */
export function TypesetPreview({ reading, inset }: TypesetPreviewProps): ReactNode {
  const styles = useStyles();
  const [lastPreview, setLastPreview] = useState(reading.preview);
  const isStale = reading.issue !== null;
  if (!isStale && lastPreview !== reading.preview) setLastPreview(reading.preview);

  if (lastPreview === null) return null;
  return (
    <View aria-hidden={isStale} style={[styles.preview, isStale && styles.stale]}>
      <Formula expr={lastPreview} color="primary" inset={inset} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  preview: { paddingVertical: SPACING.sm, borderTopWidth: 1, borderTopColor: palette.divider },
  stale: { opacity: 0.35 },
}));
