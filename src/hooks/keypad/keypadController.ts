import { createContext, useContext, type RefObject } from 'react';
import type { View } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import type { KeypadLayout } from '@/components/keypad/keyLayouts';
import type { EditCommand } from '@/services/input/textEditing';

/** What a mounted MathInput lets the keypad do. */
interface InputHandle {
  readonly layout: KeypadLayout;
  readonly applyCommand: (command: EditCommand) => void;
  readonly focus: () => void;
  readonly blur: () => void;
  readonly selectAll: () => void;
  /** The view that is kept visible while the input is active. */
  readonly regionRef: RefObject<View | null>;
}

interface KeypadState {
  /** The input that keys write into. Null while the keypad is closed. */
  readonly activeId: string | null;
  readonly layout: KeypadLayout;
}

/** Connects the inputs of one screen to its keypad, without re-rendering the screen. */
export class KeypadController {
  readonly store: StoreApi<KeypadState> = createStore<KeypadState>(() => ({
    activeId: null,
    layout: 'number',
  }));

  private readonly handles = new Map<string, InputHandle>();

  /** Returns the function that unregisters the input. */
  registerInput(inputId: string, handle: InputHandle): () => void {
    this.handles.set(inputId, handle);
    if (this.getActiveId() === inputId) this.focusInput(inputId);
    return () => this.handles.delete(inputId);
  }

  getActiveId(): string | null {
    return this.store.getState().activeId;
  }

  getActiveHandle(): InputHandle | undefined {
    const activeId = this.getActiveId();
    return activeId === null ? undefined : this.handles.get(activeId);
  }

  /** Opens the keypad on an input. One that is not mounted yet takes the focus when it mounts. */
  focusInput(inputId: string): void {
    this.activateInput(inputId);
    this.getActiveHandle()?.focus();
  }

  /** Opens the keypad on an input that already has the focus. */
  activateInput(inputId: string): void {
    const state = this.store.getState();
    const layout = this.handles.get(inputId)?.layout ?? state.layout;
    if (state.activeId === inputId && state.layout === layout) return;
    this.store.setState({ activeId: inputId, layout });
  }

  closeKeypad(): void {
    this.getActiveHandle()?.blur();
    this.store.setState({ activeId: null });
  }
}

interface KeypadContextValue {
  readonly keypad: KeypadController;
  readonly onSubmit: () => void;
}

export const KeypadContext = createContext<KeypadContextValue | null>(null);

export function useKeypadContext(): KeypadContextValue {
  const value = useContext(KeypadContext);
  if (!value) throw new Error('useKeypadContext was called outside KeypadArea');
  return value;
}
