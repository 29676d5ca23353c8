import type { DecimalMark } from '@/services/math/reader/numberSpelling';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pl } from './pl';
import { pt } from './pt';

export const LANGUAGE_CODES = ['en', 'es', 'pt', 'fr', 'de', 'pl'] as const;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];

interface Language {
  /** The language's name in itself. */
  readonly name: string;
  readonly decimalMark: DecimalMark;
  /** The default is round brackets. */
  readonly openIntervalBrackets?: '][';
  /** A function, so that with inline requires only the language in use is evaluated. */
  readonly loadSentences: () => Readonly<Record<string, string>>;
}

export const LANGUAGES: Readonly<Record<LanguageCode, Language>> = {
  en: { name: 'English', decimalMark: '.', loadSentences: () => en },
  es: { name: 'Español', decimalMark: ',', loadSentences: () => es },
  pt: { name: 'Português', decimalMark: ',', loadSentences: () => pt },
  fr: { name: 'Français', decimalMark: ',', openIntervalBrackets: '][', loadSentences: () => fr },
  de: { name: 'Deutsch', decimalMark: ',', loadSentences: () => de },
  pl: { name: 'Polski', decimalMark: ',', loadSentences: () => pl },
};

/** The first of the system's preferred languages that the app has, or English. */
export function selectLanguage(preferredCodes: readonly (string | null)[]): LanguageCode {
  const supportedCodes = preferredCodes.flatMap((preferred) =>
    LANGUAGE_CODES.filter((code) => code === preferred)
  );
  return supportedCodes[0] ?? 'en';
}
