import { useEffect } from 'react';
import type { LanguageCode } from '@/i18n/languages';

/** Sets the page's `lang`, from which a screen reader selects its voice. */
export function useDocumentLanguage(language: LanguageCode): void {
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
