import { defineTexts } from '../defineTexts'

export const team = defineTexts({ en: {}, ru: {} })
