import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { DeletionDialog } from '@/components/shared/DeletionDialog';
import { ThemedText } from '@/components/shared/ThemedText';
import { useTranslate } from '@/hooks/useTranslate';
import { MAX_HISTORY_LENGTH } from '@/store/helpers/recordChanges';
import { useStoreSelector } from '@/store/StoreProvider';
import { SPACING } from '@/theme';

/** The history's limit, and the button that clears it after a confirmation. */
export function HistoryHeader(): ReactNode {
  const t = useTranslate();
  const clearHistory = useStoreSelector((state) => state.clearHistory);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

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
        <DeletionDialog
          title={t('saved.clearHistoryTitle')}
          message={t('saved.clearHistoryMessage')}
          confirmLabel={t('saved.clear')}
          onConfirm={clearHistory}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  note: { flexGrow: 1, flexBasis: '50%' },
  button: { flexShrink: 1 },
});
