type PluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ArabicKey<Key> = Key extends `${infer Stem}_${'one' | 'other'}`
  ? `${Stem}_${PluralCategory}`
  : Key;

/** The shape of an English catalog, with each plural key expanded to Arabic's six categories. */
export type ArabicCatalog<English> = {
  [Key in keyof English as ArabicKey<Key>]: English[Key] extends string
    ? string
    : ArabicCatalog<English[Key]>;
};
