import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { ThemedText } from '@/components/shared/ThemedText';
import { useKeypadContext } from '@/hooks/keypad/keypadController';
import { createStylesHook, RADIUS, SIZE, SPACING } from '@/theme';
import { MathInput, type MathInputProps } from './MathInput';

const BORDER_WIDTH = 2;

/** The border and the padding on each side of the text. */
export const FRAME_INSET = 14;

interface MathFieldProps extends MathInputProps {
  /** Shown above the text. A string is set as a caption. */
  label?: ReactNode;
  /** Shown before the text, such as the name of a coordinate. */
  prefix?: ReactNode;
  /** A unit shown after the text. */
  suffix?: string;
  /** A button or an icon at the end of the frame. */
  accessory?: ReactNode;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Shown under the text, such as its typeset preview. */
  children?: ReactNode;
}

/** A MathInput in a labelled frame. A tap anywhere in the frame focuses it. */
export function MathField({
  label,
  prefix,
  suffix,
  accessory,
  hasError = false,
  style,
  children,
  ...inputProps
}: MathFieldProps): ReactNode {
  const styles = useStyles();
  const { keypad } = useKeypadContext();
  const isActive = useStore(keypad.store, (state) => state.activeId === inputProps.inputId);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => keypad.focusInput(inputProps.inputId)}
      style={[
        styles.frame,
        style,
        isActive && styles.active,
        hasError && styles.invalid,
        hasError && isActive && styles.activeInvalid,
      ]}
    >
      {label !== undefined && (
        <View aria-hidden style={styles.label}>
          {typeof label === 'string' ? (
            <ThemedText size="sm" color="muted">
              {label}
            </ThemedText>
          ) : (
            label
          )}
        </View>
      )}
      <View style={styles.inputRow}>
        {prefix}
        <MathInput {...inputProps} />
        {suffix !== undefined && (
          <ThemedText aria-hidden color="muted">
            {suffix}
          </ThemedText>
        )}
        {accessory}
      </View>
      {children}
    </Pressable>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: FRAME_INSET - BORDER_WIDTH,
    paddingVertical: SPACING.xs / 2,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.md,
    borderColor: palette.tint,
    backgroundColor: palette.surface,
  },
  active: { borderColor: palette.primary },
  invalid: { borderColor: palette.error },
  activeInvalid: { outlineWidth: 1.5, outlineStyle: 'solid', outlineColor: palette.error },
  // The input is taller than its text, so the label moves into that space.
  label: { paddingTop: SPACING.xs, marginBottom: -SPACING.sm + SPACING.xs / 2 },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
