import type { en } from './en';

/** English is the reference: its keys are the keys of every language. */
type ResourceKey = keyof typeof en;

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

type PluralStem<Key> = Key extends `${infer Stem}_other` ? Stem : never;

/** The keys of one English file, and the plural forms that English does not have. */
export type Translation<English> = Record<keyof English, string> &
  Partial<Record<`${PluralStem<keyof English>}_${'few' | 'many'}`, string>>;
