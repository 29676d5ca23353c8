import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { ThemedDialog } from '@/components/shared/ThemedDialog';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import { SIZE, usePalette } from '@/theme';

export function DataSettings(): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  const deleteAllData = useDeleteAllData();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  function confirmDeletion(): void {
    closeDialog();
    void deleteAllData();
  }

  return (
    <ListCard>
      <ListRow
        title={t('settings.deleteAll')}
        titleColor="error"
        leading={<Trash size={SIZE.icon} color={palette.error} />}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ThemedDialog
          title={t('settings.deleteAll.question')}
          message={t('settings.deleteAll.warning')}
          actions={[
            { label: t('common.cancel'), onPress: closeDialog },
            {
              label: t('settings.deleteAll.confirm'),
              variant: 'destructive',
              onPress: confirmDeletion,
            },
          ]}
          onDismiss={closeDialog}
        />
      )}
    </ListCard>
  );
}
