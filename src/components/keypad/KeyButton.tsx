import { memo, useEffect, useState, type ReactNode } from 'react';
import { TouchTarget } from '@/components/shared/TouchTarget';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, RADIUS } from '@/theme';
import { KeyLegend } from './KeyLegend';
import type { Key } from './keyTable';

const HOLD_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 70;

interface KeyButtonProps {
  keyDefinition: Key;
  /** A key of the top row has no fill. */
  isInToolbar: boolean;
  onPress: (key: Key) => void;
}

export const KeyButton = memo(function KeyButton({
  keyDefinition,
  isInToolbar,
  onPress,
}: KeyButtonProps): ReactNode {
  const styles = useStyles();
  const t = useTranslate();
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
      <KeyLegend
        face={face}
        color={isSign || isInToolbar ? 'primary' : 'text'}
        isSmall={isInToolbar}
      />
    </TouchTarget>
  );
});

const useStyles = createStylesHook((palette) => ({
  key: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.md },
  characterKey: { backgroundColor: palette.background },
  signKey: { backgroundColor: palette.tint },
}));
