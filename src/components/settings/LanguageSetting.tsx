import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/shared/ListRow';
import { RowChevron } from '@/components/shared/RowChevron';
import { ThemedDialog } from '@/components/shared/ThemedDialog';
import { useSettings } from '@/hooks/useSettings';
import { useTranslate } from '@/hooks/useTranslate';
import { LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';
import type { Settings } from '@/store/slices/settingsSlice';
import { useStoreSelector } from '@/store/StoreProvider';
import { SIZE, usePalette } from '@/theme';

type LanguageOption = Settings['language'];

const LANGUAGE_OPTIONS: readonly LanguageOption[] = ['system', ...LANGUAGE_CODES];

export function LanguageSetting(): ReactNode {
  const palette = usePalette();
  const t = useTranslate();
  const { language } = useSettings();
  const updateSettings = useStoreSelector((state) => state.updateSettings);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function getOptionLabel(option: LanguageOption): string {
    return option === 'system' ? t('settings.language.system') : LANGUAGES[option].name;
  }

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  function selectOption(option: LanguageOption): void {
    updateSettings({ language: option });
    closeDialog();
  }

  return (
    <>
      <ListRow
        title={t('settings.language')}
        subtitle={getOptionLabel(language)}
        leading={<Languages size={SIZE.icon} color={palette.primary} />}
        trailing={<RowChevron />}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ThemedDialog
          title={t('settings.language')}
          actions={[{ label: t('common.cancel'), onPress: closeDialog }]}
          onDismiss={closeDialog}
        >
          <View role="radiogroup" aria-label={t('settings.language')}>
            {LANGUAGE_OPTIONS.map((option, index) => (
              <ListRow
                key={option}
                role="radio"
                aria-checked={option === language}
                title={getOptionLabel(option)}
                trailing={option === language && <Check size={SIZE.icon} color={palette.primary} />}
                hasDivider={index > 0}
                onPress={() => selectOption(option)}
              />
            ))}
          </View>
        </ThemedDialog>
      )}
    </>
  );
}
