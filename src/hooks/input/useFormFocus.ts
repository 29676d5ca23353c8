import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Dimensions } from 'react-native';
import type { KeypadController } from '@/hooks/keypad/keypadController';
import { useIsKeypadBeside } from '@/hooks/keypad/useIsKeypadBeside';
import { appendListItem, listAllCells } from '@/services/input/drafts';
import {
  findExtendableList,
  getEntryCellId,
  getNextCellId,
  hasCell,
} from '@/services/input/focusOrder';
import { listFilledKeys } from '@/services/input/form';
import { useStoreSelector } from '@/store/StoreProvider';
import { useFormSelector, useFormStore } from './formStore';

/** In a lower window, an open keypad would push the sketch and the modes out of view. */
const MIN_AUTO_FOCUS_HEIGHT = 700;

/**
 * Keeps the keypad on a cell that exists, and opens it where there is room. Returns the handler
 * of the "Next field" key, or undefined if the form has a single cell.
 */
export function useFormFocus(keypad: KeypadController): (() => void) | undefined {
  const formStore = useFormStore();
  const navigation = useNavigation();
  const isKeypadBeside = useIsKeypadBeside();
  const isHydrated = useStoreSelector((state) => state.isHydrated);
  const hasSeveralCells = useFormSelector(
    ({ form }) => listAllCells(form.mode.fields, form.drafts).length > 1
  );

  useEffect(() => {
    if (!isHydrated || keypad.getActiveId() !== null || !navigation.isFocused()) return;
    const { form } = formStore.getState();
    const { height, fontScale } = Dimensions.get('window');
    const fitsBelow = height >= MIN_AUTO_FOCUS_HEIGHT * fontScale;
    const isEmpty = listFilledKeys(form).length === 0;
    if (isKeypadBeside || (fitsBelow && isEmpty)) keypad.focusInput(getEntryCellId(form));
  }, [formStore, keypad, navigation, isHydrated, isKeypadBeside]);

  useEffect(
    () =>
      formStore.subscribe(({ form }, previous) => {
        const activeId = keypad.getActiveId();
        if (activeId === null) return;
        if (form.mode !== previous.form.mode || !hasCell(form, activeId)) {
          keypad.focusInput(getEntryCellId(form));
        }
      }),
    [formStore, keypad]
  );

  const focusNextCell = useCallback(() => {
    const { form, editDrafts } = formStore.getState();
    const list = findExtendableList(form, keypad.getActiveId());
    if (list) editDrafts((drafts) => appendListItem(list, drafts));
    keypad.focusInput(getNextCellId(formStore.getState().form, keypad.getActiveId()));
    keypad.getActiveHandle()?.selectAll();
  }, [formStore, keypad]);

  return hasSeveralCells ? focusNextCell : undefined;
}
