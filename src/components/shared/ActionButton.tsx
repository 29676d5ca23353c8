import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { createStylesHook, RADIUS, SIZE, SPACING, usePalette } from '@/theme';
import { ThemedText, type TextColorName } from './ThemedText';
import { TouchTarget } from './TouchTarget';

type ButtonVariant = 'filled' | 'tonal' | 'plain' | 'destructive';

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** With large text it is omitted, which leaves its width to `label`. */
  icon?: LucideIcon;
  /** A fuller name for screen readers. It must contain `label`. */
  accessibilityLabel?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The factor that Android 14 applies to text of this size at a system font size of 200%. */
const MAX_LABEL_FONT_SCALE = 1.75;

const CONTENT_COLORS: Readonly<Record<ButtonVariant, TextColorName>> = {
  filled: 'onPrimary',
  tonal: 'primary',
  plain: 'primary',
  destructive: 'onDestructive',
};

export function ActionButton({
  label,
  variant = 'filled',
  icon: Icon,
  style,
  ...targetProps
}: ActionButtonProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const color = CONTENT_COLORS[variant];
  return (
    <TouchTarget {...targetProps} style={[styles.button, styles[variant], style]}>
      {Icon && !hasLargeText && <Icon size={SIZE.smallIcon} color={palette[color]} />}
      <ThemedText
        size={variant === 'plain' ? 'sm' : 'md'}
        weight="semiBold"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.mainButton,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.lg,
  },
  filled: { backgroundColor: palette.primary },
  tonal: { backgroundColor: palette.tint },
  plain: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.sm },
  destructive: { backgroundColor: palette.destructive },
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
}));
