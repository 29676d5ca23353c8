import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, SIZE, SPACING, usePalette } from '@/theme';
import { TouchTarget } from './TouchTarget';

interface ScrollArrowProps {
  side: 'left' | 'right';
  onPress: () => void;
}

/** Covers the end of a row that has more beyond it. It is no tab stop: focus scrolls the row. */
export function ScrollArrow({ side, onPress }: ScrollArrowProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const t = useTranslate();
  const Icon = side === 'left' ? ChevronLeft : ChevronRight;
  return (
    <TouchTarget
      aria-label={t(side === 'left' ? 'input.previousOptions' : 'input.nextOptions')}
      tabIndex={-1}
      onPress={onPress}
      style={[styles.target, styles[side]]}
    >
      <View style={styles.backdrop}>
        <Icon size={SIZE.icon} color={palette.primary} />
      </View>
    </TouchTarget>
  );
}

const useStyles = createStylesHook((palette) => ({
  target: { position: 'absolute', top: 0, bottom: 0 },
  left: { left: 0, alignItems: 'flex-start' },
  right: { right: 0, alignItems: 'flex-end' },
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    backgroundColor: palette.background,
  },
}));
