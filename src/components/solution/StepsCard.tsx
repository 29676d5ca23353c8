import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
import { Card } from '@/components/shared/Card';
import { SPACING } from '@/theme';

/** The list that holds StepRows. */
export function StepsCard(viewProps: Omit<ViewProps, 'style'>): ReactNode {
  const { t } = useTranslation();
  return <Card {...viewProps} role="list" aria-label={t('solution.steps')} style={styles.card} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
