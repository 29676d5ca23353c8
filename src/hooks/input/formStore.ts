import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { listCells, type Cell, type Drafts } from '@/services/input/drafts';
import type { Form } from '@/services/input/form';
import { keepUnresolvedIssues, type FormIssue } from '@/services/input/formValidation';
import type { Field } from '@/services/solver/core';

interface FormState {
  readonly form: Form;
  /** The result of the last validation, without the issues that edits have resolved since. */
  readonly issues: readonly FormIssue[];
  /** Once true, stored inputs that arrive late no longer replace the form. */
  readonly isEdited: boolean;
  readonly editForm: (edit: (form: Form) => Form) => void;
  readonly editDrafts: (edit: (drafts: Drafts) => Drafts) => void;
}

export type FormStore = StoreApi<FormState>;

/** The state of one input screen. With selectors, a key press re-renders only its own cell. */
export function createFormStore(initialForm: Form, onEdit: (form: Form) => void): FormStore {
  return createStore<FormState>((set, get) => ({
    form: initialForm,
    issues: [],
    isEdited: false,
    editForm: (edit) => {
      const { form: previousForm, issues } = get();
      const form = edit(previousForm);
      set({ form, issues: keepUnresolvedIssues(issues, previousForm, form), isEdited: true });
      onEdit(form);
    },
    editDrafts: (edit) => get().editForm((form) => ({ ...form, drafts: edit(form.drafts) })),
  }));
}

export const FormStoreContext = createContext<FormStore | null>(null);

export function useFormStore(): FormStore {
  const store = useContext(FormStoreContext);
  if (!store) throw new Error('useFormStore was called outside FormStoreContext');
  return store;
}

/** The selection is compared shallowly, so `selector` may build an array or an object. */
export function useFormSelector<Selection>(selector: (state: FormState) => Selection): Selection {
  return useStore(useFormStore(), useShallow(selector));
}

/** The cells of `field`. Typing in them does not re-render the caller. */
export function useFieldCells(field: Field): Cell[] {
  const { itemCounts, equationKeys } = useFormSelector(({ form: { drafts } }) => ({
    itemCounts: drafts.itemCounts,
    equationKeys: drafts.equationKeys,
  }));
  return listCells(field, { texts: {}, itemCounts, equationKeys });
}
