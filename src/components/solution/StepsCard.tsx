import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/shared/Card';
import { useTranslate } from '@/hooks/useTranslate';
import { SPACING } from '@/theme';

/** The list that holds StepRows. */
export function StepsCard({ children }: { children: ReactNode }): ReactNode {
  const t = useTranslate();
  return (
    <Card role="list" aria-label={t('solution.steps')} style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
