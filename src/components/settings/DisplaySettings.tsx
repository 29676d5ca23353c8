import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { ListCard } from '@/components/shared/ListCard';
import { useSettings } from '@/hooks/useSettings';
import { useTranslate } from '@/hooks/useTranslate';
import { useStoreSelector } from '@/store/StoreProvider';
import { ChoiceSetting } from './ChoiceSetting';
import { LanguageSetting } from './LanguageSetting';

export function DisplaySettings(): ReactNode {
  const t = useTranslate();
  const settings = useSettings();
  const updateSettings = useStoreSelector((state) => state.updateSettings);
  return (
    <ListCard>
      <LanguageSetting />
      <Divider bold />
      <ChoiceSetting
        label={t('settings.theme')}
        options={[
          { id: 'system', label: t('settings.theme.system') },
          { id: 'light', label: t('settings.theme.light') },
          { id: 'dark', label: t('settings.theme.dark') },
        ]}
        selectedId={settings.theme}
        onSelect={(theme) => updateSettings({ theme })}
      />
    </ListCard>
  );
}
