import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Formula } from '@/components/formula/Formula';
import { ThemedText } from '@/components/shared/ThemedText';
import { TouchTarget } from '@/components/shared/TouchTarget';
import { createStylesHook, RADIUS, SIZE, usePalette } from '@/theme';
import type { Key, KeyFace } from './keyTable';

const HOLD_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 70;

/** Six keys share a row at 320 dp, so a face cannot grow further. */
export const MAX_KEY_FONT_SCALE = 1.3;

interface KeyButtonProps {
  keyDefinition: Key;
  /** A key of the top row has no fill. */
  isInToolbar: boolean;
  onPress: (key: Key) => void;
}

export function KeyButton({ keyDefinition, isInToolbar, onPress }: KeyButtonProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const { face, labelKey, character, repeatsWhileHeld } = keyDefinition;
  const isSign = character === undefined;

  useEffect(() => {
    if (!isHeld) return;
    const interval = setInterval(() => onPress(keyDefinition), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld, keyDefinition, onPress]);

  return (
    <TouchTarget
      aria-label={labelKey ? t(labelKey) : character}
      onPress={() => onPress(keyDefinition)}
      delayLongPress={HOLD_DELAY_MS}
      onLongPress={repeatsWhileHeld ? () => setIsHeld(true) : undefined}
      onPressOut={() => setIsHeld(false)}
      style={[styles.key, !isInToolbar && (isSign ? styles.signKey : styles.characterKey)]}
    >
      <Face face={face} color={isSign || isInToolbar ? 'primary' : 'text'} isSmall={isInToolbar} />
    </TouchTarget>
  );
}

interface FaceProps {
  face: KeyFace;
  color: 'primary' | 'text';
  isSmall: boolean;
}

function Face({ face, color, isSmall }: FaceProps): ReactNode {
  const palette = usePalette();
  if ('icon' in face) return <face.icon size={SIZE.icon} color={palette[color]} />;
  const size = isSmall ? 'md' : 'lg';
  if ('expr' in face) {
    return (
      <View aria-hidden>
        <Formula expr={face.expr} size={size} color={color} />
      </View>
    );
  }
  return (
    <ThemedText
      size={size}
      weight="medium"
      color={color}
      selectable={false}
      maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
    >
      {face.text}
    </ThemedText>
  );
}

const useStyles = createStylesHook((palette) => ({
  key: { alignItems: 'center', borderRadius: RADIUS.md },
  characterKey: { backgroundColor: palette.background },
  signKey: { backgroundColor: palette.tint },
}));
