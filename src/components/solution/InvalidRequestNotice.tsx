import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Sentence } from '@/components/formula/Sentence';
import { ActionButton } from '@/components/shared/ActionButton';
import { EmptyState } from '@/components/shared/EmptyState';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { useTranslate } from '@/hooks/useTranslate';
import type { InputIssue } from '@/services/solver/core';

interface InvalidRequestNoticeProps {
  title: string;
  issue: InputIssue;
  onEdit: () => void;
}

/** The screen for a link or a saved problem whose inputs the solver refuses. */
export function InvalidRequestNotice({
  title,
  issue,
  onEdit,
}: InvalidRequestNoticeProps): ReactNode {
  const t = useTranslate();
  return (
    <ScreenFrame title={title} variant="stack">
      <ScrollView>
        <EmptyState icon={CircleAlert} text={t('solution.invalid')}>
          <Sentence message={issue.message} role="alert" weight="medium" style={styles.message} />
          <ActionButton icon={Pencil} label={t('solution.editInputs')} onPress={onEdit} />
        </EmptyState>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
});
