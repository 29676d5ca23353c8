import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, RADIUS, SIZE, SPACING } from '@/theme';

/** A row of buttons at the bottom of a screen, clear of the home indicator. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const paddingBottom = SPACING.sm + useSafeAreaInsets().bottom;
  const isInset = useWindowDimensions().width > SIZE.readableWidth;
  return (
    <View style={[styles.bar, isInset ? styles.insetBar : styles.fullBar, { paddingBottom }]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: SIZE.readableWidth,
    paddingTop: SPACING.sm,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  fullBar: { paddingHorizontal: SPACING.md, borderTopWidth: 1 },
  insetBar: {
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
}));
