import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSolutionLayout } from '@/hooks/solution/useSolutionLayout';
import { useWindowMetrics } from '@/hooks/useWindowMetrics';
import { createStylesHook, SIZE, SPACING } from '@/theme';

/** A row of buttons at the bottom of a screen, clear of the home indicator. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const spansWindow = useSolutionLayout().frameWidth === useWindowMetrics().width;
  return (
    <View style={[styles.bar, spansWindow && styles.filledBar, { paddingBottom }]}>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: palette.divider },
  filledBar: { backgroundColor: palette.surface },
  buttons: {
    flexDirection: 'row',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: SIZE.readableWidth,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
