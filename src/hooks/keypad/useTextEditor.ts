import { startTransition, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import {
  applyEditCommand,
  findInsertedRange,
  moveCaret,
  type EditCommand,
  type EditorState,
} from '@/services/input/textEditing';

interface TextEditor {
  readonly inputProps: Pick<
    TextInputProps,
    'value' | 'selection' | 'onChangeText' | 'onSelectionChange' | 'onPressIn'
  >;
  /** Its identity never changes. */
  readonly commands: {
    readonly applyCommand: (command: EditCommand) => void;
    readonly selectAll: () => void;
    /** Shows the caret where the next command will write. */
    readonly restoreSelection: () => void;
  };
}

/**
 * Lets the keypad edit a controlled text input at its caret. The `selection` prop is set only from
 * a command until the next native event, because a permanently controlled selection makes the
 * caret jump on Android.
 */
export function useTextEditor(value: string, onChangeText: (text: string) => void): TextEditor {
  const stateRef = useRef(moveCaret(value, value.length));
  const onChangeTextRef = useRef(onChangeText);
  // After `focus()`, iOS reports its own caret late, and never reports a selection that was set.
  const ignoresNextSelectionRef = useRef(false);
  const [commandResult, setCommandResult] = useState<EditorState | null>(null);

  useLayoutEffect(() => {
    onChangeTextRef.current = onChangeText;
    if (stateRef.current.text !== value) stateRef.current = moveCaret(value, value.length);
  });

  const commands = useMemo<TextEditor['commands']>(
    () => ({
      applyCommand: (command) => {
        ignoresNextSelectionRef.current = false;
        const previousText = stateRef.current.text;
        stateRef.current = applyEditCommand(stateRef.current, command);
        setCommandResult(stateRef.current);
        if (stateRef.current.text !== previousText) onChangeTextRef.current(stateRef.current.text);
      },
      restoreSelection: () => setCommandResult(stateRef.current),
      selectAll: () => {
        ignoresNextSelectionRef.current = Platform.OS === 'ios';
        const { text } = stateRef.current;
        stateRef.current = { text, selection: { start: 0, end: text.length } };
        setCommandResult(stateRef.current);
      },
    }),
    []
  );

  return {
    commands,
    inputProps: {
      value,
      selection: commandResult?.text === value ? commandResult.selection : undefined,
      onChangeText: (text) => {
        // A paste is not always followed by a selection event.
        stateRef.current = moveCaret(text, findInsertedRange(stateRef.current.text, text).end);
        setCommandResult(null);
        onChangeText(text);
      },
      onPressIn: () => {
        ignoresNextSelectionRef.current = false;
      },
      onSelectionChange: ({ nativeEvent: { selection } }) => {
        if (ignoresNextSelectionRef.current) {
          ignoresNextSelectionRef.current = false;
          return;
        }
        const { start, end } = stateRef.current.selection;
        if (selection.start === start && selection.end === end) {
          // The event only confirms a command, so its render must not delay the next key press.
          startTransition(() => setCommandResult(null));
          return;
        }
        stateRef.current = { ...stateRef.current, selection };
        setCommandResult(null);
      },
    },
  };
}
