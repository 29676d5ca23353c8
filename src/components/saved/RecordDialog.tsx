import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/shared/ListRow';
import { ThemedDialog } from '@/components/shared/ThemedDialog';
import type { RecordActions, RecordDialogState } from '@/hooks/saved/useRecordActions';
import { useTitleDraft } from '@/hooks/saved/useTitleDraft';
import { useTranslate } from '@/hooks/useTranslate';
import { SIZE, usePalette } from '@/theme';
import { listRowActions } from './listRowActions';
import { useTitleDialogProps } from './useTitleDialogProps';

interface RecordDialogProps extends RecordDialogState {
  initialTitle: string | null;
  actions: RecordActions;
}

/** A record's menu and title form. They share a Modal, since iOS cannot swap two in one commit. */
export function RecordDialog({
  record,
  view,
  initialTitle,
  actions,
}: RecordDialogProps): ReactNode {
  const t = useTranslate();
  const palette = usePalette();
  const draft = useTitleDraft(initialTitle);
  const titleDialogProps = useTitleDialogProps({
    draft,
    isRenaming: record.saved,
    onSubmit: () => void actions.submitTitle(record, draft.title),
    onDismiss: actions.closeDialog,
  });

  // `onShow` does not fire again when the menu turns into the form.
  const { onShow: focusTitleField } = titleDialogProps;
  const initialViewRef = useRef(view);
  useEffect(() => {
    if (view !== initialViewRef.current) focusTitleField?.();
  }, [view, focusTitleField]);

  if (view === 'title') return <ThemedDialog {...titleDialogProps} />;

  return (
    <ThemedDialog
      title={record.title ?? t(`solver.${record.solverId}`)}
      actions={[{ label: t('common.cancel'), onPress: actions.closeDialog }]}
      onDismiss={actions.closeDialog}
    >
      <View>
        {listRowActions(record, actions, t).map(
          ({ label, icon: Icon, isDestructive, onPress }, index) => (
            <ListRow
              key={label}
              title={label}
              leading={
                <Icon size={SIZE.icon} color={isDestructive ? palette.error : palette.primary} />
              }
              hasDivider={index > 0}
              onPress={onPress}
            />
          )
        )}
      </View>
    </ThemedDialog>
  );
}
