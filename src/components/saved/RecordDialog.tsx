import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { ListRow } from '@/components/shared/ListRow';
import { ThemedDialog } from '@/components/shared/ThemedDialog';
import type { RecordActions, RecordDialogState } from '@/hooks/useRecordActions';
import { useTitleDraft } from '@/hooks/useTitleDraft';
import { SIZE, usePalette } from '@/theme';
import { listRowActions } from './listRowActions';
import { TitleField } from './TitleField';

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
  const { t } = useTranslation();
  const palette = usePalette();
  const draft = useTitleDraft(initialTitle);
  const inputRef = useRef<TextInput>(null);
  const cancelAction = { label: t('common.cancel'), onPress: actions.closeDialog };

  // `onShow` does not fire again when the menu turns into the form.
  const initialViewRef = useRef(view);
  useEffect(() => {
    if (view !== initialViewRef.current) inputRef.current?.focus();
  }, [view]);

  if (view === 'menu') {
    return (
      <ThemedDialog
        title={record.title ?? t(`solver.${record.solverId}`)}
        actions={[cancelAction]}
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

  const submitTitle = (): void => void actions.submitTitle(record, draft.title);
  return (
    <ThemedDialog
      title={record.saved ? t('saved.renameTitle') : t('saved.saveTitle')}
      actions={[
        cancelAction,
        {
          label: t('saved.save'),
          variant: 'filled',
          disabled: draft.isTooLong,
          onPress: submitTitle,
        },
      ]}
      onShow={() => inputRef.current?.focus()}
      onDismiss={actions.closeDialog}
    >
      <TitleField ref={inputRef} draft={draft} onSubmit={submitTitle} />
    </ThemedDialog>
  );
}
