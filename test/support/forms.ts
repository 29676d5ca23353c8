import { getFieldTexts, listCells } from '@/services/input/drafts';
import { createForm, enterText } from '@/services/input/form';
import { getSolver } from '@/services/solver/catalog/registry';

export const DOT_DEGREES = { decimalMark: '.', angleUnit: 'deg' } as const;
export const DOT_RADIANS = { decimalMark: '.', angleUnit: 'rad' } as const;
export const COMMA_DEGREES = { decimalMark: ',', angleUnit: 'deg' } as const;
export const COMMA_RADIANS = { decimalMark: ',', angleUnit: 'rad' } as const;

/** A form with `texts`, which are keyed by cell id, pasted into it in order. */
export function createFilledForm(solverId, mode, texts = {}, conventions = DOT_DEGREES) {
  return fillForm(createForm(getSolver(solverId), { mode }, conventions), texts);
}

export function fillForm(initialForm, texts) {
  return Object.entries(texts).reduce((form, [cellId, text]) => {
    const field = form.mode.fields.find((candidate) =>
      listCells(candidate, form.drafts).some((cell) => cell.id === cellId)
    );
    return enterText(form, field, cellId, text);
  }, initialForm);
}

export function getField(form, fieldKey) {
  return form.mode.fields.find((field) => field.key === fieldKey);
}

export function getTexts(form, fieldKey) {
  return getFieldTexts(getField(form, fieldKey), form.drafts);
}
