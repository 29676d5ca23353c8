import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslate } from '@/hooks/useTranslate';
import {
  createStylesHook,
  FONT_FAMILY,
  FONT_SIZE,
  RADIUS,
  SIZE,
  SPACING,
  useActiveColorScheme,
  usePalette,
} from '@/theme';
import { IconButton } from './IconButton';

/** Typed text scrolls sideways, but a placeholder is cut off. */
const MAX_FONT_SCALE = { placeholder: 1.2, value: 2 };

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  /** The field keeps the focus, so that a query without a result can be corrected. */
  onSubmitEditing?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onFocus,
  onSubmitEditing,
  style,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  const t = useTranslate();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  // Paper's Searchbar is not used, because its magnifier is always a button.
  return (
    <View style={[styles.field, isFocused && styles.focusedField, style]}>
      <TextInput
        ref={inputRef}
        value={value}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        cursorColor={palette.primary}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={value === '' ? MAX_FONT_SCALE.placeholder : MAX_FONT_SCALE.value}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        blurOnSubmit={false}
        disableFullscreenUI
        onChangeText={onChangeText}
        onSubmitEditing={onSubmitEditing}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      <View style={styles.magnifier}>
        <Search size={SIZE.smallIcon} color={palette.muted} />
      </View>
      {value !== '' && (
        <IconButton
          icon={X}
          color="muted"
          accessibilityLabel={t('common.clearSearch')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: palette.surface,
  },
  focusedField: { borderColor: palette.primary },
  // Lies over the padding of the input, so that a press on it focuses the input.
  magnifier: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    paddingLeft: SIZE.touchTarget,
    fontFamily: FONT_FAMILY.regular,
    fontSize: FONT_SIZE.md,
    color: palette.text,
    // The border of the field shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
