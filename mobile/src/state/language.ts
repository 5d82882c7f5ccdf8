import { z } from 'zod'

import type { Language } from '../i18n/i18n'
import { setLanguage } from '../i18n/language'
import type { Session } from '../services/session/session'

export async function restoreLanguage({ device }: Session) {
  setLanguage(await device.preferences.read('language', z.enum(['en', 'ru'])))
}

export async function chooseLanguage({ device }: Session, language: Language) {
  setLanguage(language)
  await device.preferences.write('language', language)
}
