import type { LanguageCode } from '@/i18n/languages';

/** Phones have no document. The web twin sets the page's `lang`. */
export function useDocumentLanguage(_language: LanguageCode): void {}
