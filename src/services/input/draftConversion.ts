import type { Field, Inputs, InputValue } from '@/services/solver/core';
import { isBlank } from '@/services/solver/core/readFields';
import { convertInputToText, convertTextToInput } from './cellConversion';
import type { TextConventions } from './cellReading';
import {
  getChoiceId,
  getText,
  listCells,
  listInputCells,
  setEquationEntry,
  setFieldTexts,
  setText,
  type Drafts,
} from './drafts';

/** The canonical inputs of `fields`. A field that is left empty has no entry. */
export function convertDraftsToInputs(
  fields: readonly Field[],
  drafts: Drafts,
  conventions: TextConventions
): Inputs {
  const entries = fields.map(
    (field) => [field.key, getFieldInput(field, drafts, conventions)] as const
  );
  return Object.fromEntries(entries.filter(([, input]) => !isBlank(input)));
}

/** Replaces the drafts of `fields` with `inputs`. A field without an input is emptied. */
export function applyInputsToDrafts(
  fields: readonly Field[],
  drafts: Drafts,
  inputs: Inputs,
  conventions: TextConventions
): Drafts {
  return fields.reduce(
    (result, field) => setFieldInput(field, result, inputs[field.key] ?? '', conventions),
    drafts
  );
}

function getFieldInput(field: Field, drafts: Drafts, conventions: TextConventions): InputValue {
  if (field.kind === 'choice') return getChoiceId(field, drafts);
  if (field.kind === 'lengthUnit') return getText(drafts, field.key);
  const scalars = listInputCells(field, drafts).map((cell) =>
    convertTextToInput(getText(drafts, cell.id), cell.syntax, conventions)
  );
  const hasItems =
    field.kind === 'list' || (field.kind === 'tuple' && !drafts.equationKeys.includes(field.key));
  return hasItems ? scalars : scalars[0];
}

function setFieldInput(
  field: Field,
  drafts: Drafts,
  input: InputValue,
  conventions: TextConventions
): Drafts {
  if (field.kind === 'choice' || field.kind === 'lengthUnit') {
    return setText(drafts, field.key, String(input));
  }
  const acceptsEquation = field.kind === 'tuple' && field.equationExample !== undefined;
  const isEquation = acceptsEquation && typeof input === 'string' && input !== '';
  const switched = setEquationEntry(drafts, field.key, isEquation);
  const [{ syntax }] = listCells(field, switched);
  const texts = [input].flat().map((scalar) => convertInputToText(scalar, syntax, conventions));
  return setFieldTexts(field, switched, texts);
}
