import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from '@/components/shared/choiceTypes';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { ThemedText } from '@/components/shared/ThemedText';
import { createStylesHook, SPACING } from '@/theme';

interface ChoiceSettingProps<Id extends string> extends Pick<
  ChoiceProps<Id>,
  'options' | 'selectedId' | 'onSelect'
> {
  label: string;
  description?: string;
}

/** A labelled segmented control in a settings card. */
export function ChoiceSetting<Id extends string>({
  label,
  description,
  ...choiceProps
}: ChoiceSettingProps<Id>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.setting}>
      <ThemedText weight="medium">{label}</ThemedText>
      {description !== undefined && (
        <ThemedText size="sm" color="muted">
          {description}
        </ThemedText>
      )}
      <SegmentedControl {...choiceProps} accessibilityLabel={label} style={styles.control} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  setting: { paddingVertical: SPACING.sm + SPACING.xs },
  control: { marginTop: SPACING.sm, backgroundColor: palette.background },
}));
