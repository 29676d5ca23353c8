import { createContext, useContext } from 'react';
import type { PrintOptions } from '@/services/math/printing/notation';

export const PrintOptionsContext = createContext<PrintOptions | null>(null);

/** The decimal places and the language in use. Its `translate` writes a Message as plain text. */
export function usePrintOptions(): PrintOptions {
  const options = useContext(PrintOptionsContext);
  if (!options) throw new Error('usePrintOptions was called outside LanguageProvider');
  return options;
}
