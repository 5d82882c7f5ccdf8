import { defineTexts } from '../defineTexts'

export const payments = defineTexts({ en: {}, ru: {} })
