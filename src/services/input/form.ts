import type { ComparisonOperator } from '@/services/math';
import type { Field, Mode, Solver, SolveRequest } from '@/services/solver/core';
import { readCellText, type TextConventions } from './cellReading';
import { applyInputsToDrafts, convertDraftsToInputs } from './draftConversion';
import {
  EMPTY_DRAFTS,
  getChoiceId,
  getText,
  hasText,
  listCells,
  setText,
  type Drafts,
} from './drafts';
import { splitValues, spreadPastedValues } from './pastedValues';
import { findInsertedRange } from './textEditing';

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
type FormContent = Partial<Pick<SolveRequest, 'mode' | 'method' | 'inputs'>>;

const INEQUALITY_OPERATORS: readonly ComparisonOperator[] = ['<', '≤', '>', '≥'];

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

/** A form that already holds `content` is kept as typed, with the drafts of its other modes. */
export function loadContent(form: Form, content: FormContent): Form {
  const loadedForm = createForm(form.solver, content, form.conventions);
  const isSameProblem =
    JSON.stringify(createRequest(loadedForm)) === JSON.stringify(createRequest(form));
  return isSameProblem ? form : loadedForm;
}

/** Rewrites the texts so that they keep their meaning under `conventions`. */
export function setConventions(form: Form, conventions: TextConventions): Form {
  const { decimalMark, angleUnit } = form.conventions;
  const isUnchanged =
    conventions.decimalMark === decimalMark && conventions.angleUnit === angleUnit;
  return isUnchanged ? form : createForm(form.solver, createRequest(form), conventions);
}

export function selectMode(form: Form, modeId: string): Form {
  return { ...form, mode: getMode(form.solver, modeId) };
}

/** Sets the text of one cell. Several values that are pasted into a tuple or a list are spread. */
export function enterText(form: Form, field: Field, cellId: string, text: string): Form {
  const { start, end } = findInsertedRange(getText(form.drafts, cellId), text);
  const isPaste = end - start > 1;
  const editedForm = { ...form, drafts: setText(form.drafts, cellId, text) };
  return isPaste ? spreadCellValues(editedForm, field, cellId) : editedForm;
}

/** Spreads values that were typed key by key into the only filled cell of a tuple or a list. */
export function spreadTypedValues(form: Form): Form {
  return form.mode.fields.reduce((result, field) => {
    const cells = listCells(field, form.drafts).filter((cell) => hasText(form.drafts, cell.id));
    if (cells.length !== 1) return result;
    const { issue } = readCellText(
      getText(form.drafts, cells[0].id),
      cells[0].syntax,
      form.conventions
    );
    return issue || field.kind === 'list' ? spreadCellValues(result, field, cells[0].id) : result;
  }, form);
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

/** The keys of the fields that have text in them. */
export function listFilledKeys({ mode, drafts }: Form): string[] {
  return mode.fields
    .filter((field) => listCells(field, drafts).some((cell) => hasText(drafts, cell.id)))
    .map((field) => field.key);
}

/** The keys of the required fields, and of the optional ones that have text in them. */
export function listKnownKeys(form: Form): string[] {
  const filledKeys = listFilledKeys(form);
  return form.mode.fields
    .filter((field) => !field.isOptional || filledKeys.includes(field.key))
    .map((field) => field.key);
}

/** The sign that the field `relation` of an inequality puts into the mode's template. */
export function findChosenRelation({ mode, drafts }: Form): ComparisonOperator | undefined {
  const field = mode.fields.find(({ key }) => key === 'relation');
  if (field?.kind !== 'choice') return undefined;
  const option = field.options.find(({ id }) => id === getChoiceId(field, drafts));
  return INEQUALITY_OPERATORS.find((operator) => operator === option?.symbol);
}

export function findUnitField(mode: Mode): Field | undefined {
  return mode.fields.find((field) => field.kind === 'lengthUnit');
}

export function getMode(solver: Solver, modeId: string | undefined): Mode {
  return solver.modes.find(({ id }) => id === modeId) ?? solver.modes[0];
}

function spreadCellValues(form: Form, field: Field, cellId: string): Form {
  const { drafts, conventions } = form;
  if (field.kind !== 'list' && field.kind !== 'tuple') return form;
  if (drafts.equationKeys.includes(field.key)) return form;
  const itemIndex = listCells(field, drafts).findIndex((cell) => cell.id === cellId);
  const values = splitValues(getText(drafts, cellId), conventions);
  const spreadDrafts = spreadPastedValues(field, drafts, itemIndex, values);
  return spreadDrafts ? { ...form, drafts: spreadDrafts } : form;
}
