import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasCompactHeight } from '@/hooks/useHasCompactHeight';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, RADIUS, SIZE, SPACING } from '@/theme';
import { ActionButton } from './ActionButton';
import { ThemedText } from './ThemedText';

const MAX_DIALOG_WIDTH = 420;

/** The title is then as large as body text at a system font size of 200%. */
const MAX_TITLE_FONT_SCALE = 1.6;

interface ThemedDialogProps {
  title: string;
  /** A paragraph under the title. */
  message?: string;
  /** The buttons, with the confirming one last. The default `variant` is `tonal`. */
  actions: readonly Omit<ComponentProps<typeof ActionButton>, 'style'>[];
  /** Called on Escape, on Android's back button and on a tap outside. */
  onDismiss: () => void;
  /** Focus a field here: with `autoFocus`, focus would not return to the opening control. */
  onShow?: () => void;
  /** Rows under `children`. They scroll by themselves, unless the window has a compact height. */
  list?: ReactNode;
  /** The height of the scrolling `list`. The default is that of its content. */
  listHeight?: number;
  children?: ReactNode;
}

/**
 * The app's one dialog, open while it is mounted. Paper's dialog parts sit in React Native's Modal
 * because Paper's own container has no dialog role, traps no focus and ignores Escape.
 */
export function ThemedDialog({
  title,
  message,
  actions,
  onDismiss,
  onShow,
  list,
  listHeight,
  children,
}: ThemedDialogProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const hasCompactHeight = useHasCompactHeight();
  // Above the keyboard of a low window, a fixed title and fixed actions would take all the height.
  const scrollsOnlyList = list !== undefined && !hasCompactHeight;
  const body = (
    <>
      <Dialog.Title maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} style={styles.title}>
        {title}
      </Dialog.Title>
      <Dialog.Content style={styles.content}>
        {message !== undefined && <ThemedText color="muted">{message}</ThemedText>}
        {children}
        {scrollsOnlyList ? (
          <ScrollView keyboardShouldPersistTaps="handled" style={{ height: listHeight }}>
            {list}
          </ScrollView>
        ) : (
          list
        )}
      </Dialog.Content>
      <View style={styles.actions}>
        {actions.map((action) => (
          <ActionButton key={action.label} variant="tonal" {...action} style={styles.action} />
        ))}
      </View>
    </>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onDismiss}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.viewport, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <View style={styles.card} onAccessibilityEscape={onDismiss}>
            {scrollsOnlyList ? (
              body
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                {body}
              </ScrollView>
            )}
          </View>
          {/* After the card, so that the card's first control receives the initial focus. */}
          <Pressable
            role="button"
            aria-label={t('common.dismissDialog')}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.md },
  card: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    overflow: 'hidden',
    borderRadius: RADIUS.xl,
    backgroundColor: palette.surface,
  },
  title: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
  content: { flexShrink: 1, gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.md,
  },
  action: { flexGrow: 1, flexShrink: 1, minHeight: SIZE.touchTarget },
}));
