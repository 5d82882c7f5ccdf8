import './pluralRules'

import { createInstance } from 'i18next'

import { namespaces } from './namespaces'

/** Each language under its own name, as a language picker shows it. */
export const languageNames = { en: 'English', ru: 'Русский' } as const

export type Language = keyof typeof languageNames

function textsIn(language: Language) {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, texts]) => [name, texts[language]]),
  )
}

/** Outside React, translate with `i18n.t`. */
export const i18n = createInstance()

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: textsIn('en'), ru: textsIn('ru') },
  initAsync: false,
  // React shows text as text, so escaping would only garble names.
  interpolation: { escapeValue: false },
})

export function toLanguage(code: string | null | undefined): Language {
  return code === 'ru' ? 'ru' : 'en'
}

/** For a key that is put together at run time, which the compiler cannot check. */
export const translateUnchecked = i18n.t as unknown as (key: string, options?: object) => string
