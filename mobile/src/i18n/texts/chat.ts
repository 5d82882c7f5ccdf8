import { defineTexts } from '../defineTexts'

export const chat = defineTexts({ en: {}, ru: {} })
