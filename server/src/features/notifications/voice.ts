import type { AlertSettings } from '@sales/domain/entities/chat'
import { NOTIFICATION_TEXTS } from '@sales/domain/notifications/texts'
import type { Voice } from '@sales/domain/notifications/wording'
import { moneyToWire } from '@sales/domain/rules/money'
import { createInstance } from 'i18next'

const i18n = createInstance()
void i18n.init({
  resources: {
    en: { translation: NOTIFICATION_TEXTS.en },
    ru: { translation: NOTIFICATION_TEXTS.ru },
  },
  initAsync: false,
  interpolation: { escapeValue: false },
})

/** Figures and dates keep their wire form here; the app words each notification again itself. */
export function voiceOf(language: AlertSettings['language'], currency: string): Voice {
  return {
    translate: (key, options) => i18n.t(key, { ...options, lng: language, defaultValue: key }),
    money: (amount) => `${moneyToWire(amount)} ${currency}`,
    day: (day) => day,
    month: (month) => month,
  }
}
