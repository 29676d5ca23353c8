import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ThemedText } from '@/components/shared/ThemedText';
import { TouchTarget } from '@/components/shared/TouchTarget';
import { useKeypadContext } from '@/hooks/keypad/keypadController';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, RADIUS, SPACING } from '@/theme';
import { FOCUS_RETENTION_PROPS } from './focusRetention';
import { KeyButton } from './KeyButton';
import { playKeyHaptic } from './keyHaptics';
import { getKeyRows, type KeypadLayout } from './keyLayouts';
import { MAX_KEY_FONT_SCALE } from './KeyLegend';
import { KEYS, type Key, type KeypadPage } from './keyTable';

/** Any letter but x, which always has a key on the first page. */
const OTHER_LETTER_PATTERN = /[a-wyz]/;

interface KeypadProps {
  layout: KeypadLayout;
  submitLabel: string;
  onFocusNext?: () => void;
}

export const Keypad = memo(function Keypad({
  layout,
  submitLabel,
  onFocusNext,
}: KeypadProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
  const { decimalMark } = usePrintOptions();
  const { keypad, onSubmit } = useKeypadContext();
  const [page, setPage] = useState<KeypadPage>('digits');
  const [recentLetter, setRecentLetter] = useState('y');
  const rows = useMemo(
    () => getKeyRows(layout, page, { decimalMark, recentLetter }),
    [layout, page, decimalMark, recentLetter]
  );

  const handleKeyPress = useCallback(
    ({ action, character = '', repeatsWhileHeld }: Key) => {
      playKeyHaptic();
      switch (action.kind) {
        case 'edit':
          // A letter or a relation is nearly always followed by a key of the first page.
          if (!repeatsWhileHeld) setPage('digits');
          if (OTHER_LETTER_PATTERN.test(character)) setRecentLetter(character);
          return keypad.getActiveHandle()?.applyCommand(action.command);
        case 'showPage':
          return setPage(action.page);
        case 'focusNext':
          return onFocusNext?.();
        case 'close':
          return keypad.closeKeypad();
      }
    },
    [keypad, onFocusNext]
  );

  return (
    <View
      {...FOCUS_RETENTION_PROPS}
      role="group"
      aria-label={t('keypad.name')}
      style={styles.keypad}
    >
      {rows.map((row, rowIndex) => {
        const isLastRow = rowIndex === rows.length - 1;
        const keys = onFocusNext ? row : row.filter((key) => key !== KEYS.next);
        return (
          <View key={rowIndex} style={styles.row}>
            {keys.map((key, columnIndex) => (
              <View key={columnIndex} style={[styles.cell, !isLastRow && styles.growingCell]}>
                <KeyButton
                  keyDefinition={key}
                  isInToolbar={rowIndex === 0 && page !== 'letters'}
                  onPress={handleKeyPress}
                />
              </View>
            ))}
            {isLastRow && (
              <View style={[styles.cell, styles.growingCell]}>
                <TouchTarget onPress={onSubmit} onPressIn={playKeyHaptic} style={styles.submitKey}>
                  <ThemedText
                    weight="semiBold"
                    color="onPrimary"
                    selectable={false}
                    maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
                  >
                    {submitLabel}
                  </ThemedText>
                </TouchTarget>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  keypad: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row' },
  cell: { flexBasis: '16.66%', padding: SPACING.xs / 2 },
  growingCell: { flexGrow: 1 },
  submitKey: { alignItems: 'center', borderRadius: RADIUS.md, backgroundColor: palette.primary },
}));
