import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput } from 'react-native-paper';
import type { KeypadLayout } from '@/components/keypad/keyLayouts';
import { useKeypadContext } from '@/hooks/keypad/keypadController';
import { useTextEditor } from '@/hooks/keypad/useTextEditor';
import {
  FONT_FAMILY,
  FONT_SIZE,
  usePalette,
  type FontSizeName,
  type FontWeightName,
} from '@/theme';
import { useInputRegionRef } from './InputRegion';

/** Paper otherwise animates its label for 180 ms after each key press, although there is none. */
const UNANIMATED_THEME = { animation: { scale: 0 } };

export interface MathInputProps {
  /** Unique within the screen. */
  inputId: string;
  value: string;
  onChangeText: (text: string) => void;
  accessibilityLabel: string;
  layout?: KeypadLayout;
  placeholder?: string;
  size?: FontSizeName;
  weight?: FontWeightName;
}

/** A text input without a frame that opens the keypad of its KeypadArea, not the system's. */
export function MathInput({
  inputId,
  value,
  onChangeText,
  accessibilityLabel,
  layout = 'number',
  placeholder,
  size = 'lg',
  weight = 'medium',
}: MathInputProps): ReactNode {
  const palette = usePalette();
  const { keypad, onSubmit } = useKeypadContext();
  const regionRef = useInputRegionRef();
  const inputRef = useRef<NativeTextInput>(null);
  const { inputProps, commands } = useTextEditor(value, onChangeText);

  useEffect(
    () =>
      keypad.registerInput(inputId, {
        applyCommand: commands.applyCommand,
        selectAll: commands.selectAll,
        layout,
        regionRef,
        focus: () => {
          if (inputRef.current?.isFocused()) return;
          commands.restoreSelection();
          inputRef.current?.focus();
        },
        blur: () => inputRef.current?.blur(),
      }),
    [keypad, inputId, layout, commands, regionRef]
  );

  // The input stays active without the focus, as after Solve and Back. A key restores its caret.
  useEffect(() => {
    if (inputProps.selection && keypad.getActiveId() === inputId) inputRef.current?.focus();
  }, [inputProps.selection, keypad, inputId]);

  return (
    <TextInput
      {...inputProps}
      ref={inputRef}
      accessibilityLabel={accessibilityLabel}
      placeholder={placeholder}
      onFocus={() => keypad.activateInput(inputId)}
      onSubmitEditing={onSubmit}
      blurOnSubmit={false}
      inputMode="none"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      smartInsertDelete={false}
      disableFullscreenUI
      dense
      theme={UNANIMATED_THEME}
      maxFontSizeMultiplier={2}
      textColor={palette.text}
      cursorColor={palette.primary}
      activeUnderlineColor={palette.primary}
      placeholderTextColor={palette.muted}
      underlineStyle={styles.underline}
      style={[styles.container, { fontSize: FONT_SIZE[size] }]}
      contentStyle={[styles.content, { fontFamily: FONT_FAMILY[value ? weight : 'regular'] }]}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minWidth: 0, paddingHorizontal: 0, backgroundColor: 'transparent' },
  // Each Lexend weight is its own family, and Android falls back to Roboto for any other weight.
  content: { width: '100%', minWidth: 0, paddingTop: 0, paddingBottom: 0, fontWeight: 'normal' },
  underline: { display: 'none' },
});
