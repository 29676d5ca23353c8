import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import type { SolveRecord } from '@/store/helpers/entrySchemas';
import { useStoreSelector } from '@/store/StoreProvider';

export interface RecordDialogState {
  readonly record: SolveRecord;
  readonly view: 'menu' | 'title';
}

/** Its identity is stable, so that memoized rows do not render again. */
export interface RecordActions {
  readonly openSolution: (record: SolveRecord) => void;
  readonly openDialog: (dialog: RecordDialogState) => void;
  readonly closeDialog: () => void;
  /** Renames a saved solution, or saves a history record. */
  readonly submitTitle: (record: SolveRecord, title: string | null) => Promise<void>;
  readonly deleteWithUndo: (record: SolveRecord) => void;
}

interface RecordActionsState {
  readonly actions: RecordActions;
  readonly dialog: RecordDialogState | null;
  /** By record id, the titles whose write failed. The next title dialog starts from them. */
  readonly unwrittenTitles: Readonly<Record<string, string | null | undefined>>;
}

export function useRecordActions(): RecordActionsState {
  const t = useTranslate();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const saveSolution = useStoreSelector((state) => state.saveSolution);
  const renameRecord = useStoreSelector((state) => state.renameRecord);
  const deleteRecord = useStoreSelector((state) => state.deleteRecord);
  const restoreRecord = useStoreSelector((state) => state.restoreRecord);
  const [dialog, setDialog] = useState<RecordDialogState | null>(null);
  const [unwrittenTitles, setUnwrittenTitles] = useState({});

  const actions = useMemo(
    (): RecordActions => ({
      openSolution: ({ solverId, mode, method, inputs }) => {
        Keyboard.dismiss();
        navigation.navigate('Solution', { solverId, mode, method, inputs });
      },
      openDialog: setDialog,
      closeDialog: () => setDialog(null),
      submitTitle: async (record, title) => {
        setDialog(null);
        const write = record.saved ? renameRecord(record.id, title) : saveSolution(record, title);
        const isWritten = await write;
        setUnwrittenTitles((titles) => ({ ...titles, [record.id]: isWritten ? null : title }));
        if (isWritten && !record.saved) showToast({ text: t('saved.saveDone') });
      },
      deleteWithUndo: (record) => {
        setDialog(null);
        void deleteRecord(record.id);
        // The search field's keyboard would cover the toast and its Undo button.
        Keyboard.dismiss();
        showToast({
          text: t('saved.deleteDone'),
          action: { label: t('saved.undo'), onPress: () => void restoreRecord(record) },
        });
      },
    }),
    [navigation, saveSolution, renameRecord, deleteRecord, restoreRecord, showToast, t]
  );
  return { actions, dialog, unwrittenTitles };
}
