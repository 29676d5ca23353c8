import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { createStylesHook, RADIUS, SIZE, SPACING } from '@/theme';
import { ChoiceLabel } from './ChoiceLabel';
import type { ChoiceProps } from './choiceTypes';
import { SPACE_KEY_PROPS } from './spaceKeyProps';

/**
 * A single choice among two or three options. It is built on Paper's TouchableRipple because
 * SegmentedButtons truncates long labels and exposes no checked state on the web.
 */
export function SegmentedControl<Id extends string>({
  accessibilityLabel,
  options,
  selectedId,
  onSelect,
  style,
}: ChoiceProps<Id>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.id === selectedId;
        return (
          <TouchableRipple
            key={option.id}
            {...SPACE_KEY_PROPS}
            borderless
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => onSelect(option.id)}
            style={styles.segment}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <ChoiceLabel label={option.label} message={option.message} isSelected={isSelected} />
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  // Segments that do not fit side by side wrap to a new line, so no word is broken.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.xl,
    backgroundColor: palette.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    padding: SPACING.xs,
    borderRadius: RADIUS.xl,
  },
  indicator: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.xl - SPACING.xs,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: palette.primary },
}));
