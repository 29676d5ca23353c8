import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput } from 'react-native-paper';
import { ThemedText } from '@/components/shared/ThemedText';
import { MAX_TITLE_LENGTH, type TitleDraft } from '@/hooks/saved/useTitleDraft';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslate } from '@/hooks/useTranslate';
import { RADIUS, usePalette } from '@/theme';

interface TitleFieldProps {
  draft: TitleDraft;
  /** Called on the keyboard's Done key, unless the title is too long. */
  onSubmit: () => void;
  ref?: Ref<NativeTextInput>;
}

export function TitleField({ draft, onSubmit, ...inputProps }: TitleFieldProps): ReactNode {
  const t = useTranslate();
  const palette = usePalette();
  const lengths = { length: draft.length, limit: MAX_TITLE_LENGTH };
  const error = draft.isTooLong ? t('saved.titleTooLong', lengths) : null;
  useAnnouncement(error);
  return (
    <>
      {/* Paper's floating label is clipped at a large system font size. */}
      <ThemedText aria-hidden size="sm" color="muted">
        {t('saved.titleLabel')}
      </ThemedText>
      <TextInput
        {...inputProps}
        mode="outlined"
        accessibilityLabel={t('saved.titleLabel')}
        value={draft.text}
        error={draft.isTooLong}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={draft.setText}
        onSubmitEditing={draft.isTooLong ? undefined : onSubmit}
        style={{ backgroundColor: palette.surface }}
        outlineStyle={styles.outline}
      />
      {error === null ? (
        <ThemedText size="xs" color="muted" style={styles.counter}>
          {draft.length}/{MAX_TITLE_LENGTH}
        </ThemedText>
      ) : (
        <ThemedText role="alert" size="xs" color="error">
          {error}
        </ThemedText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.md },
  counter: { textAlign: 'right' },
});
