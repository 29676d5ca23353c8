import { useState } from 'react';

export const MAX_TITLE_LENGTH = 60;

/** The title of a saved solution while it is being typed. */
export interface TitleDraft {
  readonly text: string;
  readonly setText: (text: string) => void;
  /** The value to store: trimmed, and null if blank. */
  readonly title: string | null;
  /** In code points, so that an emoji counts once. */
  readonly length: number;
  readonly isTooLong: boolean;
}

export function useTitleDraft(initialTitle: string | null): TitleDraft {
  const [text, setText] = useState(initialTitle ?? '');
  const title = text.trim();
  const length = Array.from(title).length;
  return { text, setText, title: title || null, length, isTooLong: length > MAX_TITLE_LENGTH };
}
