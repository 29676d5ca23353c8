import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { KeypadController } from '@/hooks/keypad/keypadController';
import { createRequest, spreadTypedValues } from '@/services/input/form';
import { validateForm } from '@/services/input/formValidation';
import { useStoreSelector } from '@/store/StoreProvider';
import { useFormStore } from './formStore';

export type SubmitForm = (destination: 'Solution' | 'WalkThrough' | 'CheckAnswer') => void;

/** A valid problem opens `destination` and enters history. An invalid one shows its issues. */
export function useFormSubmission(keypad: KeypadController): SubmitForm {
  const navigation = useNavigation();
  const formStore = useFormStore();
  const submitRequest = useStoreSelector((state) => state.submitRequest);
  const recordSolve = useStoreSelector((state) => state.recordSolve);

  return useCallback(
    (destination) => {
      const { form: typedForm, editForm } = formStore.getState();
      const form = spreadTypedValues(typedForm);
      if (form !== typedForm) editForm(() => form);
      const request = createRequest(form);
      const issues = validateForm(form, () => submitRequest(request));
      formStore.setState({ issues });
      if (issues.length > 0) {
        const [faultyCellId] = issues[0].cellIds;
        if (faultyCellId !== undefined) keypad.focusInput(faultyCellId);
        return;
      }
      keypad.getActiveHandle()?.blur();
      navigation.navigate(destination, request);
      // A timer that starts in an animation frame fires after that frame is painted.
      requestAnimationFrame(() => setTimeout(() => void recordSolve(request)));
    },
    [formStore, submitRequest, keypad, navigation, recordSolve]
  );
}
