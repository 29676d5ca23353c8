import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { Toast } from '@/hooks/useToast';
import { useWindowMetrics } from '@/hooks/useWindowMetrics';
import { SIZE, SPACING } from '@/theme';

/** The height of the tab bar or of a row of bottom buttons, at a font scale of 1. */
const BOTTOM_BAR_HEIGHT = SIZE.mainButton + SPACING.lg;

interface ToastBarProps extends Toast {
  onDismiss: () => void;
}

export function ToastBar({ text, action, onDismiss }: ToastBarProps): ReactNode {
  const { fontScale } = useWindowMetrics();
  const isMotionReduced = useReducedMotion();
  // On Android, Snackbar is a live region that is never flattened.
  useAnnouncement(Platform.OS === 'android' ? null : text);
  return (
    <Snackbar
      visible
      role="alert"
      elevation={0}
      duration={action ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
      action={action && { ...action, contentStyle: styles.action }}
      onDismiss={onDismiss}
      theme={{ animation: { scale: isMotionReduced ? 0 : 1 } }}
      wrapperStyle={[styles.wrapper, { bottom: BOTTOM_BAR_HEIGHT * Math.max(fontScale, 1) }]}
      style={styles.bar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: SIZE.readableWidth, alignSelf: 'center' },
  bar: { marginHorizontal: SPACING.md },
  action: { minHeight: SIZE.touchTarget },
});
