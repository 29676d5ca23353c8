import type { i18n, TFunction } from 'i18next';
import { useContext } from 'react';
import { I18nContext } from 'react-i18next';

/**
 * Each language has its own instance, so the context alone announces a switch. `useTranslation`
 * would add a subscription and a copy of the instance to every row of a list.
 */
export function useI18n(): i18n {
  return useContext(I18nContext).i18n;
}

export function useTranslate(): TFunction {
  return useI18n().t;
}
