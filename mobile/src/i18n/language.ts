import { getLocales } from 'expo-localization'
import { initReactI18next, useTranslation } from 'react-i18next'

import { i18n, languageNames, toLanguage, type Language } from './i18n'

function deviceLanguage(): Language {
  const preferred = getLocales().map((locale) => locale.languageCode)
  return toLanguage(preferred.find((code) => code && code in languageNames))
}

/** `null` follows the device. */
export function setLanguage(language: Language | null) {
  void i18n.changeLanguage(language ?? deviceLanguage())
}

export function useLanguage(): Language {
  return toLanguage(useTranslation().i18n.language)
}

initReactI18next.init(i18n)
setLanguage(null)
