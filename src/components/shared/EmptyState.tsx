import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, RADIUS, SPACING, usePalette } from '@/theme';
import { ThemedText } from './ThemedText';

const ICON_SIZE = 32;
const MAX_TEXT_WIDTH = 320;

interface EmptyStateProps {
  icon: LucideIcon;
  title?: string;
  /** Says what to do next. */
  text: string;
  /** An optional button. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, text, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon size={ICON_SIZE} color={palette.primary} />
      </View>
      <View style={styles.texts}>
        {title !== undefined && (
          <ThemedText size="lg" weight="semiBold" style={styles.text}>
            {title}
          </ThemedText>
        )}
        <ThemedText color="muted" style={styles.text}>
          {text}
        </ThemedText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  badge: { padding: SPACING.md, borderRadius: RADIUS.xl, backgroundColor: palette.tint },
  texts: { gap: SPACING.xs, width: '100%', maxWidth: MAX_TEXT_WIDTH },
  text: { textAlign: 'center' },
}));
