import { useCallback, useRef, type ComponentProps } from 'react';
import type { TextInput } from 'react-native';
import type { ThemedDialog } from '@/components/shared/ThemedDialog';
import type { TitleDraft } from '@/hooks/saved/useTitleDraft';
import { useTranslate } from '@/hooks/useTranslate';
import { TitleField } from './TitleField';

interface TitleDialogOptions {
  draft: TitleDraft;
  isRenaming: boolean;
  onSubmit: () => void;
  onDismiss: () => void;
}

/** The title form as props and not as a component, so that an open ThemedDialog can switch to it. */
export function useTitleDialogProps({
  draft,
  isRenaming,
  onSubmit,
  onDismiss,
}: TitleDialogOptions): ComponentProps<typeof ThemedDialog> {
  const t = useTranslate();
  const inputRef = useRef<TextInput>(null);
  const focusInput = useCallback(() => inputRef.current?.focus(), []);

  return {
    title: isRenaming ? t('saved.renameTitle') : t('saved.saveTitle'),
    actions: [
      { label: t('common.cancel'), onPress: onDismiss },
      { label: t('saved.save'), variant: 'filled', disabled: draft.isTooLong, onPress: onSubmit },
    ],
    onShow: focusInput,
    onDismiss,
    children: <TitleField ref={inputRef} draft={draft} onSubmit={onSubmit} />,
  };
}
