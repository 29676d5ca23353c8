import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { RowChevron } from '@/components/shared/RowChevron';
import { ThemedText } from '@/components/shared/ThemedText';
import { useTranslate } from '@/hooks/useTranslate';
import { SPACING } from '@/theme';
import { LicensesDialog } from './LicensesDialog';

export function AboutCard(): ReactNode {
  const t = useTranslate();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <ListCard>
      <View style={styles.summary}>
        <ThemedText weight="medium">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </ThemedText>
        <ThemedText size="sm" color="muted">
          {t('settings.about.privacy')}
        </ThemedText>
      </View>
      <ListRow
        title={t('settings.licenses')}
        trailing={<RowChevron />}
        hasDivider
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <LicensesDialog onDismiss={() => setIsDialogOpen(false)} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, paddingVertical: SPACING.sm + SPACING.xs },
});
