import { defineTexts } from '../defineTexts'
import { auditTrail } from './admin/auditTrail'
import { en } from './admin/en'
import { ru } from './admin/ru'

export const admin = defineTexts({
  en: { ...en, ...auditTrail.en },
  ru: { ...ru, ...auditTrail.ru },
})
