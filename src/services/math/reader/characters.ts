import { createReadError } from './readError';

export const MAX_TEXT_LENGTH = 500;

/** Pasted characters and the ASCII character that each stands for. */
const REPLACEMENTS: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, ' '],
  [/[−‐‑‒–—―﹣]/g, '-'],
  [/[×·⋅∙•∗✕]/g, '*'],
  [/[⁄∕]/g, '/'],
  [/[∶]/g, ':'],
  [/[’ʼ]/g, "'"],
  [/[ˆ]/g, '^'],
  [/[⩽≦]/g, '≤'],
  [/[⩾≧]/g, '≥'],
  [/[º˚]/g, '°'],
];

/** Full-width forms, and the mathematical alphabets (𝑥, 𝜋) that text copied from a PDF contains. */
const COMPATIBILITY_PATTERN = /[\uff01-\uff5e\u210e]|\ud835[\udc00-\udfff]/g;

/** Enforces the length limit, and drops the punctuation that ends a pasted exercise. */
export function prepareText(text: string): string {
  if (text.length > MAX_TEXT_LENGTH) {
    throw createReadError('reader.tooLong', { limit: MAX_TEXT_LENGTH });
  }
  return normalizeCharacters(text).replace(/([^ .,;]) *[.,;] *$/, '$1');
}

/** Maps look-alike characters to one spelling. The length is kept, so indexes stay valid. */
export function normalizeCharacters(text: string): string {
  if (/^[ -~]*$/.test(text)) return text;
  const narrowed = text.replace(COMPATIBILITY_PATTERN, (character) =>
    character.normalize('NFKC').padEnd(character.length)
  );
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    narrowed
  );
}
