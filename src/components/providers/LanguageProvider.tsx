import { useLocales } from 'expo-localization';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useDocumentLanguage } from '@/hooks/settings/useDocumentLanguage';
import { PrintOptionsContext } from '@/hooks/usePrintOptions';
import { useSettings } from '@/hooks/useSettings';
import { createI18n } from '@/i18n/createI18n';
import { selectLanguage } from '@/i18n/languages';
import { createPrintOptions } from '@/i18n/printOptions';

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const settings = useSettings();
  const systemCodes = useLocales().map((locale) => locale.languageCode);
  const language = selectLanguage([settings.language, ...systemCodes]);
  const i18n = useMemo(() => createI18n(language), [language]);
  const printOptions = useMemo(
    () => createPrintOptions(i18n.t, language, settings.decimals),
    [i18n, language, settings.decimals]
  );
  useDocumentLanguage(language);
  return (
    <I18nextProvider i18n={i18n}>
      <PrintOptionsContext value={printOptions}>{children}</PrintOptionsContext>
    </I18nextProvider>
  );
}
