import type { ReactNode } from 'react';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { findAmbiguity } from '@/services/input/cellReading';
import { getText, setText, type Cell } from '@/services/input/drafts';
import { useFormSelector } from './formStore';
import { IssueNotice } from './IssueNotice';
import { RedirectButton } from './RedirectButton';

/** The messages for a row of cells. They stand under the row, where they have its full width. */
export function CellIssues({ cells }: { cells: readonly Cell[] }): ReactNode {
  const { translate } = usePrintOptions();
  const issues = useFormSelector((state) =>
    state.issues.filter(
      (issue) => !issue.interpretations && cells.some((cell) => cell.id === issue.cellIds[0])
    )
  );
  const issuesBySentence = new Map(issues.map((issue) => [translate(issue.message), issue]));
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
