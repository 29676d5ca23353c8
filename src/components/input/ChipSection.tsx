import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/shared/ChipRow';
import type { ChoiceProps } from '@/components/shared/choiceTypes';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { SPACING } from '@/theme';

/** A ChipRow that shows its accessible name as a heading. */
export function ChipSection(choiceProps: ChoiceProps<string>): ReactNode {
  return (
    <View>
      <SectionHeading style={styles.heading}>{choiceProps.accessibilityLabel}</SectionHeading>
      <ChipRow {...choiceProps} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.xs, marginBottom: 0 } });
