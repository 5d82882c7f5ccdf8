import { defineTexts } from '../defineTexts'

export const customers = defineTexts({ en: {}, ru: {} })
