type Texts = { [key: string]: string | Texts }

type RussianKey<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_${'one' | 'few' | 'many' | 'other'}`
  : Key

type RussianTexts<English> = {
  [Key in keyof English as RussianKey<Key>]: English[Key] extends string
    ? string
    : RussianTexts<English[Key]>
}

/** Fails type-checking unless Russian has exactly the English keys, with all four plural forms. */
export function defineTexts<const English extends Texts>(texts: {
  en: English
  ru: NoInfer<RussianTexts<English>>
}) {
  return texts
}
