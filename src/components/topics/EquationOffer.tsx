import Variable from 'lucide-react-native/icons/variable';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Formula } from '@/components/formula/Formula';
import { Sentence } from '@/components/formula/Sentence';
import { ActionButton } from '@/components/shared/ActionButton';
import { Card } from '@/components/shared/Card';
import { EmptyState } from '@/components/shared/EmptyState';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { SolutionPreloader } from '@/components/solution/SolutionPreloader';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslate } from '@/hooks/useTranslate';
import type { Message } from '@/services/math';
import { readRequestEquations } from '@/services/search/equationQuery';
import type { SolveRequest } from '@/services/solver/core';
import { SPACING } from '@/theme';

interface EquationOfferProps {
  /** Null while the query is not a problem that a solver takes. */
  request: SolveRequest | null;
  /** Why no solver takes the query. It is not styled as an error, since typing may go on. */
  refusal?: Message;
  onSolve: () => void;
}

export function EquationOffer({ request, refusal, onSolve }: EquationOfferProps): ReactNode {
  const t = useTranslate();
  const expr = useMemo(() => request && readRequestEquations(request), [request]);
  const solverName = request && t(`solver.${request.solverId}`);
  useAnnouncement(solverName);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View role="status">
        {solverName !== null && <SectionHeading>{solverName}</SectionHeading>}
        {refusal && (
          <Card style={styles.refusal}>
            <Sentence message={refusal} />
          </Card>
        )}
      </View>
      {expr ? (
        <Card style={styles.card}>
          <Formula expr={expr} size="lg" align="center" />
          <ActionButton label={t('search.solve')} onPress={onSolve} />
        </Card>
      ) : (
        <EmptyState icon={Variable} text={t('search.equationHint')} />
      )}
      {request && <SolutionPreloader {...request} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  refusal: { marginTop: SPACING.sm },
  card: { gap: SPACING.md },
});
