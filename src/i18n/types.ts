import type { en } from './en';

/** English is the reference: its keys are the keys of every language. */
export type ResourceKey = keyof typeof en;

/** `a_one` and `a_other` are the plural forms of the one key `a`. */
type RemovePluralSuffix<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

declare module '@/services/math/message' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface MessageCatalog extends Record<RemovePluralSuffix<ResourceKey>, string> {}
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    keySeparator: false;
    nsSeparator: false;
  }
}
