import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { createStylesHook, RADIUS, SPACING } from '@/theme';
import { ThemedText, type TextColorName } from './ThemedText';
import { TouchTarget } from './TouchTarget';

interface ListRowProps extends Omit<ComponentProps<typeof TouchTarget>, 'children'> {
  title: string;
  titleColor?: TextColorName;
  subtitle?: string;
  /** A decorative icon. With large text it is omitted, which leaves its width to `title`. */
  leading?: ReactNode;
  /** Content at the end of the pressable area, such as a value or a chevron. */
  trailing?: ReactNode;
  /** A separate control after the pressable area, since controls must not be nested. */
  accessory?: ReactNode;
  /** Draws a line above the row. */
  hasDivider?: boolean;
}

/** A pressable row. It has no side padding: ListCard or a dialog provides that. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  accessory,
  hasDivider = false,
  style,
  ...targetProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.row, hasDivider && styles.divider, style]}>
      <TouchTarget {...targetProps} style={styles.target}>
        {!hasLargeText && leading}
        <View style={styles.texts}>
          <ThemedText weight="medium" color={titleColor}>
            {title}
          </ThemedText>
          {subtitle !== undefined && (
            <ThemedText size="sm" color="muted">
              {subtitle}
            </ThemedText>
          )}
        </View>
        {trailing}
      </TouchTarget>
      {accessory}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: { borderTopWidth: 1, borderTopColor: palette.divider },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
  },
  texts: { flex: 1 },
}));
