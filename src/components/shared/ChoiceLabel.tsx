import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Sentence } from '@/components/formula/Sentence';
import type { ChoiceOption } from './choiceTypes';
import { ThemedText } from './ThemedText';

export interface ChoiceLabelProps extends Pick<ChoiceOption<string>, 'label' | 'message'> {
  isSelected: boolean;
}

export function ChoiceLabel({ label, message, isSelected }: ChoiceLabelProps): ReactNode {
  const color = isSelected ? 'onPrimary' : 'text';
  const textProps = { size: 'sm', weight: 'medium', color, style: styles.label } as const;
  if (message) return <Sentence {...textProps} message={message} />;
  return <ThemedText {...textProps}>{label}</ThemedText>;
}

const styles = StyleSheet.create({ label: { textAlign: 'center' } });
