import { defineTexts } from '../defineTexts'

export const admin = defineTexts({ en: {}, ru: {} })
