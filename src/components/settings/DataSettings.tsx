import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { DeletionDialog } from '@/components/shared/DeletionDialog';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { useDeleteAllData } from '@/hooks/settings/useDeleteAllData';
import { useTranslate } from '@/hooks/useTranslate';
import { SIZE, usePalette } from '@/theme';

export function DataSettings(): ReactNode {
  const palette = usePalette();
  const t = useTranslate();
  const deleteAllData = useDeleteAllData();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <ListCard>
      <ListRow
        title={t('settings.deleteAll')}
        titleColor="error"
        leading={<Trash size={SIZE.icon} color={palette.error} />}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeletionDialog
          title={t('settings.deleteAll.question')}
          message={t('settings.deleteAll.warning')}
          confirmLabel={t('settings.deleteAll.confirm')}
          onConfirm={deleteAllData}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </ListCard>
  );
}
