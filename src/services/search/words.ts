const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const WORD_PATTERN = /[a-z]+|\d+/g;

/** Letters that Unicode does not decompose into a base letter and a combining mark. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = { ł: 'l', ß: 'ss', œ: 'oe' };

/** The words and numbers of `text`, in lower case and without accents. */
export function splitIntoWords(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(/[łßœ]/g, (letter) => LETTER_REPLACEMENTS[letter]);
  return plainText.match(WORD_PATTERN) ?? [];
}
