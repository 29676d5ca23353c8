import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sentence } from '@/components/formula/Sentence';
import { GraphCard } from '@/components/graph/GraphCard';
import { SectionHeading } from '@/components/shared/SectionHeading';
import type { AnswerSelection } from '@/hooks/solution/useAnswerSelection';
import { useTranslate } from '@/hooks/useTranslate';
import type { Message } from '@/services/math';
import type { Solution, SolveRequest } from '@/services/solver/core';
import { SIZE, SPACING, usePalette } from '@/theme';
import { AnswerBox } from './AnswerBox';
import { BranchSketch } from './BranchSketch';

interface SolutionResultsProps {
  request: SolveRequest;
  solution: Solution;
  selection?: AnswerSelection;
}

/** The answers, the notes and the drawings of a Solution. */
export function SolutionResults(props: SolutionResultsProps): ReactNode {
  const navigation = useNavigation();
  const { branches, graph } = props.solution;
  return (
    <>
      {branches.length > 1 ? <BranchedResults {...props} /> : <SingleResult {...props} />}
      {graph && (
        <GraphCard graph={graph} onPress={() => navigation.navigate('Graph', props.request)} />
      )}
    </>
  );
}

/** A problem without a solution may have a message and no branch. */
function SingleResult({ request, solution, selection }: SolutionResultsProps): ReactNode {
  const t = useTranslate();
  return (
    <>
      <AnswerBox
        accessibilityLabel={t('solution.answers')}
        message={solution.message}
        answers={solution.branches[0]?.answers ?? []}
        selection={selection}
      />
      <Notes notes={solution.notes} />
      <BranchSketch solverId={request.solverId} solution={solution} branchIndex={0} />
    </>
  );
}

function BranchedResults({ request, solution, selection }: SolutionResultsProps): ReactNode {
  const t = useTranslate();
  const { message, notes, branches } = solution;
  return (
    <>
      <Notes notes={message ? [message, ...notes] : notes} />
      {branches.map(({ answers }, index) => {
        const heading = t('solution.branchTitle', { number: index + 1, total: branches.length });
        return (
          <Fragment key={index}>
            <SectionHeading style={styles.branchHeading}>{heading}</SectionHeading>
            <AnswerBox accessibilityLabel={heading} answers={answers} selection={selection} />
            <BranchSketch solverId={request.solverId} solution={solution} branchIndex={index} />
          </Fragment>
        );
      })}
    </>
  );
}

function Notes({ notes }: { notes: readonly Message[] }): ReactNode {
  const palette = usePalette();
  return notes.map((note, index) => (
    <View key={index} style={styles.note}>
      <Info size={SIZE.smallIcon} color={palette.primary} />
      <Sentence message={note} size="sm" color="muted" style={styles.noteText} />
    </View>
  ));
}

const styles = StyleSheet.create({
  branchHeading: { marginTop: SPACING.xs, marginBottom: -SPACING.xs },
  note: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  noteText: { flex: 1 },
});
