import Equal from 'lucide-react-native/icons/equal';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/shared/ListRow';
import { ThemedDialog } from '@/components/shared/ThemedDialog';
import { useCopyText } from '@/hooks/useCopyText';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useTranslate } from '@/hooks/useTranslate';
import type { Solution } from '@/services/solver/core';
import { printAnswers, printWorking } from '@/services/solver/solutionText';
import { SIZE, usePalette } from '@/theme';

interface CopyDialogProps {
  solution: Solution;
  onDismiss: () => void;
}

export function CopyDialog({ solution, onDismiss }: CopyDialogProps): ReactNode {
  const t = useTranslate();
  const palette = usePalette();
  const options = usePrintOptions();
  const copyText = useCopyText();

  function copyAndDismiss(text: string): void {
    void copyText(text);
    onDismiss();
  }

  return (
    <ThemedDialog
      title={t('solution.copyTitle')}
      actions={[{ label: t('common.cancel'), onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      <View>
        <ListRow
          title={t('solution.copyAnswer')}
          leading={<Equal size={SIZE.icon} color={palette.primary} />}
          onPress={() => copyAndDismiss(printAnswers(solution, options))}
        />
        <ListRow
          hasDivider
          title={t('solution.copyWorking')}
          leading={<ListOrdered size={SIZE.icon} color={palette.primary} />}
          onPress={() => copyAndDismiss(printWorking(solution, options))}
        />
      </View>
    </ThemedDialog>
  );
}
