import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/shared/Card';
import { SPACING } from '@/theme';

/** The list that holds StepRows. */
export function StepsCard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="list" aria-label={t('solution.steps')} style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
