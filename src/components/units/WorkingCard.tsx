import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Formula } from '@/components/formula/Formula';
import { Sentence } from '@/components/formula/Sentence';
import { Card } from '@/components/shared/Card';
import type { Step } from '@/services/solver/core';
import { SPACING } from '@/theme';

export const WorkingCard = memo(function WorkingCard({ step }: { step: Step }): ReactNode {
  return (
    <Card style={styles.card}>
      <Sentence message={step.explanation} size="sm" color="muted" />
      {step.formula && <Formula expr={step.formula} />}
      {step.substituted && <Formula expr={step.substituted} />}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
