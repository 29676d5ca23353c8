import type { Field, Mode, Solver, SolveRequest } from '@/services/solver/core';
import type { TextConventions } from './cellReading';
import { applyInputsToDrafts, convertDraftsToInputs } from './draftConversion';
import { EMPTY_DRAFTS, getText, listCells, setText, type Drafts } from './drafts';
import { isBulkInsertion, splitValues, spreadPastedValues } from './pastedValues';

/** A problem as it is being entered. */
export interface Form {
  readonly solver: Solver;
  readonly mode: Mode;
  readonly method: string | null;
  readonly drafts: Drafts;
  /** The conventions that `drafts` are written in. */
  readonly conventions: TextConventions;
}

/** A stored or linked problem. An absent or unknown mode or method selects the default. */
export type FormContent = Partial<Pick<SolveRequest, 'mode' | 'method' | 'inputs'>>;

export function createForm(
  solver: Solver,
  content: FormContent,
  conventions: TextConventions
): Form {
  const mode = getMode(solver, content.mode);
  const method = solver.methods?.find(({ id }) => id === content.method) ?? solver.methods?.[0];
  const drafts = applyInputsToDrafts(mode.fields, EMPTY_DRAFTS, content.inputs ?? {}, conventions);
  return { solver, mode, method: method?.id ?? null, drafts, conventions };
}

export function createRequest({ solver, mode, method, drafts, conventions }: Form): SolveRequest {
  const inputs = convertDraftsToInputs(mode.fields, drafts, conventions);
  return { solverId: solver.id, mode: mode.id, method, inputs };
}

export function selectMode(form: Form, modeId: string): Form {
  return { ...form, mode: getMode(form.solver, modeId) };
}

/** Sets the text of one cell. Several values that are pasted into a tuple or a list are spread. */
export function enterText(form: Form, field: Field, cellId: string, text: string): Form {
  const { drafts, conventions } = form;
  const hasItems = field.kind === 'list' || field.kind === 'tuple';
  const isItem = hasItems && !drafts.equationKeys.includes(field.key);
  if (isItem && isBulkInsertion(getText(drafts, cellId), text)) {
    const itemIndex = listCells(field, drafts).findIndex((cell) => cell.id === cellId);
    const spread = spreadPastedValues(field, drafts, itemIndex, splitValues(text, conventions));
    if (spread) return { ...form, drafts: spread };
  }
  return { ...form, drafts: setText(drafts, cellId, text) };
}

/** The length unit stays. */
export function fillExample(form: Form): Form {
  const { mode, drafts, conventions } = form;
  const fields = mode.fields.filter((field) => field.kind !== 'lengthUnit');
  return { ...form, drafts: applyInputsToDrafts(fields, drafts, mode.example, conventions) };
}

/** Empties the fields of every mode. The length unit and the choice of equation entry stay. */
export function clearForm(form: Form): Form {
  const unitField = findUnitField(form.mode);
  const texts = unitField ? { [unitField.key]: getText(form.drafts, unitField.key) } : {};
  return { ...form, drafts: { ...form.drafts, texts, itemCounts: {} } };
}

export function findUnitField(mode: Mode): Field | undefined {
  return mode.fields.find((field) => field.kind === 'lengthUnit');
}

function getMode(solver: Solver, modeId: string | undefined): Mode {
  return solver.modes.find(({ id }) => id === modeId) ?? solver.modes[0];
}
