import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextInput, ViewStyle } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { createStylesHook, RADIUS, SIZE, usePalette } from '@/theme';
import { IconButton } from './IconButton';

/** Typed text scrolls sideways, but a placeholder is cut off. */
const MAX_FONT_SCALE = { placeholder: 1.2, value: 2 };

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <Searchbar
      {...inputProps}
      ref={inputRef}
      role="searchbox"
      accessibilityLabel={label}
      placeholder={label}
      placeholderTextColor={palette.muted}
      maxFontSizeMultiplier={
        inputProps.value === '' ? MAX_FONT_SCALE.placeholder : MAX_FONT_SCALE.value
      }
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      icon={({ color }) => <Search size={SIZE.smallIcon} color={color} />}
      searchAccessibilityLabel={t('common.search')}
      onIconPress={() => inputRef.current?.focus()}
      // Paper's clear button is 40 dp and stays focusable while invisible, so `right` replaces it.
      clearIcon={() => null}
      right={() =>
        inputProps.value !== '' && (
          <IconButton
            icon={X}
            color="muted"
            accessibilityLabel={t('common.clearSearch')}
            onPress={clearText}
          />
        )
      }
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.field, isFocused && styles.focusedField, style]}
      inputStyle={styles.input}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { borderRadius: RADIUS.pill, borderWidth: 2, borderColor: 'transparent' },
  focusedField: { borderColor: palette.primary },
  input: { minHeight: SIZE.touchTarget, color: palette.text },
}));
