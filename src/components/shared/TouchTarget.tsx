import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { SIZE } from '@/theme';
import { SPACE_KEY_PROPS } from './spaceKeyProps';

interface TouchTargetProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

/** A pressable of at least the minimum target size that shows when it is pressed. */
export function TouchTarget({
  style,
  role = 'button',
  ...pressableProps
}: TouchTargetProps): ReactNode {
  return (
    <Pressable
      {...SPACE_KEY_PROPS}
      {...pressableProps}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || pressableProps.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
