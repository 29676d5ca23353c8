import { createMessage } from '@/services/math';
import type { ReadIssue } from '@/services/math/reader/readError';
import type { Field, InputIssue, Solution, SolveRequest } from '@/services/solver/core';
import { readCellText } from './cellReading';
import { getText, hasText, listCells, listInputCells, type Cell } from './drafts';
import type { Form } from './form';
import { splitValues } from './pastedValues';

export interface FormIssue extends ReadIssue {
  /** The cells at fault. Empty if the inputs are wrong only together. */
  readonly cellIds: readonly string[];
  /** The typed text that `range` refers to. */
  readonly text?: string;
  /** A `reader` issue concerns one text. A `solver` issue may depend on every input. */
  readonly source: 'reader' | 'solver';
  /** The same problem in the solver that the message names. */
  readonly redirect?: SolveRequest;
}

/** No issues mean that the form's request has a Solution to show. `solveForm` solves it. */
export function validateForm(form: Form, solveForm: () => Solution): FormIssue[] {
  // Texts are read as typed first, so that an issue quotes and locates the user's own spelling.
  const readerIssues = form.mode.fields.flatMap((field) => findReaderIssues(field, form));
  if (readerIssues.length > 0) return readerIssues;
  const { issues, redirect } = solveForm();
  return issues.map((issue) => ({
    message: issue.message,
    cellIds: findFaultyCells(issue, form).map((cell) => cell.id),
    source: 'solver',
    redirect: redirect ?? undefined,
  }));
}

/** The issues of `previous` that the edit to `next` cannot have resolved. */
export function keepUnresolvedIssues(
  issues: readonly FormIssue[],
  previous: Form,
  next: Form
): FormIssue[] {
  if (previous.mode !== next.mode) return [];
  const isUnchanged = (cellId: string): boolean =>
    getText(previous.drafts, cellId) === getText(next.drafts, cellId);
  return issues.filter((issue) => issue.source === 'reader' && issue.cellIds.every(isUnchanged));
}

function findReaderIssues(field: Field, form: Form): FormIssue[] {
  const cells = listInputCells(field, form.drafts);
  if (field.isOptional && !cells.some((cell) => hasText(form.drafts, cell.id))) return [];
  return cells.flatMap((cell) => {
    const issue = findCellIssue(field, cell, form);
    const text = getText(form.drafts, cell.id);
    return issue ? [{ ...issue, text, cellIds: [cell.id], source: 'reader' }] : [];
  });
}

/** A paste with too many or too few values stays in one cell. Its issue names the count. */
function findCellIssue(field: Field, cell: Cell, { drafts, conventions }: Form): ReadIssue | null {
  const text = getText(drafts, cell.id);
  const { issue } = readCellText(text, cell.syntax, conventions);
  if (issue === null || cell.syntax !== 'number') return issue;
  const valueCount = splitValues(text, conventions).length;
  if (valueCount === 1) return issue;
  if (field.kind === 'tuple' && valueCount !== field.components.length) {
    return { message: createMessage('field.wrongCount', { count: field.components.length }) };
  }
  if (field.kind === 'list' && valueCount > field.maxCount) {
    const limits = { min: field.minCount, max: field.maxCount };
    return { message: createMessage('field.listLength', limits) };
  }
  return issue;
}

function findFaultyCells({ fieldKey, itemIndex }: InputIssue, { mode, drafts }: Form): Cell[] {
  const field = mode.fields.find(({ key }) => key === fieldKey);
  if (!field) return [];
  const item = itemIndex === undefined ? undefined : listInputCells(field, drafts)[itemIndex];
  return item ? [item] : listCells(field, drafts);
}
