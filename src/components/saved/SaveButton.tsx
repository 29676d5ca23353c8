import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { ThemedDialog } from '@/components/shared/ThemedDialog';
import { useSaveSolution } from '@/hooks/saved/useSaveSolution';
import { useTitleDraft } from '@/hooks/saved/useTitleDraft';
import { useTranslate } from '@/hooks/useTranslate';
import type { SolveRequest } from '@/services/solver/core';
import { useTitleDialogProps } from './useTitleDialogProps';

interface SaveButtonProps {
  request: SolveRequest;
  style?: StyleProp<ViewStyle>;
}

/** Saves `request` under an optional title. Once it is saved, the button changes that title. */
export function SaveButton({ request, style }: SaveButtonProps): ReactNode {
  const t = useTranslate();
  const { savedRecord, saveWithTitle } = useSaveSolution(request);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // The draft outlives the dialog, so a failed write or a stray tap outside loses no title.
  const draft = useTitleDraft(null);
  const dialogProps = useTitleDialogProps({
    draft,
    isRenaming: savedRecord !== undefined,
    onSubmit: submitTitle,
    onDismiss: closeDialog,
  });

  function openDialog(): void {
    if (savedRecord) draft.setText(savedRecord.title ?? '');
    setIsDialogOpen(true);
  }

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  function submitTitle(): void {
    closeDialog();
    void saveWithTitle(draft.title);
  }

  return (
    <>
      <ActionButton
        icon={savedRecord ? BookmarkCheck : Bookmark}
        label={savedRecord ? t('saved.saved') : t('saved.save')}
        accessibilityLabel={savedRecord && t('saved.savedRename')}
        onPress={openDialog}
        style={style}
      />
      {isDialogOpen && <ThemedDialog {...dialogProps} />}
    </>
  );
}
