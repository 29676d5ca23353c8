import type { ReactNode } from 'react';
import { IssueNotice } from '@/components/mathField/IssueNotice';
import { useFormSelector, useFormStore } from '@/hooks/input/formStore';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { findAmbiguity } from '@/services/input/cellReading';
import { getText, listCells, setText, type Cell } from '@/services/input/drafts';
import type { Form } from '@/services/input/form';
import type { FormIssue } from '@/services/input/formValidation';
import { createMessage, type Message } from '@/services/math';
import { getFieldName } from './FieldLabel';
import { RedirectButton } from './RedirectButton';

/**
 * The messages for a row of cells. They stand under the row, where they have its full width, so
 * each names its cell unless it applies to all of them.
 */
export function CellIssues({ cells }: { cells: readonly Cell[] }): ReactNode {
  const { translate } = usePrintOptions();
  const issues = useFormSelector((state) =>
    state.issues.filter(
      (issue) => !issue.interpretations && cells.some((cell) => cell.id === issue.cellIds[0])
    )
  );
  const formStore = useFormStore();
  const sentences = new Set(issues.map((issue) => translate(issue.message)));
  const isCommonIssue = sentences.size === 1 && issues.length === cells.length;
  const shownIssues = isCommonIssue
    ? issues
    : issues.map((issue) => addCellName(issue, formStore.getState().form));
  const issuesBySentence = new Map(shownIssues.map((issue) => [translate(issue.message), issue]));
  return (
    <>
      {[...issuesBySentence].map(([sentence, issue]) => (
        <IssueNotice key={sentence} issue={issue} text={issue.text}>
          {issue.redirect && <RedirectButton request={issue.redirect} />}
        </IssueNotice>
      ))}
      {cells.map((cell) => (
        <AmbiguityQuestion key={cell.id} cellId={cell.id} />
      ))}
    </>
  );
}

function addCellName(issue: FormIssue, form: Form): FormIssue {
  const name = issue.cellIds.length === 1 && findCellName(form, issue.cellIds[0]);
  // A redirect concerns the whole problem.
  if (!name || issue.redirect) return issue;
  return { ...issue, message: createMessage('input.namedIssue', { name, issue: issue.message }) };
}

function findCellName({ mode, drafts }: Form, cellId: string): Message | null {
  for (const field of mode.fields) {
    if (field.key === cellId) return getFieldName(field);
    const index = listCells(field, drafts).findIndex((cell) => cell.id === cellId);
    if (index === -1) continue;
    return field.kind === 'tuple'
      ? createMessage('input.itemName', {
          name: getFieldName(field),
          item: field.components[index],
        })
      : createMessage('input.listItemName', { position: index + 1 });
  }
  return null;
}

/** Asks what "3,000" means as soon as it is typed. */
function AmbiguityQuestion({ cellId }: { cellId: string }): ReactNode {
  const { text, decimalMark, editDrafts } = useFormSelector((state) => ({
    text: getText(state.form.drafts, cellId),
    decimalMark: state.form.conventions.decimalMark,
    editDrafts: state.editDrafts,
  }));
  const issue = findAmbiguity(text, decimalMark);
  if (!issue) return null;
  return (
    <IssueNotice
      issue={issue}
      onChangeText={(chosenText) => editDrafts((drafts) => setText(drafts, cellId, chosenText))}
    />
  );
}
