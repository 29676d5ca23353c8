import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AboutCard } from '@/components/settings/AboutCard';
import { CalculationSettings } from '@/components/settings/CalculationSettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { useTranslate } from '@/hooks/useTranslate';
import { SPACING } from '@/theme';

export function SettingsScreen(): ReactNode {
  const t = useTranslate();
  return (
    <ScreenFrame title={t('tab.settings')} variant="tab">
      <ScrollView contentContainerStyle={styles.content}>
        <SectionHeading style={styles.firstHeading}>{t('settings.calculation')}</SectionHeading>
        <CalculationSettings />
        <SectionHeading>{t('settings.display')}</SectionHeading>
        <DisplaySettings />
        <SectionHeading>{t('settings.data')}</SectionHeading>
        <DataSettings />
        <SectionHeading>{t('settings.about')}</SectionHeading>
        <AboutCard />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  firstHeading: { marginTop: SPACING.xs },
});
