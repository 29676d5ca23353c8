const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const WORD_PATTERN = /[a-z]+|\d+/g;

/** Letters that Unicode does not decompose into a base letter and a combining mark. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = { ł: 'l', ß: 'ss', œ: 'oe' };

/** `text` in lower case and without accents. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(/[łßœ]/g, (letter) => LETTER_REPLACEMENTS[letter]);
}

/** The normalized words and numbers of `text`. */
export function splitIntoWords(text: string): string[] {
  return normalizeText(text).match(WORD_PATTERN) ?? [];
}
