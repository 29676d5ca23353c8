import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useSettings } from '@/hooks/useSettings';
import type { StackScreenProps } from '@/navigation/types';
import { createForm, createRequest, loadContent, setConventions } from '@/services/input/form';
import { validateForm } from '@/services/input/formValidation';
import { getSolver } from '@/services/solver/catalog/registry';
import { solveRequest } from '@/services/solver/solve';
import { useStoreSelector } from '@/store/StoreProvider';
import { createFormStore, type FormStore } from './formStore';

/** The form of the route's solver. It starts from the route's inputs or the last ones stored. */
export function useStoredForm({ route, navigation }: StackScreenProps<'SolverInput'>): FormStore {
  const { solverId, mode, method, inputs } = route.params;
  const { decimalMark } = usePrintOptions();
  const settings = useSettings();
  const { angleUnit } = settings;
  const lastRequest = useStoreSelector((state) => state.lastInputs[solverId]);
  const rememberInputs = useStoreSelector((state) => state.rememberInputs);
  const routeContent = useMemo(
    () => (inputs ? { mode, method, inputs } : undefined),
    [mode, method, inputs]
  );

  const [formStore] = useState(() => {
    const content = routeContent ?? lastRequest ?? { mode, method };
    const initialForm = createForm(getSolver(solverId), content, { decimalMark, angleUnit });
    // `createRequest` reads every field again, so it runs after the edit has rendered.
    return createFormStore(initialForm, (form) =>
      setTimeout(() => rememberInputs(createRequest(form)))
    );
  });

  // The stored settings can arrive after the screen has opened.
  useEffect(() => {
    formStore.setState(({ form }) => ({ form: setConventions(form, { decimalMark, angleUnit }) }));
  }, [formStore, decimalMark, angleUnit]);

  // The route's inputs become the last inputs and leave the route, so a reload keeps later edits.
  // That waits for the focus, because a link also mounts this screen under its Solution.
  useFocusEffect(
    useCallback(() => {
      if (!routeContent) return;
      formStore.getState().editForm((form) => loadContent(form, routeContent));
      formStore.setState(({ form }) => ({
        issues: validateForm(form, () => solveRequest(createRequest(form), settings)),
      }));
      navigation.replaceParams({ solverId });
    }, [formStore, routeContent, settings, navigation, solverId])
  );

  useEffect(() => {
    if (!lastRequest || formStore.getState().isEdited) return;
    formStore.setState(({ form }) => ({ form: loadContent(form, lastRequest), issues: [] }));
  }, [formStore, lastRequest]);

  return formStore;
}
