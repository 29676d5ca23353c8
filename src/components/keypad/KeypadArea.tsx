import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import {
  CARD_INSET,
  ContentWidthContext,
  useContentWidth,
} from '@/components/formula/contentWidth';
import { KeypadContext, type KeypadController } from '@/hooks/keypad/keypadController';
import { useActiveInputScroll } from '@/hooks/keypad/useActiveInputScroll';
import { useCloseKeypadOnBack } from '@/hooks/keypad/useCloseKeypadOnBack';
import { useIsKeypadBeside } from '@/hooks/keypad/useIsKeypadBeside';
import { createStylesHook, RADIUS, SPACING } from '@/theme';
import { Keypad } from './Keypad';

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
  const isBeside = useIsKeypadBeside();
  const isOpen = useStore(keypad.store, (state) => state.activeId !== null);
  const layout = useStore(keypad.store, (state) => state.layout);
  const { scrollProps, contentRef } = useActiveInputScroll(keypad);
  const [cardContentWidth, setCardContentWidth] = useState(useContentWidth());
  useCloseKeypadOnBack(keypad, isOpen);

  // `onSubmit` usually closes over the typed text. Behind a ref, it does not re-render every key.
  const onSubmitRef = useRef(onSubmit);
  useEffect(() => {
    onSubmitRef.current = onSubmit;
  });
  const handleSubmit = useCallback(() => onSubmitRef.current(), []);
  const context = useMemo(() => ({ keypad, onSubmit: handleSubmit }), [keypad, handleSubmit]);

  // A keypad at the side narrows the column. A screen that is covered by another measures 0.
  function recordColumnWidth(columnWidth: number): void {
    if (columnWidth > 0) setCardContentWidth(columnWidth - CARD_INSET);
  }

  const bottomInset = { paddingBottom: isAboveTabBar ? 0 : insets.bottom };
  return (
    <KeypadContext value={context}>
      <View style={[styles.fill, isBeside && styles.sideBySide]}>
        <View
          onLayout={({ nativeEvent }) => recordColumnWidth(nativeEvent.layout.width)}
          style={[styles.fill, (isBeside || !isOpen) && bottomInset]}
        >
          <ScrollView {...scrollProps} keyboardShouldPersistTaps="always">
            <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
              <ContentWidthContext value={cardContentWidth}>{children}</ContentWidthContext>
            </View>
          </ScrollView>
          {banner && (
            <ScrollView
              keyboardShouldPersistTaps="always"
              alwaysBounceVertical={false}
              style={styles.banner}
            >
              {banner}
            </ScrollView>
          )}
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
  // With large text, an unbounded banner would leave no height to the inputs.
  banner: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  footer: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: palette.surface,
    boxShadow: `0 -1px 0 ${palette.divider}`,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
  sidePanel: { width: SIDE_KEYPAD_WIDTH, maxHeight: '100%', alignSelf: 'flex-end' },
}));
