import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { ThemedDialog } from '@/components/shared/ThemedDialog';
import { ThemedText } from '@/components/shared/ThemedText';
import { MAX_HISTORY_LENGTH } from '@/store/helpers/recordChanges';
import { useStoreSelector } from '@/store/StoreProvider';
import { SPACING } from '@/theme';

/** The history's limit, and the button that clears it after a confirmation. */
export function HistoryHeader(): ReactNode {
  const { t } = useTranslation();
  const clearHistory = useStoreSelector((state) => state.clearHistory);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  function confirmClear(): void {
    closeDialog();
    void clearHistory();
  }

  return (
    <View style={styles.row}>
      <ThemedText size="sm" color="muted" style={styles.note}>
        {t('saved.historyLimit', { limit: MAX_HISTORY_LENGTH })}
      </ThemedText>
      <ActionButton
        variant="plain"
        label={t('saved.clearHistory')}
        onPress={() => setIsDialogOpen(true)}
        style={styles.button}
      />
      {isDialogOpen && (
        <ThemedDialog
          title={t('saved.clearHistoryTitle')}
          message={t('saved.clearHistoryMessage')}
          actions={[
            { label: t('common.cancel'), onPress: closeDialog },
            { label: t('saved.clear'), variant: 'destructive', onPress: confirmClear },
          ]}
          onDismiss={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  note: { flex: 1 },
  button: { maxWidth: '55%' },
});
