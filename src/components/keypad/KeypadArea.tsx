import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useActiveInputScroll } from '@/hooks/useActiveInputScroll';
import { useCloseKeypadOnBack } from '@/hooks/useCloseKeypadOnBack';
import { createStylesHook, RADIUS, SPACING } from '@/theme';
import { Keypad } from './Keypad';
import { KeypadContext, type KeypadController } from './keypadController';

/** In a landscape window lower than this, the keypad stands beside the content. */
const MIN_STACKED_HEIGHT = 560;
const SIDE_KEYPAD_WIDTH = 320;

interface KeypadAreaProps {
  keypad: KeypadController;
  /** The label of the main key. */
  submitLabel: string;
  /** Called by the main key and by Enter. */
  onSubmit: () => void;
  /** If absent, the keypad has no "Next field" key. Its identity should be stable. */
  onFocusNext?: () => void;
  /** Stays in view under the content. */
  banner?: ReactNode;
  /** Takes the keypad's position while it is closed. */
  footer?: ReactNode;
  /** A tab bar already keeps the content clear of the bottom inset. */
  isAboveTabBar?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolling content with MathInputs, and their keypad. The keypad never overlaps the content. */
export function KeypadArea({
  keypad,
  submitLabel,
  onSubmit,
  onFocusNext,
  banner,
  footer,
  isAboveTabBar = false,
  contentStyle,
  children,
}: KeypadAreaProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isOpen = useStore(keypad.store, (state) => state.activeId !== null);
  const layout = useStore(keypad.store, (state) => state.layout);
  const { scrollProps, contentRef } = useActiveInputScroll(keypad);
  useCloseKeypadOnBack(keypad, isOpen);

  // `onSubmit` usually closes over the typed text. Behind a ref, it does not re-render every key.
  const onSubmitRef = useRef(onSubmit);
  useEffect(() => {
    onSubmitRef.current = onSubmit;
  });
  const handleSubmit = useCallback(() => onSubmitRef.current(), []);
  const context = useMemo(() => ({ keypad, onSubmit: handleSubmit }), [keypad, handleSubmit]);

  const isBeside = width > height && height < MIN_STACKED_HEIGHT;
  const bottomInset = { paddingBottom: isAboveTabBar ? 0 : insets.bottom };
  return (
    <KeypadContext value={context}>
      <View style={[styles.fill, isBeside && styles.sideBySide]}>
        <View style={[styles.fill, (isBeside || !isOpen) && bottomInset]}>
          <ScrollView {...scrollProps} keyboardShouldPersistTaps="always">
            <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
              {children}
            </View>
          </ScrollView>
          {banner}
          {!isOpen && footer && <View style={styles.footer}>{footer}</View>}
        </View>
        {isOpen && (
          <ScrollView
            keyboardShouldPersistTaps="always"
            scrollEnabled={isBeside}
            bounces={false}
            style={[styles.panel, isBeside && styles.sidePanel]}
            contentContainerStyle={bottomInset}
          >
            <Keypad
              key={layout}
              layout={layout}
              submitLabel={submitLabel}
              onFocusNext={onFocusNext}
            />
          </ScrollView>
        )}
      </View>
    </KeypadContext>
  );
}

const useStyles = createStylesHook((palette) => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: palette.surface,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
  sidePanel: { width: SIDE_KEYPAD_WIDTH, maxHeight: '100%', alignSelf: 'flex-end' },
}));
