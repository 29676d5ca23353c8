import type { ReactNode } from 'react';
import { useTranslate } from '@/hooks/useTranslate';
import { ThemedDialog } from './ThemedDialog';

interface DeletionDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Called after `onDismiss`. */
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Asks before a deletion that cannot be undone. */
export function DeletionDialog({
  confirmLabel,
  onConfirm,
  onDismiss,
  ...texts
}: DeletionDialogProps): ReactNode {
  const t = useTranslate();

  function confirmDeletion(): void {
    onDismiss();
    onConfirm();
  }

  return (
    <ThemedDialog
      {...texts}
      actions={[
        { label: t('common.cancel'), onPress: onDismiss },
        { label: confirmLabel, variant: 'destructive', onPress: confirmDeletion },
      ]}
      onDismiss={onDismiss}
    />
  );
}
