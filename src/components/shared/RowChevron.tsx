import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { SIZE, usePalette } from '@/theme';

/** Marks a ListRow that opens a screen or a dialog. */
export function RowChevron(): ReactNode {
  const palette = usePalette();
  return <ChevronRight size={SIZE.smallIcon} color={palette.muted} />;
}
