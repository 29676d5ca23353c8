import { memo, useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { Chip } from 'react-native-paper';
import { createStylesHook, RADIUS } from '@/theme';
import { ChipScroller } from './ChipScroller';
import { ChoiceLabel, type ChoiceLabelProps } from './ChoiceLabel';
import type { ChoiceProps } from './choiceTypes';
import { TouchTarget } from './TouchTarget';

/** A single choice among chips, which scrolls horizontally and keeps the selected one in view. */
export function ChipRow<Id extends string>({
  accessibilityLabel,
  options,
  selectedId,
  onSelect,
  style,
}: ChoiceProps<Id>): ReactNode {
  const styles = useStyles();
  const [chipCenters, setChipCenters] = useState<Partial<Record<Id, number>>>({});
  const selectedCenter = selectedId === null ? undefined : chipCenters[selectedId];

  function recordChipCenter(id: Id, { x, width }: LayoutRectangle): void {
    if (width > 0) setChipCenters((centers) => ({ ...centers, [id]: x + width / 2 }));
  }

  return (
    <ChipScroller
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      centerX={selectedCenter}
      style={style}
    >
      {options.map((option) => (
        <TouchTarget
          key={option.id}
          role="radio"
          aria-label={option.accessibilityLabel ?? option.label}
          aria-checked={option.id === selectedId}
          onPress={() => onSelect(option.id)}
          onLayout={(event) => recordChipCenter(option.id, event.nativeEvent.layout)}
          style={styles.target}
        >
          <StaticChip
            label={option.label}
            message={option.message}
            isSelected={option.id === selectedId}
          />
        </TouchTarget>
      ))}
    </ChipScroller>
  );
}

/** Paper's Chip cannot expose a checked state, so its parent handles the role and the presses. */
const StaticChip = memo(function StaticChip(labelProps: ChoiceLabelProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.inert}>
      <Chip
        accessibilityRole="none"
        style={[styles.chip, labelProps.isSelected && styles.selectedChip]}
        textStyle={styles.label}
      >
        <ChoiceLabel {...labelProps} />
      </Chip>
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  target: { borderRadius: RADIUS.md, outlineOffset: -2 },
  inert: { pointerEvents: 'none' },
  chip: { borderRadius: RADIUS.md, borderWidth: 0 },
  selectedChip: { backgroundColor: palette.primary },
  // Padding, because a margin would clip the descent of a typeset symbol.
  label: { marginVertical: 0, paddingVertical: 10 },
}));
