import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityValue, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SIZE, usePalette } from '@/theme';
import type { TextColorName } from './ThemedText';
import { TouchTarget } from './TouchTarget';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  /** The value that the button changes. A phone's screen reader speaks it after each press. */
  accessibilityValue?: AccessibilityValue;
  onPress: () => void;
  color?: TextColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  color = 'text',
  style,
  ...targetProps
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <TouchTarget {...targetProps} style={[styles.button, style]}>
      <Icon size={SIZE.icon} color={palette[color]} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.pill },
});
