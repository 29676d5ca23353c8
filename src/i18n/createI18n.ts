// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { LANGUAGES, type LanguageCode } from './languages';

/** An i18next instance that holds one language. Switching the language creates another. */
export function createI18n(language: LanguageCode): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: LANGUAGES[language].loadSentences() } },
    fallbackLng: false,
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    // The output goes into Text components, never into HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
