import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { ListCard } from '@/components/shared/ListCard';
import { usePrintOptions } from '@/hooks/usePrintOptions';
import { useSettings } from '@/hooks/useSettings';
import { useTranslate } from '@/hooks/useTranslate';
import { useStoreSelector } from '@/store/StoreProvider';
import { ChoiceSetting } from './ChoiceSetting';
import { DecimalsSetting } from './DecimalsSetting';

export function CalculationSettings(): ReactNode {
  const t = useTranslate();
  const { decimalMark } = usePrintOptions();
  const settings = useSettings();
  const updateSettings = useStoreSelector((state) => state.updateSettings);
  return (
    <ListCard>
      <DecimalsSetting />
      <Divider bold />
      <ChoiceSetting
        label={t('settings.angleUnit')}
        options={[
          { id: 'deg', label: t('settings.angleUnit.degrees') },
          { id: 'rad', label: t('settings.angleUnit.radians') },
        ]}
        selectedId={settings.angleUnit}
        onSelect={(angleUnit) => updateSettings({ angleUnit })}
      />
      <Divider bold />
      <ChoiceSetting
        label={t('settings.pi')}
        description={t('settings.pi.description')}
        options={[
          { id: 'exact', label: t('settings.pi.exact') },
          { id: '3.14', label: `3${decimalMark}14` },
          { id: '22/7', label: '22/7' },
        ]}
        selectedId={settings.pi}
        onSelect={(pi) => updateSettings({ pi })}
      />
    </ListCard>
  );
}
