import type { StyleProp, ViewStyle } from 'react-native';
import type { Message } from '@/services/math';

export interface ChoiceOption<Id extends string> {
  readonly id: Id;
  readonly label: string;
  /** Typeset in place of `label`, for symbols that Lexend does not have. */
  readonly message?: Message;
  /** The spoken name, where `label` is a symbol. */
  readonly accessibilityLabel?: string;
}

/** The props of a single-choice control. It has the role `radiogroup`, and each option `radio`. */
export interface ChoiceProps<Id extends string> {
  accessibilityLabel: string;
  options: readonly ChoiceOption<Id>[];
  selectedId: Id | null;
  onSelect: (id: Id) => void;
  style?: StyleProp<ViewStyle>;
}
